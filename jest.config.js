module.exports = {
  preset: 'jest-expo',
  // With real timers, the chart's animations fire after teardown and crash the worker.
  fakeTimers: { enableGlobally: true },
  testMatch: ['**/*.test.ts?(x)'],
  // The first render in a worker transforms React Native, which takes seconds on a cold cache.
  testTimeout: 120_000,
};
