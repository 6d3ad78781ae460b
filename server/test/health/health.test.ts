import { pick } from 'lodash-es';
import { afterEach, describe, expect, it } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { connectGoogle } from '../../../dev/support/connect-google';
import { connectMeta } from '../../../dev/support/connect-meta';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { openShop } from '../figures/shop';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const { clock, google } = stack;
google.clock = clock;
afterEach(() => void (google.faults = []));

const GOOD = { health: 'good', troubles: [] };

async function trackedShop(choices = {}) {
  const shop = await openShop(stack, choices);
  const { user, domain, during } = shop;
  await sendClick(stack.url, domain);
  return {
    ...shop,
    /** The health, having checked that every route gives the same. */
    async health() {
      const answers = [
        await user.call('getDomainHealth', { params: { id: domain.id } }),
        await user.call('getDashboard', during('7d')),
        (await user.call('getOverview')).items[0],
      ];
      const [health, ...others] = answers.map((answer) => pick(answer, 'health', 'troubles'));
      expect(others).toEqual([health, health]);
      return health;
    },
    notices: async (kind) => (await user.call('listNotifications')).items.filter((item) => item.kind === kind),
  };
}

async function after(milliseconds, ...jobs) {
  clock.advance(milliseconds);
  for (const job of jobs) await stack.runJob(job);
  await stack.runDueJobs();
}

describe('a domain is good', () => {
  it('only once it is verified, connected to Google and blocking', async () => {
    const { user, domain, connect, health } = await trackedShop({ plan: 'enterprise' });
    const change = (body) => user.call('updateDomain', { params: { id: domain.id }, body });
    await connectMeta(user, stack.meta, domain.id);
    await stack.runDueJobs();
    expect(await health()).toEqual({ health: 'attention', troubles: ['notConnected'] });
    const { connection } = await connect();
    expect(await health()).toEqual(GOOD);

    await change({ autoBlock: false, hostname: 'moved.example' });
    await user.call('disconnect', { params: { id: connection.id }, query: {} });
    expect(await health()).toEqual({ health: 'attention', troubles: ['unverified', 'notConnected', 'autoBlockOff'] });
  });

  it('with a log and no tracker', async () => {
    const { user, domain, connect } = await openShop(stack);
    await connect();
    const body = '73.162.10.20 - - [10/Mar/2027:14:00:00 +0000] "GET /?gclid=One HTTP/1.1" 200 512 "-" "Mozilla/5.0"';
    await user.call('importLog', { query: { domainId: domain.id }, body });
    expect(await user.call('getDomainHealth', { params: { id: domain.id } })).toMatchObject(GOOD);
  });

  it('no longer when Google refuses changes, and the notification gives the cause', async () => {
    const { domain, connect, health, notices } = await trackedShop();
    const { account } = await connect();
    google.faults.push({ account, on: 'mutate', answer: 'mutateError.EU_POLITICAL_ADVERTISING_DECLARATION_REQUIRED' });
    await sendFakeClick(stack.url, domain, { ip: '203.0.113.77' });
    await after(MINUTE);

    expect(await health()).toEqual({ health: 'trouble', troubles: ['accountProblem'] });
    expect(await notices('connectionExpired')).toEqual([]);
    expect(await notices('accountProblem')).toMatchObject([{ body: expect.stringContaining('EU political ads') }]);
    expect(await notices('blockAdded')).toMatchObject([
      { title: 'Fake click caught', body: expect.stringContaining('not excluded in Google Ads yet') },
    ]);

    google.faults = [];
    await after(2 * HOUR, 'scheduleGoogleReports');
    expect(await health()).toEqual(GOOD);
    expect(await notices('blockAdded')).toMatchObject([{ title: 'Fake click blocked' }]);
  });

  it('no longer when a block waits for a worker that is not running', async () => {
    const { domain, connect, health } = await trackedShop();
    await connect();
    await sendFakeClick(stack.url, domain, { ip: '203.0.113.78' });
    clock.advance(2 * MINUTE);
    expect(await health()).toEqual({ health: 'trouble', troubles: ['workerDown'] });
    await stack.runDueJobs();
    expect(await health()).toEqual(GOOD);
  });
});

describe('figures are stale', () => {
  const failReports = () => google.faults.push({ on: 'search', answer: { status: 503, body: '' } });

  it('when the first fetch fails, until one works', async () => {
    const { user, domain, health } = await trackedShop();
    await connectGoogle(user, google, domain.id);
    failReports();
    await stack.runDueJobs();
    expect((await health()).troubles).toContain('figuresStale');
    google.faults = [];
    await after(HOUR, 'scheduleGoogleReports');
    expect(await health()).toEqual(GOOD);
  });

  it('when reports keep failing, though not after one failure', async () => {
    const { connect, health } = await trackedShop();
    await connect();
    failReports();
    await after(2 * HOUR, 'scheduleGoogleReports');
    expect(await health()).toEqual(GOOD);
    await after(2 * HOUR, 'scheduleGoogleReports');
    expect((await health()).troubles).toContain('figuresStale');
  });

  it('when nothing has fetched them for two days', async () => {
    const { connect, health } = await trackedShop();
    await connect();
    clock.advance(2 * DAY);
    expect(await health()).toEqual({ health: 'attention', troubles: ['figuresStale'] });
  });
});

it('calls a tracker quiet after days without a visit, and well again with the next one', async () => {
  const { user, domain, connect, health, notices } = await trackedShop();
  const lastVisitAt = clock.now().toISOString();
  await connect();
  await after(4 * DAY, 'scheduleGoogleReports', 'checkAlerts');
  expect(await user.call('getDomainHealth', { params: { id: domain.id } })).toEqual({
    health: 'trouble',
    troubles: ['trackerQuiet'],
    lastVisitAt,
  });
  expect(await notices('trackerQuiet')).toMatchObject([{ body: expect.stringContaining('for days') }]);

  await sendClick(stack.url, domain);
  expect(await health()).toEqual(GOOD);
});

it.each(['log', 'tracker'])('misses the log of a domain without a tracker, until the %s is heard', async (source) => {
  const { user, domain, connect } = await openShop(stack, {});
  const health = () => user.call('getDomainHealth', { params: { id: domain.id } });
  const postLog = () =>
    user.call('importLog', {
      query: { domainId: domain.id },
      body: combinedLine({ at: clock.now(), ip: '203.0.113.9', target: '/' }),
    });
  await connect();
  await postLog();
  await after(2 * DAY, 'scheduleGoogleReports', 'checkAlerts');
  expect(await health()).toMatchObject(GOOD);
  await after(2 * DAY, 'scheduleGoogleReports', 'checkAlerts');
  expect(await health()).toMatchObject({ health: 'trouble', troubles: ['logQuiet'] });
  expect((await user.call('listNotifications')).items).toMatchObject([{ kind: 'logQuiet' }]);

  await (source === 'log' ? postLog() : sendClick(stack.url, domain));
  expect(await health()).toMatchObject(GOOD);
});
