CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    -- The title at the time of the decision.
    post_title text NOT NULL,
    result     text NOT NULL CHECK (result IN ('approved', 'rejected', 'removed')),
    reason     text NOT NULL,
    is_read    boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX notifications_user_index ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_post_index ON notifications (post_id);

-- Every replica listens on unread_count_changed to update the user's websockets.
CREATE FUNCTION notify_unread_count_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('unread_count_changed', coalesce(NEW.user_id, OLD.user_id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER notifications_changed AFTER INSERT OR UPDATE OR DELETE ON notifications
    FOR EACH ROW EXECUTE FUNCTION notify_unread_count_changed();

CREATE TABLE reports (
    id              uuid PRIMARY KEY,
    reporter_id     uuid REFERENCES users ON DELETE SET NULL,
    installation_id uuid NOT NULL,
    target_type     text NOT NULL CHECK (target_type IN ('post', 'user', 'merchant', 'attraction', 'agency_listing')),
    -- No foreign key: a report outlives its target.
    target_id       uuid NOT NULL,
    poster_id       uuid REFERENCES users ON DELETE SET NULL,
    reason          text NOT NULL CHECK (reason IN (
        'false_information', 'harassment', 'spam', 'fraud', 'illegal', 'minor_safety', 'violent_threat', 'other')),
    priority        integer NOT NULL
        GENERATED ALWAYS AS (CASE WHEN reason IN ('minor_safety', 'violent_threat') THEN 0 ELSE 1 END) STORED,
    note            text NOT NULL,
    snapshot        jsonb NOT NULL,
    status          text NOT NULL CHECK (status IN ('open', 'dismissed', 'removed', 'suspended')),
    created_at      timestamptz NOT NULL,
    resolved_at     timestamptz,
    UNIQUE (target_id, target_type, installation_id)
);

CREATE INDEX reports_open_index ON reports (priority, created_at, id) WHERE status = 'open';
CREATE INDEX reports_resolved_index ON reports (resolved_at DESC, id DESC) WHERE resolved_at IS NOT NULL;
CREATE INDEX reports_poster_index ON reports (poster_id);
CREATE INDEX reports_reporter_index ON reports (reporter_id);

-- Keeps the images in a snapshot until the report is erased, even if the author deletes the post.
CREATE TABLE report_images (
    image_id  uuid NOT NULL REFERENCES images ON DELETE CASCADE,
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    PRIMARY KEY (image_id, report_id)
);

CREATE INDEX report_images_report_index ON report_images (report_id);

CREATE TABLE audit_entries (
    id         uuid PRIMARY KEY,
    actor_id   uuid REFERENCES users ON DELETE SET NULL,
    action     text NOT NULL,
    target_id  text NOT NULL,
    summary    text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_created_index ON audit_entries (created_at DESC, id DESC);
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);
CREATE INDEX audit_entries_target_index ON audit_entries (target_id);
