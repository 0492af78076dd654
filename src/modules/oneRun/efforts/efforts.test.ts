import * as fc from 'fast-check';
import { range } from 'ramda';
import { even, run, spans } from '../../../../tests/support/builders';
import { openOnly } from '../../../../tests/support/phone';
import { formatClock } from '../../format/measures';
import { effortsOfRun } from '../../manyRuns/bests/rankings';

async function effortsIn(fields) {
  const { detail } = await openOnly(run(fields));
  return Object.fromEntries(
    effortsOfRun(detail.run).map(({ distance, durationSec }) => [distance, formatClock(durationSec)]),
  );
}

const steady = (fromSec, toSec) => spans(fromSec, toSec, 3, 10);

test.each([
  [
    '5 × 1 km in 4:00 with four pauses of 2:00',
    {
      durationSec: 1200,
      elapsedSec: 1680,
      events: range(0, 4).flatMap((lap) => [
        ['pause', lap * 360 + 240],
        ['resume', lap * 360 + 360],
      ]),
      samples: { distance: range(0, 5).flatMap((lap) => spans(lap * 360, lap * 360 + 240, 6, 25)) },
    },
    { '1k': '4:00', mile: '8:26', '5k': '28:00' },
  ],
  ...[5400, 5010].map((distanceM) => [
    `a leap of 400 m in 3 s, with a total of ${distanceM} m`,
    { distanceM, durationSec: 1503, samples: { distance: [...steady(0, 600), [600, 603, 400], ...steady(603, 1503)] } },
    { '1k': '5:00', mile: '8:03', '5k': '25:00' },
  ]),
  [
    'a leap in four quick steps',
    {
      distanceM: 5360,
      durationSec: 1504,
      samples: { distance: [...steady(0, 600), ...spans(600, 604, 1, 90), ...steady(604, 1504)] },
    },
    { '1k': '5:00', mile: '8:03', '5k': '25:00' },
  ],
  ...[[], spans(600, 660, 3, 0)].map((inTunnel) => [
    `a tunnel of 60 s with ${inTunnel.length} samples, then 200 m at once`,
    { samples: { distance: [...steady(0, 600), ...inTunnel, [660, 660, 200], ...steady(660, 1500)] } },
    { '1k': '5:00', mile: '8:03', '5k': '25:00' },
  ]),
  [
    'a leap just after a pause, which is no standstill',
    {
      distanceM: 5200,
      elapsedSec: 1563,
      durationSec: 1503,
      events: [
        ['pause', 600],
        ['resume', 660],
      ],
      samples: { distance: [...steady(0, 600), [660, 663, 200], ...steady(663, 1563)] },
    },
    { '1k': '5:00', mile: '8:03', '5k': '26:00' },
  ],
  ['3.1 miles in 24:00', even(4989, 1440), { '1k': '4:49', mile: '7:45', '5k': '24:03' }],
  ['a mile in 3:39, which nobody has run', even(1610, 219), {}],
  ['4,950 m', even(4950, 1485), { '1k': '5:00', mile: '8:03' }],
  ['5,000 m in 24:10, typed in', { durationSec: 1450, userEntered: true }, { '5k': '24:10' }],
  ['4,920 m in 24:00, without samples', { distanceM: 4920, durationSec: 1440 }, { '5k': '24:23' }],
  ['4,890 m without samples', { distanceM: 4890 }, {}],
  [
    '5 km without samples, paused midway and at its end',
    {
      elapsedSec: 2000,
      events: [
        ['pause', 600],
        ['resume', 700],
        ['pause', 1600],
      ],
    },
    { '5k': '26:40' },
  ],
  [
    '10 km in one sample',
    { distanceM: 10_000, durationSec: 3000, samples: { distance: [[0, 3000, 10_000]] } },
    { '10k': '50:00' },
  ],
  ['20 km on a bicycle at 25 km/h', even(20_000, 2880), {}],
  ['a typing error', { distanceM: 1000, durationSec: 100 }, {}],
  [
    'a run whose pause was not recorded, and which has no splits',
    { durationSec: 1400, elapsedSec: 1500, samples: { distance: steady(0, 1500) } },
    { '1k': '5:00', mile: '8:03', '5k': '25:00' },
  ],
  [
    'a marathon',
    even(42_195, 12_658.5),
    { '1k': '5:00', mile: '8:03', '5k': '25:00', '10k': '50:00', half: '1:45:29', full: '3:30:59' },
  ],
])('%s', async (_, fields, efforts) => {
  expect(await effortsIn(fields)).toEqual(efforts);
});

test('property: an effort equals a brute-force search', () => {
  const stretch = fc.record({
    metres: fc.integer({ min: 1, max: 99 }),
    secPerM: fc.integer({ min: 2, max: 9 }).map((tenths) => tenths / 10),
    stop: fc.constantFrom(null, null, null, null, 'pause', 'still', 'pauseWithin'),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(stretch, { minLength: 40, maxLength: 130, size: 'max' }), async (stretches) => {
      // When each metre is first reached, and last left.
      const [reached, left] = [[0], [0]];
      const fields = { durationSec: 0, events: [], samples: { distance: [] } };
      let atSec = 0;
      function halt(isPause) {
        if (isPause) fields.events.push(['pause', atSec], ['resume', atSec + 20]);
        else fields.durationSec += 20;
        left[left.length - 1] = atSec += 20;
      }
      // A pause at either end would be a wait.
      const end = { metres: 60, secPerM: 0.5, stop: null };
      for (const { metres, secPerM, stop } of [end, ...stretches, end]) {
        const fromSec = atSec;
        for (let metre = 1; metre <= metres; metre++) {
          atSec = Math.round((atSec + secPerM) * 10) / 10;
          reached.push(atSec);
          left.push(atSec);
          if (stop === 'pauseWithin' && metre === metres >> 1) halt(true);
        }
        fields.samples.distance.push([fromSec, atSec, metres]);
        fields.durationSec += metres * secPerM;
        if (stop === 'pause' || stop === 'still') halt(stop === 'pause');
      }
      const distanceM = reached.length - 1;
      fc.pre(distanceM >= 1000);
      const { detail } = await openOnly(run({ ...fields, distanceM, elapsedSec: atSec }));
      const { effortsSec } = detail.run.summary;
      for (const [key, lengthM] of [
        ['1k', 1000],
        ['5k', 5000],
      ].filter(([, lengthM]) => lengthM <= distanceM)) {
        expect(effortsSec[key]).toBeCloseTo(
          Math.min(...reached.slice(lengthM).map((endSec, from) => endSec - left[from])),
          1,
        );
      }
    }),
  );
});
