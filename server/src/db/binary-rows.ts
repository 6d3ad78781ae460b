/**
 * Rows as one parameter, in the binary form that PostgreSQL's `array_recv` and `record_recv` read. As JSON, reading
 * them took a fifth of its time for a batch, all of it under the domain's lock.
 */
import { addressOf } from '../network/address';

const TYPE_IDS = {
  boolean: 16,
  bytea: 17,
  bigint: 20,
  smallint: 21,
  integer: 23,
  text: 25,
  json: 114,
  inet: 869,
  timestamptz: 1184,
  uuid: 2950,
  jsonb: 3802,
};
type ColumnType = keyof typeof TYPE_IDS;

/** Each field's type in PostgreSQL, in the order of the table's columns. These have the fields' names in snake case. */
export type ColumnTypes<Row> = Record<keyof Row & string, ColumnType>;

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const [INET, INET6, JSONB_VERSION] = [2, 3, 1];
const DASH = '-'.charCodeAt(0);
/** More than any value of a fixed size takes, with the headers around it. */
const ROOM_FOR_A_VALUE = 64;

// One buffer serves every statement, and grows to fit the largest.
let bytes = Buffer.alloc(64 * 1024);
let view = new DataView(bytes.buffer);

function makeRoom(end: number): void {
  if (end + ROOM_FOR_A_VALUE <= bytes.length) return;
  bytes = Buffer.alloc(2 * end, bytes);
  view = new DataView(bytes.buffer);
}

// Each of these writes at an offset, and gives the offset after.

function putText(text: string, at: number): number {
  makeRoom(at + 3 * text.length);
  return at + bytes.write(text, at);
}

function putBytes(given: Buffer, at: number): number {
  makeRoom(at + given.length);
  bytes.set(given, at);
  return at + given.length;
}

function putInt64(number: number, at: number): number {
  view.setInt32(at, Math.floor(number / 2 ** 32));
  view.setInt32(at + 4, number);
  return at + 8;
}

const hexDigit = (code: number): number => (code & 15) + 9 * (code >> 6);

function putUuid(id: string, at: number): number {
  for (let index = 0; index < id.length; index += 2) {
    if (id.charCodeAt(index) === DASH) index += 1;
    bytes[at++] = 16 * hexDigit(id.charCodeAt(index)) + hexDigit(id.charCodeAt(index + 1));
  }
  return at;
}

function putAddress(ip: string, at: number): number {
  const octets = addressOf(ip).toByteArray();
  for (const byte of [octets.length === 4 ? INET : INET6, 8 * octets.length, 0, octets.length]) bytes[at++] = byte;
  for (const byte of octets) bytes[at++] = byte;
  return at;
}

function putValue(type: ColumnType, value: unknown, at: number): number {
  switch (type) {
    case 'text':
      return putText(value as string, at);
    case 'uuid':
      return putUuid(value as string, at);
    case 'timestamptz':
      return putInt64(((value as Date).getTime() - POSTGRES_EPOCH) * 1000, at);
    case 'boolean':
      return bytes.writeUInt8(Number(value), at);
    case 'smallint':
      return bytes.writeInt16BE(value as number, at);
    case 'integer':
      return bytes.writeInt32BE(value as number, at);
    case 'bigint':
      return putInt64(value as number, at);
    case 'json':
      return putText(JSON.stringify(value), at);
    case 'jsonb':
      return putText(JSON.stringify(value), bytes.writeUInt8(JSONB_VERSION, at));
    case 'bytea':
      return putBytes(value as Buffer, at);
    case 'inet':
      return putAddress(value as string, at);
  }
}

export function rowPacker<Row>(types: ColumnTypes<Row>): (rows: Row[]) => Buffer {
  const fields = Object.keys(types) as (keyof Row & string)[];
  const columns = fields.map((field) => ({ field, type: types[field], typeId: TYPE_IDS[types[field]] }));
  return (rows) => {
    let at = 0;
    // One dimension, no null rows, the type that the statement names, so many rows, counted from 1.
    for (const word of [1, 0, 0, rows.length, 1]) at = bytes.writeInt32BE(word, at);
    for (const row of rows) {
      // A row has its size and its number of columns, and each value its type and its size, or -1 for null.
      const start = at;
      at += 8;
      for (const { field, type, typeId } of columns) {
        makeRoom(at);
        const value = row[field] ?? null;
        const end = value === null ? at + 8 : putValue(type, value, at + 8);
        view.setInt32(at, typeId);
        view.setInt32(at + 4, value === null ? -1 : end - at - 8);
        at = end;
      }
      view.setInt32(start, at - start - 4);
      view.setInt32(start + 4, columns.length);
    }
    return Buffer.from(bytes.subarray(0, at));
  };
}
