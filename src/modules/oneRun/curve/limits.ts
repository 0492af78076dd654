import { MAX_SPEED_M_PER_SEC } from '../workout/limits';

export const MAX_SPEED_M_PER_MS = MAX_SPEED_M_PER_SEC / 1000;

/** A jump gains this much on a runner at top speed. */
export const MIN_JUMP_GAIN_M = 50;

export const STANDSTILL_M_PER_MS = 0.0003;
