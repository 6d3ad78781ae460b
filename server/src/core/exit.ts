import { explainDatabaseFault } from './db/remedies';

/** Ends a command with one line for the operator. */
export function exitWithFault(error: unknown): never {
  const reason = error instanceof Error ? error.message || error.name : String(error);
  console.error(explainDatabaseFault(error) ?? reason);
  process.exit(1);
}
