import type { DatabaseFormat } from '../database/Database';
import { toFormat6 } from './format6';
import { toFormat7 } from './format7';

export const RUNS_DATABASE = 'runs.db';

const FORMAT_1 = `CREATE TABLE runs (
     id TEXT PRIMARY KEY,
     start_ms INTEGER NOT NULL,
     end_ms INTEGER NOT NULL,
     pauses TEXT NOT NULL,
     day TEXT NOT NULL,
     duration_sec REAL NOT NULL,
     distance_m REAL,
     distance_is_provisional INTEGER NOT NULL,
     avg_hr REAL,
     has_own_hr INTEGER,
     source_id TEXT NOT NULL,
     source_name TEXT NOT NULL,
     user_entered INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE details (
     run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
     kind TEXT NOT NULL,
     state TEXT NOT NULL,
     is_own INTEGER NOT NULL,
     too_large INTEGER NOT NULL,
     count INTEGER NOT NULL,
     average REAL,
     time_by_bpm BLOB,
     content BLOB,
     PRIMARY KEY (run_id, kind)
   );
   CREATE TABLE sync_state (id INTEGER PRIMARY KEY CHECK (id = 1), anchor TEXT)`;

// Dropping the anchor has every workout read again, for the new columns. Rows of format 1 have no checksum.
const FORMAT_2 = `
  ALTER TABLE runs ADD COLUMN start_minute INTEGER;
  ALTER TABLE runs ADD COLUMN elevation_gain_m REAL;
  ALTER TABLE runs ADD COLUMN is_indoor INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE runs ADD COLUMN has_total INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE runs ADD COLUMN next_distance_read_ms INTEGER;
  ALTER TABLE runs ADD COLUMN next_own_hr_read_ms INTEGER;
  ALTER TABLE runs ADD COLUMN arrived_at_ms INTEGER;
  ALTER TABLE runs ADD COLUMN checksum INTEGER;
  UPDATE runs SET has_total = NOT distance_is_provisional;
  UPDATE runs SET end_ms = start_ms + round(duration_sec * 1000) WHERE end_ms - start_ms < 60000;
  ALTER TABLE runs DROP COLUMN distance_is_provisional;

  ALTER TABLE details DROP COLUMN time_by_bpm;
  ALTER TABLE details RENAME COLUMN too_large TO is_left_out;
  ALTER TABLE details ADD COLUMN is_by_minute INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE details ADD COLUMN checksum INTEGER;
  UPDATE details SET kind = iif(kind = 'route', 'track', kind), state = CASE
    WHEN state != 'settled' THEN 'due'
    WHEN kind IN ('distance', 'heartRate') AND count * 60 < (SELECT duration_sec FROM runs WHERE id = run_id) THEN 'due'
    ELSE 'read' END;

  CREATE TABLE summaries (
    run_id TEXT PRIMARY KEY REFERENCES runs (id) ON DELETE CASCADE,
    version INTEGER NOT NULL,
    run_fingerprint REAL NOT NULL,
    state TEXT NOT NULL,
    next_read_ms INTEGER,
    is_unmatched INTEGER NOT NULL,
    content TEXT NOT NULL,
    checksum INTEGER NOT NULL
  );
  INSERT INTO summaries SELECT DISTINCT run_id, 0, 0, 'due', NULL, 0, '', 0 FROM details WHERE run_id IN (SELECT id FROM runs);

  CREATE TABLE track_reads (run_id TEXT PRIMARY KEY, attempts INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE daily (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    day TEXT NOT NULL,
    value REAL NOT NULL,
    source_id TEXT NOT NULL,
    checksum INTEGER NOT NULL
  ) WITHOUT ROWID;

  DROP TABLE sync_state;
  CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`;

const FORMAT_3 = `
  CREATE TABLE deleted_runs (id TEXT PRIMARY KEY, content TEXT NOT NULL, checksum INTEGER NOT NULL);
  CREATE TABLE failed_reads (
    run_id TEXT PRIMARY KEY REFERENCES runs (id) ON DELETE CASCADE,
    launches INTEGER NOT NULL
  ) WITHOUT ROWID`;

// Has the detail read again for which another source, or the minutes, may now be chosen, and form figures of unknown reach.
const FORMAT_4 = `
  UPDATE details SET state = 'due' WHERE (count = 0 AND average IS NOT NULL) OR (is_own AND NOT is_by_minute AND (
    (kind IN ('distance', 'heartRate') AND count * 60 < (SELECT duration_sec FROM runs WHERE id = run_id))
    OR (kind = 'heartRate' AND (SELECT duration_sec * 500 FROM runs WHERE id = run_id) > (
      SELECT (SELECT total(value) FROM json_each(summaries.content, '$.timeByBpm.timeMs'))
      FROM summaries WHERE summaries.run_id = details.run_id AND json_valid(summaries.content)))));
  UPDATE summaries SET state = 'due' WHERE run_id IN (SELECT run_id FROM details WHERE state = 'due')`;

// Has the workouts read again for the new columns, and the tracks for their altitude. Until then they serve as they are.
const FORMAT_5 = `
  ALTER TABLE runs ADD COLUMN temperature_c REAL;
  ALTER TABLE runs ADD COLUMN lap_cuts TEXT;
  DELETE FROM sync_state WHERE key = 'anchor';
  UPDATE details SET state = 'thin' WHERE kind = 'track' AND state = 'read' AND count > 0;
  UPDATE summaries SET state = 'thin' WHERE state = 'read' AND run_id IN (SELECT run_id FROM details WHERE state = 'thin')`;

/** The copy of Health. A power cut may cost it its last writes, which the next sync makes again. */
export const RUNS_FORMAT: DatabaseFormat = {
  pragmas: 'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
  migrations: [FORMAT_1, FORMAT_2, FORMAT_3, FORMAT_4, FORMAT_5, toFormat6, toFormat7],
  isCache: true,
};
