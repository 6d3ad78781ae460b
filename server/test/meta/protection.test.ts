import { cloneDeep, map, range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { makeAccount, makeAdSet, makePixel, newId } from '../../../dev/stand-ins/meta';
import { HEADLESS_CHROME, sendHit } from '../../../dev/support/hits';
import { MINUTE, SECOND } from '../../src/core/clock';
import { checkAccount } from '../../src/platforms/meta/check';
import { useMetaStack } from './support';

const stack = await useMetaStack();
const { meta, connect, after } = stack;

async function setProtection({ user, query, status }, changes) {
  await user.call('updateMetaProtection', { body: { ...query, ...changes } });
  await after(0);
  return (await status()).protection;
}

async function retry({ user, query, status }, restore = undefined) {
  await user.call('retryMetaProtection', { body: { ...query, restore } });
  await after(0);
  return (await status()).protection;
}

async function protect(facts = {}) {
  const shop = await connect({ account: makeAccount({ adSets: [makeAdSet()], ...facts }) });
  return { ...shop, protection: await setProtection(shop, { enabled: true }) };
}

const exclusionsOf = ({ adSets }) => adSets.map(({ targeting }) => targeting.excluded_custom_audiences?.length ?? 0);

describe('ad sets', () => {
  test('each is edited once, and its targeting is unchanged but for our audience', async () => {
    const customers = { id: newId(), name: 'Customers' };
    const targeting = {
      geo_locations: { custom_locations: [{ latitude: -23.550519, radius: 17 }] },
      flexible_spec: [{ interests: [{ id: 60031392664612345n, name: 'Café ☕ "especial" & chá' }] }],
      excluded_custom_audiences: [customers],
      targeting_automation: { advantage_audience: 1 },
      a_key_from_next_year: { empty: [], nothing: null, on: false },
    };
    const adSets = [makeAdSet({ targeting }), makeAdSet({ status: 'PAUSED' }), makeAdSet({ status: 'ARCHIVED' })];
    const before = cloneDeep(map(adSets, 'targeting'));
    const shop = await protect({ adSets, audiences: [customers] });
    await after(15 * MINUTE, 'scheduleMetaSync');

    const { id, name } = shop.account.audiences[1];
    expect(map(adSets, 'targeting')).toStrictEqual([
      { ...before[0], excluded_custom_audiences: [customers, { id, name }] },
      { ...before[1], excluded_custom_audiences: [{ id, name }] },
      before[2],
    ]);
    expect(map(adSets, 'edits')).toEqual([1, 1, 0]);
    expect(shop.protection).toMatchObject({ state: 'on', adSets: { protected: 2, pending: 0 } });

    expect(await setProtection(shop, { enabled: false })).toMatchObject({ state: 'off', adSets: { protected: 0 } });
    expect(map(adSets, 'targeting')).toStrictEqual(before);
    expect(shop.account.audiences).toEqual([customers]);
  });

  test('a new one is picked up, a refused one shows why, and one that a person undid is left alone', async () => {
    const [undone, refused] = [makeAdSet({ name: 'Undone' }), makeAdSet({ name: 'Old', refusal: 'Interest retired.' })];
    const shop = await protect({ adSets: [undone, refused] });
    delete undone.targeting.excluded_custom_audiences;
    shop.account.adSets.push(makeAdSet({ name: 'New' }));
    await after(15 * MINUTE, 'scheduleMetaSync');

    const first = await shop.user.call('listMetaAdSets', { query: { ...shop.query, limit: 2 } });
    const second = await shop.user.call('listMetaAdSets', { query: { ...shop.query, cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toMatchObject([
      { name: 'Old', state: 'refused', message: 'Interest retired.' },
      { name: 'Undone', state: 'removed' },
      { name: 'New', state: 'protected' },
    ]);
    expect(meta.calls.filter((call) => call === `POST ${refused.id}`)).toHaveLength(1);
    delete refused.refusal;
    expect((await retry(shop)).adSets).toMatchObject({ refused: 0, removed: 1, protected: 2 });
  });

  test('one on which Meta keeps failing holds up no other', async () => {
    const shop = await connect({ account: makeAccount({ adSets: [makeAdSet(), makeAdSet()] }) });
    meta.faults.push({ on: `POST ${shop.account.adSets[0].id}`, answer: { code: 1 } });
    await expect(setProtection(shop, { enabled: true })).rejects.toThrow('error 1/0');
    expect(exclusionsOf(shop.account)).toEqual([0, 1]);
    meta.faults = [];
    await after(15 * MINUTE, 'scheduleMetaSync');
    expect((await shop.status()).protection).toMatchObject({ state: 'on', adSets: { protected: 2 } });
  });

  test('only the campaigns chosen for the domain are touched', async () => {
    const adSets = [makeAdSet(), makeAdSet()];
    const campaigns = adSets.map(({ campaignId }) => ({ id: campaignId, name: 'Sale', status: 'ACTIVE' }));
    const shop = await connect({ account: makeAccount({ adSets, campaigns }) });
    await shop.user.call('chooseCampaigns', {
      params: { id: shop.connection.id },
      body: { campaignIds: [campaigns[1].id] },
    });
    await setProtection(shop, { enabled: true });
    expect(exclusionsOf(shop.account)).toEqual([0, 1]);
  });

  test('many are edited within the rate limit, window by window', async () => {
    const shop = await protect({ adSets: range(30).map(() => makeAdSet()) });
    expect(shop.protection).toMatchObject({ state: 'starting', pausedUntil: expect.any(String) });
    for (let turn = 0; turn < 2; turn += 1) await after(5 * MINUTE);
    expect((await shop.status()).protection).toMatchObject({ state: 'on', adSets: { protected: 30 } });
    expect([shop.account.timesThrottled, new Set(map(shop.account.adSets, 'edits'))]).toEqual([0, new Set([1])]);
  });

  test('lost answers make no second audience and no second edit', async () => {
    const shop = await connect({ account: makeAccount({ adSets: [makeAdSet()] }) });
    const [adSet] = shop.account.adSets;
    meta.faults.push(
      ...['POST .*/customaudiences', `POST ${adSet.id}`].map((on) => ({ on, answer: 'lost', times: 1 })),
    );
    await expect(setProtection(shop, { enabled: true })).rejects.toThrow('Meta did not answer');
    await expect(after(15 * MINUTE, 'scheduleMetaSync')).rejects.toThrow('Meta did not answer');
    await after(15 * MINUTE, 'scheduleMetaSync');
    expect([shop.account.audiences.length, adSet.edits, (await shop.status()).protection.state]).toEqual([1, 1, 'on']);
  });

  test('it waits for a pixel and for the terms, and holds the pixel and the account while on', async () => {
    const pixels = [makePixel(), makePixel()];
    const shop = await protect({ pixels, termsAccepted: false });
    const { user, query, account, person, connection } = shop;
    expect(shop.protection.state).toBe('needs_pixel');
    expect((await user.refusal('updateMetaProtection', { body: { ...query, pixelId: newId() } })).status).toBe(422);
    expect(await setProtection(shop, { pixelId: pixels[1].id })).toMatchObject({
      state: 'needs_terms',
      termsUrl: expect.stringContaining(`?act=${account.id.slice(4)}`),
    });
    account.termsAccepted = true;
    expect((await retry(shop)).state).toBe('on');

    person.accounts.push(makeAccount());
    const refusals = await Promise.all([
      user.refusal('updateMetaProtection', { body: { ...query, pixelId: pixels[0].id } }),
      user.refusal('chooseAdAccount', {
        params: { id: connection.id },
        body: { externalAccountId: person.accounts[1].id },
      }),
    ]);
    expect(map(refusals, 'code')).toEqual(['meta_protection_on', 'meta_protection_on']);
  });

  test('an audience that an ad set will not let go of is kept, and says so', async () => {
    const shop = await protect();
    shop.account.adSets[0].refusal = 'This ad set has errors.';
    expect(await setProtection(shop, { enabled: false })).toMatchObject({ state: 'off', adSets: { refused: 1 } });
    expect(shop.account.audiences).toHaveLength(1);
    delete shop.account.adSets[0].refusal;
    await retry(shop);
    expect([exclusionsOf(shop.account), shop.account.audiences]).toEqual([[0], []]);
  });

  test.each(['disconnect', 'deleteDomain'])('%s takes the audience out before the token goes', async (name) => {
    const { user, domain, connection, account, page, person } = await protect();
    await user.call(name, { params: { id: name === 'disconnect' ? connection.id : domain.id } });
    await after(0);
    await after(2 * SECOND);
    expect([exclusionsOf(account), account.audiences, page.subscribed, person.permissions.size]).toEqual([
      [0],
      [],
      false,
      0,
    ]);
  });

  test('with a dead token the user sees what would be left, and may go ahead', async () => {
    const shop = await protect();
    meta.endTokens(shop.person, 458);
    await after(15 * MINUTE, 'scheduleMetaSync');
    const params = { id: shop.connection.id };
    expect((await shop.status()).protection.state).toBe('needs_reconnect');
    expect((await shop.user.refusal('disconnect', { params })).leftBehind).toMatchObject([{ entries: ['Broad'] }]);
    await shop.user.call('disconnect', { params, query: { force: true } });
    await after(0);
    await after(2 * SECOND);
    expect(await shop.connectionNow()).toBeUndefined();
  });
});

describe('older ad sets', () => {
  const older = () => ({
    geo_locations: { countries: ['BR'], location_types: ['home'] },
    flexible_spec: [{ interests: [{ id: 60031392664612345n }] }],
    targeting_optimization: 'none',
    instagram_positions: ['stream', 'explore'],
    facebook_positions: ['video_feeds', 'feed'],
    age_range: [25, 45],
    targeting_automation: { advantage_audience: 0 },
  });

  test('lose only the retired values that Meta refuses, and never their last placement', async () => {
    const targetings = [older(), { instagram_positions: ['explore'] }];
    targetings[0].geo_locations.custom_locations = [{ latitude: -23.550519 }];
    const shop = await protect({ adSets: targetings.map((targeting) => makeAdSet({ targeting })) });
    expect(map(shop.account.adSets, 'targeting')).toStrictEqual([
      {
        geo_locations: { countries: ['BR'], custom_locations: [{ latitude: -23.550519 }] },
        flexible_spec: older().flexible_spec,
        instagram_positions: ['stream'],
        facebook_positions: ['feed'],
        targeting_automation: { advantage_audience: 0 },
        excluded_custom_audiences: [expect.anything()],
      },
      { instagram_positions: ['explore'] },
    ]);
    expect(shop.protection.adSets).toMatchObject({ protected: 1, refused: 1 });
  });

  test('give the audience back after a value was retired under them', async () => {
    const shop = await protect();
    Object.assign(shop.account.adSets[0].targeting, older());
    await setProtection(shop, { enabled: false });
    expect([exclusionsOf(shop.account), shop.account.audiences]).toEqual([[0], []]);
  });

  test('meta:check tries them without changing anything, and fails on what is wrong', async () => {
    const adSets = [makeAdSet({ targeting: older() })];
    const { account, page } = await connect({ account: makeAccount({ adSets }) });
    const lines = [];
    const check = () => checkAccount(stack.deps, account.id.slice(4), (line) => lines.push(line));
    await check();
    expect(lines).toContain('A dry-run edit of "Broad": accepted');
    expect([adSets[0].edits, adSets[0].targeting, account.audiences]).toEqual([0, older(), []]);

    page.leadsDenied = true;
    account.termsAccepted = false;
    adSets[0].refusal = 'This ad set has errors.';
    await expect(check()).rejects.toThrow('3 of the checks failed');
    expect(lines.join('\n')).toMatch(/The leads of "The Shop": FAILED.*Lead Access/);
  });
});

describe('on a bad day', () => {
  const listed = async ({ user, query }) =>
    (await user.call('listMetaAdSets', { query })).items.map(({ name, state }) => `${name}: ${state}`);

  async function protectWithStuckAdSet(facts = {}) {
    const stuck = makeAdSet({ name: 'Stuck' });
    const shop = await protect({ adSets: [makeAdSet(), stuck], ...facts });
    stuck.refusal = 'This ad set has errors.';
    await after(5 * MINUTE);
    return { ...shop, mend: () => delete stuck.refusal };
  }

  async function disconnect({ user, connection }, force = false) {
    await user.call('disconnect', { params: { id: connection.id }, query: { force } });
    await after(0);
    await after(2 * SECOND);
  }

  test('protection that covers no ad set says so, until Retry mends it', async () => {
    const shop = await protect({ adSets: range(3).map(() => makeAdSet({ refusal: 'Broken.' })) });
    expect(shop.protection).toMatchObject({ state: 'unprotected', adSets: { protected: 0, refused: 3 } });
    expect(await shop.troubles()).toContain('metaUnprotected');
    for (const adSet of shop.account.adSets) delete adSet.refusal;
    expect(await retry(shop)).toMatchObject({ state: 'on', adSets: { protected: 3 } });
    expect(await shop.troubles()).not.toContain('metaUnprotected');
  });

  test('protection that has spent its retries says so, until Retry mends it', async () => {
    const shop = await connect({ account: makeAccount({ adSets: [makeAdSet(), makeAdSet()] }) });
    meta.faults.push({ on: `POST ${shop.account.adSets[0].id}`, answer: { code: 2 }, times: 5 });
    await expect(setProtection(shop, { enabled: true })).rejects.toThrow('error 2/0');
    for (let run = 1; run < 5; run += 1) {
      expect((await shop.status()).protection.state).toBe('starting');
      await expect(after(15 * MINUTE, 'scheduleMetaSync')).rejects.toThrow('error 2/0');
    }
    expect((await shop.status()).protection).toMatchObject({ state: 'failed', adSets: { protected: 1, pending: 1 } });
    expect(await retry(shop)).toMatchObject({ state: 'on', adSets: { protected: 2 } });
  });

  test('an ad set from which a person took the audience is protected again on request', async () => {
    const shop = await protect({ adSets: range(3).map(() => makeAdSet()) });
    for (const { targeting } of shop.account.adSets) delete targeting.excluded_custom_audiences;
    await after(15 * MINUTE, 'scheduleMetaSync');
    expect((await shop.status()).protection.state).toBe('unprotected');
    await retry(shop, [shop.account.adSets[1].id]);
    expect(exclusionsOf(shop.account)).toEqual([0, 1, 0]);
    await retry(shop, 'all');
    expect(exclusionsOf(shop.account)).toEqual([1, 1, 1]);
  });

  test.each([false, true])(
    'after a change of pixel (protection on: %s), Retry still takes the old audience out',
    async (enabled) => {
      const shop = await protectWithStuckAdSet();
      const [{ account }, pixel] = [shop, makePixel()];
      const [old] = account.audiences;
      account.pixels.push(pixel);
      await setProtection(shop, { enabled: false });
      await setProtection(shop, { pixelId: pixel.id, enabled });
      await retry(shop);
      expect([(await listed(shop))[0], account.audiences[0]]).toEqual(['Stuck: refused', old]);

      shop.mend();
      await after(5 * MINUTE);
      expect((await retry(shop)).adSets.refused).toBe(0);
      expect(JSON.stringify([account.adSets, account.audiences])).not.toContain(old.id);
      expect(exclusionsOf(account)).toEqual(enabled ? [1, 1] : [0, 0]);
    },
  );

  test('a disconnection names the ad set that refuses, and ends after Retry', async () => {
    const shop = await protectWithStuckAdSet();
    await disconnect(shop);
    await after(MINUTE);
    expect(await listed(shop)).toEqual(['Stuck: refused']);
    expect(await shop.notices('disconnectHeld')).toMatchObject([{ body: expect.stringContaining('Stuck') }]);

    shop.mend();
    await shop.user.call('retryMetaProtection', { body: shop.query });
    await after(0);
    expect([exclusionsOf(shop.account), shop.account.audiences, await shop.connectionNow()]).toEqual([
      [0, 0],
      [],
      undefined,
    ]);
    expect(await shop.notices('leftBehind')).toEqual([]);
  });

  test('disconnecting anyway, or leaving for another account, tells what stays', async () => {
    const [leaving, moving] = [await protectWithStuckAdSet(), await protectWithStuckAdSet()];
    await disconnect(leaving);
    await disconnect(leaving, true);
    expect(await leaving.connectionNow()).toBeUndefined();

    const other = makeAccount();
    moving.person.accounts.push(other);
    await setProtection(moving, { enabled: false });
    await moving.user.call('chooseAdAccount', {
      params: { id: moving.connection.id },
      body: { externalAccountId: other.id },
    });
    for (const shop of [leaving, moving])
      expect(await shop.notices('leftBehind')).toMatchObject([{ body: expect.stringContaining('Stuck') }]);
  });

  test('a disconnection on which Meta keeps failing says so, and can be forced', async () => {
    const shop = await protectWithStuckAdSet();
    meta.faults.push({ on: /./, answer: { code: 2 } });
    const failing = (work) => work.catch((error) => expect(error.message).toContain('error 2/0'));
    await failing(disconnect(shop));
    for (let run = 0; run < 15; run += 1) await failing(after(MINUTE));
    expect((await shop.status()).protection.state).toBe('failed');
    expect(await shop.notices('disconnectHeld')).toMatchObject([{ body: expect.stringContaining('Stuck') }]);

    await failing(disconnect(shop, true));
    for (let run = 0; run < 3; run += 1) await failing(after(0));
    expect(await shop.connectionNow()).toBeUndefined();
    expect(await shop.notices('leftBehind')).toMatchObject([{ body: expect.stringContaining('Stuck') }]);
  });

  test.each(['deleteDomain', 'deleteMe'])('%s waits for no ad set, and mails what stays', async (name) => {
    const shop = await protectWithStuckAdSet();
    const { user, domain, person } = shop;
    if (name === 'deleteMe') await disconnect(shop);
    await user.call(name, { params: { id: domain.id } });
    await after(0);
    await after(2 * SECOND);
    expect(person.permissions.size).toBe(0);
    expect((await stack.mail.next(user.user.email)).text).toContain('Stuck');
  });
});

describe('events', () => {
  const click = ({ domain }, fbclid, choices) =>
    sendHit(stack.url, domain, { url: `/?utm_source=fb&utm_medium=paid_social&fbclid=${fbclid}`, ...choices });
  const fakeClick = (shop, ip, choices) => click(shop, `IwAR${ip}`, { ip, userAgent: HEADLESS_CHROME, ...choices });
  const sentBy = async ({ account }) => {
    await after(5 * MINUTE, 'scheduleMetaEvents');
    return account.pixels[0].events;
  };

  test('nothing goes to Meta until protection is on', async () => {
    const shop = await connect();
    await fakeClick(shop, '203.0.113.1');
    expect(await sentBy(shop)).toEqual([]);
    await setProtection(shop, { enabled: true });
    expect(await sentBy(shop)).toEqual([]);
  });

  test('fake and blocked visitors are sent once, and honest or forgiven ones never', async () => {
    const shop = await protect();
    const { user, query } = shop;
    const fbp = 'fb.1.1799200000000.1234567890';
    const clickedAt = stack.clock.now().getTime();
    await user.call('createBlock', { body: { ...query, kind: 'range', value: '198.51.100.0/24' } });
    await fakeClick(shop, '203.0.113.1', { fbp });
    await click(shop, 'Blocked', { ip: '198.51.100.7' });
    await click(shop, 'Honest', { ip: '192.0.2.8' });
    await fakeClick(shop, '173.252.107.5');
    await fakeClick(shop, '203.0.113.2');
    const [{ id }] = (await user.call('listBlocks', { query: { ...query, q: '203.0.113.2' } })).items;
    await user.call('deleteBlock', { params: { id } });

    await sentBy(shop);
    const events = await sentBy(shop);
    expect(map(events, 'user_data.client_ip_address').sort()).toEqual(['198.51.100.7', '203.0.113.1']);
    expect(map(events, 'user_data')).toContainEqual({
      client_ip_address: '203.0.113.1',
      client_user_agent: HEADLESS_CHROME,
      fbc: `fb.1.${clickedAt}.IwAR203.0.113.1`,
      fbp,
    });
    expect(JSON.stringify(shop.account.audiences[0].rule)).toContain(`"value":"${events[0].event_name}"`);
    expect((await shop.status()).protection.visitorsSent).toBe(2);
  });

  test('an event that Meta refuses holds up no other', async () => {
    const refuses = ({ user_data }) => user_data.client_ip_address === '203.0.113.3';
    const shop = await protect({ pixels: [makePixel({ refuses })] });
    for (const host of range(1, 7)) await fakeClick(shop, `203.0.113.${host}`);
    expect(await sentBy(shop)).toHaveLength(5);
    expect((await shop.status()).protection).toMatchObject({ state: 'on', visitorsSent: 5 });
  });

  test('events wait while the pixel is closed to us, and the user is told', async () => {
    const shop = await protect();
    await fakeClick(shop, '203.0.113.1');
    meta.faults.push({ on: '/events', answer: { code: 200 }, times: 1 });
    expect(await sentBy(shop)).toHaveLength(0);
    expect((await shop.status()).protection).toMatchObject({ state: 'refused', message: '(#200) Refused' });
    expect(await sentBy(shop)).toHaveLength(1);
    expect((await shop.status()).protection.state).toBe('on');
  });
});
