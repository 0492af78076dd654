import type { RouteEntry } from '../../../interfaces/entries';
import { numberedRoute } from '../../format/routes';

export const nameKey = (name: string) => name.normalize().toLowerCase().replace(/\s+/g, ' ');

export const routeNames = (survivors: readonly RouteEntry[]): Map<number, string> =>
  new Map(survivors.map(({ number, name }) => [number, name ?? numberedRoute(number)]));

/** The number of the other route that has this name, or that would be given it. */
export function holderOf(name: string, number: number, names: ReadonlyMap<number, string>): number | null {
  const named = [...names].find(([other, otherName]) => other !== number && nameKey(otherName) === nameKey(name));
  const typedNumber = Number(/[1-9]\d*/.exec(name)?.[0]);
  const holder = named?.[0] ?? (nameKey(numberedRoute(typedNumber)) === nameKey(name) ? typedNumber : number);
  return holder === number ? null : holder;
}
