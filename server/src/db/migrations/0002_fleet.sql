-- Serials are ASCII. Comparing them byte by byte is quicker, and the same in every locale.
alter table headsets alter serial type text collate "C";
alter table custody_events alter serial type text collate "C";

-- The fleet's ETag is made of the ids in fleet_changes. Each change adds a new id, which becomes
-- visible exactly when the change does, in whatever order transactions commit. It also sweeps
-- away the ids that nobody else is sweeping, so the table stays tiny and no writer waits.
create function note_fleet_change() returns trigger language plpgsql as $$
begin
  delete from fleet_changes where id in (select id from fleet_changes for update skip locked);
  insert into fleet_changes default values;
  return null;
end $$;

create trigger fleet_changed after insert or update on headsets execute function note_fleet_change();
create trigger fleet_changed after insert or update on damage_reports execute function note_fleet_change();
create trigger fleet_changed after update of name, kind on sites execute function note_fleet_change();
create trigger fleet_changed after update of display_name on staff_users execute function note_fleet_change();
