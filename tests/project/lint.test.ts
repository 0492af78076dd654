import { spawnSync } from 'node:child_process';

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
  ['interfaces', reexports('../modules/runs/limits'), [PATHS]],
  [
    'modules',
    reexports('../stores/RunsStore', '../../history/random', 'mobx'),
    [PATHS, PATHS, '@typescript-eslint/no-restricted-imports'],
  ],
  ['components', reexports('../modules/format/units', '../modules/runs/limits', '../stores/RunsStore'), [PATHS, PATHS]],
  ['stores', reexports('../modules/runs/limits', '../components/theme'), [PATHS]],
  [
    'pages',
    `${reexports('../stores/RunsStore', '../modules/runs/limits')}\nfetch('/');`,
    [PATHS, 'no-restricted-syntax'],
  ],
])('ESLint keeps src/%s within its bounds', (folder, code, rules) => {
  expect(brokenRules(`src/${folder}/example.ts`, code)).toEqual(rules);
});
