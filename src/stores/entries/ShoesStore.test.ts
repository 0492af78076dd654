import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { dailyRuns, DAY, daysAgo, HOUR, idOf, run } from '../../../tests/support/builders';
import { cleanUp } from '../../../tests/support/cleanUp';
import {
  addRuns,
  addShoe,
  countedOf,
  install,
  purgeCache,
  queryCount,
  relaunch,
  resync,
  returnToApp,
  settle,
  watchWrites,
} from '../../../tests/support/phone';
import { addDays } from '../../modules/basics/calendar/days';
import { formatDistance } from '../../modules/format/measures';
import { formatProblem } from '../../modules/format/problems';
import { formatMove, wearLines } from '../../modules/format/shoes';

const wearOf = (app) => app.shoes.wear.map(({ distanceM }) => distanceM);

test('100 mi at the start and a run of 10 km are 170.9 km', async () => {
  const { phone, app } = await install([]);
  await app.settings.setUnits('mi');
  await addShoe(app, { starting: '100' });
  await addRuns(phone, app, daysAgo(0, { distanceM: 10_000 }));
  expect(formatDistance(wearOf(app)[0], 'km', 1)).toBe('170.9 km');
});

test.each([
  [4999, false],
  [5000, true],
])('at %s m of a 5 km limit the badge shows: %s', async (distanceM, isWornOut) => {
  const { app } = await install([daysAgo(0, { distanceM })]);
  await addShoe(app, { limit: '5' });
  expect(app.shoes.wear[0].isWornOut).toBe(isWornOut);
});

describe('the timeline', () => {
  /** A run every third day up to today, 24 June. "Old" is the default from 1 March, and has 39 of them. */
  async function withOld() {
    const { phone, app } = await install(
      range(0, 45).map((third) => daysAgo(3 * third)),
      { inMemory: true },
    );
    return { phone, app, old: await addShoe(app, { name: 'Old', startDay: '2026-03-01' }) };
  }
  const countsOf = (app) => Object.fromEntries(app.shoes.wear.map(({ shoe, runCount }) => [shoe.name, runCount]));
  const defaultsOf = (app) => app.shoes.defaults.map(({ shoe }) => shoe.name);
  async function edit(app, { id }, fields) {
    const form = app.editShoe(id);
    form.change(fields);
    await form.submit();
  }
  async function letDaysPass(phone, app, days) {
    phone.letTimePass(days * DAY);
    await addRuns(phone, app, ...range(1, days + 1).map((day) => run({ start: phone.nowMs - (day - 1) * DAY - HOUR })));
  }

  test.each([false, true])(
    'a corrected start date gives the runs between back (the old pair is retired: %s)',
    async (isRetired) => {
      const { app, old } = await withOld();
      const added = await addShoe(app, { name: 'New', startDay: '2026-02-15', isDefault: true });
      await app.shoes.setRetired(old.id, isRetired);
      expect(countsOf(app)).toEqual({ Old: 0, New: 44 });
      await edit(app, added, { startDay: '2026-06-01' });
      expect(countsOf(app)).toEqual({ Old: 31, New: 8 });
    },
  );

  test('a racing pair takes no run, and deleting it leaves the daily pair alone', async () => {
    const { app } = await withOld();
    const racer = await addShoe(app, { name: 'Racer', startDay: '2026-04-01' });
    expect(countsOf(app)).toEqual({ Old: 39, Racer: 0 });
    await app.shoes.delete(racer.id);
    expect([countsOf(app), defaultsOf(app)]).toEqual([{ Old: 39 }, ['Old']]);
  });

  test('an older pair whose date moves past the default’s does not take over', async () => {
    const { app, old } = await withOld();
    await addShoe(app, { name: 'New', startDay: '2026-06-01', isDefault: true });
    await edit(app, old, { startDay: '2026-06-10' });
    expect([countsOf(app), defaultsOf(app)]).toEqual([{ Old: 0, New: 8 }, ['New']]);
  });

  test('a retired pair takes no later run, whatever its date, nor when it comes back', async () => {
    const { phone, app, old } = await withOld();
    await app.shoes.setRetired(old.id, true);
    await letDaysPass(phone, app, 30);
    await edit(app, old, { startDay: '2026-03-02' });
    await app.shoes.setRetired(old.id, false);
    expect([countsOf(app), defaultsOf(app)]).toEqual([{ Old: 39 }, []]);
  });

  test('retiring the default does not bring back the one before, which takes over from today if it is chosen', async () => {
    const { phone, app, old } = await withOld();
    await app.shoes.setRetired((await addShoe(app, { name: 'New', startDay: '2026-06-01', isDefault: true })).id, true);
    await letDaysPass(phone, app, 5);
    expect([countsOf(app), defaultsOf(app)]).toEqual([{ Old: 31, New: 8 }, []]);
    await edit(app, old, { isDefault: true });
    expect([countsOf(app), defaultsOf(app)]).toEqual([{ Old: 32, New: 8 }, ['Old']]);
  });

  test('a default that starts next week waits, also for a pair that is added meanwhile', async () => {
    const { phone, app } = await withOld();
    await addShoe(app, { name: 'Next', startDay: '2026-07-01', isDefault: true });
    await addShoe(app, { name: 'Now', isDefault: true });
    await letDaysPass(phone, app, 9);
    expect(countsOf(app)).toEqual({ Old: 38, Now: 7, Next: 3 });
  });

  test('the form says what saving will move, as it is typed, and the runner’s own choices stay', async () => {
    const { app } = await withOld();
    await app.shoes.assign(app.runs.visible[0], null);
    const form = app.editShoe();
    const said = () => form.moves.map((move) => formatMove(move, null, app.entries.shoes));
    form.change({ startDay: '2026-02-20' });
    expect(said()).toEqual([]);
    form.change({ isDefault: true });
    expect(said()).toEqual(['Takes 38 runs from Old.', 'Takes 3 runs without a shoe.']);
  });

  test('changing a default that covers 2,000 runs writes one row, and asks Health nothing', async () => {
    const { phone, app } = await install(dailyRuns(2000), { inMemory: true });
    const [writes, queries] = [watchWrites(phone), queryCount(phone)];
    await addShoe(app, { startDay: '2000-01-01' });
    await settle(app);
    expect([countsOf(app), queryCount(phone) - queries]).toEqual([{ Pegasus: 2000 }, 0]);
    expect(writes).toEqual([expect.stringMatching(/INTO shoes \(.*\) VALUES \([?,]+\) $/)]);
  });

  test('property: after any series of edits, taking the last one back gives every run what it wore', () => {
    const step = fc.record({
      name: fc.constantFrom('add', 'add', 'edit', 'edit', 'edit', 'retire', 'assign', 'delete', 'wait'),
      pick: fc.nat(9),
      days: fc.option(fc.oneof(fc.integer({ min: -60, max: 12 }), fc.constant(0)), { freq: 3 }),
      isOn: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 14 }), async (steps) => {
        const { phone, app } = await withOld();
        const worn = () => countedOf(app).map((each) => app.shoes.of(each)?.id ?? null);
        /** Resolves to the function that takes the edit back, if it can be. */
        async function perform({ name, pick, days, isOn }) {
          const shoe = app.entries.shoes[pick % app.entries.shoes.length];
          const startDay = addDays(app.calendar.today, days ?? 0);
          if (name === 'wait') return letDaysPass(phone, app, 1 + (pick % 3));
          if (name === 'add' || !shoe) {
            const { id } = await addShoe(app, { startDay, isDefault: isOn });
            return () => app.shoes.delete(id);
          }
          if (name === 'delete') return void (await app.shoes.delete(shoe.id));
          if (name === 'retire') {
            await app.shoes.setRetired(shoe.id, shoe.retiredDay === null);
            return () => app.shoes.setRetired(shoe.id, shoe.retiredDay !== null);
          }
          if (name === 'assign') {
            const before = worn()[pick];
            await app.shoes.assign(countedOf(app)[pick], shoe.id);
            return () => app.shoes.assign(countedOf(app)[pick], before);
          }
          const before = app.shoes.draftOf(shoe);
          await edit(app, shoe, { isDefault: isOn, startDay: days === null ? shoe.startDay : startDay });
          return () => edit(app, shoe, before);
        }
        for (const each of steps.slice(0, -1)) await perform(each);
        const before = worn();
        const takeBack = await perform(steps.at(-1));
        await takeBack?.();
        if (takeBack) expect(worn()).toEqual(before);
        await cleanUp();
      }),
    );
  });
});

test('deleting a shoe unassigns its runs, and a later shoe does not inherit them', async () => {
  const { phone, app } = await install([daysAgo(0)]);
  const { id } = await addShoe(app);
  await app.shoes.assign(app.runs.visible[0], id);
  await app.editShoe(id).delete();
  await addShoe(app);
  expect(wearOf(await relaunch(phone, app))).toEqual([0]);
});

test.each([
  ['62.5', '62.5', ['62.5 mi', 'of 62.5 mi'], true],
  ['299.96', '300', ['299.9 mi', 'of 300 mi'], false],
])('%s of %s mi reads %j', async (starting, limit, lines, isWornOut) => {
  const { app } = await install([]);
  await app.settings.setUnits('mi');
  await addShoe(app, { starting, limit });
  expect([wearLines(app.shoes.wear[0], 'mi'), app.shoes.wear[0].isWornOut]).toEqual([lines, isWornOut]);
});

test('pairs of one model are told apart', async () => {
  const { app } = await install([]);
  for (const startDay of ['2026-01-01', '2026-05-01', '2026-05-01']) await addShoe(app, { startDay });
  expect(app.shoes.wear.map(({ label }) => label)).toEqual([
    'Pegasus (pair 3)',
    'Pegasus (pair 2)',
    'Pegasus (from 1 Jan 2026)',
  ]);
});

describe('the form', () => {
  test.each([
    [' 650 ', 650_000],
    ['650,5', 650_500],
    ['650.5', 650_500],
    ['650 km', 650_000],
    ['300 miles', 482_803.2],
    ['400mi', 643_737.6],
    ['1 000', 1_000_000],
    ['1,000', 1_000_000],
    ['1,000.5', 1_000_500],
    ['1.000,5', 1_000_500],
    ['0,125', 125],
    ['٦٥٠', 650_000],
    ['', null],
  ])('reads the limit %j as %s m', async (limit, limitM) => {
    expect((await addShoe((await install([])).app, { limit })).limitM).toEqual(limitM && expect.closeTo(limitM));
  });

  test.each([
    ['limit', '1.000', '“1.000” can be read in two ways. Type 1000, or 1.'],
    ['limit', '0', 'above zero'],
    ['limit', '310.686', '“310.686” can be read in two ways. Type 310.69.'],
    ['limit', '400 yards', 'Enter a number'],
    ['limit', '1e3', 'Enter a number'],
    ['starting', '-5', 'negative'],
    ['starting', '999999', 'at most 50,000 km'],
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(41), 'at most 40'],
    ['startDay', '2026-02-30', 'Choose a date'],
    ['startDay', '', 'Choose a date'],
  ])('refuses the %s %j with its reason, and keeps what was typed', async (field, text, reason) => {
    const { app } = await install([]);
    const form = app.editShoe();
    form.change({ name: 'Pegasus', [field]: text });
    await form.submit();
    expect([formatProblem(form.errors[field]), form.draft[field], app.entries.shoes]).toEqual([
      expect.stringContaining(reason),
      text,
      [],
    ]);
  });

  test.each([`Jo's "fast" ones'); --`, '👟🇯🇵'.repeat(20), 'נעלי ריצה', '跑鞋'])(
    'keeps the name %s as typed',
    async (name) => {
      const { phone, app } = await install([]);
      await addShoe(app, { name: ` ${name} ` });
      expect((await relaunch(phone, app)).entries.shoes[0].name).toBe(name);
    },
  );

  test('saved unchanged in miles leaves the stored distances unchanged', async () => {
    const { app } = await install([]);
    const shoe = await addShoe(app, { limit: '650', starting: '12,34' });
    await app.settings.setUnits('mi');
    const form = app.editShoe(shoe.id);
    await form.submit();
    expect([form.state, form.draft.limit, app.entries.shoes]).toEqual(['done', '403.89', [shoe]]);
  });

  test('saves once for two quick taps', async () => {
    const { app } = await install([]);
    const form = app.editShoe();
    form.change({ name: 'Pegasus' });
    await Promise.all([form.submit(), form.submit()]);
    await form.submit();
    expect(app.entries.shoes).toHaveLength(1);
  });
});

test('property: a shoe’s distance is its start plus its counted runs, after syncs, duplicates, deletions, purges and refunds', () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'add', 'add', 'delete', 'purge', 'refund', 'unlock', 'resync'),
    fc.nat(5),
    fc.integer({ min: 3000, max: 9000 }),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 15 }), async (steps) => {
      // Twenty newer runs wear none, so all of its own are locked without the unlock.
      let { phone, app } = await install(dailyRuns(20));
      await addShoe(app, { startDay: '2026-01-01', starting: '7', isDefault: true });
      for (const each of app.runs.visible) await app.shoes.assign(each, null);
      const slots = range(0, 6).map(() => []);
      for (const [name, slot, distanceM] of steps) {
        if (name === 'add') phone.health.add(slots[slot][slots[slot].push(daysAgo(30 + slot, { distanceM })) - 1]);
        if (name === 'delete' && slots[slot].length > 0) phone.health.delete(idOf(slots[slot].shift()));
        if (name === 'refund') phone.appStore.refund();
        if (name === 'unlock') phone.appStore.pay();
        if (name === 'resync') await resync(app);
        if (name === 'purge') app = await purgeCache(phone, app);
        await returnToApp(phone, app);
        expect(wearOf(app)).toEqual([
          7000 + sum(slots.map((entries) => Math.max(0, ...entries.map(({ workout }) => workout.distanceM)))),
        ]);
      }
      await cleanUp();
    }),
    { numRuns: 25 },
  );
});
