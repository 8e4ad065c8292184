const path = require('node:path');
const { projects, testTimeout } = require('../../jest.config');

// These tests need `weed` on PATH, so they are not part of `npm test`.
module.exports = {
  ...projects.find((project) => project.displayName === 'unit'),
  displayName: 'seaweedfs',
  rootDir: path.resolve(__dirname, '../..'),
  testMatch: ['<rootDir>/test/seaweedfs/*.test.ts'],
  testTimeout,
};
