import { z } from "zod";
import { limits } from "../limits";
import {
  idSchema,
  nextCursorSchema,
  noteSchema,
  pageQuerySchema,
  phoneTimeSchema,
  savedSchema,
  timeSchema,
  typedText,
  writeSchema,
} from "./basics";
import { headsetStatusSchema, namedHolderSchema, serialSchema } from "./custody";

/** POST /media. The url is a path on the server: /media/<the upload's clientId>. */
export const mediaReplySchema = z.object({ url: z.string().startsWith("/media/") });

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}

const damageNoteSchema = typedText("The note", limits.shortestDamageNote, limits.noteLength);

/** The work during which a report was made. That record may not have reached the server yet. */
const madeDuringSchema = z.object({
  shipmentId: idSchema.optional(),
  handoffId: idSchema.optional(),
  parcelId: idSchema.optional(),
});
export type MadeDuring = z.infer<typeof madeDuringSchema>;

/** POST /damage-reports. POST /damage-reports/:id/withdraw takes only a clientId. */
export const reportRequestSchema = writeSchema.extend({
  serial: serialSchema,
  note: damageNoteSchema,
  photoUrls: z
    .array(typedText("A photo's address", 1, 200))
    .min(1, "A report needs at least one photo.")
    .max(limits.photosPerReport, `A report can have at most ${limits.photosPerReport} photos.`),
  createdAt: phoneTimeSchema.optional(),
  ...madeDuringSchema.shape,
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportStatusSchema = z.enum(["open", "under_repair", "written_off", "dismissed"]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** Dismiss, return to service and withdraw all leave a report `dismissed`. */
export const decisionKindSchema = z.enum([
  "repair",
  "write_off",
  "dismiss",
  "return_to_service",
  "withdraw",
]);
export type DecisionKind = z.infer<typeof decisionKindSchema>;

/** POST /damage-reports/:id/decision */
export const decisionRequestSchema = writeSchema.extend({
  decision: decisionKindSchema.exclude(["withdraw"]),
  /** What the manager was looking at. If a colleague has decided since, this one is refused. */
  seenStatus: reportStatusSchema.extract(["open", "under_repair"]),
  comment: noteSchema.optional(),
});
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;

export const decisionReplySchema = savedSchema.extend({
  /** What all of the headset's reports make it now. Left out until it has been received. */
  headsetStatus: headsetStatusSchema.optional(),
});
export type DecisionReply = z.infer<typeof decisionReplySchema>;

const decisionSchema = z.object({
  kind: decisionKindSchema,
  decidedByName: z.string(),
  decidedAt: timeSchema,
  comment: z.string().nullable(),
  /** Another report that kept the headset out of service when this one was decided. */
  otherReport: reportStatusSchema.extract(["under_repair", "written_off"]).nullable(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const reportSchema = z.object({
  id: idSchema,
  serial: z.string(),
  note: z.string(),
  photoUrls: z.array(z.string()),
  status: reportStatusSchema,
  reportedBy: idSchema,
  reportedByName: z.string(),
  createdAt: timeSchema,
  /** Oldest first. */
  decisions: z.array(decisionSchema),
});
export type Report = z.infer<typeof reportSchema>;

/** GET /damage-reports. Open reports come oldest first, the others newest first. */
export const reportsQuerySchema = pageQuerySchema.extend({
  stage: z.enum(["open", "in_repair", "closed"]).default("open"),
  shipmentId: idSchema.optional(),
});
export type ReportStage = z.infer<typeof reportsQuerySchema>["stage"];

export const reportsPageSchema = z.object({
  reports: z.array(reportSchema),
  nextCursor: nextCursorSchema,
});
export type ReportsPage = z.infer<typeof reportsPageSchema>;

/** GET /damage-reports/:id, for any role. */
export const reportDetailSchema = reportSchema.extend({
  /** `name` is a shipment's reference, "A to B" or a parcel's destination; null until it arrives. */
  during: z
    .object({ kind: z.enum(["shipment", "handoff", "parcel"]), name: z.string().nullable() })
    .nullable(),
  /** Null until the headset's shipment is confirmed. */
  headset: z
    .object({ status: headsetStatusSchema, holder: namedHolderSchema, statusSince: timeSchema })
    .nullable(),
  /** The last Good check before the report, and each holder from then until now, in order. */
  lastGood: z
    .object({ at: timeSchema, checkedByName: z.string(), holderNames: z.array(z.string()) })
    .nullable(),
  eventCount: z.number(),
  earlierReports: z.array(reportSchema),
  laterReports: z.array(reportSchema),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;
