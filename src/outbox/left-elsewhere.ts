import type { LeftElsewhere } from "@baton/domain";
import type { OutboxItem } from "./item";

/** It is no news that a headset is elsewhere when its receiver, or this phone, has moved it on. */
export function worthTelling(
  leftElsewhere: LeftElsewhere[],
  sent: OutboxItem,
  items: OutboxItem[],
): LeftElsewhere[] {
  const contradicted = leftElsewhere.filter(each => !each.wasHandedOn);
  if (contradicted.length === 0) return [];

  // A parcel's own later steps move only what is in it, so they explain nothing.
  const laterMoves = items.filter(
    ({ position, work }) =>
      position > sent.position && work.movesTo && work.subjectId !== sent.work.movesTo?.id,
  );
  const movedOn = new Set(laterMoves.flatMap(item => item.work.serials));

  // Mark delivered would repeat what its Mark sent has said.
  const sameRecord = items.filter(item => item.work.subjectId === sent.work.subjectId);
  const told = new Set(sameRecord.flatMap(item => item.toCheck ?? []).map(each => each.serial));

  return contradicted.filter(({ serial }) => !movedOn.has(serial) && !told.has(serial));
}
