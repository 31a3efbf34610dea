const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that publish ES modules, JSX or Flow, which Babel must transform.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@react-native',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // The preset looks for the Babel config in the working directory, which is the repository root.
  const transformer = [babelJest, { caller: babelOptions.caller, root: __dirname }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The fake Intl would restore the APIs that remove-unsupported-intl.ts deletes.
    fakeTimers: { doNotFake: ['Intl'] },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/remove-unsupported-intl.ts',
      '<rootDir>/test/support/mock-native-modules.ts',
      '<rootDir>/test/support/simulate-layout.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, a file's first test also waits for Babel to transform the routes it loads.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
