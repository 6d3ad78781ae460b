import { expect, test } from 'vitest';
import { Pipeline } from '../../src/db/pipeline';
import { select, send } from '../../src/db/sql';
import { useStack } from '../support/use-stack';

const { db } = (await useStack()).parts;

/** A repeated number fails only at the commit, and a negative one at once. */
async function newTable(name: string) {
  await db.query(`create table ${name} (n integer check (n > 0) unique deferrable initially deferred)`);
  const pipeline = new Pipeline(db);
  const list = async (transaction?) =>
    (await select<{ n: number }>(db, `select n from ${name} order by n`, {}, transaction)).map(({ n }) => n);
  const add = (...numbers: (number | undefined)[]) =>
    pipeline.transact({
      read: list,
      async write(found, transaction) {
        for (const n of numbers) await send(db, `insert into ${name} values ($n)`, { n }, transaction);
        return found;
      },
    });
  return { list, add };
}

const outcomesOf = (works: Promise<unknown>[]) =>
  Promise.all(works.map((work) => work.catch((error) => error.parent?.code ?? error.message)));

test('each transaction reads what those before it wrote, and is committed once it resolves', async () => {
  const { add, list } = await newTable('in_order');
  expect(await Promise.all([add(1), add(2, 3), add(4)])).toEqual([[], [1], [1, 2, 3]]);
  expect(await list()).toEqual([1, 2, 3, 4]);
});

test('a statement that fails after the commit was sent undoes its own transaction alone', async () => {
  const { add, list } = await newTable('late_failure');
  expect(await outcomesOf([add(1), add(2, -1, 3), add(4)])).toEqual([[], '23514', [1]]);
  expect(await list()).toEqual([1, 4]);
});

test('a statement that cannot be sent undoes those sent before it', async () => {
  const { add, list } = await newTable('never_sent');
  expect(await outcomesOf([add(1, undefined), add(2)])).toEqual([expect.stringContaining('has no value'), []]);
  expect(await list()).toEqual([2]);
});

test('nothing is written outside a transaction after a commit that failed', async () => {
  const { add, list } = await newTable('failed_commit');
  expect(await outcomesOf([add(1, 1), add(2, -1), add(3)])).toEqual(['23505', '23505', []]);
  expect(await list()).toEqual([3]);
});

test('an idle pipeline leaves no transaction open', async () => {
  await (await newTable('left_idle')).add(1);
  const open = "select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'";
  await expect.poll(() => select(db, open), { timeout: 10_000 }).toEqual([]);
});
