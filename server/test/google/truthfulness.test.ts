import { randomUUID } from 'node:crypto';
import { addDays, dayOf, networkHolds } from '@clickweir/contract';
import fc from 'fast-check';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { signInToGoogle } from '../../../dev/support/connect-google';
import { sendFakeClick } from '../../../dev/support/hits';
import { HOUR, MINUTE, SECOND } from '../../src/core/clock';
import { addresses, useGoogleStack } from './support';

const stack = await useGoogleStack({ settings: { GOOGLE_DAILY_OPERATIONS: '15000' } });
const { google, clock, owner, addConnectedSite, wait } = stack;

const FAULTS = [
  { answer: 'internalError.INTERNAL_ERROR' },
  { answer: { body: '<html>' } },
  { answer: 'quotaError.RESOURCE_EXHAUSTED', quota: { rateScope: 'ACCOUNT', retryDelay: '900s' } },
  { on: 'mutate', answer: 'drop' },
  { on: 'mutate', answer: 'authorizationError.ACTION_NOT_PERMITTED' },
  { answer: 'authenticationError.OAUTH_TOKEN_REVOKED' },
];
const WEIGHTS = {
  click: 6,
  block: 2,
  unblock: 2,
  import: 2,
  allow: 2,
  addForeign: 2,
  clearForeign: 1,
  fault: 2,
  mend: 3,
};
/** Clickweir learns of these only when it next has to call Google. */
const AT_GOOGLE = ['addForeign', 'clearForeign', 'fault', 'mend'];

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
    ),
    site: fc.nat(1),
    pick: fc.nat(599),
    pause: fc.constantFrom(5 * SECOND, 2 * MINUTE, 20 * MINUTE),
  }),
  { minLength: 16, maxLength: 20 },
);

const today = () => dayOf(clock.now(), 'UTC');
const regular = (pick: number) => addresses(1, pick % 3)[0];
const tally = { protected: 0, unprotected: 0, saved: 0 };

/** Two domains on one account, beside a record of what really happened to their clicks. */
async function startScene() {
  const campaignDays = times(3, (day) => ({
    campaignId: '9',
    date: addDays(today(), day),
    clicks: 500,
    costMicros: 5e8,
  }));
  const account = google.addAccount({ campaigns: [{ id: '9', name: 'Shoes' }], campaignDays });
  const addSite = async () => ({ ...(await addConnectedSite({ account })), mayBeSaved: 0 });
  const sites = [await addSite(), await addSite()];
  const isExcluded = (ip: string) => account.excluded().some((value) => networkHolds(value, ip));
  const foreign = [];
  const allowed = [];
  let bots = 0;

  async function click(site, ip: string, isBilled = true) {
    const gclid = randomUUID();
    if (isBilled) account.clicks.push({ campaignId: '9', date: today(), gclid });
    else if (isExcluded(ip)) site.mayBeSaved += 1;
    await sendFakeClick(stack.url, site.domain, { ip, url: `/?gclid=${gclid}&gad_campaignid=9` });
  }

  async function sendNewBot(site) {
    const [ip] = addresses(1, 9000 + (bots += 1));
    await click(site, ip);
    await wait();
    return ip;
  }

  const listed = ({ domainId }, value: string) => ({ body: { domainId, kind: 'ip', value } });
  const actions = {
    click: (site, pick) => click(site, regular(pick), pick % 4 === 0),
    block: (site, pick) => owner.send('createBlock', listed(site, `${regular(pick)}/${pick % 2 ? 24 : 32}`)),
    async unblock(site, pick) {
      const blocks = await site.blocks();
      if (blocks.length > 0) await site.unblock(blocks[pick % blocks.length]);
    },
    import: (site, pick) => site.import(addresses(1 + pick, 1000 + pick)),
    async allow(site, pick) {
      if ((await owner.send('createAllowlistEntry', listed(site, regular(pick)))).ok) allowed.push(regular(pick));
    },
    addForeign(_, pick) {
      const values = addresses(Math.max(0, 500 - (pick % 3) - account.exclusions.length), 3000 + foreign.length);
      for (const value of values) account.exclude(value);
      foreign.push(...values);
    },
    clearForeign: () => foreign.splice(0).forEach((value) => account.removeExclusion(value)),
    fault: (_, pick) => (google.faults = [FAULTS[pick % FAULTS.length]]),
    async mend() {
      google.faults = [];
      await wait(20 * MINUTE);
      for (const { domainId, person } of sites) await signInToGoogle(owner, domainId, person);
    },
  };

  async function play({ action, site, pick, pause }) {
    await actions[action](sites[site], pick);
    if (AT_GOOGLE.includes(action)) for (const each of sites) await sendNewBot(each);
    await wait(pause);
    const { items } = await owner.call('getOverview', { query: {} });
    const { health } = items.find(({ domainId }) => domainId === sites[site].domainId);
    tally[health === 'good' ? 'protected' : 'unprotected'] += 1;
    if (health === 'good') expect(isExcluded(await sendNewBot(sites[site]))).toBe(true);
  }

  async function checkAtTheEnd() {
    await actions.mend();
    await wait(HOUR);
    expect(allowed.filter(isExcluded)).toEqual([]);
    for (const site of sites) {
      await site.refresh();
      await wait(10 * MINUTE);
      const query = { domainId: site.domainId, range: '7d' };
      const { savings, fakeSpend } = await owner.call('getSavings', { query });
      const saved = savings.clicks - savings.expectedClicks;
      expect(saved + fakeSpend.clicks).toBe((await owner.call('getDashboard', { query })).totals.fakeClicks);
      expect(saved).toBeLessThanOrEqual(site.mayBeSaved);
      tally.saved += saved;
    }
  }
  return { play, checkAtTheEnd };
}

test('"Protected" holds only while a new block reaches the list, and no click is both saved and spent', async () => {
  const property = fc.asyncProperty(steps, async (script) => {
    await stack.reset();
    const { play, checkAtTheEnd } = await startScene();
    for (const step of script) await play(step);
    await checkAtTheEnd();
  });
  await fc.assert(property, { numRuns: 3, unbiased: true, endOnFailure: true });
  expect(Object.values(tally)).not.toContain(0);
}, 400_000);
