import { isIP } from 'node:net';
import type { RouteQuery } from '@clickweir/contract';
import { sortBy, uniq } from 'lodash-es';
import { ApiError, invalidField } from '../../../core/http/problem';
import { spanOf } from '../spans';
import { RULE, type Entry } from './meaning';
import { findMentions } from './mentions';
import type { Row } from './rows';

export interface ListRow extends Row {
  entries: Entry[];
}
export type ColumnChoice = Pick<RouteQuery<'importBlocks'>, 'column' | 'columns'>;
/** Gives a row's entries as the table means them. */
type Layout = (row: ListRow) => Entry[];

const MAX_COLUMNS_NAMED = 10;
const ROWS_SAMPLED = 500;
const NAMES_ENDS =
  /(?:start|first|from|begin|low|in[ií]ci|primeir|\bde\b|\bvon\b).*(?:end(?!ere)|last|(?<![a-z])to(?![a-z])|stop|high|fim|final|[uú]ltim|\bat[eé]|\bbis\b)/i;
const NAMES_MASK = /mask|m[aá]scara|prefix|cidr|\bbits\b/i;

const listedIn = ({ entries }: ListRow): Entry[] => entries.filter(({ skip }) => !skip);
const isPlain = (entry?: Entry): entry is Entry => entry !== undefined && !entry.last && isIP(entry.value) > 0;

function columnsIn(rows: ListRow[]): number[] {
  const columns = new Set<number>();
  for (const row of rows) for (const { column } of listedIn(row)) columns.add(column);
  return sortBy([...columns]);
}

function pairIn(row: ListRow): [Entry, Entry] | undefined {
  const [first, last] = listedIn(row);
  // DShield follows the last address with a mask.
  const end = last && { ...last, value: /\s255\./.test(last.text) ? last.value.replace(/\/.*/, '') : last.value };
  return isPlain(first) && isPlain(end) ? [first, end] : undefined;
}

/** How much two addresses look like the ends of a range. */
function likenessOf([from, to]: [Entry, Entry]): 'equal' | 'round' | 'near' | 'unrelated' {
  const [{ bits, first }, { bits: lastBits, last }] = [spanOf(from.value), spanOf(to.value)];
  const [size, network] = [last - first + 1n, bits === 32 ? 256n : 2n ** 64n];
  if (bits !== lastBits || size < 1n || size === 2n) return 'unrelated';
  if (size === 1n) return 'equal';
  const isOneBlock = size >= 8n && (size & (size - 1n)) === 0n && first % size === 0n;
  if (isOneBlock || (first % network === 0n && size % network === 0n)) return 'round';
  return size <= network ? 'near' : 'unrelated';
}

const asRange: Layout = (row) => {
  const [first, last] = pairIn(row) ?? [];
  if (!first || !last) return row.entries;
  const range = { ...first, text: `${first.value} - ${last.value}`, last: last.value };
  return [range, ...listedIn(row).slice(2), ...row.entries.filter(({ skip }) => skip)];
};

/** In a list, only `.0` followed by `.255` is taken for a range. */
const asList: Layout = (row) => {
  const [first, last, third] = row.entries;
  return !third && first?.value.endsWith('.0') && last?.value.endsWith('.255') ? asRange(row) : row.entries;
};

function withMaskFrom(column: number): Layout {
  return ({ text, entries }) => {
    const mask = /^\/?(\d{1,3}|255(?:\.\d+){3})$/.exec(text.split('\t')[column] ?? '')?.[1];
    if (!mask) return entries;
    const masked = (entry: Entry): Entry => ({ ...entry, ...findMentions(`${entry.value}/${mask}`)[0] });
    return entries.filter((entry) => entry.column !== column).map((entry) => (isPlain(entry) ? masked(entry) : entry));
  };
}

function refuseAmbiguous(indexes: number[], names: string[]): never {
  const columns = indexes.slice(0, MAX_COLUMNS_NAMED).map((index) => ({
    number: index + 1,
    name: names[index]?.slice(0, 80) || String(index + 1),
  }));
  const named = columns.map(({ name }) => `"${name}"`).join(' and ');
  const detail = `Columns ${named} each hold addresses. Choose one, or send columns=all or columns=range.`;
  throw new ApiError('ambiguous_columns', { columns, detail });
}

/** Without a header, rows of nothing but different addresses are a list. */
function looksLikeTable(rows: ListRow[]): boolean {
  const values = rows.flatMap(listedIn).map(({ value }) => value);
  const hasOtherCells = (row: ListRow): boolean => row.text.trim().split(/\t+/).length > row.entries.length;
  return rows.every(hasOtherCells) || uniq(values).length <= values.length - rows.length + 1;
}

/** Decides what several addresses in a row are: a list, the ends of a range, or columns to choose among. */
export function layoutOf(rows: ListRow[], header: string[], choice: ColumnChoice): Layout {
  const listing = rows.filter((row) => row.entries.some(({ skip }) => !skip));
  const columns = columnsIn(listing);
  if (choice.column) {
    const chosen = choice.column - 1;
    if (!columns.includes(chosen)) throw invalidField('column');
    return ({ entries }) => entries.filter(({ column, skip }) => column === chosen || skip);
  }
  if (choice.columns) return choice.columns === 'range' ? asRange : ({ entries }) => entries;

  const sample = listing.slice(0, ROWS_SAMPLED).filter(({ text }) => !RULE.test(text));
  const pairs = sample.map(pairIn).filter((pair) => pair !== undefined);
  const likeness = pairs.map(likenessOf).filter((kind) => kind !== 'equal');
  const mostAre = (...kinds: string[]): boolean =>
    pairs.length * 2 > sample.length &&
    likeness.filter((kind) => kinds.includes(kind)).length * 2 >= (likeness.length || 1);
  const names = columns.slice(0, 2).map((column) => header[column]?.slice(0, 80));
  if (pairs.length > 0 && (NAMES_ENDS.test(names.join(' ')) || mostAre('round'))) return asRange;

  const maskColumn = header.findIndex((name, column) => NAMES_MASK.test(name) && column !== columns[0]);
  // A row that is wider than the header has a stray separator, or belongs to a list.
  const aligned = listing.filter(({ text }) => header.length < 2 || text.split('\t').length <= header.length);
  const rivals = columnsIn(aligned).filter((column) => column !== maskColumn);
  const allHaveSeveral = sample.length > 1 && sample.every((row) => columnsIn([row]).length > 1);
  const mayBeRanges = mostAre('round', 'near') && sample.every((row) => listedIn(row).length === 2);
  if (rivals.filter((column) => header[column]).length > 1) refuseAmbiguous(rivals, header);
  if (rivals.length > 1 && allHaveSeveral && (mayBeRanges || looksLikeTable(sample))) refuseAmbiguous(rivals, header);
  return maskColumn < 0 ? asList : withMaskFrom(maskColumn);
}
