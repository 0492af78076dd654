import type { Metric } from '../interfaces/trends';

const scales = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { sm: 4, md: 10, lg: 16 },
  touchTarget: 44,
  type: {
    hero: { fontSize: 52, fontWeight: '800', letterSpacing: -1.5 },
    largeTitle: { fontSize: 32, fontWeight: '700' },
    figure: { fontSize: 28, fontWeight: '700' },
    title: { fontSize: 22, fontWeight: '700' },
    headline: { fontSize: 17, fontWeight: '600' },
    body: { fontSize: 17, fontWeight: '400' },
    callout: { fontSize: 15, fontWeight: '400' },
    caption: { fontSize: 13, fontWeight: '400' },
    axis: { fontSize: 11, fontWeight: '400' },
  },
} as const;

const lightColors = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#E9E9EE',
  inset: '#F4F4F8',
  raised: '#FFFFFF',
  separator: '#DCDCE1',
  text: '#111114',
  secondary: '#62626A',
  accent: '#B04F00',
  onAccent: '#FFFFFF',
  accentWash: '#FFEFDE',
  error: '#C4162A',
  veil: '#00000066',
  /** Lines and cells that stand back. */
  muted: '#C3C3CA',

  // One hue for each metric, each dark enough for text.
  distance: '#0A66CC',
  pace: '#007A78',
  heartRate: '#D11A4F',
  fitness: '#8438C9',
  vo2max: '#1B7F35',
  restingHr: '#B5279E',
  cadence: '#4B49D1',
  strideLength: '#00739E',
  groundContact: '#8A5A2B',
  power: '#6B7500',
  best: '#8F6400',
  brick: '#6FAEF0',
  longBrick: '#084C99',
  onBrick: '#FFFFFF',
  /** For drawings, where `best` is too dark to read as gold. */
  gold: '#D99A00',
  altitude: '#5C6B73',

  /** Below Z1, then Z1 to Z5. */
  zones: ['#AEAEB5', '#3B8EEA', '#1FB5A8', '#E5B800', '#F57C14', '#DC1F35'],
  /** From the least to the most. */
  distanceShades: ['#B3D4F7', '#6FAEF0', '#2B7FDE', '#084C99'],
  /** From the slowest to the fastest. */
  paceShades: ['#9DB5D1', '#68A8D0', '#27A6C4', '#00A8A0', '#00A36C'],
};

const darkColors: typeof lightColors = {
  background: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2F',
  inset: '#29292C',
  raised: '#56565B',
  separator: '#38383B',
  text: '#F5F5F7',
  secondary: '#A2A2AA',
  accent: '#FF9A3D',
  onAccent: '#1A0900',
  accentWash: '#33190C',
  error: '#FF7B80',
  veil: '#000000A6',
  muted: '#5A5A60',

  distance: '#55A8FF',
  pace: '#3DD6CD',
  heartRate: '#FF6488',
  fitness: '#C592FF',
  vo2max: '#55D673',
  restingHr: '#F583E0',
  cadence: '#9C9BFF',
  strideLength: '#5CCBF5',
  groundContact: '#D9A873',
  power: '#C6D64A',
  best: '#FFCB45',
  brick: '#6FB4FA',
  longBrick: '#1C62B5',
  onBrick: '#FFFFFF',
  gold: '#FFCB45',
  altitude: '#A9B8C0',

  zones: ['#76767D', '#4D9FFF', '#2CCFC0', '#F5CE29', '#FF9029', '#FF3B4E'],
  distanceShades: ['#1B4573', '#2268B5', '#3F97F5', '#A3D0FF'],
  paceShades: ['#2C5C94', '#2384B8', '#22B4CE', '#3DE0D0', '#8CFFC4'],
};

export const lightTheme = { ...scales, colors: lightColors };
export const darkTheme = { ...scales, colors: darkColors };

export type Theme = typeof lightTheme;

/** The name of a single colour. */
export type Tone = {
  [Name in keyof Theme['colors']]: Theme['colors'][Name] extends string ? Name : never;
}[keyof Theme['colors']];

export const toneOf = (metric: Metric): Tone =>
  metric === 'adjustedPace' ? 'pace' : metric === 'time' ? 'best' : metric;

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {
    colors: Theme['colors'];
  }
}
