import { addDays, BREAKDOWN_SORTS, dayOf, percentage, type BreakdownRow } from '@clickweir/contract';
import fc from 'fast-check';
import { chunk, filter, groupBy, map, orderBy, sortBy, sumBy } from 'lodash-es';
import { expect, it } from 'vitest';
import { DAY, shift } from '../../src/core/clock';
import { flushTotals } from '../../src/protection/rollups/flush';
import { readList, type ListPosition, type ListRequest } from '../../src/protection/rollups/lists';
import { listValues } from '../../src/protection/rollups/model';
import { findAccountScope, readCampaignSums } from '../../src/reporting/figures/account-figures';
import { readSeries } from '../../src/reporting/figures/series';
import { useStack } from '../support/use-stack';
import { addSessions, changeSessions, session } from './store-sessions';

const [TODAY, timeZone] = ['2027-03-31', 'Europe/Lisbon'];
const stack = await useStack({ now: `${TODAY}T22:59:59Z` });
const { deps, clock } = stack;
const { id: domainId } = await (await stack.addUser()).addDomain({ timeZone });

// The clocks changed 3, 157 and 367 days ago.
const busyDay = fc.constantFrom(0, 1, 3, 31, 33, 34, 90, 157, 367, 400);
const visit = fc.record({
  day: busyDay,
  ms: fc.nat(DAY),
  path: fc.nat(300),
  adClick: fc.boolean(),
  fake: fc.boolean(),
});
const sessions = fc
  .sample(fc.noBias(visit), 900)
  .map(({ day, ms, path, ...facts }) =>
    session(domainId, shift(clock.now(), -day * DAY - ms), { ...facts, landingPath: `/${path}` }),
  );
for (const batch of chunk(sessions, 450)) {
  await addSessions(deps, batch);
  await flushTotals(deps, domainId);
  await stack.runJob('pruneTotals');
}

async function readAllPages(list: Omit<ListRequest, 'limit'>, after?: ListPosition): Promise<BreakdownRow[]> {
  const page = await readList(deps, { ...list, after, limit: 100 });
  return page.length === 0 ? [] : [...map(page, 'row'), ...(await readAllPages(list, page.at(-1)!.position))];
}

const anyDay = fc.oneof(busyDay, fc.nat(410)).map((ago) => addDays(TODAY, -ago));
const anySpan = fc
  .array(anyDay, { minLength: 1, maxLength: 2 })
  .map((ends) => ({ from: ends.sort()[0]!, to: ends.at(-1)! }));
const anyList = fc.record({
  span: anySpan,
  having: fc.constantFrom('visits', 'adClicks', 'fakeClicks'),
  sort: fc.constantFrom(...BREAKDOWN_SORTS),
  descending: fc.boolean(),
});

it('lists, charts and campaigns equal a recount of the sessions, over any dates', () =>
  fc.assert(
    fc.asyncProperty(anyList, async (list) => {
      const { span, having, sort, descending } = list;
      const inSpan = sessions.filter(({ startedAt }) => {
        const day = dayOf(startedAt, timeZone);
        return day >= span.from && day <= span.to;
      });
      const recount = map(groupBy(inSpan, 'landingPath'), (group, value) => {
        const [adClicks, fakeClicks] = [
          filter(group, 'adClick').length,
          filter(group, { adClick: true, fake: true }).length,
        ];
        return { value, visits: group.length, adClicks, fakeClicks, fraudRate: percentage(fakeClicks, adClicks) };
      });

      const rows = await readAllPages({ ...list, domainId, dimension: 'page' });
      expect(sortBy(rows, 'value')).toEqual(sortBy(filter(recount, having), 'value'));
      const keys = rows.map((row) => row[sort] ?? 0);
      expect(keys).toEqual(orderBy(keys, [], descending ? 'desc' : 'asc'));

      const { points } = await readSeries(deps, domainId, { ...span, timeZone });
      expect(sumBy(points, 'visits')).toBe(inSpan.length);
      const campaigns = await readCampaignSums(deps, await findAccountScope(deps, domainId, 'google'), span);
      expect(sumBy(campaigns, 'fakeClicks')).toBe(sumBy(recount, 'fakeClicks'));
    }),
    { numRuns: 40 },
  ));

it('a value is deleted with its last session', async () => {
  const landingPath = '/orders/ana-silva';
  const added = [0, 200].map((days) => session(domainId, shift(clock.now(), -days * DAY), { landingPath }));
  await addSessions(deps, added);
  for (const before of added) {
    await flushTotals(deps, domainId);
    expect(await listValues(deps.db).count({ where: { value: landingPath } })).toBe(1);
    await changeSessions(deps, [{ before, after: null }]);
  }
  await flushTotals(deps, domainId);
  expect(await listValues(deps.db).count({ where: { value: landingPath } })).toBe(0);
});

it('a long list is pruned and read by name without reaching the time limit of a statement', async () => {
  await deps.db.query(`
    insert into list_values (domain_id, dimension, value, value_id)
    select '${domainId}', 'referrer', 'site-' || id, id from generate_series(128, 50000) id;
    insert into running_totals (domain_id, dimension, chunk, day, visits, ad_clicks, fake_clicks)
    select '${domainId}', 'referrer', chunk, '${TODAY}', array_fill(1, '{128}'), '{}', '{}' from generate_series(1, 389) chunk`);
  await stack.runJob('pruneTotals');

  const order = { having: 'visits', sort: 'value', descending: false, limit: 5000 } as const;
  const span = { from: '2020-01-01', to: TODAY };
  const rows = await readList(deps, { domainId, dimension: 'referrer', span, ...order });
  expect(rows).toHaveLength(5000);
  expect(await listValues(deps.db).count({ where: { dimension: 'referrer' } })).toBe(389 * 128 + 1);
});
