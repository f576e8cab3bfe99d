import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/test/**'];
const APP_LAYERS = ['app', 'hooks', 'context', 'services', 'constants'].map((name) => `./mobile/${name}`);

/** Imports run one way: a layer may import only those listed after it. */
const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: './mobile/components', from: ['./mobile/app', './mobile/hooks'] },
  { target: APP_LAYERS.slice(1), from: './mobile/components' },
  { target: './mobile', from: './backend' },
  { target: './backend', from: './mobile' },
  { target: './rules', from: ['./backend', './mobile'] },
  { target: './backend/app', from: ['./backend/server.js', './backend/cli.js'] },
  { target: './backend/app/*/**', from: './backend/app/factory.js' },
  { target: './backend/app/database', from: './backend/app', except: ['./database'] },
];

const WORDS = '[value=/[A-Za-z]/]';
const SHOWN = '/(label|title|^hint|placeholder|message|detail|^text|^error)$/i';
const SHOWN_PLACES = [
  `JSXAttribute[name.name=${SHOWN}]`,
  `JSXAttribute[name.name=${SHOWN}] > JSXExpressionContainer`,
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
];

/** Words written straight into a screen, where they would stay English in every language. */
const literalLabels = [
  `JSXText${WORDS}`,
  ...SHOWN_PLACES.flatMap((place) => [
    `${place} > Literal[raw=/^['"]/]${WORDS}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > Literal[raw=/^['"]/]${WORDS}`,
    `${place} > TemplateLiteral > TemplateElement[value.cooked=/[A-Za-z]/]`,
  ]),
  `Property[key.name=/^(label|title|hint|message|text|.*Label)$/] > Literal.value[raw=/^['"]/]${WORDS}`,
];

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', 'mobile/android', 'mobile/ios', 'data', 'demo-data']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: { project: 'mobile/jsconfig.json', extensions: ['.js', '.web.js', '.json'] },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  // This rule walks all that a file imports anew for each entry point, so tests would triple the time.
  {
    ignores: [...TESTS, 'e2e/**', 'bench/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Rules have no clock.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules have no clock.',
        },
      ],
    },
  },
  {
    files: ['mobile/app/**', 'mobile/components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...literalLabels.map((selector) => ({ selector, message: 'Labels come from locales/.' })),
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from constants/.',
        },
      ],
    },
  },
  { files: ['mobile/**/*.test.js', 'mobile/test/**'], languageOptions: { globals: globals.jest } },
]);
