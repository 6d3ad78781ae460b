import { existsSync } from 'node:fs';

/** The process's environment, with what a `.env` in the current folder adds to it. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
