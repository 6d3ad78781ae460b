import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readBlockList } from '../../src/blocks/read-block-list';

const read = (file, column?) => readBlockList(file, column).map(({ line, text }) => `${line}:${text}`);

it.each([
  ['a plain list', '192.0.2.1\n\n 192.0.2.2 \r192.0.2.3', ['1:192.0.2.1', '3:192.0.2.2', '4:192.0.2.3']],
  ['one line of several', '192.0.2.1, 192.0.2.2,2001:db8::1', ['1:192.0.2.1', '1:192.0.2.2', '1:2001:db8::1']],
  ['comments', '# bots\n192.0.2.1  # first\n# more\n192.0.2.2', ['2:192.0.2.1', '4:192.0.2.2']],
  ['a mistyped first line', '192.0.2.999\n192.0.2.2', ['1:192.0.2.999', '2:192.0.2.2']],
  ['times beside the addresses', 'Hora\tIP\n12:30:45\t192.0.2.1', ['2:192.0.2.1']],
  ['a note over two lines', 'note,ip\n"a,\nb",192.0.2.1\nc,192.0.2.2', ['2:192.0.2.1', '4:192.0.2.2']],
  ['a stray quote', 'ip,note\n192.0.2.1,"oops\n192.0.2.2,fine', ['2:192.0.2.1', '3:192.0.2.2']],
  ['a stray quote among quoted cells', '"192.0.2.1","a"b\n"192.0.2.2","c"', ['1:192.0.2.1', '2:192.0.2.2']],
  [
    'a fingerprint above the first address',
    'Value\n0123456789abcdef\n192.0.2.*',
    ['2:0123456789abcdef', '3:192.0.2.*'],
  ],
  ["Excel's separator line", 'sep=;\nIP;Custo\n192.0.2.1;1,50', ['3:192.0.2.1']],
])('reads %s', (_name, file, entries) => {
  expect(read(file)).toEqual(entries);
});

it('names two columns that both hold addresses, and then reads the chosen one', () => {
  const file = 'Report\nVisitor IP,Server IP\n192.0.2.1,198.51.100.1';
  expect(() => read(file)).toThrow('Columns "Visitor IP" and "Server IP" each hold addresses');
  expect(read(file, 2)).toEqual(['3:198.51.100.1']);
});

it('says when a file holds no address', () => {
  expect(() => read('keyword,clicks\nshoes,4')).toThrow('holds no IP address');
  expect(() => read('')).toThrow('holds no IP address');
});

it('reads a very long line of quoted addresses', () => {
  expect(read('"192.0.2.1",'.repeat(10_000))).toEqual(Array(10_000).fill('1:192.0.2.1'));
});

it('refuses more rows than a megabyte of addresses can fill, and does not count empty ones', () => {
  expect(() => read(`192.0.2.1${'\na'.repeat(150_000)}`)).toThrow('more than 150000 rows');
  expect(read(`${',\n'.repeat(150_000)}192.0.2.1`)).toEqual(['150001:192.0.2.1']);
});

it('finds the same addresses however a spreadsheet saved the table', () => {
  const note = fc.string({ unit: fc.constantFrom(...'aç ,;|\t"\n1') });
  const table = fc.record({
    rows: fc.array(fc.tuple(fc.ipV4(), note, note), { minLength: 1 }),
    column: fc.nat(2),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
    title: fc.constantFrom('', 'Blocked IPs, January; all campaigns\n\n'),
  });
  fc.assert(
    fc.property(table, ({ rows, column, title, ...format }) => {
      const cells = [['IP-Adresse', 'Notiz', 'Grund'], ...rows].map(([ip, ...notes]) => notes.toSpliced(column, 0, ip));
      const found = readBlockList(title + Papa.unparse(cells, format));
      expect(found.map(({ text }) => text)).toEqual(rows.map(([ip]) => ip));
    }),
    { numRuns: 300 },
  );
});
