import { setTimeout as sleep } from 'node:timers/promises';
import { makeAccount, makeAdSet, makePage, makePixel } from '../../dev/stand-ins/meta';
import { connectMeta } from '../../dev/support/connect-meta';
import { textsFromTop } from '../screens/fixtures';
import { heading, openApp } from '../support/app';
import { expect, test } from '../support/test';

test('Meta is connected, set up, switched on and disconnected from the app', async ({ page, stack }) => {
  const user = await stack.addUser({ plan: 'enterprise' });
  await user.addDomain();
  const adSets = [makeAdSet(), makeAdSet({ name: 'Old', refusal: 'This interest is retired.' })];
  const account = makeAccount({ adSets, pixels: [makePixel({ name: 'Blog pixel' }), makePixel()] });
  const pages = [makePage({ name: 'The Blog' }), makePage()];
  const person = stack.meta.addPerson({ accounts: [account], pages });
  const card = page.getByRole('region', { name: 'Meta Ads' });
  const press = (name, within = page) => within.getByRole('button', { name }).click();
  const sheet = page.getByRole('dialog');

  await openApp(page, user, '/connect');
  await press('Connect Meta Ads');
  await page.getByLabel('business_management').uncheck();
  await press(`Continue as ${person.name}`);
  await press(account.name);
  await expect(card).toContainText('Pages that belong to a business may be missing.');

  await press(/^Pages/, card);
  await page.getByRole('switch', { name: 'The Shop' }).click();
  await expect(page.getByText('Receiving leads')).toBeVisible();
  expect(pages.map(({ subscribed }) => subscribed)).toEqual([false, true]);
  await press('Back');

  await press(/^Pixel/, card);
  await page.getByRole('radio', { name: 'Shop pixel' }).click();
  await press('Meta protection', card);
  await page.getByRole('switch', { name: 'Exclude offenders' }).click();
  await expect(sheet).toContainText(/Visitor data goes to Meta.*returns its ads to review/s);
  expect(account.audiences).toEqual([]);
  await press('Switch on', sheet);
  await expect
    .poll(() => textsFromTop(page.getByTestId('ad-set')))
    .toEqual([
      expect.stringMatching(/Old.*This interest is retired.*Refused/),
      expect.stringMatching(/Broad.*Protected/),
    ]);
  await press('Back');
  await expect(card).toContainText('1 of 2 ad sets protected');

  adSets[0].refusal = 'This ad set has errors.';
  await press('Disconnect', card);
  await press('Disconnect', sheet);
  await expect(card).toContainText(/Disconnecting is on hold.*Broad.*This ad set has errors/);
  delete adSets[0].refusal;
  await press('Retry', card);
  await expect(card).toContainText('Not connected');
  expect([adSets[0].targeting.excluded_custom_audiences, account.audiences, pages[1].subscribed]).toEqual([
    undefined,
    [],
    false,
  ]);

  await page.goto(`${stack.url}/ads`);
  await page.getByText('Meta Ads', { exact: true }).click();
  await press('Lead forms');
  await expect(heading(page, 'Leads')).toBeVisible();
});

test('Pages that are switched on in quick succession over a slow network are all kept', async ({ page, stack }) => {
  const user = await stack.addUser({ plan: 'enterprise' });
  const account = makeAccount();
  const pages = ['Água', 'Blog', 'Shop'].map((name) => makePage({ name }));
  const person = stack.meta.addPerson({ accounts: [account], pages });
  await connectMeta(user, stack.meta, (await user.addDomain()).id, { account, person });
  await openApp(page, user, '/meta/pages');
  await page.route('**/api/meta/**', (route) => sleep(300).then(() => route.continue()));

  for (const { name } of pages) await page.getByRole('switch', { name }).click();
  await expect(page.getByText('Receiving leads')).toHaveCount(3);
  expect(pages.map(({ subscribed }) => subscribed)).toEqual([true, true, true]);
});

test('below Enterprise a link to the leads shows the lock and asks for no Meta data', async ({ page, stack }) => {
  const user = await stack.addUser({ plan: 'pro' });
  await user.addDomain();
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await openApp(page, user, '/leads');
  await expect(page.getByText('Meta Ads is part of Enterprise')).toBeVisible();
  expect(asked).toContain('/api/domains');
  expect(asked.filter((path) => /^\/api\/(lead|meta)/.test(path))).toEqual([]);
});
