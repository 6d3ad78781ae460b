import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/support/installation';
import { MINUTE } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { furnishedUser, LEAD_ANSWERS } from '../support/furnished-user';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const { db } = stack.deps;

/** The tables, the job queue's among them, in which some row holds one of these texts. */
async function tablesHolding(texts) {
  const tables = await select(
    db,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = JSON.stringify(await select(db, `select * from ${name}`));
    if (texts.some((text) => rows.includes(text))) holding.push(name);
  }
  return holding;
}

it('keeps tokens, passwords and codes out of the logs and the database, and lead fields out of the logs', async () => {
  const { user, domain, google, meta } = await furnishedUser(stack, 'logged.example');
  const { email } = user.user;
  await stack.anonymous.refusal('login', { body: { email, password: 'a mistyped password' } });
  await stack.anonymous.call('requestLink', { body: { email } });
  await stack.runDueJobs();
  const [, link, code] = /token=([\w-]+).*: (\d{8})/s.exec((await stack.mail.next(email)).text)!;
  const platformTokens = [stack.google.refreshTokens, stack.google.accessTokens, stack.meta.tokens].flatMap((map) => [
    ...map.keys(),
  ]);
  const { GOOGLE_CLIENT_SECRET, META_APP_SECRET, SECRET_KEY } = stack.environment;
  const secrets = [
    user.token,
    link,
    TEST_PASSWORD,
    'a mistyped password',
    GOOGLE_CLIENT_SECRET,
    META_APP_SECRET,
    SECRET_KEY,
    ...platformTokens,
  ];
  expect(await tablesHolding([...secrets, `"${code}"`])).toEqual([]);

  // Failures are where libraries hand back what they were given.
  stack.google.revoke(google.person);
  stack.meta.endTokens(meta.person, 460);
  await user.call('createBlock', { body: { domainId: domain.id, kind: 'ip', value: '192.0.2.7' } });
  await user.refusal('listMetaPixels', { query: { domainId: domain.id } });
  await stack.anonymous.call('redeemLink', { body: { email, code } });
  await stack.runDueJobs();

  const log = stack.logLines.join('');
  expect(log).toContain('"route":"redeemLink"');
  expect([...secrets, code, ...Object.values(LEAD_ANSWERS)].filter((secret) => log.includes(secret))).toEqual([]);

  await user.call('deleteMe');
  await letTimePass();
  expect(await tablesHolding([user.user.id, domain.id])).toEqual([]);
});

async function letTimePass() {
  for (let minutes = 0; minutes < 10; minutes += 1) {
    await stack.runDueJobs();
    stack.clock.advance(MINUTE);
  }
}

it('holds nothing of a deleted account, here or on the platforms', async () => {
  const { user, domain, google, meta, ids } = await furnishedUser(stack);
  const traces = [
    ...[user.user.id, user.user.email, domain.hostname, domain.siteKey, '198.51.100.4', meta.connection.id],
    ...[google.account.id, google.person.id, meta.account.id.replace('act_', ''), meta.person.id, meta.page.id],
    ...Object.values(ids),
    ...Object.values(LEAD_ANSWERS),
  ];
  expect((await tablesHolding(traces)).length).toBeGreaterThan(15);
  expect(google.account.excluded()).toEqual(['198.51.100.42']);

  await user.call('deleteMe');
  expect((await user.refusal('getMe')).status).toBe(401);
  await letTimePass();

  expect(await tablesHolding(traces)).toEqual([]);
  expect([google.account.excluded(), meta.account.audiences, meta.page.subscribed]).toEqual([[], [], false]);
});
