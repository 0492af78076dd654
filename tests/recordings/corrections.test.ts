import { without } from 'ramda';
import { formatClock, formatDistance } from '../../src/modules/format/measures';
import { openScene } from '../../sweep/scene';
import { afterTest } from '../support/cleanUp';
import { edit, trim } from '../support/corrections';
import { runReport } from '../support/report';
import { historyOf, pathOf, reportOf } from './support';

async function openWith(name, count = Infinity) {
  const history = historyOf(name);
  const entries = history.entries.slice(0, count);
  const { app } = await openScene(name, { ...history, entries }, '2027-01-01');
  afterTest(() => app.stop());
  await app.unlock.buy();
  await app.idle();
  return { app, named: (start) => app.runs.all.find(({ id }) => id.startsWith(start)) };
}

const runIn = (name, start, ...flags) =>
  JSON.parse(runReport(pathOf(`${name}.json.gz`), '--unlocked', ...flags).stdout).runs.find(({ id }) =>
    id.startsWith(start),
  );

test('CB8F5FBC, whose pause has no event, has splits and a half under 1:27:07', () => {
  const { splits, effortsSec } = reportOf('garmin-gpx-marathons').runs.find(({ id }) => id.startsWith('CB8F5FBC'));
  expect([splits.length, effortsSec.half < 5227]).toEqual([22, true]);
});

test('CB8F5FBC, less its last 60 s, is 1:26:07', () => {
  expect(formatClock(runIn('garmin-gpx-marathons', 'CB8F5FBC', '--trim', 'CB8F5FBC,0,60').durationSec)).toBe('1:26:07');
});

test('trimming 12895906, which gave the largest route its shape, leaves the others their ranks', async () => {
  const { app, named } = await openWith('watch-nrc-history', 200);
  const ranks = () => app.routes.list[0].ranked.map(({ id }) => id);
  const before = ranks();
  expect([app.routes.list[0].shape.recording.id, before.length > 45]).toEqual([named('12895906').id, true]);
  await trim(app, { to: '10:00' }, named('12895906'));
  expect(ranks()).toEqual(without([named('12895906').id], before));
});

test('each run that is trimmed off its route is on it again when it is put back', async () => {
  const { app } = await openWith('watch-nrc-history');
  const onRoutes = app.routes.list.flatMap(({ runs }) => runs).filter(({ summary }) => summary.effortBasis);
  const strays = [];
  for (const { id, durationSec } of onRoutes) {
    const routeName = () => app.routes.nameOf(app.runs.find(id));
    const before = routeName();
    await trim(app, { to: formatClock(durationSec / 2) }, app.runs.find(id));
    await app.corrections.putBack(app.runs.find(id));
    await app.idle();
    if (routeName() !== before) strays.push(id);
  }
  expect([onRoutes.length > 170, strays]).toEqual([true, []]);
});

test('6B9AF834, with its jump, is saved as its trim shows it, and as it is then typed', async () => {
  const { app, named } = await openWith('watch-nrc-history');
  const draft = await app.trimRun(named('6B9AF834'));
  const saved = await trim(app, { to: formatClock(draft.totalSec - 1) }, named('6B9AF834'));
  expect([saved.left, named('6B9AF834')].map(({ distanceM }) => formatDistance(distanceM, 'km'))).toEqual([
    '5.22 km',
    '5.22 km',
  ]);
  await edit(app, { distance: '5.1' }, named('6B9AF834'));
  expect(named('6B9AF834').distanceM).toBeCloseTo(5100);
});
