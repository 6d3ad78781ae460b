import { isIP } from 'node:net';
import { maxBy, sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { ApiError, invalidField } from '../http/problem';

export interface ListedText {
  line: number;
  text: string;
}

interface Row {
  line: number;
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|', ' '];
// A mistyped address or a device fingerprint, which no title or header looks like.
const LOOKS_LIKE_ENTRY = /^(\d+\.[\d*]+\.[\d*]+\.|[\da-f]*:[\da-f]*:|[\da-f]{16}$)/i;
const MAX_COLUMNS_NAMED = 10;
// More than a megabyte of addresses can fill.
const MAX_ROWS = 150_000;
const LONGEST_QUOTED_LINE = 100_000;

/** True also for a value that cannot be blocked, such as a private address. */
export function isAddress(text: string): boolean {
  if (text.length > 100 || !LOOKS_LIKE_ENTRY.test(text)) return false;
  return isIP(text.replace(/\s*\/\s*\d+$/, '').replaceAll('*', '0')) > 0;
}

function bare(cell: string): string {
  const text = cell.trim();
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1).trim() : text;
}

/** The one that shows an address on the most lines. */
function separatorOf(file: string, lines: string[]): string {
  const present = SEPARATORS.filter((separator) => separator === ',' || file.includes(separator));
  const likely = lines.filter((line) => /\d\.[\d*]|:.*:/.test(line));
  const shows = (line: string, separator: string): boolean =>
    line.split(separator).some((cell) => isAddress(bare(cell)));
  return maxBy(present, (separator) => sumBy(likely, (line) => Number(shows(line, separator)))) ?? ',';
}

function parseRows(lines: string[], delimiter: string, ignoreQuotes: boolean): Row[] {
  const rows: Row[] = [];
  let line = 1;
  let hasStrayQuote = false;
  // After each quoted cell, Papa Parse searches for the next separator and the next line end, so both must be near.
  Papa.parse<string[]>(lines.join(`${delimiter}\n`), {
    delimiter,
    newline: '\n',
    fastMode: ignoreQuotes || lines.some(({ length }) => length > LONGEST_QUOTED_LINE),
    step({ data, errors }, parser) {
      hasStrayQuote ||= errors.length > 0;
      if (hasStrayQuote) return parser.abort();
      const cells = data.map(bare).filter((cell) => cell || delimiter !== ' ');
      if (cells.some(Boolean) && rows.push({ line, cells }) > MAX_ROWS) {
        throw new ApiError('too_large', { detail: `The file has more than ${MAX_ROWS} rows that are not empty.` });
      }
      line += data.join('').split('\n').length;
    },
  });
  // One stray quote would otherwise swallow every line after it.
  return hasStrayQuote ? parseRows(lines, delimiter, true) : rows;
}

function addressColumns(rows: Row[]): number[] {
  const columns = new Set<number>();
  for (const { cells } of rows) {
    for (const [index, cell] of cells.entries()) if (!columns.has(index) && isAddress(cell)) columns.add(index);
  }
  return [...columns].sort((a, b) => a - b);
}

function refuseAmbiguous(indexes: number[], header?: Row): never {
  const columns = indexes.slice(0, MAX_COLUMNS_NAMED).map((index) => ({
    number: index + 1,
    name: header?.cells[index]?.slice(0, 80) || String(index + 1),
  }));
  const names = columns.map(({ name }) => `"${name}"`).join(' and ');
  throw new ApiError('ambiguous_columns', { columns, detail: `Columns ${names} each hold addresses. Choose one.` });
}

/**
 * The entries of a pasted list or an exported table. The separator and the column are found by the addresses, so
 * neither a title nor the header's language matters.
 */
export function readBlockList(file: string, chosenColumn?: number): ListedText[] {
  const lines = file
    .replace(/\r\n?/g, '\n')
    .replace(/^#( .*)?$/gm, '')
    .split('\n');
  const rows = parseRows(lines, separatorOf(file, lines), false);

  const firstData = rows.findIndex(({ cells }) => cells.some(isAddress));
  if (firstData < 0) throw new ApiError('no_addresses', { detail: 'The file holds no IP address or range.' });
  const columns = addressColumns(rows);
  if (chosenColumn && !columns.includes(chosenColumn - 1)) throw invalidField('column');
  if (!chosenColumn && columns.length > 1) {
    if (rows.length > 1) refuseAmbiguous(columns, rows[firstData - 1]);
    return rows.flatMap(({ line, cells }) => cells.filter(Boolean).map((text) => ({ line, text })));
  }

  const column = chosenColumn ? chosenColumn - 1 : (columns[0] ?? 0);
  return rows
    .map(({ line, cells }) => ({ line, text: cells[column] ?? '' }))
    .filter(({ text }, index) => index >= firstData || LOOKS_LIKE_ENTRY.test(text));
}
