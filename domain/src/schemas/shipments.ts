import { z } from "zod";
import { limits } from "../limits";
import { idSchema, nextCursorSchema, noteSchema, pageQuerySchema, timeSchema } from "./basics";
import {
  confirmationSchema,
  itemSchema,
  placeSchema,
  storedSerialsSchema,
  tooManyHeadsets,
} from "./custody";
import { reportSchema } from "./damage";
import { differenceSchema } from "./differences";

export const shipmentStatusSchema = z.enum(["expected", "receiving", "received"]);
export type ShipmentStatus = z.infer<typeof shipmentStatusSchema>;

/** POST /shipments/:id/confirm. The receipt's id is its clientId. */
export const receiptRequestSchema = confirmationSchema.safeExtend({
  items: z
    .array(itemSchema)
    .max(limits.serialsPerShipment, tooManyHeadsets("receipt", limits.serialsPerShipment)),
  moreToCome: z.boolean().optional(),
  note: noteSchema.optional(),
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

const receiptSchema = placeSchema.extend({
  id: idSchema,
  receivedByName: z.string(),
  confirmedAt: timeSchema,
  note: z.string().nullable(),
  /** What it added to the shipment, less what was struck off. A serial is on one receipt only. */
  serials: storedSerialsSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const shipmentSchema = z.object({
  id: idSchema,
  reference: z.string(),
  origin: z.string(),
  siteId: idSchema,
  siteName: z.string(),
  status: shipmentStatusSchema,
  expectedCount: z.number(),
  receivedAt: timeSchema.nullable(),
});

const shipmentSummarySchema = shipmentSchema.extend({
  receivedCount: z.number(),
  receivedByNames: z.array(z.string()),
  openDifferences: z.number(),
});
export type ShipmentSummary = z.infer<typeof shipmentSummarySchema>;

/** GET /shipments, newest first. */
export const shipmentsQuerySchema = pageQuerySchema.extend({
  status: shipmentStatusSchema.optional(),
});

export const shipmentsPageSchema = z.object({
  shipments: z.array(shipmentSummarySchema),
  nextCursor: nextCursorSchema,
});
export type ShipmentsPage = z.infer<typeof shipmentsPageSchema>;

/** Listed serials that came with shipments that didn't list them, and those shipments. */
const cameWithOthersSchema = z.array(z.object({ serial: z.string(), reference: z.string() }));

/** GET /shipments/:id */
export const shipmentDetailSchema = shipmentSummarySchema.extend({
  receipts: z.array(receiptSchema),
  differences: z.array(differenceSchema),
  /** As things stand now, settled or not. Nothing is missing until the shipment closes. */
  missingCount: z.number(),
  unexpectedCount: z.number(),
  cameWithOthers: cameWithOthersSchema,
  /** Scanned but not counted: struck off by a manager, or in stock before this shipment. */
  struckOffSerials: storedSerialsSchema,
  alreadyInStockSerials: storedSerialsSchema,
  /** Damage to what it brought, less the reports that were dismissed or withdrawn. */
  reports: z.array(reportSchema),
});
export type ShipmentDetail = z.infer<typeof shipmentDetailSchema>;

/** GET /shipments/:id/unmoved-serials: those that a manager can strike off as not a headset. */
export const unmovedSerialsSchema = z.object({ serials: storedSerialsSchema });

/** GET /shipments/:id/packing-list: all that a phone needs to receive a shipment offline. */
export const packingListSchema = shipmentSchema.extend({
  expectedSerials: storedSerialsSchema.nullable(),
  /** The parcel that this shipment is, when another warehouse sent it. */
  parcelId: idSchema.nullable(),
  receipts: z.array(receiptSchema),
  cameWithOthers: cameWithOthersSchema,
  damagedSerials: storedSerialsSchema,
});
export type PackingList = z.infer<typeof packingListSchema>;

/** GET /packing-lists, with an ETag: the warehouse's open shipments and those of the last 30 days. */
export const packingListsSchema = z.object({ packingLists: z.array(packingListSchema) });
export type PackingLists = z.infer<typeof packingListsSchema>;
