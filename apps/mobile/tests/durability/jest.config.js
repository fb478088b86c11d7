// Plain Node, because these tests open real sockets to a dev server and render nothing.
module.exports = {
  displayName: 'durability',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/durability/*.test.js'],
};
