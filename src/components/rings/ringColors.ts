import type { RingTick } from '../../interfaces/review';
import type { Theme } from '../theme';

/** Gold comes last, and so lies on top. */
export const RING_LOOKS = ['locked', 0, 1, 2, 3, 4, 'marathon'] as const;

export const colorOfLook = (look: RingTick['look'], colors: Theme['colors']): string =>
  look === 'locked' ? colors.muted : look === 'marathon' ? colors.gold : colors.paceShades[look];
