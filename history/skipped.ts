import type { History } from './types';

const counted = (count: number, noun: string) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** One line on what the history's file held in vain. Null where all of it was read. */
export function describeSkipped({ skipped }: History): string | null {
  const { values = 0, tracks = 0 } = skipped ?? {};
  const parts = [
    ...(values > 0 ? [counted(values, 'unreadable value')] : []),
    ...(tracks > 0 ? [counted(tracks, 'missing or damaged track')] : []),
  ];
  return parts.length > 0 ? `Skipped ${parts.join(' and ')}.` : null;
}
