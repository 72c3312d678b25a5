import { shallow } from "zustand/vanilla/shallow";
import type { FleetCopy } from "../../api/fleet-copy";
import { viewFleet, type FleetView } from "./fleet-view";

type Sources = Parameters<typeof viewFleet>[0];

const latest = new WeakMap<FleetCopy, { sources: Sources; view: FleetView }>();

function isSame(one: Sources, other: Sources): boolean {
  return one.directory === other.directory && shallow(one.pendingWork, other.pendingWork);
}

/** One view for every screen and row until a source changes, so its totals are worked out once. */
export function sharedFleetView(sources: Sources): FleetView {
  if (!sources.copy) return viewFleet(sources);

  const kept = latest.get(sources.copy);
  if (kept && isSame(kept.sources, sources)) return kept.view;

  const view = viewFleet(sources);
  latest.set(sources.copy, { sources, view });
  return view;
}
