import { formatCount, type Serial } from "@baton/domain";
import { commonestLength, countByLength } from "../scanning/lengths";

type SerialSection = { title: string; aside: string; items: Serial[] };

function section(title: string, items: Serial[]): SerialSection {
  return { title, aside: formatCount(items.length), items };
}

/** A pallet code or a model is seldom as long as a serial, so other lengths come first. */
export function strikeOffSections(serials: Serial[], search: string): SerialSection[] {
  const usualLength = commonestLength(countByLength(serials));
  const isUnlike = (serial: Serial): boolean =>
    usualLength !== null && serial.length !== usualLength;

  const wanted = search.trim().toUpperCase();
  const found = serials.filter(serial => serial.includes(wanted));
  const usual = found.filter(serial => !isUnlike(serial));

  return [section("Unlike the others", found.filter(isUnlike)), section("Serials", usual)];
}
