import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Response } from 'express';
import { MINUTE, SECOND } from '../clock';

const STALL_TIMEOUT = 30 * SECOND;
const DOWNLOAD_TIMEOUT = 30 * MINUTE;
// The reader left or stalled, or the time ran out.
const CUT_SHORT = ['ERR_STREAM_PREMATURE_CLOSE', 'ABORT_ERR'];

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Text is also kept whole for a spreadsheet that is set to one of the other separators.
  quoted_match: /[,;\t\r\n]/,
};

export type Cell = string | number | boolean | Date | null;

interface Records<Row> {
  name: string;
  headings: string[][];
  chunks: AsyncIterable<Row[]> | Row[][];
  recordOf: (row: Row) => Cell[];
  dialect?: Pick<Options, 'delimiter' | 'cast'>;
}

export async function sendRecords<Row>(response: Response, file: Records<Row>): Promise<void> {
  const options = { ...FOR_SPREADSHEETS, ...file.dialect };
  async function* lines(): AsyncGenerator<string> {
    // Without the byte-order mark Excel garbles accents.
    yield stringify(file.headings, { ...options, bom: true });
    for await (const rows of file.chunks) yield stringify(rows.map(file.recordOf), options);
  }
  response.attachment(file.name).setTimeout(STALL_TIMEOUT);
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT);
  await pipeline(lines, response, { signal }).catch((error: NodeJS.ErrnoException) => {
    if (!CUT_SHORT.includes(error.code ?? '')) throw error;
    response.destroy();
  });
}
