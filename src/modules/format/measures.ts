import type { Units } from '../../interfaces/settings';
import { inUnits, METRES_PER_FOOT, secPerUnit } from './units';

/** A figure in parts, so that its units can be set smaller: 163 h 7 min. */
export type Measure = readonly { readonly value: string; readonly unit?: string }[];

export const MISSING = '–';

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function formatNumber(value: number, decimals = 0): string {
  // toFixed alone rounds 5.005 down, as binary fractions fall just short of it.
  const fixed = (Math.round(value * 10 ** decimals + 1e-9) / 10 ** decimals).toFixed(decimals);
  return fixed.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** 5:00, or 1:05:00 from an hour on. */
export function formatClock(durationSec: number): string {
  const seconds = Math.round(durationSec);
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(seconds % 60)}`;
}

export const formatPace = (secPerKm: number, units: Units): string => formatClock(secPerUnit(secPerKm, units));

export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  return percent === 0 && share > 0 ? '<1%' : `${percent}%`;
}

export const measure = (value: number | null, unit?: string, decimals = 0): Measure =>
  value === null ? [{ value: MISSING }] : [{ value: formatNumber(value, decimals), unit }];

export const distanceMeasure = (distanceM: number, units: Units, decimals = 2): Measure =>
  measure(inUnits(distanceM, units), units, decimals);

export const clockMeasure = (durationSec: number): Measure => [{ value: formatClock(durationSec) }];

export const paceMeasure = (secPerKm: number | null, units: Units): Measure =>
  secPerKm === null ? measure(null) : [{ value: formatPace(secPerKm, units), unit: `/${units}` }];

/** In metres or feet. */
export const lengthMeasure = (lengthM: number, units: Units, decimals = 2): Measure =>
  units === 'km' ? measure(lengthM, 'm', decimals) : measure(lengthM / METRES_PER_FOOT, 'ft', decimals);

/** A long time, to the minute. */
export function timeMeasure(durationSec: number): Measure {
  if (durationSec > 0 && Math.round(durationSec) < 60) return measure(durationSec, 's');
  const minutes = Math.round(durationSec / 60);
  return [...(minutes >= 60 ? measure(Math.floor(minutes / 60), 'h') : []), ...measure(minutes % 60, 'min')];
}

export const measureText = (parts: Measure): string =>
  parts.map(({ value, unit }) => (unit ? `${value}${unit.startsWith('/') ? '' : ' '}${unit}` : value)).join(' ');

export const formatDistance = (distanceM: number, units: Units, decimals = 2): string =>
  measureText(distanceMeasure(distanceM, units, decimals));

/** It has rounded to nothing. */
export const isZero = (parts: Measure): boolean => parts.every(({ value }) => !/[1-9]/.test(value));

/** With words after its unit: 39 km ahead. */
export const qualified = (parts: Measure, words: string): Measure =>
  parts.map((part, index) =>
    index < parts.length - 1 ? part : { ...part, unit: `${part.unit ?? ''} ${words}`.trim() },
  );

/** To a tenth, without a zero there: 10 km, 7.4 km. */
export const formatRoundDistance = (distanceM: number, units: Units): string =>
  formatDistance(distanceM, units, 1).replace('.0 ', ' ');

export const capitalised = (text: string): string => text[0].toUpperCase() + text.slice(1);

/** "A", "A and B", "A, B and C". */
export const formatList = (items: readonly string[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');

/** How far two paces are apart: 14 s/km, or 1:05/km. */
export function paceGapMeasure(secPerKm: number, units: Units): Measure {
  const gapSec = Math.round(secPerUnit(Math.abs(secPerKm), units));
  return gapSec < 60 ? measure(gapSec, `s/${units}`) : paceMeasure(Math.abs(secPerKm), units);
}
