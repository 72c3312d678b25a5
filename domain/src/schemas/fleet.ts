import { z } from "zod";
import { typedText } from "./basics";
import {
  conditionSchema,
  headsetStatusSchema,
  holderTypeSchema,
  retiredReasonSchema,
  storedSerialsSchema,
} from "./custody";
import { reportSchema, type MadeDuring, type ReportStatus } from "./damage";
import { parcelSchema } from "./parcels";

/** Headsets that are alike in all but their serials. Ids and times go unchecked, being so many. */
const fleetGroupSchema = z.object({
  holderType: holderTypeSchema,
  holderId: z.string(),
  status: headsetStatusSchema,
  retiredReason: retiredReasonSchema.nullable(),
  /** The packed parcel that they lie in, until that is sent. */
  packedIn: z.string().nullable(),
  missingSince: z.string().nullable(),
  lastCountedAt: z.string().nullable(),
  /** As last recorded by a scan, whatever has become of a report since. */
  lastCondition: conditionSchema.nullable(),
  model: z.string().nullable(),
  loanId: z.string().nullable(),
  lastMovedAt: z.string(),
  lastScannedAt: z.string().nullable(),
  serials: storedSerialsSchema,
});
export type FleetGroup = z.infer<typeof fleetGroupSchema>;

/** A report in one of these still counts against its headset. */
export const STANDING_REPORT_STATUSES: ReportStatus[] = ["open", "under_repair"];

const fleetReportSchema = reportSchema
  .pick({ id: true, serial: true, status: true, reportedBy: true, note: true })
  .extend({
    /** The id of the shipment, handoff or parcel during which it was made. */
    madeDuring: z.string().nullable(),
  });
export type FleetReport = z.infer<typeof fleetReportSchema>;

const fleetParcelSchema = parcelSchema.pick({
  id: true,
  status: true,
  destinationSiteId: true,
  cargoCompany: true,
  trackingNumber: true,
  sentAt: true,
});
export type FleetParcel = z.infer<typeof fleetParcelSchema>;

export const fleetQuerySchema = z.object({ since: typedText("The cursor", 0, 200).optional() });

/** GET /fleet. With `since`, only the headsets that have changed since the reply with that cursor. */
export const fleetSchema = z.object({
  cursor: z.string(),
  /** True without `since`, and when the server doesn't know that cursor. */
  isWhole: z.boolean(),
  groups: z.array(fleetGroupSchema),
  /** Those open or in repair. Changes bring closed ones too, so that the phone drops them. */
  reports: z.array(fleetReportSchema),
  /** Those that the groups name. */
  parcels: z.array(fleetParcelSchema),
});
export type Fleet = z.infer<typeof fleetSchema>;

/** The parcels that hold these headsets, or in which they are packed. */
export function parcelIdsOf(groups: FleetGroup[]): string[] {
  const holding = groups.filter(group => group.holderType === "parcel");

  return [
    ...holding.map(group => group.holderId),
    ...groups.flatMap(group => group.packedIn ?? []),
  ];
}

export function madeDuringId(
  report: Partial<Record<keyof MadeDuring, string | null>>,
): string | null {
  return report.shipmentId ?? report.handoffId ?? report.parcelId ?? null;
}
