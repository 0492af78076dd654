import * as fc from 'fast-check';
import { median, range, sortBy } from 'ramda';
import { DAY, daysAgo, readings } from '../../../../tests/support/builders';
import { edit, only } from '../../../../tests/support/corrections';
import { install } from '../../../../tests/support/phone';
import { unusuallyFast } from './doubtful';

const UNLOCKED = { unlocked: true, inMemory: true };

/** 5 km. */
const at = (durationSec, bpm = null) => ({
  durationSec,
  samples: { heartRate: bpm ? readings(0, durationSec, 30, bpm) : [] },
});
const history = (count, fields = at(1800, 150), firstDay = 1) =>
  range(0, count).map((index) => daysAgo(firstDay + 2 * index, fields));

test.each([
  ['1.45 times as fast at a low heart rate', at(1240, 110), history(25), true],
  ['1.45 times as fast at a high one', at(1240, 180), history(25), false],
  ['1.3 times as fast at a low heart rate', at(1380, 100), history(25), false],
  ['1.6 times as fast without one', at(1125), history(25), false],
  ['1.75 times as fast without one', at(1030), history(25), true],
  ['among runs without one', at(1030, 180), history(25, at(1800)), true],
  ['among too few runs', at(1030), history(9), false],
  ['as a walker’s first', at(1550, 160), history(25, at(3600, 95)), false],
  ['as a mountain runner’s flat one', at(1200), history(25, { ...at(2700), elevationGainM: 400 }), false],
])('whether a run is doubtful: %s', async (_, fields, others, isDoubtful) => {
  const { app } = await install([daysAgo(0, fields), ...others], { inMemory: true });
  expect([only(app).standing === 'doubtful', app.bests.heldBy(only(app)).length === 0]).toEqual([
    isDoubtful,
    isDoubtful,
  ]);
});

test('a race from five years before the other runs counts', async () => {
  const { app } = await install([...history(25), daysAgo(1825, at(1000))], UNLOCKED);
  expect(app.bests.rankings['5k'][0].durationSec).toBe(1000);
});

test('a month of rides is not its own yardstick', async () => {
  const rides = range(0, 25).map((index) => daysAgo(2 * index, at(900, 110)));
  const { app } = await install([...rides, ...history(80)], UNLOCKED);
  expect(app.bests.withStanding('doubtful')).toHaveLength(25);
});

test.each([
  ['a run', (app) => app.corrections.mark(only(app), 'wasARun', true)],
  ['a race', (app) => edit(app, { isRace: true })],
])('it stays in totals and out of estimates, until the runner says that it was %s', async (_, say) => {
  const { app } = await install([daysAgo(0, at(1120, 120)), ...history(12)]);
  const leads = () => app.bests.estimates.from.run.id === only(app).id;
  expect([app.overview.totals.runs, leads(), app.runs.inTrends.length]).toEqual([13, false, 12]);
  await say(app);
  expect(leads()).toBe(true);
});

test('property: the short cuts find what the plain rule finds', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.oneof(fc.nat(5), fc.nat(200)), fc.constantFrom(800, 1000, 1300, 1650, 1800, 2400, 2500)), {
        maxLength: 150,
        size: 'max',
      }),
      (steps) => {
        let startMs = 0;
        const runs = steps.map(([days, durationSec], index) => {
          const figures = { distanceM: 5000, durationSec, avgHr: null };
          return { ...figures, recording: figures, kinds: [], startMs: (startMs -= days * DAY + Math.sqrt(index + 2)) };
        });
        function isUnusual(run) {
          const apartMs = (other) => Math.abs(other.startMs - run.startMs);
          const near = sortBy(
            apartMs,
            runs.filter((other) => other !== run && apartMs(other) <= 365 * DAY),
          ).slice(0, 60);
          const yardstick = median(near.map(({ durationSec }) => 1 / durationSec));
          return run.durationSec < 1500 && near.length >= 10 && 1 / run.durationSec >= 1.7 * yardstick;
        }
        expect([...unusuallyFast(runs)]).toEqual(runs.filter(isUnusual));
      },
    ),
  ));
