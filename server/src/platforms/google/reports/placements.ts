import { parsePlacement, placementOf, reportedPlacement, type DaySpan } from '@clickweir/contract';
import type { Static } from 'typebox';
import type { Dependencies } from '../../../core/dependencies';
import { cleanText } from '../../../protection/collect/landing';
import { placementDays, type PlacementDay } from '../../../protection/connections/figure-models';
import { countPlacements } from '../../../protection/placements/counts';
import type { AccountAccess } from '../access';
import { asGoogleFailure } from '../failure';
import { placementDaysQuery, videoDaysQuery, type PlacementView } from '../queries';
import { sumByValue } from './figures';

/** Undefined for a row that is no single placement, such as the one in which Google gathers the small ones. */
function valueOf({ placementType, placement = '' }: Static<typeof PlacementView>): string | undefined {
  switch (placementType) {
    case 'YOUTUBE_CHANNEL':
    case 'WEBSITE':
    case 'MOBILE_APPLICATION':
      return parsePlacement(reportedPlacement(placement))?.value;
    case 'YOUTUBE_VIDEO':
      return (parsePlacement(placement) ?? parsePlacement(placementOf('video', placement).value))?.value;
    default:
      return undefined;
  }
}

async function fetchRows(access: AccountAccess, span: DaySpan): Promise<PlacementDay[]> {
  const groups = await access.search(placementDaysQuery(span));
  const hasVideos = groups.some((row) => row.groupPlacementView?.placementType === 'YOUTUBE_CHANNEL');
  const videos = hasVideos ? await access.search(videoDaysQuery(span)) : [];

  const rows = [...groups, ...videos].map((row) => ({
    ...row,
    ...(row.groupPlacementView ?? row.detailPlacementView),
  }));
  return sumByValue(rows, valueOf).map(({ value, first, cost }) => {
    const name = (first.placementType !== 'WEBSITE' && cleanText(first.displayName ?? '')) || null;
    return { value, name, ...cost };
  });
}

async function hasPlacements(deps: Dependencies, domainId: string): Promise<boolean> {
  const reported = await placementDays(deps.db).findOne({ where: { domainId }, raw: true });
  return reported !== null || (await countPlacements(deps, domainId)) > 0;
}

/**
 * Undefined leaves what is stored. To spare the quota, an account without placements is asked only on a long refresh.
 * A report that fails does not hold up the account's other figures.
 */
export async function fetchPlacementDays(
  deps: Dependencies,
  access: AccountAccess,
  { domainId, span, isLong }: { domainId: string; span: DaySpan; isLong: boolean },
): Promise<PlacementDay[] | undefined> {
  if (!isLong && !(await hasPlacements(deps, domainId))) return undefined;
  return fetchRows(access, span).catch((error: unknown) => {
    if (asGoogleFailure(error).meaning.kind !== 'uncertain') throw error;
    deps.log.warn({ err: error, domainId }, "Google's placement report could not be fetched");
    return undefined;
  });
}
