import type { Page } from '@playwright/test';

const FRAMES_TO_LAY_OUT = 3;

/** Waits until no skeleton is left on the screen, and what replaced it has been laid out. */
export async function untilLoaded(page: Page): Promise<void> {
  const skeletons = page.getByTestId('loading').filter({ visible: true });
  await page.getByRole('main').first().waitFor();
  do {
    await skeletons.first().waitFor({ state: 'detached' });
    await page.evaluate(async (frames) => {
      for (let frame = 0; frame < frames; frame += 1) await new Promise(requestAnimationFrame);
    }, FRAMES_TO_LAY_OUT);
  } while (await skeletons.count());
}

/** Moves to another screen as the browser's Back and Forward do, without loading the app again. */
export async function moveTo(page: Page, path: string): Promise<void> {
  const leaving = await page.getByRole('main').first().elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await leaving?.waitForElementState('hidden');
}
