import fc from 'fast-check';
import { difference, uniq } from 'lodash-es';
import { expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { HOUR, MINUTE, SECOND } from '../../src/clock';
import { addresses, useGoogleStack } from './support';

const stack = await useGoogleStack({ settings: { GOOGLE_DAILY_OPERATIONS: '1000000' } });
const { google, owner, addConnectedSite, wait } = stack;

const FAULTS = [
  { answer: 'internalError.INTERNAL_ERROR' },
  { answer: { body: '<html>' } },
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
});
