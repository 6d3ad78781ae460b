import { demoShop, SHOP_HOSTNAME } from '../dev/shop/shop';
import { visitorProxy } from '../dev/shop/visitor-proxy';
import { connectGoogle } from '../dev/support/connect-google';
import { listen } from '../dev/support/listen';
import { openApp } from './support/app';
import { expect, test } from './support/test';

test('a bot clicks an ad, and its address is excluded in Google Ads', async ({ stack, browser, page }) => {
  const user = await stack.addUser();
  const domain = await user.addDomain({ hostname: SHOP_HOSTNAME });
  const query = { domainId: domain.id };
  const disguise = { ip: '' };
  const proxy = await listen(visitorProxy(stack.url, disguise));
  const ads = [{ keyword: 'running shoes', campaignId: '1' }];
  const shop = await listen(demoShop(domain.snippet.replace(stack.url, proxy.url), ads, disguise));

  async function clickAdFrom(ip) {
    disguise.ip = ip;
    // Headless Chromium as it is, without the phone that the other pages play.
    const bot = await browser.newPage({ userAgent: undefined, isMobile: false, hasTouch: false });
    await bot.goto(`http://${SHOP_HOSTNAME}:${shop.port}/ads`);
    const reported = bot.waitForResponse((response) => response.url().endsWith('/t') && response.ok());
    await bot.getByRole('link', { name: 'running shoes' }).click();
    await reported;
    // Its closing hit must not come from the next bot's address.
    await bot.context().setOffline(true);
    await bot.close();
  }

  await clickAdFrom('203.0.113.9');
  await openApp(page, user, '/blocked');
  await expect(page.getByTestId('block')).toHaveText([/^203\.0\.113\.9Auto.*Pending$/]);

  const { account } = await connectGoogle(user, stack.google, domain.id);
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9']);
  await clickAdFrom('198.51.100.47');
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.9', '198.51.100.47']);

  await expect(page.getByTestId('block').filter({ hasText: /Auto.*Synced$/ })).toHaveCount(2);
  const { items } = await user.call('listKeywords', { query: { ...query, range: '7d' } });
  expect(items).toMatchObject([{ keyword: 'running shoes', adClicks: 2, fakeClicks: 2, fraudRate: 100 }]);
  await Promise.all([shop.stop(), proxy.stop()]);
});
