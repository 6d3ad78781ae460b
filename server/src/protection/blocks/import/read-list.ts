import { isIP } from 'node:net';
import { parseBlockValue, type BlockValue, type ImportSkipCode } from '@clickweir/contract';
import { ApiError } from '../../../core/http/problem';
import { flatMapInTurns } from '../in-turns';
import { spanOf, valuesOf } from '../spans';
import { allowingColumns, markAllowedSections, opensAllowedSection } from './allowed-rows';
import { layoutOf, type ColumnChoice, type ListRow } from './columns';
import { COMMENT, readEntries, type Entry } from './meaning';
import { readNotes } from './notes';
import { MAX_ROWS, readRows, textOf, type Row } from './rows';

/** Something that a line asks to block, or why it blocks nothing. `text` is as the file has it. */
export interface Listed extends Row {
  found: BlockValue | ImportSkipCode;
  note?: string;
}

// A mistyped address, one that a spreadsheet took for a number, a fingerprint or a hostname. No header looks like these.
const LOOKS_LIKE_ENTRY =
  /(?<![\d.,])\d{1,3}([.,]\w{1,3}){2}(?!\w)|^\s*[\d.,]+(E\+\d+)?$|::\d|\d::|^\s*[\da-f]{16}\b|^[\w.-]+\.(com|net|org)(\.\w\w)?$/i;
const NAMES_ADDRESSES =
  /^(?!not?\b|invalid).{0,60}?((?<![a-z])(ip|cidr|net|host|range|value|valor|faixa|rede|start|in[ií]cio)|ips?\b|add?ress|endere[cç]o|block|bloque|list)/i;

function parse(text: string): BlockValue | ImportSkipCode {
  // No visitor has such an address. It is a mask that has lost its network.
  if (text.startsWith('255.')) return 'invalid_ip';
  const parsed = parseBlockValue('ip', text);
  if (!('fault' in parsed)) return parsed;
  return parsed.fault === 'invalid_device' ? 'invalid_ip' : parsed.fault;
}

function valuesIn({ value, last, skip }: Entry): Listed['found'][] {
  if (skip || !last) return [skip ?? parse(value)];
  if (!isIP(value) || !isIP(last)) return ['invalid_range'];
  const [start, end] = [spanOf(value), spanOf(last)];
  if (start.bits !== end.bits || start.first > end.last) return ['invalid_range'];
  const isTooWide = end.last - start.first >= (start.bits === 32 ? 2n ** 8n : 2n ** 64n);
  return isTooWide ? ['range_too_wide'] : valuesOf({ ...start, last: end.last }).map((part) => parse(part.value));
}

function readListRows(file: string): Promise<ListRow[]> {
  let isInComment = false;
  return flatMapInTurns(readRows(file), ({ line, cells }) => {
    const text = (isInComment ? '# ' : '') + textOf(cells);
    isInComment = (isInComment || /^\s*(\/\*|<!--)/.test(text)) && !/\*\/|-->/.test(text);
    return [{ line, text, entries: readEntries(text) }];
  });
}

/** The row that names the columns, which some lists put in a comment. What stands above it is a title. */
function headerAmong(above: Row[], first: Row, column: number): Row | undefined {
  const width = ({ text }: Row): number => text.trim().split('\t').length;
  const cellOf = ({ text }: Row): string => text.split('\t')[column] ?? '';
  const candidates = above.filter(
    (row) =>
      !LOOKS_LIKE_ENTRY.test(cellOf(row)) &&
      (!COMMENT.test(row.text) || (width(row) > 1 && width(row) === width(first))),
  );
  return (
    candidates.findLast((row) => NAMES_ADDRESSES.test(cellOf(row)) && width(row) >= Math.min(2, width(first))) ??
    candidates.findLast((row) => Math.min(width(row), width(first)) > 1 || NAMES_ADDRESSES.test(cellOf(row)))
  );
}

/** Everything that a list, a table or a server's rules ask to block, and every other address or bad line in them. */
export async function readList(file: string, choice: ColumnChoice = {}): Promise<Listed[]> {
  const rows = await readListRows(file);
  await markAllowedSections(rows);
  const isData = ({ skip }: Entry): boolean => !skip || skip === 'allow_rule';
  const first = rows.find(({ entries }) => entries.some(isData)) ?? rows.find(({ entries }) => entries.length > 0);
  if (!first) throw new ApiError('no_addresses', { detail: 'The file holds no IP address or range.' });

  const column = choice.column ? choice.column - 1 : (first.entries.find(isData)?.column ?? 0);
  const header = headerAmong(rows.slice(0, rows.indexOf(first)), first, column);
  const names = header?.text.split('\t') ?? [];
  const layout = layoutOf(rows, names, choice);
  // A lone name is a section's heading, which a later one may end.
  const markAllowed = allowingColumns(names.length > 1 ? names : []);
  // Among a server's rules, or in JSON, a line that begins with other words is some other setting.
  const directive = /^\W*[a-z]\D+/i.exec(first.text.split('\t')[column] ?? '')?.[0] ?? '';

  function readOtherRow({ line, text }: Row): Listed[] {
    const cell = text.split('\t')[column] || text;
    // Our own export lists device fingerprints among the addresses.
    const device = parseBlockValue('device', cell);
    if ('value' in device) return [{ line, text: cell, found: device }];
    const isHeading = line <= (header?.line ?? 0) || text === header?.text || opensAllowedSection(text) !== undefined;
    const isExpected = !cell.startsWith(directive) || isHeading || !/[\p{L}\d]/u.test(text);
    const isBad = !COMMENT.test(text) && (!isExpected || LOOKS_LIKE_ENTRY.test(cell));
    return isBad ? [{ line, text: cell, found: 'invalid_ip' }] : [];
  }

  const unread: Listed[] = [];
  const entries = await flatMapInTurns(rows, (row) => {
    const all = markAllowed(row, layout(row));
    if (all.length === 0) unread.push(...readOtherRow(row));
    // A note often repeats its own row's address.
    const listed = new Set(all.filter(({ skip }) => !skip).map(({ value }) => value));
    return all.filter(({ skip, value }) => skip !== 'in_note' || !listed.has(value)).map((entry) => ({ row, entry }));
  });
  let count = 0;
  const read = await flatMapInTurns(entries, ({ row, entry }) => {
    const values = valuesIn(entry);
    count += values.length;
    if (count > MAX_ROWS) throw new ApiError('too_large', { detail: `The file makes more than ${MAX_ROWS} entries.` });
    return values.map((found) => ({ line: row.line, text: entry.text, found }));
  });
  const notes = readNotes(rows, names);
  return [...unread, ...read]
    .sort((a, b) => a.line - b.line)
    .map((listed) => Object.assign(listed, { note: notes.get(listed.line) }));
}
