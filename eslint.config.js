import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.tsx'];
const MOBILE_SOURCE_FILES = ['apps/mobile/src/**/*.{ts,tsx}'];

const generalRules = {
  // tsc and the test runners report these, without parsing every dependency a second time.
  'import/named': 'off',
  'import/namespace': 'off',
  'import/no-named-as-default': 'off',
  'import/no-named-as-default-member': 'off',
  'import/no-unresolved': 'off',
  // An early return or a lookup table shows which condition produces which result.
  'no-nested-ternary': 'error',
  // A longer file has more than one responsibility.
  'max-lines': ['error', 300],
  // Playwright requires an object pattern as the first parameter of every fixture.
  'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
  // Rest destructuring is how a property is omitted.
  '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
  // `value!` hides the missing case instead of handling it.
  '@typescript-eslint/no-non-null-assertion': 'error',
};

const importZones = [
  {
    target: 'packages/domain',
    from: ['packages/contract', 'apps'],
    message: 'Imports go from apps to contract to domain.',
  },
  {
    target: 'packages/contract',
    from: 'apps',
    message: 'Imports go from apps to contract to domain.',
  },
  { target: 'apps/mobile', from: 'apps/server', message: 'Apps share code through packages/.' },
  { target: 'apps/server', from: 'apps/mobile', message: 'Apps share code through packages/.' },
  {
    target: SOURCE_FILES,
    from: '{apps,packages}/*/{dev,test}/**',
    message: 'Production code must work with dev/ and test/ deleted.',
  },
  {
    target: 'apps/mobile/src/ui',
    from: ['apps/mobile/src/features', 'apps/mobile/src/api', 'packages/contract'],
    message: 'The component kit depends on no feature and no API.',
  },
];

const sourceRules = {
  // In a cycle, a module can read an import before it is initialized.
  'import/no-cycle': ['error', { ignoreExternal: true }],
  // An unawaited promise loses its error and can outlive its transaction.
  '@typescript-eslint/no-floating-promises': 'error',
  '@typescript-eslint/await-thenable': 'error',
  '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
  // A new status or error code must be handled in every switch over its type.
  '@typescript-eslint/switch-exhaustiveness-check': [
    'error',
    { considerDefaultExhaustiveForUnions: true },
  ],
};

const adapterImportPattern = {
  group: ['**/adapters/*'],
  allowTypeImports: true,
  message: 'Only entry points choose adapters. Read the adapter from the injected dependencies.',
};

const STYLE_DEFINITION_SELECTORS = [
  "CallExpression[callee.name='createThemedStyles']",
  "CallExpression[callee.object.name='StyleSheet']",
  'JSXAttribute[name.name=/style$/i]',
];

const mobileSourceRules = {
  'no-restricted-globals': [
    'error',
    { name: '__DEV__', message: 'Development behavior belongs in apps/mobile/dev.' },
  ],
  'no-restricted-imports': [
    'error',
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The package root adds 2 MB to the bundle. Import lucide-react-native/icons/NAME.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: [
        'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
        `:matches(${STYLE_DEFINITION_SELECTORS.join()}) Property[key.name=/^(left|right)$/][value.type!='ObjectExpression']`,
      ].join(),
      message: 'Use the start or end style, which is mirrored in right-to-left languages.',
    },
    {
      selector: [
        ":matches(BinaryExpression, SwitchCase) > Literal[value='web']",
        "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
      ].join(),
      message: 'Browser behavior belongs in apps/mobile/dev.',
    },
  ],
  // React Native renders quotes as written, and HTML entities would end up in the catalogs.
  'react/no-unescaped-entities': 'off',
  // Text that bypasses Lingui stays English in the other nine languages.
  'lingui/no-unlocalized-strings': [
    'error',
    {
      ignore: [
        // Identifiers, paths and URLs: no whitespace, and not a single capitalized word.
        '^(?![A-Z][a-z]+[.!?…:]?$)\\S+$',
        // SVG path data, CSS colors and shadows.
        '^[Mm][\\d\\s,.-][\\d\\s,.MLHVCSQTAZmlhvcsqtaz-]*$',
        'rgba?\\(|\\dpx',
        '^Bearer',
      ],
      ignoreNames: ['d', 'transform', 'fontFamily', 'preserveAspectRatio'],
      ignoreFunctions: ['*Error', 'super', 'console.*'],
    },
  ],
};

export default defineConfig(
  globalIgnores(['output', '.data', '**/.expo', '**/locales/*.ts', 'apps/mobile/**/{android,ios}']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      ...generalRules,
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    // Jest hoists mock factories above imports, and the mobile config files are CommonJS.
    files: ['apps/mobile/test/**', 'apps/mobile/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: sourceRules,
  },
  {
    files: SOURCE_FILES,
    ignores: ['apps/*/src/adapters/**', 'apps/server/src/main.ts', 'apps/mobile/index.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [adapterImportPattern] }],
    },
  },
  {
    files: MOBILE_SOURCE_FILES,
    extends: [lingui.configs['flat/recommended']],
    rules: mobileSourceRules,
  },
);
