import { boundsOfSpan, type Period } from '@clickweir/contract';
import { select } from '../../db/sql';
import type { Parts } from '../../parts';

/** A summary that can be read through names the worst; the CSV has every click. */
const ROWS_PER_LIST = 15;

export interface Finding {
  value: string;
  clicks: number;
  /** How many of them Google's click report lists. */
  confirmed: number;
  /** How many values the whole list has. */
  outOf: number;
}

export type Findings = Record<'addresses' | 'keywords' | 'placements' | 'reasons', Finding[]>;

/** What Google's fake clicks of a period have in common. The totals know neither addresses nor reasons. */
export async function readFindings({ db }: Parts, domainId: string, period: Period): Promise<Findings> {
  const mostCommon = (value: string, alsoFrom = '', condition = `${value} is not null`): Promise<Finding[]> =>
    select(
      db,
      `select ${value} collate "C" as value, count(*) as clicks, count(*) filter (where confirmed) as confirmed,
              count(*) over () as "outOf"
         from sessions ${alsoFrom}
        where domain_id = $domainId and started_at >= $start and started_at < $end
          and ad_click and fake and platform = 'google' and ${condition}
        group by 1 order by 2 desc, 1 limit ${ROWS_PER_LIST}`,
      { domainId, ...boundsOfSpan(period, period.timeZone) },
    );
  return {
    addresses: await mostCommon('host(ip)'),
    keywords: await mostCommon('keyword'),
    placements: await mostCommon('placement'),
    reasons: await mostCommon('code', ', json_to_recordset(reasons) as r(code text, points integer)', 'points > 0'),
  };
}
