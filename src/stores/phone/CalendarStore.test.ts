import { run } from '../../../tests/support/builders';
import { addRuns, launch, newPhone, returnToApp } from '../../../tests/support/phone';

async function openOnSundayEvening() {
  const phone = newPhone([run({ start: '2026-06-21T07:00Z' })]);
  phone.nowMs = Date.parse('2026-06-21T23:30:10Z');
  const app = await launch(phone);
  return { phone, app, thisWeek: () => app.overview.period.current };
}

test('at midnight on Sunday, "this week" begins while the app stays open', async () => {
  const { phone, thisWeek } = await openOnSundayEvening();
  phone.letTimePass(29 * 60_000 + 49_000);
  expect(thisWeek()).toMatchObject({ from: '2026-06-15', runs: 1 });
  phone.letTimePass(1000);
  expect(thisWeek()).toMatchObject({ from: '2026-06-22', runs: 0 });
});

test.each([
  ['on the next foreground', ({ phone, app }) => returnToApp(phone, app)],
  ['within a minute', ({ phone }) => phone.letTimePass(60_000)],
])('after a flight, today follows the system’s zone %s', async (_, cause) => {
  const opened = await openOnSundayEvening();
  opened.phone.timeZone = 'Asia/Tokyo';
  await cause(opened);
  expect([opened.app.calendar.today, opened.thisWeek().from]).toEqual(['2026-06-22', '2026-06-22']);
});

test('after a flight, a run without a zone of its own takes the new one', async () => {
  const { phone, app } = await openOnSundayEvening();
  phone.timeZone = 'Asia/Tokyo';
  await addRuns(phone, app, run({ start: '2026-06-21T22:00Z' }));
  expect(app.runs.visible[0]).toMatchObject({ day: '2026-06-22', startMinute: 7 * 60 });
});
