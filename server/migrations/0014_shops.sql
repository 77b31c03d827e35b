-- A claim has evidence, an edit has profile_changes, and an onboarding has both.
CREATE TABLE shop_applications (
    post_id         uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
    profile_changes jsonb,
    evidence        jsonb
);

-- A member has at most one pending or rejected claim, and one such edit, for each merchant.
CREATE UNIQUE INDEX posts_one_open_application_index ON posts (author_id, parent_id, kind)
    WHERE kind IN ('shop_claim', 'shop_edit') AND status <> 'published';
