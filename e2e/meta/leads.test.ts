import { connectMeta } from '../../dev/support/connect-meta';
import { heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

async function connectedShop(stack) {
  const user = await stack.addUser({ plan: 'enterprise' });
  const query = { domainId: (await user.addDomain()).id };
  const shop = await connectMeta(user, stack.meta, query.domainId);
  await expect.poll(async () => (await user.call('getMetaStatus', { query })).pages[0]?.state).toBe('receiving');
  const labels = async () =>
    (await user.call('listLeads', { query })).items.map(({ name, label }) => `${name}: ${label}`);
  return { ...shop, user, labels, unread: async () => (await user.call('getUnreadCount')).unread };
}

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('check 9: a lead is pushed, opens with its fields and score, lowers the badge and is marked Fake', async ({
  page,
  stack,
}) => {
  const shop = await connectedShop(stack);
  const pushToken = `ExponentPushToken[${shop.user.user.id}]`;
  await shop.user.call('registerPushToken', { body: { pushToken } });
  await stack.meta.submitLead(shop, { full_name: 'Maya Okafor', email: 'maya.okafor@gmail.com' });
  await expect.poll(shop.unread).toBe(1);

  await page.goto(stack.meta.url);
  const form = page.locator(`form[action$="${shop.form.id}"]`);
  await form.getByLabel('Full name').fill('teste teste');
  await form.getByLabel('Email').fill('promo@mailinator.com');
  await form.getByLabel('How can we help?').fill('<b>olá</b>');
  await form.getByRole('button').click();
  await expect
    .poll(() => stack.push.messages.find(({ to, badge }) => to === pushToken && badge === 2))
    .toMatchObject({ title: 'New lead' });

  await openApp(page, shop.user, '/ads');
  await button(page, 'Notifications, 2 unread').click();
  await page
    .getByRole('button', { name: /New lead/ })
    .first()
    .click();
  await expect(heading(page, 'Lead')).toBeVisible();
  await expect(page.getByTestId('lead-verdict')).toHaveText(/100.*teste teste.*Likely fake.*To review/);
  await expect(page.getByRole('link', { name: 'Write to promo@mailinator.com' })).toBeVisible();
  for (const text of ['<b>olá</b>', 'Not answered', 'Throwaway email', 'Made-up name'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  // Its right end is where Undo appears.
  const { width, height } = await button(page, 'Fake').boundingBox();
  await button(page, 'Fake').dblclick({ position: { x: width - 20, y: height / 2 }, delay: 60 });
  await expect(page.getByText('Marked Fake', { exact: true })).toBeVisible();
  await expect.poll(shop.labels).toContain('teste teste: fake');
  expect(await shop.unread()).toBe(1);

  await button(page, 'Erase this lead').click();
  await button(page.getByRole('dialog'), 'Erase').click();
  await expect.poll(shop.labels).toEqual(['Maya Okafor: unreviewed']);
});

test('a listed lead opens and is labelled offline, and the label can be undone', async ({ page, context, stack }) => {
  const shop = await connectedShop(stack);
  await stack.meta.submitLead(shop, { full_name: 'Kauã Vaz', phone_number: '+1 512 847 3092' });
  await expect.poll(shop.unread).toBe(1);
  await openApp(page, shop.user, '/ads');
  await page.getByText('Meta Ads', { exact: true }).click();
  await page.getByRole('button', { name: /Lead forms.*1 to review/ }).click();
  await expect(page.getByTestId('lead')).toContainText('Request a quote');
  const filter = (name) => page.getByRole('radio', { name, exact: true }).click();
  await filter('Real');
  await expect(page.getByText('No leads match')).toBeVisible();
  await filter('To review');
  await expect(page.getByTestId('lead')).toBeVisible();

  await context.setOffline(true);
  await page.getByTestId('lead').click();
  await expect(page.getByRole('link', { name: 'Call +1 512 847 3092' })).toBeVisible();
  for (const name of ['Fake', 'Undo', 'Real', 'Back']) await button(page, name).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await filter('Real');
  await expect(page.getByTestId('lead')).toContainText('Real');
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Lead forms.*Scored as they arrive/ })).toBeVisible();
  expect(await shop.labels()).toEqual(['Kauã Vaz: unreviewed']);

  await context.setOffline(false);
  await expect.poll(shop.labels).toEqual(['Kauã Vaz: real']);
  await expect.poll(shop.unread).toBe(0);
});
