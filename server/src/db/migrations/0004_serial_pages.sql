CREATE TABLE "serial_pages" (
	"serials" "bytea" NOT NULL
);
--> statement-breakpoint
DROP INDEX "headsets_by_part_of_serial";