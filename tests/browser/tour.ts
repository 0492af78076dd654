import { followPhone } from '../../src/modules/format/conventions';
import { rich, t } from '../../src/modules/format/words';

/** Has the helpers below look for the words of that locale's language. */
export const speak = (locale) => followPhone({}, [locale.slice(0, 2)]);

/** The pattern of a label that starts with a message. An argument that is not given may be anything. */
export function starting(message, values = {}) {
  const anything = Object.fromEntries([...message.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, '§']));
  const text = rich(message, { ...anything, ...values })
    .map((span) => span.text)
    .join('');
  return new RegExp(
    `^${text
      .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
      .replace(/§/g, '.*')
      .replace(/\s/g, '\\s')}`,
  );
}

export const control = (page, name, role = 'button') =>
  page.getByRole(role, { name: typeof name === 'string' ? t(name) : name, exact: true }).first();
export const field = (page, name) =>
  page
    .getByLabel(typeof name === 'string' ? t(name) : name, { exact: true })
    .filter({ visible: true })
    .first();

/** Goes through every screen as a runner would, from the first launch, and calls `visit` with the name of each. */
export async function tour(page, { hasRuns = true, buys = true }, visit) {
  async function tap(name, role) {
    await control(page, name, role).click();
    // Lets the screen before go, and the pressed look fade.
    await page.waitForTimeout(300);
  }
  const has = async (name, role) => (await control(page, name, role).count()) > 0;
  async function see(screen, name, role) {
    await tap(name, role);
    await visit(screen);
  }
  const run = /\d:\d\d.*\d (km|mi)\b/;
  const idle = () => page.evaluate('window.phone.stores.idle()');

  await control(page, 'Connect health data').waitFor();
  await visit('Onboarding');
  await tap('Connect health data');
  await control(page, 'Settings').waitFor();
  await idle();
  await visit('Overview');

  await tap('Settings');
  await field(page, 'Enter max heart rate').fill('190');
  await see('Settings', 'Save');
  await see('Own limits', 'Own limits', 'radio');
  await tap('Cancel');
  await see('Privacy policy', 'Privacy policy');
  await tap('Back');
  await see('Unlock', 'Unlock all runs');
  if (buys) {
    await tap(starting('Buy for {price}'));
    // The rings fade in.
    await page.waitForTimeout(1200);
    await visit('Unlocked');
  }
  await tap(buys ? 'Done' : 'Close');
  await tap('Back');
  await idle();

  await tap('Habits', 'tab');
  await tap('Add shoe');
  await field(page, 'Name').fill('“Wwwwwwwwwwwwwwwwwwwwwwwwwww” 👟 נעלי');
  await field(page, 'Start date').fill('2020-01-01');
  await field(page, starting('Limit in {units}')).fill('-1');
  await see('Shoe form', 'Save');
  await field(page, starting('Limit in {units}')).fill('5');
  await see('Habits', 'Save');
  if (!hasRuns) return;

  await see('A year', 'Year in review');
  await see('All years', 'All years', 'radio');
  await tap('Back');
  await see('Pace & Heart', 'Pace & Heart', 'tab');
  await see('Form', 'Form', 'tab');
  await see('Bests & Routes', 'Bests & Routes', 'tab');
  if (await has(starting('Top ten: {title}'))) {
    await see('A distance', starting('Top ten: {title}'));
    await tap('Back');
  }
  if (await has(starting('Last run {date}'))) {
    await see('Route detail', starting('Last run {date}'));
    await see('Edit route', 'Edit');
    if (await has('Merge with…')) {
      await see('Merge with', 'Merge with…');
      await tap('Back');
    }
    await tap('Back');
    await tap('Back');
  }

  await tap('Overview', 'tab');
  await tap('Set your next race');
  await tap('Half marathon', 'radio');
  await field(page, 'Goal time').fill('50:00');
  await see('Race form', 'Save');
  await field(page, 'Goal time').fill('1:45:00');
  await tap('Save');
  await tap('Set a goal');
  await field(page, starting('{unit, select, week {Weekly} other {Yearly}} goal in {units}', { unit: 'week' })).fill(
    '60',
  );
  await tap('Save');
  await see('Overview with a race', 'Weeks', 'radio');
  await see('Run list', 'All runs');
  if (await has('Month or kind')) await see('Run list, filters', 'Month or kind');
  await see('Run detail', run);
  for (const row of [
    'All splits',
    'Reps and splits',
    'Along the way',
    'Heart rate zones',
    'Form and figures',
    'Fastest efforts',
  ])
    if (await has(row)) await tap(row);
  await see('Run detail, opened', starting('Recording'));
  await see('Edit run', 'Edit');
  if (await has('Trim the start or end')) await see('Trim', 'Trim the start or end');
}
