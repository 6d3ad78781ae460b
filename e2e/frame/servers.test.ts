import type { Page } from '@playwright/test';
import cors from 'cors';
import express from 'express';
import { TEST_PASSWORD } from '../../dev/support/installation';
import { listen } from '../../dev/support/listen';
import { startStack, type Stack } from '../../dev/support/stack';
import { button } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

let other: Stack;
test.beforeAll(async () => void (other = await startStack()));
test.afterAll(() => other.stop());

async function enterServer(page: Page, address: string) {
  await field(page, 'Server address').fill(address);
  await button(page, 'Use this server').click();
}

const canCall = (page: Page, origin: string) =>
  page.evaluate((url) => fetch(url).then(Boolean, () => false), `${origin}/api/auth/options`);

test('an address is checked, and the page may then call that server alone', async ({ page, context }) => {
  const forwarding = await listen(
    express().use(cors(), (request, response) => response.redirect(307, other.url + request.url)),
  );
  const shop = await listen(express().use(cors(), (_request, response) => void response.json({ shop: true })));
  await page.goto('/');
  expect(await canCall(page, other.url)).toBe(false);

  await page.getByRole('link', { name: 'Use another server' }).click();
  await enterServer(page, 'http://ads.shop.example');
  await expect(page.getByRole('alert')).toContainText('must begin with https://');
  await enterServer(page, shop.url);
  await expect(page.getByRole('alert')).toContainText('not as a Clickweir server');
  await enterServer(page, forwarding.url);
  await expect(page.getByRole('alert')).toContainText(`forwards to ${other.url}`);
  await forwarding.stop();
  await button(page, 'Use this server').click();
  await expect(page.getByRole('alert')).toContainText('No Clickweir server answers');

  await enterServer(page, ` ${new URL(other.url).host.toUpperCase()}/api/ `);
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await expect(page.getByText(`Server: ${other.url}`)).toBeVisible();
  await context.clearCookies();
  await page.reload();
  await expect(heading(page, 'Welcome back')).toBeVisible();
  expect([await canCall(page, other.url), await canCall(page, shop.url)]).toEqual([true, false]);
  await shop.stop();
});

test('two servers keep their sign-ins, waiting changes and mailed links apart', async ({ page, stack }) => {
  const [here, there] = [await stack.addUser(), await other.addUser()];
  const query = { domainId: (await here.addDomain({ hostname: 'first.example' })).id };
  await there.addDomain({ hostname: 'second.example' });
  const sentToOther: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(other.url))
      sentToOther.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });

  await page.route(`${stack.url}/api/me`, (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await openApp(page, here, '/settings');
  await page.getByRole('switch', { name: /Weekly digest/ }).click();
  await button(page, /^Open in the phone app/).click();
  await expect(page.getByRole('dialog')).toContainText(`clickweir://server?address=${encodeURIComponent(stack.url)}`);

  await page.goto(`/server?address=${encodeURIComponent(other.url)}`);
  await expect(field(page, 'Server address')).toHaveValue(other.url);
  expect(sentToOther).toEqual([]);
  await button(page, 'Use this server').click();
  await field(page, 'Email').fill(there.user.email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.locator('body')).toContainText('second.example');
  await expect(page.locator('body')).not.toContainText('first.example');
  await page.unrouteAll();

  await page.goto('/connect');
  await button(page, 'Connect Google Ads').click();
  await expect(page.getByText(/connect the account there/)).toBeVisible();
  other.deps.settings.APP_RETURN_URLS = stack.url;
  const person = other.google.addPerson({ accounts: [other.google.addAccount({ name: 'Second shop' })] });
  await button(page, 'Connect Google Ads').click();
  await button(page, `Allow as ${person.email}`).click();
  await expect(page.getByText('Second shop').first()).toBeVisible();

  await stack.anonymous.call('requestLink', { body: { email: here.user.email } });
  const [link, linkToken] = /http\S+token=([\w-]+)/.exec((await stack.mail.next(here.user.email)).text)!;
  await page.goto(link);
  await button(page, 'Switch server and continue').click();
  await button(page, 'Sign in').click();
  await expect(page.locator('body')).toContainText('first.example');
  await expect.poll(async () => (await here.call('getMe')).weeklyDigest).toBe(!here.user.weeklyDigest);
  expect(sentToOther.join()).not.toMatch(new RegExp([here.token, query.domainId, linkToken, 'weeklyDigest'].join('|')));
});
