import { range } from 'ramda';
import { dailyRuns, daysAgo, even, idOf, run } from '../../../tests/support/builders';
import { install, launch, newPhone } from '../../../tests/support/phone';
import { layRings } from '../../components/rings/ringLayout';
import { formatDateIndex } from '../../modules/format/dates';
import { measureText } from '../../modules/format/measures';
import { yearHeadline } from '../../modules/format/periods';
import { formatYearChange, ringsSummary } from '../../modules/format/review';
import { dateIndexOf } from '../../modules/manyRuns/volume/years';

const on = (day, km = 5, fields = {}) =>
  run({ start: `${day}T07:00Z`, distanceM: km * 1000, durationSec: km * 300, ...fields });
const UNLOCKED = { unlocked: true, inMemory: true };
const headlineOf = ({ form }) => {
  const { measure, note } = yearHeadline(form.lead, 'km');
  return `${measureText(measure)}. ${note}`;
};

test('the locked rings are the same whatever the locked runs’ distances and paces', async () => {
  async function drawnWith(fieldsOf) {
    const locked = range(0, 60).map((index) => daysAgo(30 + index * 11, fieldsOf(index)));
    const { allRings } = (await install([...dailyRuns(20), ...locked], { inMemory: true })).app.review;
    return [[...layRings(allRings, 358, 26).paths()], ringsSummary(allRings)];
  }
  const drawn = await drawnWith(() => ({}));
  expect(drawn[1]).toBe('A ring for each year from 2024 to 2026, with 80 runs. 60 are locked.');
  expect(await drawnWith((index) => ({ distanceM: 3000 + index * 900, durationSec: 1500 + index * 280 }))).toEqual(
    drawn,
  );
});

test('a review has the year’s biggest month and week, and the bests that it set', async () => {
  const best = on('2025-03-04', 5, even(5000, 1400));
  const entries = [
    on('2026-02-01', 5, even(5000, 1300)),
    on('2026-01-01', 30),
    on('2025-12-29', 9),
    on('2025-03-09', 12),
    best,
  ];
  const { app } = await install([...entries, on('2024-01-02', 5, even(5000, 1500))], UNLOCKED);
  const review = app.review.of(2025);
  expect([review.biggestMonth.from, review.biggestWeek.from, review.longest.distanceM]).toEqual([
    '2025-03-01',
    '2025-03-03',
    12_000,
  ]);
  expect(formatYearChange(review, 'km')).toBe('21 km more than in 2024');
  expect(app.review.bestsOf(2025).map(({ distance, run }) => [distance, run.id])).toEqual(
    ['5k', 'mile', '1k'].map((key) => [key, idOf(best)]),
  );
  expect(app.review.of(2026).biggestWeek.distanceM).toBe(30_000);
});

test('a doubtful run is no year’s longest, and no marathon in the rings', async () => {
  const { app } = await install([...dailyRuns(15), daysAgo(20, { distanceM: 45_000, durationSec: 7900 })], UNLOCKED);
  expect([app.review.of(2026).longest.distanceM, ringsSummary(app.review.allRings)]).toEqual([
    5000,
    'The ring of 2026, with 16 runs.',
  ]);
});

test('last year is offered in January only', async () => {
  const phone = newPhone([on('2026-05-01')]);
  phone.nowMs = Date.parse('2027-01-31T12:00Z');
  const app = await launch(phone);
  expect(app.review.offeredYear).toBe(2026);
  phone.nowMs = Date.parse('2027-02-01T12:00Z');
  app.calendar.update();
  expect(app.review.offeredYear).toBeNull();
});

describe('year over year', () => {
  test('against a first, part year gives the chosen date’s distance, and that line starts with its runs', async () => {
    const { app } = await install([on('2026-06-01', 263), on('2026-04-01', 271), on('2025-08-01')], UNLOCKED);
    app.form.chooseDate(dateIndexOf('2026-04-10'));
    expect(headlineOf(app)).toMatch(/^271 km\. In all of 2025: 5 km/);
    expect(app.form.years.map(({ firstDate }) => formatDateIndex(firstDate))).toEqual(['1 Aug', '1 Jan']);
  });

  test('while free starts at the first visible run, and says nothing of the days before', async () => {
    const { app } = await install(dailyRuns(30), { inMemory: true });
    expect(formatDateIndex(app.form.lead.current.firstDate)).toBe('5 Jun');
    app.form.chooseDate(dateIndexOf('2026-06-06'));
    expect(headlineOf(app)).toMatch(/^10 km/);
    app.form.chooseDate(dateIndexOf('2026-04-10'));
    expect(headlineOf(app)).toMatch(/^Locked/);
  });

  test('rounds once, compares any two years, and has no 29 February for two common ones', async () => {
    const { app } = await install(
      [on('2026-01-02', 135.6), on('2025-01-02', 102.4), on('2024-09-02', 50), on('2023-01-02', 20)],
      UNLOCKED,
    );
    app.form.chooseDate(dateIndexOf('2024-02-29'));
    expect(headlineOf(app)).toBe('34 km ahead. Against 2025 by 28 Feb');
    app.form.showYear(2023);
    app.form.compareWith(2024);
    expect(headlineOf(app)).toBe('30 km behind. Against 2024 by 31 Dec');
  });
});

test('with one run locked, the calendar locks only the days from that run on, and ends with this month', async () => {
  const { app } = await install([...dailyRuns(20), on('2025-11-10')], { inMemory: true });
  expect(app.habits.calendar.days.at(-1).day).toBe('2026-06-30');
  app.habits.setYear(2025);
  const { days } = app.habits.calendar;
  expect([days[0].day, days.filter(({ state }) => state === 'locked').map(({ day }) => day)]).toEqual([
    '2025-11-01',
    ['2025-11-10'],
  ]);
});
