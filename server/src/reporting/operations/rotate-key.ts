import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';

/** Encrypts every stored token again with the current key, and gives their number. Such columns end in `_sealed`. */
export async function resealTokens({ db, secrets }: Dependencies): Promise<number> {
  const columns = await select<{ owner: string; name: string }>(
    db,
    `select quote_ident(table_name) as owner, quote_ident(column_name) as name
       from information_schema.columns
      where table_schema = current_schema() and right(column_name, 7) = '_sealed'`,
  );
  let count = 0;
  for (const { owner, name } of columns) {
    const tokens = await select<{ sealed: string }>(
      db,
      `select distinct ${name} as sealed from ${owner} where ${name} <> ''`,
    );
    for (const { sealed } of tokens) {
      const resealed = secrets.encrypt(secrets.decrypt(sealed));
      count += await execute(db, `update ${owner} set ${name} = $resealed where ${name} = $sealed`, {
        sealed,
        resealed,
      });
    }
  }
  return count;
}
