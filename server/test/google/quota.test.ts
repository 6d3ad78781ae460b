import { sumBy, times } from 'lodash-es';
import { expect, onTestFinished, test } from 'vitest';
import { sendClick } from '../../../dev/support/hits';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../src/core/clock';
import { isQuotaSpent, readUsage, spend } from '../../src/platforms/google/quota';
import { blocks } from '../../src/protection/blocks/model';
import { connections } from '../../src/protection/connections/model';
import { addresses, useGoogleStack } from './support';

const METRICS_TOKEN = 'a-token-for-prometheus';
const stack = await useGoogleStack({ settings: { METRICS_TOKEN } });
const { google, clock, deps, addConnectedSite, wait } = stack;
const QUOTA = deps.settings.GOOGLE_DAILY_OPERATIONS;
const spent = () => sumBy(google.calls, 'operations');

test('accounts with 15 new and 15 ending blocks each get through a day on a twentieth of the default quota each', async () => {
  const accounts = times(4, () => google.addAccount());
  const quota = (accounts.length * QUOTA) / 20;
  deps.settings.GOOGLE_DAILY_OPERATIONS = quota;
  onTestFinished(() => void (deps.settings.GOOGLE_DAILY_OPERATIONS = QUOTA));
  const person = google.addPerson({ accounts: [google.addAccount({ clients: accounts })] });
  const sites = [];
  for (const account of accounts) sites.push(await addConnectedSite({ account, person }));

  // Every 96 minutes each account gains a block and, half-way between, loses one: never two changes in one pass.
  const STEP = 24 * MINUTE;
  const start = shift(clock.now(), MINUTE);
  for (const site of sites) await site.autoBlock(addresses(15));
  for (const [index, value] of addresses(15).entries()) {
    await blocks(deps.db).update({ expiresAt: shift(start, (4 * index + 2) * STEP) }, { where: { value } });
  }
  await wait(MINUTE);
  await stack.reset();

  let stalest = 0;
  for (let step = 1; step <= DAY / STEP; step += 1) {
    clock.advance(STEP);
    stalest = Math.max(stalest, clock.now() - (await connections(deps.db).min('lastSyncAt')));
    const offenders = step % 4 === 0 ? addresses(1, 100 + step) : [];
    // Clicks that Google never confirms keep the click report in every refresh.
    if (step % 8 === 1)
      await Promise.all(sites.map(({ domain }) => sendClick(stack.url, domain, { ip: addresses(1, 900 + step)[0] })));
    if (offenders.length > 0) await Promise.all(sites.map((site) => site.autoBlock(offenders)));
    await stack.runJob('expireBlocks');
    await stack.runJob('scheduleGoogleReports');
    // No account has two passes waiting, so jobs can run side by side as they do in the worker.
    await Promise.all(times(4, () => stack.runDueJobs()));
    for (const account of accounts) expect(account.excluded()).toEqual(expect.arrayContaining(offenders));
  }

  expect(accounts.map((account) => account.excluded().length)).toEqual(accounts.map(() => 15));
  expect(spent()).toBeLessThan(quota);
  expect((await readUsage(deps)).left).toBe(quota - spent());
  expect(await isQuotaSpent(deps)).toBe(false);
  expect(stalest).toBeLessThanOrEqual(3 * HOUR);
});

test('reports stop first, and blocks go on from the reserve', async () => {
  const site = await addConnectedSite();
  await spend(deps, {}, 'reports', QUOTA * 0.9 - spent());
  google.calls = [];
  await site.refresh(HOUR);
  expect([google.calls, await isQuotaSpent(deps)]).toEqual([[], true]);

  await site.autoBlock(['203.0.113.9']);
  await wait();
  expect(site.account.excluded()).toEqual(['203.0.113.9']);
  const metrics = await (
    await fetch(`${stack.url}/metrics`, { headers: { Authorization: `Bearer ${METRICS_TOKEN}` } })
  ).text();
  expect(metrics).toContain('clickweir_google_quota_left 286');
  expect(metrics).toMatch(/clickweir_sync_delay_seconds_count [1-9]/);
});

test('calls that race for the last operations never overspend', async () => {
  const tries = await Promise.allSettled(Array.from({ length: 8 }, () => spend(deps, {}, 'reports', 1000)));
  const granted = tries.filter(({ status }) => status === 'fulfilled').length;
  expect(granted).toBeLessThanOrEqual(2);
  expect((await readUsage(deps)).left).toBe(QUOTA - 1000 * granted);
});

test('a flooded site spends at most half the quota, and its newest offenders follow as it frees up', async () => {
  const [flooded, other] = [await addConnectedSite(), await addConnectedSite()];
  for (let wave = 0; wave < 6; wave += 1) {
    await flooded.autoBlock(addresses(400, wave * 400));
    await wait(MINUTE);
  }
  expect(spent()).toBeLessThanOrEqual(QUOTA / 2 + 10);
  const waiting = (await flooded.blocks()).filter(({ syncState }) => syncState !== 'synced');
  expect(new Set(waiting.map(({ syncReason, syncAttempts }) => `${syncReason} ${syncAttempts}`))).toEqual(
    new Set(['quota 0']),
  );

  await other.autoBlock(['203.0.113.1']);
  await flooded.block('203.0.113.2');
  await wait();
  expect([other.account.excluded(), flooded.account.excluded().slice(479)]).toEqual([['203.0.113.1'], ['203.0.113.2']]);

  await wait(DAY + HOUR);
  expect(flooded.account.excluded().sort()).toEqual(['203.0.113.2', ...addresses(479, 2400 - 479)].sort());
});

test("one user's imports into seven accounts leave quota for new auto blocks, and for everyone else", async () => {
  const sites = [];
  for (let count = 0; count < 7; count += 1) sites.push(await addConnectedSite());
  const other = await addConnectedSite({ user: await stack.addUser() });
  for (const site of sites) await site.import(addresses(500));
  await wait(MINUTE);
  await wait(10 * MINUTE);
  expect(spent()).toBeLessThan(QUOTA / 2);

  await other.import(addresses(300));
  for (const site of [...sites, other]) await site.autoBlock(['203.0.113.9']);
  await wait();
  for (const site of [...sites, other]) expect(site.account.excluded()).toContain('203.0.113.9');
  expect([other.account.exclusions.length, await isQuotaSpent(deps)]).toEqual([301, false]);

  for (let days = 0; days < 2; days += 1) await wait(DAY + HOUR);
  expect(sites.map(({ account }) => account.exclusions.length)).toEqual(Array(7).fill(401));
});

test('a list that keeps failing stops at half the quota, however many offenders ask for it', async () => {
  const site = await addConnectedSite();
  await spend(deps, site, 'requested', QUOTA / 2 - 10 - spent());
  Object.assign(google, { calls: [], faults: [{ answer: 'internalError.INTERNAL_ERROR' }] });
  for (const offender of addresses(12)) {
    await site.autoBlock([offender]);
    await wait();
  }
  expect(spent()).toBeLessThanOrEqual(10);
});

test.each([
  ['ACCOUNT', ['203.0.113.9']],
  ['DEVELOPER', []],
])("Google's own wait of 11 hours, with scope %s, is kept and uses no retry", async (rateScope, meanwhileOnOther) => {
  const [site, other] = [await addConnectedSite(), await addConnectedSite()];
  google.faults.push({ answer: 'quotaError.RESOURCE_EXHAUSTED', times: 1, quota: { rateScope, retryDelay: '40591s' } });
  for (const each of [site, other]) await each.block('203.0.113.9');
  await wait();
  await site.refresh(40_000 * SECOND);
  expect(await site.blocks()).toMatchObject([{ syncState: 'pending', syncReason: 'quota', syncAttempts: 0 }]);
  expect(other.account.excluded()).toEqual(meanwhileOnOther);

  await wait(591 * SECOND);
  expect([site.account.excluded(), other.account.excluded()]).toEqual([['203.0.113.9'], ['203.0.113.9']]);
});
