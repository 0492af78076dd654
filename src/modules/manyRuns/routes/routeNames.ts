import type { RouteEntry } from '../../../interfaces/entries';

const numbered = (number: number) => `Route ${number}`;

const keyOf = (name: string) => name.normalize().toLowerCase().replace(/\s+/g, ' ');

/** By number. An earlier release let two routes share a name, and the later of them then shows its number too. */
export function routeNames(standing: readonly RouteEntry[]): Map<number, string> {
  const taken = new Set(standing.filter(({ name }) => name === null).map(({ number }) => keyOf(numbered(number))));
  const names = new Map<number, string>();
  for (const { number, name } of standing) {
    const own = name ?? numbered(number);
    names.set(number, name !== null && taken.has(keyOf(own)) ? `${own} (${numbered(number)})` : own);
    taken.add(keyOf(own));
  }
  return names;
}

/** The number of the other route that has this name, or that would be given it. */
export function holderOf(name: string, number: number, names: ReadonlyMap<number, string>): number | null {
  const named = [...names].find(([other, otherName]) => other !== number && keyOf(otherName) === keyOf(name));
  const holder = named?.[0] ?? Number(/^route ([1-9]\d*)$/.exec(keyOf(name))?.[1] ?? number);
  return holder === number ? null : holder;
}
