import type { Units } from '../../interfaces/settings';
import type { Metric } from '../../interfaces/trends';
import { clockMeasure, lengthMeasure, measure, paceMeasure, type Measure } from './measures';
import { METRES_PER_FOOT, secPerUnit } from './units';

export interface MetricFormat {
  readonly name: string;
  /** One or two sentences, for the info button. */
  readonly meaning: string;
  readonly measureOf: (value: number, units: Units) => Measure;
  /** From the stored unit to the one shown. */
  readonly factorOf?: (units: Units) => number;
  /** A time, which reads as minutes and seconds, and is drawn with the fastest on top. */
  readonly isTime?: boolean;
  /** The words for a rise and for a fall. */
  readonly directions: readonly [string, string];
}

const HIGHER = ['higher', 'lower'] as const;
const LONGER = ['longer', 'shorter'] as const;
const SLOWER = ['slower', 'faster'] as const;

const asPace = {
  measureOf: paceMeasure,
  factorOf: (units: Units) => secPerUnit(1, units),
  isTime: true,
  directions: SLOWER,
};
const asLength = {
  measureOf: (lengthM: number, units: Units) => lengthMeasure(lengthM, units),
  factorOf: (units: Units) => (units === 'km' ? 1 : 1 / METRES_PER_FOOT),
};
const inUnit = (unit: string, decimals = 0) => ({
  measureOf: (value: number) => measure(value, unit, decimals),
  directions: HIGHER,
});

export const METRICS: Record<Metric, MetricFormat> = {
  pace: {
    ...asPace,
    name: 'Pace',
    meaning: 'Each dot is a run, and the line is their smoothed trend. Faster is higher.',
  },
  adjustedPace: {
    ...asPace,
    name: 'Length-adjusted pace',
    meaning: 'The pace of each run as if it were 10 km long, by Riegel’s formula, so that short and long runs compare.',
  },
  heartRate: {
    ...inUnit('bpm'),
    name: 'Average heart rate',
    meaning: 'Each run’s average. It rises with effort and heat, so read it together with pace.',
  },
  fitness: {
    ...asPace,
    name: 'Fitness',
    meaning:
      'Your pace at your usual heart rate, from the minutes of even, level running in each run’s first hour. Intervals, and runs straight after another, are left out. The latest third of the runs is compared with the earliest, and a change within chance is “about the same”.',
  },
  vo2max: {
    ...inUnit('ml/kg/min', 1),
    name: 'VO₂max',
    meaning: 'Your watch’s estimate of how much oxygen you can use at full effort. It rises slowly as you get fitter.',
  },
  restingHr: {
    ...inUnit('bpm'),
    name: 'Resting heart rate',
    meaning: 'Your pulse at rest. It tends to fall as you get fitter, and to rise when you are tired or ill.',
  },
  cadence: { ...inUnit('spm'), name: 'Cadence', meaning: 'Steps per minute, counting both feet. It rises with speed.' },
  strideLength: {
    ...asLength,
    directions: LONGER,
    name: 'Stride length',
    meaning: 'The ground that one step covers. Together with cadence it makes your speed.',
  },
  groundContact: {
    ...inUnit('ms'),
    directions: LONGER,
    name: 'Ground contact time',
    meaning: 'How long each foot stays on the ground. It gets shorter as you run faster.',
  },
  power: {
    ...inUnit('W'),
    name: 'Power',
    meaning: 'Your watch’s estimate of the work that you do. Unlike pace, it allows for hills.',
  },
  altitude: {
    ...asLength,
    measureOf: (heightM, units) => lengthMeasure(heightM, units, 0),
    directions: HIGHER,
    name: 'Height',
    meaning: 'Above sea level.',
  },
  time: {
    name: 'Best time',
    meaning: 'Each dot is a run that beat the dots before it. Faster is higher.',
    measureOf: clockMeasure,
    isTime: true,
    directions: SLOWER,
  },
};
