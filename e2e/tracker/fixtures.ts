import type { Hit } from '@clickweir/contract';
import type { Page } from 'puppeteer-core';
import { startTrackedSite, type TrackedSite } from '../../dev/support/tracked-site';
import { test as base, expect } from '../support/test';

export { expect };

/** Puppeteer drives these tests, because under Playwright no page is ever hidden, prerendered or kept for Back. */
export const test = base.extend<{ site: TrackedSite; tab: Page }>({
  site: async ({ stack }, provide) => {
    const visitor = { hostname: 'shop.example', ip: '203.0.113.9' };
    const site = await startTrackedSite(stack.url, await stack.addUser(), visitor);
    site.page('/elsewhere', 'A page without the tracker');
    await provide(site);
    await site.stop();
  },
  tab: async ({ chromium }, provide) => {
    const tab = await chromium.newPage();
    const errors: unknown[] = [];
    tab.on('pageerror', (error) => errors.push(error));
    await provide(tab);
    if (!tab.isClosed()) await tab.close();
    expect(errors, 'the tracker never throws into the page').toEqual([]);
  },
});

export async function accepted(site: TrackedSite, isWanted: (hit: Hit) => unknown = () => true) {
  await expect.poll(() => site.hits.some(isWanted), { intervals: [20], message: String(isWanted) }).toBe(true);
  return site.hits.find(isWanted)!;
}

export const sessionsOf = (site: TrackedSite) => expect.poll(() => site.sessions(), { intervals: [50, 100, 250] });

/** A view counts once however often it was sent. */
export function viewsOf(site: TrackedSite) {
  const views = new Map(site.hits.filter(({ type }) => type === 'view').map((hit) => [hit.id, hit]));
  return [...views.values()].sort((one, other) => one.id.localeCompare(other.id));
}
