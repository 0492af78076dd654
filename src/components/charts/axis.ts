const DECIMAL_STEPS = [0.01, 0.1, 1, 10, 100, 1000, 10_000].flatMap((power) => [power, 2 * power, 5 * power]);

export const WHOLE_STEPS = DECIMAL_STEPS.filter((step) => step >= 1);

/** Steps that read well as minutes and seconds. */
export const CLOCK_STEPS = [5, 10, 15, 20, 30, 60, 120, 180, 300, 600, 1200, 1800, 3600];

/** Room for the labels. */
export const MARGIN = { left: 44, right: 8, top: 10, bottom: 26 };

/** Two or more evenly spaced round values that take in the range, lowest first. */
export function axisTicks(
  low: number,
  high: number,
  steps: readonly number[] = DECIMAL_STEPS,
  mostSections = 4,
): number[] {
  const sectionsOf = (step: number) => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((size) => sectionsOf(size) <= mostSections) ?? 10 ** Math.ceil(Math.log10(high - low));
  return Array.from(
    { length: Math.max(1, sectionsOf(step)) + 1 },
    (_, index) => (Math.floor(low / step) + index) * step,
  );
}
