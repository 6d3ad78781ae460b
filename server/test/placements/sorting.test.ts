import { map, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { flushTotals } from '../../src/protection/rollups/flush';
import { useGoogleStack } from '../google/support';
import { addSessions, session } from '../rollups/store-sessions';
import { placementsOf } from './support';

const { clock, deps, addConnectedSite } = await useGoogleStack();

test('each sort holds across pages, with unknown figures last', async () => {
  clock.set('2027-03-10T15:00:00Z');
  const site = await addConnectedSite();
  const day = { campaignId: '9', date: '2027-03-10', clicks: 1 };
  site.account.placementDays = [
    { ...day, placement: 'b.example', costMicros: 5 },
    { ...day, placement: 'd.example', costMicros: 9_000_000_000 },
  ];
  const clicks = (placement, count, fakes) =>
    times(count, (index) => session(site.domainId, clock.now(), { placement, fake: index < fakes }));
  await addSessions(deps, [...clicks('a.example', 9, 3), ...clicks('b.example', 2, 2), ...clicks('c.example', 5, 1)]);
  await flushTotals(deps, site.domainId);
  await site.refresh();

  async function walk(sort, order) {
    let [initials, cursor] = ['', undefined];
    do {
      const page = await placementsOf(site, { sort, order, cursor, limit: 1 });
      initials += map(page.items, 'value[0]').join('');
      cursor = page.nextCursor;
    } while (cursor);
    return initials;
  }

  expect([await walk('adClicks', 'desc'), await walk('adClicks', 'asc')]).toEqual(['acbd', 'dbca']);
  expect([await walk('fakeClicks', 'desc'), await walk('fakeClicks', 'asc')]).toEqual(['abcd', 'dcba']);
  expect([await walk('fraudRate', 'desc'), await walk('fraudRate', 'asc')]).toEqual(['bacd', 'cabd']);
  expect([await walk('costMicros', 'desc'), await walk('costMicros', 'asc')]).toEqual(['dbac', 'bdac']);
});
