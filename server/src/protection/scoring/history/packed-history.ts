import { OUTCOMES } from '../outcome';
import { emptyHistory, type ClickRecord, type ClickHistory } from './click-history';

/** A click history as it is stored. Most have nothing but records, and then no `state`. */
export interface PackedHistory {
  /** Nine unsigned 32-bit numbers for each, big-endian. As JSON they took ten times as long, under the domain's lock. */
  records: Buffer;
  state: Omit<ClickHistory, 'records'> | null;
}

const [RETURNING, HIDDEN, SAMPLED, ONE_PAGE, NO_ASSETS, BROWSED, MAY_BE_FRAMED] = [1, 2, 4, 8, 16, 32, 64];
/** The keyword lies in the upper half of the flags' number. */
const KEYWORD_SHIFT = 16;
const NUMBER_BYTES = 4;
const RECORD_BYTES = 9 * NUMBER_BYTES;

function numbersOf(record: ClickRecord): number[] {
  const { at, click, device, traits, address, serial, outcome, seconds } = record;
  const flags =
    (record.returning ? RETURNING : 0) |
    (record.hidden ? HIDDEN : 0) |
    (record.sampled ? SAMPLED : 0) |
    (record.onePage ? ONE_PAGE : 0) |
    (record.noAssets ? NO_ASSETS : 0) |
    (record.browsed ? BROWSED : 0) |
    (record.mayBeFramed ? MAY_BE_FRAMED : 0) |
    (record.keyword << KEYWORD_SHIFT);
  return [at, click, device, traits, address, serial, OUTCOMES.indexOf(outcome), seconds, flags];
}

function readRecord(bytes: Buffer, start: number): ClickRecord {
  const number = (index: number): number => bytes.readUInt32BE(start + index * NUMBER_BYTES);
  const flags = number(8);
  return {
    at: number(0),
    click: number(1),
    device: number(2),
    traits: number(3),
    address: number(4),
    serial: number(5),
    outcome: OUTCOMES[number(6)] ?? 'unknown',
    seconds: number(7),
    returning: Boolean(flags & RETURNING),
    hidden: Boolean(flags & HIDDEN),
    sampled: Boolean(flags & SAMPLED),
    keyword: flags >>> KEYWORD_SHIFT,
    onePage: Boolean(flags & ONE_PAGE),
    noAssets: Boolean(flags & NO_ASSETS),
    browsed: Boolean(flags & BROWSED),
    mayBeFramed: Boolean(flags & MAY_BE_FRAMED),
  };
}

export function packHistory({ records, ...state }: ClickHistory): PackedHistory {
  const bytes = Buffer.allocUnsafe(records.length * RECORD_BYTES);
  let end = 0;
  for (const record of records) for (const number of numbersOf(record)) end = bytes.writeUInt32BE(number >>> 0, end);
  return { records: bytes, state: Object.values(state).some((value) => value !== undefined) ? state : null };
}

export function unpackHistory({ state, records: bytes }: PackedHistory): ClickHistory {
  const clickHistory = Object.assign(emptyHistory(), state);
  for (let start = 0; start < bytes.length; start += RECORD_BYTES) clickHistory.records.push(readRecord(bytes, start));
  return clickHistory;
}
