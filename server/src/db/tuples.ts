import { snakeCase } from 'lodash-es';
import { numberedDomain } from './domain-numbers';

/** Rows travel as JSON arrays of their values, which both sides handle about twice as fast as objects. */
export interface TupleFormat<Row> {
  columns: string[];
  pack(row: Row): unknown[];
  /** A query that gives back the rows of `tuples`, which is SQL for a jsonb array of packed ones. */
  unpack(tuples: string): string;
}

/** Each field's type in PostgreSQL. Its column has the same name in snake case. */
export type ColumnTypes<Row> = Record<keyof Row & string, string>;

function readValue(type: string, index: number): string {
  if (type === 'domain') return numberedDomain(`(t->${index})::integer`);
  if (type === 'timestamptz') return `to_timestamp((t->${index})::bigint / 1000::float8)`;
  return `(t${type === 'jsonb' ? '->' : '->>'}${index})::${type}`;
}

/** Fields of these types are never null. A `json` value goes as text, which spares PostgreSQL taking it apart. */
const PACKERS: Record<string, (value: never) => unknown> = {
  timestamptz: (time: Date) => time.getTime(),
  json: (value: object) => JSON.stringify(value),
};

export function tupleFormat<Row>(types: ColumnTypes<Row>): TupleFormat<Row> {
  const fields = Object.keys(types) as (keyof Row & string)[];
  const columns = fields.map(snakeCase);
  const values = fields.map((field, index) => `${readValue(types[field], index)} as ${columns[index]}`).join();
  const packers = fields.map((field) => PACKERS[types[field]]);
  return {
    columns,
    pack(row) {
      // `map` would give an array that V8 takes to have holes, and turns into JSON far more slowly.
      const tuple: unknown[] = [];
      for (const field of fields) tuple.push(packers[tuple.length]?.(row[field] as never) ?? row[field]);
      return tuple;
    },
    // "offset 0" has each value read once, however often an outer query uses it.
    unpack: (tuples) => `select ${values} from jsonb_array_elements(${tuples}) t offset 0`,
  };
}
