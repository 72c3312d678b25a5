import { z } from "zod";
import { limits } from "../limits";
import {
  idSchema,
  personNameSchema,
  phoneTimeSchema,
  timeSchema,
  typedText,
  writeSchema,
} from "./basics";
import {
  confirmationSchema,
  itemSchema,
  serialSchema,
  storedSerialsSchema,
  tooManyHeadsets,
} from "./custody";
import { restSchema } from "./handoffs";
import { planSchema } from "./plans";

export const parcelStatusSchema = z.enum(["draft", "packed", "sent", "delivered"]);
export type ParcelStatus = z.infer<typeof parcelStatusSchema>;

const TOO_MANY = tooManyHeadsets("parcel", limits.serialsPerMove);

/**
 * POST /parcels packs the parcel whose id is `draftId`, or else `clientId`, and makes it if it is new.
 * POST /parcels/:id/unpack takes only a clientId.
 */
export const packRequestSchema = writeSchema.extend({
  draftId: idSchema.optional(),
  destinationSiteId: idSchema,
  serials: z
    .array(serialSchema)
    .min(1, "A parcel needs at least one headset.")
    .max(limits.serialsPerMove, TOO_MANY),
  /** What was noted while packing. A serial without an item is Good. */
  items: z.array(itemSchema).max(limits.serialsPerMove, TOO_MANY).optional(),
  /** When the keeper tapped Mark packed. The time of arrival stands in when it is left out. */
  packedAt: phoneTimeSchema.optional(),
  /** For a planned parcel that is short. Without an answer, the rest follows in another. */
  rest: restSchema.exclude(["not_found"]).optional(),
});
export type PackRequest = z.infer<typeof packRequestSchema>;

/** POST /parcels/:id/delete */
export const deleteParcelRequestSchema = writeSchema.extend({
  /** Empties the draft, and leaves it for its task. */
  onlyContents: z.boolean().optional(),
});
export type DeleteParcelRequest = z.infer<typeof deleteParcelRequestSchema>;

export const cargoCompanySchema = typedText("The cargo company", 1, limits.nameLength);

// A scanned or pasted number can bring separators and zero-width marks that nobody sees.
const INVISIBLE = /[\p{Cc}\p{Cf}]/gu;

export const trackingNumberSchema = z
  .string()
  .overwrite(text => text.replace(INVISIBLE, ""))
  .pipe(
    typedText("The tracking number", limits.shortestTrackingNumber, limits.trackingNumberLength),
  );

/** POST /parcels/:id/sent */
export const sendRequestSchema = confirmationSchema.safeExtend({
  cargoCompany: cargoCompanySchema,
  trackingNumber: trackingNumberSchema,
  /** What the keeper saw in the parcel. No other headset is sent. */
  serials: z.array(serialSchema).max(limits.serialsPerMove, TOO_MANY).optional(),
  /** Packed headsets to take out first, after a refusal named them. */
  leaveOut: z.array(serialSchema).max(limits.serialsPerMove, TOO_MANY).optional(),
});
export type SendRequest = z.infer<typeof sendRequestSchema>;

/** POST /parcels/:id/delivered. It has no fix, since the sender is not where the parcel is. */
export const deliverRequestSchema = writeSchema.extend({
  confirmedAt: phoneTimeSchema,
  acceptedBy: personNameSchema,
});
export type DeliverRequest = z.infer<typeof deliverRequestSchema>;

export const parcelSchema = z.object({
  id: idSchema,
  status: parcelStatusSchema,
  destinationSiteId: idSchema,
  serials: storedSerialsSchema,
  /** Packed into it, and handed to someone before it was sent. */
  takenOut: storedSerialsSchema,
  /** Once it is `delivered`: those of its serials that didn't reach its destination in it. */
  notArrived: storedSerialsSchema,
  /** Only those with something noted: wear, damage, an override or a carton label. */
  items: z.array(itemSchema),
  /** Null unless it is some keeper's open task. */
  plan: planSchema.nullable(),
  packedAt: timeSchema.nullable(),
  cargoCompany: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  sentAt: timeSchema.nullable(),
  sentLat: z.number().nullable(),
  sentLng: z.number().nullable(),
  /** Null for a `delivered` parcel that other moves emptied on its way. */
  deliveredAt: timeSchema.nullable(),
});
export type Parcel = z.infer<typeof parcelSchema>;

/** GET /parcels, with an ETag: the warehouse's own, newest first; the last 50 of those delivered. */
export const parcelsSchema = z.object({ parcels: z.array(parcelSchema) });
export type Parcels = z.infer<typeof parcelsSchema>;
