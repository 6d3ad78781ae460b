import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { LIKELY_BEHAVIOURS } from '../../../dev/stand-ins/google';
import { connectGoogle } from '../../../dev/support/connect-google';
import { DAY, MINUTE, SECOND, shift } from '../../src/core/clock';
import { blocks } from '../../src/protection/blocks/model';
import { requestSync } from '../../src/protection/blocks/request-sync';
import { useStack } from '../support/use-stack';

/** Distinct public addresses, each in a /24 of its own. */
export const addresses = (count: number, from = 0) =>
  Array.from({ length: count }, (_, index) => `45.${(from + index) >> 8}.${(from + index) & 255}.7`);

export const statesOf = async (site) =>
  (await site.blocks()).map(({ syncState, syncReason }) => syncReason ?? syncState);

/** Auto blocks as the collector leaves them, each a millisecond newer than the one before. */
async function addAutoBlocks(deps, domainId: string, values: string[], facts = {}) {
  const now = deps.clock.now();
  const rows = values.map((value, index) => {
    const at = shift(now, index - values.length);
    const block = { domainId, kind: 'ip', value, network: value, source: 'auto', syncState: 'pending' };
    return { ...block, createdAt: at, lastOffenceAt: at, expiresAt: shift(now, 30 * DAY), ...facts };
  });
  await blocks(deps.db).bulkCreate(rows, { ignoreDuplicates: true, returning: false });
  await requestSync(deps, [domainId]);
}

/** An installation on a hand clock, where each test starts with a well-behaved Google and a full quota. */
export async function useGoogleStack(options?) {
  const stack = await useStack(options);
  const { google, clock, deps } = stack;
  google.clock = clock;
  const owner = await stack.addUser();

  async function reset() {
    Object.assign(google, { faults: [], calls: [], pageSize: 10_000, behaviours: { ...LIKELY_BEHAVIOURS } });
    Object.assign(google, { isInTesting: false, isRetired: false });
    await deps.db.query(
      'delete from google_operations; delete from google_pauses; delete from graphile_worker._private_jobs',
    );
  }
  beforeEach(reset);

  /** Lets time pass, and runs what has become due. */
  async function wait(milliseconds = 5 * SECOND) {
    clock.advance(milliseconds);
    await stack.runDueJobs();
  }

  async function addSite(user = owner) {
    const domain = await user.addDomain({ hostname: `${randomUUID()}.example` });
    const domainId = domain.id;
    const listed = (value: string) => ({ domainId, kind: value.includes('/') ? 'range' : 'ip', value });
    return {
      user,
      domain,
      domainId,
      block: (value: string) => user.call('createBlock', { body: listed(value) }),
      allow: (value: string) => user.call('createAllowlistEntry', { body: listed(value) }),
      import: (values: string[]) => user.call('importBlocks', { query: { domainId }, body: values.join('\n') }),
      troubles: async () => (await user.call('getDashboard', { query: { domainId, range: '7d' } })).troubles,
      unblock: ({ id }) => user.call('deleteBlock', { params: { id } }),
      autoBlock: (values: string[], facts?) => addAutoBlocks(deps, domainId, values, facts),
      blocks: () => blocks(deps.db).findAll({ where: { domainId }, order: ['value'], raw: true }),
      slots: () => user.call('getSlots', { query: { domainId } }),
      connectionNow: async () => (await user.call('listConnections', { query: { domainId } })).items[0],
      async notices(kind: string) {
        const { items } = await user.call('listNotifications', { query: { limit: 200 } });
        return items.filter((item) => item.domainId === domainId && item.kind === kind);
      },
    };
  }

  async function addConnectedSite({ user = owner, ...given } = {}) {
    const site = await addSite(user);
    const connected = await connectGoogle(user, google, site.domainId, given);
    await wait();
    const link = { connectionId: connected.connection.id, customerId: connected.account.id };
    async function refresh(after = MINUTE) {
      clock.advance(after);
      await stack.runJob('refreshGoogleReports', link);
      await stack.runDueJobs();
    }
    return { ...site, ...connected, refresh };
  }

  const callsTo = (account, kind: string) =>
    google.calls.filter((call) => call.accountId === account.id && call.kind === kind);
  return { ...stack, owner, reset, wait, addSite, addConnectedSite, callsTo };
}
