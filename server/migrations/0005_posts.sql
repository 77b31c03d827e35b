-- One row for each piece of user content. Columns that only one kind has are in that kind's detail table.
CREATE TABLE posts (
    id               uuid PRIMARY KEY,
    kind             text NOT NULL CHECK (kind IN (
        'merchant_review', 'attraction_review', 'guide', 'comment', 'personal_listing', 'wanted_listing',
        'classified', 'shop_claim', 'shop_onboarding', 'shop_edit', 'nickname')),
    -- NULL marks editorial content, so deleting an account deletes its posts.
    author_id        uuid REFERENCES users ON DELETE CASCADE,
    -- The guide, merchant or attraction that the post belongs to. The next two columns give it foreign keys.
    parent_id        uuid,
    parent_guide_id  uuid REFERENCES posts ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN kind = 'comment' THEN parent_id END) STORED,
    parent_merchant_id uuid REFERENCES merchants ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN kind IN ('merchant_review', 'shop_claim', 'shop_edit') THEN parent_id END) STORED,
    status           text NOT NULL CHECK (status IN ('pending', 'published', 'rejected')),
    rejection_reason text NOT NULL DEFAULT '',
    revision         integer NOT NULL DEFAULT 1,
    title            text NOT NULL DEFAULT '',
    subtitle         text NOT NULL DEFAULT '',
    body             text NOT NULL DEFAULT '',
    images           jsonb NOT NULL DEFAULT '[]',
    fields           jsonb NOT NULL DEFAULT '[]',
    content_digest   text NOT NULL DEFAULT '',
    created_at       timestamptz NOT NULL DEFAULT now(),
    submitted_at     timestamptz NOT NULL DEFAULT now(),
    approved_at      timestamptz,
    expires_at       timestamptz,
    CHECK (status <> 'published' OR approved_at IS NOT NULL)
);

CREATE INDEX posts_author_index ON posts (author_id, submitted_at DESC, id DESC);
CREATE INDEX posts_pending_index ON posts (submitted_at, id) WHERE status = 'pending';
CREATE INDEX posts_published_index ON posts (kind, approved_at DESC, id DESC) WHERE status = 'published';
CREATE INDEX posts_parent_index ON posts (parent_id, approved_at DESC, id DESC) WHERE parent_id IS NOT NULL;
CREATE INDEX posts_parent_guide_index ON posts (parent_guide_id) WHERE parent_guide_id IS NOT NULL;
CREATE UNIQUE INDEX posts_one_review_index ON posts (author_id, parent_id)
    WHERE kind IN ('merchant_review', 'attraction_review');

CREATE TABLE images (
    id                uuid PRIMARY KEY,
    uploader_id       uuid REFERENCES users ON DELETE SET NULL,
    -- An image attached to a post is public while that post is.
    post_id           uuid REFERENCES posts ON DELETE SET NULL,
    -- The merchant or attraction that shows the image. Such an image is public unless its owner is hidden.
    owner_id          uuid,
    width             integer NOT NULL,
    height            integer NOT NULL,
    placeholder_color text NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE INDEX images_uploader_index ON images (uploader_id, created_at);
CREATE INDEX images_post_index ON images (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX images_owner_index ON images (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX images_unattached_index ON images (created_at) WHERE post_id IS NULL AND owner_id IS NULL;

CREATE TABLE blocks (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_user_id),
    CHECK (user_id <> blocked_user_id)
);

CREATE INDEX blocks_blocked_user_index ON blocks (blocked_user_id);
