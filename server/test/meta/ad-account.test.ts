import { addDays, dayOf } from '@clickweir/contract';
import { range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { makeAccount, makePage, newId } from '../../../dev/stand-ins/meta';
import { connectMeta, consentToMeta, signInToMeta } from '../../../dev/support/connect-meta';
import { DAY, MINUTE, SECOND } from '../../src/core/clock';
import { addAdvertiser, ANA, useMetaStack } from './support';

const stack = await useMetaStack();
const { meta, clock, connect, after } = stack;

describe('connecting', () => {
  test('consent gives a 60-day token, and a lone Page and pixel choose themselves', async () => {
    const account = makeAccount({ currency: 'BRL', timeZone: 'America/Sao_Paulo' });
    const { connection, status, page } = await connect({ account });
    expect(connection).toMatchObject({ externalAccountId: account.id, currency: 'BRL', declinedPermissions: [] });
    expect(Date.parse(connection.tokenExpiresAt) - clock.now().getTime()).toBe(60 * DAY);
    expect(await status()).toMatchObject({
      pages: [{ id: page.id, state: 'receiving' }],
      protection: { enabled: false, state: 'off', pixel: { id: account.pixels[0].id } },
    });
    expect(page.subscribed).toBe(true);
    expect(meta.calls.filter((call) => !call.startsWith('GET'))).toEqual([`POST ${page.id}/subscribed_apps`]);
  });

  test('only a working account that the token reaches can be chosen, with or without its prefix', async () => {
    meta.largestPage = 2;
    const accounts = [makeAccount(), makeAccount({ status: 3 }), makeAccount({ status: 101 })];
    const { user, connection } = await connect({ account: accounts[0], person: meta.addPerson({ accounts }) });
    const params = { id: connection.id };
    const listed = await user.call('listAdAccounts', { params });
    expect([listed.items.length, listed.unavailable.length]).toEqual([2, 1]);
    const refusal = async (id) =>
      (await user.refusal('chooseAdAccount', { params, body: { externalAccountId: id } })).errors;
    expect(await refusal(accounts[2].id)).toMatchObject([{ code: 'account_inactive' }]);
    expect(await refusal(makeAccount().id)).toMatchObject([{ code: 'account_unreachable' }]);
    const chosen = await user.call('chooseAdAccount', { params, body: { externalAccountId: accounts[1].id.slice(4) } });
    expect(chosen.externalAccountId).toBe(accounts[1].id);
  });

  test('declined permissions are named, and reconnecting asks for them again', async () => {
    const { user, domain, status } = await addAdvertiser(stack);
    const person = meta.addPerson({ accounts: [makeAccount()], pages: [makePage()] });
    const errorOf = async (...choices) => (await consentToMeta(user, domain.id, ...choices)).searchParams.get('error');
    expect(await errorOf()).toBe('denied');
    expect(await errorOf(person, ['ads_read', 'ads_management'])).toBe('scope_missing');

    const partial = await signInToMeta(user, domain.id, person, ['pages_manage_metadata']);
    await after(0);
    expect(partial.declinedPermissions).toEqual(['pages_manage_metadata']);
    expect((await status()).pages).toMatchObject([{ state: 'polling', message: expect.stringContaining('Requires') }]);

    expect((await signInToMeta(user, domain.id, person)).declinedPermissions).toEqual([]);
    await after(0);
    expect((await status()).pages).toMatchObject([{ state: 'receiving', message: null }]);
  });

  test('among several Pages the user chooses, and only from their own', async () => {
    const [account, first, second] = [makeAccount(), makePage({ name: 'A' }), makePage({ name: 'B' })];
    const { user, query, status } = await connect({
      account,
      person: meta.addPerson({ accounts: [account], pages: [first, second] }),
    });
    expect((await status()).pages).toEqual([]);
    expect((await user.refusal('chooseMetaPages', { body: { ...query, pageIds: [newId()] } })).status).toBe(422);
    for (const page of [first, second]) {
      await user.call('chooseMetaPages', { body: { ...query, pageIds: [page.id] } });
      await after(0);
    }
    expect([first.subscribed, second.subscribed]).toEqual([false, true]);
    expect((await user.call('listMetaPages', { query })).items).toMatchObject([
      { state: 'off' },
      { state: 'receiving' },
    ]);
  });

  test('a Page and a grant that two domains share stay until the last disconnects', async () => {
    const { user, connection, ...shared } = await connect();
    const other = await connectMeta(user, meta, (await user.addDomain({ hostname: 'other.example' })).id, shared);
    const disconnect = async ({ id }) => {
      await user.call('disconnect', { params: { id } });
      await after(0);
      await after(2 * SECOND);
      return [shared.page.subscribed, shared.person.permissions.size > 0];
    };
    expect(await disconnect(connection)).toEqual([true, true]);
    expect(await disconnect(other.connection)).toEqual([false, false]);
  });

  test('the user is warned once a week ahead, and leads outlast the token', async () => {
    const shop = await connect();
    for (const days of [20, 20, 12]) {
      await after(days * DAY, 'watchMetaTokens');
      expect(await shop.notices('connectionExpiring')).toEqual([]);
    }
    for (const days of [1, 1]) await after(days * DAY, 'watchMetaTokens');
    expect(await shop.notices('connectionExpiring')).toMatchObject([{ title: 'Meta Ads access ends in 7 days' }]);

    await after(6 * DAY, 'watchMetaTokens');
    expect((await shop.connectionNow()).status).toBe('expired');
    expect(await shop.notices('connectionExpired')).toHaveLength(1);
    await meta.submitLead(shop, ANA);
    await after(0);
    expect(await shop.leads()).toHaveLength(1);
  });

  test('after a downgrade no route answers and no job calls Meta, but disconnecting still cleans up', async () => {
    const shop = await connect();
    const { user, query, connection } = shop;
    await user.call('updateMetaProtection', { body: { ...query, enabled: true } });
    await meta.submitLead(shop, ANA);
    await shop.downgrade();
    meta.calls = [];
    await after(15 * MINUTE, 'scheduleMetaSync', 'scheduleMetaEvents', 'scheduleLeadPolling');
    for (const name of [
      'getMetaStatus',
      'listMetaPages',
      'listMetaPixels',
      'listMetaAdSets',
      'listLeads',
      'listLeadForms',
    ])
      expect((await user.refusal(name, { query })).code).toBe('plan_required');
    expect((await user.refusal('listAdAccounts', { params: { id: connection.id } })).code).toBe('plan_required');
    expect(meta.calls).toEqual([]);

    await user.call('disconnect', { params: { id: connection.id } });
    await after(0);
    await after(2 * SECOND);
    expect([shop.page.subscribed, await shop.connectionNow()]).toEqual([false, undefined]);
  });
});

describe('insights', () => {
  function accountWith(campaignCount, days, facts = {}) {
    const account = makeAccount({ timeZone: 'Asia/Tokyo', ...facts });
    account.campaigns = range(campaignCount).map((index) => ({ id: newId(), name: `Sale ${index}`, status: 'ACTIVE' }));
    account.deliveries = account.campaigns.flatMap(({ id }) =>
      range(days).map((ago) => {
        const day = addDays(dayOf(clock.now(), account.timeZone), -ago);
        return { campaignId: id, day, impressions: 1000, linkClicks: 25, spend: '19.99' };
      }),
    );
    return account;
  }
  const totalsOf = async ({ user, query }, range = '30d') =>
    (await user.call('listCampaigns', { query: { ...query, range, platform: 'meta' } })).totals;

  test('counts link clicks, exact spend and each conversion once, in the account’s days', async () => {
    meta.largestPage = 7;
    const account = accountWith(1, 30, { longestReport: 20 });
    account.deliveries[0].actions = {
      lead: 3,
      'onsite_conversion.lead_grouped': 3,
      omni_purchase: 2,
      purchase: 2,
      like: 9,
    };
    const shop = await connect({ account });
    expect(await totalsOf(shop, 'today')).toMatchObject({ clicks: 25, conversions: 5, costMicros: 19_990_000 });
    expect(await totalsOf(shop)).toMatchObject({ clicks: 750, ctr: 2.5, invalidClicks: null, invalidRate: null });
  });

  test.each([{ days: 7 }, { days: 1 }, { rows: 100 }, { rows: 10 }])(
    'are read in full when more than %j is too much data',
    async (limit) => {
      Object.assign(meta.dataLimits, limit);
      const shop = await connect({ account: accountWith(2, 30) });
      for (let turn = 0; turn < 2; turn += 1) await after(5 * MINUTE);
      expect([(await totalsOf(shop)).clicks, shop.account.timesThrottled]).toEqual([1500, 0]);
    },
  );

  test('revised days are read again daily, and an archived campaign keeps its days', async () => {
    const account = accountWith(2, 10);
    const shop = await connect({ account });
    account.deliveries[9].linkClicks += 100;
    account.campaigns[1].status = 'ARCHIVED';
    await after(15 * MINUTE, 'scheduleMetaSync');
    expect((await totalsOf(shop)).clicks).toBe(500);
    await after(DAY, 'scheduleMetaSync');
    expect((await totalsOf(shop)).clicks).toBe(600);
  });

  test('older days are missing until the daily reading has gone back to them', async () => {
    const account = accountWith(1, 140);
    const { user, query } = await connect({ account });
    const days = [100, 130].map((ago) => account.deliveries[ago].day);
    const clicksOn = async (day) =>
      (await user.call('listCampaigns', { query: { ...query, from: day, to: day, platform: 'meta' } })).totals.clicks;
    for (const expected of [
      [null, null],
      [25, null],
      [25, 25],
    ]) {
      expect(await Promise.all(days.map(clicksOn))).toEqual(expected);
      await after(DAY, 'scheduleMetaSync');
    }
  });

  test('a history too long for one window of points arrives over several, never throttled', async () => {
    meta.largestPage = 25;
    const account = accountWith(50, 30);
    const shop = await connect({ account });
    for (let turn = 0; turn < 2; turn += 1) await after(5 * MINUTE);
    expect([(await totalsOf(shop)).clicks, account.timesThrottled]).toEqual([50 * 30 * 25, 0]);
  });

  test('another account brings its own history and pixel', async () => {
    const [shop, other] = [await connect({ account: accountWith(1, 5) }), accountWith(1, 30)];
    shop.person.accounts.push(other);
    await shop.user.call('chooseAdAccount', {
      params: { id: shop.connection.id },
      body: { externalAccountId: other.id },
    });
    await after(0);
    expect((await totalsOf(shop)).clicks).toBe(750);
    expect((await shop.status()).protection.pixel.id).toBe(other.pixels[0].id);
  });

  test('throttling is waited out for as long as Meta asks', async () => {
    meta.faults.push({ on: 'insights', answer: { code: 80000, waitMinutes: 40 }, times: 1 });
    const shop = await connect({ account: accountWith(1, 1) });
    meta.calls = [];
    await after(30 * MINUTE, 'scheduleMetaSync');
    expect(meta.calls).toEqual([]);
    await after(10 * MINUTE);
    expect((await totalsOf(shop)).clicks).toBe(25);
  });

  test('a lost account and a dead token each show, and the figures stay', async () => {
    const shop = await connect({ account: accountWith(1, 1) });
    const statusAfterSync = async () => after(15 * MINUTE, 'scheduleMetaSync').then(shop.connectionNow);
    shop.person.accounts = [];
    expect(await statusAfterSync()).toMatchObject({ status: 'error', fault: 'account_unreachable' });
    shop.person.accounts = [shop.account];
    expect(await statusAfterSync()).toMatchObject({ status: 'connected', fault: null });
    meta.endTokens(shop.person, 460);
    expect(await statusAfterSync()).toMatchObject({ status: 'expired' });
    expect((await totalsOf(shop)).clicks).toBe(25);
  });
});
