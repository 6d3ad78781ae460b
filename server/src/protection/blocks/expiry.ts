import { withDomainLock } from '../../accounts/domains/model';
import { inBatches } from '../../core/db/batches';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { BLOCK_FACTS_COLUMNS, blockListChanged, type BlockFacts } from './events';
import { requestSync } from './request-sync';

const BLOCKS_PER_BATCH = 1000;
const HAS_ENDED = "expires_at <= $now and sync_state <> 'removing'";
const EXPIRE = `update blocks set sync_state = 'removing', sync_reason = null where domain_id = $domainId
  and id in (select id from blocks where domain_id = $domainId and ${HAS_ENDED} limit ${BLOCKS_PER_BATCH})
  returning ${BLOCK_FACTS_COLUMNS}`;
const DOMAINS_WAITING = `select distinct domain_id as id from blocks where ${HAS_ENDED}`;

/** True when more may be left. */
function expireBatch(deps: Dependencies, domainId: string, now: Date): Promise<boolean | null> {
  return withDomainLock(deps.db, domainId, async (transaction) => {
    const expired = await select<BlockFacts>(deps.db, EXPIRE, { domainId, now }, transaction);
    const domain = { id: domainId };
    await blockListChanged.publish(deps, { domain, change: 'removed', cause: 'expired', blocks: expired }, transaction);
    await requestSync(deps, [domainId], transaction);
    return expired.length === BLOCKS_PER_BATCH;
  });
}

export const expireBlocks: Job = {
  name: 'expireBlocks',
  queue: 'blocks',
  cron: '* * * * *',
  async run(deps) {
    const now = deps.clock.now();
    const waiting = await select<{ id: string }>(deps.db, DOMAINS_WAITING, { now });
    const isDone = await inBatches(async () => {
      if (waiting[0] && !(await expireBatch(deps, waiting[0].id, now))) waiting.shift();
      return waiting.length > 0;
    });
    if (!isDone) await enqueue(deps, expireBlocks, {}, { key: 'rest' });
  },
};
