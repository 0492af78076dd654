import { fireEvent, screen } from '@testing-library/react-native';
import { aperture, range } from 'ramda';
import { along, daysAgo, readings, square } from '../../tests/support/builders';
import { addShoe, newPhone, routesOf } from '../../tests/support/phone';
import { button, labelsOf, meanwhile, openApp, runRows, type } from '../../tests/support/screens';
import { thumbnailPoints } from '../components/runs/Thumbnail';

const onLoop = (days, secPerKm = 300, sideM = 1250) => daysAgo(days, along(square(1, 1, sideM), { secPerKm }));

async function openRoute(entries) {
  const opened = await openApp(newPhone(entries));
  await opened.press('Bests & Routes');
  await opened.press(/Route 1, /);
  return opened;
}

test('a route leads to its best in one tap, and its rows show their rank and sort by it', async () => {
  const { press } = await openRoute([onLoop(4, 310), onLoop(5, 290), onLoop(6)]);
  await press('Fastest', 'radio');
  const ranks = labelsOf(runRows()).flatMap((label) => label.match(/[\w ]*astest of 3/) ?? []);
  expect(ranks).toEqual([' Fastest of 3', ' 2nd fastest of 3', ' 3rd fastest of 3']);
  await press(/^Best, 24:10/);
  expect(screen.getByLabelText('Time: 24:10')).toBeOnTheScreen();
});

test('a name that is taken is refused on leaving its field, with the offer to merge, which tells of lost ranks', async () => {
  const { app, press } = await openRoute([onLoop(4, 300, 1850), onLoop(5, 300, 1850), onLoop(6), onLoop(7)]);
  await press('Edit');
  await type('Name', 'route 2');
  await meanwhile(app, () => screen.getByLabelText('Name').props.onBlur());
  expect(screen.getByRole('alert')).toHaveTextContent(/^Another route has the name/);
  await press('Merge into “Route 2”');
  expect(screen.getByText(/2 runs of another length will have no rank/)).toBeOnTheScreen();
  await press('Merge');
  expect(routesOf(app)).toEqual(['Route 2: 4']);
});

test('a ride says why it has no best or rank, and can be left out', async () => {
  const { press } = await openApp(newPhone([onLoop(4, 144), onLoop(5), onLoop(6)]));
  await press(/^Sat 20 Jun/);
  await press(/^Route,/);
  await press('Fastest efforts');
  expect(button('Route 1, No rank: it may not be a run')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Leave out of bests' })).toBeOnTheScreen();
});

test('25 laps of a track have an oval thumbnail', async () => {
  const oval = range(0, 25 * 16 + 1).map((step) => [
    80 * Math.cos((step * Math.PI) / 8),
    45 * Math.sin((step * Math.PI) / 8),
  ]);
  const { app } = await openApp(newPhone([daysAgo(4, along(oval))]));
  const points = thumbnailPoints(app.runs.visible[0].summary.signature);
  const middles = aperture(2, points).map(([a, b]) => Math.hypot((a.x + b.x) / 2 - 20, (a.y + b.y) / 2 - 20));
  expect(Math.min(...middles)).toBeGreaterThan(7);
});

test('a worn pair has its badge beside the latest run and on Run detail, and retiring it leaves no default', async () => {
  const { app, press } = await openApp(newPhone([daysAgo(0)]));
  await meanwhile(app, () => addShoe(app, { limit: '5' }));
  expect(screen.getByText('Pegasus: limit reached')).toBeVisible();
  await press(/^Wed 24 Jun/);
  expect(screen.getByText('Pegasus: limit reached')).toBeOnTheScreen();
  await press('Back');
  await press('Habits');
  await press('Retired: Pegasus', 'switch');
  expect(screen.getByText('No pair is the default, so new runs get no shoe.')).toBeVisible();
});

test('a double tap on "Retired" changes one pair, which keeps its place', async () => {
  const { app, press } = await openApp(newPhone([daysAgo(0)]));
  for (const name of ['First', 'Second']) await meanwhile(app, () => addShoe(app, { name }));
  await press('Habits');
  const switches = () => screen.getAllByRole('switch');
  for (let taps = 0; taps < 2; taps++) await meanwhile(app, () => fireEvent.press(switches()[0]));
  expect([labelsOf(switches()), app.shoes.retiredIds]).toEqual([['Retired: Second', 'Retired: First'], [2]]);
});

test('a route whose best run is much shorter gives its pace, and its runs show their heart rate', async () => {
  const samples = { heartRate: readings(0, 1300, 5, 151) };
  const { press } = await openApp(
    newPhone([daysAgo(4, { ...along(square(1, 1, 1160), { secPerKm: 280 }), samples }), onLoop(3)]),
  );
  await press('Bests & Routes');
  await press(/Route 1, 4.8 km, 2 runs, Best 4:40\/km$/);
  expect(labelsOf(runRows()).at(-1)).toMatch(/151 bpm$/);
  await press('Edit');
  await press('Delete route');
  expect(screen.getByText(/New runs there will form a new one/)).toBeOnTheScreen();
});
