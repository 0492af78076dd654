import { readings, run, spans } from '../../../../tests/support/builders';
import { openOnly } from '../../../../tests/support/phone';

const profileOf = async (fields) => (await openOnly(run(fields))).detail.profile;

test('the recoveries of an interval run lie within the scale', async () => {
  const distance = spans(0, 2400, 5, (atSec) => (atSec % 300 < 180 ? 25 : 5));
  const { paces } = await profileOf({ durationSec: 2400, distanceM: 8160, samples: { distance } });
  expect(paces).toEqual({ fastestSecPerKm: expect.closeTo(200), slowestSecPerKm: expect.closeTo(1000) });
});

test('one long stop lies off the scale, with its true pace', async () => {
  const distance = [...spans(0, 765, 3, 10), ...spans(765, 1065, 3, 0), ...spans(1065, 1800, 3, 10)];
  const { steps, paces } = await profileOf({ durationSec: 1800, samples: { distance } });
  expect([paces.slowestSecPerKm, steps[25].paceSecPerKm]).toEqual([expect.closeTo(300), expect.closeTo(3300)]);
});

test('a guessed hole has no pace', async () => {
  const distance = [...spans(0, 600, 3, 10), ...spans(720, 1500, 3, 10)];
  const { steps } = await profileOf({ samples: { distance } });
  expect(steps.filter(({ paceSecPerKm }) => paceSecPerKm === null).map(({ endM }) => endM)).toEqual([
    2100, 2200, 2300, 2400,
  ]);
});

test('heart rate every 2 minutes is a line', async () => {
  const { steps } = await profileOf({
    samples: { distance: spans(0, 1500, 3, 10), heartRate: readings(0, 1560, 120, 150) },
  });
  expect(steps.map(({ bpm }) => bpm)).toEqual(Array(50).fill(150));
});

test('a dropout among close readings is a gap', async () => {
  const heartRate = [...readings(0, 600, 5, 150), ...readings(905, 1500, 5, 150)];
  const { steps } = await profileOf({ samples: { distance: spans(0, 1500, 3, 10), heartRate } });
  expect(steps.filter(({ bpm }) => bpm === null)).toHaveLength(9);
});

test('without a curve, heart rate is drawn against time', async () => {
  const { axis, steps, paces } = await profileOf({
    samples: { heartRate: readings(0, 1500, 5, (atSec) => (atSec < 750 ? 130 : 170)) },
  });
  expect([axis, paces, steps[0].bpm, steps.at(-1)]).toMatchObject(['time', null, 130, { endMs: 1_500_000, bpm: 170 }]);
});
