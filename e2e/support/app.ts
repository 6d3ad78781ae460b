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
