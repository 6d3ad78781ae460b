/** The store's SQL, made from the models. Each column's values are one parameter, whatever the number of rows. */
import { memoize, uniqueId } from 'lodash-es';
import type pg from 'pg';
import type { Model, ModelStatic } from 'sequelize';
import { binaryArray, elementTypeOf } from './binary-array';

/** Without one the rows must be new, which is the cheapest. */
export type OnConflict = 'overwrite' | 'ignore';

export interface Statement {
  queryFor(rows: object[]): pg.QueryConfig;
  rowsOf(result: pg.QueryResult<Received>): object[];
}

type AnyModel = ModelStatic<Model>;
type Received = { found: unknown[] } & Record<string, unknown>;

interface Column {
  field: string;
  name: string;
  type: string;
  isKey: boolean;
}

function columnsOf(model: AnyModel): Column[] {
  return Object.entries(model.getAttributes()).map(([field, { field: name = field, type, primaryKey = false }]) => ({
    field,
    name,
    type: String(type).toLowerCase(),
    isKey: primaryKey,
  }));
}

const namesOf = (columns: Column[]): string => columns.map(({ name }) => name).join();

const isBytes = ({ type }: Column): boolean => type === 'bytea';

// One JSON value for each row is cheaper to receive than its columns. Bytes stand beside it, since JSON slows them.
function selectAll(model: AnyModel): string {
  const columns = columnsOf(model);
  const qualified = ({ name }: Column): string => `${model.tableName}.${name}`;
  const found = `json_build_array(${columns.map((column) => (isBytes(column) ? 'null' : qualified(column)))}) as found`;
  return `select ${[found, ...columns.filter(isBytes).map(qualified)]} from ${model.tableName}`;
}

function rowOf(columns: Column[], received: Received): object {
  const row: Record<string, unknown> = {};
  columns.forEach((column, index) => {
    const value = isBytes(column) ? received[column.name] : received.found[index];
    row[column.field] = value && column.type.startsWith('timestamp') ? new Date(value as string) : value;
  });
  return row;
}

function valuesOf({ field, type }: Column, rows: object[]): unknown[] {
  const values = rows.map((row) => (row as Record<string, unknown>)[field]);
  return type.startsWith('json') ? values.map((value) => (value == null ? null : JSON.stringify(value))) : values;
}

/** `write` gets a query that gives the rows. */
function prepare(model: AnyModel, columns: Column[], write: (rows: string) => string): Statement {
  const sent = columns.map((column) => ({ ...column, elementType: elementTypeOf(column.type) }));
  const arrays = sent.map(({ elementType }, index) => `$${index + 1}::${elementType}[]`);
  const casts = sent.map(({ name, type }) => `${name}::${type}`);
  const text = write(`select ${casts} from unnest(${arrays}) as sent (${namesOf(sent)})`);
  const name = uniqueId('store');
  const all = columnsOf(model);
  return {
    queryFor: (rows) => ({
      name,
      text,
      values: sent.map((column) => binaryArray(column.elementType, valuesOf(column, rows))),
    }),
    rowsOf: ({ rows }) => rows.map((received) => rowOf(all, received)),
  };
}

export const findStatement = memoize(
  (model: AnyModel, fields: string[], condition?: string): Statement => {
    const key = columnsOf(model).filter(({ field }) => fields.includes(field));
    const isEqual = (name: string): string => `${model.tableName}.${name} = wanted.${name}`;
    const conditions = condition ? [isEqual('domain_id'), `(${condition})`] : key.map(({ name }) => isEqual(name));
    return prepare(model, key, (keys) => `${selectAll(model)} join (${keys}) wanted on ${conditions.join(' and ')}`);
  },
  (model, fields, condition) => `${model.tableName} ${fields} ${condition}`,
);

export const lockStatement = memoize(
  (model: AnyModel): Statement =>
    prepare(
      model,
      columnsOf(model).filter(({ name }) => name === 'id'),
      (ids) =>
        `select locked.* from (${ids}) wanted, lateral (${selectAll(model)} where id = wanted.id for no key update) locked`,
    ),
  (model) => model.tableName,
);

export const insertStatement = memoize(
  (model: AnyModel, onConflict?: OnConflict): Statement => {
    const columns = columnsOf(model);
    const key = namesOf(columns.filter(({ isKey }) => isKey));
    const changes = columns.filter(({ isKey }) => !isKey).map(({ name }) => `${name} = excluded.${name}`);
    const action = onConflict === 'overwrite' ? `update set ${changes}` : 'nothing';
    const ending = onConflict ? `on conflict (${key}) do ${action}` : '';
    return prepare(model, columns, (rows) => `insert into ${model.tableName} (${namesOf(columns)}) ${rows} ${ending}`);
  },
  (model, onConflict) => `${model.tableName} ${onConflict}`,
);
