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

const strayFolders = readdirSync(join(__dirname, 'src')).filter((name) => !(name in MAY_IMPORT) && name[0] !== '.');
if (strayFolders.length > 0) throw new Error(`src/ holds five folders and nothing else. Move: ${strayFolders}`);

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const FORBIDDEN_CALLS =
  '/^(save\\w+(Sample|Route)|deleteObjects|startWatchApp|toShare|kitApi|verifyPurchase\\w*|sendBeacon|openURL|' +
  `downloadFileAsync|${NETWORK.join('|')})$/`;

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
  { files: ['*.js', 'scripts/**', 'bench/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/array-type': 'error' },
  },
  {
    // All of our code that ships.
    files: ['src/**', 'index.ts', 'Root.tsx', 'createStores.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=${FORBIDDEN_CALLS}]`,
          message: 'The app only reads Health, and never uses the network.',
        },
        { selector: 'Identifier[name=/^(toSorted|toReversed|toSpliced)$/]', message: 'Hermes lacks this method.' },
      ],
    },
  },
  {
    files: ['src/{modules,interfaces}/**/*.ts'],
    ignores: TESTS,
    rules: noPackages(`^(react$|mobx|${NATIVE})`, 'Modules hold no React or state, and load in plain Node.'),
  },
  { files: ['src/stores/**/*.ts'], ignores: TESTS, rules: noPackages(`^(${NATIVE})`, 'Stores load in plain Node.') },
  { files: ['src/components/**/*.{ts,tsx}'], ignores: TESTS, rules: noPackages('^mobx', 'Components know no store.') },
]);
