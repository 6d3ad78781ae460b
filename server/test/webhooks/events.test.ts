import { WEBHOOK_EVENTS } from '@clickweir/contract';
import { map } from 'lodash-es';
import { describe, expect, it, vi } from 'vitest';
import { connectMeta } from '../../../dev/support/connect-meta';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { addMember } from '../../../dev/support/team';
import { notify } from '../../src/accounts/notifications/notify';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { endpoints } from '../../src/reporting/webhooks/model';
import { addresses, useGoogleStack } from '../google/support';
import { tablesHolding } from '../support/tables';
import { addEndpoint } from './support';

const stack = await useGoogleStack();
const { wait, deps } = stack;
stack.meta.clock = stack.clock;

async function watchedSite({ connected = false, ...given } = {}) {
  const user = await stack.addUser({ plan: 'enterprise' });
  // The domain comes second, as "all domains" must cover later ones.
  const endpoint = await addEndpoint(stack, user);
  const site = await (connected ? stack.addConnectedSite({ user, ...given }) : stack.addSite(user));
  return { ...site, endpoint, query: { domainId: site.domainId } };
}
const itemsOf = (messages) => messages.flatMap(({ data }) => data.items);

it('lists the events in the OpenAPI document', async () => {
  const { webhooks } = await (await fetch(`${stack.url}/api/openapi.json`)).json();
  expect(Object.keys(webhooks)).toEqual([...WEBHOOK_EVENTS, 'webhook.test']);
});

describe('a block', () => {
  it('is called blocked once Google has it, and its end is told too', async () => {
    const { domain, endpoint } = await watchedSite({ connected: true });
    await sendFakeClick(stack.url, domain, { ip: '203.0.113.7' });
    await wait(2000);
    await wait();
    expect(endpoint.received('block.added')).toMatchObject([
      {
        text: `203.0.113.7 was blocked on ${domain.hostname}.`,
        data: { domain: { id: domain.id }, items: [{ source: 'auto', cause: 'offence', syncState: 'synced' }] },
      },
    ]);
    stack.clock.advance(31 * DAY);
    await stack.runJob('expireBlocks');
    await wait();
    expect(itemsOf(endpoint.received('block.removed'))).toMatchObject([{ cause: 'expired', active: false }]);
  });

  it("is not called blocked while no ad account excludes it, in the owner's language", async () => {
    const site = await watchedSite();
    const block = await site.block('203.0.113.8');
    await wait();
    await site.user.call('updateMe', { body: { locale: 'pt-BR' } });
    await site.unblock(block);
    await wait();
    expect(site.endpoint.requests().map(({ body }) => JSON.parse(body).text)).toEqual([
      `203.0.113.8 was put on the block list of ${site.domain.hostname}. Not excluded in Google Ads so far.`,
      `203.0.113.8 saiu da lista de bloqueios de ${site.domain.hostname}.`,
    ]);
  });

  it('that is split or taken back lets a receiver mirror the list', async () => {
    const site = await watchedSite();
    await site.unblock(await site.block('203.0.113.8'));
    await site.block('203.0.113.8');
    await site.block('198.51.100.0/24');
    await site.allow('198.51.100.77');
    await wait();
    const mirror = new Set();
    for (const { value, active } of itemsOf(site.endpoint.requests().map(({ body }) => JSON.parse(body))))
      mirror[active ? 'add' : 'delete'](value);
    expect(mirror).toEqual(new Set(map(await site.blocks(), 'value')));
    expect(mirror.size).toBe(9);
  });

  it('that makes room on a full list is told as rotated', async () => {
    const site = await watchedSite({ connected: true });
    await site.autoBlock(addresses(480));
    await wait(MINUTE);
    await site.autoBlock(addresses(30, 1000));
    await wait(MINUTE);
    await wait(MINUTE);
    const rotated = itemsOf(site.endpoint.received('block.removed'));
    expect(rotated).toHaveLength(510 - (await site.blocks()).length);
    expect(new Set(map(rotated, 'cause'))).toEqual(new Set(['rotated']));
    expect(itemsOf(site.endpoint.received('alert.raised'))).toMatchObject([{ kind: 'blocksRotated' }]);
  });

  it('shares its request with the rest of an import or a flood', async () => {
    const site = await watchedSite();
    // Its address stays the stand-in's. Only the name by which a chat tool is recognised changes.
    const chat = await addEndpoint(stack, site.user);
    await endpoints(deps.db).update({ host: 'hooks.slack.com' }, { where: { id: chat.id } });
    await site.import(addresses(1000));
    for (const ip of addresses(20, 5000)) await sendFakeClick(stack.url, site.domain, { ip });
    await wait();
    expect(map(chat.received('block.added'), 'text')).toEqual([expect.stringContaining('and 1,015 more were put on')]);
    expect(map(site.endpoint.received('block.added'), 'data.items.length')).toEqual([250, 250, 250, 250, 20]);
  });
});

it('sends only the chosen events of the chosen domains, and nothing of a change that is rolled back', async () => {
  const [site, strangers] = [await watchedSite(), await watchedSite()];
  const other = await stack.addSite(site.user);
  const narrow = await addEndpoint(stack, site.user, { events: ['block.removed'], domainIds: [other.domainId] });
  for (const each of [site, other]) await each.unblock(await each.block('203.0.113.8'));
  await other.block('2606:4700:10::/64');
  await expect(other.allow('2606:4700:10::1')).rejects.toThrow('costly_split');
  await wait();
  expect(narrow.requests()).toHaveLength(1);
  expect(itemsOf(narrow.received('block.removed'))).toMatchObject([{ value: '203.0.113.8' }]);
  expect(strangers.endpoint.requests()).toEqual([]);
});

it('retries nothing of a domain or an event that the endpoint has lost since', async () => {
  const site = await watchedSite();
  const other = await stack.addSite(site.user);
  site.endpoint.answer(503);
  for (const each of [site, other]) await each.unblock(await each.block('203.0.113.8'));
  await wait();
  const failed = site.endpoint.requests().length;

  site.endpoint.answer(204);
  await site.endpoint.change({ domainIds: [site.domainId], events: ['block.added'] });
  await wait(HOUR);
  const retried = site.endpoint.requests().slice(failed);
  expect(retried.map(({ body }) => JSON.parse(body))).toMatchObject([
    { type: 'block.added', data: { domain: { id: site.domainId } } },
  ]);
});

it('tells of the blocks that a new domain starts with', async () => {
  const { user, endpoint } = await watchedSite();
  await user.call('addDefaultEntry', { body: { list: 'blocks', value: '203.0.113.8' } });
  const { domainId } = await stack.addSite(user);
  await wait();
  expect(endpoint.received('block.added')).toMatchObject([
    { data: { domain: { id: domainId }, items: [{ value: '203.0.113.8', active: true }] } },
  ]);
});

it('costs the collector no statement for a domain without an endpoint', async () => {
  const site = await watchedSite();
  const asked = async (ip) => {
    const query = vi.spyOn(deps.db, 'query');
    await sendFakeClick(stack.url, site.domain, { ip });
    await sendClick(stack.url, site.domain, { type: 'conversion' });
    const statements = query.mock.calls.filter(([sql]) => /webhook_/.test(JSON.stringify(sql)));
    query.mockRestore();
    return statements.length;
  };
  expect(await asked('203.0.113.7')).toBeGreaterThan(0);
  await site.user.call('deleteWebhookEndpoint', { params: { id: site.endpoint.id } });
  expect(await asked('198.51.100.7')).toBe(0);
});

it("keeps strangers' words inert in `text`, and whole in `data`", async () => {
  const { user, domain, domainId, endpoint } = await watchedSite();
  const name = '<!channel> @everyone [win](https://spam.example/x)';
  const connected = await connectMeta(user, stack.meta, domainId);
  await wait();
  await stack.meta.submitLead(connected, { full_name: name });
  await sendClick(stack.url, domain, { type: 'conversion', conversion: { orderId: 'A-1', lead: { name } } });
  const spike = { day: '2027-03-10', rate: 50, usualRate: 5, drivers: [{ kind: 'campaignId', value: name }] };
  await notify(deps, { domainId, targetId: domainId, kind: 'fraudSpike', ...spike });
  await wait();
  for (const type of ['lead.received', 'conversion.received', 'alert.raised']) {
    const [{ text, data }] = endpoint.received(type);
    expect(text).toContain('＜!channel＞ ＠everyone ［win］(https(:)//spam(.)example/x)');
    expect(JSON.stringify(data)).toContain(name);
  }
});

it('takes a conversion whose text PostgreSQL could not store as it came', async () => {
  const { domain, endpoint } = await watchedSite();
  const odd = 'a\0b\ud800';
  const lead = { name: odd, message: `x${'😀'.repeat(900)}` };
  await sendClick(stack.url, domain, { keyword: odd, type: 'conversion', conversion: { orderId: odd, lead } });
  await sendClick(stack.url, domain, { type: 'conversion' });
  await wait();
  expect(endpoint.received('conversion.received')).toMatchObject([
    { text: `2 new conversions on ${domain.hostname}.` },
  ]);
});

describe('the log', () => {
  const logHolds = async (mark) => (await tablesHolding(deps.db, [mark])).includes('webhook_deliveries');

  it("loses an erased lead, conversion or visitor, with the receiver's echo, and sends them no more", async () => {
    const { user, domain, domainId, query, endpoint } = await watchedSite();
    const connected = await connectMeta(user, stack.meta, domainId);
    await wait();
    stack.receiver.answers.set(endpoint.path, (response) => response.status(400).send(response.req.body));
    await stack.meta.submitLead(connected, { full_name: 'Leadname' });
    const convert = (ip, name) =>
      sendClick(stack.url, domain, { ip, type: 'conversion', conversion: { lead: { name } } });
    await convert('73.1.1.1', 'Buyername');
    await convert('73.2.2.2', 'Visitorname');
    for (const ip of ['73.3.3.3', '73.4.4.4']) await sendFakeClick(stack.url, domain, { ip });
    await wait();

    const find = async (list, mark) =>
      (await user.call(list, { query })).items.find((item) => JSON.stringify(item).includes(mark));
    for (const [route, list, key, mark = key] of [
      ['eraseLead', 'listLeads', 'Leadname'],
      ['eraseConversion', 'listConversions', 'Buyername'],
      ['eraseVisitor', 'listVisitors', '73.2.2.2', 'Visitorname'],
      ['eraseVisitor', 'listVisitors', '73.3.3.3'],
    ]) {
      expect(await logHolds(mark)).toBe(true);
      await user.call(route, { params: { id: (await find(list, key)).id }, ...(route !== 'eraseLead' && { query }) });
      expect(await logHolds(mark), mark).toBe(false);
    }
    const sent = endpoint.requests().length;
    await wait();
    expect(endpoint.requests()).toHaveLength(sent + 1);
    expect(endpoint.received('block.added').at(-1).text).toMatch(/^73\.4\.4\.4 was put/);
  });

  it("loses an erased visitor's device", async () => {
    const { user, domain, query } = await watchedSite();
    await sendClick(stack.url, domain);
    const [{ id, deviceFingerprint }] = (await user.call('listVisitors', { query })).items;
    await user.call('createBlock', { body: { ...query, kind: 'device', value: deviceFingerprint } });
    expect(await logHolds(deviceFingerprint)).toBe(true);
    await user.call('eraseVisitor', { params: { id }, query });
    expect(await logHolds(deviceFingerprint)).toBe(false);
  });

  it('ends after 30 days, or with its domain', async () => {
    const site = await watchedSite();
    await site.block('73.5.5.5');
    await wait(29 * DAY);
    await site.block('73.6.6.6');
    await wait(25 * HOUR);
    await stack.runJob('pruneWebhookLog');
    expect([await logHolds('73.5.5.5'), await logHolds('73.6.6.6')]).toEqual([false, true]);

    await site.block('73.7.7.7');
    await site.user.call('deleteDomain', { params: { id: site.domainId } });
    expect(await site.endpoint.log()).toEqual([]);
    await wait();
    expect([await logHolds('73.6.6.6'), site.endpoint.requests().length]).toEqual([false, 2]);
  });

  it("leaves the former owner at a hand-over, and the new owner's endpoints take over", async () => {
    const site = await watchedSite();
    const heir = await addMember(site.user, await stack.addUser({ plan: 'enterprise' }));
    await heir.addDomain();
    const heirs = await addEndpoint(stack, heir);
    await site.block('73.8.8.8');
    await site.user.call('handOverDomain', { params: { id: site.domainId }, body: { memberId: heir.memberId } });
    await sendFakeClick(stack.url, site.domain, { ip: '73.9.9.9' });
    await wait();
    expect([await site.endpoint.log(), site.endpoint.requests()]).toEqual([[], []]);
    expect(itemsOf(heirs.received('block.added'))).toMatchObject([{ value: '73.9.9.9' }]);
  });
});
