/** A site's log and the tracker do not always see one visitor under the same address. */
import { isIP } from 'node:net';
import { hashOf } from '../../core/hash';
import { isSharedByNature, lineOf } from '../scoring/address';
import type { SessionWithClick } from '../traffic/clicks';
import type { AdmittedHit } from './steps/admit';
import type { Traffic } from './traffic';

/** An address as a session's `loggedFrom` holds it. */
export const hashAddress = ({ domain }: AdmittedHit, ip: string): number => hashOf(domain.salt, ip);

/** One device may use IPv4 and IPv6 side by side, and a carrier or a relay may give each connection another address. */
export function mayBeOneDevice({ visitors }: Traffic, hit: AdmittedHit, session: SessionWithClick): boolean {
  const { ip, network } = hit;
  if (hit.addressAlias !== undefined || session.evidence.addressAlias !== undefined) return true;
  if (isIP(ip) !== isIP(session.ip)) return !network.country || !session.country || network.country === session.country;
  if (lineOf(ip) === lineOf(session.ip)) return true;
  return isSharedByNature(ip, network) && network.asn === visitors.get(session.domainId, session.visitorId)?.asn;
}
