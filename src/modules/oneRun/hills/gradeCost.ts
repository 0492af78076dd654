import { valuesAt } from '../../basics/maths/valuesAt';

// These follow heart rate on real trails. Laboratory curves give far more credit downhill than hearts do.
const GRADES = [-0.4, -0.3, -0.2, -0.15, -0.1, -0.05, 0, 0.05, 0.1, 0.2, 0.3, 0.4];
const COSTS = [2.2, 1.8, 1.35, 1.1, 0.93, 0.93, 1, 1.3, 1.7, 2.7, 3.9, 5.1];

/** How many level metres one metre at this grade is worth. */
export const gradeCost = (grade: number): number => valuesAt(GRADES, COSTS, [grade])[0];
