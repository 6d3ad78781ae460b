/**
 * A column's values as one parameter, in PostgreSQL's binary format for arrays. Sending rows as JSON instead costs the
 * collector a quarter of its rate.
 */
const TYPE_IDS = { boolean: 16, bytea: 17, text: 25, float8: 701, timestamptz: 1184 };
type ElementType = keyof typeof TYPE_IDS;

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const HEADER_BYTES = 20;
const NULL_LENGTH = -1;

/** The type in which a column's values travel. The statement casts them to the column's own. */
export function elementTypeOf(columnType: string): ElementType {
  if (columnType === 'boolean' || columnType === 'bytea') return columnType;
  if (columnType.startsWith('timestamp')) return 'timestamptz';
  return /^(smallint|integer|bigint|real|double precision)$/.test(columnType) ? 'float8' : 'text';
}

/** Gives the offset after the value. */
function writeElement(bytes: Buffer, type: ElementType, value: unknown, at: number): number {
  switch (type) {
    case 'text':
      return at + bytes.write(value as string, at);
    case 'float8':
      return bytes.writeDoubleBE(value as number, at);
    case 'boolean':
      return bytes.writeUInt8(Number(value), at);
    case 'timestamptz':
      return bytes.writeBigInt64BE(BigInt((value as Date).getTime() - POSTGRES_EPOCH) * 1000n, at);
    case 'bytea':
      return at + (value as Buffer).copy(bytes, at);
  }
}

export function binaryArray(type: ElementType, values: unknown[]): Buffer {
  // A character takes up to three bytes, and every other element up to eight. Each has its length before it.
  let room = HEADER_BYTES;
  for (const value of values) room += 12 + 3 * ((value as { length?: number } | null)?.length ?? 0);
  const bytes = Buffer.allocUnsafe(room);
  let at = 0;
  // The header: one dimension, nulls allowed, the elements' type, their number, and the first index.
  for (const word of [1, 1, TYPE_IDS[type], values.length, 1]) at = bytes.writeInt32BE(word, at);
  for (const value of values) {
    const end = value == null ? at + 4 : writeElement(bytes, type, value, at + 4);
    bytes.writeInt32BE(value == null ? NULL_LENGTH : end - at - 4, at);
    at = end;
  }
  return bytes.subarray(0, at);
}
