CREATE TYPE "public"."loan_status" AS ENUM('planned', 'out', 'returned', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."plan_rest" AS ENUM('follows', 'that_is_all', 'not_found');--> statement-breakpoint
ALTER TYPE "public"."move_flag" ADD VALUE 'unlike_plan';--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "loans_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"status" "loan_status" DEFAULT 'planned' NOT NULL,
	"borrower_site_id" uuid NOT NULL,
	"warehouse_site_id" uuid,
	"deliver_on" date,
	"carrier_id" uuid,
	"count" integer NOT NULL,
	"model" text,
	"note" text,
	"first_due_back_on" date NOT NULL,
	"due_back_on" date NOT NULL,
	"called_off" boolean DEFAULT false NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"status_since" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "loans_number_unique" UNIQUE("number"),
	CONSTRAINT "loan_ends_after_it_begins" CHECK ("loans"."deliver_on" <= "loans"."due_back_on")
);
--> statement-breakpoint
CREATE TABLE "stops_not_made" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan_id" uuid NOT NULL,
	"reported_by" uuid NOT NULL,
	"reason" text NOT NULL,
	"attempted_at" timestamp(3) with time zone NOT NULL,
	"settled_at" timestamp(3) with time zone
);
--> statement-breakpoint
DROP INDEX "open_tasks_by_work";--> statement-breakpoint
ALTER TABLE "custody_events" ADD COLUMN "struck" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "plan_id" uuid;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "plan_rest" "plan_rest";--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "contact_name" text;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "contact_phone" text;--> statement-breakpoint
ALTER TABLE "handoffs" ADD COLUMN "expected_count" integer;--> statement-breakpoint
ALTER TABLE "handoffs" ADD COLUMN "model" text;--> statement-breakpoint
ALTER TABLE "handoffs" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "handoffs" ADD COLUMN "loan_id" uuid;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "expected_count" integer;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "model" text;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "loan_id" uuid;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "rest_follows" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "parcels" ADD COLUMN "called_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "done_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_borrower_site_id_sites_id_fk" FOREIGN KEY ("borrower_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_warehouse_site_id_sites_id_fk" FOREIGN KEY ("warehouse_site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_carrier_id_staff_users_id_fk" FOREIGN KEY ("carrier_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_created_by_staff_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops_not_made" ADD CONSTRAINT "stops_not_made_reported_by_staff_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "loans_by_due_day" ON "loans" USING btree ("status","due_back_on","id");--> statement-breakpoint
CREATE INDEX "loans_by_last_change" ON "loans" USING btree ("status_since","id");--> statement-breakpoint
CREATE INDEX "loans_by_borrower" ON "loans" USING btree ("borrower_site_id");--> statement-breakpoint
CREATE INDEX "unsettled_stops" ON "stops_not_made" USING btree ("plan_id") WHERE "stops_not_made"."settled_at" is null;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoffs_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moves_by_loan" ON "moves" USING btree ("loan_id") WHERE "moves"."loan_id" is not null;--> statement-breakpoint
CREATE INDEX "moves_by_plan" ON "moves" USING btree ("plan_id") WHERE "moves"."plan_id" is not null;--> statement-breakpoint
CREATE INDEX "handoffs_by_loan" ON "handoffs" USING btree ("loan_id") WHERE "handoffs"."loan_id" is not null;--> statement-breakpoint
CREATE INDEX "parcels_by_loan" ON "parcels" USING btree ("loan_id") WHERE "parcels"."loan_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_by_work" ON "tasks" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "done_stops_by_assignee" ON "tasks" USING btree ("assignee_id","done_at") WHERE "tasks"."done_at" is not null;--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoff_expects_1_to_2000" CHECK ("handoffs"."expected_count" between 1 and 2000);--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoff_model_fits" CHECK (length(btrim("handoffs"."model")) between 1 and 120);--> statement-breakpoint
ALTER TABLE "handoffs" ADD CONSTRAINT "handoff_note_fits" CHECK (length(btrim("handoffs"."note")) between 0 and 2000);--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcel_expects_1_to_2000" CHECK ("parcels"."expected_count" between 1 and 2000);--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcel_model_fits" CHECK (length(btrim("parcels"."model")) between 1 and 120);--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcel_note_fits" CHECK (length(btrim("parcels"."note")) between 0 and 2000);

create trigger kept before delete or truncate on loans execute function keep_on_record();
create trigger kept before update of plan_id, reported_by, reason, attempted_at or delete or truncate
  on stops_not_made execute function keep_on_record();

create function keep_for_loan() returns trigger language plpgsql as $$
begin
  raise restrict_violation using
    message = 'This draft belongs to a loan. A manager can cancel the loan in the app.';
end $$;

create trigger kept_for_loan before delete on handoffs for each row
  when (old.loan_id is not null) execute function keep_for_loan();
create trigger kept_for_loan before delete on parcels for each row
  when (old.loan_id is not null and old.status = 'draft') execute function keep_for_loan();

-- A handoff that filled a draft has the draft's id, and its move has the client_id.

alter table moves disable trigger kept_as_recorded;
update moves set plan_id = handoffs.id
from handoffs where handoffs.client_id = moves.id and handoffs.id <> moves.id;
alter table moves enable trigger kept_as_recorded;
