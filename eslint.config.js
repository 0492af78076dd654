const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder of src/ may import of ours, besides itself. */
const MAY_IMPORT = {
  interfaces: [],
  modules: ['interfaces'],
  stores: ['modules', 'interfaces'],
  components: ['interfaces', 'modules/format'],
  pages: ['stores', 'components', 'interfaces', 'modules/format'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `src/${folder}`,
  from: '.',
  except: ['node_modules', ...[folder, ...allowed].map((name) => `src/${name}`)],
  message: `src/${folder} may import only: ${allowed.join(', ') || 'nothing of ours'}.`,
}));

/** The groups of src/modules, from the top. Each may import only those of a later row. */
const GROUP_ROWS = [['pipeline'], ['device', 'storage'], ['manyRuns'], ['oneRun'], ['format'], ['basics']];

const groupZones = GROUP_ROWS.flatMap((row, index) => {
  const below = GROUP_ROWS.slice(index + 1).flat();
  return row.map((group) => ({
    target: `src/modules/${group}`,
    from: 'src/modules',
    except: [group, ...below],
    message: `Of the modules, ${group} may import only: ${below.join(', ') || 'itself'}.`,
  }));
});

function allowOnly(folder, names) {
  const strays = readdirSync(join(__dirname, folder)).filter((name) => !names.includes(name) && name[0] !== '.');
  if (strays.length > 0) throw new Error(`${folder} holds only ${names.join(', ')}. Move: ${strays}`);
}
allowOnly('src', Object.keys(MAY_IMPORT));
allowOnly('src/modules', GROUP_ROWS.flat());

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const FORBIDDEN_CALLS =
  '/^(save\\w+(Sample|Route)|deleteObjects|startWatchApp|toShare|kitApi|verifyPurchase\\w*|sendBeacon|openURL|' +
  `downloadFileAsync|${NETWORK.join('|')})$/`;

const NO_WRITING_OR_NETWORK = [
  {
    selector: `Identifier[name=${FORBIDDEN_CALLS}]`,
    message: 'The app only reads Health, and never uses the network.',
  },
  { selector: 'Identifier[name=/^(toSorted|toReversed|toSpliced)$/]', message: 'Hermes lacks this method.' },
];

/** Where a string is code: a message itself, a screen's name, a type, a line for the log or a style. */
const CODE = [
  'CallExpression[callee.name=/^(t|rich|logFailure)$/] > *',
  'CallExpression[callee.property.name=/^(navigate|push|replace|logFailure)$/] > *',
  'JSXAttribute[name.name="name"] > *',
  'BinaryExpression[operator=/=/] > *',
  'TSLiteralType > *',
  'TaggedTemplateExpression *',
].join(', ');

const NO_BARE_STRINGS = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXAttribute[name.name=/^(label|title|note|message|placeholder|caption|summary|info)$/] > Literal[value=/[A-Za-z]/]',
  `Literal[value=/^[A-Z][a-z]{2}|[A-Za-z]{2} [a-z]{2}/]:not(${CODE})`,
  `TemplateElement[value.raw=/ [a-z]{2}|[a-z]{2} /]:not(${CODE})`,
].map((selector) => ({ selector, message: 'Words go through the catalogue: t(…).' }));

const noPackages = (group, message) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [{ regex: group, message, allowTypeImports: true }] },
  ],
});
const NATIVE = 'react-native|expo|@react-na|styled-components|@kingstinct/react-native-healthkit$';

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', '.expo']),
  expo,
  { files: ['*.js', 'scripts/**', 'bench/**', 'sweep/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/array-type': 'error' },
  },
  {
    // All of our code that ships.
    files: ['src/**', 'index.ts', 'Root.tsx', 'createStores.ts', 'privacyPolicies.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...zones, ...groupZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', ...NO_WRITING_OR_NETWORK],
    },
  },
  {
    files: ['src/{pages,components}/**', 'src/modules/format/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NO_WRITING_OR_NETWORK, ...NO_BARE_STRINGS] },
  },
  {
    files: ['src/{modules,interfaces}/**/*.ts'],
    ignores: TESTS,
    rules: noPackages(`^(react$|mobx|${NATIVE})`, 'Modules hold no React or state, and load in plain Node.'),
  },
  // An import would evaluate every language at launch.
  { files: ['src/modules/format/catalogues/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/stores/**/*.ts'], ignores: TESTS, rules: noPackages(`^(${NATIVE})`, 'Stores load in plain Node.') },
  { files: ['src/components/**/*.{ts,tsx}'], ignores: TESTS, rules: noPackages('^mobx', 'Components know no store.') },
]);
