import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { connectGoogle } from '../../../dev/support/connect-google';
import { DAY, HOUR } from '../../src/core/clock';
import { useGoogleStack } from '../google/support';
import { exclude, placementsOf, undo } from './support';

const { google, owner, addSite, addConnectedSite, wait, callsTo } = await useGoogleStack();
const CHANNEL = 'UC_x5XG1OV2P6uZZ5FSM9Ttw';

const statesOf = async (site) =>
  (await placementsOf(site, { filter: 'excluded' })).items.map(
    ({ exclusion }) => exclusion.syncReason ?? exclusion.syncState,
  );
const disconnect = ({ connection }) => owner.call('disconnect', { params: { id: connection.id }, query: {} });

test.each([
  ['as expected', LIKELY_BEHAVIOURS, 'junk.example/Games'],
  ['the other way', CONTRARY_BEHAVIOURS, 'http://junk.example/games'],
])('each kind is excluded once and undone, with Google behaving %s', async (_, behaviours, url) => {
  google.behaviours = behaviours;
  const site = await addConnectedSite();
  const values = ['https://www.Junk.example/Games', 'mobileapp::1-476943146', CHANNEL, 'youtu.be/wtLJPvx7-ys'];
  expect((await exclude(site, ...values, 'junk.example/Games')).items).toHaveLength(4);
  expect(await statesOf(site)).toEqual(times(4, () => 'pending'));
  await wait();
  expect((await exclude(site, ...values)).items).toEqual([]);
  await site.refresh(4 * HOUR);

  expect(await statesOf(site)).toEqual(times(4, () => 'synced'));
  expect(site.account.placementExclusions.map(({ type, target }) => `${type} ${target}`).sort()).toEqual([
    'MOBILE_APPLICATION 1-476943146',
    `WEBSITE ${url}`,
    `YOUTUBE_CHANNEL ${CHANNEL}`,
    'YOUTUBE_VIDEO wtLJPvx7-ys',
  ]);
  expect(await site.slots()).toMatchObject({ used: 0 });

  await undo(site, ...values);
  expect(await statesOf(site)).toEqual(times(4, () => 'removing'));
  await wait();
  expect([await statesOf(site), site.account.excludedPlacements()]).toEqual([[], []]);
  expect(await site.notices('placementStillExcluded')).toEqual([]);
});

test('one value that cannot be excluded refuses the call, and is named', async () => {
  const site = await addSite();
  for (const value of ['youtube.com', 'two words']) {
    const body = { domainId: site.domainId, values: ['junk.example', value] };
    expect(await owner.refusal('excludePlacements', { body })).toMatchObject({
      errors: [{ field: 'values.1', code: 'invalid_placement' }],
    });
  }
  expect(await statesOf(site)).toEqual([]);
});

test('an exclusion waits for an ad account', async () => {
  const site = await addSite();
  await exclude(site, 'junk.example');
  expect(await statesOf(site)).toEqual(['not_connected']);
  const { account } = await connectGoogle(owner, google, site.domainId);
  await wait();
  expect([await statesOf(site), account.excludedPlacements()]).toEqual([['synced'], ['junk.example']]);
});

test('a failing Google is tried again, and the user is told once', async () => {
  const site = await addConnectedSite();
  google.faults = [{ answer: 'internalError.INTERNAL_ERROR', on: 'mutate' }];
  await exclude(site, 'junk.example');
  for (let tries = 0; tries < 8; tries += 1) await wait(40_000);
  expect(await statesOf(site)).toEqual(['platform_error']);
  expect(await site.notices('placementSyncFailed')).toHaveLength(1);

  google.faults = [];
  await wait(HOUR);
  expect([await statesOf(site), await site.troubles()]).toEqual([
    ['synced'],
    expect.not.arrayContaining(['googleFailing']),
  ]);
});

test('an address that Google refuses fails alone, and is not sent again', async () => {
  const site = await addConnectedSite();
  await exclude(site, 'a.example/too/many/levels', 'b.example');
  await wait();
  google.calls = [];
  await wait(HOUR);
  expect([await statesOf(site), google.calls]).toEqual([['value_refused', 'synced'], []]);
});

test('a long list waits for quota, and leaves some for new blocks', async () => {
  const site = await addConnectedSite();
  for (const start of ['a', 'b']) await exclude(site, ...times(500, (index) => `${start}${index}.example`));
  await wait();
  await site.autoBlock(['45.0.0.7']);
  await wait();
  expect(site.account.excluded()).toEqual(['45.0.0.7']);
  expect(site.account.placementExclusions.length).toBeLessThan(1000);
  await wait(DAY + HOUR);
  expect(site.account.placementExclusions).toHaveLength(1000);
});

test('an exclusion made elsewhere is used, costs no further calls, and stays after Undo', async () => {
  const site = await addConnectedSite();
  site.account.excludePlacement('http://www.junk.example');
  await exclude(site, 'junk.example', 'ours.example');
  await wait();
  expect(await statesOf(site)).toEqual(['synced', 'synced']);

  google.calls = [];
  await site.block('45.0.0.7');
  await wait();
  expect(callsTo(site.account, 'search')).toHaveLength(1);

  await undo(site, 'junk.example', 'ours.example');
  await wait();
  expect(site.account.excludedPlacements()).toEqual(['http://www.junk.example']);
  expect(await site.notices('placementStillExcluded')).toMatchObject([{ title: 'A placement is still excluded' }]);
});

test('an entry made elsewhere does not become ours when Google gives it as the answer to a duplicate', async () => {
  google.behaviours.rewritesPlacementUrls = true;
  const site = await addConnectedSite();
  site.account.excludePlacement('http://junk.example/games');
  await exclude(site, 'junk.example/Games');
  await wait();
  await disconnect(site);
  await wait();
  expect(site.account.excludedPlacements()).toEqual(['http://junk.example/games']);
});

test('an exclusion that was removed in Google Ads comes back', async () => {
  const site = await addConnectedSite();
  await exclude(site, 'junk.example');
  await wait();
  site.account.placementExclusions = [];
  await site.refresh(4 * HOUR);
  expect(site.account.excludedPlacements()).toEqual(['junk.example']);
});

test('ours go on a disconnect, once the last domain on the account lets go', async () => {
  const account = google.addAccount();
  account.excludePlacement('theirs.example');
  const [one, other] = [await addConnectedSite({ account }), await addConnectedSite({ account })];
  await exclude(one, 'both.example', 'one.example', 'theirs.example');
  await exclude(other, 'both.example');
  await wait();

  await disconnect(one);
  await wait();
  await wait();
  expect(account.excludedPlacements()).toEqual(['theirs.example', 'both.example']);
  expect(await statesOf(one)).toEqual(times(3, () => 'not_connected'));
  await disconnect(other);
  await wait();
  expect(account.excludedPlacements()).toEqual(['theirs.example']);
});

test('a login that can no longer edit is told which placements would stay', async () => {
  const site = await addConnectedSite();
  await exclude(site, 'junk.example');
  await wait();
  site.person.readOnly = true;
  expect(await owner.refusal('deleteDomain', { params: { id: site.domainId }, query: {} })).toMatchObject({
    leftBehind: [{ entries: ['junk.example'] }],
  });
});
