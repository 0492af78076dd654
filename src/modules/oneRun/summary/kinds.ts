import type { DetailContents, DetailKind } from '../../../interfaces/details';

export const DETAIL_KINDS: readonly DetailKind[] = [
  'distance',
  'heartRate',
  'steps',
  'strideLength',
  'groundContactTime',
  'power',
  'track',
];

export const hasContent = (kind: DetailKind): kind is keyof DetailContents =>
  kind === 'distance' || kind === 'heartRate' || kind === 'steps' || kind === 'track';
