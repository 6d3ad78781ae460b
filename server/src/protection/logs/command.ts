import { Id } from '@clickweir/contract';
import progress from 'cli-progress';
import type { Command } from 'commander';
import { compact, sumBy } from 'lodash-es';
import { OPERATOR } from '../../accounts/activity/record';
import { bareHostname } from '../../accounts/domains/hostname';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { users } from '../../accounts/users/model';
import type { Dependencies } from '../../core/dependencies';
import { matches } from '../../core/http/validate';
import type { WithDependencies } from '../../core/module';
import { importRequests, type ImportedRequests } from './import-requests';
import { findLogFiles, readLogFiles, type LogFile } from './log-files';
import { recordImport } from './record-import';

async function findDomain({ db }: Dependencies, named: string): Promise<DomainRow> {
  const hostname = bareHostname(named) ?? '';
  const where = { ...(matches(Id, named) ? { id: named } : { hostname }), deletingSince: null };
  const found = await domains(db).findAll({ where, raw: true });
  if (!found[0]) throw new Error(`No domain is named ${named}. Add it in the app first.`);
  if (found.length === 1) return found[0];
  const choices = found.map(async ({ id, userId }) => `${id} (${(await users(db).findByPk(userId))?.email})`);
  throw new Error(`Several accounts have ${named}. Give its id instead: ${(await Promise.all(choices)).join(', ')}.`);
}

function describeImport(files: LogFile[], imported: ImportedRequests): string {
  const { adClicks, newClicks, fakeClicks, otherHosts, tooOld, warnings } = imported;
  const lines = sumBy(files, ({ reader }) => reader.counts.lines);
  const unreadable = files.map(({ path, reader: { counts } }) => {
    const first = counts.unreadableLines.join(', ');
    return counts.unreadable > 0 && `Unreadable lines in ${path}: ${counts.unreadable} (first at ${first})`;
  });
  return compact([
    `Lines: ${lines}`,
    `Ad clicks: ${adClicks} (${newClicks} new, ${fakeClicks} fake)`,
    otherHosts > 0 && `Lines of other hosts: ${otherHosts}`,
    tooOld > 0 && `Lines past retention: ${tooOld}`,
    ...unreadable,
    ...warnings.map(({ message }) => message),
  ]).join('\n');
}

async function importFiles(deps: Dependencies, named: string, paths: string[], follow = false): Promise<void> {
  const domain = await findDomain(deps, named);
  const files = await findLogFiles(paths);
  const bar = new progress.SingleBar({ format: '[{bar}] {percentage}%, {eta_formatted} left', noTTYOutput: true });
  const following = new AbortController();

  function onCaughtUp(): void {
    bar.stop();
    if (!follow) return;
    console.error('Waiting for new lines. Ctrl-C ends it.');
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => following.abort());
  }

  bar.start(sumBy(files, 'size'), 0);
  const groups = readLogFiles(files, {
    followUntil: follow ? following.signal : undefined,
    onBytes: (count) => bar.increment(count),
    onCaughtUp,
  });
  const imported = await importRequests(deps, domain, groups).finally(() => bar.stop());
  await recordImport(deps, OPERATOR, domain.id, imported.newClicks);
  console.log(describeImport(files, imported));
}

export function logCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('logs:import <domain> <files...>')
    .description("store and judge the ad clicks in a web server's access logs; the domain is a hostname or an id")
    .option('--follow', 'go on reading new lines, across rotations')
    .action((domain: string, paths: string[], { follow }: { follow?: boolean }) =>
      withDependencies((deps) => importFiles(deps, domain, paths, follow)),
    );
}
