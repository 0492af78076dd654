import * as fc from 'fast-check';
import { seriesCodec } from './packing';

test('property: a packed series comes back with exact times, and values as they were rounded', () => {
  const time = fc.integer({ min: -1e12, max: 2.5e14 });
  fc.assert(
    fc.property(fc.array(fc.tuple(time, time, fc.double({ min: 0, max: 1e6, noNaN: true }))), (rows) => {
      const series = {
        startMs: rows.map((row) => row[0]),
        endMs: rows.map((row) => row[1]),
        value: rows.map((row) => row[2]),
      };
      const back = seriesCodec.unpack(seriesCodec.pack(series));
      expect(back).toEqual(seriesCodec.rounded(series));
      back.value.forEach((value, row) => expect(Math.abs(value - series.value[row])).toBeLessThan(0.000051));
    }),
  );
});

test('property: no bytes unpack into more values than there are bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array(),
      (bytes) => void expect((seriesCodec.unpack(bytes)?.value.length ?? 0) * 3).toBeLessThanOrEqual(bytes.length),
    ),
    { numRuns: 2000 },
  );
});
