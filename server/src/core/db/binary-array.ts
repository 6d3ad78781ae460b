/**
 * A column's values as one parameter, in PostgreSQL's binary format for arrays. Sending rows as JSON instead costs the
 * collector a quarter of its rate.
 */
const TYPE_IDS = { boolean: 16, bytea: 17, text: 25, float8: 701, timestamptz: 1184, uuid: 2950 };
export type ElementType = keyof typeof TYPE_IDS;

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const BUFFER_BYTES = 256 * 1024;
const HEADER_BYTES = 20;
const UUID_BYTES = 16;
const NULL_LENGTH = -1;

/** The type in which a column's values travel. The statement casts them to the column's own. */
export function elementTypeOf(columnType: string): ElementType {
  if (columnType === 'boolean' || columnType === 'bytea' || columnType === 'uuid') return columnType;
  if (columnType.startsWith('timestamp')) return 'timestamptz';
  return /^(smallint|integer|bigint|real|double precision)$/.test(columnType) ? 'float8' : 'text';
}

// Arrays are written one after another into a large buffer, which is far cheaper than allocating each.
let bytes = Buffer.alloc(0);
let view = new DataView(bytes.buffer);
let end = 0;

function makeRoom(size: number): void {
  if (end + size <= bytes.length) return;
  bytes = Buffer.allocUnsafeSlow(Math.max(size, BUFFER_BYTES));
  view = new DataView(bytes.buffer);
  end = 0;
}

function writeUuid(text: string, at: number): number {
  // PostgreSQL would report a short one as a fault of the connection.
  if (bytes.write(text.replaceAll('-', ''), at, 'hex') !== UUID_BYTES) throw new TypeError(`${text} is not a UUID.`);
  return UUID_BYTES;
}

/** Gives the number of bytes written. */
function writeElement(type: ElementType, value: unknown, at: number): number {
  if (type === 'text') return bytes.write(value as string, at);
  if (type === 'uuid') return writeUuid(value as string, at);
  if (type === 'bytea') return (value as Buffer).copy(bytes, at);
  if (type === 'boolean') view.setUint8(at, Number(value));
  else if (type === 'float8') view.setFloat64(at, value as number);
  else view.setBigInt64(at, BigInt(((value as Date).getTime() - POSTGRES_EPOCH) * 1000));
  return type === 'boolean' ? 1 : 8;
}

export function binaryArray(type: ElementType, values: unknown[]): Buffer {
  // Each element has its length before it. A character takes up to three bytes, and a number or a time eight.
  let size = HEADER_BYTES + 12 * values.length;
  if (type === 'text' || type === 'bytea' || type === 'uuid')
    for (const value of values) size += 3 * ((value as string | null)?.length ?? 0);
  makeRoom(size);

  const start = end;
  // The header: one dimension, nulls allowed, the elements' type, their number, and the first index.
  [1, 1, TYPE_IDS[type], values.length, 1].forEach((word, index) => view.setInt32(start + 4 * index, word));
  end += HEADER_BYTES;
  let previous: unknown = null;
  let length = NULL_LENGTH;
  for (const value of values) {
    if (value == null) length = NULL_LENGTH;
    // Most rows share their domain, and copying its bytes is cheaper than encoding it again.
    else if (value === previous && typeof value === 'string') bytes.copyWithin(end + 4, end - length, end);
    else length = writeElement(type, value, end + 4);
    view.setInt32(end, length);
    end += 4 + Math.max(length, 0);
    previous = value;
  }
  return bytes.subarray(start, end);
}
