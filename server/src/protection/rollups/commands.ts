import { Id } from '@clickweir/contract';
import type { Command } from 'commander';
import { bareHostname } from '../../accounts/domains/hostname';
import { domains } from '../../accounts/domains/model';
import { inBatches } from '../../core/db/batches';
import { matches } from '../../core/http/validate';
import type { WithDependencies } from '../../core/module';
import { beginRebuild, continueRebuild } from './rebuild';

export function totalsCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('totals:rebuild [domain]')
    .description('count the totals again from the kept sessions, for a hostname or domain id, or for all domains')
    .action((named?: string) =>
      withDependencies(async (deps) => {
        const hostname = named && bareHostname(named);
        const only = named && (matches(Id, named) ? { id: named } : { hostname: hostname ?? '' });
        const chosen = await domains(deps.db).findAll({ where: { ...only, deletingSince: null }, raw: true });
        if (named && chosen.length === 0) throw new Error(`No domain has the hostname or id "${named}".`);
        for (const domain of chosen) {
          await beginRebuild(deps, domain.id);
          while (!(await inBatches(() => continueRebuild(deps, domain.id))));
          console.log(`Rebuilt the totals of ${domain.hostname}.`);
        }
      }),
    );
}
