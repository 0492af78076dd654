import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { dailyRuns, daysAgo, idOf } from '../../tests/support/builders';
import { cleanUp } from '../../tests/support/cleanUp';
import { addRuns, addShoe, install, purgeCache, relaunch, resync, returnToApp, runOf } from '../../tests/support/phone';
import { formatDistance } from '../modules/format/measures';

const wearOf = (app) => app.shoes.wear.map(({ distanceM }) => distanceM);

test('100 mi at the start and a run of 10 km are 170.9 km', async () => {
  const { phone, app } = await install([]);
  await app.settings.setUnits('mi');
  await addShoe(app, { starting: '100' });
  await addRuns(phone, app, daysAgo(0, { distanceM: 10_000 }));
  expect(formatDistance(wearOf(app)[0], 'km', 1)).toBe('170.9 km');
});

test('the default goes to runs that arrive later and start on or after its date, and stays so', async () => {
  const there = daysAgo(1);
  const { phone, app } = await install([there]);
  await addShoe(app, { startDay: '2026-06-22', isDefault: true });
  const [before, onTheDay] = [daysAgo(3), daysAgo(2)];
  await addRuns(phone, app, before, onTheDay);
  await addShoe(app, { name: 'Other', startDay: '2020-01-01', isDefault: true });
  await resync(app);
  const purged = await purgeCache(phone, app);
  expect([there, before, onTheDay].map((entry) => purged.shoes.of(runOf(purged, entry))?.name)).toEqual([
    undefined,
    undefined,
    'Pegasus',
  ]);
});

test('saving offers the runs since its date that have no shoe, locked ones too, and reads no sample', async () => {
  const { phone, app } = await install(dailyRuns(70));
  await app.shoes.assign(app.runs.visible[0], (await addShoe(app)).id);
  const form = app.editShoe();
  form.change({ name: 'Old', startDay: '2026-04-22' });
  await form.submit();
  expect([form.offeredRuns, app.entries.shoes.length]).toEqual([63, 1]);
  const used = new Set();
  phone.sqlite.beforeStatement = (_, name) => used.add(name);
  await form.submit(true);
  expect([wearOf(app), [...used]]).toEqual([[63 * 5000, 5000], ['entries.db']]);
});

test('there is at most one default, and a retired shoe is none', async () => {
  const { phone, app } = await install([]);
  await addShoe(app, { isDefault: true });
  const second = await addShoe(app, { isDefault: true });
  expect(app.entries.shoes.map(({ isDefault }) => isDefault)).toEqual([false, true]);
  await app.shoes.setRetired(second.id, true);
  await addRuns(phone, app, daysAgo(0));
  expect([app.entries.shoes.some(({ isDefault }) => isDefault), wearOf(app)]).toEqual([false, [0, 0]]);
});

test.each([
  [4999, false],
  [5000, true],
])('at %s m of a 5 km limit the badge shows: %s', async (distanceM, isWornOut) => {
  const { app } = await install([daysAgo(0, { distanceM })]);
  await addShoe(app, { limit: '5' }, true);
  expect(app.shoes.wear[0].isWornOut).toBe(isWornOut);
});

test('deleting a shoe unassigns its runs, and a later shoe does not inherit them', async () => {
  const { phone, app } = await install([daysAgo(0)]);
  await app.editShoe((await addShoe(app, {}, true)).id).delete();
  await addShoe(app);
  expect(wearOf(await relaunch(phone, app))).toEqual([0]);
});

describe('the form', () => {
  test.each([
    [' 650 ', 650_000],
    ['650,5', 650_500],
    ['650.5', 650_500],
    ['650 km', 650_000],
    ['1 000', 1_000_000],
    ['1,000.5', 1_000_500],
    ['1.000,5', 1_000_500],
    ['0,125', 125],
    ['٦٥٠', 650_000],
    ['', null],
  ])('reads the limit %j as %s m', async (limit, limitM) => {
    expect((await addShoe((await install([])).app, { limit })).limitM).toBe(limitM);
  });

  test.each([
    ['limit', '1,000', '“1,000” can be read in two ways. Type 1000, or 1.'],
    ['limit', '1.000', 'two ways'],
    ['limit', '0', 'above zero'],
    ['limit', '400 mi', 'Enter a number'],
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
    expect([form.errors[field], form.draft[field], app.entries.shoes]).toEqual([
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
      // Twenty newer runs were there before the shoe, so all of its own are locked without the unlock.
      let { phone, app } = await install(dailyRuns(20));
      await addShoe(app, { startDay: '2026-01-01', starting: '7', isDefault: true });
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
