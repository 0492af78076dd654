import { spawnSync } from 'node:child_process';

/** Lints the code as if it stood in that file. */
function brokenRules(file, code) {
  const { stdout } = spawnSync('npx', ['eslint', '--format', 'json', '--stdin', '--stdin-filename', file], {
    input: code,
    encoding: 'utf8',
  });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

const PATHS = 'import/no-restricted-paths';
const reexports = (...paths) => paths.map((path) => `export * from '${path}';`).join('\n');

test.each([
  ['interfaces/run.ts', reexports('../modules/oneRun/workout/limits'), [PATHS]],
  [
    'modules/oneRun/workout/limits.ts',
    reexports('../../../stores/phone/SettingsStore', '../../../../history/random', 'mobx'),
    [PATHS, PATHS, '@typescript-eslint/no-restricted-imports'],
  ],
  [
    'components/layout/flex.ts',
    reexports('../../modules/format/units', '../../modules/oneRun/workout/limits', '../../stores/history/RunsStore'),
    [PATHS, PATHS],
  ],
  [
    'modules/storage/cache/checksum.ts',
    reexports('../../oneRun/workout/limits', '../../device/system/systemAdapter', '../../pipeline/sync/hiddenKinds'),
    [PATHS, PATHS],
  ],
  ['modules/format/units.ts', reexports('../basics/calendar/days', '../oneRun/workout/limits'), [PATHS]],
  ['stores/useStores.ts', reexports('../modules/oneRun/workout/limits', '../components/theme'), [PATHS]],
  [
    'pages/navigation.ts',
    `${reexports('../stores/history/RunsStore', '../modules/oneRun/workout/limits')}\nfetch('/');`,
    [PATHS, 'no-restricted-syntax'],
  ],
  ['components/text/Badge.tsx', 'export const A = () => <>Fastest</>;', ['no-restricted-syntax']],
  [
    'pages/navigation.ts',
    'export const a = (n: number) => [`${n} runs`, "No pace"];',
    Array(2).fill('no-restricted-syntax'),
  ],
])('ESLint keeps src/%s within its bounds', (file, code, rules) => {
  expect(brokenRules(`src/${file}`, code)).toEqual(rules);
});
