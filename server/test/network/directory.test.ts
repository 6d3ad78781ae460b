import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHROME, IPHONE } from '../../../dev/support/hits';
import { createNetworkDirectory, type NetworkFacts } from '../../src/protection/network/directory';
import { UNKNOWN_NETWORK } from '../../src/protection/network/facts';
import { sourceNamed } from '../../src/protection/network/lists/sources';

const GOOGLEBOT = 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)';
const BINGBOT = 'Mozilla/5.0 (compatible; bingbot/2.0; +http://www.bing.com/bingbot.htm)';
const HOME = '73.16.20.7';

function directoryWith(files: Record<string, string> = {}) {
  const directory = createNetworkDirectory();
  for (const [name, text] of Object.entries(files)) directory.use(sourceNamed(name)!, Buffer.from(text));
  return directory;
}

const raised = ({ flags }: NetworkFacts) => Object.entries(flags).flatMap(([flag, value]) => (value ? flag : []));

describe('with the built-in data', () => {
  const { lookup } = directoryWith();

  test('a home address has a place and an ISP, and flags without data are unknown', () => {
    expect(lookup(HOME, CHROME)).toEqual({
      country: 'US',
      city: expect.stringMatching(/^[\w ]+$/),
      isp: expect.stringMatching(/^Comcast/),
      asn: 7922,
      flags: { proxy: null, vpn: false, tor: null, relay: false, anonymous: null, hosting: false, satellite: false },
      crawler: null,
      cdnEdge: false,
      shared: null,
    });
  });

  test('each family is read from its own file, and a mapped address is IPv4', () => {
    expect(lookup('2804:14c::1')).toMatchObject({ country: 'BR', isp: expect.stringMatching(/claro/i) });
    expect(lookup(`::ffff:${HOME}`)).toEqual(lookup(HOME));
  });

  test('a documentation address has no place, and is not known to be anything', () => {
    const { flags } = UNKNOWN_NETWORK;
    expect(lookup('203.0.113.9')).toEqual({ ...UNKNOWN_NETWORK, flags: { ...flags, relay: false } });
  });

  test('any text gets an answer, and text that is no address an empty one', () => {
    expect(lookup('8.8.8')).toEqual(UNKNOWN_NETWORK);
    const anything = fc.oneof(fc.ipV4(), fc.ipV6(), fc.ipV4Extended(), fc.string());
    fc.assert(fc.property(anything, (text) => /^([A-Z]{2}|null)$/.test(String(lookup(text).country))));
  });

  test.each([
    ['Amazon', '3.80.0.1', ['hosting'], null],
    ['Hetzner over IPv6', '2a01:4f8::1', ['hosting'], null],
    ['a host that carries VPNs', '146.70.10.1', ['vpn', 'anonymous', 'hosting'], null],
    ['a Tor operator', '185.220.101.1', ['tor', 'anonymous', 'hosting'], null],
    ["Private Relay in Akamai's network", '172.225.1.1', ['relay', 'anonymous'], 'relay'],
    ['Starlink', '98.97.1.1', ['satellite'], 'satellite'],
    ['T-Mobile', '172.56.1.1', [], 'carrier'],
    ['Zscaler', '165.225.1.1', [], 'gateway'],
  ])('%s', (_name, ip, flags, shared) => {
    expect(raised(lookup(ip, CHROME))).toEqual(flags);
    expect(lookup(ip, CHROME).shared).toBe(shared);
  });

  test('on a network of both homes and phones, only a phone counts as sharing its address', () => {
    expect(lookup('90.1.1.1', IPHONE)).toMatchObject({ asn: 3215, shared: 'carrier' });
    expect(lookup('90.1.1.1', CHROME).shared).toBeNull();
    expect(lookup(HOME, IPHONE).shared).toBeNull();
  });

  test('a crawler needs its address, and not just its name', () => {
    expect(lookup('66.249.66.1', GOOGLEBOT)).toMatchObject({ crawler: 'google', flags: { hosting: false } });
    expect(lookup('72.14.199.1', `${CHROME} (compatible; AdsBot-Google-Mobile)`).crawler).toBe('google');
    expect(lookup('17.241.75.1', CHROME).crawler).toBeNull();
    expect(lookup(HOME, GOOGLEBOT).crawler).toBeNull();
    expect(lookup('34.72.0.1', GOOGLEBOT)).toMatchObject({ asn: 396982, crawler: null });
  });

  test("Google's own network is its crawler under any name, and its cloud is not even under Google's", () => {
    const renderer = CHROME.replace('like Gecko', 'like Gecko; pageburst');
    for (const ip of ['66.249.66.1', '66.102.8.1', '74.125.210.1', '2001:4860:4801:10::1', '2607:f8b0:4004::1']) {
      expect([lookup(ip, renderer).crawler, lookup(ip, CHROME).crawler], ip).toEqual(['google', 'google']);
    }
    for (const ip of ['34.72.0.1', '35.208.0.1', '104.154.0.1', '130.211.64.1', '2600:1900:4000::1']) {
      for (const name of [renderer, CHROME, GOOGLEBOT]) expect(lookup(ip, name).crawler, ip).toBeNull();
    }
  });

  test("a CDN's edge is told from the relays and the rented servers around it", () => {
    const edges = ['172.70.111.9', '2a06:98c0:3600::103', '157.52.64.1', '130.176.1.1', '35.191.0.1', '147.243.0.1'];
    const others = ['104.28.1.1', '172.225.6.10', '146.75.200.1', '3.80.0.10', HOME];
    expect([...edges, ...others].filter((ip) => lookup(ip).cdnEdge)).toEqual(edges);
  });

  test("Meta's ad review is its crawler under any name", () => {
    expect(lookup('69.171.230.1', CHROME).crawler).toBe('meta');
    expect(lookup(HOME, 'facebookexternalhit/1.1').crawler).toBeNull();
  });
});

describe('with lists', () => {
  test('a list decides its flag for its own family only', () => {
    const { lookup } = directoryWith({
      'tor_exits.ipset': '\uFEFF# Tor exits\r\n\r\n198.51.100.7\r\n',
      'monosans-proxies-all.txt': 'socks5://198.51.100.8:1080\nhttp://user:secret@198.51.100.9:80\n198.51.100.10:3128',
    });
    expect(raised(lookup('198.51.100.7'))).toEqual(['tor', 'anonymous']);
    for (const last of [8, 9, 10]) expect(raised(lookup(`198.51.100.${last}`))).toEqual(['proxy', 'anonymous']);
    expect(lookup(HOME).flags).toMatchObject({ tor: false, proxy: false, anonymous: false });
    expect(lookup('2804:14c::1').flags).toMatchObject({ tor: null, proxy: null });
  });

  test('relays, crawlers and carriers are neither hosting nor VPN, whatever the lists say', () => {
    const ranges = '198.51.100.0/24\n192.0.2.0/24\n172.56.0.0/16';
    const { lookup } = directoryWith({
      'x4b-datacenter-ipv4.txt': ranges,
      'x4b-vpn-ipv4.txt': ranges,
      'icloud-relay-ip-ranges.txt': '198.51.100.0/25',
      'ipverse-crawlers.json': JSON.stringify({ services: { Bingbot: { ipv4: ['192.0.2.0/28'], ipv6: [] } } }),
    });
    expect(raised(lookup('198.51.100.1', IPHONE))).toEqual(['relay', 'anonymous']);
    expect(raised(lookup('198.51.100.200', IPHONE))).toEqual(['vpn', 'anonymous', 'hosting']);
    expect(lookup('192.0.2.1', BINGBOT)).toMatchObject({ crawler: 'bing', flags: { hosting: false, vpn: false } });
    expect(raised(lookup('172.56.1.1', IPHONE))).toEqual([]);
  });

  test("Starlink's feed places its own addresses", () => {
    const { lookup } = directoryWith({ 'starlink-feed.csv': '98.97.1.0/24,CA,CA-BC,Vancouver,\n' });
    expect(lookup('98.97.1.1')).toMatchObject({ country: 'CA', city: 'Vancouver', shared: 'satellite' });
  });

  test("a Tor relay's IPv6 address stands for its /64", () => {
    const relays = [{ or_addresses: ['192.0.2.1:443', '[2001:db8:1:2::5]:9001'] }];
    const { lookup } = directoryWith({ 'tor-relays.json': JSON.stringify({ relays }) });
    expect([lookup('2001:db8:1:2::9').flags.tor, lookup('2001:db8:1:3::5').flags.tor]).toEqual([true, false]);
  });

  test('a newer ISP file replaces the built-in one', () => {
    const { lookup } = directoryWith({ 'origin-asn-ipv4-num.csv': '3405803776,3405804031,64500,"São Hosting, Ltda"' });
    expect(lookup('203.0.113.9')).toMatchObject({ asn: 64500, isp: 'São Hosting, Ltda', flags: { hosting: true } });
  });
});
