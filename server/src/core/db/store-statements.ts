/** The store's SQL, made from the models. */
import { map, memoize, partition, reject, sumBy, uniq, uniqueId } from 'lodash-es';
import {
  columnsOf,
  parameterOf,
  rowReader,
  selectAll,
  type AnyModel,
  type AnyRow,
  type Column,
  type Received,
} from './store-columns';

/** Without one the rows must be new, which is the cheapest. */
export type OnConflict = 'overwrite' | 'ignore';

export interface Statement {
  name: string;
  /** The first word of its SQL. */
  verb: string | undefined;
  parameterCount: number;
  /** Its SQL, when so many parameters come before its own. */
  textAfter(parameters: number): string;
  valuesFor(rows: AnyRow[]): unknown[];
  rowOf(received: Received): object;
}

/** A statement in its two forms. */
export type Statements = (isOneDomain: boolean) => Statement;

/** SQL for what a statement is sent. */
interface Sent {
  /** A query that gives the rows. */
  rows: string;
  /** The domain, in the form that names it. */
  domainId: string | undefined;
  arrayOf(column: Column): string;
}

const namesOf = (columns: Column[]): string => map(columns, 'name').join();
const isDomainId = ({ field }: Column): boolean => field === 'domainId';

/** The values of `shared` are the same in every row, and are sent once. */
function prepareForm(
  model: AnyModel,
  shared: Column | undefined,
  columns: Column[],
  write: (sent: Sent) => string,
): Statement {
  const varying = columns.filter((column) => column !== shared);
  function textAfter(parameters: number): string {
    const parameter = (column: Column): string => `$${parameters + columns.indexOf(column) + 1}::${column.elementType}`;
    const arrayOf = (column: Column): string => `${parameter(column)}[]`;
    const values = columns.map(
      (each) => `${each === shared ? parameter(each) : each.name}::${each.type} as ${each.name}`,
    );
    const rows = `select ${values} from unnest(${varying.map(arrayOf)}) as sent (${namesOf(varying)})`;
    return write({ rows, domainId: shared && parameter(shared), arrayOf });
  }
  return {
    name: uniqueId('store'),
    verb: textAfter(0).split(' ')[0],
    parameterCount: columns.length,
    textAfter,
    valuesFor: (rows) => columns.map((each) => (each === shared ? rows[0]?.[each.field] : parameterOf(each, rows))),
    rowOf: rowReader(model),
  };
}

/** A statement for one domain's rows names that domain, so that Citus can pass it whole to one shard. */
function prepare(model: AnyModel, columns: Column[], write: (sent: Sent) => string): Statements {
  const forOne = prepareForm(model, columns.find(isDomainId), columns, write);
  const forMany = prepareForm(model, undefined, columns, write);
  return (isOneDomain) => (isOneDomain ? forOne : forMany);
}

/** The name and the text of one query that runs all these statements. */
export const queryOf = memoize(
  (statements: Statement[]): { name: string; text: string } => {
    const name = uniqueId('store');
    const texts = statements.map((each, part) => each.textAfter(sumBy(statements.slice(0, part), 'parameterCount')));
    if (texts.length === 1) return { name, text: texts.join() };
    const parts = texts.map((text, part) => `part${part} as (${text})`);
    const found = statements.flatMap(({ verb }, part) =>
      verb === 'select' ? `select ${part} as part, * from part${part}` : [],
    );
    return { name, text: `with ${parts} ${found.join(' union all ') || 'select where false'}` };
  },
  (statements) => map(statements, 'name').join(),
);

/** SQL with its `$name` parameters numbered, and those names in their order. */
export const numberParameters = memoize((sql: string): { name: string; text: string; parameters: string[] } => {
  const named = /\B\$(\w+)/g;
  const parameters = uniq(Array.from(sql.matchAll(named), ([, name]) => name as string));
  const text = sql.replace(named, (_, name: string) => `$${parameters.indexOf(name) + 1}`);
  return { name: uniqueId('store'), text, parameters };
});

function isWanted({ tableName }: AnyModel, key: Column[], domainId = 'wanted.domain_id', condition?: string): string {
  const equal = reject(key, isDomainId).map(({ name }) => `${tableName}.${name} = wanted.${name}`);
  return `${tableName}.domain_id = ${domainId} and (${condition ?? equal.join(' and ')})`;
}

export const findStatement = memoize(
  (model: AnyModel, fields: string[], condition?: string): Statements => {
    const key = columnsOf(model).filter(({ field }) => fields.includes(field));
    return prepare(model, key, ({ rows, domainId }) => {
      const matches = isWanted(model, key, domainId, condition);
      if (!domainId) return `${selectAll(model)} join (${rows}) wanted on ${matches}`;
      // Given a domain, the planner might read all its rows. The offset makes it one look for each key.
      return `select looked.* from (${rows}) wanted, lateral (${selectAll(model)} where ${matches} offset 0) looked`;
    });
  },
  (model, fields, condition) => `${model.tableName} ${fields} ${condition}`,
);

export const lockStatement = memoize(
  (model: AnyModel): Statements =>
    prepare(
      model,
      columnsOf(model).filter(({ name }) => name === 'id'),
      ({ rows }) =>
        `select locked.* from (${rows}) wanted, lateral (${selectAll(model)} where id = wanted.id for no key update) locked`,
    ),
  (model) => model.tableName,
);

export const insertStatement = memoize(
  (model: AnyModel, onConflict?: OnConflict): Statements => {
    const columns = columnsOf(model);
    const [key, others] = partition(columns, 'isKey');
    const changes = others.map(({ name }) => `${name} = excluded.${name}`);
    const action = onConflict === 'overwrite' ? `update set ${changes}` : 'nothing';
    const ending = onConflict ? `on conflict (${namesOf(key)}) do ${action}` : '';
    return prepare(
      model,
      columns,
      ({ rows }) => `insert into ${model.tableName} (${namesOf(columns)}) ${rows} ${ending}`,
    );
  },
  (model, onConflict) => `${model.tableName} ${onConflict}`,
);

export const updateStatement = memoize(
  (model: AnyModel, fields: string[]): Statements => {
    const columns = columnsOf(model).filter(({ field, isKey }) => isKey || fields.includes(field));
    const [key, others] = partition(columns, 'isKey');
    const update = `update ${model.tableName} set ${others.map(({ name }) => `${name} = wanted.${name}`)}`;
    return prepare(model, columns, ({ rows, domainId, arrayOf }) => {
      // Given a domain, the planner might read all its rows, so it gets the keys in the same way.
      const bounds = (domainId ? reject(key, isDomainId) : []).map(
        (column) => ` and ${model.tableName}.${column.name} = any(${arrayOf(column)}::${column.type}[])`,
      );
      return `${update} from (${rows}) wanted where ${isWanted(model, key, domainId)}${bounds.join('')}`;
    });
  },
  (model, fields) => `${model.tableName} ${fields}`,
);
