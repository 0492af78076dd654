import { run } from '../../../tests/support/builders';
import { mayLog } from '../../../tests/support/log';
import { install, launch, newPhone, relaunch } from '../../../tests/support/phone';
import { formatProblem } from '../../modules/format/problems';

const settingsOf = ({ settings }) => [settings.units, settings.maxHr];

test.each([
  ['metric', 'km'],
  ['us', 'mi'],
  ['uk', 'mi'],
])('a %s locale starts in %s, and stays there', async (system, units) => {
  const phone = newPhone([]);
  phone.measurementSystem = system;
  const app = await launch(phone);
  phone.measurementSystem = system === 'metric' ? 'us' : 'metric';
  expect([app.settings.units, (await relaunch(phone, app)).settings.units]).toEqual([units, units]);
});

test('two changes at once are both kept across a restart', async () => {
  const { phone, app } = await install([]);
  await Promise.all([app.settings.setUnits('mi'), app.settings.setMaxHr('185')]);
  expect(settingsOf(await relaunch(phone, app))).toEqual(['mi', 185]);
});

test.each([
  ['{"units":"mi"', ['km', null]],
  ['', ['km', null]],
  ['null', ['km', null]],
  ['[1]', ['km', null]],
  ['{"units":"furlongs","maxHr":185}', ['km', 185]],
  ['{"units":"mi","maxHr":"185"}', ['mi', null]],
  ['{"units":"mi","maxHr":999}', ['mi', null]],
  ['{"units":"mi"}', ['mi', null]],
])('the damaged record %s falls back to the defaults, field by field', async (text, expected) => {
  const phone = newPhone([run()]);
  phone.stored.set('settings', text);
  expect(settingsOf(await launch(phone))).toEqual(expected);
});

test.each([
  ['100', 100],
  ['230', 230],
  [' 185 ', 185],
  ['185\n', 185],
  ['١٨٥', 185],
  ['１８５', 185],
])('the maximum heart rate %j is %s', async (text, bpm) => {
  const { app } = await install([]);
  expect([await app.settings.setMaxHr(text), app.settings.maxHr]).toEqual([null, bpm]);
});

test.each(['99', '231', '250', '', ' ', '185.5', '185,5', '-185', '1e2', '0xB9', '18 5', 'abc'])(
  '%j gets the range, and changes nothing',
  async (text) => {
    const { phone, app } = await install([]);
    await app.settings.setMaxHr('190');
    expect(formatProblem(await app.settings.setMaxHr(text))).toContain('100–230');
    expect([app.settings.maxHr, (await relaunch(phone, app)).settings.maxHr]).toEqual([190, 190]);
  },
);

test('a failed save is reported, and not shown as saved', async () => {
  mayLog(/full/);
  const { phone, app } = await install([]);
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('full'));
  expect(formatProblem(await app.settings.setUnits('mi'))).toContain('couldn’t be saved');
  expect(app.settings.units).toBe('km');
});

test('a failed read does not overwrite what is stored', async () => {
  mayLog(/busy/);
  const { phone, app } = await install([]);
  await app.settings.setMaxHr('185');
  const reading = jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('busy'));
  const next = await relaunch(phone, app);
  reading.mockRestore();
  await next.settings.setUnits('mi');
  expect(settingsOf(next)).toEqual(['mi', 185]);
});
