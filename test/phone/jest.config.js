const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const mockDirectory = join(__dirname, 'mocks');
const mockFiles = readdirSync(mockDirectory).map(name => join(mockDirectory, name));

// Packages that are published as ES modules, Flow or JSX.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  'firebase',
  '@firebase',
  'standard-navigation',
];

module.exports = {
  displayName: 'phone',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Animation timers would otherwise update components outside act().
  fakeTimers: { enableGlobally: true },
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // Node's resolution selects the CommonJS build, which saves transpiling every icon.
  moduleNameMapper: { '^lucide-react-native$': require.resolve('lucide-react-native') },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    '<rootDir>/node_modules/@react-native-documents/picker/jest/build/jest/setup.js',
    ...mockFiles,
  ],
};
