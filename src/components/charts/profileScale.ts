import { clamp } from 'ramda';
import type { Profile } from '../../interfaces/details';
import type { Units } from '../../interfaces/settings';
import { formatShortNumber } from '../../modules/format/numbers';
import { inUnits } from '../../modules/format/units';
import { t } from '../../modules/format/words';
import type { Tone } from '../theme';
import { mostLabelsIn, type Tick } from './Axes';
import { axisTicks, MARGIN } from './axis';
import { valueScale } from './valueScale';

const PLOT_HEIGHT = 90;
const PLOT_GAP = 26;

/** Steps that read well on an axis of minutes. */
const MINUTE_STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720, 1440];

type Band = Omit<Parameters<typeof valueScale>[2], 'metric'>;

/** One line of the chart, with a value for each step. */
export interface ProfilePlot extends ReturnType<typeof valueScale> {
  readonly tone: Tone;
  readonly values: readonly (number | null)[];
}

function plotsOf({ steps, paces }: Profile, units: Units): ProfilePlot[] {
  const plots: ProfilePlot[] = [];
  const nextBand = (): Band => {
    const top = MARGIN.top + plots.length * (PLOT_HEIGHT + PLOT_GAP);
    return { units, top, bottom: top + PLOT_HEIGHT, mostSections: 3 };
  };
  if (paces) {
    const scale = valueScale(paces.fastestSecPerKm, paces.slowestSecPerKm, { metric: 'pace', ...nextBand() });
    plots.push({ ...scale, tone: 'pace', values: steps.map((step) => step.paceSecPerKm) });
  }
  const bpms = steps.flatMap(({ bpm }) => bpm ?? []);
  if (bpms.length > 0) {
    const scale = valueScale(Math.min(...bpms), Math.max(...bpms), { metric: 'heartRate', ...nextBand() });
    plots.push({ ...scale, tone: 'heartRate', values: steps.map(({ bpm }) => bpm) });
  }
  const altitudesM = steps.flatMap(({ altitudeM }) => altitudeM ?? []);
  if (altitudesM.length > 0) {
    const scale = valueScale(Math.min(...altitudesM), Math.max(...altitudesM), { metric: 'altitude', ...nextBand() });
    plots.push({ ...scale, tone: 'altitude', values: steps.map(({ altitudeM }) => altitudeM) });
  }
  return plots;
}

/** The labels of the axis, each with its share of the way. */
function marksOf({ axis, steps }: Profile, units: Units, most: number): { share: number; label: string }[] {
  const { endM, endMs } = steps[steps.length - 1];
  const total = axis === 'time' ? endMs / 60_000 : inUnits(endM ?? 0, units);
  const labelOf = (mark: number) => `${formatShortNumber(mark, 2)} ${axis === 'time' ? t('min') : units}`;
  return axisTicks(0, total, axis === 'time' ? MINUTE_STEPS : undefined, most)
    .filter((mark) => mark <= total)
    .map((mark) => ({ share: mark / total, label: labelOf(mark) }));
}

/** Where a profile's steps and values fall in a chart of the given width. */
export function profileScale(profile: Profile, units: Units, width: number) {
  const count = profile.steps.length;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const x = (share: number) => MARGIN.left + share * plotWidth;
  const plots = plotsOf(profile, units);
  return {
    width,
    plots,
    height: MARGIN.top + plots.length * (PLOT_HEIGHT + PLOT_GAP) - PLOT_GAP + MARGIN.bottom,
    across: marksOf(profile, units, mostLabelsIn(width)).map(({ share, label }): Tick => ({ at: x(share), label })),
    reps: profile.reps.map(({ startMs, endMs }) =>
      [startMs, endMs].map((atMs) => x(atMs / profile.steps[count - 1].endMs)),
    ),
    xOf: (index: number) => x((index + 0.5) / count),
    indexAt: (left: number) => clamp(0, count - 1, Math.floor(((left - MARGIN.left) / plotWidth) * count)),
  };
}

export type ProfileScale = ReturnType<typeof profileScale>;
