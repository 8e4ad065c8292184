const { transform: expoTransform } = require('jest-expo/jest-preset');

const pathAliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' };

const sharedOptions = {
  moduleNameMapper: pathAliases,
  modulePathIgnorePatterns: ['<rootDir>/(dist|artifacts|functions/lib|dev/.data)/'],
};

function createNodeProject(name) {
  return {
    ...sharedOptions,
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/test/setup/node.ts'],
    transform: {
      '\\.(ts|tsx|js|mjs)$': ['@swc/jest', { jsc: { target: 'es2022' } }],
      '\\.(sql|svg|ttf|yaml)$': '<rootDir>/test/setup/fileTransformer.js',
    },
    // These packages ship ES modules only.
    transformIgnorePatterns: [
      '/node_modules/(?!(@expo-google-fonts|@noble|brotli|dfa|fontkit|jose|linebreak|marked|stemmer|unicode-properties|unicode-trie)/)',
    ],
  };
}

const screensProject = {
  ...sharedOptions,
  displayName: 'screens',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/screens.ts'],
  transform: {
    '\\.mjs$': expoTransform['\\.[jt]sx?$'],
    '\\.tsv$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry|lucide-react-native|marked|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    screensProject,
    createNodeProject('rules'),
    createNodeProject('functions'),
  ],
};
