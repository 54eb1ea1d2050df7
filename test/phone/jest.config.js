module.exports = {
  displayName: 'phone',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};
