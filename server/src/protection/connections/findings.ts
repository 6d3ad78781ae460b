import type { Trouble } from '@clickweir/contract';
import { HOUR, shift } from '../../core/clock';
import type { ConnectionRow } from './model';

export interface Finding {
  domainId: string;
  trouble: Trouble;
}

export function findingsOf(trouble: Trouble, affected: { domainId: string }[]): Finding[] {
  return affected.map(({ domainId }) => ({ domainId, trouble }));
}

export function hasStaleFigures({ lastSyncAt }: ConnectionRow, now: Date, staleAfter = 3 * HOUR): boolean {
  return !lastSyncAt || shift(lastSyncAt, staleAfter) < now;
}
