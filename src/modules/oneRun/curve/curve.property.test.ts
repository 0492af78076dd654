import * as fc from 'fast-check';
import { clamp, range, sum } from 'ramda';
import { run, spans } from '../../../../tests/support/builders';
import { openOnly } from '../../../../tests/support/phone';

const STEP_SEC = 4;
const STEPS_PER_BLOCK = 15;

/** A known run is blocks of a minute, each at its own speed. A few of them are recorded with a fault. */
const block = fc.record({
  speed: fc.integer({ min: 28, max: 40 }).map((tenths) => tenths / 10),
  fault: fc.oneof(
    { weight: 9, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom('jump', 'hole', 'burst', 'pause') },
  ),
  size: fc.integer({ min: 90, max: 400 }),
});

/** Nothing can tell a pause from a hole that touches it, or from one at the run's ends, so faults stand apart. */
const apart = (blocks) =>
  blocks.map((each, index) =>
    blocks[index - 1]?.fault === null && index < blocks.length - 1 ? each : { ...each, fault: null },
  );

const plan = fc.record({
  blocks: fc.array(block, { minLength: 30, maxLength: 60, size: 'max' }).map(apart),
  totalHoldsJumps: fc.boolean(),
});

function record({ blocks, totalHoldsJumps }) {
  const distance = [];
  let atSec = 0;
  let distanceM = 0;
  blocks.forEach(({ speed, fault, size }) => {
    if (fault === 'pause') atSec += size;
    const steps = spans(atSec, atSec + 60, STEP_SEC, speed * STEP_SEC);
    if (fault === 'burst')
      distance.push(...range(1, 6).map((part) => [atSec + part * 12 - 1, atSec + part * 12, speed * 12]));
    else if (fault !== 'hole') distance.push(...steps);
    if (fault === 'jump') distance.push([atSec + 20, atSec + 20, size]);
    distanceM += speed * STEP_SEC * STEPS_PER_BLOCK + (fault === 'jump' && totalHoldsJumps ? size : 0);
    atSec += 60;
  });
  return { distanceM, durationSec: blocks.length * 60, elapsedSec: atSec, distance };
}

/** The moving time at which the known run passes a distance. */
function trueSecAt(blocks, atM) {
  let leftM = atM;
  let sec = 0;
  for (const { speed } of blocks) {
    const coveredM = clamp(0, speed * 60, leftM);
    sec += coveredM / speed;
    leftM -= coveredM;
  }
  return sec;
}

const inThirds = ([fromSec, toSec, metres]) =>
  range(0, 3).map((part) => [
    fromSec + ((toSec - fromSec) * part) / 3,
    fromSec + ((toSec - fromSec) * (part + 1)) / 3,
    metres / 3,
  ]);

async function figuresOf({ distance, ...fields }) {
  const { detail } = await openOnly(run({ ...fields, samples: { distance } }));
  return { splits: detail.splits.splits, ...detail.run.summary };
}

test('property: jumps, holes, bursts and unmarked pauses leave every figure true, or marked', () =>
  fc.assert(
    fc.asyncProperty(plan, async (known) => {
      const { blocks } = known;
      const holes = blocks.filter(({ fault }) => fault === 'hole').length;
      fc.pre(holes <= blocks.length / 10);
      const recorded = record(known);
      const { splits, effortsSec, estimatedEfforts } = await figuresOf(recorded);
      const whole = splits.filter(({ distanceM }) => distanceM === 1000);

      whole.forEach(({ durationSec, isEstimate }, km) => {
        const trueSec = trueSecAt(blocks, (km + 1) * 1000) - trueSecAt(blocks, km * 1000);
        if (!isEstimate) expect(Math.abs(durationSec / trueSec - 1)).toBeLessThan(0.02);
      });

      if (recorded.elapsedSec === recorded.durationSec) {
        expect(Math.min(...whole.map(({ durationSec }) => durationSec))).toBeGreaterThan(effortsSec['1k'] - 0.001);
        const starts = range(0, Math.floor(sum(blocks.map(({ speed }) => speed * 6))) - 99);
        const trueSec = Math.min(...starts.map((at) => trueSecAt(blocks, at * 10 + 1000) - trueSecAt(blocks, at * 10)));
        const error = effortsSec['1k'] / trueSec - 1;
        // A hole may hide a faster kilometre than any that was measured.
        if (!estimatedEfforts.includes('1k')) expect(holes > 0 ? -error : Math.abs(error)).toBeLessThan(0.02);
      }

      // Equal samples without a span would be repeats, so a jump's thirds lie 1 ms apart.
      const finer = recorded.distance.flatMap((sample) =>
        inThirds(sample[0] === sample[1] ? [sample[0], sample[0] + 0.003, sample[2]] : sample),
      );
      const again = await figuresOf({ ...recorded, distance: finer });
      expect(again.splits.map(({ durationSec }) => durationSec)).toEqual(
        splits.map(({ durationSec }) => expect.closeTo(durationSec, 0)),
      );
      expect(again.effortsSec['1k']).toBeCloseTo(effortsSec['1k'], 0);
    }),
  ));
