import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { LogReader, MAX_LINE_LENGTH } from '../../src/protection/logs/log-reader';
import { senderReader } from '../../src/protection/logs/sender';
import { unpack } from '../../src/protection/logs/unpack';

const at = new Date('2027-03-10T14:04:05Z');
const [ip, target, referrer] = ['73.20.30.40', '/shoes?gclid=a&utm_term=red%20shoes', 'https://www.google.com/'];
const userAgent = 'Mozilla/5.0 (X11; Linux x86_64)';
const line = combinedLine({ at, ip, target, referrer, userAgent });
const withStart = (start: string) => line.replace(`${ip} - -`, () => start);

async function read(content: string | Buffer, chunkSize = 65_536) {
  const bytes = Buffer.from(content);
  const chunks = times(Math.ceil(bytes.length / chunkSize), (n) => bytes.subarray(n * chunkSize, (n + 1) * chunkSize));
  const reader = new LogReader();
  const groups = await Readable.from(reader.readAll(unpack(Readable.from(chunks)))).toArray();
  return { ...reader.counts, requests: groups.flat() };
}

const caddy = (ts: unknown) =>
  JSON.stringify({
    ts,
    status: 200,
    request: {
      remote_ip: ip,
      method: 'GET',
      host: 'shop.example',
      uri: target,
      headers: { 'User-Agent': [userAgent], Referer: [referrer] },
    },
  });
const logpush = (EdgeStartTimestamp: unknown) =>
  JSON.stringify({
    EdgeStartTimestamp,
    EdgeResponseStatus: 200,
    ClientIP: ip,
    ClientRequestHost: 'shop.example',
    ClientRequestMethod: 'GET',
    ClientRequestURI: target,
    ClientRequestReferer: referrer,
    ClientRequestUserAgent: userAgent,
  });
const query = target.split('?')[1];
const iis = `2027-03-10 14:04:05 10.0.0.4 GET /shoes ${query} 443 - ${ip} ${userAgent.replaceAll(' ', '+')} ${referrer} 200 0 0 15`;
const cloudFront = `2027-03-10 14:04:05 GRU1 512 ${ip} GET d1.cloudfront.net /shoes 200 ${referrer} ${encodeURI(userAgent)} ${encodeURI(query)} - Miss id shop.example https 20 0.1 - TLSv1.3`;
const balanced = `2027-03-10T14:04:05.000000Z app/shop/1 ${ip}:4711 10.0.0.4:80 0.1 0.1 0.1 200 200 5 512 "GET https://shop.example:443${target} HTTP/2.0" "${userAgent}" - -`;

const SAMPLES = {
  combined: [line, { host: '' }],
  'combined in another zone': [line.replace('14:04:05 +0000', '11:04:05 -0300'), { host: '' }],
  'combined after a virtual host': [`shop.example:443 ${line}`, { host: 'shop.example:443' }],
  'combined with the host second': [withStart(`${ip} shop.example -`), {}],
  'combined with a header and the host last': [`${line} "1.2.3.4" "shop.example" 0.003`, { forwardedFor: '1.2.3.4' }],
  Caddy: [caddy(+at / 1000), {}],
  'Caddy with times as text': [caddy('2027-03-10T11:04:05.000-0300'), {}],
  Logpush: [logpush(at.toISOString()), {}],
  'Logpush in nanoseconds': [logpush(+at * 1e6), {}],
  'IIS with chosen fields': [
    `#Version: 1.0\n#Fields: time date c-ip cs-host cs-uri-stem cs-uri-query sc-status cs(User-Agent)\n14:04:05 2027-03-10 ${ip} shop.example /shoes ${query} 200 curl/8.5.0`,
    { referrer: '', userAgent: 'curl/8.5.0' },
  ],
  'IIS without its header': [iis, { host: '' }],
  'IIS with a value in quotes': [iis.replace(/Mozilla\S+/, `"${userAgent}"`), { host: '' }],
  CloudFront: [cloudFront.replaceAll(' ', '\t'), {}],
  'an Application Load Balancer': [`h2 ${balanced}`, { host: 'shop.example:443', referrer: '' }],
  'a Classic Load Balancer': [balanced, { host: 'shop.example:443', referrer: '' }],
} as const;
const sampleTexts = Object.values(SAMPLES).map(([text]) => text);

it.each(Object.entries(SAMPLES))('reads %s', async (_name, [text, differences]) => {
  const request = { at: +at, peer: ip, forwardedFor: '', host: 'shop.example', method: 'GET', status: 200 };
  expect(await read(text)).toEqual({
    lines: 1,
    unreadable: 0,
    unreadableLines: [],
    requests: [{ ...request, target, referrer, userAgent, ...differences }],
  });
});

it.each([
  ['with Windows line ends and a byte-order mark', `\ufeff${line}\r\n\r\n${line}\r\n`],
  ['with returns as line ends', `${line}\r${line}\r`],
  ['as PowerShell saves it', Buffer.from(`\ufeff${line}\r\n${line}\r\n`, 'utf16le')],
  ['as two gzipped files in one', Buffer.concat([gzipSync(`${line}\n`), gzipSync(line)])],
])('reads a log %s, one byte at a time', async (_name, content) => {
  expect(await read(content, 1)).toEqual(await read(`${line}\n${line}`));
});

it("undoes nginx's and Apache's escapes", async () => {
  const { requests } = await read(line.replace(userAgent, String.raw`a\x22b\"c\\ \xC3\xA9`));
  expect(requests[0].userAgent).toBe('a"b"c\\ é');
});

describe('the visitor of a line', () => {
  const [bystander, edge] = ['98.10.20.30', '162.158.1.2'];
  it.each([
    ['ignores a header that no named proxy passed on', `${line} "${bystander}"`, [], ip],
    ['ignores the header of someone who goes around the proxy', `${line} "${bystander}"`, ['cloudflare'], ip],
    ['is read from the right', `${withStart(`${edge} - -`)} "${bystander}, ${ip}"`, ['cloudflare'], ip],
    ['is behind both proxies', `${withStart('10.0.0.2 - -')} "${ip}, ${edge}"`, ['private', 'cloudflare'], ip],
    ['is behind a named range', `${withStart('203.0.113.5 - -')} "${ip}:4711"`, ['203.0.113.0/24'], ip],
    [
      "is not named by the CDN's other customers",
      `${withStart(`${edge} - -`)} "${bystander}, ${edge}"`,
      ['cloudflare'],
      edge,
    ],
    ['is the last of a list in front', withStart(`${bystander}, ${ip} - -`), [], ip],
    ['follows a quoted header', withStart(`shop.example "${bystander}" ${ip} - -`), [], ip],
    ['precedes a header in brackets', withStart(`${ip} (${bystander}) - -`), [], ip],
    ['is unknown where either of two could be the header', withStart(`${ip} ${bystander} - -`), [], null],
    ['is not named by a user name', withStart(`${ip} - x ${bystander} - y`), [], null],
    ['is not named by a header with dashes', withStart(`${bystander} - -, ${ip} - -`), [], null],
  ])('%s', async (_name, text, proxies, visitor) => {
    expect(senderReader(proxies)((await read(text)).requests[0]).ip).toBe(visitor);
  });
});

describe('bad input', () => {
  it('counts broken and overlong lines, and lists the first ten', async () => {
    const overlong = combinedLine({ at, ip, target: `/${'a'.repeat(MAX_LINE_LENGTH)}` });
    const text = [line, '', overlong, line.replace('10/Mar', '31/Feb'), line, ...times(20, () => line.slice(0, 60))];
    expect(await read(text.join('\n'))).toMatchObject({
      lines: 24,
      unreadable: 22,
      unreadableLines: [3, 4, 6, 7, 8, 9, 10, 11, 12, 13],
    });
  });

  it.each([
    ['a spreadsheet', 'ip,clicks\n1.2.3.4,5', 'unknown_log_format'],
    ['a log without user agents', line.slice(0, line.indexOf(' "https')), 'unknown_log_format'],
    ['W3C without queries', '#Fields: date time c-ip sc-status\n2027-03-10 14:04:05 1.2.3.4 200', 'unknown_log_format'],
    ['a gzipped file that is cut off', gzipSync(line).subarray(0, -12), 'broken_gzip'],
    ['a file that unpacks a thousandfold', gzipSync(Buffer.alloc(40 * 2 ** 20)), 'too_large'],
  ])('refuses %s', async (_name, content, code) => {
    await expect(read(content)).rejects.toMatchObject({ problem: { code } });
  });

  it('refuses an endless file that is no log', async () => {
    function* endless() {
      for (;;) yield Buffer.from('no log\n');
    }
    await expect(new LogReader().readAll(Readable.from(endless())).next()).rejects.toThrow('nginx and Apache');
  });

  it('accounts for every line, however it is damaged and wherever the chunks end', async () => {
    const insert = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('"', '\\', '\t', ' - ', '[', '{', ',', '\0'),
    );
    const damaged = fc
      .tuple(fc.constantFrom(...sampleTexts), fc.nat(300), fc.nat(20), insert)
      .map(([text, place, cut, added]) => text.slice(0, place) + added + text.slice(place + cut));
    await fc.assert(
      fc.asyncProperty(fc.array(damaged, { maxLength: 20 }), fc.integer({ min: 20, max: 500 }), async (texts, size) => {
        const text = [line, ...texts].join('\n');
        const result = await read(text);
        expect(await read(text, size)).toEqual(result);
        const written = text.split('\n').filter((each) => /^\s*[^\s#]/.test(each));
        expect(result.requests.length + result.unreadable).toBe(written.length);
        for (const request of result.requests) {
          expect(request.at).toBeGreaterThan(0);
          expect(request.target).toMatch(/^(\/|$)/);
          expect(senderReader(['private', 'cloudflare'])(request).ip ?? '::').toMatch(/^[\da-f.:]+$/);
        }
      }),
      { numRuns: 200 },
    );
  });

  it("keeps a visitor's own text in its field", async () => {
    const text = fc.array(fc.constantFrom('"', '\\', ' ', '" "', '98.10.20.30', line), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(text, text, async (one, other) => {
        const sent = { referrer: one.join(''), userAgent: other.join('') };
        const { requests } = await read(combinedLine({ at, ip, target, ...sent }));
        expect(requests).toMatchObject([{ peer: ip, forwardedFor: '', target, ...sent }]);
      }),
    );
  });
});
