-- Dropping takes the strongest lock. Taken after the weaker one of CREATE INDEX, it could deadlock with a request.
DROP INDEX merchants_position_index, agency_listings_position_index;

-- Lists one category in the default order. Its nearest sort and its map clusters read it without visiting the table.
CREATE INDEX merchants_category_list_index ON merchants (category_id, priority, id)
    INCLUDE (lat, lng, position, city_id, area_id) WHERE status = 'active';

-- No query uses the point. GiST splits pages by its first column, and splits points far better than cubes:
-- a search by position then reads a quarter as many pages.
CREATE INDEX merchants_nearest_index ON merchants USING gist (point(lng, lat), position)
    WHERE status = 'active' AND position IS NOT NULL;
CREATE INDEX agency_listings_nearest_index ON agency_listings USING gist (point(lng, lat), position)
    WHERE position IS NOT NULL;

-- Without an index of its own, the nearest sort of a smaller city passes every row of Phnom Penh for a user there.
CREATE INDEX merchants_nearest_sihanoukville_index ON merchants USING gist (point(lng, lat), position)
    WHERE status = 'active' AND position IS NOT NULL AND city_id = 'sihanoukville';
CREATE INDEX merchants_nearest_siem_reap_index ON merchants USING gist (point(lng, lat), position)
    WHERE status = 'active' AND position IS NOT NULL AND city_id = 'siem-reap';
CREATE INDEX agency_listings_nearest_sihanoukville_index ON agency_listings USING gist (point(lng, lat), position)
    WHERE position IS NOT NULL AND city_id = 'sihanoukville';
CREATE INDEX agency_listings_nearest_siem_reap_index ON agency_listings USING gist (point(lng, lat), position)
    WHERE position IS NOT NULL AND city_id = 'siem-reap';
