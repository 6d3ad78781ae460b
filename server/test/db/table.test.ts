import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Pipeline } from '../../src/db/pipeline';
import { select } from '../../src/db/sql';
import { defineTable, writeRows } from '../../src/db/table';
import { trailsTable } from '../../src/scoring/history/store';
import { queueTable } from '../../src/totals/changes';
import { sessionsTable, viewsTable, visitorsTable } from '../../src/visitors/model';
import { placesTable } from '../../src/visitors/places';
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

test('rows come back exactly as they were written', async () => {
  await db.query(`create table samples (domain_id uuid, id integer, note text, seen_at timestamptz, amount bigint,
    liked boolean, plain json, parsed jsonb, ip inet, score smallint, bytes bytea, primary key (domain_id, id))`);
  const samples = defineTable('samples', {
    domainId: 'uuid',
    id: 'integer',
    note: 'text',
    seenAt: 'timestamptz',
    amount: 'bigint',
    liked: 'boolean',
    plain: 'json',
    parsed: 'jsonb',
    ip: 'inet',
    score: 'smallint',
    bytes: 'bytea',
  });
  const row = fc.record({
    domainId: fc.uuid(),
    note: fc.option(fc.oneof(text, fc.constant('語'.repeat(9000)))),
    seenAt: fc.date({ min: new Date('2020-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
    amount: fc.option(fc.maxSafeInteger()),
    liked: fc.boolean(),
    ip: fc.oneof(fc.ipV4(), fc.constantFrom('::1', '2001:db8::ff00:42:8329')),
    score: fc.integer({ min: -32768, max: 32767 }),
    bytes: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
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

test.each([sessionsTable, viewsTable, visitorsTable, placesTable, trailsTable, queueTable])(
  'the fields of $name are in the order of its columns',
  async ({ name, columns }) => {
    const sql =
      'select attname from pg_attribute where attrelid = $name::regclass and attnum > 0 and not attisdropped order by attnum';
    const stored = await select<{ attname: string }>(db, sql, { name });
    expect(columns.match(/\w+(?= as )/g)).toEqual(stored.map(({ attname }) => attname));
  },
);
