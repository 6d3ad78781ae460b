import { randomUUID } from 'node:crypto';
import { map, sortBy } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { sendHit } from '../../../dev/support/hits';
import { lockDomain } from '../../src/accounts/domains/model';
import { DAY } from '../../src/core/clock';
import { flushTotals } from '../../src/protection/rollups/flush';
import { beginRebuild } from '../../src/protection/rollups/rebuild';
import { readSeenPlacements } from '../../src/protection/placements/counts';
import { useGoogleStack } from '../google/support';
import { addSessions, readSessions, session } from '../rollups/store-sessions';
import { HONEST, JUNK, placementsOf, sendDisplayClicks, undo } from './support';

const stack = await useGoogleStack();
const { google, clock, deps, addSite, addConnectedSite, wait, callsTo } = stack;
const TODAY = '2027-03-10';
beforeEach(() => clock.set(`${TODAY}T15:00:00Z`));

const switchOn = ({ user, domainId }) =>
  user.call('updateDomain', { params: { id: domainId }, body: { autoExcludePlacements: true } });

/** One more click from the junk placement, as it stands when its visitor has left. */
async function clickOnJunk({ domain }, ip: string, seconds: number) {
  const hit = { ip, url: `/?gclid=${randomUUID()}&cw_plc=WWW.Junk.example` };
  const view = await sendHit(stack.url, domain, hit);
  clock.advance(seconds * 1000);
  await sendHit(stack.url, domain, { ...hit, type: 'engagement', view, closing: true, seconds, interactions: 3 });
  const { fake, reasons } = (await readSessions(deps, domain.id)).find((found) => found.ip === ip);
  return { fake, codes: map(reasons, 'code') };
}

test("the list joins our clicks with Google's report on sites, apps, channels and videos", async () => {
  const site = await addConnectedSite();
  const day = { campaignId: '9', date: TODAY };
  site.account.placementDays = [
    { ...day, placement: 'news.example', clicks: 3, costMicros: 3_000_000_000 },
    { ...day, placement: 'www.news.example', clicks: 1, costMicros: 5 },
    { ...day, placement: 'mobileapp::2-com.example.Game', type: 'MOBILE_APPLICATION', name: 'Game', clicks: 9 },
    { ...day, placement: 'UC_x5XG1OV2P6uZZ5FSM9Ttw', type: 'YOUTUBE_CHANNEL', name: 'Channel', clicks: 8 },
    { ...day, placement: 'wtLJPvx7-ys', type: 'YOUTUBE_VIDEO', name: 'Video', clicks: 7 },
    { ...day, placement: 'Other', clicks: 50 },
    { ...day, placement: 'unclicked.example', impressions: 900, costMicros: 1 },
  ];
  const click = (fields) => session(site.domainId, clock.now(), { placement: 'news.example', ...fields });
  await addSessions(deps, [
    click({ fake: true }),
    click({ durationSec: 40, interactions: 5, converted: true }),
    click({ platform: 'meta', placement: 'Instagram_Feed' }),
    click({ adNetwork: 'x', placement: null }),
  ]);
  await flushTotals(deps, site.domainId);
  await site.refresh();

  const { items } = await placementsOf(site);
  expect(items).toMatchObject([
    { value: 'news.example', adClicks: 2, fakeClicks: 1, readers: 1, conversions: 1, costMicros: 3_000_000_005 },
    { value: 'mobileapp::2-com.example.Game', kind: 'app', name: 'Game', adClicks: 0, reportedClicks: 9 },
    { value: 'youtube.com/channel/UC_x5XG1OV2P6uZZ5FSM9Ttw', kind: 'channel', name: 'Channel' },
    { value: 'youtube.com/video/wtLJPvx7-ys', kind: 'video', suspect: false, excluded: false },
  ]);
  const first = await placementsOf(site, { limit: 2 });
  expect([...first.items, ...(await placementsOf(site, { cursor: first.nextCursor })).items]).toEqual(items);
  expect((await placementsOf(site, { range: 'yesterday' })).items).toEqual([]);
});

test('an account without placements spends no hourly quota on their report', async () => {
  const site = await addConnectedSite();
  google.calls = [];
  await site.refresh();
  expect(map(callsTo(site.account, 'search'), 'query').join()).toMatch(/^(?!.*placement_view).*keyword_view/);
});

test('a suspect is announced once, and counts against its bounces but not its readers', async () => {
  const site = await addConnectedSite();
  await sendDisplayClicks(deps, site, [HONEST, JUNK]);
  await site.refresh();
  expect(await site.notices('suspectPlacement')).toMatchObject([{ body: expect.stringContaining('junk.example') }]);
  expect(await placementsOf(site)).toMatchObject({
    items: [
      {
        value: 'junk.example',
        suspect: true,
        suspicion: { clicks: 38, readers: 0, readersElsewhere: 30, confirmed: true },
      },
      { value: 'news.example', suspect: false },
    ],
    openSuspects: ['junk.example'],
  });

  expect(await clickOnJunk(site, '203.0.113.1', 2)).toEqual({ fake: true, codes: ['suspect_placement', 'quick_exit'] });
  await wait();
  expect(await clickOnJunk(site, '198.51.100.1', 40)).toMatchObject({ fake: false });
  await site.refresh();
  expect(await site.notices('suspectPlacement')).toMatchObject([{ title: 'A suspect placement' }]);
  expect(map(await site.blocks(), 'value')).not.toContain('198.51.100.1');
  expect(site.account.excludedPlacements()).toEqual([]);

  clock.advance(31 * DAY);
  await stack.runJob('ageSuspectPlacements');
  expect(await clickOnJunk(site, '192.0.2.1', 2)).toEqual({ fake: false, codes: ['quick_exit'] });
});

test("clicks that Google's report does not show neither count against a placement nor exclude it", async () => {
  const site = await addConnectedSite();
  await switchOn(site);
  await sendDisplayClicks(deps, site, [HONEST, { ...JUNK, clicks: 4 }]);
  await sendDisplayClicks(deps, { domain: site.domain }, [JUNK]);
  await site.refresh();

  expect(await placementsOf(site, { filter: 'suspects' })).toMatchObject({
    items: [{ suspect: true, excluded: false, suspicion: { confirmed: false } }],
    unconfirmedSuspects: 1,
  });
  expect(await clickOnJunk(site, '203.0.113.1', 2)).toEqual({ fake: false, codes: ['quick_exit'] });
  expect(site.account.excludedPlacements()).toEqual([]);
});

test("two domains in one campaign share Google's report, and readers on one clear the placement for both", async () => {
  const account = google.addAccount();
  const [site, other] = [await addConnectedSite({ account }), await addConnectedSite({ account })];
  const publisher = { placement: 'good.example', clicks: 40, readers: 15 };
  await switchOn(site);
  await sendDisplayClicks(deps, other, [publisher, { ...JUNK, clicks: 60 }]);
  await sendDisplayClicks(deps, site, [HONEST, JUNK]);
  await sendDisplayClicks(deps, { domain: site.domain }, [{ ...publisher, readers: 0 }]);
  await other.refresh();
  await site.refresh();
  expect(account.excludedPlacements()).toEqual(['junk.example']);
});

test("the list has the newest clicks' verdicts, and does not wait for the collector once they are stored", async () => {
  const site = await addSite();
  await sendDisplayClicks(deps, { domain: site.domain }, [HONEST, JUNK]);
  expect(await placementsOf(site)).toMatchObject({ openSuspects: ['junk.example'] });
  await wait();
  await deps.db.transaction(async (transaction) => {
    await lockDomain(deps.db, site.domainId, transaction);
    expect(await placementsOf(site)).toMatchObject({ openSuspects: ['junk.example'] });
  });
});

test('the switch excludes a confirmed suspect, and not again once the user has undone that', async () => {
  const site = await addConnectedSite();
  await sendDisplayClicks(deps, site, [HONEST, JUNK]);
  await site.refresh();
  await switchOn(site);
  await wait();
  expect(site.account.excludedPlacements()).toEqual(['junk.example']);
  expect((await placementsOf(site)).items[0].exclusion).toMatchObject({ source: 'auto', syncState: 'synced' });

  await undo(site, 'junk.example');
  await sendDisplayClicks(deps, site, [JUNK]);
  await site.refresh();
  expect((await placementsOf(site)).items[0]).toMatchObject({ excluded: false, suspicion: { confirmed: true } });
  expect(site.account.excludedPlacements()).toEqual([]);
});

test('a rebuild counts the same readers as the collector, for every way that a visit can go', async () => {
  const site = await addSite();
  const logged = [true, false].flatMap((waiting) =>
    [true, false].flatMap((assets) => [[], [7]].map((pages) => ({ logOnly: { waiting, assets, pages } }))),
  );
  const choices = {
    durationSec: [null, 9, 10, 15],
    interactions: [null, 0, 2],
    pageViews: [1, 2],
    fake: [true, false],
    evidence: [{}, { left: true }, { left: true, unseenInput: true }, ...logged],
  };
  const visits = Object.entries(choices).reduce(
    (all, [field, values]) => all.flatMap((visit) => values.map((value) => ({ ...visit, [field]: value }))),
    [{}],
  );
  await addSessions(
    deps,
    visits.map((visit, index) => session(site.domainId, clock.now(), { ...visit, placement: `${index}.example` })),
  );
  await placementsOf(site);
  const read = async () => sortBy(await readSeenPlacements(deps, site.domainId, { from: TODAY, to: TODAY }), 'value');
  const counted = await read();
  expect(counted).toHaveLength(visits.length);

  await beginRebuild(deps, site.domainId);
  await wait();
  expect(await read()).toEqual(counted);
});
