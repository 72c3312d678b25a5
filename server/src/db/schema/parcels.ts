import { type Item, limits, parcelStatusSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { hasLength, instant, NOW } from "./columns";
import { sites } from "./directory";
import { planChecks, planColumns } from "./plans";

export const parcelStatus = pgEnum("parcel_status", parcelStatusSchema.enum);

export const parcels = pgTable(
  "parcels",
  {
    id: uuid().primaryKey().defaultRandom(),
    originSiteId: uuid()
      .notNull()
      .references(() => sites.id),
    destinationSiteId: uuid()
      .notNull()
      .references(() => sites.id),
    status: parcelStatus().notNull().default("draft"),
    /** What it holds, or held when it was sent. */
    serials: text().array().notNull().default([]),
    /** What was scanned into it, of which some may have been taken out. Unpacking empties this. */
    packedSerials: text().array().notNull().default([]),
    /** Those of its serials that were delivered or received from it. */
    arrivedSerials: text().array().notNull().default([]),
    /** Only those with something noted while packing. */
    items: jsonb().$type<Item[]>().notNull().default([]),
    cargoCompany: text(),
    trackingNumber: text(),
    createdAt: instant().notNull().default(NOW),
    packedAt: instant(),
    sentAt: instant(),
    sentLat: doublePrecision(),
    sentLng: doublePrecision(),
    deliveredAt: instant(),
    ...planColumns,
    /** If it is sent with fewer than expected, another draft is made for the rest. */
    restFollows: boolean().notNull().default(true),
    /** Its loan no longer wants it. The draft is kept, since a keeper may have packed it offline. */
    calledOff: boolean().notNull().default(false),
  },
  parcel => [
    index("parcels_by_loan")
      .on(parcel.loanId)
      .where(sql`${parcel.loanId} is not null`),
    ...planChecks("parcel", parcel),
    index("parcels_by_warehouse").on(parcel.originSiteId, parcel.status, parcel.deliveredAt),
    check("parcel_goes_elsewhere", sql`${parcel.originSiteId} <> ${parcel.destinationSiteId}`),
    check(
      "packed_parcel_holds_a_headset",
      sql`${parcel.status} = 'draft' or cardinality(${parcel.serials} || ${parcel.packedSerials}) > 0`,
    ),
    check(
      "sent_parcel_can_be_traced",
      sql`${parcel.status} in ('draft', 'packed')
        or num_nulls(${parcel.cargoCompany}, ${parcel.trackingNumber}, ${parcel.sentAt}) = 0`,
    ),
    check(
      "tracking_number_fits",
      hasLength(parcel.trackingNumber, limits.shortestTrackingNumber, limits.trackingNumberLength),
    ),
  ],
);
export type ParcelRow = typeof parcels.$inferSelect;
