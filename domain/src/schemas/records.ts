import { z } from "zod";
import { idSchema, nextCursorSchema, pageQuerySchema, timeSchema } from "./basics";
import { conditionSchema, namedHolderSchema, storedSerialsSchema } from "./custody";
import { reportSchema } from "./damage";
import { restSchema } from "./handoffs";
import { disputeSchema, recordSchema } from "./headsets";
import { planSchema } from "./plans";
import { signatureSchema } from "./signature";

export const recordsQuerySchema = pageQuerySchema.extend({ holderId: idSchema });

/** GET /moves?holderId=: the records to which that holder is a party, newest first. */
export const recordsPageSchema = z.object({
  records: z.array(recordSchema),
  nextCursor: nextCursorSchema,
});
export type RecordsPage = z.infer<typeof recordsPageSchema>;

/** GET /moves/:id */
export const recordDetailSchema = recordSchema.extend({
  from: namedHolderSchema.nullable(),
  to: namedHolderSchema,
  shipmentId: idSchema.nullable(),
  /** All that its plan asked for, and what its recorder said of the rest. */
  plan: planSchema
    .pick({ expectedCount: true, model: true })
    .extend({ rest: restSchema.nullable() })
    .nullable(),
  /** The loan that it was made for. The count leaves out the missing and the retired. */
  loan: z.object({ id: idSchema, number: z.number(), outCount: z.number() }).nullable(),
  awaitsManager: z.boolean(),
  seen: z.object({ at: timeSchema, byName: z.string() }).nullable(),
  signature: signatureSchema.nullable(),
  /** All of its headsets, in groups that are alike. */
  groups: z.array(
    z.object({
      model: z.string().nullable(),
      condition: conditionSchema.nullable(),
      fromCarton: z.boolean(),
      serials: storedSerialsSchema,
    }),
  ),
  disputes: z.array(disputeSchema),
  /** The reports that its damaged headsets name. */
  reports: z.array(reportSchema),
  /** Those for which a manager struck the other party's record of this handoff. */
  struckSerials: storedSerialsSchema,
});
export type RecordDetail = z.infer<typeof recordDetailSchema>;
