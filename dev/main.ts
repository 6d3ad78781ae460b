import { once } from 'node:events';
import { createLog } from '../server/src/log';
import { startExpo, warmUp } from './expo';
import { loginOf, seedAccounts } from './seed/accounts';
import { startTrickle } from './seed/trickle';
import { demoShop, SHOP_HOSTNAME } from './shop/shop';
import { documentationAddress, visitorProxy } from './shop/visitor-proxy';
import { NoPostgresError } from './support/database';
import { TEST_PASSWORD } from './support/installation';
import { freePort, listen } from './support/listen';
import { startStack } from './support/stack';

const [appPort, serverPort, shopPort] = [await freePort(8081), await freePort(3000), await freePort(4100)];
const [appUrl, serverUrl] = [`http://localhost:${appPort}`, `http://localhost:${serverPort}`];

const stack = await startStack({
  purpose: 'dev',
  ports: { mail: await freePort(4101), google: await freePort(4102), meta: await freePort(4103) },
  settings: {
    PUBLIC_URL: serverUrl,
    APP_URL: appUrl,
    APP_RETURN_URLS: 'clickweir://,exp://',
    GOOGLE_DAILY_OPERATIONS: '15000',
  },
  parts: { log: createLog('warn') },
}).catch((error: unknown) => {
  if (!(error instanceof NoPostgresError)) throw error;
  console.error(error.message);
  process.exit(1);
});

// All but Expo runs in this process, and the database is made anew each time, so exiting ends everything.
const expo = startExpo(appPort, serverUrl);
process.on('exit', () => expo.kill());
void Promise.race([once(expo, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() =>
  process.exit(expo.exitCode ?? 0),
);

// A phone on this network calls the server too.
const disguise = { ip: documentationAddress() };
await listen(visitorProxy(stack.url, disguise), serverPort, '0.0.0.0');

console.log('Seeding 30 days of traffic and bundling the app…');
const [shop] = await Promise.all([seedAccounts(stack), warmUp(expo, appUrl)]);
const ads = (shop.simulation.campaigns ?? []).flatMap(({ id, keywords }) =>
  keywords.slice(0, 2).map((keyword) => ({ keyword, campaignId: id })),
);
await listen(demoShop(shop.domain.snippet, ads, disguise), shopPort);
startTrickle(stack.url, stack.parts.log, shop);

console.log(`
Clickweir is running. Ctrl-C ends it.

  App                   ${appUrl}
  Demo shop's ads       http://${SHOP_HOSTNAME}:${shopPort}/ads
  API                   ${serverUrl}/api/openapi.json
  Caught mail           ${stack.mail.url}
  Google's exclusions   ${stack.google.url}
  Submit a Meta lead    ${stack.meta.url}

Test logins, each with the password ${TEST_PASSWORD}

  ${loginOf('pro').padEnd(31)}owns the demo shop
  ${loginOf('enterprise').padEnd(31)}an agency: two domains, Meta and leads
  ${loginOf('free').padEnd(31)}has no domain yet
`);
