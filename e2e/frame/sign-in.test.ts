import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { apiClient } from '../../dev/support/api-client';
import { TEST_PASSWORD } from '../../dev/support/installation';
import { button } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

const codeIn = ({ text }: { text: string }) => /\b\d{4} ?\d{4}\b/.exec(text.replace(/http\S+/g, ''))![0];
const linkIn = ({ text }: { text: string }) => /http\S+token=[\w-]+/.exec(text)![0];

async function signIn(page: Page, email: string, password: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('signing in explains mistakes inline, and signing out leaves nothing behind', async ({ page, stack }) => {
  const owner = await stack.addUser();
  await owner.addDomain();
  await page.goto('/settings');

  await signIn(page, 'not an address', '');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, 'Fill in this field.']);
  await signIn(page, owner.user.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
  await signIn(page, owner.user.email.toUpperCase(), TEST_PASSWORD);
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  const ended = page.waitForResponse('**/api/auth/logout');
  await button(page.getByRole('dialog'), 'Sign out').click();
  expect((await ended).status()).toBe(204);
  await expect(heading(page, 'Welcome back')).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toMatch(new RegExp(`${owner.user.id}|shop.example|token`));
});

test('signing up takes the mailed code, and leads to Domains', async ({ page, stack }) => {
  const email = `${randomUUID()}@clickweir.example`;
  await page.goto('/');
  await button(page, 'Português (Brasil)').click();
  await page.getByRole('link', { name: /Cadastre-se/ }).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Senha').fill('curta');
  await button(page, 'Criar conta').click();
  await expect(page.getByRole('alert')).toHaveText('Use pelo menos 8 caracteres.');
  await field(page, 'Senha').fill('uma senha comprida');
  await button(page, 'Criar conta').click();

  await field(page, 'Código').fill(codeIn(await stack.mail.next(email)));
  await button(page, 'Continuar').click();
  await expect(button(page, 'Adicionar meu domínio')).toBeVisible();

  await button(page, 'Ajustes').click();
  await button(page, 'Excluir conta').click();
  await button(page, 'Excluir tudo').click();
  await expect(page.getByText('Sua conta está sendo excluída.')).toBeVisible();
  const refusal = await stack.anonymous.refusal('login', { body: { email, password: 'uma senha comprida' } });
  expect(refusal.code).toBe('invalid_credentials');
});

test('sign-up is offered after a 502, and says so when no more mail is sent', async ({ page, stack }) => {
  const body = { email: `${randomUUID()}@clickweir.example`, password: 'a long password' };
  const headers = { 'X-Forwarded-For': '203.0.113.77' };
  for (let mails = 0; mails < 4; mails += 1) await stack.anonymous.call('signUp', { body, headers });
  await page.route('**/api/auth/options', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await page.goto('/');
  await page.getByRole('link', { name: /Create an account/ }).click();
  await field(page, 'Email').fill(body.email);
  await field(page, 'Password').fill(body.password);
  await button(page, 'Create account').click();

  await button(page, 'Send it again').click();
  await expect(page.getByText(/no longer keep the password that you chose/)).toBeVisible();
  await expect(page.getByText('Sent again')).toBeHidden();
});

test('a double tap on Send it again sends one mail', async ({ page, stack }) => {
  const { user } = await stack.addUser();
  await page.goto('/email-link');
  await field(page, 'Email').fill(user.email);
  await button(page, 'Send link').click();
  await button(page, 'Send it again').waitFor();

  let resent = 0;
  page.on('request', (request) => (resent += Number(request.method() === 'POST')));
  await button(page, 'Send it again').dblclick({ delay: 60 });
  await expect(page.getByText('Sent again')).toBeVisible();
  expect(resent).toBe(1);
});

test('a language picked on Sign in words the mail, and stays with the account', async ({ page, stack }) => {
  const owner = await stack.addUser();
  await page.goto('/');
  await button(page, 'Português (Brasil)').click();
  await field(page, 'E-mail').fill(owner.user.email);
  await page.getByRole('button', { name: /link/ }).click();
  await button(page, 'Enviar link').click();

  const mail = await stack.mail.next(owner.user.email);
  expect(mail.subject).toBe('Entre no Clickweir');
  await field(page, 'Código').fill(codeIn(mail));
  await button(page, 'Continuar').click();
  await expect(button(page, 'Adicionar meu domínio')).toBeVisible();
  await expect.poll(() => owner.call('getMe')).toMatchObject({ locale: 'pt-BR' });
});

test('a mailed link signs in on a tap, once, and asks before it replaces another user', async ({ page, stack }) => {
  const [owner, other] = await Promise.all([stack.addUser(), stack.addUser()]);
  await Promise.all([owner.addDomain({ hostname: 'mine.example' }), other.addDomain({ hostname: 'theirs.example' })]);
  await openApp(page, other, '/domains');
  await expect(page.getByText('theirs.example')).toBeVisible();

  await stack.anonymous.call('requestLink', { body: { email: owner.user.email } });
  const link = linkIn(await stack.mail.next(owner.user.email));
  await page.goto(link);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('dialog')).toContainText(`${owner.user.email}. Using it signs ${other.user.email} out`);
  await button(page, 'Cancel').click();
  expect((await other.call('getMe')).id).toBe(other.user.id);
  await button(page, 'Sign in').click();
  await button(page, 'Switch accounts').click();
  await expect(page.getByText('mine.example', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('theirs.example');

  await page.goto(link);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('wrong, used or expired');
  await page.getByRole('link', { name: `Continue as ${owner.user.email}` }).click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a password is reset by mail, and changed without ending this session', async ({ page, stack }) => {
  const owner = await stack.addUser();
  const { email } = owner.user;
  await owner.addDomain();
  await page.goto('/');
  await field(page, 'Email').fill(email);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await button(page, 'Send link').click();
  await expect(heading(page, 'Check your email')).toBeVisible();

  await page.goto(linkIn(await stack.mail.next(email)));
  await field(page, 'New password').fill('second password');
  await button(page, 'Save and sign in').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await field(page, 'New password').fill('third password');
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription('This is not your current password.');
  await field(page, 'Current password').fill('second password');
  await button(page, 'Save').click();

  await page.getByRole('switch', { name: 'Auto-block' }).click();
  const { token } = await stack.anonymous.call('login', { body: { email, password: 'third password' } });
  const domains = () => apiClient(stack.url, token).call('listDomains');
  await expect.poll(domains).toMatchObject({ items: [{ autoBlock: false }] });
});
