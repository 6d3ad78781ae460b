import {
  isExcludable,
  MAX_PLACEMENTS_AT_ONCE,
  parsePlacement,
  percentage,
  type DaySpan,
  type Placement,
  type PlacementFilter,
  type PlacementSort,
} from '@clickweir/contract';
import { map, pick } from 'lodash-es';
import { Type, type Static } from 'typebox';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage } from '../../core/http/paging';
import { findAccount } from '../../protection/connections/ad-accounts';
import { readReportedPlacements, readSeenPlacements, REPORTED_DAYS } from '../../protection/placements/counts';
import { reviewBeforeRead } from '../../protection/placements/jobs';
import {
  placementExclusions,
  presentExclusion,
  suspectPlacements,
  SUSPICION_FIELDS,
} from '../../protection/placements/model';
import { NO_COUNTS } from '../../protection/rollups/days';
import { TOTALS_OVER_SPAN } from '../../protection/rollups/running-totals';
import { flushedPeriod } from './period';

const SUSPECTS = 'suspect_placements where domain_id = $domainId and cleared_at is null';
const EXCLUSIONS = 'placement_exclusions where domain_id = $domainId';

const FILTERS: Record<PlacementFilter, string> = {
  all: 'true',
  suspects: `value in (select value from ${SUSPECTS})`,
  excluded: `value in (select value from ${EXCLUSIONS})`,
};

// Grouping joins ids to names without a nested loop, which a new domain's missing statistics would bring about.
const SEEN = `
  select max(value) as value, sum(fake) as fake, sum(seen) as seen
    from (select value_id, null as value, "fakeClicks" as fake, "adClicks" as seen from (${TOTALS_OVER_SPAN}) totals
          union all
          select value_id, value, 0, 0 from list_values where domain_id = $domainId and dimension = $dimension) parts
   group by value_id having sum(seen) > 0`;

const Negated = Type.Integer({ minimum: Number.MIN_SAFE_INTEGER, maximum: 0 });
const SortKey = Type.Integer({ minimum: Number.MIN_SAFE_INTEGER, maximum: Number.MAX_SAFE_INTEGER });
const Position = Type.Tuple([SortKey, Negated, Negated, Negated, Type.String({ maxLength: 300 })]);

/** Whole numbers, so that a cursor holds them exactly. */
const SORT_KEYS: Record<PlacementSort, string> = {
  suspect: 'sum(suspect)',
  adClicks: 'sum(seen)',
  fakeClicks: 'sum(fake)',
  fraudRate: 'round(1e9 * sum(fake) / nullif(sum(seen), 0))',
  costMicros: 'sum(cost)',
};

interface Ranking {
  filter: PlacementFilter;
  sort: PlacementSort;
  order: 'asc' | 'desc';
  after: Static<typeof Position> | undefined;
  limit: number;
}

interface Ranked {
  value: string;
  wasSeen: boolean;
  position: unknown;
}

const REPORTED = `union all select value, 0, 0, 0, sum(clicks)::bigint, sum(cost_micros)::bigint from ${REPORTED_DAYS} group by value`;

/**
 * Suspects and exclusions are listed even without a click in the span. Google's count orders only the placements that
 * were never seen. The counts are negated so that all ascend.
 */
const ranked = ({ filter, sort, order, after }: Ranking, withReport: boolean): string => `
  select value, seen < 0 as "wasSeen", json_build_array(key, fake, seen, reported, value) as position
    from (select value, coalesce(${order === 'desc' ? '-' : ''}${SORT_KEYS[sort]}, ${Number.MAX_SAFE_INTEGER}) as key,
                 -sum(fake) as fake, -sum(seen) as seen,
                 case when sum(seen) + sum(suspect) > 0 then 0 else -sum(reported) end as reported
            from (select value collate "C", 0 as suspect, fake, seen, 0 as reported, null::bigint as cost from (${SEEN}) seen
                  ${withReport ? REPORTED : ''}
                  union all select value, 1, 0, 0, 0, null from ${SUSPECTS}
                  union all select value, 0, 0, 0, 0, null from ${EXCLUSIONS}) parts
           where (${FILTERS[filter]}) is true group by value) placements
   ${after ? 'where (key, fake, seen, reported, value) > ($key, $fake, $seen, $reported, $value)' : ''}
   order by key, fake, seen, reported, value limit $limit`;

async function rank({ db }: Dependencies, domainId: string, span: DaySpan, ranking: Ranking): Promise<Ranked[]> {
  const { filter, sort, order, after, limit } = ranking;
  const [key, fake, seen, reported, value] = after ?? [];
  const cursor = { key, fake, seen, reported, value };
  const bind = { domainId, platform: 'google', dimension: 'googlePlacement', ...span, ...cursor, limit };
  // Adding up Google's whole report is the slow part. A page needs none of it while placements that were seen fill it.
  const seenComeFirst = order === 'desc' && sort !== 'costMicros';
  if (seenComeFirst && filter === 'all') {
    const rows = await select<Ranked>(db, ranked(ranking, false), bind);
    if (rows[limit - 1]?.wasSeen) return rows;
  }
  return select(db, ranked(ranking, true), bind);
}

async function describe(deps: Dependencies, domainId: string, span: DaySpan, values: string[]): Promise<Placement[]> {
  const where = { domainId, value: values };
  const [seen, reported, suspects, exclusions] = await Promise.all([
    readSeenPlacements(deps, domainId, span, values),
    readReportedPlacements(deps, domainId, span, values),
    suspectPlacements(deps.db).findAll({ where: { ...where, clearedAt: null }, raw: true }),
    placementExclusions(deps.db).findAll({ where, raw: true }),
  ]);
  return values.map((value) => {
    const parsed = parsePlacement(value);
    const isItsOwn = (row: { value: string }): boolean => row.value === value;
    const counts = pick(seen.find(isItsOwn) ?? NO_COUNTS, 'adClicks', 'fakeClicks', 'readers', 'conversions');
    const [report, suspect, exclusion] = [reported.find(isItsOwn), suspects.find(isItsOwn), exclusions.find(isItsOwn)];
    return {
      value,
      kind: parsed?.kind ?? null,
      name: report?.name ?? null,
      ...counts,
      fraudRate: percentage(counts.fakeClicks, counts.adClicks),
      reportedClicks: report?.clicks ?? null,
      costMicros: report?.costMicros ?? null,
      suspect: Boolean(suspect),
      suspicion: suspect ? pick(suspect, SUSPICION_FIELDS) : null,
      excludable: isExcludable(parsed),
      excluded: exclusion !== undefined && exclusion.syncState !== 'removing',
      exclusion: exclusion ? presentExclusion(exclusion) : null,
    };
  });
}

async function findOpenSuspects(
  { db }: Dependencies,
  domainId: string,
): Promise<{ value: string; confirmed: boolean }[]> {
  const rows = await select<{ value: string; confirmed: boolean }>(
    db,
    `select value, confirmed from ${SUSPECTS} and value not in (select value from ${EXCLUSIONS} and sync_state <> 'removing')
      order by confirmed desc, clicks desc, value limit ${MAX_PLACEMENTS_AT_ONCE}`,
    { domainId },
  );
  return rows.filter(({ value }) => isExcludable(parsePlacement(value)));
}

export const placementsHandler = handle('listPlacements', async (deps, { domain, query }) => {
  const domainId = domain.id;
  const after = readCursor(Position, query.cursor);
  const { filter = 'all', sort = 'suspect', order = 'desc' } = query;
  const period = await flushedPeriod(deps, domain, query);
  if (!after) await reviewBeforeRead(deps, domainId);

  const [rows, openSuspects, account] = await Promise.all([
    rank(deps, domainId, period, { filter, sort, order, after, limit: fetchLimit(query.limit) }),
    findOpenSuspects(deps, domainId),
    findAccount(deps, domainId, 'google'),
  ]);
  const { items, nextCursor } = toPage(rows, query.limit, ({ position }) => position);
  return {
    items: await describe(deps, domainId, period, map(items, 'value')),
    nextCursor,
    currency: account?.currency ?? null,
    openSuspects: map(openSuspects, 'value'),
    unconfirmedSuspects: openSuspects.filter(({ confirmed }) => !confirmed).length,
  };
});
