-- The launch content items and other one-time steps that have run; see database.RunOnce.
CREATE TABLE completed_steps (
    key          text PRIMARY KEY,
    completed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE cities (
    id           text PRIMARY KEY,
    name         text NOT NULL UNIQUE,
    english_name text NOT NULL,
    khmer_name   text,
    aliases      text[] NOT NULL DEFAULT '{}',
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    sort_order   integer NOT NULL
);

CREATE TABLE areas (
    id           text PRIMARY KEY,
    city_id      text NOT NULL REFERENCES cities,
    name         text NOT NULL,
    english_name text NOT NULL,
    khmer_name   text,
    aliases      text[] NOT NULL DEFAULT '{}',
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    sort_order   integer NOT NULL,
    UNIQUE (city_id, name)
);

CREATE TABLE categories (
    id         text PRIMARY KEY,
    parent_id  text REFERENCES categories,
    name       text NOT NULL UNIQUE,
    icon       text NOT NULL,
    sort_order integer NOT NULL
);
