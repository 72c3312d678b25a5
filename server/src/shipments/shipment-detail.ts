import {
  type Difference,
  type DifferenceKind,
  findDifferences,
  type Finding,
  type ShipmentDetail,
  type User,
} from "@baton/domain";
import type { DifferenceRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, keyBy, serialsOf } from "../lib/lists";
import { findStillRetired, UNCOUNTED_COLUMNS, uncountedOn } from "../custody/shipments/contents";
import { findListings } from "../custody/shipments/listings";
import { readPackingList } from "./packing-lists";
import { findUnmoved } from "./strike-off";

/** "Came with" stops being true when that scan no longer counts, and a new line then takes its place. */
async function withoutDisproved(db: Reader, lines: DifferenceRow[]): Promise<DifferenceRow[]> {
  const others = await db.inboundShipments.pick(["id", ...UNCOUNTED_COLUMNS], {
    id: distinct(lines.map(line => line.cameWithShipmentId)),
  });
  const uncounted = new Map(others.map(other => [other.id, new Set(uncountedOn(other))]));

  return lines.filter(
    ({ serial, cameWithShipmentId: otherId }) =>
      !(serial && otherId && uncounted.get(otherId)?.has(serial)),
  );
}

async function describeDifferences(
  db: Reader,
  shipmentId: string,
  lines: DifferenceRow[],
): Promise<Difference[]> {
  const ids = lines.flatMap(line => [line.settledBy, line.cameWithShipmentId]);
  const names = await lookUpNames(db, ids);

  const unexpected = lines.filter(line => line.kind === "unexpected");
  const listings = await findListings(db, serialsOf(unexpected));
  const elsewhere = listings.filter(listing => listing.shipmentId !== shipmentId);
  const listedOn = keyBy(elsewhere, listing => listing.serial);

  const undecided = serialsOf(unexpected.filter(line => line.outcome === null));
  const unmoved = new Set(await findUnmoved(db, shipmentId, undecided));

  return lines.map(({ serial, settledBy, cameWithShipmentId, ...line }) => ({
    ...line,
    serial,
    listedOn: serial && (listedOn.get(serial)?.reference ?? null),
    mayBeScannedInError: line.outcome === null && serial !== null && unmoved.has(serial),
    cameWith: cameWithShipmentId && names.shipment(cameWithShipmentId),
    settledByName: settledBy && names.person(settledBy),
  }));
}

function countHeadsets(findings: Finding[], kinds: DifferenceKind[]): number {
  return findings
    .filter(finding => kinds.includes(finding.kind))
    .reduce((total, finding) => total + finding.count, 0);
}

export async function readShipmentDetail(
  db: Reader,
  user: User,
  id: string,
): Promise<ShipmentDetail> {
  const shipment = await readPackingList(db, user, id);
  const { receipts, status } = shipment;

  const lines = await db.shipmentDifferences.find(
    { shipmentId: id },
    { by: ["serial", "followsSettlement", "settledAt"] },
  );
  const differences = await describeDifferences(db, id, await withoutDisproved(db, lines));

  const findings = findDifferences(
    shipment,
    receipts.flatMap(receipt => receipt.serials),
    await findStillRetired(db, receipts),
  );

  return {
    ...shipment,
    receivedByNames: distinct(receipts.map(receipt => receipt.receivedByName)),
    alreadyInStockSerials: distinct([
      ...receipts.flatMap(receipt => receipt.alreadyInStockSerials),
      ...shipment.wasInStockSerials,
    ]),
    differences,
    openDifferences: differences.filter(difference => difference.outcome === null).length,
    missingCount: status === "received" ? countHeadsets(findings, ["missing", "short"]) : 0,
    unexpectedCount: countHeadsets(findings, ["unexpected", "over"]),
  };
}
