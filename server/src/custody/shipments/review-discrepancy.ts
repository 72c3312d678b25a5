import {
  findDifferences,
  type Finding,
  isShortfall,
  type Serial,
  updateDiscrepancy,
} from "@baton/domain";
import type { DifferenceRow, ShipmentRow } from "../../db/schema";
import type { Transaction } from "../../db/store";
import { askManagersToReview, closeTasks } from "../../directory/assignments";
import { groupBy, idsOf, keyBy } from "../../lib/lists";
import type { CameWith } from "./came-with";
import type { Contents } from "./contents";

type Ending = Pick<DifferenceRow, "outcome" | "settledAt" | "cameWithShipmentId">;

type Evidence = {
  listed: Set<Serial | null>;
  cameWith: Map<Serial | null, CameWith>;
  hasStrikeOffs: boolean;
  at: string;
};

/** Why a difference is no longer one, when no manager settled it. */
function explainEnding(finding: Finding, evidence: Evidence): Ending {
  const { kind, serial } = finding;
  const ending = { settledAt: evidence.at, cameWithShipmentId: null };

  if (kind === "over" && evidence.hasStrikeOffs) return { ...ending, outcome: "scanned_in_error" };
  // Any other surplus ends only when operations add it to what was expected.
  if (!isShortfall(finding)) return { ...ending, outcome: "kept" };

  const other = evidence.cameWith.get(serial);
  if (other) {
    const { confirmedAt, shipmentId } = other;
    return { outcome: "arrived_later", settledAt: confirmedAt, cameWithShipmentId: shipmentId };
  }

  const hasArrived = kind === "short" || evidence.listed.has(serial);
  return { ...ending, outcome: hasArrived ? "arrived_later" : "no_longer_expected" };
}

/** These came with another shipment before this one closed, so they have no line yet. */
function neverMissed(cameWithOthers: CameWith[], lines: DifferenceRow[]): Finding[] {
  const onRecord = new Set(lines.map(line => line.serial));

  return cameWithOthers
    .filter(({ serial }) => !onRecord.has(serial))
    .map(({ serial }) => ({ kind: "missing", serial, count: 1 }));
}

/** One statement for each ending, however many lines share it. */
async function closeLines(tx: Transaction, lines: (Ending & { id: string })[]): Promise<void> {
  const groups = groupBy(lines, line =>
    [line.outcome, line.settledAt, line.cameWithShipmentId].join(),
  );

  for (const alike of groups.values()) {
    const [{ outcome, settledAt, cameWithShipmentId }] = alike;
    await tx.shipmentDifferences.update(
      { id: idsOf(alike) },
      { outcome, settledAt, cameWithShipmentId },
    );
  }
}

/** Compares a closed shipment with what it should hold, and opens or closes the managers' task. */
export async function reviewDiscrepancy(
  tx: Transaction,
  shipment: ShipmentRow & { cameWithOthers: CameWith[] },
  { received, writtenOff }: Contents,
  at: string,
): Promise<void> {
  const differences = tx.shipmentDifferences;
  const { id: shipmentId, cameWithOthers } = shipment;

  const lines = await differences.find({ shipmentId });
  const findings = findDifferences(shipment, received, writtenOff);
  if (findings.length + lines.length + cameWithOthers.length === 0) return;

  const evidence = {
    listed: new Set(shipment.expectedSerials),
    cameWith: keyBy(cameWithOthers, arrival => arrival.serial),
    hasStrikeOffs: shipment.struckOffSerials.length > 0,
    at,
  };
  const ended = <Line extends Finding>(line: Line): Line & Ending => ({
    ...line,
    ...explainEnding(line, evidence),
  });

  const { opened, recounted, closed, madeUp } = updateDiscrepancy(lines, findings);

  await differences.insertMany(opened, { shipmentId });
  await differences.insertMany(madeUp.map(ended), { shipmentId, followsSettlement: true });
  await differences.insertMany(neverMissed(cameWithOthers, lines).map(ended), { shipmentId });
  for (const { id, count } of recounted) await differences.update({ id }, { count });
  await closeLines(tx, closed.map(ended));

  const stillOpen = await differences.first({ shipmentId, outcome: null });
  if (stillOpen) await askManagersToReview(tx, shipmentId);
  else await closeTasks(tx, "review_damage", shipmentId);
}
