import type { CustodyEvent, HeadsetDetail, Report, Serial } from "@baton/domain";
import { holderFlagOf } from "../custody/append-events";
import { describeMove, idsNamedBy } from "../custody/describe-move";
import { holderOf } from "../custody/move";
import { reportsOn } from "../damage/list-reports";
import type { DifferenceRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames, type Names } from "../directory/names";
import { distinct } from "../lib/lists";
import { notFound } from "../lib/refusal";
import type { HistoryRow } from "../db/queries/headset-history";
import { replayHistory } from "../custody/replay-history";

function describeEvent(event: HistoryRow, passedOver: boolean, names: Names): CustodyEvent {
  // The move carries these two when any of its headsets does, which says nothing of this one.
  const shared = event.flags.filter(flag => flag !== "override" && flag !== "holder_mismatch");

  return {
    ...describeMove(event, names),
    flags: distinct([...shared, holderFlagOf(event)]),
    condition: event.condition,
    fromCarton: event.fromCarton,
    passedOver,
  };
}

function findReportsAndCorrections(
  db: Reader,
  serial: Serial,
): Promise<[Report[], DifferenceRow[]]> {
  return Promise.all([
    reportsOn(db, serial),
    db.shipmentDifferences.find(
      { serial, outcome: "scanned_in_error" },
      { by: ["settledAt"], descending: true },
    ),
  ]);
}

export async function readHeadset(db: Reader, serial: Serial): Promise<HeadsetDetail> {
  const found = await db.findHeadsetWithHistory(serial);
  if (!found) throw notFound(`No headset has the serial ${serial}.`);

  const { headset, history, hasReportsOrCorrections } = found;
  const { steps, decisive } = replayHistory(history);
  const [reports, corrections] = hasReportsOrCorrections
    ? await findReportsAndCorrections(db, serial)
    : [[], []];
  const names = await lookUpNames(db, [
    headset.holderId,
    ...steps.flatMap(step => idsNamedBy(step.event.move)),
    ...corrections.map(correction => correction.settledBy),
  ]);

  return {
    ...headset,
    holderName: names.holder(holderOf(headset)).name,
    lastSiteName: decisive ? describeMove(decisive.move, names).siteName : null,
    events: steps.map(step => describeEvent(step.event.move, step.passedOver, names)).reverse(),
    reports,
    corrections: corrections.flatMap(({ settledAt, settledBy, note }) =>
      settledAt && settledBy ? [{ at: settledAt, byName: names.person(settledBy), note }] : [],
    ),
  };
}
