import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseServerAddress } from '../src';

it.each([
  'ads.shop.example',
  '  HTTPS://Ads.Shop.Example/ \n',
  'https://ads.shop.example:443/api',
  'ads.shop.example/api/openapi.json',
  'https://ads.shop.example/sign-in?email=owner@shop.example#top',
  '<https://ads.shop.example>.',
  '\u200bads. shop. example',
  'https:// ads.shop.example./',
  'https:/ads.shop.example',
  '//ads.shop.example',
])('reads %j as the one server', (typed) => {
  expect(parseServerAddress(typed)).toEqual({ origins: ['https://ads.shop.example'] });
});

it.each([
  'localhost:3000',
  '127.0.0.1:3000',
  '192.168.1.20',
  '10.1.2.3:8080',
  '172.31.0.1',
  '[::1]:3000',
  '[fd12::1]',
  '[fe80::1]',
  'office.local',
  'office',
])('allows plain HTTP to %s, after HTTPS', (host) => {
  expect(parseServerAddress(`http://${host}/api`)).toEqual({ origins: [`http://${host}`] });
  expect(parseServerAddress(`https://${host}`)).toEqual({ origins: [`https://${host}`] });
  expect(parseServerAddress(host)).toEqual({ origins: [`https://${host}`, `http://${host}`] });
});

it.each([
  'ads.shop.example',
  '203.0.113.9',
  '172.32.0.1',
  '100.64.0.1',
  '3405803785',
  '0xcb007109',
  '010.0.0.1',
  '[2001:db8::1]',
  '[::ffff:203.0.113.9]',
  '2001:db8::1',
  'localhost.evil.example',
  '192.168.1.20.evil.example',
  'office.local.evil.example',
  'evil.example/.local',
  'evil.example#.local',
  'evil。example',
])('demands HTTPS of %s', (host) => {
  expect(parseServerAddress(`http://${host}`)).toEqual({ fault: 'needsHttps' });
  expect(parseServerAddress(host)).toEqual({ origins: [expect.stringMatching(/^https:/)] });
});

it.each([
  ['http://localhost@evil.example', 'credentials'],
  ['https://ads.shop.example:443@evil.example', 'credentials'],
  ['http://evil.example\\@localhost', 'credentials'],
  ['owner@shop.example', 'credentials'],
  ['', 'invalid'],
  ['my server', 'invalid'],
  ['https://', 'invalid'],
  ['ftp://shop.example', 'invalid'],
  ['javascript:alert(1)', 'invalid'],
  ['shop.example:99999', 'invalid'],
  ['*.shop.example', 'invalid'],
  ['shop.example;script-src', 'invalid'],
])('refuses %j', (typed, fault) => {
  expect(parseServerAddress(typed)).toEqual({ fault });
});

it('gives only bare origins, each of which reads back as itself', () => {
  const parts = ['http://', 'https://', 'localhost', 'evil', '.local', '10.0.0.1', '::1', '80', ...'.:/@\\[]#?; *%_'];
  const check = fc.property(fc.string({ unit: fc.constantFrom(...parts), maxLength: 6 }), (typed) => {
    for (const origin of parseServerAddress(typed).origins ?? []) {
      expect(origin).toMatch(/^https?:\/\/[\w.:[\]-]+$/);
      expect(parseServerAddress(origin)).toEqual({ origins: [origin] });
    }
  });
  fc.assert(check, { seed: 22, numRuns: 3000 });
});
