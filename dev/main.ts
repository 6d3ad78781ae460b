import { parseArgs } from 'node:util';
import express from 'express';
import { once } from 'lodash-es';
import { createLog } from '../server/src/core/log';
import { startExpo, warmUp } from './expo';
import { loginOf, seedAccounts } from './seed/accounts';
import { startTrickle } from './seed/trickle';
import { demoShop, SHOP_HOSTNAME } from './shop/shop';
import { followedAccessLog } from './shop/shop-log';
import { documentationAddress, visitorProxy } from './shop/visitor-proxy';
import { checkPostgres } from './support/database';
import { TEST_PASSWORD } from './support/installation';
import { listen } from './support/listen';
import { startStack } from './support/stack';

const options = { temporary: { type: 'boolean' }, quick: { type: 'boolean' } } as const;
const { temporary, quick } = parseArgs({ options }).values;
const days = quick ? 2 : 30;

await checkPostgres().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

// Exiting ends everything, and the next start makes `clickweir_dev` anew. Only a temporary database has to be dropped.
let cleanUp = (): Promise<void> => Promise.resolve();
let isExiting = false;
function exit(code: number): void {
  isExiting = true;
  void cleanUp().finally(() => process.exit(code));
}
process.on('SIGINT', () => exit(0)).on('SIGTERM', () => exit(0));

// Expo and the server are told this address, so its port is opened first. A phone on this network calls it too.
const front = express();
const serverUrl = `http://localhost:${(await listen(front, 3000, '0.0.0.0')).port}`;

const expo = await startExpo(8081, serverUrl);
expo.process.on('exit', (code) => exit(code ?? 0));

const starting = startStack({
  purpose: temporary ? 'test' : 'dev',
  ports: { mail: 4101, google: 4102, meta: 4103, receiver: 4104 },
  settings: {
    PUBLIC_URL: serverUrl,
    APP_URL: expo.url,
    APP_RETURN_URLS: 'clickweir://,exp://',
    GOOGLE_DAILY_OPERATIONS: '15000',
  },
  deps: { log: createLog('warn') },
});
if (temporary) cleanUp = once(async () => (await starting).stop());
const stack = await starting;

const disguise = { ip: documentationAddress() };
front.use(visitorProxy(stack.url, disguise));

console.log(`Seeding ${days} days of traffic and bundling the app…`);
const [{ shop, seedOtherClients }] = await Promise.all([seedAccounts(stack, days), warmUp(expo)]);
const ads = (shop.simulation.campaigns ?? []).flatMap(({ id, keywords }) =>
  keywords.slice(0, 2).map((keyword) => ({ keyword, campaignId: id })),
);
const googleTag = (orderId: string): void => shop.account.convert(orderId, new Date());
const accessLog = followedAccessLog(stack.deps, shop.domain.id, disguise);
const { port: shopPort } = await listen(
  express().use(accessLog, demoShop(shop.domain.snippet, ads, disguise, googleTag)),
  4100,
);
startTrickle(stack.url, stack.deps.log, shop);

console.log(`
Clickweir is running. Ctrl-C ends it.

  App                   ${expo.url}
  Demo shop's ads       http://${SHOP_HOSTNAME}:${shopPort}/ads
  Click one as a bot    curl -L http://127.0.0.1:${shopPort}/ads/0
  API                   ${serverUrl}/api/openapi.json
  Caught mail           ${stack.mail.url}
  Google's exclusions   ${stack.google.url}
  Submit a Meta lead    ${stack.meta.url}
  Received webhooks     ${stack.receiver.url}

Test logins, each with the password ${TEST_PASSWORD}

  ${loginOf('pro').padEnd(31)}owns the demo shop
  ${loginOf('enterprise').padEnd(31)}an agency: a dozen clients, Meta and leads
  ${loginOf('colleague').padEnd(31)}a manager of all the agency's domains
  ${loginOf('client').padEnd(31)}a viewer of one of them
  ${loginOf('free').padEnd(31)}has no domain yet
`);

console.log("Seeding the traffic of the agency's other clients. You need not wait.");
await seedOtherClients().then(
  () => console.log('Every client is seeded.'),
  // Such as when one is deleted in the app meanwhile.
  (error: Error) => isExiting || console.error(`The seeding stopped: ${error.message}`),
);
