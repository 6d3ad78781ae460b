import { connectGoogle } from '../../dev/support/connect-google';
import { HONEST, JUNK, placementsOf, sendDisplayClicks } from '../../server/test/placements/support';
import { heading, openApp } from '../support/app';
import { button, chip, expect, test } from './fixtures';

test('a suspect is excluded in Google Ads, alone or with others, and that can be undone', async ({ page, stack }) => {
  const user = await stack.addUser();
  const [domain, account] = [await user.addDomain(), stack.google.addAccount()];
  const app = { placement: 'mobileapp::2-com.example.steps', clicks: 10, readers: 3 };
  await sendDisplayClicks(stack.deps, { domain, account }, [HONEST, app, JUNK]);
  await connectGoogle(user, stack.google, domain.id, { account });
  await expect
    .poll(() => placementsOf({ user, domainId: domain.id }))
    .toMatchObject({ openSuspects: ['junk.example'], unconfirmedSuspects: 0 });
  const row = (name: string) => page.getByTestId('placement').filter({ hasText: name, visible: true });

  await openApp(page, user, '/dashboard');
  await expect(row('junk.example')).toContainText('38 clicks, and nobody read the page; elsewhere 3 in 10 do.');
  await page.goto('/ads');
  await page.getByText('Placements', { exact: true }).click();
  await expect(heading(page, 'Placements')).toBeVisible();
  await expect(page.getByText('Performance Max names no placement')).toBeVisible();

  await button(page, 'Exclude the suspect').click();
  await expect(row('junk.example')).toContainText('Excluded');
  expect(account.excludedPlacements()).toEqual(['junk.example']);
  await button(page, 'Undo').click();
  await expect.poll(() => account.excludedPlacements()).toEqual([]);

  await button(page, 'Select').click();
  for (const name of ['junk.example', 'Step Counter']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Exclude 2').click();
  await expect.poll(() => account.excludedPlacements().sort()).toEqual(['2-com.example.steps', 'junk.example']);

  await chip(page, 'Excluded').click();
  await expect(row('news.example')).toBeHidden();
  await row('Step Counter').click();
  await button(page, 'Undo exclusion').click();
  await expect(row('Step Counter')).toBeHidden();
  expect(account.excludedPlacements()).toEqual(['junk.example']);
});
