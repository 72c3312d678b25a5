import { MOVING_KINDS, type Serial } from "@baton/domain";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, keyBy } from "../lib/lists";
import type { Outcome } from "./outcome";
import { makeUpForLoan } from "./rest-of-parcel";
import { updateParcelShipment } from "./update-parcel-shipment";

/** Only the headsets that are changing. For the others, a parcel's own lists are still right. */
type Outcomes = Map<Serial, Outcome>;

function parcelsNamedBy({ before, steps }: Outcome): (string | null)[] {
  const sides = steps.flatMap(({ event }) => [event.from, event.to]);
  return [before.packedIn, ...sides.map(side => (side?.type === "parcel" ? side.id : null))];
}

function stillPacked(parcel: ParcelRow, outcomes: Outcomes): Serial[] {
  const known = new Set(parcel.serials);

  return parcel.packedSerials.filter(serial => {
    const outcome = outcomes.get(serial);
    return outcome ? outcome.after.packedIn === parcel.id : known.has(serial);
  });
}

/** Those of its packed headsets that moved into the parcel, or out of it at its destination. */
function movedWith(
  parcel: ParcelRow,
  side: "to" | "from",
  knownSerials: Serial[],
  outcomes: Outcomes,
): Serial[] {
  const known = new Set(knownSerials);

  return parcel.packedSerials.filter(serial => {
    const step = outcomes
      .get(serial)
      ?.steps.find(
        ({ event }) => MOVING_KINDS.includes(event.kind) && event[side]?.id === parcel.id,
      );
    return step ? step.effect === "moved" : known.has(serial);
  });
}

async function updateUnsent(tx: Transaction, parcel: ParcelRow, outcomes: Outcomes): Promise<void> {
  // An unpacked draft keeps its list, ready to be packed again.
  if (parcel.packedSerials.length === 0) return;

  const serials = stillPacked(parcel, outcomes);
  const status = serials.length > 0 ? "packed" : "draft";

  await tx.parcels.update({ id: parcel.id }, { serials, status });
}

/** Even with no delivery, a parcel's journey ends once all of its headsets have left it or are lost. */
async function isUnderWay(tx: Transaction, parcel: ParcelRow): Promise<boolean> {
  if (parcel.deliveredAt !== null) return false;

  const inside = await tx.headsets.pick(["retiredReason"], {
    serial: parcel.packedSerials,
    holderId: parcel.id,
  });
  return inside.some(headset => headset.retiredReason !== "lost");
}

async function updateSent(tx: Transaction, parcel: ParcelRow, outcomes: Outcomes): Promise<void> {
  const changes = {
    serials: movedWith(parcel, "to", parcel.serials, outcomes),
    arrivedSerials: movedWith(parcel, "from", parcel.arrivedSerials, outcomes),
    status: (await isUnderWay(tx, parcel)) ? "sent" : "delivered",
  } as const;

  await tx.parcels.update({ id: parcel.id }, changes);

  const updated = { ...parcel, ...changes };
  await updateParcelShipment(tx, parcel, updated);
  await makeUpForLoan(tx, parcel, updated);
}

/** What a parcel holds, carried and delivered follows from its headsets. Gives the parcels' loans. */
export async function updateParcels(tx: Transaction, changing: Outcome[]): Promise<string[]> {
  const ids = distinct(changing.flatMap(parcelsNamedBy));
  if (ids.length === 0) return [];

  const outcomes = keyBy(changing, outcome => outcome.before.serial);
  const parcels = await tx.parcels.lock({ id: ids }, { by: ["id"] });

  for (const parcel of parcels) {
    if (parcel.sentAt === null) await updateUnsent(tx, parcel, outcomes);
    else await updateSent(tx, parcel, outcomes);
  }

  return distinct(parcels.map(parcel => parcel.loanId));
}
