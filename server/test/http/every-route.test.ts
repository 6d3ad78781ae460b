import { Hit, ledgerRoutes, routes } from '@clickweir/contract';
import fc from 'fast-check';
import { mapValues, omit, pick } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { CHROME } from '../../../dev/support/hits';
import { modules } from '../../src/modules';
import { furnishedUser } from '../support/furnished-user';
import { oddText, oddValueFor } from '../support/odd-values';
import { sampleInput } from '../support/sample-input';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const owner = await furnishedUser(stack);
const stranger = await stack.addUser({ plan: 'enterprise' });
const strangersDomain = await stranger.addDomain();

const all = Object.entries(routes);
const guarded = all.filter(([, route]) => route.access !== 'public');
const statusOf = async (client, name, input) => {
  const response = await client.send(name, input);
  await response.arrayBuffer();
  return response.status;
};
const setPlan = (plan) =>
  stack.deps.db.query('update users set plan = $1 where id = $2', { bind: [plan, owner.user.user.id] });

it('implements and describes exactly the routes of the contract', async () => {
  const names = Object.keys(routes).sort();
  expect(modules.flatMap(({ handlers = [] }) => handlers.map(({ name }) => name)).sort()).toEqual(names);
  const { paths } = await (await fetch(`${stack.url}/api/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(names);
});

it('is public only for signing in, and for what providers and mail call', () => {
  const others = all.filter(([, { access, path }]) => access === 'public' && !path.startsWith('/auth/'));
  expect(others.map(([name]) => name).sort()).toEqual([
    'googleCallback',
    'metaCallback',
    'receiveMetaWebhook',
    'resubscribeToReport',
    'showAlertSubscription',
    'showMailedReport',
    'showReportSubscription',
    'showUnsubscribe',
    'unsubscribe',
    'unsubscribeFromAlerts',
    'unsubscribeFromReport',
    'verifyMetaWebhook',
  ]);
});

it('locks everything of Meta after a downgrade', async () => {
  // The ledger lists all of the site's own clicks on any plan, and its `platform` only narrows them.
  const ofMeta = guarded.filter(
    ([name, { path, query }]) => /meta|lead/.test(path) || (query?.properties.platform && !(name in ledgerRoutes)),
  );
  const calls = ofMeta.map(([name, route]) => {
    const input = sampleInput(route, owner.ids);
    return [name, { ...input, query: { ...input.query, platform: 'meta' } }];
  });
  // Disconnecting stays open, so that a downgraded user can still clean up.
  for (const [name, route] of guarded.filter(
    ([name, route]) => route.domainFrom === 'connection' && name !== 'disconnect',
  )) {
    calls.push([name, sampleInput(route, { connections: owner.meta.connection.id })]);
  }
  await setPlan('pro');
  const statuses = {};
  for (const [name, input] of calls) statuses[name] = await statusOf(owner.user, name, input);
  await setPlan('enterprise');
  expect(statuses).toEqual(mapValues(statuses, () => 403));
  expect(statuses).toHaveProperty('listLeads');
});

describe('odd input never gives a 500', () => {
  it('to the collector', async () => {
    const origin = `https://${owner.domain.hostname}`;
    const parameter = fc.constantFrom(
      'gclid',
      'fbclid',
      'gbraid',
      'utm_term',
      'utm_id',
      'utm_source',
      'utm_medium',
      'cw_plc',
    );
    const url = fc
      .tuple(oddText, fc.array(fc.tuple(parameter, oddText), { maxLength: 4 }))
      .map(([path, pairs]) => `${origin}/${path}?${pairs.map((pair) => pair.join('=')).join('&')}`);
    const header = fc.oneof(fc.constant(CHROME), fc.string({ unit: 'grapheme-ascii' }), fc.ipV6(), fc.ipV4Extended());
    const details = oddValueFor({ type: 'object', properties: omit(Hit.properties, 'site', 'id', 'url') });
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty(fc.uuid(), url, details, header, header, async (id, address, hit, userAgent, forwardedFor) => {
        const response = await fetch(`${stack.url}/t`, {
          method: 'POST',
          headers: { Origin: origin, 'User-Agent': userAgent, 'X-Forwarded-For': forwardedFor },
          body: JSON.stringify({ site: owner.domain.siteKey, id, type: 'view', url: address, ...hit }),
        });
        await response.arrayBuffer();
        statuses.add(Math.floor(response.status / 100));
        expect(response.status).toBeLessThan(500);
      }),
      { numRuns: 200 },
    );
    expect(statuses).toEqual(new Set([2, 4]));
  });

  // Deletions come last, so that the other routes still have records to work on.
  const fuzzed = all.filter(([, route]) => route.query || route.body);
  const lateness = ([name, { method }]) => Number(method === 'delete') + Number(name === 'deleteDomain');
  it.each(fuzzed.toSorted((a, b) => lateness(a) - lateness(b)))('to %s', async (name, route) => {
    const valid = sampleInput(route, owner.ids);
    const input = fc.record(
      mapValues(pick(route, ['query', 'body']), (schema, part) => oddValueFor(schema, valid[part])),
    );
    await fc.assert(
      fc.asyncProperty(input, fc.ipV4(), async (odd, caller) => {
        const status = await statusOf(owner.user, name, { ...valid, ...odd, headers: { 'X-Forwarded-For': caller } });
        expect(status).toBeLessThan(500);
      }),
      { numRuns: 20 },
    );
  });

  it.each([
    ['broken JSON', '{"email":', 400],
    ['deep nesting', `{"email":${'['.repeat(7000)}${']'.repeat(7000)}}`, 422],
    ['a body past the limit', JSON.stringify({ email: 'a'.repeat(65 * 1024) }), 413],
  ])('as %s', async (_name, body, status) => {
    for (const path of ['/api/auth/login', '/t']) {
      const response = await fetch(stack.url + path, {
        method: 'POST',
        body,
        headers: { Origin: 'https://shop.example' },
      });
      expect(await response.json()).toMatchObject({ status });
    }
  });

  it.each(all.filter(([, route]) => route.query?.properties.limit))(
    'as an infinite limit to %s',
    async (name, route) => {
      const valid = sampleInput(route, owner.ids);
      for (const limit of ['Infinity', '-Infinity', '1e999', 'NaN']) {
        expect(
          await statusOf(stranger, name, { ...valid, query: { ...valid.query, domainId: strangersDomain.id, limit } }),
        ).toBe(422);
      }
    },
  );

  it('as a path that cannot be decoded', async () => {
    expect((await fetch(`${stack.url}/api/domains/%E7%`)).status).toBe(400);
  });
});
