import { addDays, dayOf } from '@clickweir/contract';
import type { Locator, Page } from '@playwright/test';
import type { Metrics } from '../../dev/stand-ins/google/account';
import { connectGoogle } from '../../dev/support/connect-google';
import { sendClick, sendFakeClick, sendHit } from '../../dev/support/hits';
import type { Stack } from '../../dev/support/stack';
import { test as base, expect } from '../support/test';

export { expect };

const CAMPAIGN = { id: '1001', name: 'Locks and keys' };
// A zone in which the day does not end during the run.
const timeZone = new Date().getUTCHours() === 23 ? 'America/Sao_Paulo' : 'UTC';

type Click = Parameters<typeof sendClick>[2];

async function addShop(stack: Stack) {
  const user = await stack.addUser();
  const domain = await user.addDomain({ timeZone });
  const domainId = domain.id;
  await sendHit(stack.url, domain, { ip: '192.0.2.1' });

  /** Connects a Google Ads account with these figures for today, yesterday and so on. */
  async function connect(...days: Metrics[]) {
    const dateOf = (age: number) => addDays(dayOf(new Date(), timeZone), -age);
    const campaignDays = days.map((metrics, age) => ({ campaignId: CAMPAIGN.id, date: dateOf(age), ...metrics }));
    const account = stack.google.addAccount({ timeZone, campaigns: [CAMPAIGN], campaignDays });
    const google = await connectGoogle(user, stack.google, domainId, { account });
    const lastSync = async () => (await user.call('listConnections', { query: { domainId } })).items[0].lastSyncAt;
    await expect.poll(lastSync).not.toBeNull();
    return google;
  }

  return {
    user,
    domainId,
    connect,
    click: (click: Click) => sendClick(stack.url, domain, { campaignId: CAMPAIGN.id, ...click }),
    fakeClick: (click: Click) => sendFakeClick(stack.url, domain, { campaignId: CAMPAIGN.id, ...click }),
    blocks: async () => (await user.call('listBlocks', { query: { domainId } })).items,
  };
}

/** `shop` is a new Pro user's verified domain, with one plain visit. */
export const test = base.extend<{ shop: Awaited<ReturnType<typeof addShop>> }>({
  shop: async ({ stack }, provide) => provide(await addShop(stack)),
});

export const button = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true });

export const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export const tile = (page: Page, label: string) => page.locator(`[aria-label^="${label}: "]`).filter({ visible: true });

export async function expectTiles(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await expect(tile(page, label).getByText(value, { exact: true })).toBeVisible();
  }
}

export async function swipeLeft(row: Locator) {
  await row.page().getByTestId('swipeable').filter({ has: row }).waitFor();
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 200, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** A list moves its rows by position, so their order in the page is not the one on the screen. */
export const textsFromTop = (rows: Locator) =>
  rows.evaluateAll((all) =>
    all
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map((row) => row.textContent),
  );
