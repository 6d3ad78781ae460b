import fc from 'fast-check';
import { Type } from 'typebox';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/support/listen';
import { MINUTE } from '../../src/core/clock';
import { createMetaClient } from '../../src/platforms/meta/client';
import { listAll } from '../../src/platforms/meta/graph/calls';
import { redeemCode } from '../../src/platforms/meta/graph/login';
import { microsOf } from '../../src/platforms/meta/insights';

const EDGE = { path: 'act_1/campaigns', item: Type.Object({ id: Type.String() }) };

/** A client whose server answers with what `answer` gives, or never when that is undefined. */
async function clientOf(answer, { headers = {}, timeout = undefined } = {}) {
  const server = await listen((request, response) => {
    const body = answer(new URL(request.url, server.url));
    if (body !== undefined)
      response.writeHead(200, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  onTestFinished(() => server.stop());
  const settings = { META_APP_ID: '1', META_APP_SECRET: 's', META_GRAPH_URL: server.url, META_GRAPH_VERSION: 'v27.0' };
  return createMetaClient(settings, timeout);
}
const failureOf = async (...given) => listAll((await clientOf(...given)).graph('TOKEN'), EDGE).catch((error) => error);

test.each([
  [190, 463, 'expired'],
  [102, undefined, 'expired'],
  [190, 458, 'revoked'],
  [190, 492, 'denied'],
  [10, undefined, 'denied'],
  [368, undefined, 'temporary'],
  [2635, undefined, 'temporary'],
  [613, 4841018, 'throttled'],
  [80005, undefined, 'throttled'],
  [100, 1487534, 'too_large'],
  [1, 99, 'too_large'],
  [1, undefined, 'temporary'],
  [100, 33, 'gone'],
  [2663, undefined, 'terms'],
  [100, 1885502, 'refused'],
])('error %s/%s is %s whatever the HTTP status, and quotes no token', async (code, error_subcode, kind) => {
  const failure = await failureOf(() => ({
    error: { code, error_subcode, type: 'OAuthException', message: 'Bad TOKEN' },
  }));
  expect(failure).toMatchObject({ kind, words: 'Bad …' });
  expect(failure.stack).not.toContain('TOKEN');
});

test('silence, nonsense and endless paging are temporary failures', async () => {
  const circle = { data: [], paging: { next: 'more', cursors: { after: 'same' } } };
  expect((await failureOf(() => undefined, { timeout: 20 })).kind).toBe('temporary');
  for (const body of ['', '<html>', 'null', { data: {} }, { data: [{}] }, { error: 'no' }, circle])
    expect((await failureOf(() => body)).kind).toBe('temporary');
});

test('paging passes an empty page, ends without `next`, and keeps long numeric ids', async () => {
  const client = await clientOf(({ searchParams }) =>
    searchParams.has('after')
      ? '{"data":[{"id":12345678901234567}],"paging":{"cursors":{"after":"b"}}}'
      : { data: [], paging: { next: 'more', cursors: { after: 'a' } } },
  );
  expect(await listAll(client.graph('TOKEN'), EDGE)).toEqual([{ id: '12345678901234567' }]);
});

test.each([
  [{ 'X-Ad-Account-Usage': '{"acc_id_util_pct":97.5,"reset_time_duration":120}' }, { percent: 97.5, rest: 2 * MINUTE }],
  [
    { 'X-Business-Use-Case-Usage': '{"1":[{"total_time":99,"estimated_time_to_regain_access":0}]}' },
    { percent: 99, rest: 5 * MINUTE },
  ],
  [
    { 'X-Ad-Account-Usage': '{"acc_id_util_pct":9,"reset_time_duration":120}', 'X-Business-Use-Case-Usage': '[' },
    { percent: 9, rest: 0 },
  ],
  [{ 'X-Page-Usage': '{"call_count":12,"total_cputime":61}' }, { percent: 61, rest: 0 }],
])('usage headers %j are read as %j', async (headers, usage) => {
  const onUsage = vi.fn();
  await listAll((await clientOf(() => ({ data: [] }), { headers })).graph('TOKEN', onUsage), EDGE);
  expect(onUsage.mock.calls).toEqual([[usage]]);
});

test('a token without an end is taken as one, also when the app token is refused', async () => {
  const answers = {
    access_token: { access_token: 'T' },
    debug_token: { error: { code: 15 } },
    me: { id: 7 },
    permissions: { data: [] },
  };
  const client = await clientOf(({ pathname }) => answers[pathname.split('/').at(-1)]);
  const grant = await redeemCode(client, 'code', 'https://clickweir.example/', new Date());
  expect(grant).toMatchObject({ providerUserId: '7', tokenExpiresAt: null });
});

test('spend becomes exact micros, however many decimals it has', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.nat(99), (whole, cents) => {
      const written = `${whole}.${String(cents).padStart(2, '0')}`;
      for (const spend of [written, `${written}000001`, written.replace(/\.?0{1,2}$/, '')])
        expect(microsOf(spend)).toBe(whole * 1_000_000 + cents * 10_000);
    }),
  );
});
