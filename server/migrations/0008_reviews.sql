-- The review's target is posts.parent_id and its text is posts.body.
CREATE TABLE reviews (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    stars   smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
    -- INCLUDE lets ratings read the index alone.
    PRIMARY KEY (post_id) INCLUDE (stars)
);
