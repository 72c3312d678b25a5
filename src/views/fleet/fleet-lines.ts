import { limits, tidySerial, type Serial } from "@baton/domain";
import { matchesSearch } from "../../lib/matches";
import type { IconName } from "../../theme/labels";
import type { Tone } from "../../theme/palette";
import type { FleetView } from "../headsets/fleet-view";
import { MISSING_LINK, UNDER_REPAIR_LINK, withModel } from "./fleet-links";
import { categoryWords } from "./fleet-words";
import { OUT_OF_USE } from "./out-of-use";
import { byModel, fleetSize, totalsOf, type Totals } from "./totals";

/** A row of the Headsets tab that counts headsets, and leads to them. */
export type CountLine = {
  kind: "count";
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  count: number;
  link: string;
};

type ModelLine = { kind: "model"; title: string; count: number };
type SerialLine = { kind: "serial"; title: Serial };

export type FleetLine = CountLine | ModelLine | SerialLine;

export function keyOfLine(line: FleetLine): string {
  return line.kind === "count" ? line.link : `${line.kind} ${line.title}`;
}

export function outOfUseLines(totals: Totals, model: string | null): CountLine[] {
  return OUT_OF_USE.map(category => {
    const { label: title, icon, tone } = categoryWords[category];
    const count = totals[category];
    const link = withModel(category === "missing" ? MISSING_LINK : UNDER_REPAIR_LINK, model);

    return { kind: "count", title, icon, tone: count > 0 ? tone : "neutral", count, link };
  });
}

export function modelLines(fleet: FleetView): ModelLine[] {
  return [...byModel(fleet.groups())].map(([title, groups]) => ({
    kind: "model",
    title,
    count: fleetSize(totalsOf(groups)),
  }));
}

export function findModels(fleet: FleetView, search: string): ModelLine[] {
  return modelLines(fleet).filter(line => matchesSearch(line.title, search));
}

export function findSerials(fleet: FleetView, search: string): SerialLine[] {
  const part = tidySerial(search);
  const serials = part ? fleet.search(part, limits.searchResults) : [];

  return serials.map(title => ({ kind: "serial", title }));
}
