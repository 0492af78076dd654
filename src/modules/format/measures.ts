import type { Units } from '../../interfaces/settings';
import { formatNumber, formatShortNumber } from './numbers';
import { inUnits, METRES_PER_FOOT, secPerUnit } from './units';
import { t } from './words';

/** A figure in parts, so that its units can be set smaller: 163 h 7 min. */
export type Measure = readonly { readonly value: string; readonly unit?: string }[];

export const MISSING = '–';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Beneath a figure. */
export const runsLabel = (count: number): string => t('{count, plural, one {Run} other {Runs}}', { count });

export const formatRuns = (count: number): string => t('{count, plural, one {# run} other {# runs}}', { count });

/** 5:00, or 1:05:00 from an hour on. */
export function formatClock(durationSec: number): string {
  const seconds = Math.round(durationSec);
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(seconds % 60)}`;
}

export const formatPace = (secPerKm: number, units: Units): string => formatClock(secPerUnit(secPerKm, units));

export const formatPercent = (percent: number): string => t('{percent, number}%', { percent });

export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0 ? t('under 1%') : formatPercent(percent);
}

export const measure = (value: number | null, unit?: string, decimals = 0): Measure =>
  value === null ? [{ value: MISSING }] : [{ value: formatNumber(value, decimals), unit }];

export const distanceMeasure = (distanceM: number, units: Units, decimals = 2): Measure =>
  measure(inUnits(distanceM, units), units, decimals);

export const bpmMeasure = (bpm: number | null): Measure => measure(bpm, t('bpm'));

export const clockMeasure = (durationSec: number): Measure => [{ value: formatClock(durationSec) }];

export const paceMeasure = (secPerKm: number | null, units: Units): Measure =>
  secPerKm === null ? measure(null) : [{ value: formatPace(secPerKm, units), unit: `/${units}` }];

/** In metres or feet. */
export const lengthMeasure = (lengthM: number, units: Units, decimals = 2): Measure =>
  units === 'km' ? measure(lengthM, 'm', decimals) : measure(lengthM / METRES_PER_FOOT, 'ft', decimals);

/** A long time, to the minute. */
export function timeMeasure(durationSec: number): Measure {
  if (durationSec > 0 && Math.round(durationSec) < 60) return measure(durationSec, t('s'));
  const minutes = Math.round(durationSec / 60);
  return [...(minutes >= 60 ? measure(Math.floor(minutes / 60), t('h')) : []), ...measure(minutes % 60, t('min'))];
}

/** From ten hours on, to the hour. */
export const roundTimeMeasure = (durationSec: number): Measure =>
  durationSec < 10 * 3600 ? timeMeasure(durationSec) : measure(durationSec / 3600, t('h'));

/** "/km", and a unit in Japanese. */
const JOINED_UNIT = /^[/\u3040-\u9fff]/;

function partText({ value, unit }: Measure[number]): string {
  if (!unit || !value) return unit ?? value;
  return JOINED_UNIT.test(unit) ? value + unit : `${value} ${unit}`;
}

export const measureText = (parts: Measure): string => parts.map(partText).join(' ');

export const paceText = (secPerKm: number | null, units: Units): string => measureText(paceMeasure(secPerKm, units));

export const formatDistance = (distanceM: number, units: Units, decimals = 2): string =>
  measureText(distanceMeasure(distanceM, units, decimals));

/** It has rounded to nothing. */
export const isZero = (parts: Measure): boolean => parts.every(({ value }) => !/[1-9]/.test(value));

const FIGURE = '\uFFFC';

/** A figure within a message, whose other words are set as small as its unit: 39 km ahead. */
export function inWords(parts: Measure, say: (figure: string) => string): Measure {
  const [before, after] = say(FIGURE).split(FIGURE);
  const last = parts[parts.length - 1];
  const ending = { ...last, unit: `${last.unit ?? ''}${after}`.trim() };
  return [...(before ? [{ value: '', unit: before.trim() }] : []), ...parts.slice(0, -1), ending];
}

/** To a tenth, without a zero there: 10 km, 7.4 km. */
export const formatRoundDistance = (distanceM: number, units: Units): string =>
  `${formatShortNumber(inUnits(distanceM, units), 1)} ${units}`;

/** How far two paces are apart: 14 s/km, or 1:05/km. */
export function paceGapMeasure(secPerKm: number, units: Units): Measure {
  const gapSec = Math.round(secPerUnit(Math.abs(secPerKm), units));
  return gapSec < 60 ? measure(gapSec, t('s/{units}', { units })) : paceMeasure(Math.abs(secPerKm), units);
}

export const formatPaceGap = (secPerKm: number, units: Units): string => measureText(paceGapMeasure(secPerKm, units));

export const spokenPace = (pace: string, units: Units): string =>
  t('{pace} per {units, select, km {kilometre} other {mile}}', { pace, units });
