import { GOOGLE_URL_SUFFIX } from '@clickweir/contract';
import { connectGoogle } from '../../dev/support/connect-google';
import { accessibilityFaults, layoutFaults } from '../screens/inspect';
import { heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

const press = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true }).click();
const cardOf = (page) => page.getByRole('region', { name: 'Google Ads' });

async function expectSound(page) {
  expect([...(await layoutFaults(page)), ...(await accessibilityFaults(page))]).toEqual([]);
}

test("an agency connects a manager's client, picks its campaigns, and disconnects", async ({
  page,
  context,
  stack,
}) => {
  const { google } = stack;
  const campaigns = [
    { id: '1', name: 'Breakfast' },
    { id: '2', name: 'Catering' },
  ];
  const cafe = google.addAccount({
    name: 'Café São João',
    currency: 'BRL',
    timeZone: 'America/Sao_Paulo',
    autoTagging: false,
    campaigns,
  });
  const others = [{ name: 'Bakery' }, { name: 'Old shop', status: 'CANCELED' }].map(google.addAccount);
  const { email } = google.addPerson({ accounts: [google.addAccount({ name: 'Agency', clients: [cafe, ...others] })] });
  const user = await stack.addUser();
  await user.call('createBlock', { body: { domainId: (await user.addDomain()).id, kind: 'ip', value: '203.0.113.9' } });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const card = cardOf(page);

  await openApp(page, user, '/connect');
  await expect(card).toContainText('passkey');
  await expectSound(page);
  await press(card, 'Connect Google Ads');
  await press(page, `Allow as ${email}`);

  await expect(page.getByText('Cancelled or never finished')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Old shop' })).toHaveCount(0);
  await expectSound(page);
  await page.getByRole('searchbox').fill('sao joao');
  await expect(page.getByText('Bakery')).toBeHidden();
  await press(page, /^Café São João/);
  await expect(card).toContainText('Auto-tagging is off');
  await expect(card).toContainText('Figures updated');
  await expect.poll(() => cafe.excluded()).toEqual(['203.0.113.9']);
  await expectSound(page);

  cafe.autoTagging = true;
  await press(card, 'Check again');
  await expect(card).not.toContainText('Auto-tagging is off');
  await press(card, /^Final URL suffix/);
  await expectSound(page);
  await press(page, 'Copy suffix');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(GOOGLE_URL_SUFFIX);

  cafe.finalUrlSuffix = GOOGLE_URL_SUFFIX;
  await press(card, /^Check again/);
  await expect(card).toContainText('Each click brings its keyword');

  await press(card, /^Campaigns/);
  await page.getByRole('checkbox', { name: 'Breakfast' }).click();
  await press(page, 'Close');
  await press(card, /^Campaigns/);
  await expect(page.getByRole('checkbox', { name: 'Breakfast' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Catering' }).click();
  await press(page, 'Done');
  await expect(card).toContainText('1 of 2');

  await press(card, 'Disconnect');
  await press(page.getByRole('dialog'), 'Disconnect');
  await expect(card).toContainText('Not connected');
  expect(cafe.excluded()).toEqual([]);
});

test('in the set-up, a refused consent and a read-only login are explained, and the path goes on', async ({
  page,
  stack,
}) => {
  const person = stack.google.addPerson({ accounts: [stack.google.addAccount({ name: 'Florist' })], readOnly: true });
  const user = await stack.addUser();
  const setup = `/setup?domainId=${(await user.addDomain()).id}&step=connect`;
  await openApp(page, user, setup);
  await press(page, 'Connect Google Ads');
  await press(page, 'Cancel');
  await expect(page.getByText('Access was not granted')).toBeVisible();
  await expectSound(page);
  await press(page, 'Back to accounts');

  await press(page, 'Connect Google Ads');
  await press(page, `Allow as ${person.email}`);
  await press(page, /^Florist/);
  await expect(page.getByRole('alert')).toContainText(/read/i);
  await expectSound(page);
  person.readOnly = false;
  await press(page, /^Florist/);
  await expect(cardOf(page)).toContainText('Connected');
  await expect(page).toHaveURL(setup);
  await expectSound(page);
});

test('with a dead token, disconnecting shows what would stay, and reconnecting sends the held block', async ({
  page,
  stack,
}) => {
  const user = await stack.addUser({ plan: 'enterprise' });
  const domainId = (await user.addDomain()).id;
  const { account, person } = await connectGoogle(user, stack.google, domainId);
  const block = (value: string) => user.call('createBlock', { body: { domainId, kind: 'ip', value } });
  await block('203.0.113.1');
  await expect.poll(() => account.excluded()).toHaveLength(1);
  stack.google.revoke(person);
  await block('203.0.113.2');

  await page.setViewportSize({ width: 320, height: 800 });
  await openApp(page, user, '/connect', 'pt-BR');
  const card = cardOf(page);
  await expect(card).toContainText('Expirado');
  await expectSound(page);
  await press(card, 'Desconectar');
  await press(page.getByRole('dialog'), 'Desconectar');
  await expect(page.getByRole('dialog')).toContainText('203.0.113.1');
  await expectSound(page);

  await press(page.getByRole('dialog'), /^Reconectar/);
  await press(page, `Allow as ${person.email}`);
  await expect(card).toContainText('Conectado');
  await expect(heading(page, 'Conectar contas')).toBeVisible();
  await expect.poll(() => account.excluded()).toEqual(['203.0.113.1', '203.0.113.2']);
  await expectSound(page);
});
