import { pipeline } from 'node:stream/promises';
import type { Locale } from '@clickweir/contract';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Response } from 'express';
import { MINUTE, SECOND } from '../../core/clock';
import { say, type Word } from './words';

const STALL_TIMEOUT = 30 * SECOND;
const DOWNLOAD_TIMEOUT = 30 * MINUTE;
// The reader left or stalled, or the time ran out.
const CUT_SHORT = ['ERR_STREAM_PREMATURE_CLOSE', 'ABORT_ERR'];

type Cell = string | number | boolean | Date | null;

/** Each heading, with how to get its cell from a row. */
export type Columns<Row> = Partial<Record<Word, (row: Row, locale: Locale) => Cell>>;

/** Excel in Brazil takes the comma as the decimal mark, and splits columns at semicolons. */
function dialectOf(locale: Locale): Options {
  const [delimiter, decimalMark] = locale === 'pt-BR' ? [';', ','] : [',', '.'];
  return {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Text is also kept whole for a spreadsheet that is set to one of the other separators.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      boolean: (value) => say(value ? 'yes' : 'no', locale),
      date: (value) => value.toISOString(),
      number: (value) => String(value).replace('.', decimalMark),
    },
  };
}

export interface CsvFile<Row> {
  name: string;
  locale: Locale;
  columns: Columns<Row>;
  chunks: AsyncIterable<Row[]>;
}

export function sendCsv<Row>(response: Response, { columns, ...file }: CsvFile<Row>): Promise<void> {
  const headings = [Object.keys(columns).map((word) => say(word as Word, file.locale))];
  const cells = Object.values(columns);
  return sendRecords(response, { ...file, headings, recordOf: (row) => cells.map((cell) => cell(row, file.locale)) });
}

/** For a file whose layout someone else has set. */
export async function sendRecords<Row>(
  response: Response,
  {
    name,
    locale,
    chunks,
    headings,
    recordOf,
  }: Omit<CsvFile<Row>, 'columns'> & { headings: string[][]; recordOf: (row: Row) => Cell[] },
): Promise<void> {
  const dialect = dialectOf(locale);
  async function* lines(): AsyncGenerator<string> {
    // Without the byte-order mark Excel garbles accents.
    yield stringify(headings, { ...dialect, bom: true });
    for await (const rows of chunks) yield stringify(rows.map(recordOf), dialect);
  }
  response.attachment(name).setTimeout(STALL_TIMEOUT);
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT);
  await pipeline(lines, response, { signal }).catch((error: NodeJS.ErrnoException) => {
    if (!CUT_SHORT.includes(error.code ?? '')) throw error;
    response.destroy();
  });
}
