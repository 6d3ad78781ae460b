/**
 * Rows as one parameter, in the binary form that PostgreSQL's `array_recv` and `record_recv` read. As JSON, reading
 * them took a fifth of its time for a batch, all of it under the domain's lock.
 */
import { addressOf } from '../network/address';

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const WORD = 2 ** 32;
const [INET, INET6, JSONB_VERSION] = [2, 3, '\x01'];

class Output {
  bytes = Buffer.allocUnsafe(16 * 1024);
  length = 0;

  /** Gives the offset at which there is room for so many more bytes. */
  private reserve(size: number): number {
    if (this.length + size > this.bytes.length) this.bytes = Buffer.concat([this.bytes], 2 * (this.length + size));
    return this.length;
  }

  int16(value: number): void {
    const at = this.reserve(2);
    this.length = this.bytes.writeInt16BE(value, at);
  }

  int32(value: number): void {
    const at = this.reserve(4);
    this.length = this.bytes.writeInt32BE(value, at);
  }

  int64(value: number): void {
    this.int32(Math.floor(value / WORD));
    this.int32(value | 0);
  }

  byte(value: number): void {
    const at = this.reserve(1);
    this.length = this.bytes.writeUInt8(value, at);
  }

  text(value: string, encoding?: 'hex'): void {
    const at = this.reserve(3 * value.length);
    this.length += this.bytes.write(value, at, encoding);
  }

  /** Leaves room for the size of what follows, which stands for null until `endSized` fills it in. */
  beginSized(): number {
    this.int32(-1);
    return this.length;
  }

  endSized(start: number): void {
    this.bytes.writeInt32BE(this.length - start, start - 4);
  }
}

function writeAddress(out: Output, ip: string): void {
  const bytes = addressOf(ip).toByteArray();
  for (const byte of [bytes.length === 4 ? INET : INET6, 8 * bytes.length, 0, bytes.length, ...bytes]) out.byte(byte);
}

const TYPES = {
  boolean: { oid: 16, write: (out, value: boolean) => out.byte(Number(value)) },
  bigint: { oid: 20, write: (out, value: number) => out.int64(value) },
  smallint: { oid: 21, write: (out, value: number) => out.int16(value) },
  integer: { oid: 23, write: (out, value: number) => out.int32(value) },
  text: { oid: 25, write: (out, value: string) => out.text(value) },
  json: { oid: 114, write: (out, value: object) => out.text(JSON.stringify(value)) },
  inet: { oid: 869, write: writeAddress },
  timestamptz: { oid: 1184, write: (out, value: Date) => out.int64((value.getTime() - POSTGRES_EPOCH) * 1000) },
  uuid: { oid: 2950, write: (out, value: string) => out.text(value.replaceAll('-', ''), 'hex') },
  jsonb: { oid: 3802, write: (out, value: object) => out.text(JSONB_VERSION + JSON.stringify(value)) },
} satisfies Record<string, { oid: number; write(out: Output, value: never): void }>;

/** Each field's type in PostgreSQL, in the order of the table's columns. These have the fields' names in snake case. */
export type ColumnTypes<Row> = Record<keyof Row & string, keyof typeof TYPES>;

export function rowPacker<Row>(types: ColumnTypes<Row>): (rows: Row[]) => Buffer {
  const columns = (Object.keys(types) as (keyof Row & string)[]).map((field) => ({ field, ...TYPES[types[field]] }));
  return (rows) => {
    const out = new Output();
    // One dimension, no null rows, the type that the statement names, so many rows, counted from 1.
    for (const word of [1, 0, 0, rows.length, 1]) out.int32(word);
    for (const row of rows) {
      const rowStart = out.beginSized();
      out.int32(columns.length);
      for (const { field, oid, write } of columns) {
        const value = row[field] ?? null;
        out.int32(oid);
        const start = out.beginSized();
        if (value === null) continue;
        write(out, value as never);
        out.endSized(start);
      }
      out.endSized(rowStart);
    }
    return out.bytes.subarray(0, out.length);
  };
}
