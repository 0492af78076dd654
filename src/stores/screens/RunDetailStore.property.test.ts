import * as fc from 'fast-check';
import { sum } from 'ramda';
import { buildReport } from '../../../scripts/buildReport';
import { NOW, run, spans } from '../../../tests/support/builders';
import { openOnly } from '../../../tests/support/phone';

/** A sound run: stretches of running at their own speed and heart rate, some followed by a pause. */
const soundRun = fc
  .array(
    fc.record({
      sec: fc.integer({ min: 1, max: 60 }),
      speed: fc.integer({ min: 0, max: 40 }).map((tenths) => tenths / 10),
      bpm: fc.integer({ min: 60, max: 220 }),
      hrSpanSec: fc.constantFrom(0, 0, 20, 400),
      pauseSec: fc.constantFrom(0, 0, 0, 0, 7, 300),
    }),
    { minLength: 30, maxLength: 120, size: 'max' },
  )
  .map((stretches) => {
    const fields = {
      durationSec: 0,
      elapsedSec: 0,
      distanceM: 0,
      events: [],
      samples: { distance: [], heartRate: [], steps: [] },
    };
    for (const { sec, speed, bpm, hrSpanSec, pauseSec } of stretches) {
      const [from, to] = [fields.elapsedSec, fields.elapsedSec + sec];
      fields.samples.distance.push([from, to, speed * sec]);
      fields.samples.steps.push([from, to, 3 * sec]);
      fields.samples.heartRate.push([from, from + hrSpanSec, bpm]);
      if (pauseSec) fields.events.push(['pause', to], ['resume', to + pauseSec]);
      Object.assign(fields, {
        durationSec: fields.durationSec + sec,
        elapsedSec: to + pauseSec,
        distanceM: fields.distanceM + speed * sec,
      });
    }
    return fields;
  })
  .filter(({ distanceM, durationSec }) => distanceM >= 200 && durationSec >= 60);

async function shown(fields, { units = 'km', loose } = {}) {
  const { app, detail } = await openOnly(run(fields), { loose, hasStatistics: false });
  await app.settings.setUnits(units);
  await app.settings.setMaxHr('190');
  return { splits: detail.splits.splits, form: detail.form, avgHr: detail.avgHr, zones: app.paceHeart.zones };
}

const shuffled = (list) => fc.shuffledSubarray(list, { minLength: list.length });

test('property: splits add up to the run', () =>
  fc.assert(
    fc.asyncProperty(soundRun, fc.constantFrom('km', 'mi'), fc.nat(29), async (fields, units, extraSec) => {
      const durationSec = fields.durationSec + extraSec;
      const { splits } = await shown({ ...fields, durationSec }, { units });
      expect(sum(splits.map((split) => split.distanceM))).toBeCloseTo(fields.distanceM, 6);
      expect(sum(splits.map((split) => split.durationSec))).toBeCloseTo(durationSec, 6);
    }),
  ));

test('property: time in zones never exceeds moving time', () =>
  fc.assert(
    fc.asyncProperty(soundRun, async (fields) => {
      const totalSec = sum((await shown(fields)).zones.map(({ timeSec }) => timeSec));
      expect(totalSec).toBeGreaterThanOrEqual(fields.durationSec / 5);
      expect(totalSec).toBeLessThanOrEqual(fields.durationSec + 1e-9);
    }),
  ));

test('property: a shuffled order changes nothing', () => {
  const withShuffle = soundRun.chain((fields) => {
    const { distance, heartRate, steps } = fields.samples;
    const samples = fc.record({ distance: shuffled(distance), heartRate: shuffled(heartRate), steps: shuffled(steps) });
    return fc.tuple(fc.constant(fields), fc.record({ samples, events: shuffled(fields.events) }));
  });
  return fc.assert(
    fc.asyncProperty(withShuffle, async ([fields, shuffle]) => {
      expect(await shown({ ...fields, ...shuffle })).toEqual(await shown(fields));
    }),
  );
});

test('property: another source beside the workout’s own samples changes nothing', () =>
  fc.assert(
    fc.asyncProperty(soundRun, fc.integer({ min: 1, max: 200 }), async (fields, value) => {
      const other = spans(-60, fields.elapsedSec + 60, 10, value, 'Another');
      expect(await shown(fields, { loose: { distance: other, heartRate: other, steps: other } })).toEqual(
        await shown(fields),
      );
    }),
  ));

test('property: no input shows NaN, Infinity or a negative number', () => {
  const wild = fc.constantFrom(NaN, Infinity, -Infinity, -1, 0, 1e-9, 1e308, 1e15);
  const mostly = (min, max) =>
    fc.oneof({ weight: 12, arbitrary: fc.integer({ min, max }) }, { weight: 1, arbitrary: wild });
  const time = mostly(-100, 1600);
  const samples = fc.array(
    fc.tuple(time, mostly(0, 60), mostly(0, 240)).map(([from, span, value]) => [from, from + span, value]),
    { maxLength: 40, size: 'max' },
  );
  const anyRun = fc.record({
    durationSec: mostly(1450, 1500),
    elapsedSec: fc.oneof(mostly(1490, 1510), fc.constant(0)),
    events: fc.array(fc.tuple(fc.constantFrom('pause', 'resume', 'motionPaused', 'motionResumed'), time), {
      maxLength: 2,
    }),
    samples: fc.record({ distance: samples, heartRate: samples, steps: samples, power: samples }),
    route: fc.array(fc.tuple(time, mostly(-90, 90), mostly(-180, 180)), { maxLength: 5 }),
    distanceM: fc.option(mostly(0, 6000), { freq: 2 }),
  });
  const faults = (value) => {
    if (typeof value === 'number') return value >= 0 && value < 1e12 ? [] : [value];
    if (typeof value === 'string') return /NaN|Infinity|undefined|(^|\s)-\d|e\+/.test(value) ? [value] : [];
    return Object.values(value ?? {}).flatMap(faults);
  };
  return fc.assert(
    fc.asyncProperty(anyRun, fc.constantFrom('km', 'mi'), async (fields, units) => {
      expect(
        faults(await buildReport({ entries: [run(fields)] }, { units, unlocked: true, maxHr: '190', nowMs: NOW })),
      ).toEqual([]);
    }),
    { numRuns: Math.max(300, fc.readConfigureGlobal().numRuns) },
  );
});
