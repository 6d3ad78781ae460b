import { fileURLToPath } from 'node:url';
import { addDays } from '@clickweir/contract';
import { field, openApp } from '../support/app';
import { button, chip, expect, expectTiles } from './fixtures';
import { test } from './seeded';

const LOGO = fileURLToPath(new URL('../../mobile/assets/icon.png', import.meta.url));

test('chosen dates carry across screens, and wrong or missing days are explained', async ({ page, shop }) => {
  await shop.connect({ clicks: 1 }, { clicks: 20 }, { clicks: 300 });
  const { period } = await shop.user.call('getReportDays', { query: { domainId: shop.domainId, range: 'today' } });
  const ago = (days: number) => addDays(period.to, -days);
  await openApp(page, shop.user, '/dashboard');
  await chip(page, 'Custom').click();
  for (const [from, to, complaint] of [
    [ago(1), ago(2), 'The end date is before the start.'],
    [ago(1), ago(-1), 'This date is in the future.'],
    [ago(500), ago(1), 'Choose up to 13 months at a time.'],
  ]) {
    await field(page, 'From').fill(from);
    await field(page, 'To').fill(to);
    await button(page, 'Show these dates').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(complaint);
  }
  await field(page, 'From').fill(ago(100));
  await button(page, 'Show these dates').click();
  await expectTiles(page, { Clicks: '320' });
  await page.goto('/keywords');
  await expect(page.getByText(/^Figures begin on .* Google Ads figures and prices begin on/)).toBeVisible();
});

test("the client's report takes a name, a logo and a recipient, and prints on one page", async ({ page, seeded }) => {
  await openApp(page, seeded.user, '/client-report', 'en');
  await field(page, 'Agency name').fill('Northlight Media');
  await button(page, 'Save').click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a logo' }).click();
  await (await choosing).setFiles(LOGO);
  await expect(button(page, 'Remove the logo')).toBeVisible();

  await button(page, 'Add an address').click();
  await page.getByRole('dialog').getByRole('textbox').fill('owner@shop.example');
  await button(page, 'Send every month').click();
  await expect(button(page, 'Remove owner@shop.example')).toBeVisible();

  await page.getByRole('radio', { name: 'Português' }).click();
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Open the report' }).click();
  const report = await opening;
  await expect(report.getByRole('heading', { name: 'O que foi feito' })).toBeVisible();
  await expect(report.locator('header')).toHaveText('Northlight Media');
  await expect(report.locator('header img')).not.toHaveJSProperty('naturalWidth', 0);
  expect((await report.pdf({ preferCSSPageSize: true })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
