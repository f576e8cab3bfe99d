/** Tests that run on plain Node: the rules, the API, the scripts, and the outbox against the real routes. */
export default {
  testEnvironment: 'node',
  transform: {},
  testTimeout: 60_000,
  maxWorkers: '100%',
  roots: ['rules/test', 'backend/test', 'scripts/test', 'mobile/test'],
  testRegex: ['/(rules|backend|scripts)/test/.*\\.test\\.js$', '\\.node\\.test\\.js$'],
};
