import { addDays, dayOf, listDays, REFUND_DAYS, type DaySpan, type Period, type RefundPack } from '@clickweir/contract';
import { keyBy } from 'lodash-es';
import { select } from '../../db/sql';
import type { DomainRow } from '../../domains/model';
import { invalidField } from '../../http/problem';
import type { Parts } from '../../parts';
import { findAccount, presentAccount } from '../../reports/account';
import { fraudFiguresOf, NO_SUMS, readAccountDays } from '../../reports/account-figures';
import { addUp } from '../../totals/days';
import { firstKeptDay } from '../../totals/kept-days';
import { settleTotals } from '../../totals/settle';

/** The chosen dates, or the last 60 days. They lie within retention, so that the summary and the clicks agree. */
export function refundPeriod(parts: Parts, { reportTimeZone: timeZone }: DomainRow, chosen: Partial<DaySpan>): Period {
  const [earliest, today] = [firstKeptDay(parts, timeZone), dayOf(parts.clock.now(), timeZone)];
  for (const field of ['from', 'to'] as const) {
    const day = chosen[field] ?? today;
    if (day > today) throw invalidField(field, 'in_future');
    if (day < earliest) throw invalidField(field, 'no_longer_kept');
  }
  const to = chosen.to ?? today;
  const usualStart = addDays(to, 1 - REFUND_DAYS);
  const from = chosen.from ?? (usualStart < earliest ? earliest : usualStart);
  if (to < from) throw invalidField('to', 'before_start');
  return { from, to, timeZone };
}

async function countAffectedCampaigns({ db }: Parts, domainId: string, { from, to }: DaySpan): Promise<number> {
  const affected = await select(
    db,
    `select 1 from campaigns
      where domain_id = $domainId and platform = 'google' and chosen
        and external_id = any(array(
              select distinct value from daily_totals
               where domain_id = $domainId and dimension = 'googleCampaign' and day between $from and $to
                 and fake_clicks > 0))`,
    { domainId, from, to },
  );
  return affected.length;
}

export async function readRefundPack(parts: Parts, domain: DomainRow, period: Period): Promise<RefundPack> {
  await settleTotals(parts, [domain.id]);
  const [account, accountDays, campaigns] = await Promise.all([
    findAccount(parts, domain.id, 'google'),
    readAccountDays(parts, { domainIds: [domain.id], platform: 'google', span: period }),
    countAffectedCampaigns(parts, domain.id, period),
  ]);
  const total = addUp(NO_SUMS, accountDays);
  const sumsOf = keyBy(accountDays, 'day');
  return {
    period,
    ...presentAccount(account),
    earliestDay: firstKeptDay(parts, period.timeZone),
    ...fraudFiguresOf(total),
    fakeSpendMicros: total.fakeSpendMicros,
    invalidClicks: total.invalidClicks,
    campaigns,
    days: listDays(period).map((date) => {
      const { adClicks, fakeClicks } = sumsOf[date] ?? NO_SUMS;
      return { date, adClicks, fakeClicks };
    }),
  };
}
