import { button, expect, test } from '../screens/fixtures';
import { heading, openApp } from '../support/app';

test('acceptance check 10: language', async ({ page, shop }) => {
  await openApp(page, shop.user, '/dashboard');
  await expect(page.getByText('Fraud rate', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(/^Network data from/)).toBeVisible();
  const lines = async () =>
    (await page.getByRole('main').innerText()).split('\n').filter((line) => /\p{L}/u.test(line));
  const english = await lines();
  await page.evaluate(() => Object.assign(window, { sameRun: true }));

  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await expect(heading(page, 'Ajustes')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Painel', 'Anúncios', 'Visitantes', 'Relatórios', 'Ajustes']);
  const unchanged = (await lines()).filter((line) => english.includes(line));
  const version = expect.stringMatching(/^Clickweir \d/);
  expect(unchanged).toEqual(['shop.example', 'English', 'Português (Brasil)', shop.user.user.email, version]);

  await page.getByRole('tab', { name: 'Painel' }).click();
  await expect(page.getByText('Taxa de fraude', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => ['sameRun' in window, document.documentElement.lang])).toEqual([true, 'pt-BR']);
  await expect.poll(() => shop.user.call('getMe')).toMatchObject({ locale: 'pt-BR' });
});

test('Settings saves the threshold after a rehearsal, the block length and the switches', async ({ page, shop }) => {
  const saved = () => shop.user.call('getDomain', { params: { id: shop.domainId } });
  await shop.fakeClick({ ip: '203.0.113.9' });
  await shop.click({ ip: '198.51.100.1' });
  await openApp(page, shop.user, '/settings');

  const slider = page.getByRole('slider', { name: 'Fraud threshold' });
  await expect(slider).toHaveAttribute('aria-valuenow', '70');
  await slider.dragTo(button(page, 'Lower: Fraud threshold'));
  await button(page, 'Raise: Fraud threshold').click();
  await expect(slider).toHaveAttribute('aria-valuenow', '51');
  await button(page, 'Review and save').click();
  await expect(page.getByRole('dialog')).toContainText('Tried on the 2 ad clicks');
  expect(await saved()).toMatchObject({ fraudThreshold: 70 });
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /^Block length/ }).click();
  await page.getByRole('radio', { name: '7 days', exact: true }).click();
  for (const name of ['Auto-block', 'Push notifications', 'Weekly digest'])
    await page.getByRole('switch', { name }).click();
  await expect.poll(saved).toMatchObject({ fraudThreshold: 51, blockDays: 7, autoBlock: false });
  const flipped = { pushEnabled: !shop.user.user.pushEnabled, weeklyDigest: !shop.user.user.weeklyDigest };
  await expect.poll(() => shop.user.call('getMe')).toMatchObject(flipped);
});

test('own rules are rehearsed on the last 30 days before they are saved', async ({ page, shop }) => {
  await shop.connect({ clicks: 3, impressions: 100, costMicros: 6_000_000 });
  for (const ip of ['198.51.100.1', '198.51.100.1', '198.51.100.2']) await shop.click({ ip });
  await openApp(page, shop.user, '/rules');

  await page.getByRole('switch', { name: 'Click limit' }).click();
  await button(page, 'Lower: Clicks allowed').click();
  await button(page, 'Lower: Clicks allowed').click();
  await page.getByRole('switch', { name: 'Countries served' }).click();
  await page.getByRole('searchbox').fill('braz');
  await page.getByRole('checkbox', { name: 'Brazil' }).click();
  await button(page, 'Done').click();
  await button(page, 'Review and save').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Clicks counted as fake\s+1\s+Without the change: 0\s+Cost of those clicks\s+\$2\.00/,
    { useInnerText: true },
  );

  await button(page, 'Save').click();
  await expect(button(page, 'Review and save')).toBeDisabled();
  const { rules } = await shop.user.call('getDomain', { params: { id: shop.domainId } });
  expect(rules).toEqual({ clickLimit: { clicks: 1, hours: 24 }, countries: ['BR'], vpnIsFake: false });
});

test('a notification opens its visitor, on its own domain, and is then read', async ({ page, shop }) => {
  await shop.user.addDomain({ hostname: 'other.example', displayName: 'Other' });
  await shop.fakeClick({ ip: '203.0.113.9' });
  await expect.poll(() => shop.user.call('getUnreadCount')).toEqual({ unread: 1 });
  await openApp(page, shop.user, '/domains');
  await page.getByRole('button', { name: /^Other/ }).click();

  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await page.getByRole('button', { name: /Fake click (caught|blocked).*New/ }).click();
  await expect(heading(page, '203.0.113.9')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(page.getByText('You are all caught up')).toBeVisible();
});
