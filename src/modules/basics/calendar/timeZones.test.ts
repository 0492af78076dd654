import { run } from '../../../../tests/support/builders';
import { mayLog } from '../../../../tests/support/log';
import { launch, newPhone, relaunch } from '../../../../tests/support/phone';

const NEW_YEAR = '2024-12-31T23:00:00Z';

async function importIn(phoneZone, timeZone) {
  const phone = newPhone([run({ start: NEW_YEAR, timeZone })]);
  phone.timeZone = phoneZone;
  return { phone, app: await launch(phone) };
}

test.each(['Europe/Paris', null])(
  'a run in Paris stays in January after a move to New York (zone: %s)',
  async (timeZone) => {
    const { phone, app } = await importIn('Europe/Paris', timeZone);
    phone.timeZone = 'America/New_York';
    const moved = await relaunch(phone, app);
    await moved.pipeline.resyncAll();
    expect(moved.runs.visible[0].day).toBe('2025-01-01');
    expect([moved.runs.visible[0].startMinute, moved.overview.barsOf('month').map(({ from }) => from)]).toEqual([
      0,
      ['2025-01-01'],
    ]);
  },
);

test.each([
  ['Europe/Paris', '2025-01-01'],
  ['GMT+0100', '2025-01-01'],
  ['Mars/Olympus', '2024-12-31'],
  ['', '2024-12-31'],
])('on a phone in New York, the zone "%s" gives %s', async (timeZone, day) => {
  mayLog(/Invalid time zone/);
  expect((await importIn('America/New_York', timeZone)).app.runs.visible[0].day).toBe(day);
});
