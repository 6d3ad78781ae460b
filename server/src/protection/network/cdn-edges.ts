import { numbersIn } from './operators/numbers';
import { keyOf, rangeSet, type AddressKey } from './ranges';

/** Networks that rent out no servers. The relays that run in some of them are no edges. */
const CDNS = numbersIn(`Cloudflare 13335, Fastly 54113, Akamai 20940 16625, Imperva 19551, Sucuri 30148, Bunny 200325`);

const CLOUDFLARE = `
  173.245.48.0/20 103.21.244.0/22 103.22.200.0/22 103.31.4.0/22 141.101.64.0/18 108.162.192.0/18 190.93.240.0/20
  188.114.96.0/20 197.234.240.0/22 198.41.128.0/17 162.158.0.0/15 104.16.0.0/13 104.24.0.0/14 172.64.0.0/13
  131.0.72.0/22 2400:cb00::/32 2606:4700::/32 2803:f800::/32 2405:b500::/32 2405:8100::/32 2a06:98c0::/29 2c0f:f248::/32`;
// These three share their owners' networks with rented servers.
const CLOUDFRONT =
  '3.172.0.0/17 15.158.0.0/16 18.68.0.0/16 52.46.0.0/18 64.252.64.0/18 64.252.128.0/18 70.132.0.0/18 130.176.0.0/16';
const AZURE_FRONT_DOOR = '147.243.0.0/16';
const GOOGLE_LOAD_BALANCERS = '35.191.0.0/16 130.211.0.0/22';

const EDGES = rangeSet(`${CLOUDFLARE} ${CLOUDFRONT} ${AZURE_FRONT_DOOR} ${GOOGLE_LOAD_BALANCERS}`);

const EDGES_OF = { cloudflare: rangeSet(CLOUDFLARE), cloudfront: rangeSet(CLOUDFRONT) };

export const isEdgeOf = (cdn: keyof typeof EDGES_OF, ip: string): boolean => EDGES_OF[cdn].find(keyOf(ip)) === true;

/** Whether a CDN or a cloud's load balancer passes other people's requests on from this address. */
export function isCdnEdge(key: AddressKey, asn: number | undefined): boolean {
  return (asn !== undefined && CDNS.has(asn)) || EDGES.find(key) === true;
}
