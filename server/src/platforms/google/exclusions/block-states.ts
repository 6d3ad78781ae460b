import { SYNC_REASONS, type SyncReason } from '@clickweir/contract';
import { filter, groupBy, map, range, without } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { notify } from '../../../accounts/notifications/notify';
import { MINUTE, SECOND, shift } from '../../../core/clock';
import { select, type Bind } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { BLOCK_FACTS_COLUMNS, blockListChanged, type BlockFacts } from '../../../protection/blocks/events';
import { recordExclusionPeriods } from '../../../protection/blocks/exclusion-periods';
import type { BlockRow } from '../../../protection/blocks/model';
import { requestSync } from '../../../protection/blocks/request-sync';
import { domainsOnAccount, STAYING_LINKS, type Link } from '../links';
import { ALLOWLISTED, OF_WORKING, PARKED_ELSEWHERE } from './demand';
import type { ListKind } from './list-kinds';

export const RETRIES = 5;

/** The pause after so many earlier failures: five quick retries, then one every quarter of an hour. */
export function retryPause(earlierFailures: number): number {
  return earlierFailures < RETRIES ? 2 * SECOND * 2 ** earlierFailures : 15 * MINUTE;
}

type Changed = Pick<BlockRow, 'domainId' | 'id' | 'value' | 'syncAttempts'>;

const OF_ACCOUNT = 'domain_id = any($domainIds)';
const OF_LINK = `${OF_ACCOUNT} and domain_id = $ownDomainId`;
// Indexing a bound array by a column would be shorter, but it crashes Citus 14.
const NEXT_ATTEMPT = `case least(sync_attempts, ${RETRIES})
  ${range(RETRIES + 1)
    .map((failures) => `when ${failures} then $after${failures}::timestamptz`)
    .join(' ')} end`;

/** Moves an account's blocks, or its excluded placements, from one sync state to the next, on behalf of one link. */
export class BlockStates {
  constructor(
    private readonly deps: Dependencies,
    private readonly link: Link,
    private readonly kind: ListKind,
  ) {}

  /** Takes the resource name of each block's entry, by the block's value. */
  markSynced(names: Map<string, string>): Promise<void> {
    return this.change(
      `update ${this.kind.table} set sync_state = 'synced', sync_reason = null, sync_attempts = 0, next_attempt_at = null,
              platform_ref = $names::jsonb ->> value
        where ${OF_ACCOUNT} and value = any($values) and sync_state <> 'removing'
          and (${OF_WORKING} or sync_state = 'synced')`,
      { values: [...names.keys()], names: JSON.stringify(Object.fromEntries(names)) },
    );
  }

  /** For blocks whose entry has left the list. Each domain sends its own again. */
  markMissing(values: string[]): Promise<void> {
    return this.change(
      `update ${this.kind.table} set sync_state = 'pending', platform_ref = null
        where ${OF_ACCOUNT} and value = any($values) and sync_state = 'synced'`,
      { values },
      this.wake,
    );
  }

  offerFreedSlots({ alsoToImports }: { alsoToImports: boolean }): Promise<void> {
    return this.resume(`${PARKED_ELSEWHERE} and ($alsoToImports or import_id is null)`, { alsoToImports });
  }

  /** For blocks that no allowlist holds back any more. */
  resumeAllowlisted(values: string[]): Promise<void> {
    return this.resume(`${OF_ACCOUNT} and value = any($values) and ${ALLOWLISTED}`, { values });
  }

  /** The user is told of those that an entry made elsewhere keeps excluded. */
  finishRemoving(values: string[], stillExcluded: string[]): Promise<void> {
    return this.change(
      `delete from ${this.kind.table} where ${OF_ACCOUNT} and value = any($values) and sync_state = 'removing'`,
      { values },
      async (changed, transaction) => {
        const kept = changed.filter(({ value }) => stillExcluded.includes(value));
        for (const ofDomain of Object.values(groupBy(kept, 'domainId')))
          await this.tell('stillExcluded', ofDomain, transaction);
      },
    );
  }

  /** Another domain's block that is still to be sent may rest on a newer offence, so its own pass decides on it. */
  rotateOut(values: string[]): Promise<void> {
    const areBlocks = this.kind.table === 'blocks';
    return this.change<Changed & BlockFacts>(
      `delete from ${this.kind.table} where ${OF_ACCOUNT} and value = any($values) and source = 'auto'
          and (sync_state = 'synced' or domain_id = $ownDomainId)`,
      { values },
      async (changed, transaction) => {
        for (const [id, blocks] of Object.entries(groupBy(changed, 'domainId'))) {
          const count = blocks.length;
          await notify(this.deps, { domainId: id, kind: 'blocksRotated', targetId: id, count }, transaction);
          const removal = { domain: { id }, change: 'removed', cause: 'rotated', blocks } as const;
          if (areBlocks) await blockListChanged.publish(this.deps, removal, transaction);
        }
      },
      areBlocks ? BLOCK_FACTS_COLUMNS : undefined,
    );
  }

  /** Says why blocks wait, which uses up no retry. Without `values` it covers all that wait for Google. */
  explainWait(reason: SyncReason, values?: string[]): Promise<void> {
    const others = values ? without(SYNC_REASONS, reason) : without(SYNC_REASONS, reason, 'no_slots', 'allowlisted');
    return this.change(
      `update ${this.kind.table} set sync_reason = $reason, next_attempt_at = null,
              sync_state = case when sync_state = 'failed' then 'pending' else sync_state end
        where ${OF_LINK} ${values ? 'and value = any($values)' : ''}
          and ((sync_state in ('pending', 'removing') and (sync_reason is null or sync_reason = any($others)))
               or (sync_state = 'failed' and next_attempt_at is not null))`,
      { reason, others, values },
    );
  }

  /** The user is told when a block's retries are used up, or at once when Google refuses the value itself. */
  countFailure(reason: SyncReason, values: string[]): Promise<void> {
    const isFinal = reason === 'value_refused';
    const now = this.deps.clock.now();
    const retryTimes = range(RETRIES + 1).map(
      (failures) => [`after${failures}`, isFinal ? null : shift(now, retryPause(failures))] as const,
    );
    return this.change(
      `update ${this.kind.table} set sync_state = 'failed', sync_reason = $reason, sync_attempts = least(sync_attempts + 1, 1000),
              next_attempt_at = ${NEXT_ATTEMPT}
        where ${OF_LINK} and value = any($values) and sync_state in ('pending', 'failed')`,
      { reason, values, ...Object.fromEntries(retryTimes) },
      (changed, transaction) => {
        const failed = changed.filter(({ syncAttempts }) =>
          isFinal ? syncAttempts <= RETRIES + 1 : syncAttempts === RETRIES + 1,
        );
        return this.tell('syncFailed', failed, transaction);
      },
    );
  }

  /** A removal is tried for as long as it takes. The user is told once, when the quick tries have failed. */
  countFailedRemoval(values: string[]): Promise<void> {
    return this.change(
      `update ${this.kind.table} set sync_reason = 'platform_error', sync_attempts = least(sync_attempts + 1, 1000)
        where ${OF_LINK} and value = any($values) and sync_state = 'removing'`,
      { values },
      (changed, transaction) => this.tell('removalFailed', filter(changed, { syncAttempts: RETRIES }), transaction),
    );
  }

  private async tell(notice: keyof ListKind['notices'], blocks: Changed[], transaction: Transaction): Promise<void> {
    if (!blocks[0]) return;
    const { domainId, id, value } = blocks[0];
    const kind = this.kind.notices[notice];
    await notify(this.deps, { domainId, kind, targetId: id, value, count: blocks.length }, transaction);
  }

  private resume(condition: string, bind: Bind): Promise<void> {
    return this.change(`update ${this.kind.table} set sync_reason = null where ${condition}`, bind, this.wake);
  }

  private readonly wake = (changed: Changed[], transaction: Transaction): Promise<void> =>
    requestSync(this.deps, map(changed, 'domainId'), transaction);

  /** Runs a statement under the domains' locks. A domain that has left the account meanwhile is not touched. */
  private async change<Row extends Changed = Changed>(
    statement: string,
    bind: Bind & { values?: string[] },
    then?: (changed: Row[], transaction: Transaction) => Promise<void>,
    columns = 'value',
  ): Promise<void> {
    if (bind.values?.length === 0) return;
    const { db } = this.deps;
    const { customerId, connection } = this.link;
    await db.transaction(async (transaction) => {
      await select(
        db,
        `select 1 from domains where id in (select domain_id from ${STAYING_LINKS} where customer_id = $customerId)
          order by id for no key update`,
        { customerId },
        transaction,
      );
      const domains = await domainsOnAccount(db, customerId, transaction);
      const returning = then
        ? `returning domain_id as "domainId", ${this.kind.target} as id, ${columns}, sync_attempts as "syncAttempts"`
        : '';
      const changed = await select<Row>(
        db,
        `${statement} ${returning}`,
        { ...bind, ...domains, ownDomainId: connection.domainId },
        transaction,
      );
      await then?.(changed, transaction);
      if (this.kind.table === 'blocks') await recordExclusionPeriods(this.deps, domains.domainIds, transaction);
    });
  }
}
