import type { Clock } from '../../../interfaces/ports';
import type { SqlPort } from '../../../interfaces/sql';
import { Database } from '../database/Database';
import { DailyRepository } from './DailyRepository';
import { RUNS_FORMAT } from './format';
import { RunRepository } from './RunRepository';
import { SummaryRepository } from './SummaryRepository';
import { TrackGuard } from './TrackGuard';

/** The parts of `runs.db`. */
export function openCache(port: SqlPort, clock: Clock) {
  const database = new Database(port, RUNS_FORMAT);
  const runs = new RunRepository(database, clock);
  return {
    database,
    runs,
    summaries: new SummaryRepository(database, runs),
    daily: new DailyRepository(database),
    trackGuard: new TrackGuard(database),
  };
}

export type Cache = ReturnType<typeof openCache>;
