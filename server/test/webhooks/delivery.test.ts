import { MAX_WEBHOOK_ENDPOINTS } from '@clickweir/contract';
import { map, range, uniq } from 'lodash-es';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { addMember } from '../../../dev/support/team';
import { notify } from '../../src/accounts/notifications/notify';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/core/clock';
import { createSecrets } from '../../src/core/secrets';
import { resealTokens } from '../../src/reporting/operations/rotate-key';
import { useGoogleStack } from '../google/support';
import { tablesHolding } from '../support/tables';
import { useLiveStack } from '../support/use-stack';
import { addEndpoint } from './support';

const stack = await useGoogleStack();
const live = await useLiveStack({ settings: { WEBHOOK_TIMEOUT_SECONDS: '30' } });
const { wait } = stack;

async function watchedSite() {
  const site = await stack.addSite(await stack.addUser());
  return { ...site, endpoint: await addEndpoint(stack, site.user) };
}

describe('on the real clock', () => {
  const verify = (secret, { body, headers }) => new Webhook(secret).verify(body, headers);

  it('signs with a secret that is stored encrypted, survives a rotation of the key, and can be renewed', async () => {
    const user = await live.addUser();
    const endpoint = await addEndpoint(live, user);
    expect(await tablesHolding(live.deps.db, [endpoint.secret.slice(6), endpoint.path])).toEqual([]);
    expect(JSON.stringify(await user.call('listWebhookEndpoints'))).not.toContain('whsec_');

    const newKey = 'k'.repeat(32);
    live.deps.secrets = createSecrets(newKey);
    expect(await endpoint.test()).toMatchObject({ state: 'failed', failure: 'key_changed' });
    await resealTokens({ ...live.deps, secrets: createSecrets(newKey, live.environment.SECRET_KEY) });
    expect(await endpoint.test()).toMatchObject({ state: 'delivered', status: 204 });
    const [request] = endpoint.requests();
    expect(verify(endpoint.secret, request)).toMatchObject({ type: 'webhook.test' });
    expect(() => verify(endpoint.secret, { ...request, body: `${request.body} ` })).toThrow('No matching signature');

    const { secret } = await user.call('renewWebhookSecret', { params: { id: endpoint.id } });
    await endpoint.test();
    expect(verify(secret, endpoint.requests()[1])).toMatchObject({ type: 'webhook.test' });
    expect(() => verify(endpoint.secret, endpoint.requests()[1])).toThrow('No matching signature');
  });

  it('lets a hanging receiver hold up neither a block nor another receiver', async () => {
    const user = await live.addUser();
    const { id: domainId } = await user.addDomain();
    await connectGoogle(user, live.google, domainId);
    const hanging = await addEndpoint(live, user);
    const held = [];
    live.receiver.answers.set(hanging.path, (response) => held.push(response));
    const raiseAlert = (count) => notify(live.deps, { domainId, targetId: domainId, kind: 'leftBehind', count });
    // More messages than the queue has workers.
    for (const count of range(40)) await raiseAlert(count);
    await expect.poll(() => held).toHaveLength(1);

    const healthy = await addEndpoint(live, user);
    for (const count of range(40, 43)) await raiseAlert(count);
    await user.call('createBlock', { body: { domainId, kind: 'ip', value: '203.0.113.9' } });

    await expect.poll(() => healthy.received('alert.raised').length).toBe(3);
    const states = async () => map((await user.call('listBlocks', { query: { domainId } })).items, 'syncState');
    await expect.poll(states).toEqual(['synced']);
    expect(held).toHaveLength(1);
    await hanging.change({ enabled: false });
    held[0].end();
  });
});

it('retries the same message under the same id, with growing pauses, and heeds Retry-After', async () => {
  const { block, endpoint } = await watchedSite();
  endpoint.answer(503, 'Down for repairs');
  await block('203.0.113.9');
  const sentAfter = async (pause) => wait(pause).then(() => endpoint.requests().length);
  expect([await sentAfter(5 * SECOND), await sentAfter(4 * SECOND), await sentAfter(SECOND)]).toEqual([1, 1, 2]);
  expect(await endpoint.log()).toMatchObject([{ state: 'pending', status: 503, answer: 'Down for repairs' }]);
  expect((await endpoint.read()).failingSince).not.toBeNull();

  endpoint.answer(429, '', { 'Retry-After': '3600' });
  expect([await sentAfter(29 * SECOND), await sentAfter(SECOND), await sentAfter(59 * MINUTE)]).toEqual([2, 3, 3]);
  endpoint.answer(200);
  expect([await sentAfter(MINUTE), await sentAfter(DAY)]).toEqual([4, 4]);
  const [delivery] = await endpoint.log();
  expect(delivery).toMatchObject({ state: 'delivered', attempts: 4, answer: null, nextAttemptAt: null });
  expect(uniq(map(endpoint.requests(), 'headers.webhook-id'))).toEqual([delivery.id]);
  expect(uniq(map(endpoint.requests(), 'body'))).toHaveLength(1);
  expect((await endpoint.read()).failingSince).toBeNull();
});

it.each([
  [410, 'gone', 'webhookGone', 1],
  [500, 'failing', 'webhookFailing', 11],
])('switches an endpoint off that answers %i, and tells its owner alone', async (status, reason, kind, attempts) => {
  const { user, block, notices, endpoint } = await watchedSite();
  const manager = await addMember(user, await stack.addUser());
  endpoint.answer(status);
  await block('203.0.113.9');
  for (const pause of Array(12).fill(DAY)) {
    const { nextAttemptAt } = (await endpoint.log())[0];
    await wait(nextAttemptAt ? Date.parse(nextAttemptAt) - stack.clock.now() : pause);
  }
  await block('203.0.113.10');
  await wait();
  expect(await endpoint.read()).toMatchObject({ enabled: false, disabledReason: reason });
  expect(await endpoint.log()).toMatchObject([{ state: 'failed', attempts }]);
  expect(await notices(kind)).toMatchObject([{ targetId: endpoint.id }]);
  expect((await manager.call('listNotifications')).items).toEqual([]);
  expect(stack.mail.mails.filter(({ to }) => to === user.user.email).at(-1).subject).toMatch(
    /webhook was switched off/,
  );

  const params = { id: (await endpoint.log())[0].id };
  expect(await user.refusal('resendWebhookDelivery', { params })).toMatchObject({ code: 'webhook_off' });
  expect(await manager.refusal('resendWebhookDelivery', { params })).toMatchObject({ status: 404 });
  endpoint.answer(200);
  expect(await endpoint.change({ enabled: true })).toMatchObject({ disabledReason: null, failingSince: null });
  await user.call('resendWebhookDelivery', { params });
  await wait(0);
  const { headers, body } = endpoint.requests().at(-1);
  expect(await user.call('getWebhookDelivery', { params })).toMatchObject({
    state: 'delivered',
    id: headers['webhook-id'],
    body,
  });
});

it('gives up one refused message without switching off an endpoint that takes the others', async () => {
  const { block, endpoint } = await watchedSite();
  const refuseOne = (response) => response.sendStatus(response.req.body.includes('203.0.113.9') ? 400 : 200);
  stack.receiver.answers.set(endpoint.path, refuseOne);
  await block('203.0.113.9');
  await wait();
  for (const n of range(20)) {
    await block(`73.0.${n}.1`);
    await wait(12 * HOUR);
  }
  expect(map(await endpoint.log(), 'state').sort()).toEqual([...Array(20).fill('delivered'), 'failed']);
  expect(await endpoint.read()).toMatchObject({ enabled: true });
});

it('no longer calls an endpoint failing once a test has arrived', async () => {
  const { block, endpoint } = await watchedSite();
  endpoint.answer(500);
  await block('203.0.113.9');
  await wait();
  endpoint.answer(200);
  expect((await endpoint.read()).failingSince).not.toBeNull();
  await endpoint.test();
  expect((await endpoint.read()).failingSince).toBeNull();
});

it("shows in a domain's activity by its host alone", async () => {
  const { user, domainId, endpoint } = await watchedSite();
  for (const events of [['alert.raised'], ['alert.raised']]) await endpoint.change({ events });
  await user.call('deleteWebhookEndpoint', { params: { id: endpoint.id } });
  const { items } = await user.call('listActivity', { query: { domainId } });
  const { host } = new URL(stack.receiver.url);
  const actions = items.filter(({ target }) => target === host).map(({ action }) => action);
  expect(actions).toEqual(['webhook.deleted', 'webhook.changed', 'webhook.created']);
});

it('is for owners, up to a limit', async () => {
  const { user, domainId } = await watchedSite();
  const manager = await addMember(user, await stack.addUser());
  await expect(addEndpoint(stack, manager, { domainIds: [domainId] })).rejects.toThrow('role_required');
  await expect(addEndpoint(stack, stack.owner, { domainIds: [domainId] })).rejects.toThrow('not_found');
  const added = await Promise.allSettled(range(MAX_WEBHOOK_ENDPOINTS).map(() => addEndpoint(stack, user)));
  expect(added.flatMap(({ reason }) => reason?.problem.code ?? [])).toEqual(['too_many_webhooks']);
});

it('works through a backlog without waiting for the queue after each message, unless the receiver is failing', async () => {
  const { domainId, endpoint } = await watchedSite();
  async function sentInOneRun() {
    const before = endpoint.requests().length;
    for (const count of range(5)) await notify(stack.deps, { domainId, targetId: domainId, kind: 'leftBehind', count });
    await stack.runJob('deliverWebhook', { endpointId: endpoint.id });
    return endpoint.requests().length - before;
  }
  // The turn must not end because the machine is slow.
  const stopwatch = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  onTestFinished(() => stopwatch.mockRestore());
  expect(await sentInOneRun()).toBe(5);
  endpoint.answer(429);
  expect(await sentInOneRun()).toBe(2);
});
