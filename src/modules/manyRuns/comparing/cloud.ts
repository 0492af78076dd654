import type { Cloud, CloudDot } from '../../../interfaces/comparison';
import type { Run } from '../../../interfaces/run';
import { secPerKmOf } from '../../format/units';
import { mayEnter } from '../counting/standing';
import { runsBefore } from './peers';

/** Fewer make no picture. */
const MIN_DOTS = 3;

function unbeaten(dots: readonly CloudDot[]): CloudDot[] {
  const found: CloudDot[] = [];
  for (const dot of [...dots].sort((a, b) => b.run.distanceM - a.run.distanceM || a.paceSecPerKm - b.paceSecPerKm)) {
    if (dot.paceSecPerKm < (found.at(-1)?.paceSecPerKm ?? Infinity)) found.push(dot);
  }
  return found.reverse();
}

/** One run among the others. Only those that may set a best draw the line of the fastest. */
export function cloudOf(run: Run, paced: readonly Run[]): Cloud | null {
  const dots = paced.map((each) => ({ run: each, paceSecPerKm: secPerKmOf(each) }));
  const own = dots.find((dot) => dot.run.id === run.id);
  if (!own || dots.length < MIN_DOTS) return null;
  const recent = new Set(runsBefore(run, paced));
  return {
    own,
    recent: dots.filter((dot) => recent.has(dot.run)),
    others: dots.filter((dot) => dot !== own && !recent.has(dot.run)),
    fastest: unbeaten(dots.filter((dot) => mayEnter(dot.run, 'records'))),
  };
}
