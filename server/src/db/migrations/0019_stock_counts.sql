CREATE TYPE "public"."count_status" AS ENUM('open', 'finished', 'abandoned');--> statement-breakpoint
CREATE TABLE "count_parts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"count_id" uuid NOT NULL,
	"counted_by" uuid NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"confirmed_at" timestamp(3) with time zone NOT NULL,
	"has_doubtful_time" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"serials" text[] NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_counts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"status" "count_status" NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"ended_by" uuid,
	"is_latest" boolean DEFAULT false NOT NULL,
	"packed_serials" text[] DEFAULT '{}' NOT NULL,
	"retired_serials" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "count_ends_unless_open" CHECK (("stock_counts"."status" = 'open') = ("stock_counts"."ended_at" is null))
);
--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "count_id" uuid;--> statement-breakpoint
ALTER TABLE "moves" ADD COLUMN "counted_until" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "count_parts" ADD CONSTRAINT "count_parts_count_id_stock_counts_id_fk" FOREIGN KEY ("count_id") REFERENCES "public"."stock_counts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_parts" ADD CONSTRAINT "count_parts_counted_by_staff_users_id_fk" FOREIGN KEY ("counted_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_counts" ADD CONSTRAINT "stock_counts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_counts" ADD CONSTRAINT "stock_counts_ended_by_staff_users_id_fk" FOREIGN KEY ("ended_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "parts_by_count" ON "count_parts" USING btree ("count_id");--> statement-breakpoint
CREATE INDEX "counts_by_warehouse" ON "stock_counts" USING btree ("site_id","started_at");--> statement-breakpoint
CREATE INDEX "latest_counts" ON "stock_counts" USING btree ("site_id") WHERE "stock_counts"."is_latest";--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_count" ON "stock_counts" USING btree ("site_id") WHERE "stock_counts"."status" = 'open';--> statement-breakpoint
CREATE INDEX "moves_by_count" ON "moves" USING btree ("count_id") WHERE "moves"."count_id" is not null;

create trigger kept before update of site_id or delete or truncate on stock_counts execute function keep_on_record();
create trigger never_reopened before update of status, ended_at, ended_by on stock_counts for each row
  when (old.status <> 'open') execute function keep_on_record();
create trigger kept before update or delete or truncate on count_parts execute function keep_on_record();
