CREATE TABLE pinned_search_terms (
    term       text PRIMARY KEY,
    sort_order integer NOT NULL
);

-- Anonymous daily totals. A term is the name of a category, or of the merchant that merchant_id names.
CREATE TABLE search_counts (
    day          date NOT NULL,
    term         text NOT NULL,
    merchant_id  uuid REFERENCES merchants ON DELETE CASCADE,
    search_count integer NOT NULL,
    PRIMARY KEY (day, term)
);
