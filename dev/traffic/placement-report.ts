import { dayOf, type Domain } from '@clickweir/contract';
import { HOUR } from '../../server/src/core/clock';
import type { Dependencies } from '../../server/src/core/dependencies';
import { placementDays, type PlacementDay } from '../../server/src/protection/connections/figure-models';
import { reviewPlacements } from '../../server/src/protection/placements/review';
import type { ClickRow } from '../../server/src/protection/traffic/clicks';

/** Stands in for Google's side of placements: a report that agrees with the clicks, and the list of exclusions. */
export class PlacementReport {
  private readonly days = new Map<string, PlacementDay>();
  private readonly unreported = new Set<PlacementDay>();
  private readonly excluded = new Set<string | null>();
  private nextAt = 0;

  constructor(
    private readonly deps: Dependencies,
    private readonly domain: Domain,
  ) {}

  excludes(url: string): boolean {
    return this.excluded.has(new URL(url).searchParams.get('cw_plc'));
  }

  bill({ platform, placement: value, startedAt }: ClickRow): void {
    if (platform !== 'google' || !value) return;
    const day = dayOf(startedAt, this.domain.reportTimeZone);
    const row = this.days.get(day + value) ?? { value, day, campaignId: '0', name: null, clicks: 0, costMicros: 0 };
    row.clicks += 1;
    this.days.set(day + value, row);
    this.unreported.add(row);
  }

  /** Once an hour, which is how often the real report is fetched. */
  async refreshWhenDue(): Promise<void> {
    const { deps, domain, unreported } = this;
    const now = deps.clock.now().getTime();
    if (unreported.size === 0 || now < this.nextAt) return;
    this.nextAt = now + HOUR;
    const rows = [...unreported].map((row) => ({ ...row, domainId: domain.id }));
    unreported.clear();
    await placementDays(deps.db).bulkCreate(rows, { updateOnDuplicate: ['clicks'], returning: false });
    for (const value of await reviewPlacements(deps, domain.id)) this.excluded.add(value);
  }
}
