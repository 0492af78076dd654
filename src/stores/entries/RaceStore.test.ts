import { range } from 'ramda';
import { DAY, daysAgo, idOf, NOW, run } from '../../../tests/support/builders';
import {
  addRuns,
  install,
  launch,
  purgeCache,
  relaunch,
  restoredFrom,
  resync,
  returnToApp,
  runOf,
} from '../../../tests/support/phone';
import { formatGoalProgress, formatLastWeek } from '../../modules/format/goals';
import { formatProblem } from '../../modules/format/problems';
import { countdownAnswer, resultAnswer } from '../../modules/format/race';

// Today is Wednesday 24 June 2026.
const MARATHON = { day: '2026-08-23', distance: '42.195', name: 'Harbour', goal: '3:30:00' };
const km = (distance) => ({ distanceM: distance * 1000, durationSec: distance * 300 });
const on = (day, fields) => run({ start: `${day}T07:00Z`, ...fields });
/** Two runs in each of the weeks that end with that Sunday. */
const weeksTo = (sunday, count, weeklyKm) =>
  range(0, count).flatMap((back) =>
    [1, 6].map((days) => run({ start: Date.parse(`${sunday}T07:00Z`) - (back * 7 + days) * DAY, ...km(weeklyKm / 2) })),
  );

async function setRace(app, fields = {}) {
  const form = app.editRace();
  form.change({ ...MARATHON, ...fields });
  await form.submit();
  return form;
}
const answerOf = ({ race }) => countdownAnswer(race.next, race.next.name, race.progress, 'km');

describe('the build-up', () => {
  const [fastest, later] = [on('2024-10-20', { distanceM: 42_400, durationSec: 12_000 }), on('2025-04-13', km(42.2))];
  const history = [...weeksTo('2026-06-21', 10, 54), later, fastest, ...weeksTo('2024-10-13', 20, 78)];

  test('lines up with that of the fastest earlier marathon, unless the runner chooses another', async () => {
    const { app } = await install(history, { unlocked: true });
    await setRace(app);
    const { weeks, earlier, longest } = app.race.progress;
    expect([weeks.length, weeks[15].from, earlier.weeks[15].from]).toEqual([16, '2026-08-17', '2024-10-14']);
    expect([longest.distanceM, earlier.longest.distanceM]).toEqual([27_000, 39_000]);
    expect(answerOf(app)).toEqual({
      headline: 'Harbour in 8 weeks',
      line: '54 km a week now, 78 km at this stage in 2024.',
    });
    expect(app.race.estimate.rangeSec).toHaveLength(2);

    await app.race.save({ ...app.race.next, earlierRunId: idOf(later) });
    expect([app.race.progress.earlier.run.id, answerOf(app).line]).toEqual([idOf(later), '54 km a week now.']);
  });

  test('compares nothing that is locked', async () => {
    const { app } = await install(history);
    await setRace(app);
    expect([app.race.progress.earlier, answerOf(app).line]).toEqual([null, '54 km a week now.']);
  });

  test('has no doubtful run as its longest', async () => {
    const { app } = await install([
      daysAgo(1, { distanceM: 45_000, durationSec: 7900 }),
      ...weeksTo('2026-06-21', 8, 20),
    ]);
    await setRace(app);
    expect(app.race.progress.longest.distanceM).toBe(10_000);
  });

  test('of a 10 km stands before a marked race only', async () => {
    const earlier = on('2026-03-01', km(10));
    const { app } = await install([earlier]);
    await setRace(app, { distance: '10', goal: '' });
    expect(app.race.progress.earlier).toBeNull();
    await app.labels.save(runOf(app, earlier), { name: '', note: '', isRace: true });
    expect(app.race.progress.earlier.run.id).toBe(idOf(earlier));
  });
});

test('a taper is no takeaway, and nor are the two weeks after a half', async () => {
  const entries = range(1, 70).map((days) => daysAgo(days, km(days > 28 ? 25 : days === 10 ? 21.1 : 8)));
  const { app } = await install(entries, { unlocked: true });
  const saysLess = () => app.takeaways.all.some(({ change }) => change === 'down');
  await setRace(app, { day: '2026-07-16' });
  expect(saysLess()).toBe(true);
  await setRace(app, { day: '2026-07-15' });
  expect(saysLess()).toBe(false);
  await app.race.save(null);
  await app.labels.save(runOf(app, entries[9]), { name: '', note: '', isRace: true });
  expect(saysLess()).toBe(false);
});

describe('on the day', () => {
  const today = { day: '2026-06-24' };

  test('its run gets the name and the mark once, and the result stays for a week', async () => {
    const { app, phone } = await install([daysAgo(3)]);
    await setRace(app, today);
    const [warmUp, raced] = [
      run({ start: NOW - 9 * 3600_000 }),
      daysAgo(0, { distanceM: 42_600, durationSec: 12_315 }),
    ];
    await addRuns(phone, app, warmUp, raced);
    expect([warmUp, raced].map((entry) => app.labels.editOf(runOf(app, entry)))).toEqual([
      { name: '', note: '', isRace: false },
      { name: 'Harbour', note: '', isRace: true },
    ]);
    expect(resultAnswer(app.race.next, 'Harbour', app.race.timeOf(app.race.run))).toEqual({
      headline: 'Harbour in 3:25:15',
      line: '4:45 under your goal of 3:30:00.',
    });
    await app.labels.save(runOf(app, raced), { name: '', note: '', isRace: false });
    phone.letTimePass(7 * DAY);
    await returnToApp(phone, app);
    expect([app.race.run.id, app.labels.editOf(runOf(app, raced)).isRace]).toEqual([idOf(raced), false]);
    phone.letTimePass(DAY);
    await returnToApp(phone, app);
    expect(app.race.next).toBeNull();
  });

  test('a run keeps its own name', async () => {
    const raced = daysAgo(0, km(42.2));
    const { app } = await install([raced]);
    await app.labels.save(runOf(app, raced), { name: 'Mine', note: 'Wet', isRace: false });
    await setRace(app, today);
    expect(app.labels.editOf(runOf(app, raced))).toEqual({ name: 'Mine', note: 'Wet', isRace: true });
  });
});

test('the race survives a restart, a resync, a purge and a new phone', async () => {
  const entries = [daysAgo(3)];
  let { app, phone } = await install(entries);
  await setRace(app);
  const { next } = app.race;
  app = await purgeCache(phone, await relaunch(phone, app));
  await resync(app);
  expect(app.race.next).toEqual(next);
  expect((await launch(restoredFrom(phone, entries))).race.next).toEqual({
    ...next,
    distanceM: 42_195,
    goalSec: 12_600,
  });
});

test.each([
  [{ day: '2026-06-23' }, 'That day has passed. Choose today or later.'],
  [{ day: '2028-06-25' }, 'Choose a day within the next two years.'],
  [{ distance: '0.9' }, 'Enter a distance from 1 km to 1,000 km.'],
  [{ distance: '1001' }, 'Enter a distance from 1 km to 1,000 km.'],
  [{ goal: '1:57:00' }, 'That would beat the world’s best for this distance.'],
  [{ distance: '10', goal: '25:00' }, 'That would beat the world’s best for this distance.'],
])('%j is refused, and stays typed', async (fields, message) => {
  const { app } = await install([daysAgo(3)], { inMemory: true });
  const form = await setRace(app, fields);
  expect(Object.values(form.errors).filter(Boolean).map(formatProblem)).toEqual([message]);
  expect([form.draft, app.race.next]).toEqual([{ ...MARATHON, ...fields }, null]);
});

test('a marathon of " 3:30 " takes hours, and 26.2 miles is one', async () => {
  const { app } = await install([daysAgo(3)], { inMemory: true });
  await setRace(app, { goal: ' 3:30 ', distance: '26.2 mi' });
  expect(app.race.next).toMatchObject({ goalSec: 12_600, distanceM: 42_195 });
});

test.each([
  ['week', '50', 'On course for your goal of 50 km. 25 km to go.'],
  ['week', '60', 'Heading for 50 km, short of 60 km. 35 km to go.'],
  ['year', '2500', 'Heading for 1,882 km, short of 2,500 km. It takes 72.8 km a week.'],
])('on 50 km a week, a %s’s goal of %s km says what it takes', async (unit, goal, text) => {
  const { app } = await install([on('2026-06-22', km(25)), ...weeksTo('2026-06-21', 10, 50)], { unlocked: true });
  await app.goals.set(unit, goal);
  expect(formatGoalProgress(app.goals.progressOf(unit), 'km')).toBe(text);
});

test('on Monday a goal says whether last week’s was met', async () => {
  const { app, phone } = await install([on('2026-06-29', km(5)), on('2026-06-22', km(46))]);
  await app.goals.set('week', '50');
  phone.letTimePass(5 * DAY);
  await returnToApp(phone, app);
  expect(formatLastWeek(app.goals.lastWeekShortM, 'km')).toBe('Last week was 4 km short of your goal.');
  phone.letTimePass(DAY);
  await returnToApp(phone, app);
  expect(app.goals.lastWeekShortM).toBeNull();
});
