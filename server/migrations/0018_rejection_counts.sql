-- Stored rather than queried, because an author can delete a rejected post together with its notifications.
ALTER TABLE users ADD COLUMN rejection_count integer NOT NULL DEFAULT 0;

UPDATE users SET rejection_count = (SELECT count(*) FROM notifications WHERE user_id = users.id AND result <> 'approved');
