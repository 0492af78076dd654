import type { PackedRows } from './types';
import { readXml } from './xml';

/** Points without an accuracy are taken as sound. */
const NO_ACCURACY_M = 0;

/** The points of a route file, as `ExportedRun` holds them. */
export async function readGpx(chunks: AsyncIterable<Uint8Array>): Promise<PackedRows> {
  const points: PackedRows = [];
  let fields: Record<string, string | undefined> = {};
  let text = '';
  await readXml(chunks, 'gpx', 'gpx', {
    open(name, { lat, lon }) {
      if (name === 'trkpt') fields = { lat, lon };
      text = '';
    },
    text: (part) => void (text += part),
    close(name) {
      fields[name] = text;
      if (name !== 'trkpt') return;
      const { time = '', lat, lon, ele, hAcc = NO_ACCURACY_M, vAcc = NO_ACCURACY_M } = fields;
      points.push(Date.parse(time.trim()), Number(lat), Number(lon), Number(ele), Number(hAcc), Number(vAcc));
    },
  });
  return points;
}
