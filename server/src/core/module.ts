import type { Command } from 'commander';
import type { RequestHandler } from 'express';
import type { Handler } from '../accounts/handler';
import type { Parts } from './dependencies';
import type { AnyJob } from './jobs/job';
import type { Role } from './settings';

export interface Running {
  /** Sees each request before the API does. */
  middleware?: RequestHandler;
  /** Throws when it cannot do its work, which `/readyz` then reports. */
  checkReady?(): Promise<void>;
  stop(): Promise<void>;
}

/** Something that lives as long as the process, in processes that have one of `roles`. */
export interface Service {
  roles: Role[];
  start(parts: Parts): Running | Promise<Running>;
}

/** Runs an admin command's work against the migrated database. What it throws is printed as one line. */
export type WithParts = (work: (parts: Parts) => Promise<void>) => Promise<void>;

/** What one folder of the server contributes. */
export interface Subject {
  handlers?: Handler[];
  jobs?: AnyJob[];
  services?: Service[];
  commands?(program: Command, withParts: WithParts): void;
}
