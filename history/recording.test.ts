import { buildReport } from '../scripts/buildReport';
import { DAY, northward, NOW, readings, run, spans, START } from '../tests/support/builders';
import { parseRecording } from './recording';
import { describeSkipped } from './skipped';

const parse = (recording) => parseRecording(JSON.stringify(recording));

function reportOn(uuids) {
  const entries = uuids.map((uuid, index) =>
    run({
      uuid,
      start: START + index * DAY,
      route: northward(0, 1500, 10 / 3),
      samples: { distance: spans(0, 1500, 30, 100), heartRate: readings(0, 1500, 30, 140 + index) },
    }),
  );
  const samplesOf = (kind) =>
    entries.flatMap((entry) => entry.samples(kind).map((sample) => [...sample, entry.workout.uuid]));
  const history = parse({
    workouts: entries.map(({ workout, route }) => ({ ...workout, route: route() })),
    samples: { distance: samplesOf('distance'), heartRate: samplesOf('heartRate') },
  });
  return buildReport(history, { unlocked: true, maxHr: '190', units: 'km', nowMs: NOW });
}

test('a uuid that names a part of every object is only a uuid', async () => {
  const uuids = ['__proto__', 'constructor', 'toString'];
  const report = await reportOn(uuids);
  expect(report.runs.at(-1)).toMatchObject({ id: '__proto__', avgHr: 140, hasRoute: true, splits: { length: 5 } });
  const ordinary = await reportOn(uuids.map((uuid) => `run-${uuid}`));
  expect(JSON.stringify(report)).toBe(JSON.stringify(ordinary).replaceAll('"run-', '"'));
});

test('an odd value costs only itself, and is counted', () => {
  const { workout } = run();
  const [pause, beat] = [{ type: 'pause', at: START }, [START, START, 150, 'Watch', workout.uuid]];
  const history = parse({
    workouts: [{ ...workout, temperatureC: 'warm', distanceM: '5 km', events: [pause, { at: 1 }], route: 'lost' }],
    samples: { heartRate: [[START, START, 'fast', 'Watch'], beat] },
  });
  const [entry] = history.entries;
  expect(entry.workout).toMatchObject({ temperatureC: null, distanceM: null, events: [pause] });
  expect([entry.route(), entry.samples('heartRate')]).toEqual([[], [beat]]);
  expect(describeSkipped(history)).toBe('Skipped 4 unreadable values and 1 missing or damaged track.');
});

test('what is absent or null is not odd', () => {
  expect(describeSkipped(parse({ workouts: [{ ...run().workout, route: null, indoor: null }] }))).toBeNull();
});

test('a workout’s own dates are needed', () => {
  expect(() => parse({ workouts: [{ ...run().workout, start: 'today' }] })).toThrow('workouts.0.start');
});

test('a track past the limit is refused', () => {
  const route = Array(500_001).fill([START, 47, 8]);
  expect(() => parse({ workouts: [{ ...run().workout, route }] })).toThrow('over 500,000 points');
});
