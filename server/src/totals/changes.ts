import { randomUUID } from 'node:crypto';
import { MINUTE } from '../clock';
import { defineTable, type Write } from '../db/table';
import { DomainMap } from '../domains/domain-map';
import type { Parts } from '../parts';
import type { SessionRow } from '../visitors/model';
import { entryOf } from './entries';

/** `before` is null for a new session, and `after` for one that should no longer count. */
export interface SessionChange {
  before: SessionRow | null;
  after: SessionRow | null;
}

interface QueueRow {
  domainId: string;
  quarter: Date;
  id: string;
  recordedAt: Date;
  size: number;
  /** Sessions, as entries. */
  added: unknown[][];
  removed: unknown[][];
}

export const queueTable = defineTable<QueueRow>('total_changes', {
  domainId: 'uuid',
  quarter: 'timestamptz',
  id: 'uuid',
  recordedAt: 'timestamptz',
  size: 'integer',
  added: 'json',
  removed: 'json',
});

const QUARTER = 15 * MINUTE;

/** Days begin on a quarter-hour in every zone, so a quarter belongs to one day whichever zone is in force later. */
export function quarterOf(instant: Date): number {
  return Math.floor(instant.getTime() / QUARTER) * QUARTER;
}

/** Changes to sessions as rows of the totals' queue, to be written in the transaction that makes them. */
export function queueChanges({ clock }: Parts, changes: readonly SessionChange[]): Write {
  const recordedAt = clock.now();
  const rows = new DomainMap<number, QueueRow>();
  const rowFor = ({ domainId, startedAt }: SessionRow): QueueRow => {
    const quarter = quarterOf(startedAt);
    const row =
      rows.get(domainId, quarter) ??
      rows.set(domainId, quarter, {
        domainId,
        quarter: new Date(quarter),
        id: randomUUID(),
        recordedAt,
        size: 0,
        added: [],
        removed: [],
      });
    row.size += 1;
    return row;
  };
  for (const { before, after } of changes) {
    const was = before ? entryOf(before) : [];
    const is = after ? entryOf(after) : [];
    if (before && after && was.every((value, index) => value === is[index])) continue;
    if (before) rowFor(before).removed.push(was);
    if (after) rowFor(after).added.push(is);
  }
  return queueTable.insert(rows.values());
}
