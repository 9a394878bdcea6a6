-- Up Migration
CREATE TABLE stations (
  id integer PRIMARY KEY,
  name text NOT NULL,
  name_latin text,
  prefecture text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  line_count integer NOT NULL
);

-- normalizeStationName of each station's name, readings and romanisations.
CREATE TABLE station_names (
  search_name text COLLATE "C" NOT NULL,
  station_id integer NOT NULL REFERENCES stations ON DELETE CASCADE,
  PRIMARY KEY (search_name, station_id)
);

-- Down Migration
DROP TABLE station_names, stations;
