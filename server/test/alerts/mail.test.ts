import { severityOf, TROUBLES } from '@clickweir/contract';
import { map, range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { makeAccount, makeAdSet } from '../../../dev/stand-ins/meta';
import { combinedLine } from '../../../dev/support/access-log';
import { connectGoogle, signInToGoogle } from '../../../dev/support/connect-google';
import { connectMeta } from '../../../dev/support/connect-meta';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { addMember } from '../../../dev/support/team';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { pause } from '../../src/platforms/google/quota';
import { reportDeadWorker } from '../../src/reporting/alerts/worker-watch';
import { addresses, useGoogleStack } from '../google/support';
import { LEAD_ANSWERS } from '../support/furnished-user';

const stack = await useGoogleStack();
const { wait, google, meta, clock, deps } = stack;
meta.clock = clock;
// The checks visit every domain, so none is left for the next test.
beforeEach(() => deps.db.query('delete from connections; delete from domains'));

const mailsTo = ({ user }) =>
  stack.mail.mails.filter(({ to, text }) => to === user.email && text.includes('/alert-mail/unsubscribe'));
const subjectsTo = (user) => map(mailsTo(user), 'subject');
const newSite = async (given = {}) =>
  stack.addConnectedSite({ user: await stack.addUser({ plan: 'enterprise' }), ...given });

/** Lets time pass in rounds of the schedules, with the short wait for further alerts after each. */
async function pass(rounds = 1, each = 10 * MINUTE) {
  for (const pause of Array(rounds).fill(each)) {
    await wait(pause);
    for (const job of ['checkAlerts', 'queueAlertMails']) await stack.runJob(job);
    await wait(MINUTE);
  }
}

async function revoke(site) {
  google.revoke(site.person);
  await site.refresh(HOUR);
}

const failChanges = ({ account }, answer = { status: 503, body: '' }) =>
  google.faults.push({ account, on: 'mutate', answer });

describe('trouble that stops protection is mailed once, by default', () => {
  async function failBlock(site) {
    failChanges(site);
    await site.block('203.0.113.9');
    for (const pause of Array(8).fill(MINUTE)) await wait(pause);
  }

  const CAUSES = {
    connectionExpired: ['Reconnect Google Ads', revoke],
    accountProblem: [
      'Your Google Ads account needs attention',
      (site) => {
        failChanges(site, 'mutateError.EU_POLITICAL_ADVERTISING_DECLARATION_REQUIRED');
        return site.block('203.0.113.9');
      },
    ],
    workerDown: [
      'Blocks are not being sent',
      async ({ domain, user }) => {
        await sendFakeClick(stack.url, domain);
        for (const mailed of [0, 1, 1]) {
          clock.advance(5 * MINUTE);
          await reportDeadWorker(deps);
          expect(mailsTo(user)).toHaveLength(mailed);
        }
      },
    ],
    trackerQuiet: [
      'The tracker has gone quiet',
      ({ domain }) => sendClick(stack.url, domain).then(() => wait(4 * DAY)),
    ],
    logQuiet: [
      'The server log has stopped arriving',
      async ({ user, domainId }) => {
        const body = combinedLine({ at: clock.now(), ip: '203.0.113.9', target: '/' });
        await user.call('importLog', { query: { domainId }, body });
        await wait(4 * DAY);
      },
    ],
    listFull: [
      "Google's list is full",
      ({ account, autoBlock }) => {
        for (const value of addresses(500)) account.exclude(value);
        return autoBlock(addresses(1, 1000));
      },
    ],
    syncFailed: [
      'A block did not reach Google Ads',
      async (site) => {
        await failBlock(site);
        await wait(2 * DAY);
        await site.block('203.0.113.10');
        for (const pause of Array(8).fill(20 * MINUTE)) await wait(pause);
        expect(await site.notices('syncFailed')).toHaveLength(2);
      },
    ],
    googleFailing: [
      'Google Ads is not taking blocks',
      ({ account, block }) => {
        google.faults.push({ account, answer: { status: 503, body: '' } });
        return block('203.0.113.9');
      },
    ],
    proxyMisconfigured: [
      "A proxy hides visitors' addresses",
      ({ domain }) => sendClick(stack.url, domain, { ip: '10.0.0.5' }),
    ],
    quotaSpent: ['The Google Ads quota is spent', () => pause(deps, 3 * DAY)],
    leadsStopped: [
      'Leads have stopped arriving',
      async ({ user, domainId }) => {
        const connected = await connectMeta(user, meta, domainId);
        await wait();
        connected.page.leadsDenied = true;
        await meta.submitLead(connected, LEAD_ANSWERS);
      },
    ],
    metaUnprotected: [
      'Meta protection is not in effect',
      async ({ user, domainId }) => {
        await connectMeta(user, meta, domainId, { account: makeAccount({ adSets: [makeAdSet({ refusal: 'No.' })] }) });
        await wait();
        await user.call('updateMetaProtection', { body: { domainId, enabled: true } });
      },
    ],
  };

  const stopping = TROUBLES.filter((trouble) => severityOf(trouble) === 'trouble' && trouble !== 'fraudSpike');
  it.each(stopping)('%s', async (trouble) => {
    const [title, cause] = CAUSES[trouble];
    const site = await newSite();
    await cause(site);
    await pass(3);
    await pass(2, 13 * HOUR);
    const mails = mailsTo(site.user).filter(({ text }) => text.includes(`kind=${trouble}&domainId=${site.domainId}`));
    expect(mails.map(({ subject, text }) => subject + text)).toEqual([expect.stringContaining(title)]);
    expect(mails[0].text).not.toContain('Tap');
  });
});

it("goes to each of the domain's people in their language, unless they have unsubscribed or left", async () => {
  const site = await newSite();
  const other = await stack.addSite(site.user);
  const join = async (choices, permission?) => addMember(site.user, await stack.addUser(choices), permission);
  const client = await join({ locale: 'pt-BR' }, { role: 'viewer', domainIds: [site.domainId] });
  const [elsewhere, leaving] = [await join({}, { domainIds: [other.domainId] }), await join({})];
  await revoke(site);
  await site.user.call('removeMember', { params: { id: leaving.memberId } });
  await wait(MINUTE);
  expect([site.user, client, elsewhere, leaving].map(subjectsTo)).toEqual([
    [`Reconnect Google Ads: ${site.domain.hostname}`],
    [`Reconecte o Google Ads: ${site.domain.hostname}`],
    [],
    [],
  ]);

  const [{ headerLines }] = mailsTo(client);
  const link = /<([^>]+)>/.exec(headerLines.find(({ key }) => key === 'list-unsubscribe').line)[1];
  expect(await (await fetch(link)).text()).toContain('Parar de receber estes alertas');
  expect(await client.call('getMailChoices')).toMatchObject({ connections: true, leads: false });
  const click = { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) };
  expect(await (await fetch(link, click)).text()).toContain('Inscrição cancelada');
  expect(await client.call('getMailChoices')).toMatchObject({ connections: false, tracking: true });

  await signInToGoogle(site.user, site.domainId, site.person);
  await wait();
  await revoke(site);
  await wait(MINUTE);
  expect([mailsTo(site.user).length, mailsTo(client).length]).toEqual([2, 1]);
});

it('tells the owner when a connection ends because the manager who made it is removed', async () => {
  const { user, domain } = await stack.addSite(await stack.addUser());
  const manager = await addMember(user, await stack.addUser());
  await connectGoogle(manager, google, domain.id);
  await user.call('removeMember', { params: { id: manager.memberId } });
  await pass();
  expect([user, manager].map(subjectsTo)).toEqual([[`Reconnect Google Ads: ${domain.hostname}`], []]);
});

it('tells of twelve domains on one dead login in one mail', async () => {
  const user = await stack.addUser();
  const accounts = range(12).map(() => google.addAccount());
  const person = google.addPerson({ accounts });
  const sites = [];
  for (const account of accounts) sites.push(await stack.addConnectedSite({ user, account, person }));
  google.revoke(person);
  clock.advance(DAY);
  await stack.runJob('scheduleGoogleReports');
  await pass(2);
  expect(subjectsTo(user)).toEqual(['Reconnect Google Ads: 12 domains']);
  for (const { domainId } of sites) expect(mailsTo(user)[0].html).toContain(domainId);
});

it('mails a trouble that comes and goes once, and again the next day if it has stayed', async () => {
  const site = await newSite();
  const [last] = addresses(1);
  for (const value of addresses(499, 1)) site.account.exclude(value);
  const fill = async (isFull) => {
    site.account[isFull ? 'exclude' : 'removeExclusion'](last);
    await site.refresh(4 * HOUR);
    await pass();
    expect((await site.troubles()).includes('listFull')).toBe(isFull);
  };
  for (const isFull of [true, false, true, false, true]) await fill(isFull);
  expect(mailsTo(site.user)).toHaveLength(1);
  await pass(3, DAY);
  expect(mailsTo(site.user)).toHaveLength(2);
});

it('says nothing of what the user switched off, or of a hitch that passes', async () => {
  const site = await newSite();
  await sendClick(stack.url, site.domain, { ip: '10.0.0.5' });
  await pass();
  await sendClick(stack.url, site.domain);
  await site.user.call('updateDomain', { params: { id: site.domainId }, body: { autoBlock: false } });
  await revoke(site);
  await site.user.call('disconnect', { params: { id: site.connection.id }, query: { force: true } });
  await pass(3);
  expect(subjectsTo(site.user)).toEqual([]);
});

it("mails leads only when asked, together and without anyone's details", async () => {
  const { user, domain, domainId } = await newSite();
  const connected = await connectMeta(user, meta, domainId);
  await wait();
  await meta.submitLead(connected, LEAD_ANSWERS);
  await pass();
  await user.call('updateMailChoices', { body: { leads: true } });
  for (const pause of Array(10).fill(MINUTE)) {
    await meta.submitLead(connected, LEAD_ANSWERS);
    await wait(0);
    await wait(pause);
  }
  await pass(2);
  expect(subjectsTo(user)).toEqual(
    ['New lead', 'New lead', '8 new leads'].map((what) => `${what}: ${domain.hostname}`),
  );
  expect(JSON.stringify(mailsTo(user))).not.toMatch(/quillon|8392716/i);
});

it('keeps an alert until the mail server is back', async () => {
  const site = await newSite();
  await revoke(site);
  stack.mail.fault = 'throttle';
  await expect(wait(MINUTE)).rejects.toThrow('421');
  stack.mail.fault = null;
  await pass(2, DAY);
  expect(mailsTo(site.user)).toHaveLength(1);
});
