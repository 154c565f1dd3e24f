import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test-utils/**', 'jest.setup.js'];

/** The directories that each directory may import, besides itself. Imports run one way. */
const PURE_LAYERS = ['domain', 'shared'];
const BASE_LAYERS = [...PURE_LAYERS, 'utils', 'platform'];
const COMPONENT_IMPORTS = [...BASE_LAYERS, 'assets', 'theme', 'contexts', 'hooks'];
const ALLOWED_IMPORTS = {
  shared: [],
  domain: ['shared'],
  platform: PURE_LAYERS,
  utils: [...PURE_LAYERS, 'platform'],
  assets: ['shared'],
  theme: BASE_LAYERS,
  database: [...PURE_LAYERS, 'platform'],
  services: [...BASE_LAYERS, 'database'],
  contexts: [...BASE_LAYERS, 'theme', 'database', 'services'],
  hooks: [...BASE_LAYERS, 'theme', 'database', 'services', 'contexts'],
  components: COMPONENT_IMPORTS,
  screens: [...COMPONENT_IMPORTS, 'components', 'navigation'],
  navigation: [...COMPONENT_IMPORTS, 'components', 'screens'],
};
const APP_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: [...APP_DIRECTORIES, 'App.tsx'].filter(
    other => other !== directory && !allowedDirectories.includes(other),
  ),
  message: `${directory}/ may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
}));
const toolingZone = {
  target: [...APP_DIRECTORIES, 'App.tsx', 'index.js'],
  from: ['dev', 'e2e', 'benchmarks', 'scripts', 'test-utils', 'server'],
  message: 'The phone bundle must not contain tooling, test or server code.',
};

const NATIVE_IMPLEMENTATIONS = {
  regex: '(^|/)platform/native(/|$)|^\\./native(/|$)',
  message: 'Only index.js imports platform/native/. Use DeviceServices.',
};
const DEV_DIRECTORY = {
  regex: '^(\\.\\./)+dev/',
  message: 'Only dev/, e2e/, benchmarks/ and tests import dev/.',
};
const TEST_UTILS = { regex: '(^|/)test-utils(/|$)', message: 'test-utils/ is for tests only.' };
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The index adds every icon to the bundle. Import lucide-react-native/icons/<name>.',
};
const IMPURE_PACKAGES = {
  regex: '^(react|node:|@react|@tanstack|axios|nativewind|nanoid)',
  message: 'domain/, shared/ and utils/ have no React, I/O or randomness.',
};
const NON_SHARED_PACKAGES = {
  regex: '^(?!\\.|pluralize$)',
  message: 'The server also builds shared/, and pluralize is the only package that both have.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const WEB_BRANCH = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'Put what differs by host behind DeviceServices.',
};
const CLOCK_READ = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
  message: 'Pure code takes the time and random values as parameters.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/*.generated.ts',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
    'vendor/',
  ]),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // ESLint's own parser does not count a JSX tag as a use of its import.
  { files: ['index.js'], languageOptions: { parser: tseslint.parser } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', '{dev,scripts,benchmarks}/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Props and hook results declare callbacks in method syntax and are destructured.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['{benchmarks,database,domain,e2e,scripts,services,shared}/**'],
    extends: [reactHooks.configs.flat.recommended],
  },

  {
    files: ['**/*.{ts,tsx,mts}', 'index.js'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, toolingZone] },
      ],
      'no-restricted-syntax': ['error', WEB_BRANCH],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, 'benchmarks/**', 'e2e/**'],
    rules: restrictImports(NATIVE_IMPLEMENTATIONS, TEST_UTILS, ICON_INDEX),
  },
  {
    files: ['scripts/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(NATIVE_IMPLEMENTATIONS, TEST_UTILS, DEV_DIRECTORY),
  },
  {
    files: ['{domain,shared,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(NATIVE_IMPLEMENTATIONS, IMPURE_PACKAGES),
      'no-restricted-syntax': ['error', CLOCK_READ],
    },
  },
  { files: ['shared/**/*.ts'], ignores: TEST_FILES, rules: restrictImports(NON_SHARED_PACKAGES) },

  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked, jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
);
