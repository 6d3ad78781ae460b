import { describe, expect, test } from 'vitest';
import { sendClick, sendHit } from '../../../dev/support/hits';
import { DAY, HOUR, SECOND } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { useStack } from '../support/use-stack';
import { BOUNCE, createSite, READING } from './site';

const stack = await useStack();
const user = await stack.addUser();
const newSite = (settings?) => createSite(stack, user, settings);
const timeLeft = ({ expiresAt }) => Date.parse(expiresAt) - stack.clock.now().getTime();

const HOME = '203.0.113.9';
const COMPETITOR = { ip: HOME, device: 'competitor', traits: 'model' };
/** In one of Hetzner's ranges. */
const server = (host) => `95.216.7.${host}`;

test('a block names its reason and its visitor, and ends so many days after the last offence', async () => {
  const site = await newSite({ blockDays: 5 });
  await site.botClick(HOME);
  stack.clock.advance(HOUR);
  await site.botClick(HOME);

  const [[block, ...others], sessions] = [await site.blocks(), await site.sessions()];
  expect(others).toEqual([]);
  expect(block).toMatchObject({ value: HOME, source: 'auto', syncState: 'pending', reason: 'headless' });
  expect(timeLeft(block)).toBe(5 * DAY);
  expect(sessions).toMatchObject([
    { causedBlock: true, underBlock: false, visitorId: block.visitorId },
    { causedBlock: false, underBlock: true },
  ]);
  const { items } = await user.call('listNotifications', { query: {} });
  expect(items).toMatchObject([{ kind: 'blockAdded', targetId: block.visitorId, body: expect.stringContaining(HOME) }]);
});

test('bare hits from one address are blocked in the end', async () => {
  const site = await newSite();
  for (let click = 0; click < 5; click++) await sendClick(stack.url, site.domain);
  expect(await site.blocked()).toEqual([]);
  await sendClick(stack.url, site.domain);
  expect(await site.blocked()).toEqual([HOME]);
});

test('nothing is blocked with auto-block off, on a private address, or inside a manual range', async () => {
  const off = await newSite({ autoBlock: false });
  await off.botClick(HOME);
  expect([await off.blocked(), await off.sessions()]).toMatchObject([[], [{ fake: true, causedBlock: false }]]);

  const site = await newSite();
  await user.call('createBlock', { body: { ...site.query, kind: 'range', value: '203.0.113.128/25' } });
  await site.botClick('203.0.113.255');
  stack.clock.advance(SECOND);
  await site.botClick('10.1.2.3');
  expect(await site.blocks()).toMatchObject([{ source: 'manual', expiresAt: null }]);
  expect(await site.sessions()).toMatchObject([{ underBlock: true }, { fake: true }]);
});

describe('merging', () => {
  test.each([
    ['a data-centre /24', [server(1), server(2), server(3)], ['95.216.7.0/24']],
    ['an IPv6 /64', ['2001:db8:1:2::1', '2001:db8:1:2::2'], ['2001:db8:1:2::/64']],
    ['no home IPv4 range', ['73.1.2.3', '73.1.2.4'], ['73.1.2.3', '73.1.2.4']],
  ])('%s', async (_name, addresses, blocked) => {
    const [inTurn, atOnce] = [await newSite(), await newSite()];
    for (const ip of addresses) await inTurn.botClick(ip);
    await Promise.all(addresses.map((ip) => atOnce.botClick(ip)));
    expect([await inTurn.blocked(), await atOnce.blocked()]).toEqual([blocked, blocked]);
  });

  test('never swallows an allowed address', async () => {
    const site = await newSite();
    await user.call('createAllowlistEntry', { body: { ...site.query, kind: 'ip', value: server(3) } });
    for (const host of [1, 2, 3]) await site.botClick(server(host));
    expect(await site.blocked()).toEqual([server(1), server(2)]);
  });
});

describe('a click that clears itself before its visit ends', () => {
  test('takes its block with it', async () => {
    const site = await newSite();
    for (let click = 0; click < 2; click++) await site.click(COMPETITOR);
    await site.change({ fraudThreshold: 60 });
    const end = await site.open(COMPETITOR);
    expect(await site.blocked()).toEqual([HOME]);
    await end({ ...READING, converted: true });
    expect(await site.blocked()).toEqual([]);
    expect((await site.sessions())[2]).toMatchObject({ fake: false, causedBlock: false });
  });

  test("leaves another click's block as it was, also after a merge", async () => {
    const site = await newSite({ fraudThreshold: 50 });
    await site.botClick(server(1));
    const [before] = await site.blocks();
    const end = await site.open({ ip: server(2), device: 'colleague', traits: 'model' });
    expect(await site.blocked()).toEqual(['95.216.7.0/24']);
    await end(READING);
    expect(await site.blocked()).toEqual([server(1)]);
    expect(await site.blocks()).toContainEqual(
      expect.objectContaining({ value: server(1), expiresAt: before.expiresAt }),
    );
  });
});

test('a block that began short in doubt gets its full time when the visit removes the doubt', async () => {
  const site = await newSite();
  const inPrivateWindow = (window) => ({ ...COMPETITOR, device: `window ${window}` });
  for (const window of [1, 2]) await site.click(inPrivateWindow(window));
  const end = await site.open(inPrivateWindow(3));
  expect(timeLeft((await site.blocks())[0])).toBe(HOUR);
  await end({ seconds: 20, interactions: 0 });
  expect(timeLeft((await site.blocks())[0])).toBe(30 * DAY);
});

test('a block is cut short when other people turn up behind its address', async () => {
  const site = await newSite();
  await site.botClick(HOME);
  for (const person of ['a', 'b', 'c']) {
    expect(timeLeft((await site.blocks())[0])).toBe(30 * DAY);
    const who = { ip: HOME, device: person, traits: person };
    const view = await sendHit(stack.url, site.domain, who);
    await sendHit(stack.url, site.domain, { ...who, ...READING, type: 'engagement', view });
  }
  expect(timeLeft((await site.blocks())[0])).toBe(HOUR);
});

test('unblocking forgives the evidence, and only new offences bring the block back', async () => {
  const site = await newSite();
  for (let click = 0; click < 4; click++) await site.click(COMPETITOR);
  await user.call('deleteBlock', { params: { id: (await site.blocks())[0].id } });
  await site.click(COMPETITOR, BOUNCE);
  expect(await site.blocked()).toEqual([]);
  await site.botClick(HOME);
  expect(await site.blocks()).toMatchObject([{ value: HOME, syncState: 'pending' }]);
});

test('a blocked device adds no click but gets its address blocked, and an allowed one is never fake', async () => {
  const site = await newSite();
  for (const device of ['blocked', 'allowed'])
    await site.click({ ip: '198.51.100.1', device, traits: 'model' }, READING);
  const [blocked, allowed] = (await site.sessions()).map((session) => session.deviceFingerprint);
  await user.call('createBlock', { body: { ...site.query, kind: 'device', value: blocked } });
  await user.call('createAllowlistEntry', { body: { ...site.query, kind: 'device', value: allowed } });
  for (const device of ['blocked', 'allowed']) {
    stack.clock.advance(SECOND);
    await site.botClick(HOME, { device, traits: 'model' });
  }
  expect((await site.blocked()).sort()).toEqual([blocked, HOME].sort());
  expect((await site.sessions()).slice(2)).toMatchObject([
    { denied: true, adClick: false, fake: true },
    { adClick: true, riskScore: 0 },
  ]);
});

test('old clicks and offences are forgotten, and recent ones kept', async () => {
  const site = await newSite();
  const count = async (table) =>
    (await select(stack.deps.db, `select from ${table} where domain_id = $domainId`, site.query)).length;
  await site.botClick(HOME);
  stack.clock.advance(125 * DAY);
  await site.botClick('198.51.100.1');
  expect([await count('click_histories'), await count('block_periods')]).toEqual([3, 2]);
  await stack.runJob('expireHistory');
  await stack.runDueJobs();
  expect([await count('click_histories'), await count('block_periods')]).toEqual([2, 1]);
});
