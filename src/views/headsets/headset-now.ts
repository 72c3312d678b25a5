import type { FleetGroup, HeadsetDetail, HeadsetStatus, Holder } from "@baton/domain";
import type { KnownHeadset } from "./fleet-view";

export type HeadsetNow = {
  status: HeadsetStatus;
  holder: Holder & { name: string };
  lastMovedAt: string;
  missingSince: string | null;
  /** When it went to repair or was retired. Only the server knows. */
  outOfServiceSince: string | null;
};

const retirementWords: Record<NonNullable<FleetGroup["retiredReason"]>, string> = {
  written_off: "Written off for damage",
  lost: "Lost",
  scanned_in_error: "Not a headset",
};

export function whyRetired(known: KnownHeadset | undefined): string | undefined {
  return known?.retiredReason ? retirementWords[known.retiredReason] : undefined;
}

/** A headset's present state, from whichever is newer: the phone's copy or the server's page. */
export function headsetNow(
  known: KnownHeadset | undefined,
  detail: HeadsetDetail | undefined,
  isCopyNewer: boolean,
): HeadsetNow | undefined {
  if (known && (isCopyNewer || !detail)) {
    const outOfServiceSince = detail?.status === known.status ? detail.outOfServiceSince : null;
    return { ...known, outOfServiceSince };
  }
  if (!detail) return undefined;

  const holder = { type: detail.holderType, id: detail.holderId, name: detail.holderName };
  return { ...detail, holder, lastMovedAt: detail.lastEventAt };
}
