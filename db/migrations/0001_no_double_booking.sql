CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- A reservation without seats takes the whole amenity. PL/pgSQL, since an SQL function is planned on every insert.
CREATE FUNCTION seat_span(seats integer[]) RETURNS int4multirange LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  IF seats = '{}' THEN RETURN '{(,)}'; END IF;
  RETURN (SELECT range_agg(int4range(seat, seat + 1)) FROM unnest(seats) seat);
END
$$;
--> statement-breakpoint
-- Seats are claimed at Confirm, so a held reservation that has seats excludes nothing.
ALTER TABLE reservations ADD CONSTRAINT no_double_booking EXCLUDE USING gist (
  amenity_id WITH =,
  tstzrange(start, "end") WITH &&,
  seat_span(seats) WITH &&
) WHERE (status = 'confirmed' OR (status = 'held' AND seats = '{}'));
