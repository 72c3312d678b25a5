import { countOf, formatCount, nameSerials, type CorrectionKind, type Serial } from "@baton/domain";
import type { IconLabel } from "../../theme/labels";
import type { FleetView } from "../headsets/fleet-view";
import { joinSentences, moveWords } from "../wording";

type CorrectionWords = IconLabel & {
  /** When to choose it. */
  about: string;
  /** Why a chosen headset is left as it is. */
  leftOut: string;
  done: string;
};

/** In the order in which they are offered. */
export const CORRECTION_KINDS: CorrectionKind[] = ["missing", "holder", "lost", "not_a_headset"];

export const correctionWords: Record<CorrectionKind, CorrectionWords> = {
  missing: {
    ...moveWords.missing,
    label: "Mark missing",
    about: "Can't be found, and may still turn up",
    leftOut: "already missing or retired",
    done: "marked missing",
  },
  holder: {
    ...moveWords.holder_set,
    label: "Set the holder",
    about: "Known to be somewhere else, or found again",
    leftOut: "already there",
    done: "moved",
  },
  lost: {
    ...moveWords.lost,
    label: "Write off as lost",
    about: "Stolen, or gone for good",
    leftOut: "already retired",
    done: "written off as lost",
  },
  not_a_headset: {
    ...moveWords.not_a_headset,
    about: "A serial that was scanned or imported by mistake",
    leftOut: "moved since it was recorded, or already retired",
    done: "retired as not a headset",
  },
};

export function chosenTitle(serials: Serial[]): string {
  const [first] = serials;
  return first && serials.length === 1 ? first : countOf(serials.length, "headset");
}

function consequenceOfMove(serials: Serial[], fleet: FleetView, holderName: string): string {
  const retiredAs = serials.flatMap(serial => fleet.find(serial)?.retiredReason ?? []);
  const stayRetired = retiredAs.filter(reason => reason === "written_off").length;
  const comeBack = retiredAs.length - stayRetired;

  return joinSentences(
    `${holderName} becomes the holder, as of now.`,
    comeBack > 0 && `${formatCount(comeBack)} will no longer be retired.`,
    stayRetired > 0 && `${formatCount(stayRetired)} written off for damage will stay retired.`,
  );
}

type Correction = { kind: CorrectionKind; serials: Serial[]; holderName?: string };

/** What will happen once the manager confirms. */
export function consequenceOf(
  { kind, serials, holderName = "" }: Correction,
  fleet: FleetView,
): string {
  const headsets = countOf(serials.length, "headset");

  switch (kind) {
    case "missing":
      return `${headsets} will be marked missing and left out of stock figures, until scanned again.`;
    case "holder":
      return consequenceOfMove(serials, fleet, holderName);
    case "lost":
      return `${headsets} will be retired as lost. Set the holder brings back one that turns up.`;
    case "not_a_headset":
      return `${countOf(serials.length, "serial")} will be retired. A later receipt or import brings one back.`;
  }
}

/** Names those that someone has had in their hands since the manager chose them. Empty if none. */
export function describeSeenSince(
  serials: Serial[],
  whenChosen: FleetView,
  now: FleetView,
): string {
  const seen = serials.filter(serial => {
    const [before, after] = [whenChosen.find(serial), now.find(serial)];
    if (!before || !after) return false;

    return after.lastScannedAt !== before.lastScannedAt || after.lastMovedAt !== before.lastMovedAt;
  });

  return seen.length > 0 ? `Scanned or moved since you began: ${nameSerials(seen)}.` : "";
}
