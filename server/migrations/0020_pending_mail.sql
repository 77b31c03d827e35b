-- A link's mail is pending while next_attempt_at is set. The link's secret is an HMAC of secret_seed under a key that
-- the database does not hold, and the seed is erased when the delivery ends.
ALTER TABLE email_tokens
    ADD COLUMN mail_kind       text NOT NULL DEFAULT '',
    ADD COLUMN secret_seed     text,
    ADD COLUMN attempt_count   integer NOT NULL DEFAULT 0,
    ADD COLUMN next_attempt_at timestamptz,
    ADD CHECK ((secret_seed IS NULL) = (next_attempt_at IS NULL));

CREATE INDEX email_tokens_pending_mail_index ON email_tokens (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
