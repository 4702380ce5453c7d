// jest-expo does not read experiments.reactCompiler from the app config; the Babel caller flag enables it.
const createTransform = (platform) => {
  const pattern = '\\.[jt]sx?$';
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[pattern];
  return {
    [pattern]: [
      transformer,
      { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
    ],
  };
};

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: createTransform(platform),
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|fast-check|pure-rand|react-error-boundary))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 60000,
  passWithNoTests: false,
  // Each test file instantiates CanvasKit, whose WebAssembly memory outlives the file.
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map(createProject),
};
