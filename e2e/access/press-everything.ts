import type { Page } from '@playwright/test';
import { moveTo, untilLoaded } from '../../dev/support/browse-app';

const LEFT_ALONE = [
  // These only lead away, or concern the user's own account.
  /^(Back|Cancel|Close|Sign out|Delete account|English|Português.*)$|^(Leave the team|Notifications|Phone number|Email)|switch domain$/,
  // These only sort, filter or open figures, and there are hundreds.
  /^Sort by|^(Highest|Lowest) first$|\d%|ad clicks?\b|^[\w ]+: \$?\d/,
];
const MAX_PRESSES_ON_A_SCREEN = 100;

interface Progress {
  leftAlone: RegExp[];
  /** Controls in the order in which they first appeared. */
  seen: string[];
  pressed: string[];
}

/** Runs in the page. It presses the newest control first, so that what one press brings up is tried before it goes. */
function pressNext({ leftAlone, seen, pressed }: Progress) {
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const sheet = [...document.querySelectorAll('[aria-modal="true"]')].findLast(isShown);
  const root = sheet ?? [...document.querySelectorAll('[role="main"]')].findLast(isShown);
  const roles = ['tab', 'button', 'link', 'checkbox', 'radio', 'switch', 'row'];
  const controls = new Map<string, HTMLElement>();
  for (const role of roles) {
    for (const control of root?.querySelectorAll<HTMLElement>(`[role="${role}"]`) ?? []) {
      const label = control.ariaLabel ?? control.textContent;
      if (!isShown(control) || control.ariaDisabled === 'true' || leftAlone.some((words) => words.test(label)))
        continue;
      // Chips only choose a filter or a range, and a column's title only sorts.
      if (control.closest('[role="radiogroup"], [role="columnheader"]')) continue;
      // One row stands for its whole list.
      const firstText = document.createTreeWalker(control, NodeFilter.SHOW_TEXT).nextNode()?.textContent ?? label;
      const rowKind = control.closest('[data-testid]')?.getAttribute('data-testid');
      const name = role === 'checkbox' || role === 'radio' ? '' : (rowKind ?? firstText.replace(/\d+/g, '#'));
      const key = `${sheet ? 'in a sheet, ' : ''}${role} "${name}"`;
      if (!controls.has(key)) controls.set(key, control);
      if (!seen.includes(key)) seen.push(key);
    }
  }
  const key = seen.findLast((each) => controls.has(each) && !pressed.includes(each));
  if (key) controls.get(key)!.click();
  else sheet?.querySelector<HTMLElement>('[aria-label="Close"]')?.click();
  return { key, seen, isInSheet: !!sheet };
}

/**
 * Gives a function that presses every control of these screens and of their sheets, each once, and tells what the
 * server or the app refused for lack of a role.
 */
export async function refusalFinder(page: Page) {
  const refusals = new Set<string>();
  const progress = new Map<string, Progress>();
  let step = '';
  page.on('response', (response) => {
    if (response.status() === 403)
      refusals.add(`${step}: ${response.request().method()} ${new URL(response.url()).pathname}`);
  });
  // Links to other sites stay closed.
  await page.addInitScript(() => void (window.open = () => null));
  await page.route(
    ({ hostname }) => hostname !== 'localhost',
    (route) => route.abort(),
  );

  async function fillInSheet() {
    const field = page.getByRole('dialog').getByRole('textbox').first();
    if ((await field.count()) && !(await field.inputValue())) await field.fill('192.0.2.77');
  }

  async function pressAllOn(path: string) {
    const state = progress.get(path) ?? { leftAlone: LEFT_ALONE, seen: [], pressed: [] };
    progress.set(path, state);
    step = path;
    // A form that was left half changed would ask before the app moves on.
    const form = page.getByRole('button', { name: 'Save', exact: true }).or(page.getByRole('textbox'));
    if (await form.count()) await page.goto(path);
    else if (!page.url().endsWith(path)) await moveTo(page, path);
    await untilLoaded(page);
    const home = new URL(page.url());
    let opener: string | undefined;
    for (let presses = 0; presses < MAX_PRESSES_ON_A_SCREEN; presses += 1) {
      const { key, seen, isInSheet } = await page.evaluate(pressNext, state);
      state.seen = seen;
      if (!key && !isInSheet) return;
      if (key) {
        step = `${path}, ${key}`;

        // A press may close the sheet, so it is opened again until nothing in it is left.
        state.pressed = [...state.pressed.filter((each) => !isInSheet || each !== opener), key];
        if (!isInSheet) opener = key;
      }
      await untilLoaded(page);
      await fillInSheet();
      if (new URL(page.url()).pathname === home.pathname) continue;
      if (await page.getByRole('heading', { name: 'Your role does not allow this' }).count()) refusals.add(step);
      await moveTo(page, home.pathname + home.search);
      await untilLoaded(page);
    }
    throw new Error(`There is no end to the controls: ${step}`);
  }

  return async (paths: string[]) => {
    for (const path of paths) await pressAllOn(path);
    return [...refusals];
  };
}
