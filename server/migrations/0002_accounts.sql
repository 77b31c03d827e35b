CREATE TABLE policy_versions (
    version        integer PRIMARY KEY CHECK (version > 0),
    agreement      text NOT NULL,
    privacy_policy text NOT NULL,
    change_summary text NOT NULL,
    published_at   timestamptz NOT NULL DEFAULT now()
);

-- phone and email hold verified values only; an unverified address waits in email_tokens.
CREATE TABLE users (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    nickname                text NOT NULL,
    phone                   text UNIQUE,
    email                   text UNIQUE,
    password_hash           text,
    role                    text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
    age_confirmed           boolean NOT NULL DEFAULT false,
    policy_version_accepted integer NOT NULL DEFAULT 0,
    suspended_at            timestamptz,
    suspension_reason       text,
    created_at              timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

-- A session token is valid while its device row exists, so revocation deletes the row.
CREATE TABLE devices (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id            uuid NOT NULL REFERENCES users,
    installation_id    uuid NOT NULL,
    name               text NOT NULL,
    platform           text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
    reauthenticated_at timestamptz,
    last_seen_at       timestamptz NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (user_id, installation_id)
);

-- Every replica listens on device_revoked to close the device's websocket.
CREATE FUNCTION notify_device_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('device_revoked', OLD.id::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER devices_revoked AFTER DELETE ON devices FOR EACH ROW EXECUTE FUNCTION notify_device_revoked();

CREATE TABLE sms_codes (
    phone      text PRIMARY KEY,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A verification token without user_id is a pending sign-up.
CREATE TABLE email_tokens (
    token_hash     bytea PRIMARY KEY,
    purpose        text NOT NULL CHECK (purpose IN ('verification', 'password_reset')),
    email          text NOT NULL,
    user_id        uuid REFERENCES users,
    password_hash  text,
    policy_version integer NOT NULL DEFAULT 0,
    expires_at     timestamptz NOT NULL,
    used_at        timestamptz
);

CREATE INDEX email_tokens_user_index ON email_tokens (user_id);

CREATE TABLE rate_limit_counters (
    rule         text NOT NULL,
    subject_hash bytea NOT NULL,
    count        integer NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (rule, subject_hash)
);
