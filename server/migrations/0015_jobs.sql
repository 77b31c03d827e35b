-- The last successful run of each periodic job, on any replica.
CREATE TABLE job_runs (
    name       text PRIMARY KEY,
    started_at timestamptz NOT NULL
);
