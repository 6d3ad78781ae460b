/** Counts each excluded offender's clicks from the sessions, so that no read has to. */
import { dayOf, startOfDay } from '@clickweir/contract';
import { DAY, shift } from '../../core/clock';
import { execute } from '../../core/db/sql';
import { SIGNS_OF_ROTATION } from '../scoring/rotation';
import { liesIn, widestAround } from '../traffic/coverage';
import { lockOpenPeriods } from '../blocks/exclusion-periods';
import type { HeldTotals } from './state';

/** How far back an offender's clicks count, and how many of them at most. */
export const LOOK_BACK_DAYS = 30;
const MOST_CLICKS = 1000;
/** For this long, the click report may still name a campaign, or the device turn up at another address. */
const RECOUNTED_FOR = 2 * DAY;

// Without statistics, PostgreSQL may pick any index. Each `order by` makes it pick the right one.
const clicksWhere = (condition: string): string => `
  select s.*, c.campaign_id
    from (select id, fake_clicks from visitors
           where domain_id = $domainId and ${liesIn('p.network')}
           order by ip offset 0) v,
         lateral (select * from sessions where domain_id = $domainId and visitor_id between v.id and v.id
                   order by visitor_id offset 0) s,
         lateral (select * from clicks where domain_id = $domainId and started_at between s.started_at and s.started_at
                   order by started_at offset 0) c
   where c.id = s.id and c.platform = 'google' and ${condition}
   limit ${MOST_CLICKS}`;

/** Unblocking and blocking again must not count the same clicks twice. A period within one day counted for nothing. */
const COUNTED_BEFORE = `
  select from unnest(array[p.network, s.ip::cidr, ${widestAround('s.ip::cidr')}]) cover,
         lateral (select * from exclusion_periods where domain_id = $domainId and network between cover and cover
                   order by network offset 0) earlier
   where earlier.blocked_at >= s.started_at and earlier.blocked_at < p.blocked_at
     and date_bin('1 day', earlier.listed_at, $midnight::timestamptz) is distinct from date_bin('1 day', earlier.ended_at, $midnight)`;

// Of a shared address, only the visitors with a fake click are the offender.
const BEFORE_THE_BLOCK = clicksWhere(`
  s.started_at between p.blocked_at - interval '${LOOK_BACK_DAYS * 24} hours' and p.blocked_at and not s.under_block
  and (s.address_kind is null or v.fake_clicks > 0) and not exists (${COUNTED_BEFORE})`);

const ARRIVED = `(select count(*) from (${clicksWhere(`
  s.started_at between p.blocked_at and coalesce(p.ended_at, 'infinity') and s.under_block and c.fake`)}) clicks)`;

const ROTATES = `
  exists (select from json_to_recordset(clicks.reasons) as reason(code text) where code = any($signs::text[]))
  or exists (select from (select ip, ad_clicks from visitors
                           where domain_id = $domainId
                             and device_fingerprint between clicks.device_fingerprint and clicks.device_fingerprint
                           order by device_fingerprint offset 0) other
              where other.ip <> clicks.ip and other.ad_clicks > 0)`;

const COUNT_EARLIER_CLICKS = `
  update exclusion_periods p
     set arrived = ${ARRIVED},
         (clicks_before, first_click_at, campaign_id, rotating) = (
           select count(*), min(started_at), mode() within group (order by campaign_id), count(*) = 1 and bool_or(${ROTATES})
             from (${BEFORE_THE_BLOCK}) clicks)
   where domain_id = $domainId and (clicks_before is null or (ended_at is null and blocked_at > $recently))`;

export async function countEarlierClicks({ db, domainId, now, timeZone, transaction }: HeldTotals): Promise<void> {
  const midnight = startOfDay(dayOf(now, timeZone), timeZone);
  const bind = { domainId, midnight, recently: shift(now, -RECOUNTED_FOR), signs: SIGNS_OF_ROTATION };
  await lockOpenPeriods(db, domainId, transaction);
  await execute(db, COUNT_EARLIER_CLICKS, bind, transaction);
}

/** True when more have arrived than were known. */
export async function countArrivals({ db, domainId, transaction }: HeldTotals): Promise<boolean> {
  const sql = `update exclusion_periods p set arrived = ${ARRIVED}
                where domain_id = $domainId and ended_at is null and arrived < clicks_before and arrived < ${ARRIVED}`;
  await lockOpenPeriods(db, domainId, transaction);
  return (await execute(db, sql, { domainId }, transaction)) > 0;
}
