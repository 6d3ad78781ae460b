import { connectGoogle } from '../../../dev/support/connect-google';
import { connectMeta } from '../../../dev/support/connect-meta';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { addEndpoint } from '../webhooks/support';

export const LEAD_ANSWERS = {
  full_name: 'Quillon Leadname',
  email: 'quillon@lead.example',
  phone_number: '+14158392716',
};

/** An Enterprise user with one record of every kind, on a stack with a hand clock. */
export async function furnishedUser(stack, hostname = 'furnished.example') {
  const user = await stack.addUser({ plan: 'enterprise' });
  const domain = await user.addDomain({ hostname });
  const domainId = domain.id;
  const query = { domainId };
  stack.meta.clock = stack.clock;
  await user.call('registerPushToken', { body: { pushToken: `ExponentPushToken[${domainId}]` } });
  const google = await connectGoogle(user, stack.google, domainId);
  const meta = await connectMeta(user, stack.meta, domainId);
  await stack.runDueJobs();
  await user.call('updateRetractionSetting', { body: { domainId, enabled: true } });
  await user.call('createReportRecipient', { body: { domainId, email: 'reader@client.example' } });
  await user.call('updateMetaProtection', { body: { domainId, enabled: true } });
  const endpoint = await addEndpoint(stack, user);

  await sendClick(stack.url, domain, { ip: '198.51.100.41', type: 'conversion' });
  await sendFakeClick(stack.url, domain, { ip: '198.51.100.42' });
  await stack.meta.submitLead(meta, LEAD_ANSWERS);
  const allowed = await user.call('createAllowlistEntry', {
    body: { domainId, kind: 'ip', value: '198.51.100.43' },
    headers: { 'Idempotency-Key': 'furnishing' },
  });
  const permission = { role: 'viewer', domainIds: [domainId] };
  const invited = await user.call('inviteMember', { body: { ...permission, email: 'invited@client.example' } });
  const key = await user.call('createApiKey', { body: { ...permission, name: 'Reporting' } });
  await stack.runDueJobs();

  const firstOf = async (name) => (await user.call(name, { query })).items[0].id;
  /** By the first part of the paths that name them. */
  const ids = {
    domains: domainId,
    connections: google.connection.id,
    meta: meta.page.id,
    allowlist: allowed.id,
    members: invited.id,
    invitations: invited.id,
    memberships: invited.id,
    'api-keys': key.id,
    'webhook-endpoints': endpoint.id,
    'webhook-deliveries': (await endpoint.log())[0].id,
    blocks: await firstOf('listBlocks'),
    exclusions: await firstOf('listExclusions'),
    visitors: await firstOf('listVisitors'),
    conversions: await firstOf('listConversions'),
    'report-recipients': await firstOf('listReportRecipients'),
    leads: await firstOf('listLeads'),
    notifications: await firstOf('listNotifications'),
  };
  return { user, domain, google, meta, ids };
}
