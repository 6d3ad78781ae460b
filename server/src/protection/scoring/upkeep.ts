import type { Transaction } from 'sequelize';
import { domainRound } from '../../accounts/domains/domain-round';
import { lockDomain, type DomainRow } from '../../accounts/domains/model';
import { DAY, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { MEMORY_DAYS } from './history/click-history';
import { BASELINE_KEY } from './history/keys';

const HISTORIES_PER_BATCH = 2000;

/** Deletes old block periods, and ends those whose block has gone or whose holdout is off, so that no estimate counts them. */
async function tidyBlockPeriods(
  { db, clock, settings }: Dependencies,
  domain: DomainRow,
  transaction: Transaction,
): Promise<void> {
  const { id: domainId, holdout } = domain;
  const now = clock.now();
  const bind = { domainId, holdout, now, keptSince: shift(now, -settings.RETENTION_DAYS * DAY) };
  await execute(
    db,
    'delete from block_periods where domain_id = $domainId and ends_at < $keptSince',
    bind,
    transaction,
  );
  await execute(
    db,
    `update block_periods s set ends_at = $now, offences = '[]'
      where domain_id = $domainId and ends_at > $now and not (held_out and $holdout)
        and not exists (select from blocks b
                         where b.domain_id = $domainId and b.value in (text(s.scope), s.offences -> -1 ->> 'ip'))`,
    bind,
    transaction,
  );
}

/** Click histories have no index by time, so they are walked by key. Gives the last key seen, or null at the end. */
async function forgetHistories(
  deps: Dependencies,
  domainId: string,
  after: number,
  transaction: Transaction,
): Promise<number | null> {
  const { db, clock, settings } = deps;
  const before = shift(clock.now(), -Math.min(MEMORY_DAYS, settings.RETENTION_DAYS) * DAY);
  const onward = 'from click_histories where domain_id = $domainId and key > $after';
  const sql = `select max(key) as last from (select key ${onward} order by key limit ${HISTORIES_PER_BATCH}) batch`;
  const [{ last } = { last: null }] = await select<{ last: number | null }>(db, sql, { domainId, after }, transaction);
  await execute(
    db,
    `delete ${onward} and key <= $last and touched_at < $before`,
    { domainId, after, last, before },
    transaction,
  );
  return last;
}

/** Forgets the clicks and offences that are too old to matter. */
export const expireHistory = domainRound<number>('expireHistory', '50 3 * * *', (deps, { id }, after = BASELINE_KEY) =>
  deps.db.transaction(async (transaction) => {
    const domain = await lockDomain(deps.db, id, transaction);
    if (!domain) return undefined;
    if (after === BASELINE_KEY) await tidyBlockPeriods(deps, domain, transaction);
    return (await forgetHistories(deps, id, after, transaction)) ?? undefined;
  }),
);
