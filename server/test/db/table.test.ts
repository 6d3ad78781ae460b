import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Pipeline } from '../../src/db/pipeline';
import { select } from '../../src/db/sql';
import { defineTable, writeRows } from '../../src/db/table';
import { useStack } from '../support/use-stack';

const { db } = (await useStack()).parts;
const pipeline = new Pipeline(db);
const inPipeline = (work) =>
  pipeline.transact({ read: async () => null, write: (_, transaction) => work(transaction) });

const text = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom('null', 'NULL', '{a,b}', '$1', "'", '\\u0000', ' '),
  )
  .map((any) => any.replaceAll('\0', ''));

test('rows of several domains come back exactly as they were written', async () => {
  await db.query(`create table samples (domain_id uuid, id integer, note text, seen_at timestamptz, amount bigint,
    liked boolean, plain json, parsed jsonb, primary key (domain_id, id))`);
  const samples = defineTable('samples', {
    id: 'integer',
    note: 'text',
    seenAt: 'timestamptz',
    amount: 'bigint',
    liked: 'boolean',
    plain: 'json',
    parsed: 'jsonb',
  });
  const row = fc.record({
    domainId: fc.constantFrom(randomUUID(), randomUUID(), randomUUID()),
    note: fc.option(text),
    seenAt: fc.date({ min: new Date('2020-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
    amount: fc.option(fc.maxSafeInteger()),
    liked: fc.boolean(),
    plain: fc.array(text),
    parsed: fc.record({ text, flag: fc.option(fc.boolean()) }),
  });
  // A time that is a microsecond off would read back alike, and then slip past a page's cursor.
  const stored = `select ${samples.columns} from samples
    where id >= $first and date_trunc('milliseconds', seen_at) = seen_at order by id`;
  let id = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (made) => {
      const [first, rows] = [id, made.map((fields) => ({ ...fields, id: id++ }))];
      await inPipeline((transaction) => writeRows(db, [samples.insert(rows)], transaction));
      expect(await select(db, stored, { first })).toEqual(rows);
    }),
  );
});

test('a prepared statement gets any list of texts unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.option(text), { maxLength: 3 }), async (list) => {
      const echo = (transaction) => select(db, 'select $list::text[] as list', { list }, transaction);
      expect(await inPipeline(echo)).toEqual([{ list }]);
    }),
  );
});
