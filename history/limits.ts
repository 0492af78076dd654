// Each is far above real use, and keeps a small file from filling the memory.

/** A zip of this size holds far more than anyone's Health. */
export const MAX_FILE_BYTES = 4e9;
/** Ten years with a watch come to a few gigabytes. */
export const MAX_UNPACKED_EXPORT_BYTES = 30e9;
/** It is parsed as one text. Two years with a watch come to 66 MB. */
export const MAX_RECORDING_BYTES = 300e6;
/** A route file, the deepest, nests 6 elements. */
export const MAX_XML_DEPTH = 32;
/** Over five days at a point a second. */
const MAX_TRACK_POINTS = 500_000;

/** Refuses the whole file, also from within a part that could be skipped. */
export class PastLimit extends Error {
  constructor(excess: string) {
    super(`${excess}, which is the limit.`);
  }
}

export function checkTrackPoints(count: number): void {
  if (count > MAX_TRACK_POINTS) throw new PastLimit(`a track has over ${MAX_TRACK_POINTS.toLocaleString('en')} points`);
}
