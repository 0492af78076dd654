import type { Units } from '../../interfaces/settings';
import type { Metric } from '../../interfaces/trends';
import { clockMeasure, lengthMeasure, measure, paceGapMeasure, paceMeasure, type Measure } from './measures';
import { METRES_PER_FOOT, secPerUnit } from './units';
import { t } from './words';

export interface MetricFormat {
  readonly name: () => string;
  /** One or two sentences, for the info button. */
  readonly meaning: () => string;
  readonly measureOf: (value: number, units: Units) => Measure;
  /** Of a difference, where that reads otherwise. */
  readonly gapOf?: (value: number, units: Units) => Measure;
  /** From the stored unit to the one shown. */
  readonly factorOf?: (units: Units) => number;
  /** As shown. */
  readonly decimals?: number;
  /** A time, which reads as minutes and seconds, and is drawn with the fastest on top. */
  readonly isTime?: boolean;
  /** "3 bpm higher". */
  readonly sayChange: (gap: string, isRise: boolean) => string;
}

const higher = (gap: string, isRise: boolean) => (isRise ? t('{gap} higher', { gap }) : t('{gap} lower', { gap }));
const longer = (gap: string, isRise: boolean) => (isRise ? t('{gap} longer', { gap }) : t('{gap} shorter', { gap }));
const slower = (gap: string, isRise: boolean) => (isRise ? t('{gap} slower', { gap }) : t('{gap} faster', { gap }));

const asPace = {
  measureOf: paceMeasure,
  gapOf: paceGapMeasure,
  factorOf: (units: Units) => secPerUnit(1, units),
  isTime: true,
  sayChange: slower,
};
const asLength = {
  decimals: 2,
  measureOf: (lengthM: number, units: Units) => lengthMeasure(lengthM, units),
  factorOf: (units: Units) => (units === 'km' ? 1 : 1 / METRES_PER_FOOT),
};
const inUnit = (unit: () => string, decimals = 0) => ({
  measureOf: (value: number) => measure(value, unit(), decimals),
  decimals,
  sayChange: higher,
});

export const METRICS: Record<Metric, MetricFormat> = {
  pace: {
    ...asPace,
    name: () => t('Pace'),
    meaning: () =>
      t(
        'Each dot is a run, and faster is higher. The two bars are the typical run of the first and the latest weeks. Under 2% apart is steady, and more is a change only if chance can’t explain it.',
      ),
  },
  adjustedPace: {
    ...asPace,
    name: () => t('Length-adjusted pace'),
    meaning: () =>
      t('The pace of each run as if it were 10 km long, by Riegel’s formula, so that short and long runs compare.'),
  },
  heartRate: {
    ...inUnit(() => t('bpm')),
    name: () => t('Average heart rate'),
    meaning: () => t('Each run’s average. It rises with effort and heat, so read it together with pace.'),
  },
  fitness: {
    ...asPace,
    name: () => t('Fitness'),
    meaning: () =>
      t(
        'Your pace at your usual heart rate, from the minutes of even, level running in each run’s first hour. Intervals, and runs straight after another, are left out. The two bars are the first and the latest weeks. Under 2% apart is steady, and more is a change only if chance can’t explain it.',
      ),
  },
  vo2max: {
    ...inUnit(() => t('ml/kg/min'), 1),
    name: () => t('VO₂max'),
    meaning: () =>
      t('Your watch’s estimate of how much oxygen you can use at full effort. It rises slowly as you get fitter.'),
  },
  restingHr: {
    ...inUnit(() => t('bpm')),
    name: () => t('Resting heart rate'),
    meaning: () => t('Your pulse at rest. It tends to fall as you get fitter, and to rise when you are tired or ill.'),
  },
  cadence: {
    ...inUnit(() => t('spm')),
    name: () => t('Cadence'),
    meaning: () => t('Steps per minute, counting both feet. It rises with speed.'),
  },
  strideLength: {
    ...asLength,
    sayChange: longer,
    name: () => t('Stride length'),
    meaning: () => t('The ground that one step covers. Together with cadence it makes your speed.'),
  },
  groundContact: {
    ...inUnit(() => t('ms')),
    sayChange: longer,
    name: () => t('Ground contact time'),
    meaning: () => t('How long each foot stays on the ground. It gets shorter as you run faster.'),
  },
  power: {
    ...inUnit(() => t('W')),
    name: () => t('Power'),
    meaning: () => t('Your watch’s estimate of the work that you do. Unlike pace, it allows for hills.'),
  },
  altitude: {
    ...asLength,
    measureOf: (heightM, units) => lengthMeasure(heightM, units, 0),
    sayChange: higher,
    name: () => t('Height'),
    meaning: () => t('Above sea level.'),
  },
  time: {
    name: () => t('Best time'),
    meaning: () => t('Each dot is a run that beat the dots before it. Faster is higher.'),
    measureOf: clockMeasure,
    isTime: true,
    sayChange: slower,
  },
};
