import { createHash } from 'node:crypto';
import { condense } from '../../../../history/condense';
import { generateHistory } from '../../../../history/generatedHistory';
import { CUT_TAILS, withTail } from '../../../../history/tails';
import {
  along,
  DAY,
  daysAgo,
  even,
  legs,
  NOW,
  readings,
  SESSION,
  spans,
  square,
  trackOver,
} from '../../../../tests/support/builders';
import { cachePath, inFile, install, launch, outwaitArrivals, summariesOf } from '../../../../tests/support/phone';
import { SUMMARY_VERSION } from './summarise';

/** When this fails, raise SUMMARY_VERSION and add its line. Never change a line that is there. */
const OUTPUT_BY_VERSION = {
  1: '78f2f7f2a4d4c85a',
  2: 'e06418ea98c39c29',
  3: 'e2a1257356a8354e',
  4: 'bc9101076611c00f',
  5: 'eb2f03880fa62a39',
  6: '3ad47fb2b24f6f25',
  7: '7cb77597e6fb1476',
  8: '6038d69c58235352',
};

const wave = (base, size) => (atSec) => base + size * ((atSec % 400) / 400);
const samples = {
  distance: spans(0, 1800, 3, wave(8, 4)),
  heartRate: readings(0, 1800, 5, wave(130, 45)),
  steps: spans(0, 1800, 10, wave(28, 3)),
  power: readings(0, 1800, 5, wave(220, 60)),
};
const PAUSE = {
  elapsedSec: 1900,
  events: [
    ['pause', 700],
    ['resume', 800],
  ],
};

test('the summary’s output does not change without its version', async () => {
  const fields = [
    { durationSec: 1800, distanceM: 5900, samples },
    { durationSec: 1800, distanceM: 5600, samples, ...PAUSE },
    { durationSec: 1800, distanceM: 6300, samples: { distance: [...samples.distance, [900, 903, 400]] } },
    {
      durationSec: 1800,
      distanceM: 5900,
      samples: { distance: samples.distance.slice(60), heartRate: readings(0, 1800, 120, 150) },
    },
    { samples: { heartRate: [[9, 9, 62]] }, distanceM: 4950 },
    along(square()),
    { ...along(square(1, -1, 5400)), ...PAUSE, elapsedSec: 6580 },
    even(42_100, 12_000),
    { ...legs(...SESSION).fields, route: trackOver(SESSION, (atM) => 400 + 9 * Math.sin(atM / 700)) },
  ];
  const entries = fields.map((each, age) => daysAgo(age + 5, each));
  const { app } = await install(
    [...entries, condense(daysAgo(20, fields[0])), withTail(daysAgo(21, fields[0]), CUT_TAILS['a drive in traffic'])],
    { hasStatistics: false },
  );
  // The last digits of a sum or a cosine may differ between machines.
  const output = JSON.stringify(
    summariesOf(app).map(([, summary]) => summary),
    (_, value) => (typeof value === 'number' ? value.toFixed(2) : value),
  );
  expect(createHash('sha256').update(output).digest('hex').slice(0, 16)).toBe(OUTPUT_BY_VERSION[SUMMARY_VERSION]);
});

test('a new version is made from the stored detail, without Health', async () => {
  const { phone, app: first } = await install(generateHistory({ runs: 50, endMs: NOW - 9 * DAY }).entries, {
    unlocked: true,
  });
  await outwaitArrivals(phone, first);
  const before = summariesOf(first);
  await first.stop();
  inFile(cachePath(phone), "UPDATE summaries SET version = 0, content = '{}'");
  const asked = [];
  phone.health.beforeQuery = (query, uuid) => void (uuid && asked.push(query));
  expect([summariesOf(await launch(phone)), asked]).toEqual([before, []]);
});
