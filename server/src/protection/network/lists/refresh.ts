import { MINUTE } from '../../../core/clock';
import { perServer, type Dependencies } from '../../../core/dependencies';
import { enqueue, scheduledJob } from '../../../core/jobs/job';
import type { Service } from '../../../core/module';
import { isLocationData, SOURCES, type Source } from './sources';
import { networkFiles, storeFile } from './store';

const DOWNLOAD_TIMEOUT = 3 * MINUTE;
const MAX_MEGABYTES = { locations: 200, lists: 20 };
/** A download ends a little after its run began, and must not make the next run skip it. */
const SCHEDULE_SLACK = 30 * MINUTE;

/** Ends the downloads when the server stops, which they would otherwise hold up for minutes. */
const stoppingOf = perServer(() => new AbortController());

async function download(source: Source, signal: AbortSignal): Promise<Buffer> {
  const response = await fetch(source.url, { signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`its server answered ${response.status}`);
  }
  const limit = isLocationData(source) ? MAX_MEGABYTES.locations : MAX_MEGABYTES.lists;
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > limit * 2 ** 20) throw new Error(`it is larger than ${limit} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Downloads each source that is due. One that fails keeps its last good copy, and is tried again on the next run. */
export async function refreshLists(deps: Dependencies, sources: Source[]): Promise<void> {
  const { db, clock, log, settings } = deps;
  if (settings.NETWORK_LISTS_REFRESH === 'off') return;
  const stopping = stoppingOf(deps).signal;
  for (const source of sources) {
    if (stopping.aborted) return;
    const last = await networkFiles(db).findByPk(source.name);
    if (last && clock.now().getTime() - last.updatedAt.getTime() < source.every - SCHEDULE_SLACK) continue;
    // Not AbortSignal.timeout: held only through AbortSignal.any, it can be collected before it fires.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(new Error('its download took too long')), DOWNLOAD_TIMEOUT);
    try {
      const file = await download(source, AbortSignal.any([stopping, timeout.signal]));
      const { entries } = await storeFile(deps, source, file);
      log.info({ list: source.name, entries }, 'network list refreshed');
    } catch (error) {
      log.warn({ list: source.name, err: error }, 'network list not refreshed');
    }
    clearTimeout(timer);
  }
}

export const refreshJob = scheduledJob('refreshNetworkLists', '17 * * * *', (deps) => refreshLists(deps, SOURCES));

/** An operator who has just switched the refresh on need not wait for the hour. */
export const refreshService: Service = {
  roles: ['worker'],
  async start(deps) {
    if (deps.settings.NETWORK_LISTS_REFRESH === 'on') await enqueue(deps, refreshJob, {}, { key: 'start' });
    return { stop: async () => stoppingOf(deps).abort() };
  },
};
