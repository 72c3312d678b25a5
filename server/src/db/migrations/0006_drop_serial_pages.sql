-- A search reads the headsets themselves, so this copy of their serials is no longer needed.
drop trigger searchable on headsets;
drop function page_new_serials(), add_serial_pages(text[]);
drop table serial_pages;
