-- A headset is never deleted and its serial never changes, so adding pages keeps them true.

create function add_serial_pages(serials text[]) returns void language plpgsql as $$
begin
  insert into serial_pages (serials)
  select convert_to(string_agg(serial, ' '), 'UTF8')
  from unnest(serials) with ordinality as listed (serial, place)
  group by (place - 1) / 50;
end $$;

create function page_new_serials() returns trigger language plpgsql as $$
begin
  perform add_serial_pages(array(select serial from added));
  return null;
end $$;

create trigger searchable after insert on headsets referencing new table as added
  execute function page_new_serials();
create trigger kept before update or delete or truncate on serial_pages execute function keep_on_record();

select add_serial_pages(array(select serial from headsets));
