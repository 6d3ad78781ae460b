import { SECOND } from '../../../core/clock';
import { perServer, type Dependencies } from '../../../core/dependencies';
import type { Service } from '../../../core/module';
import { repeat } from '../../../core/repeat';
import { addressDataOf } from '../directory';
import { SOURCES } from './sources';
import { networkFiles, readStoredFile } from './store';

const digestsInUse = perServer(() => new Map<string, string>());

/** Hands this process's directory each stored file that it does not have yet. */
export async function takeUpLists(deps: Dependencies): Promise<void> {
  const inUse = digestsInUse(deps);
  const files = await networkFiles(deps.db).findAll();
  for (const source of SOURCES) {
    const stored = files.find(({ name }) => name === source.name);
    if (!stored || inUse.get(source.name) === stored.digest) continue;
    const file = await readStoredFile(deps.db, stored);
    if (!file) continue;
    addressDataOf(deps).use(source, file);
    inUse.set(source.name, stored.digest);
  }
}

export const takeUpService: Service = {
  roles: ['collector'],
  async start(deps) {
    // Before the first hit, so that a restart changes no verdict.
    await takeUpLists(deps);
    return repeat(deps.log, 'taking up network lists', 5 * SECOND, () => takeUpLists(deps));
  },
};
