import { demoShop } from '../../dev/shop/shop';
import { connectGoogle } from '../../dev/support/connect-google';
import { startTrackedSite } from '../../dev/support/tracked-site';
import { DAY, shift } from '../../server/src/core/clock';
import { heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('spam in the demo shop is marked Fake offline, and then retracted in Google', async ({ page, context, stack }) => {
  test.slow();
  const user = await stack.addUser({ plan: 'free' });
  const site = await startTrackedSite(stack.url, user, { hostname: 'shop.localhost', ip: '203.0.113.9' });
  const { account } = await connectGoogle(user, stack.google, site.domain.id);
  // Google retracts nothing that is less than a day old.
  const googleTag = (orderId: string) => account.convert(orderId, shift(new Date(), -2 * DAY));
  site.app.use(demoShop(site.snippet(), [], { ip: '203.0.113.9' }, googleTag));

  await page.goto(`${site.origin}/contact?gclid=spam`);
  await page.getByLabel('Name').fill('teste teste');
  await page.getByLabel('E-mail').fill('promo@mailinator.com');
  await page.getByLabel('Message').fill('<b>olá</b>');
  await button(page, 'Send').click();
  await expect.poll(() => site.hits.map(({ type }) => type)).toContain('conversion');

  await openApp(page, user, '/ads');
  await page.getByRole('button', { name: /^Conversions/ }).click();
  await page.getByRole('button', { name: /^Conversion setup/ }).click();
  const retracting = page.getByRole('switch', { name: 'Retract fakes in Google Ads' });
  await retracting.click();
  await button(page.getByRole('dialog'), 'Switch on').click();
  await expect(retracting).toBeChecked();
  await page.goBack();

  await page.getByTestId('lead').click();
  await expect(heading(page, 'Conversion')).toBeVisible();
  await expect(page.getByTestId('lead-verdict')).toHaveText(/100.*teste teste.*Likely fake.*To review/);
  for (const text of ['<b>olá</b>', 'Throwaway email'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Fake').click();
  await expect(page.getByText('Marked Fake', { exact: true })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Waiting to be retracted')).toBeVisible();
  await expect(page.getByText('Retracted in Google Ads')).toBeVisible({ timeout: 45_000 });
  expect(account.conversionActions[0]?.conversions).toMatchObject([{ retracted: true }]);
  await site.stop();
});
