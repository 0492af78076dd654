import type { RunListSummary } from '../../interfaces/analysis';
import type { Coverage } from '../../interfaces/coverage';
import { covered } from './coverage';
import { formatCount, measureText, timeMeasure } from './measures';

export const formatListTotals = ({ totals, coverage }: RunListSummary): string =>
  `${covered(formatCount(totals.runs, 'run'), coverage)} · ${measureText(timeMeasure(totals.durationSec))}`;

export const formatNoMatch = (coverage: Coverage): string => `${covered('No run', coverage)} matches.`;
