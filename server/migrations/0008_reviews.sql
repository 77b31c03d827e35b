-- A review's text is posts.body.
CREATE TABLE reviews (
    post_id   uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    -- A copy of posts.parent_id, which never changes.
    target_id uuid NOT NULL,
    stars     smallint NOT NULL CHECK (stars BETWEEN 1 AND 5)
);

-- A rating is a join of these two indexes and reads neither table. Comment counts use the second one too, which
-- includes every column of the visibility rule.
CREATE INDEX reviews_target_index ON reviews (target_id, post_id) INCLUDE (stars);
CREATE INDEX posts_published_children_index ON posts (parent_id, id) INCLUDE (kind, author_id, expires_at)
    WHERE status = 'published' AND parent_id IS NOT NULL;
