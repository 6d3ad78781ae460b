import { sortBy } from 'lodash-es';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The tests of faults wait out real timeouts, and would otherwise hold up the end of the run. */
class FaultsFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return sortBy(await super.sort(files), ({ moduleId }) => !moduleId.endsWith('faults.test.ts'));
  }
}

export default defineConfig({
  test: {
    include: ['{contract,server,tracker,dev,bench}/**/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts'],
    setupFiles: ['server/test/support/seed-properties.ts'],
    // Files share their worker's modules, so the server and its address data load once for each worker.
    isolate: false,
    // Also on two cores, since the tests of faults mostly wait. More would exceed PostgreSQL's default 100 connections.
    maxWorkers: 3,
    sequence: { sequencer: FaultsFirst },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
