-- Rows as a server on migrations 0001 to 0018 stores them.
INSERT INTO cities VALUES ('phnom-penh', '金边', 'Phnom Penh', NULL, '{}', 11.56827, 104.92244, 0);
INSERT INTO areas VALUES ('daun-penh', 'phnom-penh', '隆边区', 'Daun Penh', NULL, '{}', 11.57, 104.92, 0);
INSERT INTO categories VALUES ('hot-pot', NULL, '火锅', 'pot', 0);

INSERT INTO merchants (id, joined_at, city_id, area_id, category_id, name, lat, lng, name_tokens, text_tokens) VALUES
    (gen_random_uuid(), now(), 'phnom-penh', 'daun-penh', 'hot-pot', 'Far', 11.58, 104.92, 'far', 'far'),
    (gen_random_uuid(), now(), 'phnom-penh', 'daun-penh', 'hot-pot', 'Unlocated', NULL, NULL, 'unlocated', 'unlocated'),
    (gen_random_uuid(), now(), 'phnom-penh', 'daun-penh', 'hot-pot', 'Near', 11.56, 104.92, 'near', 'near');

INSERT INTO email_tokens (token_hash, purpose, email, expires_at)
VALUES (sha256('mailed-secret'), 'verification', 'member@example.com', now() + interval '1 day');
