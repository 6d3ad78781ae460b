import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs in the page: text that leaves its box, words split across lines, and controls too small for a thumb. */
function findLayoutFaults() {
  const faults: string[] = [];
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], svg');

  function leavesItsBox(element: Element, text: DOMRect) {
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, display } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (display === 'inline' || display === 'contents') continue;
      const { left, right, bottom } = box.getBoundingClientRect();
      if (text.left < left - 1 || text.right > right + 1) return true;
      if (box === element && overflowX !== 'visible' && text.bottom > bottom + 2) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    if (!isShown(node.parentElement!)) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (leavesItsBox(node.parentElement!, range.getBoundingClientRect())) faults.push(`clipped: ${word}`);
      if (/^\p{L}+$/u.test(word) && range.getClientRects().length > 1) faults.push(`split: ${word}`);
    }
  }

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox'].map((role) => `[role="${role}"]`);
  for (const control of root.querySelectorAll(roles.join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.round(Math.min(width, height)) < 44) {
      faults.push(`too small: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  if (/\[missing |\{\{|undefined|NaN/.test((root as HTMLElement).innerText)) faults.push('a text was not filled in');
  return faults;
}

export function layoutFaults(page: Page) {
  return page.evaluate(findLayoutFaults);
}

export async function accessibilityFaults(page: Page) {
  // Axe's source is over a megabyte, and would otherwise be sent to the page twice for every check.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // The app has no frames, and this mode saves opening a second page for each check.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}
