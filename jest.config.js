module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transformIgnorePatterns: ['node_modules/(?!(@react-native|react-native|@react-navigation))'],
};
