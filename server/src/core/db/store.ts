/**
 * Reads and writes a batch of rows in one transaction, faster than models can. Its statements are prepared, and are
 * sent without waiting for each other's answers (pg's pipelining). PostgreSQL runs them in the order of the calls.
 */
import { map, memoize, partition } from 'lodash-es';
import type pg from 'pg';
import { DatabaseError, type Sequelize, type Transaction } from 'sequelize';
import { clientOf } from './connect';
import type { Table } from './model';
import { runners } from './sql';
import type { AnyModel, AnyRow, Received } from './store-columns';
import { isOnCitus, plannerCommands } from './store-planning';
import {
  findStatement,
  insertStatement,
  lockStatement,
  numberParameters,
  queryOf,
  updateStatement,
  type OnConflict,
  type Statement,
  type Statements,
} from './store-statements';

export interface Change<Row> {
  /** Null for a new row. */
  before: Row | null;
  after: Row;
}

export interface Store {
  /** For models and events, which then share the batch's commit. */
  transaction: Transaction;
  /** The rows that equal a key in all its fields, or that meet `condition`, in which a key is called `wanted`. */
  find<Row extends object, D extends keyof Row>(
    table: Table<Row, D>,
    keys: Partial<Row>[],
    condition?: string,
  ): Promise<Row[]>;
  /** Locks the rows with these ids in the order of the ids, and gives them. No lock is awaited past `lockWait` ms. */
  lock<Row extends { id: string }, D extends keyof Row>(
    table: Table<Row, D>,
    ids: string[],
    lockWait: number,
  ): Promise<Row[]>;
  /** A failure shows when the batch is committed. */
  insert<Row extends object, D extends keyof Row>(table: Table<Row, D>, rows: Row[], onConflict?: OnConflict): void;
  update<Row extends object, D extends keyof Row>(table: Table<Row, D>, rows: Row[], fields: (keyof Row)[]): void;
  /** Inserts the new rows, and updates the fields that differ in the others. A row's key must not change. */
  save<Row extends object, D extends keyof Row>(table: Table<Row, D>, changes: Change<Row>[]): void;
  /** Sends in one or two queries all that `calls` finds and writes before it returns. None of them sees what another writes. */
  together<Result>(calls: () => Result): Result;
  afterCommit(listener: () => void): void;
}

interface Call {
  statement: Statement;
  values: unknown[];
  onAnswer?(rows: Promise<object[]>): void;
}

const changedFieldsOf = memoize((_table: string) => new Set<PropertyKey>());

/** Every field that has ever differed. If each batch named only its own, few would find their statement prepared. */
function fieldsToUpdate<Row>(model: AnyModel, changes: Change<Row>[]): (keyof Row)[] {
  const fields = changedFieldsOf(model.tableName) as Set<keyof Row>;
  for (const field of Object.keys(model.getAttributes()) as (keyof Row)[]) {
    if (!fields.has(field) && changes.some(({ before, after }) => before?.[field] !== after[field])) fields.add(field);
  }
  return [...fields];
}

/** Resolves once the work is committed. */
export async function withStore<Result>(db: Sequelize, work: (store: Store) => Promise<Result>): Promise<Result> {
  const onCommitted: (() => void)[] = [];
  const answers: Promise<unknown>[] = [];

  function openStore(transaction: Transaction, commands: string[]): Store {
    const client = clientOf(transaction);
    function send(query: pg.QueryConfig): Promise<pg.QueryResult<Received>> {
      const answer = client.query(query).catch((error: Error) => {
        throw new DatabaseError(Object.assign(error, { sql: query.text }));
      });
      // A failure is thrown below, and must not count as unhandled until then.
      answer.catch(() => undefined);
      answers.push(answer);
      // While PostgreSQL works on this statement, those that follow at once are gathered into one packet.
      if (client.socket.writableCorked === 0) {
        client.socket.cork();
        process.nextTick(() => client.socket.uncork());
      }
      return answer;
    }
    function sendCalls(calls: Call[]): void {
      if (calls.length === 0) return;
      const values = ([] as unknown[]).concat(...map(calls, 'values'));
      const answer = send({ values, ...queryOf(map(calls, 'statement')) });
      calls.forEach(({ statement, onAnswer }, index) =>
        onAnswer?.(answer.then(({ rows }) => rows.filter(({ part = 0 }) => part === index).map(statement.rowOf))),
      );
    }
    let gathered: Call[] | undefined;
    let onlyDomain: string | undefined;
    function call(statements: Statements, rows: object[], onAnswer?: Call['onAnswer']): void {
      const statement = statements(
        onlyDomain !== undefined && (rows as AnyRow[]).every((row) => row.domainId === onlyDomain),
      );
      const made = { statement, values: statement.valuesFor(rows as AnyRow[]), onAnswer };
      if (gathered) gathered.push(made);
      else sendCalls([made]);
    }
    const read = <Row>(statements: Statements, keys: object[]): Promise<Row[]> =>
      new Promise<object[]>((resolve) => call(statements, keys, resolve)) as Promise<Row[]>;

    for (const text of commands) void send({ text });
    runners.set(transaction, (sql, bind) => {
      const { parameters, ...query } = numberParameters(sql);
      return send({ ...query, values: parameters.map((name) => bind?.[name]) });
    });
    return {
      transaction,
      find: async (table, keys, condition) =>
        keys[0] ? read(findStatement(table(db), Object.keys(keys[0]), condition), keys) : [],
      lock(table, ids, lockWait) {
        onlyDomain = isOnCitus(db) && ids.length === 1 ? ids[0] : undefined;
        void send({ text: `set local lock_timeout = ${lockWait}` });
        const keys = [...ids].sort().map((id) => ({ id }));
        return read(lockStatement(table(db)), keys);
      },
      insert(table, rows, onConflict) {
        if (rows.length > 0) call(insertStatement(table(db), onConflict), rows);
      },
      update(table, rows, fields) {
        if (rows.length > 0 && fields.length > 0) call(updateStatement(table(db), fields as string[]), rows);
      },
      save(table, changes) {
        const [stored, added] = partition(changes, 'before');
        this.insert(table, map(added, 'after'));
        this.update(table, map(stored, 'after'), fieldsToUpdate(table(db), stored));
      },
      together(calls) {
        gathered = [];
        try {
          return calls();
        } finally {
          // Citus passes a query whole to a shard only if it inserts nothing.
          for (const group of partition(gathered, ({ statement }) => statement.verb !== 'insert')) sendCalls(group);
          gathered = undefined;
        }
      },
      afterCommit: (listener) => void onCommitted.push(listener),
    };
  }

  async function workIn(transaction: Transaction): Promise<Result> {
    try {
      return await work(openStore(transaction, await plannerCommands(db, transaction)));
    } finally {
      runners.delete(transaction);
    }
  }

  // The first statement that failed is the cause of whatever failed behind it, and turned the commit into a rollback.
  const result = await db.transaction(workIn).finally(() => Promise.all(answers));
  for (const listener of onCommitted) listener();
  return result;
}
