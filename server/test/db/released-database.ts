/**
 * `release-0.1.0.json.gz` is what that release wrote and answered, under a hand clock and against the stand-ins. Its seed
 * simulated four days of a domain with Google and Meta. Calls to the API added a record of every other kind, and the last
 * jobs were left in the queue. Then each table was read out as text, and after that the API's answers. It never changes.
 */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createScratchDatabase } from '../../../dev/support/database';
import type { Stack } from '../../../dev/support/stack';
import { makeAccount, makeForm, makePage } from '../../../dev/stand-ins/meta';
import { withMaintenanceConnection } from '../../src/core/db/connect';
import { select } from '../../src/core/db/sql';

export const released = JSON.parse(
  gunzipSync(readFileSync(new URL('release-0.1.0.json.gz', import.meta.url))).toString(),
);

/** On Citus, its tables are distributed. */
export async function createReleasedDatabase() {
  const database = await createScratchDatabase('test', '15-money-days');
  await withMaintenanceConnection(database.url, async (db) => {
    for (const [table, rows] of Object.entries(released.tables)) await db.getQueryInterface().bulkInsert(table, rows);
    for (const job of released.jobs) {
      const sql =
        'select graphile_worker.add_job($name, $payload, $queueName, $runAt, $maxAttempts, $jobKey, $priority)';
      await select(db, sql, { ...job, payload: JSON.stringify(job.payload) });
    }
  });
  return database;
}

/** Gives the stand-ins the accounts and tokens that the stored connections name. */
export function restoreAdAccounts({ google, meta, deps }: Stack): void {
  const { account, refreshToken } = released.standIns.google;
  google.refreshTokens.set(refreshToken, google.addPerson({ accounts: [google.addAccount(account)] }));

  const { person: stored, tokens } = released.standIns.meta;
  const page = makePage({ ...stored.pages[0], forms: stored.pages[0].forms.map(makeForm) });
  for (const lead of page.forms.flatMap(({ leads }) => leads)) lead.createdAt = new Date(lead.createdAt);
  const accounts = [makeAccount({ ...stored.accounts[0], longestReport: Infinity })];
  const person = meta.addPerson({ ...stored, accounts, pages: [page], permissions: new Map(stored.permissions) });
  for (const { token, isPages, expiresAt } of tokens)
    meta.tokens.set(token, { person, expiresAt, ...(isPages && { page }) });
  meta.clock = deps.clock;
}
