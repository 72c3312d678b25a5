-- What follows from the replay may change when a record arrives late. What was recorded may not.

drop trigger kept on custody_events;
create trigger kept
  before update of move_number, serial, condition, creates, override, was_retired, from_carton,
    damage_report_id or delete or truncate
  on custody_events execute function keep_on_record();

drop trigger only_marked_seen on moves;
create trigger kept_as_recorded before update on moves for each row
  when (to_jsonb(old) - '{flags,flagged_serials,awaits_manager,seen_by,seen_at,struck_at,struck_by,strike_reason}'::text[]
     <> to_jsonb(new) - '{flags,flagged_serials,awaits_manager,seen_by,seen_at,struck_at,struck_by,strike_reason}'::text[]
    or array_remove(old.flags, 'holder_mismatch') <> array_remove(new.flags, 'holder_mismatch'))
  execute function keep_on_record();
create trigger struck_once before update of struck_at, struck_by, strike_reason on moves for each row
  when (old.struck_at is not null) execute function keep_on_record();

drop trigger never_unsent on parcels;

update parcels set packed_serials = serials where status <> 'draft';

update parcels set arrived_serials = array(select unnest(serials) intersect select unnest(arrived.all_serials))
from (
  select from_id, array_agg(serial collate "default") as all_serials
  from moves join custody_events on move_number = number
  where from_type = 'parcel'
  group by from_id
) as arrived
where arrived.from_id = parcels.id;

create trigger never_unsent before update on parcels for each row
  when (old.status >= 'sent' and (new.status < 'sent'
    or (new.status < old.status and old.delivered_at is not null)
    or new.packed_serials <> old.packed_serials or not new.serials <@ new.packed_serials
    or new.destination_site_id <> old.destination_site_id))
  execute function keep_on_record();

-- Packing, "scanned in error" and a parcel's "not delivered" become events in the history.

create temp table new_moves on commit drop as
  select gen_random_uuid() as id, 'parcel_packed'::move_kind as kind,
    'site'::holder_type as from_type, origin_site_id as from_id,
    'parcel'::holder_type as to_type, id as to_id, 'parcel'::holder_kind as to_kind,
    null::uuid as performed_by, null as reason,
    least(coalesce(packed_at, created_at), sent_at - interval '1 millisecond') as confirmed_at,
    serials
  from parcels
  where status <> 'draft'
union all
  select gen_random_uuid(), 'not_a_headset', null, null, 'site', shipment.site_id, 'warehouse',
    settled_by, note, settled_at, array_agg(distinct serial)
  from shipment_differences join inbound_shipments shipment on shipment.id = shipment_id
  where outcome = 'scanned_in_error'
  group by shipment.id, settled_by, settled_at, note
union all
  select gen_random_uuid(), 'missing', null, null, 'parcel', shipment.parcel_id, 'parcel',
    settled_by, coalesce(note, 'Not delivered with ' || shipment.reference), settled_at,
    array_agg(distinct serial)
  from shipment_differences join inbound_shipments shipment on shipment.id = shipment_id
  where outcome = 'not_delivered' and serial is not null and shipment.parcel_id is not null
  group by shipment.id, settled_by, settled_at, note;

insert into moves (id, kind, from_type, from_id, to_type, to_id, to_kind, performed_by, reason,
  confirmed_at, headset_count)
select id, kind, from_type, from_id, to_type, to_id, to_kind, performed_by, reason,
  confirmed_at, cardinality(serials)
from new_moves;

insert into custody_events (move_number, serial, condition)
select number, serial, case when parcel.id is not null then coalesce(noted.condition, 'good') end
from new_moves
  join moves using (id)
  cross join unnest(new_moves.serials) as serial
  left join parcels parcel on parcel.id = new_moves.to_id and new_moves.kind = 'parcel_packed'
  left join lateral (
    select (item ->> 'condition')::headset_condition as condition
    from jsonb_array_elements(parcel.items) as item where item ->> 'serial' = serial
  ) as noted on true;

update headsets
set last_record_at = history.last_record_at,
  last_scanned_at = history.last_scanned_at,
  last_condition = history.last_condition
from (
  select serial, max(confirmed_at) as last_record_at,
    max(confirmed_at) filter (where kind in ('receipt', 'handoff', 'parcel_packed')) as last_scanned_at,
    (array_agg(condition order by confirmed_at desc, number desc)
      filter (where condition is not null))[1] as last_condition
  from custody_events join moves on number = move_number
  group by serial
) as history
where history.serial = headsets.serial;

update headsets set missing_since = mark.confirmed_at
from (select unnest(serials) as serial, to_id, confirmed_at from new_moves where kind = 'missing') as mark
where headsets.serial = mark.serial and holder_id = mark.to_id and status <> 'retired'
  and last_scanned_at <= mark.confirmed_at;
