-- Finds a headset by any part of its serial. It ships with PostgreSQL and needs no superuser.
create extension if not exists pg_trgm;
