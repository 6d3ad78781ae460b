import { range } from 'lodash-es';
import { DAY, shift } from '../../server/src/core/clock';
import { enqueue } from '../../server/src/core/jobs/job';
import { trackerReports } from '../../server/src/protection/traffic/sources';
import { checkAlerts } from '../../server/src/reporting/alerts/episodes';
import { openApp } from '../support/app';
import { button, expect, test } from './fixtures';

test('a quiet tracker leads to its last visit and likely causes, and can be checked again', async ({
  page,
  shop,
  stack,
}) => {
  await shop.connect();
  const lastAt = shift(new Date(), -4 * DAY);
  await trackerReports(stack.deps.db).update({ lastAt }, { where: { domainId: shop.domainId } });
  await enqueue(stack.deps, checkAlerts, {});
  await expect.poll(() => shop.user.call('getUnreadCount')).toEqual({ unread: 1 });
  await openApp(page, shop.user, '/dashboard');

  await button(page, 'Review').click();
  await expect(page.getByText(/^Last visit: /)).toBeInViewport();
  await expect(page.getByText(`allow ${stack.url} in both script-src and connect-src`)).toBeVisible();
  await expect(page.getByText('shop.example is verified')).toBeHidden();

  await shop.click({});
  await button(page, 'Check again').click();
  await expect(page.getByText('shop.example is verified')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Protected:')).toBeVisible();
});

test("a full list is not called protected, and leads to Google's list", async ({ page, shop }) => {
  const { account } = await shop.connect();
  for (const host of range(500)) account.exclude(`2001:db8:${host + 1}::1`);
  await shop.fakeClick({ ip: '203.0.113.9' });
  await expect.poll(() => shop.user.call('getUnreadCount')).toEqual({ unread: 2 });
  await openApp(page, shop.user, '/dashboard');

  await expect(page.getByText(/^Google's list is full/)).toBeVisible();
  await expect(page.getByText('Protected:')).toBeHidden();
  await button(page, 'Review').click();
  await expect(page).toHaveURL('/exclusions');
});
