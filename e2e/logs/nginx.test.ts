import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { connectGoogle } from '../../dev/support/connect-google';
import { findProgram } from '../../dev/support/find-program';
import { CHROME } from '../../dev/support/hits';
import { listen } from '../../dev/support/listen';
import { spawnBuilt } from '../../dev/support/server-process';
import { expect, test } from '../support/test';

const NGINX = findProgram('nginx');
const [BOT, WITH_SCRIPTS, WITHOUT_SCRIPTS] = ['203.0.113.9', '198.51.100.7', '192.0.2.33'];

// Every visitor comes from loopback, so each names an address as a proxy on the site's own network would.
const configuration = (port: number, serverUrl: string, serverKey: string) => `
  daemon off; pid nginx.pid; error_log stderr; events {}
  http {
    ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path temp;`).join(' ')}
    types { text/html html; text/css css; }
    log_format main '$remote_addr - $remote_user [$time_local] "$request" $status $body_bytes_sent '
                    '"$http_referer" "$http_user_agent" "$http_x_forwarded_for"';
    access_log access.log main;
    server {
      listen 127.0.0.1:${port};
      root .;
      log_not_found off;
      location ~ ^/t(\\.js)?$ {
        proxy_pass ${serverUrl.replace('localhost', '127.0.0.1')};
        proxy_set_header X-Forwarded-For "";
        proxy_set_header Clickweir-Server-Key ${serverKey};
        proxy_set_header Clickweir-Visitor-IP $http_x_forwarded_for;
      }
    }
  }`;

test('behind real nginx, each click counts once and a curl is excluded', async ({ stack, browser }) => {
  if (!NGINX) console.warn('Skipped the test behind real nginx, which is not installed.');
  test.skip(!NGINX, 'nginx is not installed');
  test.slow();
  const user = await stack.addUser();
  const domain = await user.addDomain({ hostname: 'nginx.localhost' });
  const params = { id: domain.id };
  await user.call('updateDomain', { params, body: { proxies: ['private'] } });
  const { serverKey } = await user.call('renewServerKey', { params });
  const { account } = await connectGoogle(user, stack.google, domain.id);

  const { port, stop: freePort } = await listen(() => undefined);
  await freePort();
  const origin = `http://nginx.localhost:${port}`;
  const folder = await mkdtemp(`${tmpdir()}/clickweir-nginx-`);
  const log = `${folder}/access.log`;
  const files = {
    'nginx.conf': configuration(port, stack.url, serverKey),
    'index.html': `<!doctype html><link rel="stylesheet" href="/shop.css">${domain.snippet.replace(stack.url, origin)}Shop`,
    'shop.css': 'body { margin: 0 }',
    'access.log': '',
  };
  await chmod(folder, 0o755);
  for (const [name, content] of Object.entries(files)) await writeFile(`${folder}/${name}`, content);
  const nginx = spawn(NGINX!, ['-p', folder, '-c', 'nginx.conf'], { stdio: 'inherit' });
  const follower = spawnBuilt('admin', stack.environment, ['logs:import', domain.hostname, log, '--follow'], 'pipe');
  const [summary, ended] = [text(follower.stdout!), Promise.all([once(nginx, 'exit'), once(follower, 'exit')])];

  async function clickAd(ip: string, gclid: string, javaScriptEnabled: boolean) {
    const extraHTTPHeaders = { 'X-Forwarded-For': ip };
    const page = await browser.newPage({ javaScriptEnabled, userAgent: CHROME, extraHTTPHeaders });
    const reported = javaScriptEnabled && page.waitForResponse(`${origin}/t`);
    await page.goto(`${origin}/?gclid=${gclid}`, { referer: 'https://www.google.com/' });
    await reported;
    await page.close();
  }
  const clicks = async () => (await user.call('listClicks', { query: { domainId: domain.id, range: '7d' } })).items;
  const patiently = { timeout: 60_000 };

  try {
    await expect.poll(() => existsSync(`${folder}/nginx.pid`)).toBe(true);
    await clickAd(WITH_SCRIPTS, 'scripts', true);
    await clickAd(WITHOUT_SCRIPTS, 'plain', false);
    await expect.poll(clicks, patiently).toHaveLength(2);

    await rename(log, `${log}.1`);
    nginx.kill('SIGUSR1');
    await expect.poll(() => existsSync(log)).toBe(true);
    const ad = `http://127.0.0.1:${port}/?gclid=curl`;
    await promisify(execFile)('curl', ['--fail', '--noproxy', '*', '-H', `X-Forwarded-For: ${BOT}`, ad]);
    await expect.poll(() => account.excluded(), patiently).toContain(BOT);

    const byAddress = Object.fromEntries((await clicks()).map((click) => [click.ip, click]));
    expect(await clicks()).toHaveLength(3);
    expect(byAddress).toMatchObject({
      [BOT]: { verdict: 'fake', sources: ['log'] },
      [WITH_SCRIPTS]: { sources: ['tracker', 'log'] },
      [WITHOUT_SCRIPTS]: { verdict: 'valid', sources: ['log'] },
    });
    expect(account.excluded()).not.toContain(WITHOUT_SCRIPTS);
  } finally {
    nginx.kill();
    follower.kill('SIGINT');
    await ended;
    await rm(folder, { recursive: true });
  }
  expect(await summary).toContain('Ad clicks: 3');
});
