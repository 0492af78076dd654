import * as fc from 'fast-check';
import { range, sum } from 'ramda';
import { dailyRuns, DAY, daysAgo, idOf } from '../../tests/support/builders';
import { cleanUp } from '../../tests/support/cleanUp';
import {
  addRuns,
  addShoe,
  install,
  purgeCache,
  queryCount,
  relaunch,
  resync,
  returnToApp,
  runOf,
} from '../../tests/support/phone';
import { addDays } from '../modules/basics/calendar/days';
import { formatDistance } from '../modules/format/measures';
import { wearLines } from '../modules/format/shoes';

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
  expect([form.offer.taken.length, app.entries.shoes.length]).toEqual([63, 1]);
  const used = new Set();
  phone.sqlite.beforeStatement = (sql) => used.add(sql.includes('details'));
  await form.submit(true);
  expect([wearOf(app), [...used]]).toEqual([[63 * 5000, 5000], [false]]);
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

describe('putting past runs right', () => {
  /** Ten runs that "Old" took as the default, the newest of them today. */
  async function withOld(options) {
    const { phone, app } = await install([], options);
    const old = await addShoe(app, { name: 'Old', startDay: '2026-01-01' });
    await addRuns(phone, app, ...dailyRuns(options?.runs ?? 10));
    return { phone, app, old };
  }
  async function offerFor(app, id, fields) {
    const form = app.editShoe(id);
    form.change(fields);
    await form.submit();
    return { form, counts: form.offer && [form.offer.taken.length, form.offer.released.length] };
  }

  test('a new default is offered the runs that the old one took, but none whose shoe the runner chose', async () => {
    const { app, old } = await withOld();
    await app.shoes.assign(app.runs.visible[0], null);
    await app.shoes.assign(app.runs.visible[1], old.id);
    const { form, counts } = await offerFor(app, undefined, { name: 'New', startDay: '2026-06-20', isDefault: true });
    await form.submit(true);
    expect([counts, wearOf(app)]).toEqual([
      [3, 0],
      [15_000, 30_000],
    ]);
  });

  test('a later start date releases the runs before it, locked ones too, to the default of their day', async () => {
    const { app } = await withOld({ runs: 30 });
    const added = await addShoe(app, { name: 'New', startDay: '2026-05-01', isDefault: true }, true);
    const { form, counts } = await offerFor(app, added.id, { startDay: '2026-06-20' });
    await form.submit(true);
    expect([counts, wearOf(app)]).toEqual([
      [0, 25],
      [25_000, 125_000],
    ]);
  });

  test('no other edit asks', async () => {
    const { app } = await install(dailyRuns(3));
    const { id } = await addShoe(app, { startDay: '2026-01-01' });
    await app.shoes.setRetired(id, true);
    for (const fields of [{ limit: '600' }, { name: 'Renamed' }])
      expect((await offerFor(app, id, fields)).form.state).toBe('done');
  });

  test('the runs of a deleted pair are offered to the next, also those that it was chosen for', async () => {
    const { app, old } = await withOld();
    await app.shoes.assign(app.runs.visible[0], old.id);
    await app.shoes.delete(old.id);
    await addShoe(app, { startDay: '2026-01-01' }, true);
    expect(wearOf(app)).toEqual([50_000]);
  });

  test('moving 500 runs is one transaction, and asks Health nothing', async () => {
    const { phone, app } = await withOld({ runs: 500 });
    const [statements, queries] = [[], queryCount(phone)];
    phone.sqlite.beforeStatement = (sql, name) => statements.push(`${name} ${sql.split(' ')[0]}`);
    await addShoe(app, { name: 'New', startDay: '2025-01-01', isDefault: true }, true);
    expect([wearOf(app), queryCount(phone)]).toEqual([[2_500_000, 0], queries]);
    expect(statements.filter((statement) => statement !== 'entries.db INSERT')).toEqual([
      'entries.db BEGIN',
      'entries.db COMMIT',
    ]);
  });

  test('a default that starts next week leaves this week’s runs to the old one', async () => {
    const { phone, app } = await withOld({ runs: 0 });
    await addShoe(app, { name: 'New', startDay: '2026-06-29', isDefault: true });
    await addRuns(phone, app, daysAgo(0));
    phone.letTimePass(6 * DAY);
    await addRuns(phone, app, daysAgo(-6, { distanceM: 4000 }), daysAgo(-2));
    expect(wearOf(app)).toEqual([4000, 10_000]);
  });

  test('retiring the default does not bring back the one before, and making that the default again does', async () => {
    const { app, old } = await withOld({ runs: 0 });
    await app.shoes.setRetired((await addShoe(app, { name: 'New', isDefault: true })).id, true);
    expect(app.shoes.todaysDefault).toBeNull();
    await addShoe(app, { name: 'Third', isDefault: true });
    await offerFor(app, old.id, { isDefault: true });
    expect(app.shoes.todaysDefault.name).toBe('Old');
  });

  test('property: no move changes a shoe that the runner chose, and after one that is accepted no run precedes its pair', () => {
    const step = fc.tuple(
      fc.constantFrom('add', 'add', 'redate', 'choose', 'retire', 'delete'),
      fc.nat(9),
      fc.nat(11),
      fc.boolean(),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 14 }), async (steps) => {
        const { app } = await withOld({ inMemory: true });
        const chosen = new Map();
        for (const [name, a, days, isOn] of steps) {
          const [run, shoe] = [app.runs.visible[a], app.entries.shoes[a % app.entries.shoes.length]];
          const startDay = addDays('2026-06-25', -days);
          if (name === 'add') await addShoe(app, { startDay, isDefault: isOn }, true);
          if (shoe && name === 'redate') await (await offerFor(app, shoe.id, { startDay })).form.submit(true);
          if (shoe && name === 'choose') await app.shoes.assign(run, chosen.set(run, isOn ? shoe.id : null).get(run));
          if (shoe && name === 'retire') await app.shoes.setRetired(shoe.id, isOn);
          if (shoe && name === 'delete') {
            await app.shoes.delete(shoe.id);
            chosen.forEach((id, each) => id === shoe.id && chosen.delete(each));
          }
          for (const each of app.runs.visible) {
            const worn = app.shoes.of(each);
            if (chosen.has(each)) expect(worn?.id ?? null).toBe(chosen.get(each));
            else expect(each.day >= (worn?.startDay ?? '')).toBe(true);
          }
          expect(app.shoes.todaysDefault?.isRetired).toBeFalsy();
        }
      }),
    );
  });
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
    ['1,000.5', 1_000_500],
    ['1.000,5', 1_000_500],
    ['0,125', 125],
    ['٦٥٠', 650_000],
    ['', null],
  ])('reads the limit %j as %s m', async (limit, limitM) => {
    expect((await addShoe((await install([])).app, { limit })).limitM).toEqual(limitM && expect.closeTo(limitM));
  });

  test.each([
    ['limit', '1,000', '“1,000” can be read in two ways. Type 1000, or 1.'],
    ['limit', '1.000', 'two ways'],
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
