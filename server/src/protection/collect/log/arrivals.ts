import { randomUUID } from 'node:crypto';
import type { DomainRow } from '../../../accounts/domains/model';
import { addressOf } from '../../../core/address';
import type { SessionRow } from '../../traffic/model';
import type { Arrival } from '../arrival';
import type { LoggedVisit } from './click-finder';

type Site = Pick<DomainRow, 'siteKey' | 'hostname'>;

/** A log may hold a NUL as an escape, and PostgreSQL stores none. */
const withoutNuls = (text: string): string => text.replaceAll('\0', '');

/** A logged visit in the form that the pipeline takes. */
export function arrivalOf(
  { siteKey, hostname }: Site,
  visit: LoggedVisit,
  readAt: Date,
  readWith?: ReadonlySet<string>,
): Arrival {
  const { landing, assets, pages, sessionId } = visit;
  const origin = `https://${hostname}`;
  const url = origin + withoutNuls(landing.target);
  return {
    hit: { site: siteKey, id: randomUUID(), type: 'view', url, referrer: withoutNuls(landing.referrer) },
    ip: addressOf(landing.ip).toString(),
    headers: { origin, 'user-agent': withoutNuls(landing.userAgent) },
    // The web server's clock may run fast.
    at: new Date(Math.min(landing.at, readAt.getTime())),
    logged: { assets, pages, sessionId, addressHidden: landing.addressHidden, readAt, readWith },
  };
}

/** A stored session as a visit to which nothing has been added yet. */
export function loggedVisitOf(
  { id, startedAt, ip, userAgent, landingPath, evidence }: SessionRow,
  addressHidden = evidence.addressAlias !== undefined,
): LoggedVisit {
  const request = { target: encodeURI(landingPath), referrer: '', userAgent: userAgent ?? '' };
  return {
    sessionId: id,
    landing: { at: startedAt.getTime(), ip, addressHidden, ...request },
    assets: false,
    pages: [],
  };
}
