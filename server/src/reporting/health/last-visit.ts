import { HOUR, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { trackerReports } from '../../protection/traffic/sources';

/** Google's figures lag up to three hours, so a shorter silence could not show in them. */
const SHORTEST_SILENCE = 3 * HOUR;

/** The last one that the tracker reported. */
export async function readLastVisit({ db }: Dependencies, domainId: string): Promise<Date | null> {
  return (await trackerReports(db).findByPk(domainId, { raw: true }))?.lastAt ?? null;
}

export function isRecent({ clock }: Dependencies, lastVisit: Date | null): boolean {
  return lastVisit !== null && lastVisit > shift(clock.now(), -SHORTEST_SILENCE);
}
