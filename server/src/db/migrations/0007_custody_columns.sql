-- The next migration uses the new kinds, and a value added to a type can't be used until it commits.
ALTER TYPE "public"."move_kind" RENAME TO "old_move_kind";--> statement-breakpoint
CREATE TYPE "public"."move_kind" AS ENUM('import', 'receipt', 'handoff', 'parcel_sent', 'parcel_delivered', 'parcel_packed', 'count', 'missing', 'lost', 'not_a_headset', 'holder_set', 'put_on_loan');--> statement-breakpoint
ALTER TABLE "moves" ALTER COLUMN "kind" TYPE "public"."move_kind" USING "kind"::text::"public"."move_kind";--> statement-breakpoint
DROP TYPE "public"."old_move_kind";--> statement-breakpoint
ALTER TYPE "public"."move_flag" ADD VALUE 'retired_but_scanned';--> statement-breakpoint
ALTER TYPE "public"."retired_reason" ADD VALUE 'lost';--> statement-breakpoint
ALTER TABLE "custody_events" ADD COLUMN "was_retired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "last_record_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "last_condition" "headset_condition";--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "last_scanned_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "last_counted_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "missing_since" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "headsets" ADD COLUMN "loan_id" uuid;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "loan_id" uuid;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "struck_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "struck_by" uuid;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "strike_reason" text;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "packed_serials" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "arrived_serials" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "moves" ADD CONSTRAINT "moves_struck_by_staff_users_id_fk" FOREIGN KEY ("struck_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_by_move" ON "custody_events" USING btree ("move_number");