const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that are published as ES modules only. */
const ES_MODULES = 'd3-|internmap|flatqueue|@exodus/bytes|ensure-string';

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
  setupFiles: ['<rootDir>/dev/testing/seedPropertyTests.ts'],
  modulePathIgnorePatterns: ['/dist/_expo/'],
};

function createNativeProject(platform) {
  const createTransformer = (callerOptions) => [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      caller: { name: 'metro', bundler: 'metro', platform, ...callerOptions },
    },
  ];
  return {
    displayName: platform,
    rootDir: 'apps/mobile',
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': createTransformer({ isNodeModule: true }),
      '\\.[jt]sx?$': createTransformer({ supportsReactCompiler: true }),
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/src/__tests__/setUpPhoneEnvironment.ts',
    ],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['**/__tests__/**/*.test.ts'] },
    { ...nodeProject, displayName: 'interop', testMatch: ['**/__tests__/**/*.interop.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
