import { connectGoogle } from '../../dev/support/connect-google';
import { button, expect, test } from '../screens/fixtures';
import { field, openApp } from '../support/app';

test('an agency blocks on all domains, copies the list by hand, and links a second client without Google', async ({
  page,
  context,
  stack,
}) => {
  const { google } = stack;
  const user = await stack.addUser();
  await user.addDomain({ hostname: 'cafe.example' });
  const { id } = await user.addDomain({ hostname: 'bakery.example' });
  const [bakery, cafe] = [google.addAccount({ name: 'Bakery' }), google.addAccount({ name: 'Café' })];
  const person = google.addPerson({ accounts: [google.addAccount({ clients: [bakery, cafe] })] });
  await connectGoogle(user, google, id, { account: bakery, person });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  await openApp(page, user, '/blocked/add');
  await field(page, 'IP address').fill('203.0.113.0/24');
  await page.getByRole('switch', { name: 'On all 2 domains' }).click();
  await button(page, 'Block').click();
  await expect(page.getByTestId('domain-result')).toHaveText([
    /bakery.*Added/,
    /cafe.*Waiting for a Google Ads account/,
  ]);
  await button(page, 'Done').click();

  await page.getByRole('button', { name: /^Copy for Google Ads/ }).click();
  await button(page, 'Copy 1 address').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('203.0.113.*');

  await button(page, 'Connect Google Ads').click();
  await button(page, 'Use my connected login').click();
  await expect(page.getByRole('button', { name: /^Bakery/ })).toContainText('Already linked to bakery.example');
  await page.getByRole('button', { name: /^Café/ }).click();
  await expect.poll(() => [bakery.excluded(), cafe.excluded()]).toEqual([['203.0.113.0/24'], ['203.0.113.0/24']]);
});
