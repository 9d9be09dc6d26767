-- Holds one row from a restore until the operator resumes background_jobs.
CREATE TABLE job_queue_pause (
  -- Jobs up to this id came from the backup and may already have run.
  last_restored_job_id INTEGER NOT NULL
) STRICT;
