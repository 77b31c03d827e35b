-- Most merchants have never been reviewed, and a list of those needs no rating query. The flag is never cleared:
-- the rating itself is always computed from the reviews that the caller may see.
ALTER TABLE merchants ADD COLUMN was_reviewed boolean NOT NULL DEFAULT false;

UPDATE merchants SET was_reviewed = true WHERE id IN (SELECT parent_id FROM posts WHERE kind = 'merchant_review');

CREATE FUNCTION mark_merchant_reviewed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE merchants SET was_reviewed = true WHERE id = NEW.parent_id AND NOT was_reviewed;
    RETURN NULL;
END
$$;

CREATE TRIGGER posts_mark_merchant_reviewed AFTER INSERT ON posts
    FOR EACH ROW WHEN (NEW.kind = 'merchant_review') EXECUTE FUNCTION mark_merchant_reviewed();
