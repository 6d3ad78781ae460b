import type { IncomingHttpHeaders } from 'node:http';
import { isServerKeyOfSite } from '../../accounts/domains/server-key';
import type { Dependencies } from '../../core/dependencies';
import { readHop, VISITOR_HEADER } from '../../core/http/client-address';
import type { Arrival } from './arrival';

const KEY_HEADER = 'clickweir-server-key';

export const carriesServerKey = (headers: IncomingHttpHeaders): boolean => headers[KEY_HEADER] !== undefined;

/**
 * The site's own proxy may name the visitor, with the key of the hit's domain. With any other key the hit still counts,
 * as one from a proxy that nobody listed.
 */
export async function withNamedVisitor(deps: Dependencies, arrival: Arrival): Promise<Arrival> {
  const { hit, headers, at } = arrival;
  const ip = readHop(String(headers[VISITOR_HEADER] ?? ''));
  const isNamed = ip && (await isServerKeyOfSite(deps, String(headers[KEY_HEADER]), hit.site));
  return isNamed ? { hit, ip, headers, at } : arrival;
}
