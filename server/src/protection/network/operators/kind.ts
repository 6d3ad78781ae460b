import { HOST_BRAND, HOST_NAME, HOSTS, NOT_HOSTS, TOR_HOSTS, VPN_NAME, VPNS } from './hosts';
import {
  CARRIER_NAME,
  CARRIERS,
  FIXED_LINES,
  GATEWAYS,
  MIXED_CARRIER_NAME,
  MIXED_CARRIERS,
  SATELLITES,
} from './shared';

export type OperatorKind =
  'tor' | 'vpn' | 'host' | 'satellite' | 'gateway' | 'carrier' | 'mixedCarrier' | 'home' | 'unlisted';

const BY_NUMBER: [OperatorKind, Set<number>][] = [
  ['tor', TOR_HOSTS],
  ['vpn', VPNS],
  ['host', HOSTS],
  ['satellite', SATELLITES],
  ['gateway', GATEWAYS],
  ['carrier', CARRIERS],
  ['mixedCarrier', MIXED_CARRIERS],
  ['home', FIXED_LINES],
  ['home', NOT_HOSTS],
];

const BY_NAME: [OperatorKind, RegExp][] = [
  ['vpn', VPN_NAME],
  ['host', HOST_NAME],
  ['host', HOST_BRAND],
  ['carrier', CARRIER_NAME],
  ['mixedCarrier', MIXED_CARRIER_NAME],
];

/** What an autonomous system is used for. The tables are model-written, and a number outranks a name. */
export function kindOfOperator(asn: number, name: string): OperatorKind {
  const match = BY_NUMBER.find(([, numbers]) => numbers.has(asn)) ?? BY_NAME.find(([, pattern]) => pattern.test(name));
  return match?.[0] ?? 'unlisted';
}
