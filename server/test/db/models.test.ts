import { sortBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { ALL_MODELS } from '../../src/core/db/model';
import { select } from '../../src/core/db/sql';
import { useStack } from '../support/use-stack';

const { db } = (await useStack()).deps;

// umzug's, and rate-limiter-flexible's.
const LIBRARY_TABLES = ['migrations', 'rate_limits'];

test('the models have every table and column of the database, with its type and whether it may be null', async () => {
  const stored = await select<{ column: string }>(
    db,
    `select format('%s.%s %s%s', relname, attname, format_type(atttypid, null), case when attnotnull then ' not null' end) as column
       from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> all($libraryTables)
        and attnum > 0 and not attisdropped and attgenerated = ''`,
    { libraryTables: LIBRARY_TABLES },
  );
  const modelled = ALL_MODELS.map((modelOn) => modelOn(db)).flatMap((model) =>
    Object.values(model.getAttributes()).map(({ field, type, allowNull }) => {
      const sqlType = String(type).toLowerCase().replace('decimal', 'numeric');
      return `${model.tableName}.${field} ${sqlType}${allowNull ? '' : ' not null'}`;
    }),
  );
  expect(sortBy(modelled)).toEqual(sortBy(stored.map(({ column }) => column)));
});
