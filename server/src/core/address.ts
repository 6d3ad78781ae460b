import { unwrapIpv4 } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';
import { remember } from './remember';

/** Parses a valid address, and unwraps an IPv4 one that is written as IPv6. A hit asks for its own several times. */
export const addressOf = remember(2000, (ip: string) =>
  ip.includes(':') ? unwrapIpv4(ipaddr.IPv6.parse(ip)) : ipaddr.IPv4.parse(ip),
);
