import type { Day } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useServices } from "../../hooks/useServices";
import { dayOf, formatWithWeekday, startOf, type SuggestedDay } from "../../views/days";
import { Chip, ChipCloud } from "./Chip";
import { Heading } from "./Heading";

type Props = {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  suggestions: SuggestedDay[];
  earliest?: Day;
  /** Where the calendar opens while no day is chosen, if not at the earliest. */
  opensAt?: Day;
};

/** A heading with the chosen day, a chip for each likely one, and the phone's calendar for the rest. */
export function DayPicker(props: Props): ReactNode {
  const { label, value, onChange, suggestions, earliest, opensAt } = props;
  const { Calendar } = useServices().device;
  const today = useLocalDay();
  const [showsCalendar, setShowsCalendar] = useState(false);
  const isAnotherDay = value !== null && !suggestions.some(({ day }) => day === value);

  function choose(day: Day): void {
    setShowsCalendar(false);
    onChange(day);
  }

  return (
    <>
      <Heading title={label} aside={value ? formatWithWeekday(value, today) : undefined} />

      <ChipCloud>
        {suggestions.map(each => (
          <Chip
            key={each.day}
            label={each.label}
            selected={each.day === value}
            onPress={() => choose(each.day)}
          />
        ))}
        <Chip
          label="Another day"
          selected={isAnotherDay}
          onPress={() => setShowsCalendar(!showsCalendar)}
        />
      </ChipCloud>

      {showsCalendar && (
        <Calendar
          value={startOf(value ?? opensAt ?? earliest ?? dayOf(today))}
          earliest={earliest ? startOf(earliest) : undefined}
          onPick={date => onChange(dayOf(date))}
          onClose={() => setShowsCalendar(false)}
        />
      )}
    </>
  );
}
