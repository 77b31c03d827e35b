-- A copy of the partner feed. The id derives from external_id, so a listing that returns keeps its links.
CREATE TABLE agency_listings (
    id             uuid PRIMARY KEY,
    listed_at      timestamptz NOT NULL,
    deal           text NOT NULL CHECK (deal IN ('rent', 'sale')),
    property_type  text NOT NULL,
    city_id        text NOT NULL,
    area_id        text NOT NULL REFERENCES areas,
    -- NULL means negotiable.
    price_usd      integer CHECK (price_usd > 0),
    bedrooms       integer,
    living_rooms   integer,
    bathrooms      integer,
    size_m2        double precision,
    lat            double precision,
    lng            double precision,
    position       cube GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
    external_id    text NOT NULL,
    content_digest text NOT NULL,
    title          text NOT NULL,
    tags           text[] NOT NULL,
    photos         jsonb NOT NULL,
    building_name  text NOT NULL,
    address        text NOT NULL,
    agency_name    text NOT NULL,
    agent_name     text NOT NULL,
    agent_phone    text NOT NULL,
    description    text NOT NULL,
    name_tokens    tsvector NOT NULL,
    text_tokens    tsvector NOT NULL,
    CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE INDEX agency_listings_newest_index ON agency_listings (listed_at, id);
CREATE INDEX agency_listings_price_index ON agency_listings (deal, price_usd, id);
CREATE INDEX agency_listings_position_index ON agency_listings USING gist (position) WHERE position IS NOT NULL;
CREATE INDEX agency_listings_unlocated_index ON agency_listings (id) WHERE position IS NULL;
CREATE INDEX agency_listings_text_index ON agency_listings USING gin (text_tokens);
-- Area counts, map clusters and the rent reference read these two without visiting the table.
CREATE INDEX agency_listings_area_index ON agency_listings (deal, city_id, area_id, bedrooms, price_usd)
    INCLUDE (property_type, id);
CREATE INDEX agency_listings_map_index ON agency_listings (lat, lng) INCLUDE (deal, city_id, id);

-- No foreign key: a listing stays hidden if the partner withdraws it and sends it again.
CREATE TABLE hidden_listings (
    listing_id uuid PRIMARY KEY,
    title      text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE listing_sync_runs (
    id              uuid PRIMARY KEY,
    started_at      timestamptz NOT NULL,
    finished_at     timestamptz NOT NULL,
    failure         jsonb,
    created_count   integer NOT NULL,
    updated_count   integer NOT NULL,
    unchanged_count integer NOT NULL,
    withdrawn_count integer NOT NULL,
    skipped_count   integer NOT NULL,
    skipped_rows    jsonb NOT NULL
);

-- The detail table of the post kinds personal_listing and wanted_listing.
CREATE TABLE user_listings (
    post_id       uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    deal          text NOT NULL CHECK (deal IN ('rent', 'sale')),
    property_type text NOT NULL,
    city_id       text NOT NULL,
    area_id       text NOT NULL REFERENCES areas,
    price_usd     integer CHECK (price_usd > 0),
    bedrooms      integer,
    living_rooms  integer,
    bathrooms     integer,
    size_m2       double precision,
    contact_name  text NOT NULL,
    phone         text NOT NULL,
    telegram      text NOT NULL,
    name_tokens   tsvector NOT NULL,
    text_tokens   tsvector NOT NULL
);

CREATE INDEX user_listings_area_index ON user_listings (city_id, area_id, bedrooms);
CREATE INDEX user_listings_price_index ON user_listings (price_usd, post_id);
CREATE INDEX user_listings_text_index ON user_listings USING gin (text_tokens);
