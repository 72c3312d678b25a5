import { limits, roleSchema, siteSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { hasLength, instant, NOW } from "./columns";

export const siteKind = pgEnum("site_kind", siteSchema.shape.kind.enum);
export const staffRole = pgEnum("staff_role", roleSchema.enum);

export const sites = pgTable(
  "sites",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    kind: siteKind().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    contactName: text(),
    contactPhone: text(),
  },
  site => [
    check("site_has_a_name", hasLength(site.name, 1, limits.nameLength)),
    check("site_is_on_earth", sql`abs(${site.lat}) <= 90 and abs(${site.lng}) <= 180`),
  ],
);
export type SiteRow = typeof sites.$inferSelect;

export const staffUsers = pgTable(
  "staff_users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    displayName: text().notNull(),
    role: staffRole().notNull(),
    siteId: uuid().references(() => sites.id),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull().default(NOW),
    /** Wrong codes in a row. Operations unlock an account by setting these to 0. */
    wrongSignInCodes: integer().notNull().default(0),
    wrongAcceptanceCodes: integer().notNull().default(0),
  },
  user => [
    uniqueIndex("one_account_per_email").on(sql`lower(${user.email})`),
    check("email_is_an_address", sql`${user.email} ~ '^[^[:space:]@]+@[^[:space:]@]+$'`),
    check("staff_have_a_name", hasLength(user.displayName, 1, limits.nameLength)),
    check("keeper_has_a_warehouse", sql`${user.role} <> 'keeper' or ${user.siteId} is not null`),
  ],
);
export type StaffRow = typeof staffUsers.$inferSelect;

export const cargoCompanies = pgTable(
  "cargo_companies",
  { id: uuid().primaryKey().defaultRandom(), name: text().notNull().unique() },
  company => [check("cargo_company_has_a_name", hasLength(company.name, 1, limits.nameLength))],
);
