-- Operations work at the console, so the database itself is the last guard.

-- Confirmed records stay.

create function keep_on_record() returns trigger language plpgsql as $$
begin
  raise restrict_violation using
    message = format('Confirmed records stay as they are: %s on %s is not allowed.', tg_op, tg_table_name);
end $$;

create trigger kept before update or delete or truncate on custody_events execute function keep_on_record();
create trigger kept before update or delete or truncate on handoff_items execute function keep_on_record();
create trigger kept before update or delete or truncate on receipts execute function keep_on_record();
create trigger kept before update or delete or truncate on photos execute function keep_on_record();
create trigger kept before update or delete or truncate on damage_decisions execute function keep_on_record();
create trigger kept before update or delete or truncate on acceptances execute function keep_on_record();
create trigger kept before update or delete or truncate on stored_replies execute function keep_on_record();
create trigger kept before update of serial or delete or truncate on headsets execute function keep_on_record();
create trigger kept before delete or truncate on moves execute function keep_on_record();
create trigger kept before delete or truncate on damage_reports execute function keep_on_record();
create trigger kept before delete or truncate on shipment_differences execute function keep_on_record();
create trigger kept before truncate on handoffs execute function keep_on_record();
create trigger kept before truncate on parcels execute function keep_on_record();
create trigger kept before truncate on inbound_shipments execute function keep_on_record();

create trigger only_marked_seen before update on moves for each row
  when (to_jsonb(old) - '{awaits_manager,seen_by,seen_at}'::text[]
     <> to_jsonb(new) - '{awaits_manager,seen_by,seen_at}'::text[])
  execute function keep_on_record();
create trigger kept_once_confirmed before update or delete on handoffs for each row
  when (old.status = 'confirmed') execute function keep_on_record();
create trigger kept_once_packed before delete on parcels for each row
  when (old.status <> 'draft') execute function keep_on_record();
create trigger never_unsent before update on parcels for each row
  when (old.status >= 'sent' and (new.status < old.status or new.serials <> old.serials
    or new.destination_site_id <> old.destination_site_id))
  execute function keep_on_record();
create trigger kept_once_received before delete on inbound_shipments for each row
  when (old.status <> 'expected') execute function keep_on_record();
create trigger never_unreceived before update on inbound_shipments for each row
  when (old.status <> 'expected' and (new.status < old.status or new.site_id <> old.site_id))
  execute function keep_on_record();

-- Slips that a check constraint can't see.

create function insist(holds boolean, complaint text) returns void language plpgsql as $$
begin
  if holds is false then
    raise check_violation using message = complaint;
  end if;
end $$;

create function is_warehouse(site uuid) returns boolean language sql stable as $$
  select exists (select from sites where id = site and kind = 'warehouse')
$$;

create function is_party(type party_type, party uuid) returns boolean language sql stable as $$
  select case type
    when 'site' then exists (select from sites where id = party)
    when 'staff' then exists (select from staff_users where id = party)
  end
$$;

create function check_serials(serials text[], most integer) returns void language plpgsql as $$
declare
  culprit text;
begin
  perform insist(cardinality(serials) <= most, format('The list can hold at most %s serials.', most));
  perform insist(array_ndims(serials) = 1, 'The serials must be one flat list.');

  select serial into culprit from unnest(serials) as serial
  where serial is null or serial !~ '^[A-Z0-9-]+$' or length(serial) not between 6 and 32;
  perform insist(not found, format('Not a headset serial: %L.', culprit));

  select serial into culprit from unnest(serials) as serial group by serial having count(*) > 1;
  perform insist(not found, format('Listed more than once: %s.', culprit));
end $$;

create function check_staff_user() returns trigger language plpgsql as $$
begin
  perform insist(new.role <> 'keeper' or is_warehouse(new.site_id), 'A keeper needs a warehouse as site_id.');
  return new;
end $$;
create trigger checked before insert or update of role, site_id on staff_users
  for each row execute function check_staff_user();

create function check_shipment() returns trigger language plpgsql as $$
begin
  perform insist(is_warehouse(new.site_id), 'A shipment needs a warehouse as site_id.');
  perform check_serials(new.expected_serials, 20000);
  return new;
end $$;
create trigger checked before insert or update of site_id, expected_serials on inbound_shipments
  for each row execute function check_shipment();

create function check_parcel() returns trigger language plpgsql as $$
begin
  perform insist(is_warehouse(new.origin_site_id), 'A parcel needs a warehouse as origin_site_id.');
  perform check_serials(new.serials, 2000);
  return new;
end $$;
create trigger checked before insert or update of origin_site_id, serials on parcels
  for each row execute function check_parcel();

create function check_handoff() returns trigger language plpgsql as $$
begin
  perform insist(is_party(new.from_type, new.from_id), format('from_id names no %s.', new.from_type));
  perform insist(is_party(new.to_type, new.to_id), format('to_id names no %s.', new.to_type));
  return new;
end $$;
create trigger checked before insert or update on handoffs
  for each row execute function check_handoff();

create function check_task() returns trigger language plpgsql as $$
begin
  perform insist(
    case new.type
      when 'receive_shipment' then exists (select from inbound_shipments where id = new.ref_id)
      when 'handoff' then exists (select from handoffs where id = new.ref_id and status = 'draft')
      when 'pack_parcel' then exists (select from parcels where id = new.ref_id and status < 'sent')
      when 'review_damage' then exists (select from damage_reports where id = new.ref_id)
        or exists (select from inbound_shipments where id = new.ref_id)
    end,
    format('ref_id names nothing that a %s task can point at.', new.type));
  return new;
end $$;
create trigger checked before insert or update of type, ref_id on tasks
  for each row execute function check_task();

-- A holder may be a site or a person, so no foreign key watches over these.

create function check_unused() returns trigger language plpgsql as $$
begin
  perform insist(
    not exists (select from moves where old.id in (from_id, to_id))
      and not exists (select from handoffs where old.id in (from_id, to_id))
      and not exists (select from staff_users where site_id = old.id and role = 'keeper')
      and not exists (select from inbound_shipments where site_id = old.id)
      and not exists (select from parcels where origin_site_id = old.id),
    format('Other records depend on this row of %s.', tg_table_name));
  return null;
end $$;
create trigger unused after delete on staff_users for each row execute function check_unused();
create trigger unused after delete on sites for each row execute function check_unused();
create trigger unused_as_its_kind after update on sites for each row
  when (old.kind <> new.kind) execute function check_unused();

-- Work that is called off leaves no open task pointing at nothing.

create function close_its_tasks() returns trigger language plpgsql as $$
begin
  update tasks set status = 'done'
  where ref_id = old.id and type = tg_argv[0]::task_type and status = 'open';
  return null;
end $$;
create trigger called_off after delete on inbound_shipments
  for each row execute function close_its_tasks('receive_shipment');
create trigger called_off after delete on handoffs
  for each row execute function close_its_tasks('handoff');
create trigger called_off after delete on parcels
  for each row execute function close_its_tasks('pack_parcel');

-- Reactivating an account must not sign a lost phone back in.

create function end_sessions() returns trigger language plpgsql as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;
create trigger deactivated after update of active on staff_users for each row
  when (not new.active) execute function end_sessions();
