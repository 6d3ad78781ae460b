import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { automatedReport } from '../../../dev/support/browser-reports';
import { CHROME } from '../../../dev/support/hits';
import { DAY, MINUTE, shift } from '../../src/core/clock';
import { ingest } from '../../src/protection/collect/ingest';
import { conversions } from '../../src/protection/traffic/conversions';
import { useStack } from '../support/use-stack';
import { addSite } from './site';

const stack = await useStack();
const user = await stack.addUser();

const BARE = { ip: '203.0.113.9' };
const DRIVEN = { ...BARE, device: 'driven', traits: 'linux', browser: automatedReport(CHROME) };

test.each([
  ['?gclid=A', [BARE, DRIVEN]],
  ['?gclid=A', [DRIVEN, BARE]],
  ['?gbraid=A', [BARE, DRIVEN]],
  ['?gbraid=A', [DRIVEN, BARE]],
  [
    '?gclid=A',
    [
      { ...DRIVEN, browser: undefined },
      { ...DRIVEN, ip: '198.51.100.7' },
    ],
  ],
])('the evidence of one click on %s merges, in any order (%#)', async (query, hits) => {
  const site = await addSite(stack, user);
  for (const hit of hits) await site.send({ ...hit, url: `/${query}` });
  expect(await site.sessions()).toMatchObject([{ adClick: true, fake: true, pageViews: 1 }]);
  expect(await site.blocks()).toMatchObject([{ value: BARE.ip }]);
});

test("a stranger who opens a click's link adds nothing to that click", async () => {
  const site = await addSite(stack, user);
  await site.send({ ...BARE, url: '/?gclid=A' });
  await site.send({ ...DRIVEN, ip: '198.51.100.7', url: '/?gclid=A' });
  expect(await site.clicks()).toMatchObject([{ ip: BARE.ip, riskScore: 0 }]);
  expect(await site.blocks()).toEqual([]);
});

test("a colleague who leaves a click's link open is a visitor of their own, and adds no points to it", async () => {
  const site = await addSite(stack, user);
  const atWork = { ip: '3.80.0.10', url: '/?gclid=A' };
  await site.send({ ...atWork, device: 'buyer' });
  const [click] = await site.clicks();
  const view = await site.send({ ...atWork, device: 'colleague' });
  await site.send({ ...atWork, device: 'colleague', type: 'engagement', view, seconds: 30, interactions: 0 });
  expect(await site.clicks()).toEqual([click]);
  expect(await site.visitors()).toHaveLength(2);
  expect(await site.blocks()).toEqual([]);
});

test("a click that began before consent does not swallow another device's click on the same link", async () => {
  const site = await addSite(stack, user);
  const url = '/?gbraid=shared';
  await site.send({ url, type: 'engagement', device: 'first', view: await site.send({ url }) });
  for (const device of ['first', 'second']) await site.send({ url, device });
  expect(await site.clicks()).toHaveLength(2);
});

test('a click keeps its shared ids and its ad group, and each conversion is one record', async () => {
  const site = await addSite(stack, user);
  await site.send({ url: '/?gbraid=G&wbraid=W&gad_campaignid=7&adgroupid=8' });
  const [first, second] = [randomUUID(), randomUUID()];
  for (const id of [first, first, second]) await site.send({ id, type: 'conversion' });
  const [click] = await site.clicks();
  expect(click).toMatchObject({ gbraid: 'G', wbraid: 'W', campaignId: '7', adGroupId: '8' });
  expect(await conversions(stack.deps.db).count({ where: { domainId: site.domain.id, sessionId: click.id } })).toBe(2);
});

test('an old record is judged without the clicks and blocks that came after it', async () => {
  const site = await addSite(stack, user);
  for (let clicks = 0; clicks < 6; clicks += 1) {
    stack.clock.advance(MINUTE);
    await site.fakeClick(BARE);
  }
  const origin = `https://${site.domain.hostname}`;
  const hit = { site: site.domain.siteKey, id: randomUUID(), type: 'view' as const, url: `${origin}/?gclid=old` };
  await ingest(stack.deps, [{ ...BARE, hit, headers: { origin }, at: shift(stack.clock.now(), -DAY) }]);
  expect((await site.clicks())[0]).toMatchObject({ gclid: 'old', riskScore: 0, underBlock: false });
});
