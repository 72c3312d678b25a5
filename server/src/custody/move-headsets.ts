import type { Serial } from "@baton/domain";
import type { Transaction } from "../db/store";
import { groupBy, serialsOf } from "../lib/lists";
import { lockHeadsets, obstacleAt, refuseBlocked, staysPut, wasScannedInError } from "./admission";
import { appendEvents } from "./append-events";
import { effectsOf } from "./effects";
import { leaveParcels } from "./leave-parcels";
import {
  toRecordedMove,
  type Move,
  type RecordedMove,
  type MoveItem,
  custodyStateAfter,
} from "./move";

type MoveResult = {
  /** The time and place as recorded, which may differ from what the phone said. */
  recorded: RecordedMove;
  moved: Serial[];
  /** Known headsets that the move went ahead without. */
  stayed: Serial[];
};

async function createUnknown(
  tx: Transaction,
  recorded: RecordedMove,
  items: MoveItem[],
): Promise<Set<Serial>> {
  if (recorded.kind !== "receipt" && recorded.kind !== "import") return new Set();

  const wanted = items.map(({ serial, model }) => ({ serial, model: model ?? null }));
  return new Set(await tx.createHeadsets(wanted, custodyStateAfter(recorded)));
}

/** The real unit has arrived, so a record that was scanned in error starts afresh. */
async function bringBack(
  tx: Transaction,
  recorded: RecordedMove,
  items: MoveItem[],
): Promise<void> {
  const inService = {
    ...custodyStateAfter(recorded),
    retiredReason: null,
    outOfServiceSince: null,
  };

  for (const [model, ofModel] of groupBy(items, item => item.model ?? null)) {
    await tx.headsets.update({ serial: serialsOf(ofModel) }, { ...inService, model });
  }
}

/** Every move of a headset goes through here. `move.items` names each serial once. */
export async function moveHeadsets(tx: Transaction, move: Move): Promise<MoveResult> {
  const recorded = toRecordedMove(move);

  const created = await createUnknown(tx, recorded, move.items);
  const others = serialsOf(move.items).filter(serial => !created.has(serial));
  const known = await lockHeadsets(tx, others);

  if (move.kind === "handoff" || move.kind === "parcel_sent") {
    const destination = move.boundFor ?? move.to.kind;
    refuseBlocked(others, serial =>
      obstacleAt(recorded.confirmedAt, known.get(serial), destination),
    );
  }

  const headsets = [...known.values()];
  const stayed = new Set(serialsOf(headsets.filter(headset => staysPut(recorded, headset))));
  const moving = headsets.filter(headset => !stayed.has(headset.serial));
  const items = move.items.filter(item => !stayed.has(item.serial));

  const result = { recorded, moved: serialsOf(items), stayed: [...stayed] };
  if (move.kind === "import" && items.length === 0) return result;

  const struckOff = moving.filter(wasScannedInError);
  const revived = new Set(serialsOf(struckOff));
  const revivedItems = items.filter(item => revived.has(item.serial));
  await bringBack(tx, recorded, revivedItems);

  const inUse = moving.filter(headset => !revived.has(headset.serial));
  const effects = await effectsOf(tx, recorded, inUse);
  await tx.changeHeadsets(effects.map(effect => effect.change));

  const relocated = effects.filter(effect => effect.decisive).map(effect => effect.headset);
  await leaveParcels(tx, recorded, [...struckOff, ...relocated]);

  const mismatched = new Set(
    effects.filter(each => each.holderMismatch).map(each => each.headset.serial),
  );
  const events = items.map(item => ({
    serial: item.serial,
    condition: item.condition ?? null,
    creates: created.has(item.serial) || revived.has(item.serial),
    override: item.override ?? false,
    holderMismatch: mismatched.has(item.serial),
    wasRetired: false,
    fromCarton: item.fromCarton ?? false,
    damageReportId: item.damageReportId ?? null,
  }));
  await appendEvents(tx, recorded, events);

  return result;
}
