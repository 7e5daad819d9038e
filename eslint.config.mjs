import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_FILES = [
  'apps/mobile/**/*.{ts,tsx}',
  'packages/{catalog,engine,importers,drawing,scene}/**/*.ts',
];
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const WORKLET_CALLBACK = `:matches(
  CallExpression[callee.name=/^use(Animated\\w+|DerivedValue|FrameCallback)$/],
  CallExpression[callee.property.name=/^on[A-Z]/]:has([object.name="Gesture"]):not(:has([property.name="runOnJS"]))
) > :function`.replaceAll('\n', '');
const GUARD_CALL = 'CallExpression[callee.name="runGuarded"]';

const REACT_IMPORTS = ['react', 'react-*', 'expo', 'expo-*', '@/*'];
const THREE_IMPORTS = ['three', 'three/*'];
const DEVELOPMENT_IMPORTS = [
  '@atrio/asset-generator',
  '@atrio/dev',
  '@test/*',
  '**/dev/*',
  '**/test/*',
  'node:*',
];
const ENGINE_CONSUMERS = ['@atrio/importers', '@atrio/drawing', '@atrio/scene'];
const NON_ENGINE_IMPORTS = [...DEVELOPMENT_IMPORTS, ...REACT_IMPORTS, ...THREE_IMPORTS, ...ENGINE_CONSUMERS];
const ENGINE_LAYERS = ['foundation', 'model', 'geometry', 'commands', 'features'];

/** Returns the config that forbids `forbiddenImports` in the source files of `directory`. */
function restrictImports(directory, forbiddenImports, extraPatterns = []) {
  const patterns = [
    ...extraPatterns,
    {
      group: forbiddenImports,
      message: 'Imports point one way: catalog ← engine ← importers, drawing, scene ← apps/mobile ← dev.',
    },
    { group: ['@atrio/*/**', '**/packages/*'], message: 'Import a package through its src/index.ts.' },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** Returns the config that forbids imports of the later `ENGINE_LAYERS` in `layer`. */
function restrictEngineLayer(layer, index) {
  const laterLayerPattern = {
    regex: `^(\\.\\./)+(${ENGINE_LAYERS.slice(index + 1).join('|')})/`,
    message: `Imports point one way: ${ENGINE_LAYERS.join(' ← ')}.`,
  };
  return restrictImports(`packages/engine/src/${layer}`, NON_ENGINE_IMPORTS, [laterLayerPattern]);
}

export default defineConfig(
  globalIgnores([
    'output/',
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'apps/mobile/android/',
    'apps/mobile/ios/',
  ]),
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro registers bundled assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(glb|jpg|json|png|ttf|wasm|webp)$'] }],
    },
  },
  {
    files: ['**/*.js'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [...TEST_FILES, 'test/**', 'e2e/**', 'scripts/screenshots/**'].map((pattern) => [
      pattern,
      '**/*.{ts,tsx}',
    ]),
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['{apps,dev,packages,scripts}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'scripts/screenshots/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['FinalizationRegistry', 'WebAssembly', 'crypto', 'document', 'structuredClone'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(FunctionDeclaration[id.name="AppPressable"] *)',
          message: 'Use AppPressable, which ignores the second tap of a double tap.',
        },
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/^ +$|\\S/], JSXExpressionContainer[expression.value=" "])',
          message: 'React Native accepts a string, even a space, only inside a text component.',
        },
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes on iOS does not implement compact notation.',
        },
        {
          selector:
            'MemberExpression[object.type="CallExpression"][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector:
            'MemberExpression[object.name=/^(Int|Uint|Float)\\d+(Clamped)?Array$/][property.name="from"]',
          message: 'Hermes creates an empty typed array from an iterator. Pass an array to the constructor.',
        },
        {
          selector:
            'Identifier[name="__DEV__"], BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Development and browser branches belong in dev/.',
        },
        {
          selector: `${WORKLET_CALLBACK} CallExpression[callee.type="Identifier"]:not([callee.name="scheduleOnRN"], ${GUARD_CALL}, ${GUARD_CALL} *)`,
          message:
            'Call it inside runGuarded: an error on the UI thread ends a release build without a save.',
        },
      ],
    },
  },
  restrictImports('packages/catalog', [
    ...DEVELOPMENT_IMPORTS,
    ...REACT_IMPORTS,
    ...THREE_IMPORTS,
    '@atrio/*',
  ]),
  restrictImports('packages/engine', NON_ENGINE_IMPORTS),
  ENGINE_LAYERS.slice(0, -1).map(restrictEngineLayer),
  restrictImports('packages/{importers,drawing}', NON_ENGINE_IMPORTS),
  restrictImports('packages/scene', [...DEVELOPMENT_IMPORTS, ...REACT_IMPORTS, ...ENGINE_CONSUMERS]),
  restrictImports('packages/asset-generator', REACT_IMPORTS),
  restrictImports('apps/mobile', DEVELOPMENT_IMPORTS),
);
