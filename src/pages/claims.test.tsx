import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'ramda';
import {
  along,
  dailyRuns,
  DAY,
  daysAgo,
  even,
  HOUR,
  NOW,
  paused,
  readings,
  run,
  spans,
  square,
  START,
} from '../../tests/support/builders';
import { newPhone, nextTick, notified } from '../../tests/support/phone';
import {
  button,
  chartNamed,
  holdPass,
  lacks,
  meanwhile,
  openApp,
  returnOnScreen,
  shows,
  texts,
} from '../../tests/support/screens';

function phoneAt(now, entries, options) {
  const phone = newPhone(entries, options);
  phone.nowMs = Date.parse(now);
  return phone;
}

/** 5 km each morning, both days included. */
const mornings = (from, to) =>
  range(0, (Date.parse(to) - Date.parse(from)) / DAY + 1).map((day) =>
    run({ start: Date.parse(from) + day * DAY + 7 * HOUR }),
  );

describe('while runs are locked', () => {
  const BANNER = /^Analysing latest 20 of \d+ runs/;
  const onLoop = (days, secPerKm) => daysAgo(days, along(square(), { secPerKm }));
  const history = () => [onLoop(0, 280), ...range(1, 28).map((days) => onLoop(days, 300)), onLoop(400, 250)];

  test('a medal, a rank, a comparison and a route say what they cover', async () => {
    const { press } = await openApp(newPhone(history()));
    shows('Best 1 km, mile and 5 km of your latest 20');
    await press('All runs');
    shows('Best 1 km, mile and 5 km of your latest 20');
    await press(/^Wed 24 Jun/);
    await press('Fastest efforts');
    await press(/^Route,/);
    shows('Best 1 km, mile and 5 km of your latest 20', 'Fastest of your latest 20');
    expect(button(/^5 km, 23:20, .*Fastest of your latest 20$/)).toBeOnTheScreen();
    await press(/Route 1, Fastest/);
    expect(button(BANNER)).toBeVisible();
  });

  test('Bests and a distance’s page say so once, and claim no first and no year', async () => {
    const { press } = await openApp(newPhone(history()));
    await press('Bests & Routes');
    expect(button(BANNER)).toBeVisible();
    await press('Top ten: 5 km');
    expect(button(BANNER)).toBeVisible();
    lacks(/first|year/);
  });

  test.each([
    [50, '20+ weeks'],
    [20, '20 weeks'],
  ])('a streak of %s weeks reads "%s"', async (weeks, streak) => {
    const { press } = await openApp(newPhone([...range(0, weeks).map((week) => daysAgo(7 * week)), daysAgo(500)]));
    await press('Habits');
    expect(screen.getByLabelText(`Current streak: ${streak}`)).toBeVisible();
    expect(screen.getByLabelText('Longest streak: 20+ weeks')).toBeVisible();
  });

  test('a metric, last year, and a year of the list or calendar say that they are locked', async () => {
    const old = daysAgo(400, { samples: { power: readings(0, 1500, 5, 250) } });
    const daily = { vo2max: [[NOW - 400 * DAY, NOW - 400 * DAY, 50, 'Watch']] };
    const { press } = await openApp(
      newPhone([...range(0, 20).map((days) => daysAgo(days)), old, daysAgo(545)], { daily }),
    );
    await press('Form');
    expect(screen.getByLabelText('VO₂max, Only from before your latest 20 runs. Unlock to see it.')).toBeVisible();
    expect(screen.getByLabelText(/Power, None in your latest 20 runs$/)).toBeVisible();
    shows('Unlock to compare with 2025.');
    await press('Habits');
    await press('Earlier year');
    shows('Locked', 'Unlock all runs to see this year.');
    await press('Overview');
    await press('All runs');
    await press('Fastest', 'radio');
    await press('Month or kind');
    await press('2025', 'radio');
    shows(/^These runs are locked/);
  });
});

test('during the pass, medals and routes say "so far"', async () => {
  const entries = range(0, 30).map((days) => daysAgo(days, along(square(), { secPerKm: 300 + days })));
  const phone = newPhone(entries);
  const { app, press } = await openApp(phone);
  const goOn = holdPass(phone, entries.slice(20));
  await act(() => app.unlock.buy().then(nextTick));
  shows('Best 1 km, mile and 5 km so far');
  await fireEvent.press(button('Bests & Routes'));
  shows('Analysed so far: 20 of 30 runs');
  await meanwhile(app, goOn);
  await press('Bests & Routes');
  lacks(/so far/);
});

describe('a distance without a best gives the true reason', () => {
  async function bestsOf(entries, change = () => undefined) {
    const opened = await openApp(newPhone(entries));
    await meanwhile(opened.app, () => change(opened.app));
    await opened.press('Bests & Routes');
    return opened;
  }

  test('18 runs of 6 km, each with a total alone', async () => {
    const { press } = await bestsOf(
      range(0, 18).map((days) => daysAgo(days, { distanceM: 6000, durationSec: 1800 + days })),
    );
    expect(screen.getByLabelText('10 km, Not run yet')).toBeVisible();
    await press(/^5 km, 5:00\/km, over 6 km/);
    expect(screen.getByLabelText('Time: 30:00')).toBeOnTheScreen();
  });

  test('5 km in 60:00, and 10 km in 46:00 as one sample', async () => {
    await bestsOf([daysAgo(1, { durationSec: 3600 }), daysAgo(2, { distanceM: 10_000, durationSec: 2760 })]);
    for (const name of [/^5 km, 4:36\/km, over 10 km/, 'Fastest timed: 1:00:00']) expect(button(name)).toBeVisible();
  });

  test('the only marathon is left out', async () => {
    await bestsOf([daysAgo(1, even(42_200, 14_000))], (app) =>
      app.corrections.mark(app.runs.visible[0], 'leftOut', true),
    );
    expect(screen.getByLabelText('Marathon, Left out of bests')).toBeVisible();
  });

  test('a ride with only a total has no average to show', async () => {
    await bestsOf([daysAgo(1, { distanceM: 20_000, durationSec: 2880 })]);
    expect(screen.getByLabelText('10 km, Only in a run that looks too fast')).toBeVisible();
    lacks(/, over/);
  });
});

test('a treadmill run without samples hears no word of permissions', async () => {
  const { press } = await openApp(newPhone([run({ indoor: true })]));
  await press(/^Mon 4 May/);
  shows('No splits in Health for this run.');
  lacks(/allow|Settings/i);
});

describe('a period is compared with the one before it', () => {
  test('not where the history starts on 18 November, on 20 December', async () => {
    const { press } = await openApp(
      phoneAt('2026-12-20T12:00Z', mornings('2026-11-18', '2026-12-20'), { unlocked: true }),
    );
    for (const period of ['This month', 'This year']) {
      await press(period, 'radio');
      shows(/^\d+ runs · /);
      lacks(/^By this time/);
    }
  });

  test('nor on Form in June, where it starts on 2 December', async () => {
    const { press } = await openApp(newPhone([run({ start: '2025-12-02' }), run()]));
    await press('Form');
    shows('In all of 2025: 5 km.');
  });

  test('as level, for 5.01 km after 5.05 km', async () => {
    await openApp(newPhone([daysAgo(0, { distanceM: 5010 }), daysAgo(7, { distanceM: 5050 }), daysAgo(20)]));
    shows(/^By this time last week: 5.[01] km.$/);
    lacks(/behind/);
  });

  test('up to yesterday before today’s run', async () => {
    const { press } = await openApp(
      phoneAt('2026-06-24T06:00Z', mornings('2026-02-24', '2026-06-23'), { unlocked: true }),
    );

    shows('10.0', 'By this time last week: 10.0 km.', '140 km in four weeks.', 'Steady.');
    await press('This month', 'radio');
    shows('115.0', 'By this time last month: 115.0 km.');
  });

  test('with all of February, on 30 March', async () => {
    const { press } = await openApp(
      phoneAt('2026-03-30T12:00Z', mornings('2026-02-01', '2026-03-30'), { unlocked: true }),
    );
    await press('This month', 'radio');
    shows('By this time last month: 140.0 km.');
  });

  test('by the chosen date on Form, where the headline agrees with the totals beneath', async () => {
    const runOn = (start, distanceM) => run({ start, distanceM, durationSec: 9000 });
    const { press } = await openApp(
      newPhone([runOn('2025-01-03', 10_000), runOn('2025-05-01', 40_000), runOn('2026-02-01', 14_000)]),
    );
    await press('Form');
    expect(screen.getByLabelText('36 km behind, Against 2025 by 23 Jun')).toBeVisible();
    await (await chartNamed(/^Distance through the year/)).touch([80, 50]);
    expect(screen.getByLabelText(/^4 km ahead, Against 2025 by \d+ (Feb|Mar)$/)).toBeVisible();
    for (const label of [/^2026 by .*: 14 km/, /^2025 by .*: 10 km/])
      expect(screen.getByLabelText(label)).toBeVisible();
  });
});

test('6 Saturdays, 6 Sundays and 2 Tuesdays are Saturdays and Sundays', async () => {
  const at = (day, week, hour) => run({ start: Date.UTC(2026, 4, day + 7 * week, hour) });
  const weekends = range(0, 6).flatMap((week) => [at(2, week, 6 + week), at(3, week, 12 + week)]);
  const { press } = await openApp(newPhone([...weekends, at(5, 0, 19), at(5, 1, 19)]));
  await press('Habits');
  for (const label of ['Day: Saturdays and Sundays', 'Start: 19:00–20:00'])
    expect(screen.getByLabelText(label)).toBeVisible();
});

test('a new watch from mid-month shows its readings, also without any run', async () => {
  const reading = (day, value, source) => [Date.UTC(2026, 5, day, 9), Date.UTC(2026, 5, day, 9), value, source];
  const vo2max = [...range(1, 21).map((day) => reading(day, 48, 'Old')), reading(23, 51, 'New')];
  const { press } = await openApp(newPhone([], { daily: { vo2max } }));
  await press('Form');
  expect(screen.getByLabelText('Tue 23 Jun 2026, Latest, 51.0 ml/kg/min')).toBeVisible();
});

test('a run without enough like it is not compared, and a trend of one run a month has only its typical figure', async () => {
  const { press } = await openApp(
    newPhone(range(0, 12).map((month) => daysAgo(31 * month, { durationSec: month < 6 ? 1440 : 1500 }))),
  );
  await press(/^Wed 24 Jun/);
  lacks(/similar|compare/);
  await press('Back');
  await press('Pace & Heart');
  await press('3 months', 'radio');
  shows('23 Apr – 24 Jun 2026');
  await press('All', 'radio');
  lacks(/faster/);
});

test('a day’s runs are headed by the day’s total', async () => {
  const { press } = await openApp(
    newPhone([run(), run({ start: START + 9 * HOUR, distanceM: 4000 }), run({ start: START - DAY })]),
  );
  await press('Habits');
  await press(/^Mon 4 May 2026, 2 runs/);
  shows('4 May 2026', '2 runs · 9.0 km');
});

test('notifications that are off promise nothing, and two runs’ bests read as two', async () => {
  const phone = newPhone([daysAgo(9, even(5000, 1500))]);
  const { app, press } = await openApp(phone);
  await press('Settings');
  shows('Turn on to be told when a new run sets a best.');
  await press('New personal bests', 'switch');
  await returnOnScreen(phone, app, () =>
    [daysAgo(0, even(5000, 1450)), daysAgo(1, even(1000, 240))].forEach((entry) => phone.health.add(entry)),
  );
  expect(notified(phone)).toEqual(['New 5 km best: 24:10. Also mile in 7:47. In another run: 1 km in 4:00.']);
});

test('an effort that holds a pause says so', async () => {
  const distance = [...spans(0, 750, 3, 10), ...spans(870, 1620, 3, 10)];
  const { press } = await openApp(newPhone([run({ ...paused([750, 870]), samples: { distance } })]));
  await press(/^Mon 4 May/);
  await press('Fastest efforts');
  for (const name of [/^5 km, 27:00, With stops/, /^1 km, 5:00, The only/]) expect(button(name)).toBeOnTheScreen();
});

test('identical copies of a run share one card', async () => {
  const { press } = await openApp(
    newPhone([run({ distanceM: 5010 }), ...['Relay', 'Relay', 'Sync'].map((source) => run({ source }))]),
  );
  await press(/^Mon 4 May/);
  await press(/^Recording/);
  expect(texts().filter((text) => text.startsWith('Also recorded'))).toEqual([
    'Also recorded by Relay and Sync (3 copies)',
  ]);
});

test('the bars reach the current period', async () => {
  const { press } = await openApp(newPhone([run({ start: '2026-04-04' })]));
  await press('Months', 'radio');
  expect(screen.getByRole('adjustable', { name: /May 2026: 0.0 km. June 2026: 0.0 km.$/ })).toBeVisible();
});

test('Back retraces each screen, also when one run was opened twice', async () => {
  const { press } = await openApp(newPhone([run()]));
  await press(/^Mon 4 May/);
  await press('Fastest efforts');
  await press(/^5 km, 25:00/);
  await press(/^1st, 25:00/);
  for (const heading of ['Top ten', 'Mon 4 May 2026', 'Overview']) {
    await press('Back');
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  }
});

test('a locked build-up’s longest run is not called the longest of the latest 20, which its race is', async () => {
  const { press } = await openApp(
    newPhone(dailyRuns(25, (age) => (age === 0 ? { distanceM: 21_100, durationSec: 6600 } : {}))),
  );
  await press(/^Wed 24 Jun/);
  await press('Build-up');
  for (const name of ['Longest run, 5.0 km', /^Analysing latest 20/]) expect(button(name)).toBeOnTheScreen();
  lacks(/Longest of your latest/);
});
