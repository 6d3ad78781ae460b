import { moveTo } from '../../dev/support/browse-app';
import { button, expect, expectTiles, swipeLeft, test } from '../screens/fixtures';
import { openApp } from '../support/app';
import { screensOf } from '../support/screens';

const GESTURE_CODE = '**/GestureRow-*.js';

test.beforeEach(async ({ shop }) => {
  await shop.fakeClick({ ip: '203.0.113.9' });
  await expect.poll(shop.blocks).toHaveLength(1);
});

test('an app that goes offline after starting opens every screen, with its cached data', async ({
  page,
  context,
  shop,
}) => {
  await openApp(page, shop.user, '/blocked');
  await page.getByTestId('swipeable').waitFor();
  // Routing switches the browser's own cache off, so the app has only what it fetches after this start.
  await page.route(GESTURE_CODE, (route) => route.continue());
  const [gestureCode] = await Promise.all([page.waitForResponse(GESTURE_CODE), page.goto('/')]);
  await gestureCode.finished();

  await context.setOffline(true);
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  page.on('request', (request) => request.resourceType() === 'script' && faults.push(request.url()));
  for (const path of screensOf('(signed-in)')) {
    await moveTo(page, path.replace('[id]', shop.domainId));
    await expect(page.getByRole('main').first()).toBeVisible();
  }

  await moveTo(page, '/dashboard');
  await expectTiles(page, { 'Fraud rate': '100.0%' });
  await expect(page.getByRole('slider').locator('svg').first()).toBeVisible();
  await moveTo(page, '/blocked');
  await swipeLeft(page.getByTestId('block').filter({ visible: true }));
  await expect(button(page, 'Unblock')).toBeVisible();
  expect(faults).toEqual([]);
});

test('when the code for swiping is gone from the server, a tap still unblocks', async ({ page, shop }) => {
  await page.route(GESTURE_CODE, (route) => route.fulfill({ status: 404 }));
  await Promise.all([page.waitForRequest(GESTURE_CODE), openApp(page, shop.user, '/blocked')]);
  await page.getByTestId('block').click();
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect.poll(shop.blocks).toEqual([]);
});

test('code that could not be fetched is fetched when the network is back', async ({ page, context, shop }) => {
  await page.route(GESTURE_CODE, (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForRequest(GESTURE_CODE), openApp(page, shop.user, '/blocked')]);
  await page.getByTestId('block').waitFor();
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByTestId('swipeable')).toHaveCount(0);

  await context.setOffline(false);
  await swipeLeft(page.getByTestId('block'));
  await button(page, 'Unblock').click();
  await expect.poll(shop.blocks).toEqual([]);
});
