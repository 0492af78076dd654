/** One above every number that is taken. */
export function nextNumber(...taken: Iterable<number | null>[]): number {
  let highest = 0;
  for (const numbers of taken) for (const number of numbers) if (number !== null && number > highest) highest = number;
  return highest + 1;
}
