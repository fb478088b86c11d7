const PLATFORMS = ['ios', 'android'];

module.exports = {
  testTimeout: 60_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    // Metro resolves this entry to its source too. The compiled build has lost its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation))',
    ],
  })),
};
