import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { HOUR, shift } from '../../server/src/core/clock';
import { useMoneyStack } from '../../server/test/savings/site';
import { simulateVisits } from '../traffic';
import { sendVisits } from './trickle';

const stack = await useMoneyStack();

test("the demo's live traffic neither sends nor bills a Google click from an excluded address", async () => {
  const site = await stack.openSite();
  const from = new Date('2020-01-01T15:00Z');
  const hour = { hostname: site.domain.hostname, seed: 1, from, to: shift(from, HOUR), visitsPerDay: 500 };
  const [shown, hidden] = simulateVisits(hour).filter(({ ad }) => ad?.campaign.platform === 'google');
  await site.block(hidden.ip);
  await stack.wait();

  await sendVisits(stack.url, site, [shown, hidden]);
  expect(map((await site.read('listClicks')).items, 'ip')).toEqual([shown.ip]);
  expect(map(site.account.clicks, 'gclid')).toEqual([shown.ad.clickId]);
});
