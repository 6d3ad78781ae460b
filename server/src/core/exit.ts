import { ConnectionError } from 'sequelize';

/** Ends a command with one line for the operator. */
export function exitWithFault(error: unknown): never {
  const reason = error instanceof Error ? error.message || error.name : String(error);
  console.error(error instanceof ConnectionError ? `Cannot use the PostgreSQL at DATABASE_URL: ${reason}` : reason);
  process.exit(1);
}
