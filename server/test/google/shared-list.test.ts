import fc from 'fast-check';
import { difference, uniq } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { HOUR, MINUTE, SECOND } from '../../src/clock';
import { addresses, statesOf, useGoogleStack } from './support';

const stack = await useGoogleStack({ settings: { GOOGLE_DAILY_OPERATIONS: '1000000' } });
const { google, owner, addConnectedSite, wait } = stack;

describe('slots', () => {
  test('an entry stays while another domain needs it, and for good when it was made elsewhere', async () => {
    const first = await addConnectedSite();
    const second = await addConnectedSite({ account: first.account });
    first.account.exclude('203.0.113.1');
    const [byHand, shared] = [await first.block('203.0.113.1'), await first.block('203.0.113.2')];
    const last = await second.block('203.0.113.2');
    await wait();
    expect(await statesOf(first)).toEqual(['synced', 'synced']);

    for (const block of [byHand, shared]) await first.unblock(block);
    await wait();
    expect([await first.blocks(), first.account.excluded()]).toEqual([[], ['203.0.113.1', '203.0.113.2']]);
    await second.unblock(last);
    await wait();
    expect(first.account.excluded()).toEqual(['203.0.113.1']);
  });

  test('from 480 on, the auto blocks with the oldest offence rotate out, whichever domain has them', async () => {
    const first = await addConnectedSite();
    const second = await addConnectedSite({ account: first.account });
    for (const value of addresses(470, 1000)) first.account.exclude(value);
    await first.block('198.51.100.1');
    await wait(HOUR);
    await first.autoBlock(addresses(8));
    await wait(HOUR);
    await first.autoBlock(['203.0.113.9'], { createdAt: new Date(0) });
    await wait(HOUR);
    expect(await first.notices('blocksRotated')).toEqual([]);

    for (const value of addresses(3, 100)) {
      await second.autoBlock([value]);
      await wait();
    }
    const kept = ['198.51.100.1', '203.0.113.9', ...addresses(5, 3)];
    expect((await first.blocks()).map(({ value }) => value)).toEqual(kept);
    expect(first.account.excluded().slice(470).sort()).toEqual([...kept, ...addresses(3, 100)].sort());
    expect(await first.notices('blocksRotated')).toMatchObject([{ body: expect.stringContaining('3 oldest') }]);
    expect(await first.slots()).toMatchObject({
      limit: 500,
      used: 480,
      auto: 6,
      manual: 1,
      otherDomains: 3,
      foreign: 470,
    });
  });

  test('manual blocks fill the list to 500, and the next waits for a slot without failing', async () => {
    const first = await addConnectedSite();
    const second = await addConnectedSite({ account: first.account });
    for (const value of addresses(499)) first.account.exclude(value);
    const block = await first.block('203.0.113.1');
    await wait();
    await second.block('203.0.113.2');
    await wait(HOUR);
    expect(await second.blocks()).toMatchObject([{ syncState: 'pending', syncReason: 'no_slots', syncAttempts: 0 }]);

    await first.unblock(block);
    await wait();
    expect([first.account.excluded().slice(499), first.account.refusedOverCap]).toEqual([['203.0.113.2'], 0]);
  });

  test('a slot freed by hand goes to the block that waits for it, whichever domain notices', async () => {
    const first = await addConnectedSite();
    const second = await addConnectedSite({ account: first.account, user: await stack.addUser() });
    for (const value of addresses(500)) first.account.exclude(value);
    await second.block('203.0.113.2');
    await wait();
    first.account.removeExclusion(addresses(1)[0]);
    await first.autoBlock(['203.0.113.1']);
    await wait();
    expect(first.account.excluded().slice(499)).toEqual(['203.0.113.2']);
  });

  test('clicks with invented ids push out no more than half of the confirmed blocks', async () => {
    const site = await addConnectedSite();
    await site.autoBlock(addresses(480), { confirmed: true });
    for (const from of [1000, 3000]) {
      await wait(MINUTE);
      await site.autoBlock(addresses(1200, from));
    }
    await wait(MINUTE);
    expect(site.account.excluded().sort()).toEqual([...addresses(240, 240), ...addresses(240, 3960)].sort());
    expect(await site.blocks()).toHaveLength(480);
  });
});

const FAULTS = [
  { answer: 'internalError.INTERNAL_ERROR' },
  { answer: { body: '<html>' } },
  { answer: { body: '{}' } },
  { answer: 'quotaError.RESOURCE_EXHAUSTED', quota: { rateScope: 'ACCOUNT', retryDelay: '20s' } },
  { on: 'mutate', answer: 'drop' },
  { on: 'mutate', answer: 'drop', afterApplying: true },
  { on: 'mutate', answer: 'internalError.DEADLINE_EXCEEDED', afterApplying: true },
  { answer: 'databaseError.CONCURRENT_MODIFICATION', partial: true },
];
const ACTIONS = { flood: 5, block: 5, unblock: 5, fault: 5, removeByHand: 2, addByHand: 2, deleteDomain: 1 };

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
    ),
    site: fc.nat(2),
    pick: fc.nat(599),
    pause: fc.constantFrom(5 * SECOND, MINUTE),
  }),
  { minLength: 20, maxLength: 30 },
);

/** Three domains on one account, and what must be true of them whatever happens. */
async function startScene(foreignCount: number) {
  const account = google.addAccount();
  // The first hundred overlap with what the domains block.
  const foreign = addresses(foreignCount, 500);
  for (const value of foreign) account.exclude(value);
  const addSite = async () => ({ ...(await addConnectedSite({ account })), manual: new Set<string>() });
  const sites = [await addSite(), await addSite(), await addSite()];
  const manualValues = () => sites.flatMap(({ manual }) => [...manual]);

  const actions = {
    flood: (site, pick) => site.autoBlock(addresses(Math.min(600 - pick, 20 + (pick % 7) * 20), pick)),
    async block(site, pick) {
      const [value] = addresses(1, (pick % 12) * 50);
      if ((await site.blocks()).some((block) => block.value === value)) return;
      await site.block(value);
      site.manual.add(value);
    },
    async unblock(site, pick) {
      const candidates = (await site.blocks()).filter(({ source }) => source === (pick % 2 ? 'manual' : 'auto'));
      const block = candidates[pick % candidates.length];
      if (block) site.manual.delete((await site.unblock(block)).value);
    },
    fault: (_, pick) => google.faults.push({ ...FAULTS[pick % FAULTS.length], times: 1 + (pick % 9) }),
    removeByHand(_, pick) {
      const ours = difference(account.excluded(), foreign);
      if (ours.length > 0) account.removeExclusion(ours[pick % ours.length]);
    },
    addByHand(_, pick) {
      for (const value of addresses(Math.min(pick % 25, 500 - account.exclusions.length), 2000 + foreign.length)) {
        account.exclude(value);
        foreign.push(value);
      }
    },
    async deleteDomain(site) {
      await owner.call('deleteDomain', { params: { id: site.domainId } });
      await wait();
      const faults = google.faults.splice(0);
      await wait(MINUTE);
      sites[sites.indexOf(site)] = await addSite();
      google.faults = faults;
    },
  };

  async function play({ action, site, pick, pause }) {
    await actions[action](sites[site], pick);
    const placedManual = manualValues().filter((value) => account.excluded().includes(value));
    await wait(pause);
    expect(account.refusedOverCap).toBe(0);
    expect(difference([...foreign, ...placedManual], account.excluded())).toEqual([]);
  }

  async function settle() {
    google.faults = [];
    await wait(HOUR);
    await sites[0].refresh(4 * HOUR);
    await wait(HOUR);
    const blocks = (await Promise.all(sites.map((site) => site.blocks()))).flat();
    const valuesWhere = (isMeant) => blocks.filter(isMeant).map(({ value }) => value);
    const isFull = account.exclusions.length === 500;
    const wanted = valuesWhere(({ syncReason }) => !(isFull && syncReason === 'no_slots'));
    expect(account.excluded().sort()).toEqual(uniq([...foreign, ...wanted]).sort());
    expect(valuesWhere(({ syncState }) => syncState === 'synced')).toEqual(wanted);
    expect(valuesWhere(({ source }) => source === 'manual').sort()).toEqual(manualValues().sort());
  }
  return { play, settle };
}

test('three domains on one account end with the list that they want, through any faults', async () => {
  const behaviours = fc.constantFrom(LIKELY_BEHAVIOURS, CONTRARY_BEHAVIOURS);
  const property = fc.asyncProperty(
    behaviours,
    fc.constantFrom(200, 400, 470),
    steps,
    async (chosen, foreignCount, script) => {
      await stack.reset();
      google.behaviours = chosen;
      const { play, settle } = await startScene(foreignCount);
      for (const step of script) await play(step);
      await settle();
    },
  );
  await fc.assert(property, { numRuns: 5, unbiased: true, endOnFailure: true });
}, 400_000);
