import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const noApp = {
  regex: '^~/|^@meal-decider/app|/app/src/',
  message: 'Only the app imports the app.',
};
const noServer = { regex: '^(\\.\\./)+server/', message: 'Only the server imports the server.' };
const noPlatform = { regex: '^(node:|react|expo)', message: 'core/ is pure TypeScript.' };
const noBarrels = {
  regex: '^(lucide-react-native|date-fns|zod|zod/mini|@expo-google-fonts/roboto)$',
  allowTypeImports: true,
  message: 'This entry point bloats the app. Import by subpath, and zod from core’s z.ts.',
};
const onlyHooks = {
  regex: '^(~/(api|services|store)/|axios$|@react-native-async-storage|expo-secure-store)',
  allowTypeImports: true,
  message: 'Screens and components reach the network and storage through hooks.',
};

const textOutsideText = [
  'JSXText[value=/\\S|^ +$/]',
  'JSXExpressionContainer > Literal[raw!=/^(null|true|false)$/]',
].map((text) => ({
  selector: `JSXElement[openingElement.name.name!=/Text$/] > ${text}`,
  message: 'A browser allows text outside <Text>, and a phone does not.',
}));

const TOP = ':matches(Program, Program > ExportNamedDeclaration)';
const topValue = `${TOP} > VariableDeclaration > VariableDeclarator >`;
const moduleState = [
  `${TOP} > VariableDeclaration[kind!="const"]`,
  `${topValue} NewExpression[callee.name=/^(Weak)?(Map|Set)$/][arguments.length=0]`,
  `${topValue} NewExpression[callee.name=/Mutex|Semaphore|Client|Emitter|Target|Channel|Controller/]`,
  `${topValue} CallExpression[callee.name=/^create(Store)?$/]`,
  `${topValue} ObjectExpression[properties.length=0]`,
  `${topValue.replace(/ >$/, '')}:not([id.name=/^[A-Z_]+$/]) > ArrayExpression[elements.length=0]`,
  // `fetchAhead` only lists code to load.
  'Program > ExpressionStatement:not([directive], [expression.callee.name="fetchAhead"])',
].map((selector) => ({
  selector,
  message:
    'This would outlive an account. Keep state in `perScope`, `createScoped` or `once`, and start work from services/startup.ts.',
}));
const swallowedErrors = [
  'CallExpression[callee.property.name="catch"] > ArrowFunctionExpression[params.length=0]:matches([body.type="Identifier"][body.name="undefined"], [body.raw="null"], [body.body.length=0])',
  'CatchClause[body.body.length=0]',
].map((selector) => ({ selector, message: 'Show the error, or log it with utils/log.' }));

export default defineConfig([
  globalIgnores(['dist', 'data', '.cache', 'test-results', 'app/{generated,dist,.expo}']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  prettier,
  {
    // The compiler and the bundlers already prove these, at a fraction of the cost.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-duplicates']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off'])
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    // It needs types, which tests do without.
    files: ['{app,core,server,scripts}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/app.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  { files: ['core/src/**'], rules: forbid(noApp, noServer, noPlatform, noBarrels) },
  { files: ['core/src/z.ts'], rules: forbid(noApp) },
  { files: ['server/**'], rules: forbid(noApp) },
  { files: ['app/**'], rules: forbid(noServer, noBarrels) },
  {
    files: ['app/src/{screens,components,layouts}/**'],
    rules: forbid(noServer, noBarrels, onlyHooks),
  },
  {
    files: ['app/**', 'core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['app/App.tsx', 'app/src/**'],
    // The invitation page runs before the app, for nobody.
    ignores: [...TESTS, 'app/src/invitation-page/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...textOutsideText, ...moduleState, ...swallowedErrors],
    },
  },
  {
    files: ['app/src/{api,services,store}/**'],
    // What is set up in the browser is about the page, whoever has it.
    ignores: [...TESTS, 'app/src/store/scope.ts', 'app/src/services/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Use the scope’s `timer` or `sleep`, which end with the account.',
        })),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
