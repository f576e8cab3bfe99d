/** Browser tests: the web export in Chromium, against the real server. */
export default { testEnvironment: 'node', transform: {}, testTimeout: 120_000, maxWorkers: 2 };
