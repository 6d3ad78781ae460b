/** How the store sends and receives a model's columns. */
import type { Model, ModelStatic } from 'sequelize';
import { binaryArray, elementTypeOf, type ElementType } from './binary-array';

export type AnyModel = ModelStatic<Model>;
export type AnyRow = Record<string, unknown>;

export interface Column {
  field: string;
  name: string;
  type: string;
  elementType: ElementType;
  isKey: boolean;
}

/** A row as it is sent back. `part` says which of the statements in a query found it. */
export interface Received {
  part?: number;
  found: unknown[];
  bytes: Buffer | null;
}

export function columnsOf(model: AnyModel): Column[] {
  return Object.entries(model.getAttributes()).map(
    ([field, { field: name = field, primaryKey = false, ...attribute }]) => {
      const type = String(attribute.type).toLowerCase();
      return { field, name, type, elementType: elementTypeOf(type), isKey: primaryKey };
    },
  );
}

/** A column's values are one parameter, whatever the number of rows. */
export function parameterOf({ field, type, elementType }: Column, rows: AnyRow[]): Buffer {
  const isJson = type.startsWith('json');
  const values = rows.map(({ [field]: value }) => (isJson && value != null ? JSON.stringify(value) : value));
  return binaryArray(elementType, values);
}

// One JSON value for each row is cheaper to receive than its columns. Bytes stand beside it, since JSON slows them.
export function selectAll(model: AnyModel): string {
  const { tableName } = model;
  const columns = columnsOf(model);
  const [bytes, ...moreBytes] = columns.filter(({ type }) => type === 'bytea');
  if (moreBytes.length > 0) throw new Error(`The store reads only one column of bytes, and ${tableName} has more.`);
  const found = columns.map((column) => (column === bytes ? 'null' : `${tableName}.${column.name}`));
  const beside = bytes ? `${tableName}.${bytes.name}` : 'null::bytea';
  return `select json_build_array(${found}) as found, ${beside} as bytes from ${tableName}`;
}

export function rowReader(model: AnyModel): (received: Received) => AnyRow {
  const columns = columnsOf(model);
  // An object that gains this many fields one by one turns into a hash table, which slows every later step.
  const blank = Object.fromEntries(columns.map(({ field }) => [field, null]));
  return ({ found, bytes }) => {
    const row: AnyRow = { ...blank };
    columns.forEach(({ field, elementType }, index) => {
      const value = elementType === 'bytea' ? bytes : found[index];
      if (value !== null) row[field] = elementType === 'timestamptz' ? new Date(value as string) : value;
    });
    return row;
  };
}
