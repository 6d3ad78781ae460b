import type { DaySpan, Locale } from '@clickweir/contract';
import type { Options } from 'csv-stringify/sync';
import type { Response } from 'express';
import { uniq } from 'lodash-es';
import { sendRecords, type Cell } from '../../core/http/csv';
import { say, type Word } from './words';

/** Each heading, with how to get its cell from a row. */
export type Columns<Row> = Partial<Record<Word, (row: Row, locale: Locale) => Cell>>;

/** Excel in Brazil takes the comma as the decimal mark, and splits columns at semicolons. */
function dialectOf(locale: Locale): Options {
  const [delimiter, decimalMark] = locale === 'pt-BR' ? [';', ','] : [',', '.'];
  return {
    delimiter,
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
  chunks: AsyncIterable<Row[]> | Row[][];
}

export function sendCsv<Row>(response: Response, { columns, locale, ...file }: CsvFile<Row>): Promise<void> {
  const cells = Object.values(columns);
  return sendRecords(response, {
    ...file,
    headings: [Object.keys(columns).map((word) => say(word as Word, locale))],
    recordOf: (row) => cells.map((cell) => cell(row, locale)),
    dialect: dialectOf(locale),
  });
}

/** Such as `shop.example-2027-03-04-2027-03-10-clicks.csv`. */
export function fileName({ hostname }: { hostname: string }, span: DaySpan | undefined, ending: string): string {
  return [hostname, ...uniq(span && [span.from, span.to]), ending].join('-');
}
