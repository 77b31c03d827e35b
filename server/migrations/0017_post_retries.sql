-- A client chooses a post's id, so it can create a deleted post again. The new post continues from the last revision;
-- otherwise a moderator who still has the deleted content open would approve content that nobody has read.
CREATE TABLE deleted_posts (
    id       uuid PRIMARY KEY,
    revision integer NOT NULL
);

CREATE FUNCTION record_deleted_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_posts VALUES (OLD.id, OLD.revision) ON CONFLICT (id) DO UPDATE SET revision = excluded.revision;
    RETURN NULL;
END
$$;

CREATE TRIGGER posts_deleted AFTER DELETE ON posts FOR EACH ROW EXECUTE FUNCTION record_deleted_post();

-- A member has at most one pending or rejected nickname change.
CREATE UNIQUE INDEX posts_one_open_nickname_index ON posts (author_id) WHERE kind = 'nickname' AND status <> 'published';
