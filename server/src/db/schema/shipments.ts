import {
  differenceKindSchema,
  limits,
  outcomeSchema,
  type Serial,
  shipmentStatusSchema,
} from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { hasLength, instant, NOW } from "./columns";
import { sites, staffUsers } from "./directory";
import { parcels } from "./parcels";

export const shipmentStatus = pgEnum("shipment_status", shipmentStatusSchema.enum);
export const differenceKind = pgEnum("difference_kind", differenceKindSchema.enum);
export const differenceOutcome = pgEnum("difference_outcome", outcomeSchema.enum);

export const inboundShipments = pgTable(
  "inbound_shipments",
  {
    id: uuid().primaryKey().defaultRandom(),
    reference: text().notNull(),
    origin: text().notNull().default("CN"),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    expectedSerials: text().array(),
    /** The model of each serial, where the supplier's list gives one. */
    expectedModels: json().$type<Record<Serial, string>>(),
    expectedCount: integer().notNull(),
    /** The serials on its receipts, less those struck off. */
    receivedCount: integer().notNull().default(0),
    /** On a receipt, but found by a manager to have been scanned in error. */
    struckOffSerials: text().array().notNull().default([]),
    /** On a receipt, but shown by a record that synced later to have been in stock already. */
    wasInStockSerials: text().array().notNull().default([]),
    status: shipmentStatus().notNull().default("expected"),
    receivedAt: instant(),
    parcelId: uuid().references(() => parcels.id),
    createdAt: instant().notNull().default(NOW),
  },
  shipment => [
    unique("one_reference_per_site").on(shipment.siteId, shipment.reference),
    index("shipments_by_parcel").on(shipment.parcelId),
    index("shipments_by_age").on(shipment.createdAt, shipment.id),
    check("shipment_has_a_reference", hasLength(shipment.reference, 1, limits.nameLength)),
    check(
      "expected_count_is_within_the_limit",
      sql`${shipment.expectedCount} between 0 and ${limits.serialsPerShipment}`.inlineParams(),
    ),
  ],
);
export type ShipmentRow = typeof inboundShipments.$inferSelect;

/** Who, when and where are on the move that has the same id. */
export const receipts = pgTable(
  "receipts",
  {
    id: uuid().primaryKey(),
    shipmentId: uuid()
      .notNull()
      .references(() => inboundShipments.id),
    note: text(),
    /** What this receipt added to the shipment. */
    serials: text().array().notNull(),
    /** Those among them that had been written off, and so were not moved. */
    writtenOffSerials: text().array().notNull().default([]),
    /** Scanned but not added, because the shipment has no list and the warehouse had them. */
    alreadyInStockSerials: text().array().notNull().default([]),
  },
  receipt => [index("receipts_by_shipment").on(receipt.shipmentId)],
);
export type ReceiptRow = typeof receipts.$inferSelect;

export const shipmentDifferences = pgTable(
  "shipment_differences",
  {
    id: uuid().primaryKey().defaultRandom(),
    shipmentId: uuid()
      .notNull()
      .references(() => inboundShipments.id),
    kind: differenceKind().notNull(),
    serial: text(),
    count: integer().notNull(),
    outcome: differenceOutcome(),
    /** The other shipment that brought a serial which this one lists. */
    cameWithShipmentId: uuid().references(() => inboundShipments.id),
    /** It says what became of headsets that an earlier line settled as not delivered. */
    followsSettlement: boolean().notNull().default(false),
    settledBy: uuid().references(() => staffUsers.id),
    settledAt: instant(),
    note: text(),
  },
  difference => [
    index("differences_by_shipment").on(difference.shipmentId, difference.outcome),
    index("corrections_by_serial")
      .on(difference.serial)
      .where(sql`${difference.outcome} = 'scanned_in_error'`),
  ],
);
export type DifferenceRow = typeof shipmentDifferences.$inferSelect;
