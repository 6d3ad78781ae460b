import { maxBy, sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { ApiError } from '../../../core/http/problem';
import { findMentions, undisguise } from './mentions';

export interface Row {
  line: number;
  /** Its cells, with a tab between them whatever the file has. */
  text: string;
}

interface ParsedRow extends Pick<Row, 'line'> {
  cells: string[];
}

// More than a megabyte of addresses can fill.
export const MAX_ROWS = 150_000;
const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE = { lines: 300, length: 1000 };
const LONGEST_QUOTED_LINE = 100_000;

function bare(cell: string): string {
  const text = cell.trim();
  return text.startsWith('"') && text.indexOf('"', 1) === text.length - 1 ? text.slice(1, -1).trim() : text;
}

export function textOf(cells: string[]): string {
  const texts = cells.map((cell) => bare(cell).replace(/[\t\n]/g, ' '));
  return texts.join('\t').trimEnd();
}

const isAddress = (cell: string): boolean => findMentions(bare(cell))[0]?.text === bare(cell);

/** The one that sets an address apart on the most lines. */
function separatorOf(sample: string[]): string {
  const setsApart = (line: string, separator: string): boolean =>
    line.includes(separator) && line.split(separator).some(isAddress);
  return maxBy(SEPARATORS, (separator) => sumBy(sample, (line) => Number(setsApart(line, separator)))) ?? ',';
}

/** Spaces separate cells only where every line begins with two addresses. Elsewhere they separate a rule's words. */
function isSetInColumns(sample: string[]): boolean {
  return (
    sample.length > 0 &&
    sample.every((line) => {
      const [first, second] = findMentions(line.trim());
      return first?.start === 0 && second && /^ +$/.test(line.trim().slice(first.end, second.start));
    })
  );
}

function parseRows(lines: string[], delimiter: string, ignoreQuotes = false): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let line = 1;
  let hasStrayQuote = false;
  // After each quoted cell, Papa Parse searches for the next separator and the next line end, so both must be near.
  Papa.parse<string[]>(lines.join(`${delimiter}\n`), {
    delimiter,
    newline: '\n',
    fastMode: ignoreQuotes || lines.some(({ length }) => length > LONGEST_QUOTED_LINE),
    step({ data: cells, errors }, parser) {
      hasStrayQuote ||= errors.length > 0;
      if (hasStrayQuote) return parser.abort();
      if (cells.some(bare) && rows.push({ line, cells }) > MAX_ROWS) {
        throw new ApiError('too_large', { detail: `The file has more than ${MAX_ROWS} rows that are not empty.` });
      }
      line += 1 + sumBy(cells, (cell) => cell.match(/\n/g)?.length ?? 0);
    },
  });
  // One stray quote would otherwise swallow every line after it.
  return hasStrayQuote ? parseRows(lines, delimiter, true) : rows;
}

/** The rows of a list or a table that are not empty. The separator is found by the addresses. */
export function readRows(file: string): ParsedRow[] {
  const lines = undisguise(file).split(/\r\n|[\r\n\u0085\u2028]/);
  const likely = lines.filter(
    (line) => /\d\.\d{1,3}\.[\d*]{1,3}\.|::|:\w{4}:/.test(line) && !/^\s*(#\D|; )/.test(line),
  );
  const sample = likely.slice(0, SAMPLE.lines).map((line) => line.slice(0, SAMPLE.length));
  const withTabs = (line: string): string => line.trim().replace(/\s+/g, '\t');
  if (isSetInColumns(sample)) return parseRows(lines.map(withTabs), '\t');
  const separator = separatorOf(sample);
  // A semicolon begins a comment, unless it may be the end of an empty first cell.
  const hasComments = separator !== ';' || sample.some((line) => isAddress(line.replace(/;.*/, '')));
  return parseRows(hasComments ? lines.map((line) => line.replace(/^\s*;/, '# ')) : lines, separator);
}
