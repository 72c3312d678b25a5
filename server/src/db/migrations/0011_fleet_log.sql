CREATE TABLE "fleet_counter" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"last_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleet_log" (
	"token" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint,
	"serials" text[] NOT NULL,
	CONSTRAINT "fleet_log_number_unique" UNIQUE("number")
);

-- Phones follow the fleet through fleet_log. The database writes it, so that no use case, command or
-- edit at the console can leave a change out.

drop function note_fleet_change cascade;

create function log_changed_serials() returns trigger language plpgsql as $$
begin
  insert into fleet_log (serials) select array_agg(serial) from changed having count(*) > 0;
  return null;
end $$;

create trigger insert_logged after insert on headsets referencing new table as changed
  execute function log_changed_serials();
create trigger update_logged after update on headsets referencing new table as changed
  execute function log_changed_serials();
create trigger insert_logged after insert on damage_reports referencing new table as changed
  execute function log_changed_serials();
create trigger update_logged after update on damage_reports referencing new table as changed
  execute function log_changed_serials();

-- A phone gets a parcel's destination and tracking number along with the headsets in it.
create function log_parcel_contents() returns trigger language plpgsql as $$
begin
  insert into fleet_log (serials) values (new.serials);
  return null;
end $$;

create trigger update_logged after update on parcels for each row
  when (new.status <> 'draft') execute function log_parcel_contents();

-- An entry takes its number as its transaction commits, and the counter's row stays locked until
-- then. So numbers become visible in order and without gaps, and writers queue only for the commit.
-- Each new entry pushes out the one 20,000 before it.
create function number_log_entry() returns trigger language plpgsql as $$
declare
  taken bigint;
begin
  insert into fleet_counter (last_number) values (1)
  on conflict (only_row) do update set last_number = fleet_counter.last_number + 1
  returning last_number into taken;

  update fleet_log set number = taken where token = new.token;
  delete from fleet_log where number = taken - 20000;
  return null;
end $$;

create constraint trigger numbered after insert on fleet_log deferrable initially deferred
  for each row execute function number_log_entry();

-- Phones need a cursor before the first change.
insert into fleet_log (serials) values ('{}');
