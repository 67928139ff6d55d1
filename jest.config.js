const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// These packages ship untranspiled source or ES modules only.
const transformIgnorePatterns = [
  '/node_modules/(?!(@?react-native|@?expo|standard-navigation|marked))',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{acceptance,device,screens}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/mockNativeModules.tsx'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // What Metro resolves. The precompiled build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first screen test of a run compiles every route.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('rules'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...createNodeProject('integration'),
      globalSetup: '<rootDir>/__tests__/support/buildServerOnce.ts',
    },
  ],
};
