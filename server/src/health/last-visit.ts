import { HOUR, shift } from '../clock';
import { select } from '../db/sql';
import type { Parts } from '../parts';

/** Google's figures lag up to three hours, so a shorter silence could not show in them. */
const SHORTEST_SILENCE = 3 * HOUR;

export async function readLastVisit({ db }: Parts, domainId: string): Promise<Date | null> {
  const sql = 'select max(last_seen) as at from visitors where domain_id = $domainId';
  return (await select<{ at: Date | null }>(db, sql, { domainId }))[0]?.at ?? null;
}

export function isRecent({ clock }: Parts, lastVisit: Date | null): boolean {
  return lastVisit !== null && lastVisit > shift(clock.now(), -SHORTEST_SILENCE);
}
