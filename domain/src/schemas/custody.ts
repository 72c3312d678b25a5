import { z } from "zod";
import { formatCount } from "../counting";
import { idSchema, phoneTimeSchema, writeSchema } from "./basics";

export const NOT_A_SERIAL = "Not a headset serial.";

const SERIAL_PATTERN = /^[A-Z0-9-]{6,32}$/;

export type Serial = string;

export function isSerial(text: string): boolean {
  return SERIAL_PATTERN.test(text);
}

export const serialSchema = z.string().regex(SERIAL_PATTERN, NOT_A_SERIAL);

/** Serials in a reply. They were checked on their way in, and there may be 100,000 of them. */
export const storedSerialsSchema = z.array(z.string());

export function tooManyHeadsets(record: string, limit: number): string {
  return `A ${record} can hold at most ${formatCount(limit)} headsets.`;
}

export const headsetStatusSchema = z.enum([
  "in_warehouse",
  "with_carrier",
  "at_borrower",
  "in_transit",
  "under_repair",
  "retired",
]);
export type HeadsetStatus = z.infer<typeof headsetStatusSchema>;

export const retiredReasonSchema = z.enum(["written_off", "scanned_in_error", "lost"]);

export const holderTypeSchema = z.enum(["site", "staff", "parcel"]);

const holderSchema = z.object({ type: holderTypeSchema, id: idSchema });
export type Holder = z.infer<typeof holderSchema>;

export const namedHolderSchema = holderSchema.extend({
  name: z.string(),
  kind: z.enum(["warehouse", "borrower", "staff", "parcel"]),
});
export type NamedHolder = z.infer<typeof namedHolderSchema>;
export type HolderKind = NamedHolder["kind"];

export const conditionSchema = z.enum(["good", "minor", "damaged"]);
export type Condition = z.infer<typeof conditionSchema>;

export const itemSchema = z.object({
  serial: serialSchema,
  condition: conditionSchema,
  damageReportId: idSchema.optional(),
  override: z.boolean().optional(),
  /** Read from a carton's label rather than from the headset's own. */
  fromCarton: z.boolean().optional(),
});
export type Item = z.infer<typeof itemSchema>;

/** Where a phone was. All three are null when it had no fix. */
export const placeSchema = z.object({
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().min(0).max(1_000_000).nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const NO_PLACE: Place = { lat: null, lng: null, accuracyM: null };

export const confirmationSchema = writeSchema
  .extend({ confirmedAt: phoneTimeSchema, ...placeSchema.shape })
  .refine(
    ({ lat, lng, accuracyM }) => [lng, accuracyM].every(part => (part === null) === (lat === null)),
    "Give lat, lng and accuracyM together, or all three as null.",
  );
export type Confirmation = z.infer<typeof confirmationSchema>;

export const moveKindSchema = z.enum([
  "import",
  "receipt",
  "handoff",
  "parcel_sent",
  "parcel_delivered",
  "parcel_packed",
  "count",
  "missing",
  "lost",
  "not_a_headset",
  "holder_set",
  "put_on_loan",
]);
export type MoveKind = z.infer<typeof moveKindSchema>;

export const flagSchema = z.enum([
  "no_location",
  "override",
  "holder_mismatch",
  "unverified_acceptance",
  "doubtful_time",
  "retired_but_scanned",
  "unlike_plan",
]);
export type Flag = z.infer<typeof flagSchema>;
