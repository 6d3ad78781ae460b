import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Option, type Command } from 'commander';
import type { Dependencies } from '../../../core/dependencies';
import type { WithDependencies } from '../../../core/module';
import { sourceNamed, SOURCES, type Source } from './sources';
import { storeFile } from './store';

interface LoadOptions {
  as?: string;
  force?: boolean;
}

const NAMES = SOURCES.map(({ name }) => name);

/** The one list that a file is, or the lists that a folder holds under their own names. */
export async function findLists(location: string, as?: string): Promise<{ source: Source; file: string }[]> {
  const known = `The lists are: ${NAMES.join(', ')}.`;
  if (!(await stat(location)).isDirectory()) {
    const source = sourceNamed(as ?? path.basename(location));
    if (!source) throw new Error(`Say with --as which list ${location} is. ${known}`);
    return [{ source, file: location }];
  }
  const present = await readdir(location);
  const sources = SOURCES.filter(({ name }) => present.includes(name));
  if (sources.length === 0) throw new Error(`${location} holds no list. ${known}`);
  return sources.map((source) => ({ source, file: path.join(location, source.name) }));
}

async function loadLists(deps: Dependencies, locations: string[], { as, force }: LoadOptions): Promise<void> {
  const lists = (await Promise.all(locations.map((location) => findLists(location, as)))).flat();
  if (as && lists.length > 1) throw new Error('--as takes one file.');
  let refused = 0;
  for (const { source, file } of lists) {
    try {
      const { entries } = await storeFile(deps, source, await readFile(file), force);
      console.log(`Loaded ${source.name}: ${entries} entries.`);
    } catch (error) {
      refused += 1;
      console.error(`Refused ${file}: ${error instanceof Error ? error.message : String(error)}.`);
    }
  }
  if (refused > 0) throw new Error(`${refused} of ${lists.length} files were refused. Their last good copies stay.`);
}

export function networkCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('network:load <paths...>')
    .description('load network lists from files or folders; running servers take them up within seconds')
    .addOption(new Option('--as <list>', 'the list that a file with another name is').choices(NAMES))
    .option('--force', 'take a list even if it is much smaller or larger than the last')
    .action((locations: string[], options: LoadOptions) =>
      withDependencies((deps) => loadLists(deps, locations, options)),
    );
}
