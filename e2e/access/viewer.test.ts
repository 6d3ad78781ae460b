import { moveTo } from '../../dev/support/browse-app';
import { addMember } from '../../dev/support/team';
import { expect } from '../screens/fixtures';
import { everyScreenOf, test } from '../screens/seeded';
import { openApp } from '../support/app';
import { screensOf } from '../support/screens';
import { refusalFinder } from './press-everything';

test('a viewer is shown no control that would be refused', async ({ page, stack, seeded, shop }) => {
  test.slow();
  const viewer = await addMember(seeded.user, await stack.addUser({ plan: 'free' }), { role: 'viewer' });
  const refusalsOn = await refusalFinder(page);
  const paths = (await everyScreenOf(seeded)).filter((path) => path !== '/ledger');
  await openApp(page, viewer, '/leads');
  await expect(page.getByTestId('lead').first(), "the owner's plan applies").toBeVisible();
  expect(await refusalsOn(paths)).toEqual([]);
  await moveTo(page, '/blocked/add');
  await expect(page.getByRole('heading', { name: 'Your role does not allow this' })).toBeVisible();

  await page.setViewportSize({ width: 1440, height: 900 });
  expect(await refusalsOn(paths)).toEqual([]);

  // A domain without an ad account shows other remedies.
  await shop.user.call('updateDomain', { params: { id: shop.domainId }, body: { autoBlock: false } });
  await openApp(page, await addMember(shop.user, await stack.addUser(), { role: 'viewer' }), '/dashboard');
  await expect(page.getByText(`To have this done, ask ${shop.user.user.email}.`)).toHaveCount(2);
  expect(await refusalsOn(screensOf('(signed-in)').filter((path) => !path.includes('[id]')))).toEqual([]);
});

test('the search finds such controls when the app takes a viewer for the owner', async ({ page, stack, shop }) => {
  const asOwner = await shop.user.call('listDomains');
  await page.route('**/api/domains', (route) => route.fulfill({ json: asOwner }));
  const refusalsOn = await refusalFinder(page);
  await openApp(page, await addMember(shop.user, await stack.addUser(), { role: 'viewer' }), '/savings');

  const found = (await refusalsOn(['/savings', '/allowlist'])).join('\n');
  expect(found).toMatch(/switch .*PATCH \/api\/domains/);
  expect(found).toMatch(/POST \/api\/allowlist/);
});
