import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { moveTo, untilLoaded } from '../../dev/support/browse-app';
import { TEST_PASSWORD } from '../../dev/support/installation';
import type { Stack } from '../../dev/support/stack';
import { addMember } from '../../dev/support/team';
import { button, expect, test } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';

const sheet = (page: Page) => page.getByRole('dialog').last();
const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function linkMailedTo(stack: Stack, email: string) {
  return /http\S+\/invitation\?\S+/.exec((await stack.mail.next(email)).text)![0];
}

async function addBlock(page: Page, address: string) {
  await button(page, 'Add block').click();
  await field(page, 'IP address').fill(address);
  await button(page, 'Block').click();
  await expect(page.getByTestId('block').filter({ hasText: address })).toBeVisible();
}

test.describe('where sign-up is closed', () => {
  test.beforeEach(({ stack }) => void Object.assign(stack.deps.settings, { SIGN_UP: 'closed' }));
  test.afterEach(({ stack }) => void Object.assign(stack.deps.settings, { SIGN_UP: 'open' }));

  test("an invited manager's offline block shows in the owner's Activity", async ({ page, browser, stack, shop }) => {
    const email = `${randomUUID()}@agency.example`;
    await openApp(page, shop.user, '/settings');
    await page.getByRole('button', { name: /^Team/ }).click();
    await button(page, 'Invite someone').click();
    await field(page, 'Email').fill(email);
    await page.getByRole('radio', { name: /^Manager/ }).click();
    await button(page, 'Send invitation').click();
    await expect(page.getByTestId('member')).toContainText(/shop.example.*expires in 7 days.*Manager.*Invited/);

    const phone = await browser.newContext();
    const manager = await phone.newPage();
    await manager.goto(await linkMailedTo(stack, email));
    await field(manager, 'Password').fill(TEST_PASSWORD);
    await button(manager, 'Create account and accept').click();
    await expect(heading(manager, 'Dashboard')).toBeVisible();
    await moveTo(manager, '/domains');
    await expect(manager.getByRole('group', { name: 'shop.example' })).toContainText(
      `Shared by ${shop.user.user.email}`,
    );
    await expect(button(manager, 'Add domain')).toBeHidden();

    await moveTo(manager, '/blocked');
    await expect(manager.getByText('Nothing is blocked')).toBeVisible();
    await phone.setOffline(true);
    await addBlock(manager, '203.0.113.9');
    expect(await shop.blocks()).toEqual([]);
    await phone.setOffline(false);
    await expect.poll(shop.blocks).toMatchObject([{ value: '203.0.113.9' }]);
    await phone.close();

    await moveTo(page, '/activity');
    await expect(page.getByTestId('activity').filter({ hasText: 'Blocked 203.0.113.9' })).toContainText(email);
  });
});

test('removal takes the domain out of the cache and the queue', async ({ page, context, stack, shop }) => {
  await shop.fakeClick({ ip: '198.51.100.77' });
  const manager = await stack.addUser();
  await manager.addDomain({ hostname: 'own.example' });
  const { id } = await shop.user.call('inviteMember', {
    body: { email: manager.user.email, role: 'manager', domainIds: null },
  });
  await openApp(page, manager, '/dashboard');
  await button(page, 'Accept').click();
  await expect(button(page, 'shop.example, switch domain')).toBeVisible();
  await moveTo(page, '/visitors');
  await expect.poll(() => storedText(page)).toContain('198.51.100.77');
  await moveTo(page, '/blocked');
  await untilLoaded(page);
  await context.setOffline(true);
  await addBlock(page, '203.0.113.9');
  await addBlock(page, '203.0.113.10');

  await shop.user.call('removeMember', { params: { id } });
  const sent: (string | null)[] = [];
  page.on('request', (request) => sent.push(request.postData()));
  await context.setOffline(false);
  await expect(sheet(page)).toContainText('You no longer have access to shop.example.');
  await expect(sheet(page)).toContainText(/203.0.113.9 was not added.*203.0.113.10 was not added/);
  await button(page, 'OK').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.getByRole('button', { name: /own.example/ })).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/198\.51\.100\.77|203\.0\.113\.|shop\.example/);
  expect(sent.join()).not.toContain('203.0.113.10');
});

test('an invitation is seen after signing in, and can be declined, accepted and left', async ({
  page,
  stack,
  shop,
}) => {
  const client = await stack.addUser();
  const { email } = client.user;
  const invite = () => shop.user.call('inviteMember', { body: { email, role: 'viewer', domainIds: null } });
  await invite();
  const firstLink = await linkMailedTo(stack, email);
  await openApp(page, client);
  await button(page, 'Decline').click();
  await button(sheet(page), 'Decline').click();
  await expect(page.getByText('You are invited')).toBeHidden();
  await page.goto(firstLink);
  await expect(heading(page, 'This invitation is no longer open')).toBeVisible();

  await invite();
  await openApp(page, await stack.addUser(), await linkMailedTo(stack, email));
  await expect(page.getByText(`This invitation is for ${email}`)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Accept').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await moveTo(page, '/team');
  await page.getByRole('button', { name: /^Leave the team/ }).click();
  await button(sheet(page), 'Leave').click();
  await button(page, 'OK').click();
  await expect(page.getByText('Protect your first site')).toBeVisible();
});

test('an owner withdraws an invitation, changes a role and hands a domain over', async ({ page, stack, shop }) => {
  const client = await addMember(shop.user, await stack.addUser(), { role: 'viewer' });
  const { email } = client.user;
  const roleOfClient = async () => (await client.call('getDomain', { params: { id: shop.domainId } })).role;
  await shop.user.call('inviteMember', { body: { email: 'typo@agency.example', role: 'manager', domainIds: null } });
  await openApp(page, shop.user, '/team');
  await page.getByTestId('member').filter({ hasText: 'typo@' }).click();
  await button(page, 'Withdraw the invitation').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByTestId('member')).toHaveCount(1);
  await page.getByTestId('member').click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await button(page, 'Save').click();
  await expect.poll(roleOfClient).toBe('manager');

  await moveTo(page, '/settings');
  await button(page, 'Delete account').click();
  await expect(sheet(page)).toContainText(`1 person loses access: ${email} (shop.example)`);
  await button(page, 'Cancel').click();

  await moveTo(page, `/domains/${shop.domainId}`);
  await page.getByRole('button', { name: /^Hand over domain/ }).click();
  await sheet(page).getByRole('button', { name: email }).click();
  await button(page, 'Hand over').click();
  await expect(page.getByText('Your role')).toBeVisible();
  await expect(button(page, 'Delete domain')).toBeHidden();
  await expect(field(page, 'Display name')).toBeVisible();
  await expect(field(page, 'Site address')).toBeHidden();
  expect(await roleOfClient()).toBe('owner');

  await moveTo(page, '/settings');
  await expect(button(page, 'Delete account')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Defaults/ })).toBeHidden();
  await button(page, 'Delete account').click();
  await expect(sheet(page)).toContainText('stay with their owners');
  await expect(sheet(page)).not.toContainText('Protection stops');
});
