import type { DaySpan } from '@clickweir/contract';
import { groupBy, intersectionBy, keyBy, map, sumBy, without } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { findAccount } from '../connections/ad-accounts';
import { connections } from '../connections/model';
import { readReportedDays, readSeenPlacements, type ReportedDay, type SeenPlacement } from './counts';
import { ownShareOfReport } from './suspicion';

/** By placement. */
interface OtherDomain {
  seen: Record<string, SeenPlacement>;
  reported: Record<string, ReportedDay[]>;
}

async function readOtherDomainsOnAccount(
  deps: Dependencies,
  domainId: string,
  span: DaySpan,
  values: string[],
): Promise<OtherDomain[]> {
  const account = await findAccount(deps, domainId, 'google');
  if (!account) return [];
  const { platform, externalAccountId } = account;
  const onAccount = await connections(deps.db).findAll({ where: { platform, externalAccountId }, raw: true });
  const others: OtherDomain[] = [];
  for (const id of without(map(onAccount, 'domainId'), domainId)) {
    others.push({
      seen: keyBy(await readSeenPlacements(deps, id, span, values), 'value'),
      reported: groupBy(await readReportedDays(deps, id, span, values), 'value'),
    });
  }
  return others;
}

/** Gives a look-up of how many clicks Google reports from a suspect to this domain. */
export async function loadReportedClicks(
  deps: Dependencies,
  domainId: string,
  span: DaySpan,
  values: string[],
): Promise<(suspect: SeenPlacement) => number> {
  const reported = groupBy(await readReportedDays(deps, domainId, span, values), 'value');
  const others = await readOtherDomainsOnAccount(deps, domainId, span, values);
  return (suspect) => {
    const days = reported[suspect.value] ?? [];
    const onOtherDomains = others
      .filter((other) => intersectionBy(days, other.reported[suspect.value] ?? [], 'campaignId').length > 0)
      .flatMap(({ seen }) => seen[suspect.value] ?? []);
    // Google's report goes back to before the tracker and the URL suffix were there.
    const tracked = days.filter(({ day }) => [suspect, ...onOtherDomains].some(({ firstDay }) => firstDay <= day));
    return Math.round(sumBy(tracked, 'clicks') * ownShareOfReport(suspect, onOtherDomains));
  };
}
