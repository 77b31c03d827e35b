-- posts.body holds a member's text, or the summary of an editorial guide, whose text is in blocks.
-- A comment is a post whose parent is a guide; it has no detail table.
CREATE TABLE guides (
    post_id        uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    saved_at       timestamptz NOT NULL,
    useful_count   integer NOT NULL DEFAULT 0,
    score_bonus    integer NOT NULL DEFAULT 0,
    score          integer NOT NULL GENERATED ALWAYS AS (useful_count + score_bonus) STORED,
    type           text NOT NULL CHECK (type IN ('experience', 'question')),
    section        text NOT NULL,
    -- NULL marks a nationwide guide.
    city_id        text REFERENCES cities,
    name_tokens    tsvector NOT NULL,
    text_tokens    tsvector NOT NULL,
    blocks         jsonb NOT NULL DEFAULT '[]',
    links          jsonb NOT NULL DEFAULT '[]'
);

CREATE INDEX guides_recommended_index ON guides (score, saved_at, post_id);
CREATE INDEX guides_newest_index ON guides (saved_at, post_id);
CREATE INDEX guides_section_recommended_index ON guides (section, score, saved_at, post_id);
CREATE INDEX guides_section_newest_index ON guides (section, saved_at, post_id);
CREATE INDEX guides_name_tokens_index ON guides USING gin (name_tokens);
CREATE INDEX guides_text_tokens_index ON guides USING gin (text_tokens);

CREATE TABLE useful_votes (
    guide_id uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (guide_id, user_id)
);

CREATE INDEX useful_votes_user_index ON useful_votes (user_id);

-- The count is stored because lists sort by it. A trigger also sees the votes that an account deletion cascades to.
CREATE FUNCTION update_useful_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE guides SET useful_count = useful_count + 1 WHERE post_id = NEW.guide_id;
    ELSE
        UPDATE guides SET useful_count = useful_count - 1 WHERE post_id = OLD.guide_id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER useful_votes_count_trigger AFTER INSERT OR DELETE ON useful_votes
    FOR EACH ROW EXECUTE FUNCTION update_useful_count();
