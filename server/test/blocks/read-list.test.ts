import { networkHolds } from '@clickweir/contract';
import fc from 'fast-check';
import { range } from 'lodash-es';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readList } from '../../src/protection/blocks/import/read-list';

const shown = ({ found }) => found.value ?? found;
const read = async (file, choice?) => (await readList(file, choice)).map((entry) => `${entry.line}:${shown(entry)}`);
const found = async (file, choice?) => (await readList(file, choice)).map(shown);

const [A, B, NET] = ['198.51.100.7', '203.0.113.9', '198.51.100.0/24'];

describe('a line, alone or among others', () => {
  const lines = {
    [A]: [
      'deny 198.51.100.7;',
      'Deny from 198.51.100.7 # allow again in May',
      'Require not ip 198.51.100.7',
      '-A INPUT -s 198.51.100.7/32 -j DROP',
      'add blacklist 198.51.100.7 timeout 600',
      'ALL: 198.51.100.7',
      'sshd:198.51.100.7:deny',
      'add list=bots address=198.51.100.7 comment="bot"',
      String.raw`RewriteCond %{REMOTE_ADDR} ^198\.51\.100\.7$ [OR]`,
      '<add allowed="false" ipAddress="198.51.100.7" />',
      '198.051.100.007',
      '198.51.100.7:8080',
      'hxxp://198[.]51[.]100[.]7/24/login',
      '198(dot)51(dot)100(dot)7',
      '="198.51.100.7"',
      "'198.51.100.7",
      '12. 198.51.100.7.',
      '- 198.51.100.7 - 20 clicks on 01.02.27, costing 12.50',
      '\u200e198.51.100.7\u00a0',
      '１９８．５１．１００．７',
      '{"ip":"198.51.100.7","seen":"2027-01-02T10:30:45Z","isWhitelisted":false}',
      '198.51.100.7 - - [02/Jan/2027:10:30:45 +0000] "GET / HTTP/1.1" 200 5 "-" "Chrome/141.0.0.0 Safari/537.36"',
      '::ffff:198.51.100.7',
      '64:ff9b::c633:6407',
    ],
    [NET]: [
      'deny 198.51.100.0/24;',
      '198.51.100.0/24 ; SBL256894',
      '198.51.100.0/24 1;',
      '198.51.100.0 255.255.255.0',
      '198.51.100.0,255.255.255.0',
      '198.51.100.0/255.255.255.0',
      'access-list 10 deny 198.51.100.0 0.0.0.255',
      '198.51.100.0 - 198.51.100.255',
      '198.51.100.0–198.51.100.255',
      'from 198.51.100.0 to 198.51.100.255',
      '198.51.100.0 -- 198.51.100.255',
      '198.51.100.0 through 198.51.100.255',
      '{"start": "198.51.100.0", "end": "198.51.100.255"}',
      '{"ip":"198.51.100.0","netmask":"255.255.255.0"}',
      '<add ipAddress="198.51.100.0" subnetMask="255.255.255.0" allowed="false" />',
      '198.51.100.0-255',
      '198.51.100.0\t198.51.100.255\t24\t788',
      'Hosting, level 3:198.51.100.0-198.51.100.255',
      '198.051.100.000 - 198.051.100.255 , 000 , Hosting',
      '198.51.100.xxx',
      'deny from 198.51.100',
      'ALL: 198.51.100.',
      String.raw`{"cidr":"198.51.100.0\/24"}`,
    ],
    '2001:db8::1': ['[2001:db8::1]:443', 'deny 2001:DB8::1;', '2001:0db8:0000:0000:0000:0000:0000:0001'],
    '2001:db8::/64': ['ALL: [2001:db8::]/64', '2001:db8:: - 2001:db8::ffff:ffff:ffff:ffff'],
    [`${A} ${B}`]: [
      '198.51.100.7 203.0.113.9',
      '198.51.100.7, 203.0.113.9',
      '198.51.100.7 (bot), 203.0.113.9 (rival)',
      'deny from 198.51.100.7 203.0.113.9',
      'deny 198.51.100.7; deny 203.0.113.9;',
      '[{"ip":"198.51.100.7","n":1},{"ip":"203.0.113.9","n":2}]',
    ],
    allow_rule: [
      'allow from 198.51.100.7',
      'allow from\t198.51.100.7',
      'Require\tip\t\t198.51.100.7',
      '<add ipAddress="198.51.100.7" allowed="true" />',
      'allow 198.51.100.7;',
      'Require ip 198.51.100.7',
      '-A INPUT -s 198.51.100.7 -p tcp -j ACCEPT',
      '-A INPUT ! -s 198.51.100.7 -j DROP',
      'ip saddr 198.51.100.7 accept',
      'sshd: 198.51.100.7 : allow',
      'ignoreip = 198.51.100.7',
      '198.51.100.7 0;',
      '198.51.100.7,office,Whitelisted',
      '198.051.100.000 - 198.051.100.255 , 200 , Office',
      String.raw`RewriteCond %{REMOTE_ADDR} !^198\.51\.100\.7$`,
    ],
    commented_out: [
      '#deny from 198.51.100.7',
      '#198.51.100.7',
      '; 198.51.100.7',
      '// 198.51.100.7',
      '"# a, 198.51.100.7"',
    ],
    [`${A} commented_out`]: ['198.51.100.7 # was 203.0.113.9'],
    [`${A} allow_rule`]: ['deny 198.51.100.7; allow 203.0.113.9;', 'ALL: 198.51.100.7 EXCEPT 203.0.113.9'],
    [`${A} in_note`]: [
      'ufw deny from 198.51.100.7 to 203.0.113.9',
      '198.51.100.7,"18,22",2027-01-02,"198.51.100.7 tried SSH on 203.0.113.9"',
    ],
    [`in_note ${A}`]: ['-A INPUT -d 203.0.113.9 -s 198.51.100.7 -j DROP'],
    invalid_ip: [
      '198.51.100',
      '198.51.100.256',
      '198.51.100.7.1',
      '198.51.100.7O',
      '198051100007',
      '2001:db8g:1::5',
      '255.255.255.0',
      String.raw`^198\.51\.100\.7[0-9]`,
    ],
    invalid_range: ['198.51.100.9 - 198.51.100.1', '198.51.100.0 255.0.255.0', '198.51.100.0/33', '198.51.100.0/2a'],
    range_too_wide: ['deny from 198.51', '198.51.0.0 255.255.0.0', '198.51.0.0 - 198.51.255.255', '198.51.*.*'],
  };
  const cases = Object.entries(lines).flatMap(([meaning, texts]) => texts.map((text) => [text, meaning]));

  it.each(cases)('%s gives %s', async (line, meaning) => {
    const among = ['192.0.2.1', '192.0.2.2', line, '192.0.2.3'].join('\r\n');
    expect((await found(among)).slice(2, -1).join(' ')).toBe(meaning);
    expect((await found(`${line}\n192.0.2.1`)).slice(0, -1).join(' ')).toBe(meaning);
    if (meaning !== 'invalid_ip') expect((await found(line)).join(' ')).toBe(meaning);
  });
});

it.each([
  ['a plain list', '192.0.2.1\n\n 192.0.2.2 \r192.0.2.3', ['1:192.0.2.1', '3:192.0.2.2', '4:192.0.2.3']],
  ['one line of several', '192.0.2.1, 192.0.2.2,2001:db8::1', ['1:192.0.2.1', '1:192.0.2.2', '1:2001:db8::1']],
  ['two on every line', `${A},${B}\n192.0.2.1,192.0.2.2`, [`1:${A}`, `1:${B}`, '2:192.0.2.1', '2:192.0.2.2']],
  ['comments', '# bots\n192.0.2.1  # first\n# more\n192.0.2.2', ['2:192.0.2.1', '4:192.0.2.2']],
  ['a bad first line', 'oops\n192.0.2.2', ['1:invalid_ip', '2:192.0.2.2']],
  ['a bad first line with a comma', 'oops, sorry\n192.0.2.2', ['1:invalid_ip', '2:192.0.2.2']],
  ['a hostname first', 'bots.example.net\n192.0.2.2', ['1:invalid_ip', '2:192.0.2.2']],
  ['long comments', `/*\n${A}\n*/\n<!-- old\n${A} -->\n${B}`, ['2:commented_out', '5:commented_out', `6:${B}`]],
  ['a bad line below the header', 'IP,Note\noops,a\n192.0.2.2,b', ['2:invalid_ip', '3:192.0.2.2']],
  ['a title and a header', 'January, 01.02.2027\n\nEndereço IP\n192.0.2.2', ['4:192.0.2.2']],
  ['times beside the addresses', 'Hora\tIP\n12:30:45\t192.0.2.1', ['2:192.0.2.1']],
  ['a note over two lines', 'note,ip\n"a,\nb",192.0.2.1\nc,192.0.2.2', ['2:192.0.2.1', '4:192.0.2.2']],
  ['a stray quote', 'ip,note\n192.0.2.1,"oops\n192.0.2.2,fine', ['2:192.0.2.1', '3:192.0.2.2']],
  ['a stray quote among quoted cells', '"192.0.2.1","a"b\n"192.0.2.2","c"', ['1:192.0.2.1', '2:192.0.2.2']],
  ['a fingerprint first', 'Value\n0123456789abcdef\n192.0.2.*', ['2:0123456789abcdef', '3:192.0.2.0/24']],
  ["Excel's separator line", 'sep=;\nIP;Custo\n192.0.2.1;1,50', ['3:192.0.2.1']],
  ['an empty first column', ';IP;Note\n;192.0.2.1;a', ['2:192.0.2.1']],
  ['numbered rows', '#,Campaign,IP\n#1,Shoes #2,192.0.2.1', ['2:192.0.2.1']],
  ['first and last columns', 'Start IP,End IP\n192.0.2.3,192.0.2.5', ['2:192.0.2.3', '2:192.0.2.4/31']],
  ['the same with spaces', 'first last\n192.0.2.3 192.0.2.5', ['2:192.0.2.3', '2:192.0.2.4/31']],
  ['the same with no header', '192.0.2.16;192.0.2.31\n192.0.2.64;192.0.2.127', ['1:192.0.2.16/28', '2:192.0.2.64/26']],
  ['a column of masks', 'Network,Name,Mask\n192.0.2.0,a,255.255.255.128', ['2:192.0.2.0/25']],
  ['a column of prefix lengths', 'Network,Prefix\n192.0.2.0,25', ['2:192.0.2.0/25']],
  ['other settings', `<RequireAll>\nRequire all granted\nRequire not ip ${A}\n</RequireAll>`, [`3:${A}`]],
  ['a rule for a host', `deny from bots.example\ndeny from ${A}`, ['1:invalid_ip', `2:${A}`]],
  ['sections', `whitelist:\n  - ${A}\nblacklist:\n  - ${B}`, ['2:allow_rule', `4:${B}`]],
])('reads %s', async (_name, file, entries) => {
  expect(await read(file)).toEqual(entries);
});

it.each([
  `# Whitelist\n${A}\n# Blacklist\n${B}`,
  `# Allow\n${A}\n\n# Competitors\n${B}`,
  `### ALLOWED IPs (do not block) ###\n# Office\n${A}\n### end of allowlist ###\n${B}`,
  `// Never block these:\n${A}\n// Bots\n${B}`,
  `; Não bloquear\n${A}\n; Bloqueados\n${B}`,
  `Whitelist\n${A}\nBlocklist\n${B}`,
  `== Trusted ==\n${A}\n== Banned ==\n${B}`,
  `# Allow the office\nallow ${A};\ndeny ${B};`,
  `ip,blocked\n${A},false\n${B},true`,
  `Is blocked?\tIP\nNo\t${A}\nYes\t${B}`,
  `IP;Nota;Ativo\n${A};a;NÃO\n${B};b;SIM`,
  `ip,isWhitelisted\n${A},1\n${B},0`,
  `ip,status\n${A},Expired\n${B},Active`,
  `Allowed IP,Note\n${A},a\n,,${B}`,
  `${A} blocked=false\n${B} blocked=true`,
  `[{"ip":"${A}","blocked":false},{"ip":"${B}","blocked":true}]`,
  `[{"isBlocked":false,"ip":"${A}"},{"isBlocked":true,"ip":"${B}"}]`,
  JSON.stringify(
    [A, B].map((ip) => ({ ip, blocked: ip === B })),
    null,
    2,
  ),
  JSON.stringify(
    [A, B].map((ip) => ({ allowed: ip === A, ip })),
    null,
    2,
  ),
  `- ip: ${A}\n  enabled: no\n- ip: ${B}\n  enabled: yes`,
])('lets the first address through and blocks the second in %j', async (file) => {
  expect(await found(file)).toEqual(['allow_rule', B]);
});

it.each([
  `# Blocklist, less the whitelist\n${B}`,
  `# Whitelisted: 12\n${B}`,
  `# To be taken off this list or put on the allowlist, write to its keeper\n${B}`,
  `Order allow,deny\nAllow from all\n${B}`,
  `ip,blocked clicks,vpn\n${B},0,false`,
  `${B} blocked: no reason given`,
])('takes nothing for an allowance in %j', async (file) => {
  expect(await found(file)).toContain(B);
});

it('names two columns that both hold addresses, and then reads them as it is told', async () => {
  const file = 'Report\nVisitor IP,Server IP\n192.0.2.3,192.0.2.5';
  await expect(read(file)).rejects.toThrow('Columns "Visitor IP" and "Server IP" each hold addresses');
  expect(await found(file, { column: 2 })).toEqual(['192.0.2.5']);
  expect(await found(file, { columns: 'all' })).toEqual(['192.0.2.3', '192.0.2.5']);
  expect(await found(file, { columns: 'range' })).toEqual(['192.0.2.3', '192.0.2.4/31']);
});

it.each([',', ' '])('asks when pairs with "%s" between them may be ranges', async (separator) => {
  const file = '192.0.2.10,192.0.2.20\n198.51.100.5,198.51.100.9'.replaceAll(',', separator);
  await expect(read(file)).rejects.toThrow('Columns "1" and "2"');
});

it('says when a file holds no address', async () => {
  await expect(read('keyword,clicks\nshoes,4')).rejects.toThrow('holds no IP address');
  await expect(read('')).rejects.toThrow('holds no IP address');
});

it('reads a very long line of quoted addresses', async () => {
  expect(await read('"192.0.2.1",'.repeat(10_000))).toEqual(Array(10_000).fill('1:192.0.2.1'));
});

it('refuses more rows than a megabyte of addresses can fill, and does not count empty ones', async () => {
  await expect(read(`192.0.2.1${'\na'.repeat(150_000)}`)).rejects.toThrow('more than 150000 rows');
  expect(await read(`${',\n'.repeat(150_000)}192.0.2.1`)).toEqual(['150001:192.0.2.1']);
});

const address = fc
  .tuple(fc.integer({ min: 11, max: 99 }), fc.nat(255), fc.nat(255), fc.nat(255))
  .map((octets) => octets.join('.'));

it('finds the same addresses however a spreadsheet saved the table', async () => {
  const note = fc.string({ unit: fc.constantFrom(...'aç ,|\t"\n1') });
  const table = fc.record({
    rows: fc.array(fc.tuple(address, note, note), { minLength: 1 }),
    column: fc.nat(2),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    title: fc.constantFrom('', 'Blocked IPs, January; all campaigns\n\n'),
  });
  const property = fc.asyncProperty(table, async ({ rows, column, title, ...format }) => {
    const cells = [['IP-Adresse', 'Notiz', 'Grund'], ...rows].map(([ip, ...notes]) => notes.toSpliced(column, 0, ip));
    expect(await found(title + Papa.unparse(cells, format))).toEqual(rows.map(([ip]) => ip));
  });
  await fc.assert(property, { numRuns: 300 });
});

it("keeps each line's meaning, in any mixture of notations", async () => {
  const meanings = {
    '@': null,
    '@:3128': null,
    '"@",bot': null,
    'deny @;': null,
    'Deny from @ # scraper': null,
    '-A INPUT -s @ -j DROP': null,
    '{"ip":"@","score":100}': null,
    'allow from @': 'allow_rule',
    '-A INPUT -s @ -j ACCEPT': 'allow_rule',
    '#deny from @': 'commented_out',
    '@.1': 'invalid_ip',
    '@/16': 'range_too_wide',
  };
  const write = fc.constantFrom(
    (ip) => ip,
    (ip) => ip.replace(/\d+/g, (octet) => octet.padStart(3, '0')),
    (ip) => ip.replaceAll('.', '[.]'),
  );
  const lines = fc.array(fc.tuple(fc.constantFrom(...Object.keys(meanings)), address, write), { minLength: 1 });
  const property = fc.asyncProperty(lines, fc.constantFrom('\n', '\r\n'), async (written, newline) => {
    const file = written.map(([form, ip, notate]) => form.replace('@', notate(ip))).join(newline);
    expect(await read(file)).toEqual(written.map(([form, ip], index) => `${index + 1}:${meanings[form] ?? ip}`));
  });
  await fc.assert(property, { numRuns: 300 });
});

it('adds or reports every address, whatever stands around it', async () => {
  const noise = fc.string({ unit: fc.constantFrom(...' ,;|\t"#\n:-/[{!a1', ' allow ', ' deny from ', ' to ') });
  const parts = fc.uniqueArray(fc.tuple(noise, address), { minLength: 1, selector: ([, ip]) => ip });
  const property = fc.asyncProperty(parts, async (written) => {
    const list = await readList(written.flat().join(' '), { columns: 'all' });
    const accounted = list.map(({ text }) => text).join(' ');
    expect(written.filter(([, ip]) => !accounted.includes(ip))).toEqual([]);
  });
  await fc.assert(property, { numRuns: 1000 });
});

it('covers exactly the addresses between two ends', async () => {
  const property = fc.asyncProperty(fc.nat(255), fc.nat(255), async (one, other) => {
    const [first, last] = [Math.min(one, other), Math.max(one, other)];
    const values = await found(`192.0.2.${first} - 192.0.2.${last}`);
    const covered = values.flatMap((value) => range(256).filter((host) => networkHolds(value, `192.0.2.${host}`)));
    expect(covered).toEqual(range(first, last + 1));
  });
  await fc.assert(property, { numRuns: 30 });
});
