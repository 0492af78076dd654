import { median, range, sortBy } from 'ramda';
import { seededRandom } from '../../history/random';
import { dayNumberOf } from '../../src/modules/basics/calendar/days';
import { pointsOfDays, trendOf } from '../../src/modules/manyRuns/trends/trend';
import { measured, reportOf } from './support';

jest.setTimeout(300_000);

const figuresOf = (name) =>
  reportOf(name)
    .runs.filter(({ metresPerBeat }) => metresPerBeat !== null)
    .reverse();

/** Each run's figure against the median of at least 3 others within 14 days. */
function scatterOf(runs) {
  const offShares = runs.flatMap((run) => {
    const near = runs.filter((other) => other !== run && Math.abs(dayNumberOf(other.day) - dayNumberOf(run.day)) <= 14);
    return near.length < 3 ? [] : [Math.abs(run.metresPerBeat / median(near.map((other) => other.metresPerBeat)) - 1)];
  });
  offShares.sort((a, b) => a - b);
  return { runs: offShares.length, percentile90: offShares[Math.ceil(offShares.length * 0.9) - 1] };
}

describe.each([
  ['fit-trails', 30],
  ['watch-nrc-history', 190],
])('the fitness figure of %s', (name, leastRuns) => {
  test(`scatters by at most 10 %, on at least ${leastRuns} runs`, () => {
    const { runs, percentile90 } = measured(`${name} fitness`, scatterOf(figuresOf(name)));
    expect(runs).toBeGreaterThanOrEqual(leastRuns);
    expect(percentile90).toBeLessThanOrEqual(0.1);
  });

  test('shuffled in time by 200 seeds, shows a change in at most one of ten', () => {
    const runs = figuresOf(name);
    const { bpm } = reportOf(name).fitness;
    const changed = range(0, 200).filter((seed) => {
      const random = seededRandom(seed);
      const shuffled = sortBy(
        ([key]) => key,
        runs.map((run) => [random(), 60_000 / (run.metresPerBeat * bpm)]),
      );
      const points = pointsOfDays(shuffled.map(([, value], index) => ({ day: runs[index].day, value })));
      return trendOf(points, 'all', { today: runs.at(-1).day, comeback: null }).verdict?.kind === 'change';
    });
    expect(measured(`${name} shuffles with a change`, changed.length)).toBeLessThanOrEqual(20);
  });
});
