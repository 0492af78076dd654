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
  const history = await historyOf(await zipOf(style));
  expect(history.skipped).toEqual({ values: 0, tracks: 0 });
  const report = await reportOn(history);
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
    const { entries, skipped } = await historyOf(await zipWith({ 'a/export.xml': XML, ...files }));
    expect(skipped).toEqual({ values: 0, tracks: 1 });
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

const withRoute = (points) => zipWith({ 'export.xml': XML, 'route_0_0.gpx': `<gpx>${points}</gpx>` });

test('an empty or odd height is none, and a point without a time or a place is skipped', async () => {
  const point = (inside, lat = 47) => `<trkpt lat="${lat}" lon="8"><time>2026-05-04T07:00:00Z</time>${inside}</trkpt>`;
  const heights = ['<ele/>', '<ele> </ele>', '', '<ele>high</ele>', '<ele>0</ele>', '<ele>12.5</ele>'];
  const points = [...heights.map((height) => point(height)), point('', ''), '<trkpt lat="47" lon="8"/>'];
  const { entries, skipped } = await historyOf(await withRoute(points.join('')));
  expect(entries[0].route().map(([, , , altitudeM]) => altitudeM)).toEqual([null, null, null, null, 0, 12.5]);
  expect(skipped).toEqual({ values: 3, tracks: 0 });
});

describe('an odd value costs only itself, and is counted', () => {
  const DATES = 'startDate="2026-05-04 08:01:00 +0100" endDate="2026-05-04 08:02:00 +0100"';
  const PLAIN = [...exportXml({ entries: [run({ elapsedSec: 1600, samples })] }, { isOld: true })].join('');
  const record = (type, rest) => `<Record type="HKQuantityTypeIdentifier${type}" sourceName="Watch" ${rest}/>`;
  const contentsOf = async (xml) => (await read(xml)).file.export;
  const expectOneSkipped = async (xml) =>
    expect(await contentsOf(xml)).toEqual({ ...(await contentsOf(PLAIN)), skipped: { values: 1, tracks: 0 } });

  test.each([
    '<MetadataEntry key="HKWeatherTemperature" value="45"/>',
    '<MetadataEntry key="HKElevationAscended" value="much cm"/>',
    '<MetadataEntry key="HKTimeZone" value="Mars/Olympus"/>',
    '<MetadataEntry key="HKWasUserEntered" value="perhaps"/>',
    '<WorkoutEvent type="HKWorkoutEventTypePause" date="soon"/>',
    '<WorkoutEvent type="HKWorkoutEventTypeLap" date="2026-05-04 08:01:00 +0100" duration="1"/>',
    '<WorkoutActivity startDate="2026-02-31 08:01:00 +0100"/>',
    '<WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="3" unit="furlong"/>',
  ])('%s', (child) => expectOneSkipped(PLAIN.replace('</Workout>', `${child}</Workout>`)));

  test.each([
    ['HeartRate', `${DATES} unit="constructor" value="150"`],
    ['RunningStrideLength', `${DATES} unit="m" value="1,15"`],
    ['StepCount', 'startDate="4001-01-01 00:00:00 +0000" unit="count" value="1"'],
    ['VO2Max', `${DATES} unit="mL/min·kg" value=""`],
  ])('a record of %s with %s', (type, rest) =>
    expectOneSkipped(PLAIN.replace('<Workout ', `${record(type, rest)}<Workout `)),
  );

  test('a run’s duration gives way to its dates, and its total to its samples', async () => {
    const { runs, skipped } = await contentsOf(PLAIN.replace(/(duration|totalDistance)Unit="\w+"/g, ''));
    expect([runs[0].workout, skipped.values]).toMatchObject([{ durationSec: 1600, distanceM: null }, 2]);
  });

  test('unless no run would have used it', async () => {
    const elsewhen = record('HeartRate', `${DATES.replaceAll('05-04', '05-05')} unit="odd" value="1"`);
    expect(await contentsOf(PLAIN.replace('<Workout ', `${elsewhen}<Workout `))).toEqual(await contentsOf(PLAIN));
  });
});

const NESTED = '<a>'.repeat(100_000);
const withRunOn = (day) => XML.replace(/(<Workout [^>]*startDate=")[\d-]+/, `$1${day}`);
const flipped = async (blob) =>
  new Uint8Array(await blob.arrayBuffer()).map((byte, index) => (index === 2000 ? ~byte : byte));

test.each([
  ['a zip of something else', () => zipWith({ 'a.xml': '<plist/>', '../b.txt': 'b' }), /zip is no Health export/],
  ['other XML', () => '<ClinicalDocument/>', /no Health export/],
  ['a zip that is cut short', async () => (await zipOf()).slice(0, 9000), /cut short or damaged/],
  ['a zip with a wrong byte', async () => flipped(await zipOf()), /damaged/],
  ['XML that is cut among its records', () => XML.slice(0, 9000), /cut short/],
  ['XML that is cut among its workouts', () => XML.slice(0, -200), /cut short/],
  ['XML with a wrong tag', () => XML.replace('</Workout>', '</Work>'), /XML is damaged/],
  ['a run on 31 February', () => withRunOn('2026-02-31'), /“2026-02-31 08:00:00 \+0100”, whose day does not exist/],
  ['an export in the Buddhist calendar', () => XML.replaceAll('"2026-', '"2569-'), /year is of another calendar/],
  ['nested tags', () => zipWith({ 'export.xml': XML.replace('<Record', `${NESTED}<Record`) }), /nests over 32/],
  ['nested tags in a route file', () => withRoute(NESTED), /nests over 32 elements deep, which is the limit/],
  [
    'a track whose pieces have too many points together',
    () => {
      const piece = `<gpx>${'<trkpt/>'.repeat(250_001)}</gpx>`;
      const xml = [...exportXml(HISTORY, { pieces: 2 })].join('');
      return zipWith({ 'export.xml': xml, 'route_0_0.gpx': piece, 'route_0_1.gpx': piece });
    },
    /a track has over 500,000 points, which is the limit/,
  ],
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
