/** Every address here is a loopback listener of this file's, so that even a broken guard would reach nothing else. */
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { listen } from '../../../dev/support/listen';
import { createWebhookClient } from '../../src/reporting/webhooks/client';
import { useStack } from '../support/use-stack';
import { addEndpoint } from './support';

const stack = await useStack({ settings: { WEBHOOK_ALLOWED_NETWORKS: '' } });
const { receiver } = stack;
const user = await stack.addUser();
const { id: domainId } = await user.addDomain();

const reached = [];
const inner = await listen((request, response) => response.end(String(reached.push(request.url))));
afterAll(() => inner.stop());
afterEach(() => {
  vi.unstubAllEnvs();
  expect(reached).toEqual([]);
});

receiver.names.set('inner.example', ['127.0.0.1']).set('mapped.example', ['::ffff:127.0.0.1']);
const clientWith = (allowed, resolve = receiver.resolve) =>
  createWebhookClient(
    { ...stack.deps.settings, WEBHOOK_ALLOWED_NETWORKS: allowed, WEBHOOK_TIMEOUT_SECONDS: 2 },
    resolve,
  );
const refusalOf = async (url) =>
  (await user.refusal('createWebhookEndpoint', { body: { url, events: ['block.added'], domainIds: null } })).errors;

it.each([
  '127.0.0.1',
  '127.1',
  '2130706433',
  '0x7f.0.0.1',
  '0177.0.0.1',
  '127.0.0.1.',
  '%31%32%37.0.0.1',
  '①②⑦.0.0.1',
  '[::ffff:127.0.0.1]',
  '[0:0:0:0:0:FFFF:7f00:1]',
  'public.example@127.0.0.1',
  'inner.example',
  'mapped.example',
])('refuses %s when it is saved, and when it is sent to', async (host) => {
  for (const scheme of ['http', 'https']) {
    const url = `${scheme}://${host}:${inner.port}/`;
    expect(await refusalOf(url)).toEqual([{ field: 'url', code: 'private_address' }]);
    expect(await clientWith('').post(url, {}, '{}')).toMatchObject({ failure: 'private_address' });
  }
});

it.each(['inner.example/hook', 'ftp://inner.example/', 'https://', 'https://inner.example/a b'])(
  'takes %s for no address',
  async (url) => expect(await refusalOf(url)).toEqual([{ field: 'url', code: 'invalid_url' }]),
);

it('refuses a name that turns private after it was saved', async () => {
  const endpoint = await addEndpoint(stack, user, { origin: `http://turncoat.example:${inner.port}` });
  expect(await endpoint.test()).toMatchObject({ state: 'failed', failure: 'unknown_host' });
  receiver.names.set('turncoat.example', ['127.0.0.1']);
  await user.call('createBlock', { body: { domainId, kind: 'ip', value: '203.0.113.9' } });
  stack.clock.advance(5000);
  await stack.runDueJobs();
  expect((await endpoint.log())[0]).toMatchObject({ type: 'block.added', failure: 'private_address', answer: null });

  const body = { url: inner.url };
  expect(await user.refusal('updateWebhookEndpoint', { params: { id: endpoint.id }, body })).toMatchObject({
    errors: [{ code: 'private_address' }],
  });
});

describe("with the operator's exception", () => {
  it('reaches what it names, and nothing beside it', async () => {
    expect(await clientWith('loopback').post(receiver.url, {}, '{}')).toMatchObject({ status: 204 });
    expect(await clientWith('127.0.0.8/29').post(inner.url, {}, '{}')).toMatchObject({ failure: 'private_address' });
  });

  it('connects to the very answer of DNS that it checked', async () => {
    const resolve = vi.fn(async () => ['127.0.0.1']);
    const outcome = await clientWith('127.0.0.1', resolve).post(`http://once.example:${receiver.port}/`, {}, '{}');
    expect([outcome.status, resolve.mock.calls]).toEqual([204, [['once.example']]]);
  });

  it.each([301, 302, 303, 307, 308])('follows no redirect by %i', async (status) => {
    receiver.answers.set('/moved', (response) => response.redirect(status, inner.url));
    expect(await clientWith('127.0.0.1').post(`${receiver.url}/moved`, {}, '{}')).toMatchObject({ status });
  });

  it('takes no proxy from the environment', async () => {
    for (const name of ['HTTP_PROXY', 'http_proxy', 'HTTPS_PROXY', 'ALL_PROXY']) vi.stubEnv(name, inner.url);
    vi.stubEnv('NO_PROXY', '').stubEnv('no_proxy', '').stubEnv('NODE_USE_ENV_PROXY', '1');
    const url = `http://inner.example:${receiver.port}/`;
    expect(await clientWith('127.0.0.1').post(url, {}, '{}')).toMatchObject({ status: 204 });
    expect(await clientWith('').post(url, {}, '{}')).toMatchObject({ failure: 'private_address' });
  });

  it('reads only the beginning of an endless answer', async () => {
    receiver.answers.set('/endless', (response) => response.status(500).write('\0' + 'x'.repeat(1_000_000)));
    const { status, answer } = await clientWith('127.0.0.1').post(`${receiver.url}/endless`, {}, '{}');
    expect([status, answer]).toEqual([500, 'x'.repeat(1023)]);
  });

  it('gives up on a receiver or a name server that hangs, and on a connection that breaks', async () => {
    receiver.answers.set('/hang', () => undefined).set('/drop', (response) => response.destroy());
    const outcomes = await Promise.all([
      clientWith('127.0.0.1').post(`${receiver.url}/hang`, {}, '{}'),
      clientWith('', () => new Promise(() => undefined)).post(`http://silent.example:${inner.port}/`, {}, '{}'),
      clientWith('127.0.0.1').post(`${receiver.url}/drop`, {}, '{}'),
    ]);
    expect(outcomes.map(({ failure }) => failure)).toEqual(['timeout', 'timeout', 'unreachable']);
  });
});
