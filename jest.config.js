const plainNode = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: ['<rootDir>/test/support/seededProperties.ts'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...plainNode, displayName: 'logic', testMatch: ['<rootDir>/src/__tests__/**/*.test.ts'] },
    // Needs the Firebase emulators, which `npm test` starts.
    {
      ...plainNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,server}/**/*.test.ts'],
    },
    { ...plainNode, displayName: 'hermes', testMatch: ['<rootDir>/test/hermes/*.test.ts'] },
    '<rootDir>/test/phone/jest.config.js',
  ],
};
