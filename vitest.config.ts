import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,tracker,dev,bench}/**/*.test.ts'],
    setupFiles: ['server/test/support/seed-properties.ts'],
    // Files share their worker's modules, so the server and its address data load once for each core.
    isolate: false,
    // Each file's server takes up to 16 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
