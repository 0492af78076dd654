/** How far a run's announcement has got. `lacksCurve` was judged as a whole, and is judged once more if samples come. */
export const ARRIVAL = { done: 0, new: 1, lacksCurve: 2 } as const;
