CREATE INDEX "shipments_by_parcel" ON "inbound_shipments" USING btree ("parcel_id");--> statement-breakpoint
ALTER TABLE "headsets" DROP COLUMN "last_passed_over_at";