import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { DomainMap } from '../../accounts/domains/domain-map';
import { MINUTE } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import type { SessionWithClick } from '../traffic/clicks';
import { outdatesPacks } from './click-packs';
import { entryOf } from './entries';

/** `before` is null for a new session, and `after` for one that should no longer count. */
export interface SessionChange {
  before: SessionWithClick | null;
  after: SessionWithClick | null;
}

export const totalChanges = defineModel('total_changes', {
  domainId: column.uuid.key(),
  quarter: column.timestamp.key(),
  id: column.uuid.key(),
  recordedAt: column.timestamp,
  size: column.integer,
  /** Sessions, as `entryOf` gives them. */
  added: column.json.of<unknown[][]>(),
  removed: column.json.of<unknown[][]>(),
  outdatesPacks: column.boolean,
});
type QueueRow = RowOf<typeof totalChanges>;

const QUARTER = 15 * MINUTE;

/** Days begin on a quarter-hour in every zone, so a quarter belongs to one day whichever zone is in force later. */
export function quarterOf(instant: Date): number {
  return Math.floor(instant.getTime() / QUARTER) * QUARTER;
}

/** Changes to sessions as rows of the totals' queue, to be written in the transaction that makes them. */
export function changesToCount({ clock }: Dependencies, changes: readonly SessionChange[]): QueueRow[] {
  const recordedAt = clock.now();
  const rows = new DomainMap<number, QueueRow>();
  const rowFor = ({ domainId, startedAt }: SessionWithClick, outdates: boolean): QueueRow => {
    const quarter = quarterOf(startedAt);
    const key = { domainId, quarter: new Date(quarter), recordedAt };
    const row =
      rows.get(domainId, quarter) ??
      rows.set(domainId, quarter, { ...key, id: randomUUID(), size: 0, added: [], removed: [], outdatesPacks: false });
    row.size += 1;
    row.outdatesPacks ||= outdates;
    return row;
  };
  for (const { before, after } of changes) {
    const was = before ? entryOf(before) : [];
    const is = after ? entryOf(after) : [];
    const outdates = outdatesPacks(before, after, recordedAt);
    if (!outdates && before && after && was.every((value, index) => value === is[index])) continue;
    if (before) rowFor(before, outdates).removed.push(was);
    if (after) rowFor(after, outdates).added.push(is);
  }
  return rows.values();
}

export async function queueChanges(
  deps: Dependencies,
  changes: SessionChange[],
  transaction: Transaction,
): Promise<void> {
  await totalChanges(deps.db).bulkCreate(changesToCount(deps, changes), { transaction });
}
