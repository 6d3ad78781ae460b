import { maxBy } from 'lodash-es';
import type { SessionWithClick } from '../traffic/clicks';
import { isOpen } from './sessions';
import type { AdmittedHit } from './steps/admit';
import type { Traffic } from './traffic';

/**
 * Neither a sandboxed frame nor another of the domain's hostnames can read the stored id, so there the address and the
 * browser stand for the device.
 */
function isSameDevice(
  session: SessionWithClick,
  { domain, deviceFingerprint, originHost, ip, device, hit }: AdmittedHit,
): boolean {
  if (session.deviceFingerprint === deviceFingerprint) return true;
  const isSandboxed = originHost === null && !(hit.device && session.evidence.hasDeviceId);
  if (!isSandboxed && domain.otherHostnames.length === 0) return false;
  const { traits = hit.traits } = session.evidence;
  return session.ip === ip && session.userAgent === device.userAgent && traits === (hit.traits ?? traits);
}

/**
 * The visit that a conversion belongs to, when the conversion came by another way: from a sandboxed frame, or
 * from another network or hostname than the ad click. `own` is the session that the hit itself was placed in.
 */
export function findCreditedVisit(
  { sessions, views }: Traffic,
  hit: AdmittedHit,
  own?: SessionWithClick,
): SessionWithClick | undefined {
  if (own?.click) return undefined;
  const domainId = hit.domain.id;
  const named = views.get(domainId, hit.viewId)?.sessionId;
  const underWay = sessions
    .values()
    .filter((session) => session.domainId === domainId && isOpen(session, hit.at))
    .filter((session) => session.id === named || isSameDevice(session, hit));
  const clicks = underWay.filter(({ click }) => click);
  return clicks.find(({ id }) => id === named) ?? maxBy(own || clicks.length > 0 ? clicks : underWay, 'startedAt');
}
