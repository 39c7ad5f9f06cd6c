import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { phoneRules } from './eslint.phone.js';

const forbid = (target, ...from) => ({ target, from });

/** Folders under `root` that `names` lacks. A listed `money/ledger` makes the other folders of `money` count too. */
function unlistedIn(root, names, parent = '') {
  return readdirSync(join(import.meta.dirname, root, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !names.includes(parent + entry.name))
    .flatMap((entry) => {
      const folder = `${parent}${entry.name}/`;
      return names.some((name) => name.startsWith(folder)) ? unlistedIn(root, names, folder) : folder;
    });
}

/** Each folder of `root` may import only from those before it. One that is not listed fails the run. */
function inOrder(root, names) {
  const [unlisted] = unlistedIn(root, names);
  if (unlisted) throw new Error(`Give ${root}/${unlisted} its floor in eslint.config.js.`);
  const paths = names.map((name) => `${root}/${name}`);
  return paths.slice(0, -1).map((path, index) => forbid(path, ...paths.slice(index + 1)));
}

const SERVER_FLOORS = [
  'base',
  'accounts',
  'outsideCalendars',
  'practice',
  'clients',
  'schedule',
  'notes',
  'forms',
  'money',
  'importHistory',
  'reports',
  'documents',
  'bookingLinks',
  'messages',
  'portal',
  'sync',
  'import',
  'exports',
  'clientRecord',
  'hosting',
];
const BASE_FLOORS = ['database', 'transports', 'limits', 'runtime', 'outbox', 'synced', 'http'];

const COMPONENT_FLOORS = [
  'ui',
  'frame',
  'editing',
  'timePickers',
  'outsideCalendars',
  'places',
  'services',
  'notes',
  'clients',
  'messages',
  'forms',
  'series',
  'money/receipts',
  'money/payments',
  'money/ledger',
  'appointments',
  'classes',
  'clientRecord',
  'money/income',
  'import',
  'sickDay',
  'availability',
  'schedule',
  'alerts',
  'account',
  'dashboard',
  'settings',
  'onboarding',
  'navigation',
];

const REDUX_FLOORS = [
  'session',
  'sync',
  'cache',
  'outsideCalendars',
  'practice',
  'places',
  'services',
  'server',
  'activity',
  'freeTimes',
  'appointments',
  'classes',
  'series',
  'clients',
  'notes',
  'forms',
  'import',
  'money',
  'messages',
  'alerts',
  'sickDay',
  'wrapUp',
  'signIn',
  'attention',
];

// components → redux → utils → types → core, and server → core.
const importDirection = [
  forbid('core/src', 'app', 'server'),
  forbid('server/src', 'app'),
  forbid('app/src', 'server'),
  ...inOrder('server/src', SERVER_FLOORS),
  ...inOrder('server/src/base', BASE_FLOORS),
  // The files above the floors only wire them together, and those at the root of base are below its folders.
  forbid('server/src/*/**/*', 'server/src/!(followUp).ts'),
  // A restore writes without a server, so it wires up its own writes.
  forbid('server/src/!(hosting)/**/*', 'server/src/followUp.ts'),
  forbid('server/src/base/*.ts', 'server/src/base/*/**/*'),
  // Pages and API handlers call the same functions, never each other.
  forbid('server/src/portal/pages/**/*', 'server/src/**/*[hH]andlers.ts'),
  forbid('server/src/portal/*.ts', 'server/src/portal/pages/**/*'),
  ...inOrder('app/src', ['types', 'utils', 'redux', 'components']),
  ...inOrder('app/src/redux', REDUX_FLOORS),
  ...inOrder('app/src/components', COMPONENT_FLOORS),
  forbid('app/src/components/ui', 'app/src/redux'),
];

// Tests run on Node, so they would not notice these.
const missingOnHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['supportedValuesOf', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this.' }));

const NOT_WORDS = 'JSXAttribute[name.name=/^(className|layout|style|content)$/] *';
const looseText = [
  'JSXText[value=/[A-Za-z]/]',
  // A capitalised word, or two words in a row. The names of headers and zones are neither.
  `Literal[value=/^[A-Z][a-z]+(?![\\w\\x2f-])|[a-z] [a-z]{2}/]:not(${NOT_WORDS})`,
  `TemplateElement[value.raw=/^[A-Z][a-z]+ |^[^<;]* [a-z]{2,}([ .,][^<;]*)?$/]:not(${NOT_WORDS})`,
].map((selector) => ({ selector, message: 'Words that reach a client belong in core/src/words.' }));

const hookRules = expo
  .flatMap(({ rules }) => Object.keys(rules ?? {}))
  .filter((rule) => rule.startsWith('react-hooks/'));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', 'data']),
  expo,
  {
    settings: { react: { version: '19.2' } },
    // tsc checks these, far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Only the app has hooks, and their rules compile every function to find them.
  { ignores: ['app/**'], rules: Object.fromEntries(hookRules.map((rule) => [rule, 'off'])) },
  { files: ['**/*.js', '**/*.jsx'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importDirection }],
    },
  },
  {
    files: ['server/src/base/database/migrations/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['../*', '@wellness/*'], message: 'Live code changes, and a migration must not.' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'core/src/**'],
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
  {
    files: [
      'server/src/portal/pages/**',
      'server/src/documents/*{.tsx,ords.ts}',
      'server/src/messages/{compose*,severalVisits.ts,MailLayout.tsx}',
    ],
    ignores: ['server/src/portal/pages/{styles,zoneScript}.ts'],
    rules: { 'no-restricted-syntax': ['error', ...looseText] },
  },
  phoneRules,
]);
