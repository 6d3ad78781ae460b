import { randomUUID } from 'node:crypto';
import type { RangeName } from '@clickweir/contract';
import { times } from 'lodash-es';
import type { Account } from '../../../dev/stand-ins/google';
import { connectGoogle } from '../../../dev/support/connect-google';
import type { UserChoices } from '../../../dev/support/installation';
import type { Stack } from '../../../dev/support/stack';
import { execute } from '../../src/core/db/sql';
import { repriceDays } from '../../src/protection/rollups/money-days';
import type { FlatSession } from '../rollups/store-sessions';
import { addSessions, session } from '../rollups/store-sessions';

/** A new user with one domain, and ways to give it figures. */
export async function openShop(stack: Stack, { timeZone, ...choices }: UserChoices & { timeZone?: string } = {}) {
  const user = await stack.addUser(choices);
  const domain = await user.addDomain({ timeZone });
  return {
    user,
    domain,
    during: <More extends object>(range: RangeName, more?: More) => ({
      query: { domainId: domain.id, range, ...(more as More) },
    }),
    visits: (count: number, fields: Partial<FlatSession> = {}, at: Date | string = stack.deps.clock.now()) =>
      addSessions(
        stack.deps,
        times(count, () => session(domain.id, at, fields)),
      ),
    async connect(facts: Partial<Account> = {}) {
      const connected = await connectGoogle(user, stack.google, domain.id, { account: stack.google.addAccount(facts) });
      await stack.runDueJobs();
      return connected;
    },
    /** Stores a Meta account in euros, whose campaign 7 had 10 clicks for 5 euros on `day`. */
    async storeMetaAccount(day: string) {
      const bind = { id: randomUUID(), domainId: domain.id, day };
      for (const statement of [
        `insert into connections (id, domain_id, platform, status, external_account_id,
                                  currency, time_zone, connected_at, last_sync_at)
         values ($id, $domainId, 'meta', 'expired', 'act_1', 'EUR', 'UTC', $day, $day)`,
        `insert into campaigns (domain_id, platform, external_id, id, connection_id, name, status)
         values ($domainId, 'meta', '7', $id, $id, 'Stories', 'ACTIVE')`,
        `insert into metric_days (domain_id, platform, day, campaign_id, clicks, impressions, conversions, cost_micros)
         values ($domainId, 'meta', $day, '7', 10, 500, 0, 5000000)`,
      ]) {
        await execute(stack.deps.db, statement, bind);
      }
      await repriceDays(stack.deps, { domainId: domain.id, platform: 'meta' });
    },
  };
}
