import { sumBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../src/core/clock';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const { clock } = stack;
const user = await stack.addUser();
const newSite = () => addSite(stack, user);
const driven = { type: 'engagement', browser: { webdriver: true } } as const;

test('a session is scored again as its evidence comes in', async () => {
  const site = await newSite();
  const view = await site.click();
  expect(await site.totals()).toMatchObject({ adClicks: 1, fakeClicks: 0 });

  await site.send({ ...driven, view });
  const [session] = await site.sessions();
  expect(session).toMatchObject({ fake: true, riskScore: sumBy(session!.reasons, 'points') });
  expect(await site.visitors()).toMatchObject([{ riskScore: session!.riskScore, fakeClicks: 1, blocked: true }]);
  expect(await site.totals()).toMatchObject({ adClicks: 1, fakeClicks: 1 });
});

test('a verdict is final once the visit has ended, though its figures still grow', async () => {
  const site = await newSite();
  const view = await site.click();
  clock.advance(31 * MINUTE);
  await site.send({ ...driven, view, seconds: 3 });
  await site.send({ ...driven, view, seconds: 4 });
  expect(await site.sessions()).toMatchObject([{ fake: false, riskScore: 0, durationSec: 4 }]);
  expect(await site.blocks()).toEqual([]);
});

test('a new threshold applies to the very next click, and to no earlier one', async () => {
  const site = await newSite();
  const bounce = { type: 'engagement', seconds: 0, interactions: 0, closing: true } as const;
  const [earlier, later] = [{ ip: '3.80.0.10' }, { ip: '5.9.0.10' }];
  await site.change({ fraudThreshold: 95 });
  const view = await site.click(earlier);
  await site.change({ fraudThreshold: 50 });
  clock.advance(SECOND);
  await site.send({ ...earlier, ...bounce, view });
  await site.send({ ...later, ...bounce, view: await site.click(later) });

  const sessions = await site.sessions();
  expect(sessions).toMatchObject([
    { threshold: 95, fake: false },
    { threshold: 50, fake: true, riskScore: sessions[0]!.riskScore },
  ]);
});

test('switching auto-block applies to the very next click', async () => {
  const site = await newSite();
  await site.fakeClick({ ip: '203.0.113.1' });
  await site.change({ autoBlock: false });
  await site.fakeClick({ ip: '198.51.100.2' });
  await site.change({ autoBlock: true });
  await site.fakeClick({ ip: '192.0.2.3' });
  expect((await site.blocks()).map(({ value }) => value).sort()).toEqual(['192.0.2.3', '203.0.113.1']);
});

test('a deleted domain refuses the very next hit', async () => {
  const site = await newSite();
  await site.send();
  await user.call('deleteDomain', { params: { id: site.domain.id } });
  expect((await site.post()).status).toBe(404);
});

test('a click remembers that it arrived under a block', async () => {
  const site = await newSite();
  await site.fakeClick();
  clock.advance(SECOND);
  await site.fakeClick();
  await user.call('deleteBlock', { params: { id: (await site.blocks())[0]!.id } });
  expect(await site.sessions()).toMatchObject([
    { underBlock: false, causedBlock: true },
    { underBlock: true, causedBlock: false },
  ]);
});

test("a blocked device's clicks are counted apart and still scored, also when it is known only after consent", async () => {
  const site = await newSite();
  const device = { device: 'laptop' };
  await site.send(device);
  const value = (await site.visitors())[0]!.deviceFingerprint;
  await user.call('createBlock', { body: { domainId: site.domain.id, kind: 'device', value } });

  clock.advance(SECOND);
  const addresses = ['198.51.100.7', '198.51.100.8', '2001:db8::9'];
  for (const ip of addresses) await site.fakeClick({ ...device, ip });
  clock.advance(SECOND);
  const away = { ip: '192.0.2.3' };
  await site.send({ ...device, ...away, type: 'engagement', view: await site.click(away) });

  const denied = { denied: true, adClick: false, platform: 'google' };
  const fakes = addresses.map(() => ({ ...denied, fake: true, causedBlock: true }));
  expect(await site.sessions()).toMatchObject([{ denied: false }, ...fakes, { ...denied, fake: false }]);
  expect((await site.blocks()).map((block) => block.value).sort()).toEqual([value, ...addresses].sort());
  expect(await site.totals()).toMatchObject({ adClicks: 0, fakeClicks: 0, deniedClicks: 4 });
});
