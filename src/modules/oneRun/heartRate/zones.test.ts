import { sum } from 'ramda';
import { readings, run, spans } from '../../../../tests/support/builders';
import { openOnly, zoneTimes } from '../../../../tests/support/phone';

async function zonesSec(heartRate, fields = {}, maxHr = '200') {
  const { app } = await openOnly(run({ samples: { heartRate }, ...fields }));
  await app.settings.setMaxHr(maxHr);
  return app.paceHeart.zones.map(({ timeSec }) => timeSec);
}

test('four samples of 15 minutes each are 60 minutes', async () => {
  expect(await zonesSec(spans(0, 3600, 900, 150), { durationSec: 3600 })).toEqual([0, 0, 0, 3600, 0, 0]);
});

test('only the gap is capped at 30 s, also before the run’s end', async () => {
  expect(
    await zonesSec([
      [0, 300, 110],
      [500, 500, 130],
      [510, 510, 150],
      [1490, 1490, 170],
    ]),
  ).toEqual([0, 330, 10, 30, 10, 0]);
});

test('paused time counts nothing', async () => {
  const heartRate = [[0, 700, 150], ...readings(705, 900, 5, 90), [900, 1800, 170]];
  expect(
    await zonesSec(heartRate, {
      elapsedSec: 1800,
      events: [
        ['pause', 600],
        ['resume', 900],
      ],
    }),
  ).toEqual([0, 0, 0, 600, 900, 0]);
});

test.each([
  [99, 0],
  [100, 1],
  [120, 2],
  [140, 3],
  [180, 5],
  [205, 5],
])('with a maximum of 200, %s is in zone %s', async (bpm, zone) => {
  expect((await zonesSec([[0, 1500, bpm]])).indexOf(1500)).toBe(zone);
});

test('a bound between two beats starts at the higher', async () => {
  expect(
    await zonesSec(
      [
        [0, 500, 129],
        [500, 1500, 130],
      ],
      {},
      '185',
    ),
  ).toEqual([0, 0, 500, 1000, 0, 0]);
});

test('a new maximum reads no sample', async () => {
  const { phone, app } = await openOnly(run({ samples: { heartRate: [[0, 1500, 150]] } }));
  expect(app.paceHeart.zones).toBeNull();
  const reads = phone.health.queries.samples;
  await app.settings.setMaxHr('160');
  expect(app.paceHeart.zones[5]).toEqual({ zone: 5, fromBpm: 144, toBpm: null, timeSec: 1500, share: 1 });
  expect(phone.health.queries.samples).toBe(reads);
});

test.each([
  [true, 150],
  [false, 132],
])('a run’s average is its statistic, else time-weighted (statistics: %s)', async (hasStatistics, avgHr) => {
  const { detail } = await openOnly(
    run({
      samples: {
        heartRate: [
          [0, 1200, 120],
          [1200, 1500, 180],
        ],
      },
    }),
    { hasStatistics },
  );
  expect(detail.avgHr).toBe(avgHr);
});

test('a reading every 2 minutes through 40 minutes is 40 minutes', async () => {
  expect(await zonesSec(readings(0, 2400, 120, 150), { durationSec: 2400 })).toEqual([0, 0, 0, 2400, 0, 0]);
});

test('a 5-minute dropout among readings 5 s apart counts 30 s', async () => {
  expect(await zonesSec([...readings(0, 605, 5, 150), ...readings(900, 1500, 5, 150)])).toEqual([0, 0, 0, 1230, 0, 0]);
});

test('one reading of 62 in a 25-minute run is no heart rate anywhere', async () => {
  const { app, detail } = await openOnly(
    run({ samples: { heartRate: [[700, 700, 62]], distance: spans(0, 1500, 3, 10) } }),
  );
  await app.settings.setMaxHr('200');
  expect([detail.avgHr, detail.maxHr, detail.zones, app.paceHeart.trends.of('heartRate'), sum(zoneTimes(app))]).toEqual(
    [null, null, null, null, 0],
  );
  expect(detail.splits.splits.map(({ medianHr }) => medianHr)).toEqual(Array(5).fill(null));
});

test('five minutes of 255, then 150: the average is 150, and Z5 is empty', async () => {
  const { app, detail } = await openOnly(
    run({ samples: { heartRate: readings(0, 1500, 5, (atSec) => (atSec < 300 ? 255 : 150)) } }),
  );
  await app.settings.setMaxHr('200');
  expect([detail.avgHr, detail.maxHr, zoneTimes(app)]).toEqual([150, 150, [0, 0, 0, 1200, 0, 0]]);
});

test.each([
  ['10 km in 50:00 at 150 bpm', 10_000, 3000, expect.closeTo(1.333, 3)],
  ['a run under 20 minutes', 4000, 1199, null],
  ['a typing error', 50_000, 3000, null],
])('distance per heartbeat of %s', async (_, distanceM, durationSec, metres) => {
  const { app, detail } = await openOnly(
    run({ distanceM, durationSec, samples: { heartRate: [[0, durationSec, 150]] } }),
  );
  expect(app.paceHeart.metresPerBeatOf(detail.run)).toEqual(metres);
});
