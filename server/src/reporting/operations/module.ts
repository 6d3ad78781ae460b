import { withMaintenanceConnection } from '../../core/db/connect';
import { distribute } from '../../core/db/distribute';
import type { Module } from '../../core/module';
import { examine } from './doctor';
import { housekeeping } from './housekeeping';
import { processMetrics } from './process-metrics';
import { resealTokens } from './rotate-key';

export const operationsModule: Module = {
  jobs: [housekeeping],
  services: [processMetrics],
  commands(program, withDependencies) {
    program
      .command('doctor')
      .description('check the database, mail, proxy and provider settings, and the age of the network data')
      .action(() =>
        withDependencies(async (deps) => {
          const findings = await examine(deps);
          for (const { level, name, text } of findings) console.log(`${level.padEnd(6)}${name}: ${text}`);
          if (findings.some(({ level }) => level === 'fault')) process.exitCode = 1;
        }),
      );

    program
      .command('key:rotate')
      .description('encrypt the stored tokens with SECRET_KEY, after which PREVIOUS_SECRET_KEY can go')
      .action(() =>
        withDependencies(async (deps) =>
          console.log(`Encrypted ${await resealTokens(deps)} stored tokens with SECRET_KEY.`),
        ),
      );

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
