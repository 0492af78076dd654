import { run, spans } from '../../../../tests/support/builders';
import { openOnly, splitTimes } from '../../../../tests/support/phone';

const AROUND_PAUSE = [...spans(0, 450, 3, 10), ...spans(570, 1020, 3, 10)];
const PAUSE = [
  ['pause', 450],
  ['resume', 570],
];
const MOTION_PAUSE = [
  ['motionPaused', 450],
  ['motionResumed', 570],
];

async function splitsOf3km({ distance = AROUND_PAUSE, ...fields }) {
  const entry = run({ distanceM: 3000, durationSec: 900, elapsedSec: 1020, samples: { distance }, ...fields });
  return splitTimes((await openOnly(entry)).detail);
}

test.each([
  ['a 120 s pause at 1.5 km', { events: PAUSE }],
  [
    'repeated events',
    {
      events: [
        ['resume', 9],
        ['pause', 450],
        ['pause', 500],
        ['resume', 570],
        ['resume', 600],
      ],
    },
  ],
  ['events out of order', { events: [...PAUSE].reverse() }],
  [
    'a resume and a pause at one instant',
    {
      events: [
        ['pause', 450],
        ['pause', 500],
        ['resume', 500],
        ['resume', 570],
      ],
    },
  ],
  ['a last pause that ends with the workout', { events: [...PAUSE, ['pause', 1020]], elapsedSec: 1500 }],
  ['a motion pause that the duration leaves out', { events: MOTION_PAUSE }],
  ['a motion pause inside a manual one', { events: [...PAUSE, ['motionPaused', 460], ['motionResumed', 500]] }],
  [
    'a sample that spans the pause',
    { events: PAUSE, distance: [...spans(0, 420, 3, 10), [420, 600, 200], ...spans(600, 1020, 3, 10)] },
  ],
  ['walking during the pause', { events: PAUSE, distance: [...AROUND_PAUSE, ...spans(450, 570, 3, 4)] }],
])('3 km at 5:00/km with %s', async (_, fields) => {
  expect(await splitsOf3km(fields)).toEqual([300, 300, 300]);
});

test('a motion pause counts as moving when the duration includes it', async () => {
  expect(await splitsOf3km({ events: MOTION_PAUSE, durationSec: 1020 })).toEqual([300, 420, 300]);
});
