import { z } from "zod";
import { limits } from "../limits";
import { idSchema, phoneTimeSchema, timeSchema } from "./basics";
import {
  confirmationSchema,
  itemSchema,
  placeSchema,
  storedSerialsSchema,
  tooManyHeadsets,
} from "./custody";

export const countStatusSchema = z.enum(["open", "finished", "abandoned"]);
export type CountStatus = z.infer<typeof countStatusSchema>;

/** POST /counts: one keeper's part. The reply has the id of the count that it joined or started. */
export const countRequestSchema = confirmationSchema.safeExtend({
  startedAt: phoneTimeSchema,
  items: z
    .array(itemSchema)
    .max(
      limits.serialsPerCountPart,
      tooManyHeadsets("part of a count", limits.serialsPerCountPart),
    ),
  moreToCome: z.boolean().optional(),
  /** The warehouse that was counted. Without it, the one where the keeper works now. */
  siteId: idSchema.optional(),
  /** An earlier part whose scans the keeper's screen showed as found. This one joins its count. */
  earlierPartId: idSchema.optional(),
});
export type CountRequest = z.infer<typeof countRequestSchema>;

const countSchema = z.object({ id: idSchema, siteId: idSchema, startedAt: timeSchema });

const partSchema = z.object({
  id: idSchema,
  countedBy: idSchema,
  countedByName: z.string(),
  startedAt: timeSchema,
  confirmedAt: timeSchema,
});

/** GET /counts */
export const countsSchema = z.object({
  /** The latest finished count of each warehouse that has one. */
  latest: z.array(countSchema.extend({ endedAt: timeSchema })),
  /** For a keeper, the open count of their warehouse. */
  open: countSchema
    .extend({ parts: z.array(partSchema.extend({ serials: storedSerialsSchema })) })
    .nullable(),
});
export type Counts = z.infer<typeof countsSchema>;

/** A headset is in at most one of these lists. */
const countResultSchema = z.object({
  found: storedSerialsSchema,
  notFound: storedSerialsSchema,
  /** On record elsewhere, and moved here by the count. */
  extra: z.array(z.object({ serial: z.string(), holderName: z.string() })),
  unknown: storedSerialsSchema,
  /** Only those that were scanned. */
  retired: storedSerialsSchema,
  inParcels: storedSerialsSchema,
  movedMeanwhile: storedSerialsSchema,
});
export type CountResult = z.infer<typeof countResultSchema>;

/** GET /counts/:id. POST /counts/:id/abandon takes only a clientId. */
export const countDetailSchema = countSchema.extend({
  siteName: z.string(),
  status: countStatusSchema,
  /** When it was finished or abandoned. */
  ended: z.object({ at: timeSchema, byName: z.string() }).nullable(),
  parts: z.array(partSchema.extend({ ...placeSchema.shape, scanCount: z.number() })),
  /** Only a finished count has one. */
  result: countResultSchema.nullable(),
});
export type CountDetail = z.infer<typeof countDetailSchema>;
