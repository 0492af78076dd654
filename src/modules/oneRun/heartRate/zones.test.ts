import { sum } from 'ramda';
import { paused, readings, run, spans } from '../../../../tests/support/builders';
import { openOnly, zoneTimes } from '../../../../tests/support/phone';
import { formatHeartRateCoverage } from '../../format/runDetail';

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
  const heartRate = [[0, 700, 150], ...readings(705, 900, 5, 90), ...spans(900, 1800, 450, 170)];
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
  expect((await zonesSec(readings(0, 1500, 5, bpm))).indexOf(1500)).toBe(zone);
});

test('a bound between two beats starts at the higher', async () => {
  expect(
    await zonesSec(
      readings(0, 1500, 5, (atSec) => (atSec < 500 ? 129 : 130)),
      {},
      '185',
    ),
  ).toEqual([0, 0, 500, 1000, 0, 0]);
});

test('a new maximum reads no sample', async () => {
  const { phone, app } = await openOnly(run({ samples: { heartRate: readings(0, 1500, 5, 150) } }));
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

describe('readings that cover a part of the run', () => {
  async function coveredFor(minutes, ofMinutes, loose = {}) {
    const samples = { heartRate: readings(0, minutes * 60 - 25, 5, 125) };
    const { app, detail } = await openOnly(run({ durationSec: ofMinutes * 60, distanceM: 8000, samples }), { loose });
    await app.settings.setMaxHr('200');
    const note = formatHeartRateCoverage(detail.heartRateCourse, detail.run, detail.avgHr !== null);
    return [sum(zoneTimes(app)) / 60, detail.avgHr, detail.maxHr, note];
  }

  test('11 of 50 minutes are in the zones, and give no average or maximum', async () => {
    expect(await coveredFor(11, 50)).toEqual([
      11,
      null,
      null,
      expect.stringMatching(/covers 11.* of 50.*too little for an average/),
    ]);
  });

  test('30 of 50 minutes give both, and say how much they cover', async () => {
    expect(await coveredFor(30, 50)).toEqual([30, 125, 125, expect.stringMatching(/covers 30.* of 50[^,]*$/)]);
  });

  test('46 of 50 minutes need no note', async () => {
    expect(await coveredFor(46, 50)).toEqual([46, 125, 125, null]);
  });

  test('a strap that dies after 12 of 40 minutes gives way to the watch that has them all', async () => {
    expect(await coveredFor(12, 40, { heartRate: readings(0, 2400, 5, 160, 'Wrist') })).toEqual([40, 160, 160, null]);
  });
});

test('one sample of 150 for the run gives an average, and nothing else', async () => {
  const { app, detail } = await openOnly(
    run({ samples: { heartRate: [[0, 1500, 150]], distance: spans(0, 1500, 3, 10) } }),
  );
  await app.settings.setMaxHr('200');
  expect([detail.avgHr, detail.maxHr, detail.zones, sum(zoneTimes(app))]).toEqual([150, null, null, 0]);
  const bpms = [...detail.splits.splits.map(({ medianHr }) => medianHr), ...detail.profile.steps.map(({ bpm }) => bpm)];
  expect(new Set(bpms)).toEqual(new Set([null]));
});

test.each([
  ['samples of 15 minutes', spans(0, 3600, 900, 150), true],
  ['readings 5 s apart', readings(0, 3600, 5, 150), false],
])('zones from %s say whether they are estimates', async (_, heartRate, isEstimate) => {
  const { detail } = await openOnly(run({ durationSec: 3600, samples: { heartRate } }));
  expect(detail.heartRateCourse.isEstimate).toBe(isEstimate);
});

test('one 236 among readings of 140–160, 5 s apart, is not the maximum', async () => {
  const heartRate = readings(0, 1500, 5, (atSec) => (atSec === 700 ? 236 : 140 + (atSec % 25)));
  expect((await openOnly(run({ samples: { heartRate } }))).detail.maxHr).toBe(160);
});

test('160 throughout, and 90 during a 15-minute pause: the average is 160', async () => {
  const heartRate = readings(0, 2400, 5, (atSec) => (atSec > 600 && atSec < 1500 ? 90 : 160));
  const { app, detail } = await openOnly(run({ ...paused([600, 1500]), samples: { heartRate } }));
  expect([detail.avgHr, app.paceHeart.trends.of('heartRate').latest.value]).toEqual([160, 160]);
});
