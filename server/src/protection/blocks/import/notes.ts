import { MAX_BLOCK_NOTE } from '@clickweir/contract';
import { truncate } from 'lodash-es';
import type { Row } from './rows';

/** As our own export heads them, in either language. */
const NAMES_NOTES = /^(note|observação)$/i;
/** The export puts this before text that a spreadsheet would take for a formula. */
const FORMULA_ESCAPE = /^'(?=[=+@-])/;

/** By line, the notes of a table that has a column for them. */
export function readNotes(rows: Row[], headings: string[]): Map<number, string> {
  const column = headings.findIndex((heading) => NAMES_NOTES.test(heading));
  const notes = new Map<number, string>();
  if (column < 0) return notes;
  for (const { line, text } of rows) {
    const cell = text.split('\t')[column] ?? '';
    const note = cell.replace(FORMULA_ESCAPE, '').replace(/\p{Cc}/gu, '');
    if (note) notes.set(line, truncate(note, { length: MAX_BLOCK_NOTE, omission: '…' }));
  }
  return notes;
}
