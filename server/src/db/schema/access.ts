import type { Saved } from "@baton/domain";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, NOW } from "./columns";
import { staffUsers } from "./directory";

export const codePurpose = pgEnum("code_purpose", ["sign_in", "acceptance"]);

export const oneTimeCodes = pgTable(
  "one_time_codes",
  {
    number: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => staffUsers.id, { onDelete: "cascade" }),
    purpose: codePurpose().notNull(),
    /** A fingerprint of the handoff that the code accepts. Empty for signing in. */
    subject: text().notNull(),
    codeHash: text().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    wrongTries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
  },
  code => [index("codes_by_user").on(code.userId)],
);
export type CodeRow = typeof oneTimeCodes.$inferSelect;

export const sessions = pgTable("sessions", {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => staffUsers.id, { onDelete: "cascade" }),
  lastUsedAt: instant().notNull().default(NOW),
});

/** What each successful write answered, for when a phone sends it again. */
export const storedReplies = pgTable("stored_replies", {
  clientId: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => staffUsers.id),
  call: text().notNull(),
  reply: jsonb().$type<Saved>().notNull(),
  createdAt: instant().notNull().default(NOW),
});
