import { randomUUID } from "node:crypto";
import type { MoveKind, NamedHolder, Serial } from "@baton/domain";
import type { HeadsetRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, groupBy, serialsOf } from "../lib/lists";
import { now } from "../lib/time";
import { replayHeadsets } from "./history";
import { holderOf, type Move } from "./move";
import { moveHeadsets } from "./move-headsets";

export type Correction = {
  /** The id of its record, or of the first when it takes several. */
  id?: string;
  /** The caller has locked them, to check that the correction is allowed. */
  serials: Serial[];
  performedBy: string;
  reason: string | null;
};

type HeldHeadset = Pick<HeadsetRow, "serial" | "holderType" | "holderId">;

function readHolders(db: Reader, serial: Serial[]): Promise<HeldHeadset[]> {
  return db.headsets.pick(["serial", "holderType", "holderId"], { serial }, { by: ["serial"] });
}

async function record(
  tx: Transaction,
  kind: MoveKind,
  { id = randomUUID(), serials, performedBy, reason }: Correction,
  where: Pick<Move, "to" | "at" | "confirmedAt" | "loanId">,
): Promise<void> {
  const items = serials.map(serial => ({ serial }));
  if (items.length > 0) await moveHeadsets(tx, { id, kind, items, performedBy, reason, ...where });
}

function partOf(correction: Correction, headsets: HeldHeadset[], index: number): Correction {
  return {
    ...correction,
    id: index === 0 ? correction.id : undefined,
    serials: serialsOf(headsets),
  };
}

/** Makes one record for each holder of these headsets. */
async function recordWithHolders(
  tx: Transaction,
  kind: MoveKind,
  correction: Correction,
): Promise<void> {
  const headsets = await readHolders(tx, correction.serials);
  const byHolder = groupBy(headsets, headset => headset.holderId);
  const names = await lookUpNames(tx, [...byHolder.keys()]);
  const confirmedAt = now();

  for (const [index, held] of [...byHolder.values()].entries()) {
    const to = names.holder(holderOf(held[0]));
    await record(tx, kind, partOf(correction, held, index), { to, confirmedAt });
  }
}

/** Marks them missing from whoever holds them now. */
export function markMissing(tx: Transaction, correction: Correction): Promise<void> {
  return recordWithHolders(tx, "missing", correction);
}

/** For work that may sync late. The mark stands only if that holder had the headset at that time. */
export function markMissingFrom(
  tx: Transaction,
  holder: Move["to"],
  confirmedAt: string,
  correction: Correction,
): Promise<void> {
  return record(tx, "missing", correction, { to: holder, confirmedAt });
}

async function retire(
  tx: Transaction,
  serials: Serial[],
  retiredReason: HeadsetRow["retiredReason"],
): Promise<void> {
  await tx.headsets.update(
    { serial: serials },
    { status: "retired", retiredReason, outOfServiceSince: now() },
  );
}

export async function writeOffAsLost(tx: Transaction, correction: Correction): Promise<void> {
  await retire(tx, correction.serials, "lost");
  await recordWithHolders(tx, "lost", correction);
}

export async function retireAsNotAHeadset(tx: Transaction, correction: Correction): Promise<void> {
  await retire(tx, correction.serials, "scanned_in_error");
  await recordWithHolders(tx, "not_a_headset", correction);
}

/** A headset that is put where its parcel was taking it joins that parcel's loan, as on delivery. */
export async function setHolder(
  tx: Transaction,
  holder: NamedHolder,
  correction: Correction,
): Promise<void> {
  const headsets = await readHolders(tx, correction.serials);
  const parcels = await tx.parcels.pick(["id", "loanId"], {
    id: distinct(headsets.map(headset => headset.holderId)),
    destinationSiteId: holder.id,
  });
  const loanOfParcel = new Map(parcels.map(parcel => [parcel.id, parcel.loanId]));
  const byLoan = groupBy(headsets, headset => loanOfParcel.get(headset.holderId) ?? null);

  const where = { to: holder, at: await tx.sites.first({ id: holder.id }), confirmedAt: now() };

  for (const [index, [loanId, ofLoan]] of [...byLoan].entries()) {
    await record(tx, "holder_set", partOf(correction, ofLoan, index), { ...where, loanId });
  }
}

/** For each record that is still where it began, the shipment that made it. Null for an import. */
export async function findNeverMoved(
  db: Reader,
  serials: Serial[],
): Promise<Map<Serial, string | null>> {
  const neverMoved = new Map<Serial, string | null>();

  for (const [serial, steps] of await replayHeadsets(db, serials)) {
    const freshStart = steps.findLastIndex(({ event }) => event.kind === "not_a_headset") + 1;
    const [first, second] = steps.slice(freshStart).filter(step => step.effect === "moved");

    if (first && !second) neverMoved.set(serial, first.event.shipmentId);
  }

  return neverMoved;
}
