CREATE TABLE feedback (
    id         uuid PRIMARY KEY,
    user_id    uuid REFERENCES users,
    category   text NOT NULL CHECK (category IN ('suggestion', 'bug', 'correction', 'account', 'other')),
    text       text NOT NULL,
    contact    text NOT NULL,
    is_handled boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX feedback_created_index ON feedback (created_at DESC, id DESC);
CREATE INDEX feedback_user_index ON feedback (user_id);

CREATE TABLE support_channels (
    sort_order integer PRIMARY KEY,
    kind       text NOT NULL CHECK (kind IN ('phone', 'telegram', 'wechat', 'email')),
    value      text NOT NULL,
    note       text NOT NULL
);
