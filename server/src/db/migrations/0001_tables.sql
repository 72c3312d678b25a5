CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'acceptance');--> statement-breakpoint
CREATE TYPE "public"."headset_condition" AS ENUM('good', 'minor', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."headset_status" AS ENUM('in_warehouse', 'with_carrier', 'at_borrower', 'in_transit', 'under_repair', 'retired');--> statement-breakpoint
CREATE TYPE "public"."holder_kind" AS ENUM('warehouse', 'borrower', 'staff', 'parcel');--> statement-breakpoint
CREATE TYPE "public"."holder_type" AS ENUM('site', 'staff', 'parcel');--> statement-breakpoint
CREATE TYPE "public"."move_flag" AS ENUM('no_location', 'override', 'holder_mismatch', 'unverified_acceptance', 'doubtful_time');--> statement-breakpoint
CREATE TYPE "public"."move_kind" AS ENUM('import', 'receipt', 'handoff', 'parcel_sent', 'parcel_delivered');--> statement-breakpoint
CREATE TYPE "public"."retired_reason" AS ENUM('written_off', 'scanned_in_error');--> statement-breakpoint
CREATE TYPE "public"."decision_kind" AS ENUM('repair', 'write_off', 'dismiss', 'return_to_service', 'withdraw');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'under_repair', 'written_off', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."site_kind" AS ENUM('warehouse', 'borrower');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('keeper', 'carrier', 'manager');--> statement-breakpoint
CREATE TYPE "public"."handoff_direction" AS ENUM('give', 'receive');--> statement-breakpoint
CREATE TYPE "public"."handoff_status" AS ENUM('draft', 'confirmed');--> statement-breakpoint
CREATE TYPE "public"."party_type" AS ENUM('staff', 'site');--> statement-breakpoint
CREATE TYPE "public"."parcel_status" AS ENUM('draft', 'packed', 'sent', 'delivered');--> statement-breakpoint
CREATE TYPE "public"."difference_kind" AS ENUM('missing', 'unexpected', 'written_off', 'short', 'over');--> statement-breakpoint
CREATE TYPE "public"."difference_outcome" AS ENUM('not_delivered', 'kept', 'scanned_in_error', 'stays_retired', 'arrived_later');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('expected', 'receiving', 'received');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."task_type" AS ENUM('receive_shipment', 'handoff', 'pack_parcel', 'review_damage');--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "one_time_codes_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"subject" text NOT NULL,
	"code_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_replies" (
	"client_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"call" text NOT NULL,
	"reply" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "custody_events" (
	"move_number" bigint NOT NULL,
	"condition" "headset_condition",
	"serial" text NOT NULL,
	"creates" boolean DEFAULT false NOT NULL,
	"override" boolean DEFAULT false NOT NULL,
	"holder_mismatch" boolean DEFAULT false NOT NULL,
	"from_carton" boolean DEFAULT false NOT NULL,
	"damage_report_id" uuid,
	CONSTRAINT "custody_events_serial_move_number_pk" PRIMARY KEY("serial","move_number")
);
--> statement-breakpoint
CREATE TABLE "fleet_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "headsets" (
	"serial" text PRIMARY KEY NOT NULL,
	"model" text,
	"status" "headset_status" NOT NULL,
	"holder_type" "holder_type" NOT NULL,
	"holder_id" uuid NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_event_at" timestamp(3) with time zone NOT NULL,
	"last_passed_over_at" timestamp(3) with time zone,
	"packed_in" uuid,
	"out_of_service_since" timestamp(3) with time zone,
	"retired_reason" "retired_reason",
	CONSTRAINT "headset_has_a_serial" CHECK ("headsets"."serial" ~ '^[A-Z0-9-]+$' and length("headsets"."serial") between 6 and 32)
);
--> statement-breakpoint
CREATE TABLE "moves" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "moves_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "move_kind" NOT NULL,
	"from_type" "holder_type",
	"from_id" uuid,
	"to_type" "holder_type" NOT NULL,
	"to_id" uuid NOT NULL,
	"to_kind" "holder_kind" NOT NULL,
	"shipment_id" uuid,
	"performed_by" uuid,
	"accepted_by" text,
	"confirmed_at" timestamp(3) with time zone NOT NULL,
	"arrived_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"headset_lat" double precision,
	"headset_lng" double precision,
	"headset_count" integer NOT NULL,
	"flags" "move_flag"[] DEFAULT '{}' NOT NULL,
	"flagged_serials" text[] DEFAULT '{}' NOT NULL,
	"awaits_manager" boolean DEFAULT false NOT NULL,
	"seen_by" uuid,
	"seen_at" timestamp(3) with time zone,
	CONSTRAINT "moves_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "damage_decisions" (
	"number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "damage_decisions_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"report_id" uuid NOT NULL,
	"kind" "decision_kind" NOT NULL,
	"decided_by" uuid NOT NULL,
	"decided_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"comment" text
);
--> statement-breakpoint
CREATE TABLE "damage_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"reported_by" uuid NOT NULL,
	"note" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"reviewed_by" uuid,
	"shipment_id" uuid,
	"handoff_id" uuid,
	"parcel_id" uuid,
	CONSTRAINT "report_has_a_serial" CHECK ("damage_reports"."serial" ~ '^[A-Z0-9-]+$' and length("damage_reports"."serial") between 6 and 32),
	CONSTRAINT "report_has_a_note" CHECK (length(btrim("damage_reports"."note")) between 5 and 2000),
	CONSTRAINT "report_has_photos" CHECK (cardinality("damage_reports"."photo_urls") between 1 and 4)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"image" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cargo_companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "cargo_companies_name_unique" UNIQUE("name"),
	CONSTRAINT "cargo_company_has_a_name" CHECK (length(btrim("cargo_companies"."name")) between 1 and 120)
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" "site_kind" NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "site_has_a_name" CHECK (length(btrim("sites"."name")) between 1 and 120),
	CONSTRAINT "site_is_on_earth" CHECK (abs("sites"."lat") <= 90 and abs("sites"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"site_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"wrong_sign_in_codes" integer DEFAULT 0 NOT NULL,
	"wrong_acceptance_codes" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "email_is_an_address" CHECK ("staff_users"."email" ~ '^[^[:space:]@]+@[^[:space:]@]+$'),
	CONSTRAINT "staff_have_a_name" CHECK (length(btrim("staff_users"."display_name")) between 1 and 120),
	CONSTRAINT "keeper_has_a_warehouse" CHECK ("staff_users"."role" <> 'keeper' or "staff_users"."site_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "acceptances" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"direction" "handoff_direction" NOT NULL,
	"requested_by" uuid NOT NULL,
	"requested_for_id" uuid NOT NULL,
	"accepted_by" uuid NOT NULL,
	"accepted_for_type" "party_type" NOT NULL,
	"accepted_for_id" uuid NOT NULL,
	"serials" text[] NOT NULL,
	"accepted_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handoff_items" (
	"handoff_id" uuid NOT NULL,
	"serial" text NOT NULL,
	"condition" "headset_condition" NOT NULL,
	"damage_report_id" uuid,
	CONSTRAINT "item_has_a_serial" CHECK ("handoff_items"."serial" ~ '^[A-Z0-9-]+$' and length("handoff_items"."serial") between 6 and 32)
);
--> statement-breakpoint
CREATE TABLE "handoffs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"status" "handoff_status" DEFAULT 'draft' NOT NULL,
	"from_type" "party_type" NOT NULL,
	"from_id" uuid NOT NULL,
	"to_type" "party_type" NOT NULL,
	"to_id" uuid NOT NULL,
	"direction" "handoff_direction",
	"performed_by" uuid,
	"accepted_by" text,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"confirmed_at" timestamp(3) with time zone,
	"client_id" uuid,
	CONSTRAINT "handoff_has_two_sides" CHECK ("handoffs"."from_id" <> "handoffs"."to_id"),
	CONSTRAINT "confirmed_handoff_is_complete" CHECK ("handoffs"."status" = 'draft' or num_nulls("handoffs"."direction", "handoffs"."performed_by",
        "handoffs"."accepted_by", "handoffs"."confirmed_at", "handoffs"."client_id") = 0)
);
--> statement-breakpoint
CREATE TABLE "notice_reads" (
	"notice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notice_reads_notice_id_user_id_pk" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"audience_roles" "staff_role"[] NOT NULL,
	"published_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notice_title_fits" CHECK (length(btrim("notices"."title")) between 1 and 80),
	CONSTRAINT "notice_body_fits" CHECK (length(btrim("notices"."body")) between 1 and 2000),
	CONSTRAINT "notice_has_an_audience" CHECK (cardinality("notices"."audience_roles") > 0)
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"origin_site_id" uuid NOT NULL,
	"destination_site_id" uuid NOT NULL,
	"status" "parcel_status" DEFAULT 'draft' NOT NULL,
	"serials" text[] DEFAULT '{}' NOT NULL,
	"items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cargo_company" text,
	"tracking_number" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"packed_at" timestamp(3) with time zone,
	"sent_at" timestamp(3) with time zone,
	"sent_lat" double precision,
	"sent_lng" double precision,
	"delivered_at" timestamp(3) with time zone,
	CONSTRAINT "parcel_goes_elsewhere" CHECK ("parcels"."origin_site_id" <> "parcels"."destination_site_id"),
	CONSTRAINT "packed_parcel_holds_a_headset" CHECK ("parcels"."status" = 'draft' or cardinality("parcels"."serials") > 0),
	CONSTRAINT "sent_parcel_can_be_traced" CHECK ("parcels"."status" in ('draft', 'packed')
        or num_nulls("parcels"."cargo_company", "parcels"."tracking_number", "parcels"."sent_at") = 0),
	CONSTRAINT "tracking_number_fits" CHECK (length(btrim("parcels"."tracking_number")) between 4 and 40)
);
--> statement-breakpoint
CREATE TABLE "inbound_shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"origin" text DEFAULT 'CN' NOT NULL,
	"site_id" uuid NOT NULL,
	"expected_serials" text[],
	"expected_models" json,
	"expected_count" integer NOT NULL,
	"received_count" integer DEFAULT 0 NOT NULL,
	"status" "shipment_status" DEFAULT 'expected' NOT NULL,
	"received_at" timestamp(3) with time zone,
	"parcel_id" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "one_reference_per_site" UNIQUE("site_id","reference"),
	CONSTRAINT "shipment_has_a_reference" CHECK (length(btrim("inbound_shipments"."reference")) between 1 and 120),
	CONSTRAINT "expected_count_is_within_the_limit" CHECK ("inbound_shipments"."expected_count" between 0 and 20000)
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"note" text,
	"serials" text[] NOT NULL,
	"written_off_serials" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shipment_differences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"kind" "difference_kind" NOT NULL,
	"serial" text,
	"count" integer NOT NULL,
	"outcome" "difference_outcome",
	"settled_by" uuid,
	"settled_at" timestamp(3) with time zone,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"assignee_id" uuid NOT NULL,
	"type" "task_type" NOT NULL,
	"ref_id" uuid NOT NULL,
	"due_at" timestamp(3) with time zone,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "due_date_is_plausible" CHECK ("tasks"."due_at" between '1970-01-01Z' and '3000-01-01Z')
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_replies" ADD CONSTRAINT "stored_replies_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moves" ADD CONSTRAINT "moves_shipment_id_inbound_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."inbound_shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moves" ADD CONSTRAINT "moves_performed_by_staff_users_id_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moves" ADD CONSTRAINT "moves_seen_by_staff_users_id_fk" FOREIGN KEY ("seen_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_decisions" ADD CONSTRAINT "damage_decisions_report_id_damage_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."damage_reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_decisions" ADD CONSTRAINT "damage_decisions_decided_by_staff_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_reported_by_staff_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "damage_reports" ADD CONSTRAINT "damage_reports_reviewed_by_staff_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_staff_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_users" ADD CONSTRAINT "staff_users_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acceptances" ADD CONSTRAINT "acceptances_requested_by_staff_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acceptances" ADD CONSTRAINT "acceptances_accepted_by_staff_users_id_fk" FOREIGN KEY ("accepted_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_performed_by_staff_users_id_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_user_id_staff_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_author_id_staff_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_origin_site_id_sites_id_fk" FOREIGN KEY ("origin_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_destination_site_id_sites_id_fk" FOREIGN KEY ("destination_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_shipments" ADD CONSTRAINT "inbound_shipments_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_shipments" ADD CONSTRAINT "inbound_shipments_parcel_id_parcels_id_fk" FOREIGN KEY ("parcel_id") REFERENCES "public"."parcels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_shipment_id_inbound_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."inbound_shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_differences" ADD CONSTRAINT "shipment_differences_shipment_id_inbound_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."inbound_shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_differences" ADD CONSTRAINT "shipment_differences_settled_by_staff_users_id_fk" FOREIGN KEY ("settled_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_staff_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "codes_by_user" ON "one_time_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "headsets_by_part_of_serial" ON "headsets" USING gin ("serial" collate "POSIX" gin_trgm_ops) WITH (gin_pending_list_limit=2048);--> statement-breakpoint
CREATE INDEX "moves_by_shipment" ON "moves" USING btree ("shipment_id") WHERE "moves"."shipment_id" is not null;--> statement-breakpoint
CREATE INDEX "moves_awaiting_a_manager" ON "moves" USING btree ("confirmed_at","id") WHERE "moves"."awaits_manager";--> statement-breakpoint
CREATE INDEX "decisions_by_report" ON "damage_decisions" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "reports_by_serial" ON "damage_reports" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "reports_by_shipment" ON "damage_reports" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "reports_by_status" ON "damage_reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_age" ON "damage_reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_account_per_email" ON "staff_users" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "items_by_handoff" ON "handoff_items" USING btree ("handoff_id");--> statement-breakpoint
CREATE INDEX "notices_by_age" ON "notices" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "parcels_by_warehouse" ON "parcels" USING btree ("origin_site_id","status","delivered_at");--> statement-breakpoint
CREATE INDEX "shipments_by_age" ON "inbound_shipments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "receipts_by_shipment" ON "receipts" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "differences_by_shipment" ON "shipment_differences" USING btree ("shipment_id","outcome");--> statement-breakpoint
CREATE INDEX "corrections_by_serial" ON "shipment_differences" USING btree ("serial") WHERE "shipment_differences"."outcome" = 'scanned_in_error';--> statement-breakpoint
CREATE INDEX "open_tasks_by_assignee" ON "tasks" USING btree ("assignee_id") WHERE "tasks"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_tasks_by_work" ON "tasks" USING btree ("ref_id") WHERE "tasks"."status" = 'open';