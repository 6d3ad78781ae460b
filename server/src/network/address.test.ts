import { rangeAround } from '@clickweir/contract';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { expect, test } from 'vitest';
import { neighbourhoodOf } from '../scoring/address';
import { addressOf } from './address';

const group = fc.oneof(fc.constant(0), fc.constant(0xffff), fc.nat(0xffff));
const sparseIpv6 = fc.array(group, { minLength: 8, maxLength: 8 }).map((groups) => new ipaddr.IPv6(groups).toString());
const anyAddress = fc.oneof(fc.ipV4(), fc.mixedCase(fc.ipV6()), sparseIpv6);
const examples: [string][] = [['::'], ['::1'], ['1::'], ['::ffff:102:304'], ['::FFFF:1.2.3.4'], ['2001:db8:0:1::']];

test('reads every valid address as ipaddr.js does', () => {
  const agrees = (ip: string) => void expect(addressOf(ip)).toEqual(ipaddr.process(ip));
  fc.assert(fc.property(anyAddress, agrees), { numRuns: 2000, examples });
});

test("an address's neighbourhood is spelt as the contract spells that range", () => {
  const agrees = (typed: string) => {
    const ip = addressOf(typed).toString();
    expect(neighbourhoodOf(ip)).toBe(rangeAround(ip, ip.includes(':') ? 64 : 24));
  };
  fc.assert(fc.property(anyAddress, agrees), { numRuns: 2000, examples });
});
