ALTER TYPE "public"."difference_outcome" ADD VALUE 'no_longer_expected';--> statement-breakpoint
ALTER TABLE "inbound_shipments" ADD COLUMN "struck_off_serials" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "already_in_stock_serials" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shipment_differences" ADD COLUMN "came_with_shipment_id" uuid;--> statement-breakpoint
ALTER TABLE "shipment_differences" ADD COLUMN "follows_settlement" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shipment_differences" ADD CONSTRAINT "shipment_differences_came_with_shipment_id_inbound_shipments_id_fk" FOREIGN KEY ("came_with_shipment_id") REFERENCES "public"."inbound_shipments"("id") ON DELETE no action ON UPDATE no action;