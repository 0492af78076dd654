import type { DetailContents, DetailKind } from '../../../interfaces/details';

/** In the order of reading. A light one is last, as the run is summarised before the screen's next turn. */
export const DETAIL_KINDS: readonly DetailKind[] = [
  'track',
  'distance',
  'heartRate',
  'steps',
  'strideLength',
  'groundContactTime',
  'power',
];

export const hasContent = (kind: DetailKind): kind is keyof DetailContents =>
  kind === 'distance' || kind === 'heartRate' || kind === 'steps' || kind === 'track';
