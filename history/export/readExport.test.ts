import { BlobWriter, TextReader, ZipWriter } from '@zip.js/zip.js';
import { aperture, mapObjIndexed, update } from 'ramda';
import { buildReport } from '../../scripts/buildReport';
import { differences } from '../../src/modules/basics/maths/differences';
import {
  DAY,
  daysAgo,
  HOUR,
  idOf,
  inMs,
  legs,
  NOW,
  paused,
  readings,
  run,
  SESSION,
  spans,
  START,
  trackOver,
} from '../../tests/support/builders';
import { readHistoryFile } from '../historyFile';
import { exportXml, writeExportZip } from './writeExport';

const { fields, boundsSec } = legs(...SESSION);
const route = trackOver(SESSION, (atM) => 400 + Math.round(30 * Math.sin(atM / 500)));
const at = (sec) => START + sec * 1000;
const samples = {
  distance: spans(0, 1500, 3, 10),
  heartRate: readings(0, 1500, 5, 150),
  steps: spans(0, 1500, 10, 29),
  strideLength: readings(0, 1500, 5, 1.15),
  groundContactTime: readings(0, 1500, 5, 240),
  power: readings(0, 1500, 5, 260),
};
const ODD_NAME = 'Ann’s <Watch> & "co"';
const HISTORY = {
  entries: [
    run({
      ...fields,
      route,
      timeZone: 'Europe/Paris',
      elevationGainM: 63.47,
      temperatureC: 7.5,
      activities: aperture(2, boundsSec.map(at)),
    }),
    daysAgo(9, {
      samples: mapObjIndexed((list) => list.map((sample) => update(3, ODD_NAME, sample)), samples),
      source: ODD_NAME,
      indoor: true,
    }),
    daysAgo(8, { ...paused([600, 720]), userEntered: true }),
    daysAgo(7, {
      distanceM: null,
      samples: { distance: samples.distance },
      events: [
        ['lap', 600],
        ['lap', 900],
      ],
    }),
    daysAgo(6, { activityType: 'cycling' }),
  ],
  looseSamples: { heartRate: inMs([...readings(0, 3000, 5, 160, 'Strap'), ...readings(9000, 9900, 5, 60, 'Strap')]) },
  daily: { vo2max: [[NOW - DAY, NOW - DAY, 48.5, 'Watch']], restingHr: [[NOW - DAY, NOW - HOUR, 52, 'Watch']] },
};

async function zipOf(style, history = HISTORY) {
  const { readable, writable } = new TransformStream();
  return (await Promise.all([new Response(readable).blob(), writeExportZip(history, writable, style)]))[0];
}

async function zipWith(files) {
  const zip = new ZipWriter(new BlobWriter(), { useWebWorkers: false });
  for (const [name, text] of Object.entries(files)) await zip.add(name, new TextReader(text));
  return zip.close();
}

const XML = [...exportXml(HISTORY)].join('');
const read = (contents, name = 'export', onProgress) => {
  const blob = new Blob([contents]);
  return readHistoryFile({ name, sizeBytes: blob.size, blob }, onProgress);
};
const historyOf = async (contents) => (await read(contents)).history;
const idsOf = async (contents) => (await historyOf(contents)).entries.map(idOf);

/** Ids aside, and to the precision of the export's own figures. */
async function reportOn(history) {
  const report = await buildReport(history, { unlocked: true, maxHr: '190', units: 'km', nowMs: NOW });
  return JSON.stringify(
    report,
    (key, value) =>
      /^(id|runId|longestRunId)$/.test(key) ? '' : typeof value === 'number' ? Math.round(value * 1.0001) : value,
    1,
  );
}

test.each([
  ['since iOS 16, in km', {}],
  ['before iOS 16, in miles', { isOld: true, inMiles: true }],
  ['in another language', { folder: '健康データ', name: '書き出したデータ.xml' }],
  [
    'with an invalid DOCTYPE',
    { doctype: `<!DOCTYPE HealthData [\n<!ELEMENT Workout (Event*)>\n<!ATTLIST Me it's CDATA #IMPLIED\n>>\n]>` },
  ],
  ['with its track in pieces', { pieces: 3 }],
])('an export %s gives the report of the history that it was made from', async (_, style) => {
  const report = await reportOn(await historyOf(await zipOf(style)));
  expect(report).toBe(await reportOn(HISTORY));
  expect(JSON.parse(report).runs.at(-1)).toMatchObject({
    kinds: ['intervals'],
    avgHr: 160,
    climbM: 63,
    hasRoute: true,
    reps: { length: 6 },
  });
});

test('it keeps only the runs, what overlaps them and the daily figures, and tells of its progress', async () => {
  const shares = [];
  const { file } = await read(await zipOf({ inMiles: true }), 'export.zip', (share) => void shares.push(share));
  const { runs, looseSamples, daily } = file.export;
  expect([runs.length, looseSamples.heartRate.length, daily]).toEqual([4, 600, HISTORY.daily]);
  expect(runs[0].workout).toMatchObject({ timeZone: 'Europe/Paris', temperatureC: expect.closeTo(7.5) });
  expect([Math.min(...differences(shares)) >= 0, shares.at(-1)]).toEqual([true, expect.closeTo(1)]);
});

test('a workout keeps its id in a later export, whatever its units, order and clock, and twins have one each', async () => {
  const later = { entries: [daysAgo(1), ...HISTORY.entries, HISTORY.entries[0]].reverse() };
  const [before, after] = [await idsOf(XML), await idsOf(await zipOf({ isOld: true, inMiles: true }, later))];
  expect([after, new Set(after).size]).toEqual([expect.arrayContaining(before), 6]);
  expect(await idsOf(XML.replaceAll('2026-05-04 08:00:00 +0100', '2026-05-04 12:30:00\u202fPM +0530'))).toEqual(before);
});

test('a route file that is missing or cut short costs only that track', async () => {
  for (const files of [{}, { 'a/workout-routes/route_0_0.gpx': '<gpx><trk><trkpt lat="1"' }]) {
    const { entries } = await historyOf(await zipWith({ 'a/export.xml': XML, ...files }));
    expect([entries.length, entries[0].route(), entries[0].samples('distance').length]).toEqual([
      4,
      [],
      fields.durationSec,
    ]);
  }
});

test('entities are never expanded, and the slips that Health itself makes are passed over', async () => {
  const doctype = '<!DOCTYPE HealthData [<!ENTITY a "aaaaaaaa"><!ENTITY b "&a;&a;&a;">]>';
  const xml = [...exportXml({ entries: [run()] }, { doctype })]
    .join('')
    .replace('"Watch"', '"&b;" device="\v"')
    .replace(' sum=', ' startDate="again" sum=');
  expect((await historyOf(xml)).entries[0].workout).toMatchObject({ source: '&b;', distanceM: 5000 });
});

const flipped = async (blob) =>
  new Uint8Array(await blob.arrayBuffer()).map((byte, index) => (index === 2000 ? ~byte : byte));

test.each([
  ['a zip of something else', () => zipWith({ 'a.xml': '<plist/>', '../b.txt': 'b' }), /zip is no Health export/],
  ['other XML', () => '<ClinicalDocument/>', /no Health export/],
  ['a zip that is cut short', async () => (await zipOf()).slice(0, 9000), /cut short or damaged/],
  ['a zip with a wrong byte', async () => flipped(await zipOf()), /damaged|Health’s form|no number/],
  ['XML that is cut among its records', () => XML.slice(0, 9000), /cut short/],
  ['XML that is cut among its workouts', () => XML.slice(0, -200), /cut short/],
  ['XML with a wrong tag', () => XML.replace('</Workout>', '</Work>'), /XML is damaged/],
  [
    'an unknown unit of a sample',
    () => XML.replace('unit="km"', 'unit="furlong"'),
    /a distance in the unknown unit “furlong”/,
  ],
  [
    'an unknown unit of a workout',
    () => XML.replace('durationUnit="min"', 'durationUnit="constructor"'),
    /unknown unit “constructor”/,
  ],
  ['a decimal comma', () => XML.replace('value="1.15"', 'value="1,15"'), /“1,15”, which is no number/],
  ['an export without runs', () => XML.replaceAll('TypeRunning"', 'TypeWalking"'), /holds no runs/],
  [
    'a recording in seconds',
    () => JSON.stringify({ workouts: [{ ...run().workout, start: START / 1000 }] }),
    /look like seconds/,
  ],
])('%s gets one line that names the cause', async (_, contents, message) => {
  const error = await read(await contents()).catch((cause) => cause);
  expect(error.message).toMatch(message);
  expect(error.message).toMatch(/^Cannot read the [^\n]+$/);
});

test('a file past the limit is refused unread', async () => {
  const chosen = { name: 'export.xml', sizeBytes: 4e9 + 1, blob: new Blob([XML]) };
  await expect(readHistoryFile(chosen)).rejects.toThrow('over 4 GB, which is the limit');
});
