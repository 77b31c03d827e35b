CREATE TABLE attractions (
    id              uuid PRIMARY KEY,
    city_id         text NOT NULL REFERENCES cities,
    area_id         text REFERENCES areas,
    name            text NOT NULL,
    english_name    text,
    khmer_name      text,
    aliases         text[] NOT NULL,
    tags            text[] NOT NULL,
    scene           text NOT NULL,
    lighting        text NOT NULL,
    address         text,
    english_address text,
    lat             double precision,
    lng             double precision,
    hours           text,
    ticket          text,
    visit_duration  text,
    intro           text NOT NULL,
    transport       text,
    tips            jsonb NOT NULL,
    photos          jsonb NOT NULL,
    sort_order      integer NOT NULL,
    is_hidden       boolean NOT NULL,
    name_tokens     tsvector NOT NULL,
    text_tokens     tsvector NOT NULL,
    CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE INDEX attractions_text_tokens_index ON attractions USING gin (text_tokens);

CREATE TABLE websites (
    id          uuid PRIMARY KEY,
    category    text NOT NULL,
    title       text NOT NULL,
    url         text NOT NULL CHECK (url LIKE 'https://%'),
    operator    text NOT NULL,
    icon        text NOT NULL,
    keywords    text NOT NULL,
    sort_order  integer NOT NULL,
    name_tokens tsvector NOT NULL,
    text_tokens tsvector NOT NULL
);

CREATE INDEX websites_text_tokens_index ON websites USING gin (text_tokens);
