import { sumBy } from 'lodash-es';
import { MINUTE } from '../../../server/src/clock';
import { Refusal, requirePermission, type Call } from './call';
import { nowOf, type Account } from './world';

const LIMITED_TIER = { points: 60, window: 5 * MINUTE };

/** Checks the permission for a call on an ad account or anything in it, and counts the call against its limit. */
export function chargeAccount(call: Call, account: Account): void {
  const isRead = call.action.startsWith('GET');
  if (call.token.page) throw new Refusal(200, '(#200) A Page token cannot be used on an ad account');
  requirePermission(call, 'ads_management', ...(isRead ? ['ads_read'] : []));
  if (!call.world.clock) return;

  const at = nowOf(call.world).getTime();
  account.spent = [
    ...account.spent.filter((past) => past.at > at - LIMITED_TIER.window),
    { at, points: isRead ? 1 : 3 },
  ];
  if (sumBy(account.spent, 'points') <= LIMITED_TIER.points) return;
  account.timesThrottled += 1;
  throw new Refusal(17, 'User request limit reached', { subcode: 2446079 });
}
