import { randomUUID } from 'node:crypto';
import { addDays } from '@clickweir/contract';
import { range } from 'lodash-es';
import { beforeEach } from 'vitest';
import { sendFakeClick } from '../../../dev/support/hits';
import { DAY, MINUTE } from '../../src/core/clock';
import { useGoogleStack } from '../google/support';

export const FIRST_DAY = '2027-03-10';
export const dollars = (amount: number) => Math.round(amount * 1e6);

const CPCS = { 1: 10, 2: 0.1 };

/** Each day, campaign 1 has 10 clicks at $10 and campaign 2 has 10 at $0.10. */
export const pricedAccount = () => ({
  campaigns: [
    { id: '1', name: 'Dear' },
    { id: '2', name: 'Cheap' },
  ],
  campaignDays: range(-20, 20).flatMap((day) =>
    Object.entries(CPCS).map(([campaignId, cpc]) => ({
      campaignId,
      date: addDays(FIRST_DAY, day),
      clicks: 10,
      costMicros: dollars(10 * cpc),
    })),
  ),
});

/** An installation whose tests each begin at 3 PM on the first day. */
export async function useMoneyStack() {
  const stack = await useGoogleStack();
  beforeEach(() => stack.clock.set(`${FIRST_DAY}T15:00:00Z`));

  async function openSite(given = {}) {
    const site = await stack.addConnectedSite({
      user: await stack.addUser(),
      account: stack.google.addAccount(pricedAccount()),
      ...given,
    });
    const { user, domain, domainId } = site;

    /** Gives the last click's id. No job runs, so a block that they cause is not yet on Google's list. */
    async function fakeClicks(count: number, ip: string, { campaignId = '1', ...choices } = {}) {
      let gclid = '';
      for (let sent = 0; sent < count; sent++) {
        stack.clock.advance(MINUTE);
        gclid = randomUUID();
        await sendFakeClick(stack.url, domain, {
          ip,
          url: `/?gclid=${gclid}&gad_campaignid=${campaignId}`,
          ...choices,
        });
      }
      return gclid;
    }

    return {
      ...site,
      fakeClicks,
      passDays: (days: number) => site.refresh(days * DAY),
      read: (route, range = '30d', more = {}) => user.call(route, { query: { domainId, range, ...more } }),
      change: (body) => user.call('updateDomain', { params: { id: domainId }, body }),
    };
  }
  return { ...stack, openSite };
}
