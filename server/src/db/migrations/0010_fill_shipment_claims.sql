-- A scan that a manager struck off no longer counts, unless a later receipt brought the real unit.

update inbound_shipments
set struck_off_serials = struck.serials, received_count = received_count - cardinality(struck.serials)
from (
  select line.shipment_id, array_agg(distinct line.serial) as serials
  from shipment_differences line
  where line.outcome = 'scanned_in_error' and not exists (
    select from custody_events event join moves move on move.number = event.move_number
    where event.serial = line.serial and move.shipment_id = line.shipment_id
      and move.arrived_at > line.settled_at)
  group by line.shipment_id
) as struck
where inbound_shipments.id = struck.shipment_id;

-- A missing serial that came with a shipment which didn't list it is no longer claimed.

create temp table came_with on commit drop as
select distinct on (line.id) line.id, line.shipment_id, line.serial, line.outcome,
  other.id as other_id, move.confirmed_at
from shipment_differences line
join inbound_shipments shipment on shipment.id = line.shipment_id
left join parcels parcel on parcel.id = shipment.parcel_id
join custody_events event on event.serial = line.serial
join moves move on move.number = event.move_number
join inbound_shipments other on other.id = move.shipment_id and other.id <> shipment.id
where line.kind = 'missing' and (line.outcome is null or line.outcome = 'not_delivered')
  and line.serial <> all (other.struck_off_serials || other.expected_serials)
  and (parcel.sent_at is null or move.confirmed_at > parcel.sent_at)
order by line.id, move.confirmed_at, move.number;

update shipment_differences line
set outcome = 'arrived_later', came_with_shipment_id = other_id, settled_at = confirmed_at
from came_with
where line.id = came_with.id and came_with.outcome is null;

insert into shipment_differences
  (shipment_id, kind, serial, count, outcome, came_with_shipment_id, settled_at, follows_settlement)
select shipment_id, 'missing', serial, 1, 'arrived_later', other_id, confirmed_at, true
from came_with
where outcome = 'not_delivered';

update tasks set status = 'done'
where type = 'review_damage' and status = 'open'
  and ref_id in (select shipment_id from came_with)
  and ref_id not in (select shipment_id from shipment_differences where outcome is null);
