const PLATFORMS = ['ios', 'android'];

module.exports = {
  testTimeout: 30_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation))',
    ],
  })),
};
