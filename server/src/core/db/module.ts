import type { Subject } from '../module';
import { withMaintenanceConnection } from './connect';
import { distribute } from './distribute';

export const databaseSubject: Subject = {
  commands(program, withParts) {
    program
      .command('db:distribute')
      .description('shard the traffic tables by domain, on a Citus coordinator')
      .action(() =>
        withParts(({ settings }) =>
          withMaintenanceConnection(settings.DATABASE_URL, (db) => distribute(db, console.log)),
        ),
      );
  },
};
