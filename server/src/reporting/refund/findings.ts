import { boundsOfSpan } from '@clickweir/contract';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { CLICKS_WITH_SESSIONS } from '../../protection/traffic/clicks';
import type { Claim } from './claim';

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

/** What the claimed clicks have in common. The totals know neither addresses nor reasons. */
export async function readFindings({ db }: Dependencies, { period, clicks }: Claim): Promise<Findings> {
  const mostCommon = (value: string, from = 'clicks', condition = `${value} is not null`): Promise<Finding[]> =>
    select(
      db,
      `select ${value} collate "C" as value, count(*) as clicks, count(*) filter (where confirmed) as confirmed,
              count(*) over () as "outOf"
         from ${from}
        where domain_id = $domainId and started_at >= $start and started_at < $end
          and ${clicks.sql} and ${condition}
        group by 1 order by 2 desc, 1 limit ${ROWS_PER_LIST}`,
      { ...clicks.bind, ...boundsOfSpan(period, period.timeZone) },
    );
  const [addresses, keywords, placements, reasons] = await Promise.all([
    mostCommon('host(visitor_ip)'),
    mostCommon('keyword'),
    mostCommon('placement'),
    mostCommon(
      'code',
      `${CLICKS_WITH_SESSIONS}, json_to_recordset(reasons) as r(code text, points integer)`,
      'points > 0',
    ),
  ]);
  return { addresses, keywords, placements, reasons };
}
