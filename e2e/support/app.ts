import type { Locale } from '@clickweir/contract';
import type { Page } from '@playwright/test';
import { signInBrowser } from '../../dev/support/sign-in-browser';
import type { SignedInUser } from '../../dev/support/installation';

/** Opens a screen of the app as this user, in the user's language unless another is given. */
export async function openApp(page: Page, user: SignedInUser, path = '/', locale?: Locale): Promise<void> {
  if (locale) await user.call('updateMe', { body: { locale } });
  await signInBrowser(page, user);
  await page.goto(path);
}

/** Screens further back in the stack stay in the page, hidden. */
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true, level: 1 });
