import { decisionKindSchema, limits, reportStatusSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import { bigint, check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { bytes, hasLength, holdsSerial, instant, NOW } from "./columns";
import { staffUsers } from "./directory";

export const reportStatus = pgEnum("report_status", reportStatusSchema.enum);
export const decisionKind = pgEnum("decision_kind", decisionKindSchema.enum);

export const photos = pgTable("photos", {
  id: uuid().primaryKey().defaultRandom(),
  uploadedBy: uuid()
    .notNull()
    .references(() => staffUsers.id),
  uploadedAt: instant().notNull().default(NOW),
  image: bytes().notNull(),
  thumbnail: bytes().notNull(),
});

/** A report may arrive before its headset, and before the work during which it was made. */
export const damageReports = pgTable(
  "damage_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull(),
    reportedBy: uuid()
      .notNull()
      .references(() => staffUsers.id),
    note: text().notNull(),
    photoUrls: text().array().notNull(),
    status: reportStatus().notNull().default("open"),
    createdAt: instant().notNull().default(NOW),
    reviewedBy: uuid().references(() => staffUsers.id),
    shipmentId: uuid(),
    handoffId: uuid(),
    parcelId: uuid(),
  },
  report => [
    index("reports_by_serial").on(report.serial),
    index("reports_by_shipment").on(report.shipmentId),
    index("reports_by_status").on(report.status, report.createdAt, report.id),
    index("reports_by_age").on(report.createdAt, report.id),
    check("report_has_a_serial", holdsSerial(report.serial)),
    check(
      "report_has_a_note",
      hasLength(report.note, limits.shortestDamageNote, limits.noteLength),
    ),
    check(
      "report_has_photos",
      sql`cardinality(${report.photoUrls}) between 1 and ${limits.photosPerReport}`.inlineParams(),
    ),
  ],
);
export type ReportRow = typeof damageReports.$inferSelect;

export const damageDecisions = pgTable(
  "damage_decisions",
  {
    number: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    reportId: uuid()
      .notNull()
      .references(() => damageReports.id),
    kind: decisionKind().notNull(),
    decidedBy: uuid()
      .notNull()
      .references(() => staffUsers.id),
    decidedAt: instant().notNull().default(NOW),
    comment: text(),
  },
  decision => [index("decisions_by_report").on(decision.reportId)],
);
