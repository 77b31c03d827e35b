CREATE TABLE favorites (
    user_id     uuid NOT NULL REFERENCES users,
    target_type text NOT NULL CHECK (target_type IN ('merchant', 'guide')),
    -- The next two columns give target_id a foreign key for each type.
    target_id   uuid NOT NULL,
    merchant_id uuid REFERENCES merchants ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'merchant' THEN target_id END) STORED,
    guide_id    uuid REFERENCES posts ON DELETE CASCADE
        GENERATED ALWAYS AS (CASE WHEN target_type = 'guide' THEN target_id END) STORED,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, target_type, target_id)
);

CREATE INDEX favorites_merchant_index ON favorites (merchant_id) WHERE merchant_id IS NOT NULL;
CREATE INDEX favorites_guide_index ON favorites (guide_id) WHERE guide_id IS NOT NULL;
