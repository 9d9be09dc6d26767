const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist)', '<rootDir>/dev/\\.'],
    testMatch: ['<rootDir>/(src|__tests__)/**/*.test.(ts|tsx)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', './__tests__/support/setup.js'],
    moduleNameMapper: {'\\.css$': '<rootDir>/__tests__/support/emptyModule.js'},
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  })),
};
