import { sumBy } from 'lodash-es';
import { DAY, MINUTE } from '../../../server/src/core/clock';
import { Refusal, requirePermission, type Call } from './call';
import { nowOf, type Account, type Page } from './world';

const LIMITED_TIER = { points: 60, window: 5 * MINUTE };
const DAILY_CALLS_PER_LEAD = 4800;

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

/** Counts a call for forms or leads against the Page's day. Meta does not say what a Page without leads gets, so it has one's worth. */
export function chargePage(call: Call, page: Page): void {
  const at = nowOf(call.world).getTime();
  const recent = page.forms
    .flatMap(({ leads }) => leads)
    .filter(({ createdAt }) => createdAt.getTime() > at - 90 * DAY);
  const allowed = DAILY_CALLS_PER_LEAD * Math.max(1, recent.length);
  page.leadCalls = [...page.leadCalls.filter((past) => past > at - DAY), at];

  const blockedSince = page.leadCalls.at(-allowed - 1);
  const waitMinutes = blockedSince ? Math.ceil((blockedSince + DAY - at) / MINUTE) : 0;
  if (waitMinutes)
    throw new Refusal(80005, 'There have been too many leadgen api calls to this Page account.', { waitMinutes });
  const usage = {
    type: 'leadgen',
    call_count: Math.floor((100 * page.leadCalls.length) / allowed),
    estimated_time_to_regain_access: 0,
  };
  call.setHeader('X-Business-Use-Case-Usage', JSON.stringify({ [page.id]: [usage] }));
}
