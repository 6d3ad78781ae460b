import { SECOND } from '../../../core/clock';
import { perServer, type Parts } from '../../../core/dependencies';
import type { Service } from '../../../core/module';
import { repeat } from '../../../core/repeat';
import { SOURCES } from './sources';
import { networkFiles, readStoredFile } from './store';

const digestsInUse = perServer(() => new Map<string, string>());

/** Hands this process's directory each stored file that it does not have yet. */
export async function takeUpLists(parts: Parts): Promise<void> {
  const inUse = digestsInUse(parts);
  const files = await networkFiles(parts.db).findAll();
  for (const source of SOURCES) {
    const stored = files.find(({ name }) => name === source.name);
    if (!stored || inUse.get(source.name) === stored.digest) continue;
    const file = await readStoredFile(parts.db, stored);
    if (!file) continue;
    parts.network.use(source, file);
    inUse.set(source.name, stored.digest);
  }
}

export const takeUpService: Service = {
  roles: ['collector'],
  async start(parts) {
    // Before the first hit, so that a restart changes no verdict.
    await takeUpLists(parts);
    return repeat(parts.log, 'taking up network lists', 5 * SECOND, () => takeUpLists(parts));
  },
};
