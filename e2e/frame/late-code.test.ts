import { gzipSync } from 'node:zlib';
import { sum } from 'lodash-es';
import { moveTo } from '../../dev/support/browse-app';
import { button, expect, expectTiles, swipeLeft, test } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';
import { screensOf } from '../support/screens';

const SCREEN_CODE = '**/rest-*.js';
const GESTURE_CODE = '**/GestureRow-*.js';

test('the first scripts are at most 600 KB gzipped, and draw Sign in by themselves', async ({ page, request }) => {
  const html = await (await request.get('/')).text();
  const first = [...html.matchAll(/<script src="(.+?)"/g)].map(([, path]) => path);
  const sizes = await Promise.all(first.map(async (path) => gzipSync(await (await request.get(path)).body()).length));
  expect(sum(sizes)).toBeLessThanOrEqual(600_000);

  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !first.includes(pathname),
    (route) => route.abort(),
  );
  await page.goto('/');
  await expect(field(page, 'Email')).toBeVisible();
});

test.describe('with a blocked bot', () => {
  test.beforeEach(async ({ shop }) => {
    await shop.fakeClick({ ip: '203.0.113.9' });
    await expect.poll(shop.blocks).toHaveLength(1);
  });

  test('an app that goes offline after starting opens every screen, in either language', async ({
    page,
    context,
    shop,
  }) => {
    await openApp(page, shop.user, '/blocked');
    await page.getByTestId('swipeable').waitFor();
    // Routing switches the browser's own cache off, so the app has only what it fetches after this start.
    await page.route(GESTURE_CODE, (route) => route.continue());
    const [lastScript] = await Promise.all([page.waitForResponse(GESTURE_CODE), page.goto('/')]);
    await lastScript.finished();
    await expectTiles(page, { 'Fraud rate': '100.0%' });

    await context.setOffline(true);
    const faults: string[] = [];
    page.on('pageerror', ({ message }) => faults.push(message));
    page.on('request', (request) => request.resourceType() === 'script' && faults.push(request.url()));
    for (const path of screensOf('(signed-in)')) {
      await moveTo(page, path.replace('[id]', shop.domainId));
      // A screen that waits for its script has the app's name for a title.
      await expect(page.getByRole('heading', { level: 1 }), path).not.toHaveText('Clickweir');
    }

    await moveTo(page, '/dashboard');
    await expectTiles(page, { 'Fraud rate': '100.0%' });
    await expect(page.getByRole('slider').locator('svg').first()).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
    await moveTo(page, '/blocked');
    await swipeLeft(page.getByTestId('block').filter({ visible: true }));
    await expect(button(page, 'Desbloquear')).toBeVisible();
    expect(faults).toEqual([]);
  });

  test('a screen whose script has not arrived says so, and Retry fetches it', async ({ page, shop }) => {
    await page.route(SCREEN_CODE, (route) => route.abort());
    await openApp(page, shop.user);
    await expectTiles(page, { 'Fraud rate': '100.0%' });
    await page.getByRole('tab', { name: 'Visitors' }).click();
    await expect(heading(page, 'Clickweir')).toBeVisible();
    await expect(page.getByRole('main').getByText('has not been downloaded yet')).toBeVisible();
    expect(await page.content()).not.toContain('[missing');

    await button(page, 'Retry').focus();
    await page.unroute(SCREEN_CODE);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('main').getByText('203.0.113.9')).toBeVisible();
  });

  test('a screen whose script was replaced by a new release says so, and Retry loads that', async ({ page, shop }) => {
    // The page of an earlier release: its first script has another name, and its second is gone.
    await page.route(
      '/visitors',
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replace('.js"', '.js?earlier"') });
      },
      { times: 1 },
    );
    await page.route(SCREEN_CODE, (route) => route.fulfill({ status: 404 }), { times: 1 });
    await openApp(page, shop.user, '/visitors');
    await expect(page.getByText('Clickweir has been updated')).toBeVisible();
    await Promise.all([page.waitForEvent('load'), button(page, 'Retry').click()]);
    await expect(page.getByText('203.0.113.9')).toBeVisible();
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
});
