import { Webhook } from 'standardwebhooks';
import { apiClient } from '../../dev/support/api-client';
import { TEST_PASSWORD } from '../../dev/support/installation';
import { button } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

test('an owner adds a webhook and tests it, then makes a key and revokes it', async ({ page, stack }) => {
  const user = await stack.addUser();
  await user.addDomain();
  await openApp(page, user, '/settings');
  await page.getByRole('button', { name: /^Integrations/ }).click();
  await button(page, 'Add a webhook').click();
  await field(page, 'Address').fill('my receiver');
  await button(page, 'Add').click();
  await expect(page.getByText('Enter the whole address')).toBeVisible();
  await field(page, 'Address').fill(`${stack.receiver.url}/${user.user.id}`);
  await button(page, 'Add').click();
  const secret = await page.getByText(/^whsec_/).innerText();
  await button(page, 'Done').click();
  await button(page, 'Send a test').click();
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
  const { body, headers } = stack.receiver.requests.find(({ path }) => path === `/${user.user.id}`);
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({ type: 'webhook.test' });

  await button(page, 'Back').click();
  await button(page, 'Create a key').click();
  await field(page, 'Name').fill('Reports');
  await button(page, 'Create key').click();
  const [, token] = /Bearer (\S+)'/.exec(await page.getByText(/^curl/).innerText());
  const program = apiClient(stack.url, token);
  await program.call('listDomains');
  await button(page, 'Done').click();
  await expect(page.getByText(/Last used/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(`whsec_|${token}`));
  await button(page, 'Revoke Reports').click();
  await button(page, 'Revoke').click();
  await expect(button(page, 'Revoke Reports')).toBeHidden();
  expect(await program.refusal('listDomains')).toMatchObject({ status: 401 });
});

test("an alert's mail leads through signing in to its remedy, and can be switched off", async ({ page, stack }) => {
  const user = await stack.addUser();
  const { id: domainId } = await user.addDomain();
  const webhook = { url: `${stack.receiver.url}/status/410`, events: ['block.added'], domainIds: null };
  const params = { id: (await user.call('createWebhookEndpoint', { body: webhook })).id };
  await user.call('createBlock', { body: { domainId, kind: 'ip', value: '203.0.113.9' } });
  // The message and the mail would each wait some seconds for company.
  const [waiting] = (await user.call('listWebhookDeliveries', { params })).items;
  await user.send('resendWebhookDelivery', { params: { id: waiting.id } });
  await expect.poll(async () => (await user.call('getUnreadCount')).unread).toBe(1);
  await stack.runJob('queueAlertMails');

  await page.goto(/http\S+\/alert\?\S+/.exec((await stack.mail.next(user.user.email)).text)[0]);
  await field(page, 'Email').fill(user.user.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Webhook')).toBeVisible();
  await expect(page.getByText(/no longer exists/)).toBeVisible();

  await page.goto('/alert-mail');
  await page.getByRole('switch', { name: 'Webhooks' }).click();
  await expect.poll(() => user.call('getMailChoices')).toMatchObject({ webhooks: false, connections: true });
});
