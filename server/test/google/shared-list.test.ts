import fc from 'fast-check';
import { countBy, difference, uniq } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { HOUR, MINUTE, SECOND } from '../../src/core/clock';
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

  test('a flood of addresses that were used once pushes no repeat offender off the list', async () => {
    const site = await addConnectedSite();
    for (const value of addresses(470, 1000)) site.account.exclude(value);
    await site.autoBlock(addresses(8));
    await wait(HOUR);
    await site.autoBlock(addresses(30, 100), { usedOnce: true, confirmed: true });
    await wait(HOUR);
    expect(site.account.excluded().slice(470).sort()).toEqual([...addresses(8), ...addresses(2, 128)].sort());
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

describe('a full list', () => {
  test('shows before any bot clicks, notifies once, and ends when a slot is free', async () => {
    const account = google.addAccount();
    for (const value of addresses(500)) account.exclude(value);
    const site = await addConnectedSite({ account });
    expect(await site.troubles()).toContain('listFull');
    for (const bot of addresses(7, 1000)) {
      await site.autoBlock([bot]);
      await wait();
    }
    expect(await site.notices('listFull')).toHaveLength(1);

    account.removeExclusion(addresses(1)[0]);
    await site.refresh(4 * HOUR);
    expect(await site.troubles()).not.toContain('listFull');
    const [last] = await site.blocks();
    await owner.call('makeBlockPermanent', { params: { id: last.id } });
    await wait();
    expect(await site.troubles()).toContain('listFull');
  });
});

describe('an import', () => {
  test('leaves 100 slots to auto blocks, and what does not fit waits', async () => {
    const site = await addConnectedSite();
    await site.autoBlock(addresses(3));
    await wait();
    await site.import(addresses(600, 1000));
    await wait();
    expect(countBy(await statesOf(site))).toEqual({ synced: 403, no_slots: 200 });

    await site.autoBlock(addresses(97, 3));
    await wait();
    expect(difference(addresses(100), site.account.excluded())).toEqual([]);
    await site.autoBlock(['203.0.113.1']);
    await site.block('203.0.113.2');
    await wait();
    expect(site.account.excluded().slice(498).sort()).toEqual(['203.0.113.1', '203.0.113.2']);
    expect(await site.troubles()).not.toContain('listFull');
  });

  test('takes the kept slots once auto-block is off on every domain of the account', async () => {
    const first = await addConnectedSite();
    const second = await addConnectedSite({ account: first.account });
    await first.import(addresses(450));
    await second.import(addresses(450, 1000));
    const sizes = [];
    for (const { domainId } of [first, second]) {
      await owner.call('updateDomain', { params: { id: domainId }, body: { autoBlock: false } });
      await wait();
      sizes.push(first.account.exclusions.length);
    }
    expect(sizes).toEqual([400, 500]);
  });
});

describe("one domain's allowlist", () => {
  test("keeps an address off the list against another's blocks, for as long as it is allowed", async () => {
    const office = await addConnectedSite();
    const other = await addConnectedSite({ account: office.account, user: await stack.addUser() });
    await other.block('203.0.113.1');
    await wait();
    const allowed = await office.allow('203.0.113.0/28');
    await wait();
    await other.autoBlock(['203.0.113.2']);
    await wait();
    expect([office.account.excluded(), await statesOf(other)]).toEqual([[], ['allowlisted', 'allowlisted']]);

    await owner.call('deleteAllowlistEntry', { params: { id: allowed.id } });
    await wait();
    expect(office.account.excluded().sort()).toEqual(['203.0.113.1', '203.0.113.2']);
  });

  test("is cut out of another's range, whose rest stays excluded until it is unblocked", async () => {
    const office = await addConnectedSite();
    const other = await addConnectedSite({ account: office.account });
    const range = await other.block('203.0.113.0/24');
    await other.block('2001:db8::/64');
    await wait();
    for (const value of ['203.0.113.128/26', '2001:db8::1']) await office.allow(value);
    await wait();
    expect(office.account.excluded().sort()).toEqual(['203.0.113.0/25', '203.0.113.192/26']);
    expect(await statesOf(other)).toEqual(['allowlisted', 'synced']);

    await other.unblock(range);
    await wait();
    expect([office.account.excluded(), await statesOf(other)]).toEqual([[], ['allowlisted']]);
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
