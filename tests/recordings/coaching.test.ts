import { median } from 'ramda';
import { buildReport } from '../../scripts/buildReport';
import { deviceOf, historyOf, measured, reportOf } from './support';

const DAY_MS = 86_400_000;

describe('fit-trails', () => {
  const climbPerKm = ({ climbM, distanceM }) => (climbM * 1000) / distanceM;

  test('climb is within 1.5 % of the watch’s', () => {
    const device = deviceOf('fit-trails');
    const errors = reportOf('fit-trails')
      .runs.filter(({ id }) => device[id].session.ascentM >= 100)
      .map(({ id, climbM }) => Math.abs(climbM / device[id].session.ascentM - 1));
    expect(errors).toHaveLength(51);
    expect(measured('climb', median(errors))).toBeLessThanOrEqual(0.015);
  });

  test('level distance per heartbeat of hilly runs is within 9 % of that of flat ones', () => {
    const runs = reportOf('fit-trails').runs.filter(({ avgHr, levelDistanceM }) => avgHr && levelDistanceM);
    const perBeat = ({ levelDistanceM, avgHr, durationSec }) => levelDistanceM / avgHr / durationSec;
    const errors = runs
      .filter((run) => climbPerKm(run) >= 30 && climbPerKm(run) <= 60)
      .flatMap((run) => {
        const flat = runs.filter(
          (other) => climbPerKm(other) < 8 && Math.abs(Date.parse(other.day) - Date.parse(run.day)) <= 45 * DAY_MS,
        );
        return flat.length >= 3 ? Math.abs(perBeat(run) / median(flat.map(perBeat)) - 1) : [];
      });
    expect(measured('hilly runs', errors.length)).toBeGreaterThanOrEqual(40);
    expect(measured('level distance', median(errors))).toBeLessThanOrEqual(0.09);
  });
});

describe('fit-intervals', () => {
  const repsOf = ({ id }) => deviceOf('fit-intervals')[id].reps;
  const isIntervals = ({ kinds }) => kinds.includes('intervals');

  test('with laps, at least 37 of 38 counts are right', async () => {
    const device = deviceOf('fit-intervals');
    const entries = historyOf('fit-intervals').entries.filter(({ workout }) => device[workout.uuid].reps);
    const activitiesOf = ({ uuid }) =>
      device[uuid].laps.map(({ start, elapsedSec }) => [start, start + elapsedSec * 1000]);
    const withLaps = entries.map((entry) => ({
      ...entry,
      workout: { ...entry.workout, activities: activitiesOf(entry.workout) },
    }));
    const { runs } = await buildReport({ entries: withLaps }, { unlocked: true, units: 'km', nowMs: Date.now() });
    expect(runs).toHaveLength(38);
    expect(
      measured('right with laps', runs.filter((run) => run.reps.length === repsOf(run).count).length),
    ).toBeGreaterThanOrEqual(37);
  });

  test('without laps, at least 20 of 27 are found, 14 have a count, and 85 % of those are right', () => {
    const sessions = reportOf('fit-intervals').runs.filter((run) => repsOf(run)?.medianSec >= 30);
    const counted = sessions.filter(({ reps }) => reps.length > 0);
    const right = counted.filter((run) => run.reps.length === repsOf(run).count);
    expect(sessions).toHaveLength(27);
    expect(measured('found', sessions.filter(isIntervals).length)).toBeGreaterThanOrEqual(20);
    expect(measured('counted', counted.length)).toBeGreaterThanOrEqual(14);
    expect(measured('right', right.length) / counted.length).toBeGreaterThanOrEqual(0.85);
  });

  test('at most one plain run of it and of watch-nrc-history is taken for intervals', () => {
    const plain = [
      ...reportOf('fit-intervals').runs.filter((run) => !repsOf(run)),
      ...reportOf('watch-nrc-history').runs,
    ];
    expect(measured('false finds', plain.filter(isIntervals).length)).toBeLessThanOrEqual(1);
  });
});
