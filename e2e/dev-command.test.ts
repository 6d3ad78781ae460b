import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { loginOf } from '../dev/seed/accounts';
import { TEST_PASSWORD } from '../dev/support/installation';
import { listen } from '../dev/support/listen';
import { field } from './support/app';
import { expect, test } from './support/test';

// Metro may have to bundle the whole app with nothing in its cache.
const START_TIMEOUT = 480_000;

function startDevCommand() {
  // In a process group of its own, so that a signal reaches all of it, as Ctrl-C does.
  const child = spawn('npm', ['run', 'dev', '--', '--temporary', '--quick'], { detached: true });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    async printed(pattern: RegExp) {
      const isSettled = () => pattern.test(output) || child.exitCode !== null;
      await expect.poll(isSettled, { timeout: START_TIMEOUT, intervals: [20] }).toBe(true);
      expect(output).toMatch(pattern);
      return pattern.exec(output)![1];
    },
    async stop() {
      if (child.exitCode === null) process.kill(-child.pid!, 'SIGINT');
      await closed;
    },
  };
}

test('npm run dev gets past taken ports, and connects both platforms through the screens', async ({ page }) => {
  test.setTimeout(START_TIMEOUT + 240_000);
  page.setDefaultTimeout(90_000);
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  const takePort = (port: number) => listen((_request, response) => response.end('Another program'), port);

  const others = [await takePort(3000)];
  const dev = startDevCommand();
  try {
    others.push(await takePort(Number(await dev.printed(/Starting Expo on port (\d+)/))));
    await page.goto(await dev.printed(/App +(http\S+)/));
    const [ad, google] = [await dev.printed(/curl -L (\S+)/), await dev.printed(/exclusions +(http\S+)/)];
    const read = async (url: string) => (await fetch(url, { headers: { 'User-Agent': 'curl/8.5.0' } })).text();
    const [address] = /203\.0\.113\.\d+/.exec(await read(new URL('/ads', ad).href))!;
    await read(ad);
    await expect.poll(() => read(google), { timeout: 60_000 }).toMatch(new RegExp(`${address}\\b`));

    await field(page, 'Email').fill(loginOf('enterprise'));
    await field(page, 'Password').fill(TEST_PASSWORD);
    await press('Sign in');
    await page.getByRole('tab', { name: 'Settings' }).waitFor();
    await page.goto(new URL('/connect', page.url()).href);

    for (const [name, consent] of [
      ['Google Ads', 'Allow as agency@google.example'],
      ['Meta Ads', /^Continue as/],
    ] as const) {
      const card = page.getByRole('region', { name });
      await card.getByRole('button', { name: 'Disconnect' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
      await card.getByRole('button', { name: /^Connect |another login/ }).click();
      await press(consent);
      await page.waitForURL('**/connect/accounts?*');
      expect((await page.request.get(page.url())).status(), 'the picker survives a reload').toBe(200);
      if (name === 'Google Ads') await field(page, 'Search by name or ID').fill('Outfitter');
      await press(/^Outfitter/);
      await expect(card).toContainText('Connected');
    }
  } finally {
    await dev.stop();
    await Promise.all(others.map((other) => other.stop()));
  }
});
