import type { MoveKind } from "@baton/domain";
import { idsNamedBy } from "../../custody/describe-move";
import { sidesOf } from "../../custody/move";
import type { Reader } from "../../db/store";
import { lookUpNames } from "../../directory/names";
import { distinct } from "../../lib/lists";
import type { LossEntry, MoveEntry } from "./month-events";
import { type ExportSheet, sheetOf, text, time } from "./sheet";

const kindNames: Partial<Record<MoveKind, string>> = {
  import: "Added to the fleet",
  receipt: "Received",
  handoff: "Handoff",
  parcel_sent: "Parcel sent",
  parcel_delivered: "Parcel delivered",
  count: "Found in a count",
  holder_set: "Corrected by a manager",
  missing: "Still missing",
  lost: "Written off as lost",
};

export async function movesSheet(db: Reader, entries: MoveEntry[]): Promise<ExportSheet> {
  const names = await lookUpNames(db, [
    ...distinct(entries.map(entry => entry.move)).flatMap(idsNamedBy),
    ...distinct(entries.map(entry => entry.from?.id)),
  ]);

  return sheetOf("Moves", entries, [
    time("When", ({ move }) => move.confirmedAt),
    text("Serial", 22, ({ headset }) => headset.serial),
    text("Model", 18, ({ headset }) => headset.state.model),
    text("What", 23, ({ move }) => kindNames[move.kind]),
    text("From", 32, ({ from }) => from && names.holder(from).name),
    text("To", 32, ({ move }) => names.holder(sidesOf(move).to).name),
    text("Shipment", 22, ({ move }) => move.shipmentId && names.shipment(move.shipmentId)),
    text("Recorded by", 22, ({ move }) => move.performedBy && names.person(move.performedBy)),
    text("Accepted by", 22, ({ move }) => move.acceptedBy),
    text("Reason", 48, ({ move }) => move.reason),
  ]);
}

export async function lossesSheet(db: Reader, entries: LossEntry[]): Promise<ExportSheet> {
  const namedIds = entries.flatMap(entry => idsNamedBy(entry.move));
  const names = await lookUpNames(db, namedIds);

  return sheetOf("Losses", entries, [
    time("When", ({ move }) => move.confirmedAt),
    text("Serial", 22, ({ headset }) => headset.serial),
    text("Model", 18, ({ headset }) => headset.state.model),
    text("What", 20, ({ move }) => kindNames[move.kind]),
    text("Last holder", 32, ({ move }) => names.holder(sidesOf(move).to).name),
    text("Recorded by", 22, ({ move }) => move.performedBy && names.person(move.performedBy)),
    time("Found again", ({ foundAt }) => foundAt),
    text("Reason", 48, ({ move }) => move.reason),
  ]);
}
