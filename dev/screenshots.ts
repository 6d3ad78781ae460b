// Retakes the pictures in docs/images from the web build, on simulated traffic.
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { maxBy } from 'lodash-es';
import { seedDomain } from './seed/domain';
import { moveTo, untilLoaded } from './support/browse-app';
import { findChromium, QUIET_BROWSER_ARGS } from './support/chromium';
import type { SignedInUser } from './support/installation';
import { signInBrowser } from './support/sign-in-browser';
import { startStack, type Stack } from './support/stack';

const PHONE = { width: 390, height: 820 };
const GAP = 24;
const SYNC_SECONDS = 120;
const FILTERS: Record<string, string> = { '/visitors': 'Flagged', '/ledger': 'Fake' };

/** Gives each picture's screens, once Google's figures have arrived and every block is synced. */
async function prepare(stack: Stack, user: SignedInUser): Promise<Record<string, string[]>> {
  const account = stack.google.addAccount({ timeZone: 'America/New_York' });
  const { domain } = await seedDomain(stack, user, { account, days: 15, visitsPerDay: 400, fraudLevel: 1.5 });
  const query = { domainId: domain.id };
  await user.call('createBlock', { body: { ...query, kind: 'range', value: '192.0.2.0/24' } });
  for (let waited = 0; ; waited += 1) {
    const { account } = await user.call('getDashboard', { query: { ...query, range: '7d' } });
    const pending = await user.call('listBlocks', { query: { ...query, syncState: 'pending' } });
    if (account?.lastSyncAt && pending.items.length === 0) break;
    if (waited === SYNC_SECONDS) throw new Error('The seeded domain did not finish syncing with the Google stand-in.');
    await sleep(1000);
  }

  const { items } = await user.call('listVisitors', { query: { ...query, filter: 'blocked' } });
  const offenders = await Promise.all(items.map(({ id }) => user.call('getVisitor', { params: { id }, query })));
  const offender = maxBy(offenders, ({ reasons, clickCost }) => (clickCost ? reasons.length : 0));
  return {
    screens: ['/dashboard', '/visitors', `/visitor/${offender?.id}`, '/blocked'],
    evidence: ['/ads', '/reports', '/savings', '/ledger'],
  };
}

function sideBySide(shots: Buffer[]): string {
  const phones = shots.map(
    (shot) =>
      `<img src="data:image/png;base64,${shot.toString('base64')}" width="${PHONE.width}" style="border-radius: 16px">`,
  );
  return `<body style="margin: 0; display: flex; gap: ${GAP}px">${phones.join('')}</body>`;
}

const stack = await startStack();
const browser = await chromium.launch({ executablePath: findChromium(), args: QUIET_BROWSER_ARGS });
try {
  const user = await stack.addUser();
  const pictures = await prepare(stack, user);
  const context = await browser.newContext({
    baseURL: stack.url,
    viewport: PHONE,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  const [easel, phone] = [await context.newPage(), await context.newPage()];
  await signInBrowser(phone, user);
  await phone.goto('/settings');
  for (const [name, screens] of Object.entries(pictures)) {
    const shots: Buffer[] = [];
    for (const screen of screens) {
      await moveTo(phone, screen);
      if (FILTERS[screen]) await phone.getByRole('radio', { name: FILTERS[screen] }).click();
      await untilLoaded(phone);
      // Charts are drawn last, once their card has been measured.
      await phone.waitForTimeout(2000);
      shots.push(await phone.screenshot());
    }
    const path = fileURLToPath(new URL(`../docs/images/${name}.png`, import.meta.url));
    await easel.setViewportSize({ width: shots.length * (PHONE.width + GAP) - GAP, height: PHONE.height });
    await easel.setContent(sideBySide(shots));
    await easel.screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
} finally {
  await browser.close();
  await stack.stop();
}
