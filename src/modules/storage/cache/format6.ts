import * as v from 'valibot';
import type { Recording, RunIdentity } from '../../../interfaces/recording';
import type { Track } from '../../../interfaces/samples';
import type { SqlConnection } from '../../../interfaces/sql';
import { DAY_MS, dayNumberOf, isDay } from '../../basics/calendar/days';
import { localTimeOnPhone } from '../../basics/calendar/timeZones';
import { cleanSamples } from '../../oneRun/samples/cleanSamples';
import { cleanTrack } from '../../oneRun/tracks/cleanTrack';
import { isPossible } from '../../oneRun/workout/importWorkout';
import { upsert } from '../database/statements';
import { checksumOf } from './checksum';
import { noteDepartures, readDepartures } from './departures';
import { toDetailRow, unpackRow, type DetailPart, type DetailRow } from './detailRows';
import { checksumOfRow, toRun, type RunRow } from './runRows';

// Sound rows leave this step with today's checksum, and damaged ones with one that fails.
// Dropping the anchor has every workout read again, for its markers.

const SCRIPT = `
  ALTER TABLE runs DROP COLUMN next_distance_read_ms;
  ALTER TABLE runs DROP COLUMN next_own_hr_read_ms;
  ALTER TABLE runs ADD COLUMN settled_at_ms INTEGER;
  ALTER TABLE runs ADD COLUMN marker_cuts TEXT;
  ALTER TABLE runs ADD COLUMN kept TEXT;
  DELETE FROM sync_state WHERE key = 'anchor';
  ALTER TABLE details RENAME COLUMN is_left_out TO is_skipped;
  ALTER TABLE summaries RENAME COLUMN next_read_ms TO lacking_at_ms;
  UPDATE summaries SET lacking_at_ms = 0 WHERE lacking_at_ms IS NOT NULL;
  UPDATE summaries SET state = 'provisional' WHERE state = 'thin';
  UPDATE details SET state = 'provisional' WHERE state = 'thin';
  DROP TABLE failed_reads;
  ALTER TABLE deleted_runs RENAME TO departures`;

const pausesText = v.pipe(v.string(), v.parseJson(), v.array(v.object({ startMs: v.number(), endMs: v.number() })));

/** A row of format 1 has no checksum, and is judged by its values. */
function looksSound(row: RunRow): boolean {
  const pauses = v.safeParse(pausesText, row.pauses);
  const times = pauses.success ? pauses.output.flatMap(({ startMs, endMs }) => [startMs, endMs]) : [NaN];
  const { start_ms: startMs, end_ms: endMs, duration_sec: durationSec, distance_m: distanceM } = row;
  return (
    isPossible({ startMs, endMs, durationSec, distanceM }) &&
    [...times, endMs].every((atMs, index) => atMs >= (times[index - 1] ?? startMs)) &&
    isDay(row.day) &&
    row.lap_cuts === null &&
    Math.abs((dayNumberOf(row.day) + 0.5) * DAY_MS - startMs) < 1.1 * DAY_MS
  );
}

const checksumOfFormat5 = (row: RunRow) =>
  checksumOf([
    ...[row.start_ms, row.end_ms - row.start_ms, row.pauses, row.day, row.start_minute, row.duration_sec],
    ...[row.distance_m, row.avg_hr, row.elevation_gain_m, row.has_own_hr + 2 * row.is_indoor + 4 * row.user_entered],
    ...(row.temperature_c === null && row.lap_cuts === null ? [] : [row.temperature_c, row.lap_cuts]),
  ]);

async function upgradeRuns(sql: SqlConnection): Promise<Map<string, Recording | null>> {
  const rows = (await sql.all<RunRow>('SELECT * FROM runs'))
    .filter((row) => (row.checksum === null ? looksSound(row) : row.checksum === checksumOfFormat5(row)))
    .map((row) => ({
      ...row,
      start_minute: row.start_minute ?? localTimeOnPhone(row.start_ms, null).minute,
      has_own_hr: row.has_own_hr ?? 0,
    }))
    .map((row) => ({ ...row, checksum: checksumOfRow(row) }));
  await upsert(sql, 'runs', rows, 'id');
  return new Map(rows.map((row) => [row.id, toRun(row)]));
}

/** Format 1 kept what today's cleaning drops. An average that such readings went into goes with them. */
function cleanAgain(part: DetailPart, run: Recording): DetailPart {
  const { kind, record, content } = part;
  if (!content) return part;
  if (kind === 'track' || !('value' in content)) {
    const { timeMs, latitude, longitude } = content as Track;
    const raw = { timeMs, latitude, longitude, altitudeM: timeMs.map(() => NaN), accuracyM: timeMs.map(() => 0) };
    const track = cleanTrack(raw, run);
    const count = track.timeMs.length;
    return { kind, record: { ...record, count }, content: count > 0 ? track : null };
  }
  const series = cleanSamples(
    kind,
    [{ sourceId: run.sourceId, series: content }],
    run,
    record.isOwn ? 'own' : 'window',
  );
  const count = series.value.length;
  const average = count === record.count ? record.average : null;
  return { kind, record: { ...record, count, average }, content: count > 0 ? series : null };
}

async function upgradeDetails(sql: SqlConnection, runs: ReadonlyMap<string, Recording | null>): Promise<void> {
  const unchecked = await sql.all<{ id: string }>('SELECT DISTINCT run_id AS id FROM details WHERE checksum IS NULL');
  for (const { id } of unchecked) {
    const run = runs.get(id);
    const rows = await sql.all<DetailRow>('SELECT * FROM details WHERE run_id = ? AND checksum IS NULL', [id]);
    const parts = rows.flatMap((row) => unpackRow(row) ?? []).map((part) => (run ? cleanAgain(part, run) : part));
    await upsert(
      sql,
      'details',
      parts.map((part) => ({ run_id: id, ...toDetailRow(part) })),
    );
  }
}

/** Each row held the run's fields beside the time of its deletion. */
async function upgradeDepartures(sql: SqlConnection): Promise<void> {
  const rows = (await readDepartures(sql)) as unknown as (RunIdentity & { deletedAtMs: number })[];
  const departures = rows.map(({ deletedAtMs, ...identity }) => ({ id: identity.id, identity, deletedAtMs }));
  await noteDepartures(sql, departures.reverse());
}

export async function toFormat6(sql: SqlConnection): Promise<void> {
  await sql.exec(SCRIPT);
  await upgradeDetails(sql, await upgradeRuns(sql));
  await upgradeDepartures(sql);
}
