CREATE TABLE "signatures" (
	"move_id" uuid PRIMARY KEY NOT NULL,
	"strokes" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_move_id_moves_id_fk" FOREIGN KEY ("move_id") REFERENCES "public"."moves"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moves_by_giver" ON "moves" USING btree ("from_id","confirmed_at","id");--> statement-breakpoint
CREATE INDEX "moves_by_receiver" ON "moves" USING btree ("to_id","confirmed_at","id");--> statement-breakpoint
create trigger kept before update or delete or truncate on signatures execute function keep_on_record();
