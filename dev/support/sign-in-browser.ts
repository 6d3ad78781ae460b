import type { Page } from '@playwright/test';
import type { SignedInUser } from './installation';

/** Leaves in the browser what signing in would, without the cost of the form. The page needs a `baseURL`. */
export async function signInBrowser(page: Page, user: SignedInUser): Promise<void> {
  const stored = { 'clickweir.token': user.token, 'clickweir.user': JSON.stringify(await user.call('getMe')) };
  await page.goto('/healthz');
  await page.evaluate((entries) => void Object.assign(localStorage, entries), stored);
}
