import { OUTCOMES } from '../outcome';
import { DAY_SECONDS, MEMORY_DAYS, type Mark, type Trail } from './trail';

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

/** Leaves out what is too old to remember at `now`. */
export function unpackTrail(packed: PackedTrail, now: number): Trail {
  const horizon = now - MEMORY_DAYS * DAY_SECONDS;
  const { people, readers, readersBefore, purchase, forgivenAt } = packed.state ?? {};
  const marks: Mark[] = [];
  for (let start = 0; start < packed.marks.length; start += MARK_BYTES) marks.push(readMark(packed.marks, start));
  return {
    marks: marks.filter(({ at }) => at > horizon),
    people: people?.filter(({ at }) => at > horizon),
    readers,
    readersBefore,
    purchase: purchase && purchase.at > horizon ? purchase : undefined,
    forgivenAt: forgivenAt && forgivenAt > horizon ? forgivenAt : undefined,
  };
}
