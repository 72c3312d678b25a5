import { formatCount, type FleetGroup, type Holder, type Serial } from "@baton/domain";
import { memoize } from "../../lib/memoize";
import type { FleetView } from "../headsets/fleet-view";
import { joinDetails } from "../wording";
import {
  byHolder,
  byModel,
  categoryOf,
  isOnHand,
  sortedSerials,
  UNKNOWN_MODEL,
  type Category,
} from "./totals";

export type SerialList = { title: string; serials: Serial[] };

export type Holdings = {
  /** What the holder has on hand, so neither missing nor retired: the damaged, then by model. */
  held: Serial[];
  /** Those of `held`, the commonest model first. Empty when none has a known model. */
  models: SerialList[];
  /** Those of `held` with an open report, that haven't gone to repair. */
  damaged: Serial[];
  underRepair: Serial[];
  missing: Serial[];
  retired: Serial[];
};

function listHoldings(fleet: FleetView, groups: FleetGroup[]): Holdings {
  const within = (...categories: Category[]): FleetGroup[] =>
    groups.filter(group => categories.includes(categoryOf(group)));

  const onHand = groups.filter(isOnHand);
  const models = [...byModel(onHand)].map(([title, each]) => ({
    title,
    serials: sortedSerials(each),
  }));
  const serials = models.flatMap(model => model.serials);

  const underRepair = new Set(sortedSerials(within("underRepair")));
  const damaged = serials.filter(serial => fleet.hasOpenReport(serial) && !underRepair.has(serial));
  const first = new Set([...damaged, ...underRepair]);

  return {
    held: [...first, ...serials.filter(serial => !first.has(serial))],
    models: models.some(model => model.title !== UNKNOWN_MODEL) ? models : [],
    damaged,
    underRepair: [...underRepair],
    missing: sortedSerials(within("missing")),
    retired: sortedSerials(within("retired")),
  };
}

const holdingsByHolder = memoize<FleetView, Map<string, Holdings>>(() => new Map());

/** Worked out once for each view of the fleet, since a warehouse's list takes long to sort. */
export function holdingsOf(fleet: FleetView, { id }: Holder): Holdings {
  const cache = holdingsByHolder(fleet);
  const holdings = cache.get(id) ?? listHoldings(fleet, byHolder(fleet.groups()).get(id) ?? []);

  cache.set(id, holdings);
  return holdings;
}

/** "25 Vista 2 · 6 Nimbus". */
export function modelsLine({ models }: Holdings): string {
  return joinDetails(...models.map(each => `${formatCount(each.serials.length)} ${each.title}`));
}

/** The parts that a holder's page counts, each of which can be shown alone. */
export function partsOf(holdings: Holdings): SerialList[] {
  const parts = [
    ...holdings.models,
    { title: "Damaged", serials: holdings.damaged },
    { title: "Under repair", serials: holdings.underRepair },
    { title: "Missing", serials: holdings.missing },
    { title: "Retired", serials: holdings.retired },
  ];

  return parts.filter(part => part.serials.length > 0);
}

export function wholeList({ missing, held, retired }: Holdings): SerialList[] {
  return [
    { title: "Missing", serials: missing },
    { title: "Headsets", serials: held },
    { title: "Retired", serials: retired },
  ];
}

/** Leaves the retired out, since setting the holder of "all" would bring lost ones back. */
export function listToCorrect(holdings: Holdings): SerialList[] {
  const hasOthers = holdings.held.length + holdings.missing.length > 0;
  return wholeList(hasOthers ? { ...holdings, retired: [] } : holdings);
}
