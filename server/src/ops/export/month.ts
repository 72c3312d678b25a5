/** A calendar month in the time zone of the computer that runs the command. */
export type Month = { name: string; startsAt: string; includes: (time: string) => boolean };

export function monthOf(date: Date): Month {
  const startsAt = new Date(date.getFullYear(), date.getMonth()).toISOString();
  const endsAt = new Date(date.getFullYear(), date.getMonth() + 1).toISOString();

  return {
    name: date.toLocaleDateString("en-GB", { month: "long", year: "numeric" }),
    startsAt,
    includes: time => startsAt <= time && time < endsAt,
  };
}
