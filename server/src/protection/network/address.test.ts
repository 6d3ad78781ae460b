import { rangeAround } from '@clickweir/contract';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { expect, test } from 'vitest';
import { addressOf } from '../../core/address';
import { neighbourhoodOf } from '../scoring/address';

const group = fc.oneof(fc.constant(0), fc.constant(0xffff), fc.nat(0xffff));
const sparseIpv6 = fc.array(group, { minLength: 8, maxLength: 8 }).map((groups) => new ipaddr.IPv6(groups).toString());
const anyAddress = fc.oneof(fc.ipV4(), fc.mixedCase(fc.ipV6()), sparseIpv6);
const examples: [string][] = [['::'], ['::1'], ['1::'], ['::ffff:102:304'], ['::FFFF:1.2.3.4'], ['2001:db8:0:1::']];

test.each([
  '::ffff:198.51.100.7',
  '::ffff:0:c633:6407',
  '::c633:6407',
  '64:ff9b::c633:6407',
  '64:FF9B::198.51.100.7',
  '64:ff9b:1::c633:6407',
  '64:ff9b:1:fffe::c633:6407',
  '64:ff9b:1:c633:64:700::',
  '2002:c633:6407::1',
  '2001:0:4136:e378:8000:63bf:39cc:9bf8',
])('%s is 198.51.100.7', (ip) => expect(addressOf(ip).toString()).toBe('198.51.100.7'));

test.each(['::1', '2001:db8::c633:6407', '64:ff9c::c633:6407'])('%s holds no IPv4 address', (ip) => {
  expect(addressOf(ip).toString()).toBe(ip);
});

test("an address's neighbourhood is spelt as the contract spells that range", () => {
  const agrees = (typed: string) => {
    const ip = addressOf(typed).toString();
    expect(neighbourhoodOf(ip)).toBe(rangeAround(ip, ip.includes(':') ? 64 : 24));
  };
  fc.assert(fc.property(anyAddress, agrees), { numRuns: 2000, examples });
});
