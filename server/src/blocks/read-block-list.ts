import { parseBlockValue } from '@clickweir/contract';
import { maxBy } from 'lodash-es';
import Papa from 'papaparse';
import { ApiError, invalidField } from '../http/problem';

export interface ListedText {
  line: number;
  text: string;
}

interface Row {
  line: number;
  cells: string[];
  /** The indexes of the cells that hold an address or a range. */
  addressCells: number[];
}

const SEPARATORS = [',', ';', '\t', '|', ' '];
const BEGINS_LIKE_ADDRESS = /^(\d+\.[\d*]+\.[\d*]+\.|[\da-f]*:[\da-f]*:)/i;
const MAX_COLUMNS_NAMED = 10;

/** True also for a value that cannot be blocked, such as a private address. */
function isAddress(text: string): boolean {
  if (!BEGINS_LIKE_ADDRESS.test(text)) return false;
  const parsed = parseBlockValue('ip', text);
  return !('fault' in parsed && parsed.fault.startsWith('invalid'));
}

function parseRows(file: string, delimiter: string, ignoreQuotes?: true): Row[] {
  const { data, errors } = Papa.parse<string[]>(file, { delimiter, newline: '\n', fastMode: ignoreQuotes });
  // One stray quote would otherwise swallow every line after it.
  if (errors.length > 0) return parseRows(file, delimiter, true);
  const rows: Row[] = [];
  let line = 1;
  for (const raw of data) {
    const cells = raw.map((cell) => cell.trim()).filter((cell) => cell || delimiter !== ' ');
    const addressCells = [...cells.keys()].filter((index) => isAddress(cells[index] ?? ''));
    if (cells.some(Boolean)) rows.push({ line, cells, addressCells });
    line += raw.join('').split('\n').length;
  }
  return rows;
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
 * The entries of a pasted list or an exported table. The separator is the one that shows the most addresses, and the
 * column is the one that holds them, so neither a title nor the header's language matters.
 */
export function readBlockList(file: string, chosenColumn?: number): ListedText[] {
  const lines = file.replace(/\r\n?/g, '\n').replace(/^#( .*)?$/gm, '');
  const readings = SEPARATORS.filter((separator) => separator === ',' || lines.includes(separator));
  const tables = readings.map((separator) => parseRows(lines, separator));
  const rows = maxBy(tables, (table) => table.filter(({ addressCells }) => addressCells.length > 0).length) ?? [];

  const firstData = rows.findIndex(({ addressCells }) => addressCells.length > 0);
  if (firstData < 0) throw new ApiError('no_addresses', { detail: 'The file holds no IP address or range.' });
  const columns = [...new Set(rows.flatMap(({ addressCells }) => addressCells))].sort((a, b) => a - b);
  if (chosenColumn && !columns.includes(chosenColumn - 1)) throw invalidField('column');
  if (!chosenColumn && columns.length > 1) {
    if (rows.length > 1) refuseAmbiguous(columns, rows[firstData - 1]);
    return rows.flatMap(({ line, cells }) => cells.filter(Boolean).map((text) => ({ line, text })));
  }

  const column = chosenColumn ? chosenColumn - 1 : (columns[0] ?? 0);
  return rows
    .map(({ line, cells }) => ({ line, text: cells[column] ?? '' }))
    .filter(({ text }, index) => index >= firstData || BEGINS_LIKE_ADDRESS.test(text));
}
