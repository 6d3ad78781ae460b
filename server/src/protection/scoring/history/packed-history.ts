import { OUTCOMES } from '../outcome';
import { emptyTrail, type Mark, type Trail } from './click-history';

/** A trail as it is stored. Most have nothing but marks, and then no `state`. */
export interface PackedTrail {
  /** Nine unsigned 32-bit numbers for each, big-endian. As JSON they took ten times as long, under the domain's lock. */
  marks: Buffer;
  state: Omit<Trail, 'marks'> | null;
}

const [RETURNING, HIDDEN, SAMPLED] = [1, 2, 4];
const NUMBER_BYTES = 4;
const MARK_BYTES = 9 * NUMBER_BYTES;

function numbersOf(mark: Mark): number[] {
  const { at, click, device, traits, address, serial, outcome, seconds } = mark;
  const flags = (mark.returning ? RETURNING : 0) | (mark.hidden ? HIDDEN : 0) | (mark.sampled ? SAMPLED : 0);
  return [at, click, device, traits, address, serial, OUTCOMES.indexOf(outcome), seconds, flags];
}

function readMark(bytes: Buffer, start: number): Mark {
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
  };
}

export function packTrail({ marks, people, readers, readersBefore, purchase, forgivenAt }: Trail): PackedTrail {
  const bytes = Buffer.allocUnsafe(marks.length * MARK_BYTES);
  let end = 0;
  for (const mark of marks) for (const number of numbersOf(mark)) end = bytes.writeUInt32BE(number >>> 0, end);
  const state = { people, readers, readersBefore, purchase, forgivenAt };
  return { marks: bytes, state: Object.values(state).some((value) => value !== undefined) ? state : null };
}

export function unpackTrail({ state, marks: bytes }: PackedTrail): Trail {
  const trail = Object.assign(emptyTrail(), state);
  for (let start = 0; start < bytes.length; start += MARK_BYTES) trail.marks.push(readMark(bytes, start));
  return trail;
}
