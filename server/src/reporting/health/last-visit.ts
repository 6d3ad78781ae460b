import { HOUR, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { visitors } from '../../protection/traffic/model';

/** Google's figures lag up to three hours, so a shorter silence could not show in them. */
const SHORTEST_SILENCE = 3 * HOUR;

export function readLastVisit({ db }: Dependencies, domainId: string): Promise<Date | null> {
  return visitors(db).max('lastSeen', { where: { domainId } });
}

export function isRecent({ clock }: Dependencies, lastVisit: Date | null): boolean {
  return lastVisit !== null && lastVisit > shift(clock.now(), -SHORTEST_SILENCE);
}
