import type { Module } from '../module';
import { withMaintenanceConnection } from './connect';
import { distribute } from './distribute';

export const databaseModule: Module = {
  commands(program, withDependencies) {
    program
      .command('db:distribute')
      .description('shard the traffic tables by domain, on a Citus coordinator')
      .action(() =>
        withDependencies(({ settings }) =>
          withMaintenanceConnection(settings.DATABASE_URL, (db) => distribute(db, console.log)),
        ),
      );
  },
};
