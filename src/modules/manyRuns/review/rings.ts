import type { Rings, RingTick } from '../../../interfaces/review';
import type { Run } from '../../../interfaces/run';
import { yearOf } from '../../basics/calendar/days';
import { DISTANCES_M } from '../../oneRun/efforts/distances';
import { comparablePaceOf } from '../../oneRun/workout/pace';
import { mayEnter, onlyFor } from '../counting/standing';
import { dateIndexOf } from '../volume/years';

const SHADES = 5;
/** A run this long among the runner's own fills its ring, so that one ultra does not shrink the rest. */
const FULL_LENGTH_QUANTILE = 0.97;
const LEAST_LENGTH = 0.12;
const LOCKED_LENGTH = 0.45;
/** A watch may measure a marathon a little short. */
const MARATHON_M = DISTANCES_M.full * 0.99;

export interface RingSources {
  readonly visible: readonly Run[];
  /** Only their dates are used. */
  readonly locked: readonly Pick<Run, 'day'>[];
}

const quantileOf = (sorted: Float64Array, share: number) => sorted[Math.floor((sorted.length - 1) * share)];

/** Lengths and shades are among the runs that are drawn. */
export function ringsOf({ visible, locked }: RingSources): Rings {
  const years = [...new Set([...visible, ...locked].map(({ day }) => yearOf(day)))].sort((a, b) => a - b);
  const fullM = quantileOf(
    Float64Array.from(onlyFor('trends', visible), (run) => run.distanceM).sort(),
    FULL_LENGTH_QUANTILE,
  );
  const paces = visible.map((run) => (mayEnter(run, 'trends') ? comparablePaceOf(run) : null));
  const sortedPaces = Float64Array.from(paces.filter((pace) => pace !== null)).sort();
  const limits = Array.from({ length: SHADES - 1 }, (_, shade) => quantileOf(sortedPaces, (shade + 1) / SHADES));
  const ringOf = (day: string) => years.indexOf(yearOf(day));

  const ticks = visible.map((run, index): RingTick => {
    const isMarathon = run.distanceM >= MARATHON_M && mayEnter(run, 'records');
    const pace = paces[index];
    const shade = pace === null ? 0 : limits.filter((limit) => pace <= limit).length;
    return {
      run,
      ring: ringOf(run.day),
      turn: (dateIndexOf(run.day) + run.startMinute / 1440) / 366,
      length: isMarathon ? 1 : Math.max(LEAST_LENGTH, Math.min(1, run.distanceM / (fullM ?? run.distanceM)) * 0.88),
      look: isMarathon ? 'marathon' : shade,
    };
  });
  for (const { day } of locked)
    ticks.push({ ring: ringOf(day), turn: (dateIndexOf(day) + 0.5) / 366, length: LOCKED_LENGTH, look: 'locked' });
  return { years, ticks };
}
