import { afterEach } from 'vitest';
import { connectMeta } from '../../../dev/support/connect-meta';
import type { Stack } from '../../../dev/support/stack';
import { execute } from '../../src/core/db/sql';
import { useStack } from '../support/use-stack';

export const ANA = { full_name: 'Ana Lima', email: 'ana.lima@gmail.com', phone_number: '+1 512 847 3092' };

/** An Enterprise user with a phone and a domain. */
export async function addAdvertiser(stack: Stack) {
  const user = await stack.addUser({ plan: 'enterprise' });
  const domain = await user.addDomain();
  const query = { domainId: domain.id };
  const pushToken = `ExponentPushToken[${user.user.id}]`;
  await user.call('registerPushToken', { body: { pushToken } });
  return {
    user,
    domain,
    query,
    status: () => user.call('getMetaStatus', { query }),
    connectionNow: async () => (await user.call('listConnections', { query })).items[0],
    leads: async (filter = {}) => (await user.call('listLeads', { query: { ...query, limit: 200, ...filter } })).items,
    notices: async (kind) => (await user.call('listNotifications')).items.filter((item) => item.kind === kind),
    troubles: async () => (await user.call('getDashboard', { query: { ...query, range: 'today' } })).troubles,
    pushes: () => stack.push.messages.filter(({ to }) => to === pushToken),
    downgrade: () => execute(stack.deps.db, `update users set plan = 'pro' where id = $id`, { id: user.user.id }),
  };
}

/** A stack whose Meta follows the hand clock, and so enforces its rate limit. */
export async function useMetaStack() {
  const stack = await useStack();
  stack.meta.clock = stack.clock;
  afterEach(async () => {
    Object.assign(stack.meta, {
      faults: [],
      calls: [],
      largestPage: 500,
      dataLimits: { rows: Infinity, days: Infinity },
    });
    // Schedules visit every connection, so none is left for the next test.
    await execute(stack.deps.db, 'delete from connections');
  });
  return {
    ...stack,
    async connect(given = {}) {
      const advertiser = await addAdvertiser(stack);
      const connected = await connectMeta(advertiser.user, stack.meta, advertiser.domain.id, given);
      await stack.runDueJobs();
      return { ...advertiser, ...connected };
    },
    /** Lets time pass, then runs these schedules and whatever is due. */
    async after(milliseconds, ...schedules) {
      stack.clock.advance(milliseconds);
      for (const name of schedules) await stack.runJob(name);
      await stack.runDueJobs();
    },
  };
}
