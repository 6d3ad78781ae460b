import {
  boundsOfSpan,
  NO_KEYWORD,
  NO_VALUE,
  OTHER_VALUES,
  parsePlacement,
  type BreakdownRow,
  type Period,
  type ReportBrand,
  type ReportDays,
  type Savings,
  type Series,
} from '@clickweir/contract';
import { map, orderBy } from 'lodash-es';
import { Op } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { users, type UserRow } from '../../accounts/users/model';
import type { Dependencies } from '../../core/dependencies';
import { readReportedDays } from '../../protection/placements/counts';
import { placementExclusions } from '../../protection/placements/model';
import { addUp } from '../../protection/rollups/days';
import type { Dimension } from '../../protection/rollups/dimensions';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { readList } from '../../protection/rollups/lists';
import { findAccountScope, fraudFiguresOf } from '../figures/account-figures';
import { readCampaigns } from '../figures/campaigns';
import { readReportDays } from '../figures/report-days';
import { readSeries } from '../figures/series';
import { readSavings } from '../savings/savings';
import { readBrand } from './brand';

/** With more, four lists no longer fit on the page. */
const ROWS_PER_LIST = 4;
const UNNAMED = [NO_KEYWORD, NO_VALUE, OTHER_VALUES];

export type Source = Omit<BreakdownRow, 'visits'>;

/** All that the report tells. It comes from the totals alone, which know no visitor. */
export interface ClientFigures {
  domain: DomainRow;
  owner: UserRow;
  brand: ReportBrand;
  days: ReportDays;
  totals: Record<'adClicks' | 'fakeClicks' | 'blockedIps' | 'excludedPlacements', number>;
  series: Series;
  money: Savings;
  worst: Record<'campaigns' | 'keywords' | 'placements' | 'countries', Source[]>;
}

async function readWorstCampaigns(deps: Dependencies, domainId: string, days: ReportDays): Promise<Source[]> {
  const ofAccounts = await Promise.all(
    days.accounts.map(async ({ platform }) =>
      readCampaigns(deps, await findAccountScope(deps, domainId, platform), days.period),
    ),
  );
  const faked = ofAccounts
    .flat()
    .flatMap(({ campaign: { name }, sums }) =>
      name && sums.fakeClicks > 0 ? { value: name, ...fraudFiguresOf(sums) } : [],
    );
  return orderBy(faked, ['fakeClicks', 'value'], ['desc', 'asc']).slice(0, ROWS_PER_LIST);
}

/** An app or a video is known by its title. */
async function namePlacements(deps: Dependencies, domainId: string, period: Period, rows: Source[]): Promise<Source[]> {
  const reported = await readReportedDays(deps, domainId, period, map(rows, 'value'));
  const nameOf = (value: string): string => {
    if (parsePlacement(value)?.kind === 'site') return value;
    return reported.find((day) => day.value === value && day.name)?.name ?? value;
  };
  return rows.map((row) => ({ ...row, value: nameOf(row.value) }));
}

/** Those of the period that are on Google's list now. */
function countExcludedPlacements({ db }: Dependencies, domainId: string, period: Period): Promise<number> {
  const { start, end } = boundsOfSpan(period, period.timeZone);
  return placementExclusions(db).count({
    where: { domainId, syncState: 'synced', createdAt: { [Op.gte]: start, [Op.lt]: end } },
  });
}

export async function readClientFigures(deps: Dependencies, domain: DomainRow, period: Period): Promise<ClientFigures> {
  const domainId = domain.id;
  const owner = await users(deps.db).findByPk(domain.userId, { raw: true, rejectOnEmpty: true });
  const domainPlan = { id: domainId, plan: owner.plan };
  await flushBeforeRead(deps, [domainId]);
  const days = await readReportDays(deps, domainPlan, period);
  const worstOf = async (dimension: Dimension): Promise<Source[]> => {
    const mostFaked = { having: 'fakeClicks', sort: 'fakeClicks', descending: true } as const;
    const limit = ROWS_PER_LIST + UNNAMED.length;
    const rows = map(await readList(deps, { ...mostFaked, domainId, dimension, span: period, limit }), 'row');
    return rows.filter(({ value }) => !UNNAMED.includes(value)).slice(0, ROWS_PER_LIST);
  };
  const [brand, series, money, excludedPlacements, campaigns, keywords, placements, countries] = await Promise.all([
    readBrand(deps, owner.id),
    readSeries(deps, domainId, period),
    readSavings(deps, domainPlan, period),
    countExcludedPlacements(deps, domainId, period),
    readWorstCampaigns(deps, domainId, days),
    worstOf('keyword'),
    worstOf('placement').then((rows) => namePlacements(deps, domainId, period, rows)),
    worstOf('country'),
  ]);
  const totals = { ...addUp({ adClicks: 0, fakeClicks: 0, blockedIps: 0 }, series.points), excludedPlacements };
  return { domain, owner, brand, days, totals, series, money, worst: { campaigns, keywords, placements, countries } };
}
