import { unwrapIpv4 } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';

export type Address = ipaddr.IPv4 | ipaddr.IPv6;

const [DOT, COLON, ZERO, LETTER_A] = [0x2e, 0x3a, 0x30, 0x61];
const LOWER_CASE = 0x20;

/** The numbers between dots or colons. */
function readNumbers(text: string, base: number): number[] {
  const numbers: number[] = [];
  let number = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index) | LOWER_CASE;
    if (code === DOT || code === COLON) {
      numbers.push(number);
      number = 0;
    } else number = number * base + (code < LETTER_A ? code - ZERO : code - LETTER_A + 10);
  }
  if (text) numbers.push(number);
  return numbers;
}

/**
 * Reads an address that is known to be valid, and unwraps an IPv4 one that is written as IPv6. This runs several times
 * for each hit, and ipaddr.js spends ten times as long on checking the text.
 */
export function addressOf(ip: string): Address {
  if (!ip.includes(':')) return new ipaddr.IPv4(readNumbers(ip, 10));
  if (ip.includes('.')) return unwrapIpv4(ipaddr.IPv6.parse(ip));
  const [start = '', end = ''] = ip.split('::');
  const [groups, last] = [readNumbers(start, 16), readNumbers(end, 16)];
  while (groups.length + last.length < 8) groups.push(0);
  return unwrapIpv4(new ipaddr.IPv6(groups.concat(last)));
}
