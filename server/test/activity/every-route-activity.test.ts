import { routes } from '@clickweir/contract';
import { difference, map, merge, pickBy, takeWhile } from 'lodash-es';
import { expect, it } from 'vitest';
import { makePixel } from '../../../dev/stand-ins/meta';
import { combinedLine } from '../../../dev/support/access-log';
import { signInToGoogle } from '../../../dev/support/connect-google';
import { postHit } from '../../../dev/support/hits';
import { addMember } from '../../../dev/support/team';
import { blocks } from '../../src/protection/blocks/model';
import { furnishedUser, LEAD_ANSWERS } from '../support/furnished-user';
import { sampleInput } from '../support/sample-input';
import { useStack } from '../support/use-stack';
import { addEndpoint } from '../webhooks/support';

const stack = await useStack();
const { user, domain, google, meta, ids } = await furnishedUser(stack);
const colleague = await stack.addUser({ plan: 'enterprise' });
const { email } = colleague.user;
const domainId = domain.id;

const call = (name: string, input = {}, client = user) =>
  client.call(name, merge(sampleInput(routes[name], ids), input));
const withBody = (body: unknown) => (name: string) => call(name, { body });
const invite = () => user.call('inviteMember', { body: { email, role: 'viewer', domainIds: null } });

const entry = (action: string, target: unknown = null, more = {}) => ({ action, target, ...more });
const setting = (target: string, before: unknown, after: unknown) =>
  entry('setting.changed', target, { before, after });

const newest = async () => (await user.call('listActivity', { query: { domainId } })).items;

/** The entries that the work adds, oldest first. */
async function entriesOf(work: () => Promise<unknown>) {
  const [last] = await newest();
  await work();
  return takeWhile(await newest(), ({ id }) => id !== last.id).toReversed();
}

const NOT_RECORDED = {
  "changes the caller's own account": [
    ...['logout', 'updateMe', 'changePassword', 'deleteMe', 'updateMailChoices'],
    ...['readNotification', 'readAllNotifications', 'registerPushToken', 'removePushToken'],
    ...['updateReportBrand', 'uploadReportLogo', 'deleteReportLogo'],
    ...['updateDefaults', 'addDefaultEntry', 'removeDefaultEntry'],
  ],
  'changes nothing of a domain': [
    ...['verifyDomain', 'rehearse', 'startGoogleConnection', 'startMetaConnection'],
    ...['sendTestPush', 'testWebhookEndpoint', 'resendWebhookDelivery'],
  ],
  "is a visitor's doing": ['reportConversion'],
  'deletes the activity too': ['deleteDomain'],
};

let importId: string;

/** Each route, its entries, and how to call it where the sample input will not do. Each builds on those before it. */
const CHANGES: [name: string, entries: object[], run?: (name: string) => Promise<unknown>][] = [
  [
    'updateDomain',
    [
      entry('rule.changed', 'fraudThreshold', { before: 70, after: 80 }),
      entry('rule.changed', 'countries', { before: null, after: ['BR'] }),
      setting('holdout', false, true),
    ],
    withBody({ fraudThreshold: 80, rules: { countries: ['BR'], vpnIsFake: false }, holdout: true }),
  ],
  ['renewServerKey', [entry('serverKey.renewed')]],
  [
    'dismissHostnames',
    [entry('hostname.dismissed', 'copy.example')],
    async (name) => {
      await postHit(stack.url, { ...domain, hostname: 'copy.example' });
      await expect
        .poll(async () => (await call('getInstallation')).refusedHostnames, { timeout: 30_000 })
        .toHaveLength(1);
      await call(name, { body: { hostnames: ['copy.example'] } });
    },
  ],

  ['createBlock', [entry('block.added', '198.51.100.77')]],
  ['blockAddresses', [entry('block.added', '192.0.2.1')], withBody({ addresses: ['198.51.100.77', '192.0.2.1'] })],
  ['updateBlock', [entry('block.noteChanged', '198.51.100.42')], withBody({ note: 'A rival' })],
  ['makeBlockPermanent', [entry('block.madePermanent', '198.51.100.42')]],
  [
    'retryBlock',
    [entry('block.retried', '198.51.100.42')],
    async (name) => {
      await blocks(stack.deps.db).update({ syncAttempts: 3 }, { where: { domainId, id: ids.blocks } });
      await call(name);
    },
  ],
  ['deleteExclusion', [entry('block.removed', '198.51.100.42'), entry('exclusion.removed', '198.51.100.42')]],
  [
    'removeForeignExclusions',
    [entry('exclusion.removed', '2001:db8::/48')],
    async (name) => {
      google.account.exclude('2001:db8::/48');
      await call(name);
      expect((await user.call('listActivity', { query: { domainId, about: '2001:db8:0:7::1' } })).items).toHaveLength(
        1,
      );
    },
  ],
  [
    'deleteBlock',
    [entry('block.added', '192.0.2.2'), entry('block.removed', '192.0.2.2')],
    async (name) => {
      const { id } = await call('createBlock', { body: { value: '192.0.2.2' } });
      await call(name, { params: { id } });
      await call(name, { params: { id } });
    },
  ],
  [
    'removeBlocks',
    [entry('block.removed', '192.0.2.1')],
    async (name) => {
      const { items } = await user.call('listBlocks', { query: { domainId, q: '192.0.2.' } });
      await call(name, { body: { ids: map(items, 'id') } });
    },
  ],
  [
    'importBlocks',
    [entry('block.imported', '192.0.2.3, 192.0.2.4', { count: 2 })],
    async (name) => ({ importId } = await call(name, { body: '192.0.2.3\n192.0.2.4' })),
  ],
  [
    'undoImport',
    [entry('block.importUndone', expect.stringContaining('192.0.2.3'), { count: 2 })],
    (name) => call(name, { body: { importId } }),
  ],
  ['createAllowlistEntry', [entry('block.removed', '198.51.100.77'), entry('allowlist.added', '198.51.100.77')]],
  ['createAllowlistEntry', [entry('allowlist.noteChanged', '198.51.100.77')], withBody({ note: 'Our office' })],
  ['allowAddresses', [entry('allowlist.added', '192.0.2.5')], withBody({ addresses: ['198.51.100.77', '192.0.2.5'] })],
  ['deleteAllowlistEntry', [entry('allowlist.removed', '198.51.100.43')]],
  ['excludePlacements', [entry('placement.excluded', 'games.example')], withBody({ values: ['games.example'] })],
  [
    'removePlacementExclusions',
    [entry('placement.restored', 'games.example')],
    withBody({ values: ['games.example', 'never-excluded.example'] }),
  ],
  [
    'addToAllDomains',
    [entry('placement.excluded', 'toys.example')],
    withBody({ list: 'placements', value: 'toys.example' }),
  ],
  ['removeFromAllDomains', [entry('allowlist.removed', '192.0.2.5')], withBody({ value: '192.0.2.5' })],
  ['setRulesOnAllDomains', [entry('rule.changed', 'fraudThreshold', { after: 85 })], withBody({ fraudThreshold: 85 })],

  ['labelLead', [entry('lead.labelled', LEAD_ANSWERS.full_name, { after: 'fake' })], withBody({ label: 'fake' })],
  ['labelLead', [], withBody({ label: 'fake' })],
  ['eraseLead', [entry('lead.erased')]],
  ['labelConversion', [entry('conversion.labelled', null, { after: 'real' })], withBody({ label: 'real' })],
  ['labelConversion', [], withBody({ label: 'real' })],
  ['eraseConversion', [entry('conversion.erased')]],
  ['eraseVisitor', [entry('visitor.erased')]],
  [
    'importLog',
    [entry('log.imported', null, { count: 1 })],
    withBody(combinedLine({ at: stack.clock.now(), ip: '73.20.30.40', target: '/?gclid=from-the-log' })),
  ],
  ['createReportRecipient', [entry('recipient.added', 'person@clickweir.example')]],
  ['deleteReportRecipient', [entry('recipient.removed', 'reader@client.example')]],

  ['updateRetractionSetting', [setting('retraction', true, false)], withBody({ enabled: false })],
  ['switchMetaPage', [setting('metaPages', [meta.page.name], [])], withBody({ enabled: false })],
  ['chooseMetaPages', [setting('metaPages', [], [meta.page.name])], withBody({ pageIds: [meta.page.id] })],
  ['retryMetaProtection', [entry('connection.retried', 'meta')]],
  [
    'updateMetaProtection',
    [setting('metaProtection', true, false), setting('metaPixel', meta.account.pixels[0].name, 'Second pixel')],
    async (name) => {
      await call(name, { body: { enabled: false } });
      await stack.runDueJobs();
      meta.account.pixels.push(makePixel({ name: 'Second pixel' }));
      await call(name, { body: { pixelId: meta.account.pixels[1].id } });
    },
  ],
  ['claimConnection', [entry('connection.renewed', 'google')], () => signInToGoogle(user, domainId, google.person)],
  [
    'chooseAdAccount',
    [entry('connection.accountChosen', 'Second shop')],
    (name) => {
      const account = stack.google.addAccount({ name: 'Second shop', campaigns: [{ id: '1', name: 'Boots' }] });
      google.person.accounts.push(account);
      return call(name, { body: { externalAccountId: account.id } }).then(stack.runDueJobs);
    },
  ],
  ['chooseCampaigns', [setting('googleCampaigns', null, ['Boots'])], withBody({ campaignIds: ['1'] })],
  [
    'connectWithGrant',
    [entry('connection.renewed', 'google')],
    async (name) => {
      const { grants } = await user.call('listConnections', { query: { domainId } });
      await call(name, { body: { grantId: grants.find(({ platform }) => platform === 'google').id } });
    },
  ],
  ['disconnect', [entry('connection.ended', 'google')]],

  ['createApiKey', [entry('key.created', 'Firewall')], withBody({ name: 'Firewall', domainIds: null })],
  ['updateApiKey', [entry('key.changed', 'Reporting', { after: 'manager' })], withBody({ role: 'manager' })],
  ['deleteApiKey', [entry('key.deleted', 'Reporting')]],
  [
    'createWebhookEndpoint',
    [entry('webhook.created', expect.not.stringContaining('/'))],
    () => addEndpoint(stack, user),
  ],
  ['updateWebhookEndpoint', [entry('webhook.changed', expect.any(String))], withBody({ enabled: false })],
  ['renewWebhookSecret', [entry('webhook.changed', expect.any(String))]],
  ['deleteWebhookEndpoint', [entry('webhook.deleted', expect.any(String))]],

  ['updateMember', [entry('member.changed', 'invited@client.example')], withBody({ role: 'manager' })],
  ['removeMember', [entry('invitation.withdrawn', 'invited@client.example')]],
  ['inviteMember', [entry('member.invited', email)], async () => (ids.invitations = (await invite()).id)],
  ['declineInvitation', [entry('invitation.declined', email, { actor: email })], (name) => call(name, {}, colleague)],
  [
    'acceptInvitation',
    [entry('member.invited', email), entry('member.joined', email, { actor: email })],
    async () => (ids.memberships = (await addMember(user, colleague)).memberId),
  ],
  ['leaveMembership', [entry('member.left', email, { actor: email })], (name) => call(name, {}, colleague)],
  [
    'handOverDomain',
    [entry('member.invited', email), entry('member.joined', email), entry('domain.handedOver', email)],
    async (name) => call(name, { body: { memberId: (await addMember(user, colleague)).memberId } }),
  ],
  [
    'createDomain',
    [],
    async () => {
      const query = { domainId: (await user.addDomain({ hostname: 'second.example' })).id };
      expect((await user.call('listActivity', { query })).items).toMatchObject([
        entry('placement.excluded', 'toys.example'),
        entry('rule.changed', 'fraudThreshold'),
        entry('domain.created', 'second.example'),
      ]);
    },
  ],
];

const guarded = pickBy(routes, ({ access }) => access !== 'public');

it('knows of every changing route what it records, or why it records nothing', () => {
  const changing = Object.keys(pickBy(guarded, ({ method }) => method !== 'get'));
  expect(difference(changing, map(CHANGES, 0), Object.values(NOT_RECORDED).flat())).toEqual([]);
});

it.each(Object.entries(pickBy(guarded, 'produces')))('%s records its file', async (name, route) => {
  const download = async () => (await user.send(name, sampleInput(route, ids))).arrayBuffer();
  const file = expect.stringContaining(route.path.split('/').at(-1));
  expect(await entriesOf(download)).toMatchObject([entry('file.exported', file, { actor: user.user.email })]);
});

it.each(CHANGES)('%s records what it changed', async (name, entries, run = call) => {
  expect(await entriesOf(() => run(name))).toMatchObject(entries);
});
