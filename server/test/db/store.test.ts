import fc from 'fast-check';
import { pull } from 'lodash-es';
import { expect, test } from 'vitest';
import { domains } from '../../src/accounts/domains/model';
import { column } from '../../src/core/db/column';
import { ALL_MODELS, defineModel } from '../../src/core/db/model';
import { select } from '../../src/core/db/sql';
import { withStore } from '../../src/core/db/store';
import { useStack } from '../support/use-stack';

const { db } = (await useStack()).deps;
// Its columns are in another order than the model's fields.
await db.query(`create table samples (bytes bytea, id integer, note text, seen_at timestamptz, amount bigint,
  liked boolean, plain json, parsed jsonb, ip inet, score smallint, domain_id uuid, primary key (domain_id, id))`);
const samples = defineModel('samples', {
  domainId: column.uuid.key(),
  id: column.integer.key(),
  note: column.text,
  seenAt: column.timestamp,
  amount: column.bigint,
  liked: column.boolean,
  plain: column.json,
  parsed: column.jsonb,
  ip: column.inet,
  score: column.smallint,
  bytes: column.bytes,
});
// Other test files share this list, and their databases have no such table.
pull(ALL_MODELS, samples);

const text = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom('null', 'NULL', '{a,b}', '$1', "'", '\\u0000', ' '),
  )
  .map((any) => any.replaceAll('\0', ''));

test('rows come back exactly as they were written', async () => {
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
      await withStore(db, async (store) => store.insert(samples, rows));
      expect(await select(db, stored, { first })).toEqual(rows);
    }),
  );
});

test('a write that fails undoes the whole batch, and is reported as the cause', async () => {
  const row = { domainId: crypto.randomUUID(), id: -1 };
  const batch = withStore(db, async (store) => {
    store.insert(samples, [row]);
    store.insert(samples, [row]);
    store.insert(samples, [{ ...row, id: -2 }]);
  });
  await expect(batch).rejects.toThrow('duplicate key');
  expect(await samples(db).count({ where: { domainId: row.domainId } })).toBe(0);
});

test('calls that are sent together each get their own rows, and do not see what the others write', async () => {
  const domainId = crypto.randomUUID();
  const rowOf = (id) => ({ domainId, id, note: `note ${id}`, bytes: Buffer.from([id]) });
  const found = await withStore(db, (store) => {
    const find = (id) => store.find(samples, [{ domainId, id }]);
    store.together(() => [1, 2].map((id) => store.insert(samples, [rowOf(id)])));
    const together = store.together(() => {
      store.insert(samples, [rowOf(3)]);
      return [2, 3, 1].map(find);
    });
    return Promise.all([...together, find(3)]);
  });
  expect(found).toMatchObject([[rowOf(2)], [], [rowOf(1)], [rowOf(3)]]);
});

test('saving changes leaves each row as it was given, and the rows of other domains alone', async () => {
  const fields = fc.record({ note: fc.option(text), score: fc.integer({ min: 0, max: 2 }), plain: fc.array(text) });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.option(fields), fields)), async (pairs) => {
      const [domainId, otherId] = [crypto.randomUUID(), crypto.randomUUID()];
      const changes = pairs.map(([before, after], id) => ({
        before: before && { domainId, id: -1 - id, ...before },
        after: { domainId, id: -1 - id, ...after },
      }));
      const stored = changes.flatMap(({ before }) => before ?? []);
      const others = stored.map((row) => ({ ...row, domainId: otherId }));
      await withStore(db, async (store) => {
        store.insert(samples, [...stored, ...others]);
        await store.lock(domains, [domainId], 1000);
        store.save(samples, changes);
      });
      const rowsOf = (id) => samples(db).findAll({ where: { domainId: id }, order: [['id', 'desc']], raw: true });
      expect(await rowsOf(domainId)).toMatchObject(changes.map(({ after }) => after));
      expect(await rowsOf(otherId)).toMatchObject(others);
    }),
    { numRuns: 25 },
  );
});

test("SQL in a store's transaction sees its writes, and is refused once the transaction has ended", async () => {
  const domainId = crypto.randomUUID();
  const sql = 'select id, $note::text as note from samples where domain_id = $domainId and note = $note';
  const bind = { domainId, note: "it's $1" };
  const ended = await withStore(db, async (store) => {
    store.insert(samples, [{ ...bind, id: -1 }]);
    expect(await select(db, sql, bind, store.transaction)).toEqual([{ id: -1, note: bind.note }]);
    return store.transaction;
  });
  await expect(select(db, sql, bind, ended)).rejects.toThrow('commit has been called');
});
