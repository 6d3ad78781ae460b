/** The store's SQL, made from the models. Each column's values are one parameter, whatever the number of rows. */
import { map, memoize, sumBy, uniqueId } from 'lodash-es';
import type { Model, ModelStatic } from 'sequelize';
import { binaryArray, elementTypeOf } from './binary-array';

/** Without one the rows must be new, which is the cheapest. */
export type OnConflict = 'overwrite' | 'ignore';

/** A row as it is sent back. `part` says which of the statements in a query found it. */
export interface Received {
  part?: number;
  found: unknown[];
  bytes: Buffer | null;
}

export interface Statement {
  name: string;
  parameterCount: number;
  /** Its SQL, when so many parameters come before its own. */
  textAfter(parameters: number): string;
  valuesFor(rows: object[]): Buffer[];
  rowOf(received: Received): object;
}

type AnyModel = ModelStatic<Model>;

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

// One JSON value for each row is cheaper to receive than its columns. Bytes stand beside it, since JSON slows them.
function selectAll(model: AnyModel): string {
  const { tableName } = model;
  const columns = columnsOf(model);
  const [bytes, ...moreBytes] = columns.filter(({ type }) => type === 'bytea');
  if (moreBytes.length > 0) throw new Error(`The store reads only one column of bytes, and ${tableName} has more.`);
  const found = columns.map((column) => (column === bytes ? 'null' : `${tableName}.${column.name}`));
  const beside = bytes ? `${tableName}.${bytes.name}` : 'null::bytea';
  return `select json_build_array(${found}) as found, ${beside} as bytes from ${tableName}`;
}

function rowOf(columns: Column[], { found, bytes }: Received): object {
  const row: Record<string, unknown> = {};
  columns.forEach(({ field, type }, index) => {
    const value = type === 'bytea' ? bytes : found[index];
    row[field] = value && type.startsWith('timestamp') ? new Date(value as string) : value;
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
  const casts = sent.map(({ name, type }) => `${name}::${type}`);
  const all = columnsOf(model);
  return {
    name: uniqueId('store'),
    parameterCount: sent.length,
    textAfter(parameters) {
      const arrays = sent.map(({ elementType }, index) => `$${parameters + index + 1}::${elementType}[]`);
      return write(`select ${casts} from unnest(${arrays}) as sent (${namesOf(sent)})`);
    },
    valuesFor: (rows) => sent.map((column) => binaryArray(column.elementType, valuesOf(column, rows))),
    rowOf: (received) => rowOf(all, received),
  };
}

/** The name and the text of one query that runs all these statements. */
export const queryOf = memoize(
  (statements: Statement[]): { name: string; text: string } => {
    const name = uniqueId('store');
    const texts = statements.map((each, part) => each.textAfter(sumBy(statements.slice(0, part), 'parameterCount')));
    if (texts.length === 1) return { name, text: texts.join() };
    const parts = texts.map((text, part) => `part${part} as (${text})`);
    const found = texts.flatMap((text, part) =>
      text.startsWith('select') ? `select ${part} as part, * from part${part}` : [],
    );
    return { name, text: `with ${parts} ${found.join(' union all ') || 'select where false'}` };
  },
  (statements) => map(statements, 'name').join(),
);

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
