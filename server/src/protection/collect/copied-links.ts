/** A link without a click id looks like a new ad click wherever it is copied to. These are the copies that can be told. */
import { coversHost } from '../../accounts/domains/hostname';
import { isDataCentre } from '../scoring/address';
import type { SessionWithClick } from '../traffic/clicks';
import type { AdmittedHit } from './steps/admit';

const MAIL_HOST = /(^|\.)(mail|outlook|safelinks|urldefense|mimecast\w*|linkprotect)\./;

/** Mail scanners also run on rented servers. No page with an ad has sent them. */
export function mayBeMailScanner({ network, referrer, addressAlias }: AdmittedHit): boolean {
  return isDataCentre(network) && addressAlias === undefined && (!referrer || MAIL_HOST.test(referrer));
}

/** The site has carried the landing's parameters on to its next page, as a login's return address does. */
export function isCarriedOn({ domain, referrer }: AdmittedHit, underWay: SessionWithClick | undefined): boolean {
  return Boolean(underWay?.click && referrer && coversHost(domain, referrer));
}
