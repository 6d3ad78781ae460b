import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,tracker,dev,bench}/**/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts'],
    setupFiles: ['server/test/support/seed-properties.ts'],
    // Files share their worker's modules, so the server and its address data load once for each worker.
    isolate: false,
    // Also on two cores, since the tests of faults mostly wait. More would exceed PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
