CREATE TABLE classifieds (
    post_id     uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    category    text NOT NULL CHECK (category IN ('secondhand', 'job', 'wanted')),
    city_id     text NOT NULL REFERENCES cities,
    price_text  text NOT NULL,
    employer    text NOT NULL,
    workplace   text NOT NULL,
    phone       text NOT NULL,
    telegram    text NOT NULL,
    name_tokens tsvector NOT NULL,
    text_tokens tsvector NOT NULL,
    CHECK (phone <> '' OR telegram <> ''),
    CHECK (category <> 'job' OR (employer <> '' AND workplace <> '' AND price_text <> ''))
);

CREATE INDEX classifieds_text_index ON classifieds USING gin (text_tokens);
