import { range } from 'ramda';
import { conventions, madeOnce } from './conventions';

const formatter = madeOnce(
  (decimals: number) =>
    new Intl.NumberFormat('en-US', { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
);

/** With the phone's own marks, which Intl knows only for some pairs of language and region. */
export function formatNumber(value: number, decimals = 0): string {
  const { decimalMark, groupMark } = conventions();
  // Binary fractions fall just short of 5.005, which would round down.
  const rounded = Math.round(value * 10 ** decimals + 1e-9) / 10 ** decimals;
  return formatter(decimals)
    .format(rounded || 0)
    .replace(/[.,]/g, (mark) => (mark === '.' ? decimalMark : groupMark));
}

/** Without zeros at the end of its decimals: 10, 7.4. */
export function formatShortNumber(value: number, mostDecimals: number): string {
  const isSame = (decimals: number) => Number(value.toFixed(decimals)) === Number(value.toFixed(mostDecimals));
  return formatNumber(value, range(0, mostDecimals).find(isSame) ?? mostDecimals);
}
