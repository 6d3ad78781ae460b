import type { RouteName } from '@clickweir/contract';
import type { Command } from 'commander';
import type { RequestHandler } from 'express';
import type { Dependencies } from './dependencies';
import type { Subscription } from './events';
import type { AnyJob } from './jobs/job';
import type { Role } from './settings';

/** Implements one route of the contract. */
export interface Handler {
  name: RouteName;
  run(deps: Dependencies, call: never): unknown;
}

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
  start(deps: Dependencies): Running | Promise<Running>;
}

/** Runs an admin command's work against the migrated database. What it throws is printed as one line. */
export type WithDependencies = (work: (deps: Dependencies) => Promise<void>) => Promise<void>;

/** What one folder of the server contributes. */
export interface Module {
  handlers?: Handler[];
  jobs?: AnyJob[];
  subscriptions?: Subscription[];
  services?: Service[];
  commands?(program: Command, withDependencies: WithDependencies): void;
}
