import { addDays, countDays, dayOf, type DaySpan } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import { DAY, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { DAYS_PER_FETCH, earlierDaysDue } from '../../protection/connections/fetched-days';
import type { CampaignDay, PlatformCampaign } from '../../protection/connections/figure-models';
import { storeFigures } from '../../protection/connections/figures';
import { connections } from '../../protection/connections/model';
import { markBroken } from '../../protection/connections/status';
import { accountJob, type AccountLink } from './account-job';
import { listCampaigns, listInsights, type Campaign, type InsightRow } from './graph/ads';
import { isFailure, TOO_MANY_DAYS } from './graph/errors';
import { updateSetup } from './link';

const DAYS_META_MAY_REVISE = 28;
// Meta may give smaller pages than were asked for, so a read that was cut short goes on in smaller steps.
const ROWS_PER_READ = { first: 5000, resumed: 500 };
const PAGE_SIZE = { largest: 500, smallest: 25 };

/** Works on the digits, because `19.99 * 1e6` is not a whole number. */
export function microsOf(amount: string): number {
  const [whole = '', fraction = ''] = amount.split('.');
  return Number(whole + fraction.padEnd(6, '0').slice(0, 6));
}

/** The kinds of action overlap, so only these are counted, and a purchase only once. */
function conversionsOf({ actions = [] }: InsightRow): number {
  const valueOf = (type: string): string | undefined => actions.find((action) => action.action_type === type)?.value;
  return Number(valueOf('lead') ?? 0) + Number(valueOf('omni_purchase') ?? valueOf('purchase') ?? 0);
}

function campaignDayOf(row: InsightRow): CampaignDay {
  return {
    campaignId: row.campaign_id,
    day: row.date_start,
    // Meta's `clicks` also counts likes and taps on the profile.
    clicks: Number(row.inline_link_clicks ?? 0),
    impressions: Number(row.impressions ?? 0),
    conversions: conversionsOf(row),
    costMicros: microsOf(row.spend ?? '0'),
    invalidClicks: null,
  };
}

function campaignsOf(listed: Campaign[], rows: InsightRow[]): PlatformCampaign[] {
  const unlisted: Campaign[] = rows.map((row) => ({ id: row.campaign_id, name: row.campaign_name }));
  return uniqBy([...listed, ...unlisted], 'id').map(({ id, name = id, status = 'ARCHIVED', effective_status }) => ({
    externalId: id,
    name,
    status: effective_status ?? status,
  }));
}

/** Yesterday and today; once a day also the days that may have been revised or missed. */
function daysDue({ connection, setup }: AccountLink, now: Date): { span: DaySpan; isHistory: boolean } {
  const zone = connection.timeZone ?? 'UTC';
  const to = dayOf(now, zone);
  const earliest = addDays(to, 1 - DAYS_PER_FETCH);
  if (!setup.historyReadAt) return { span: { from: earliest, to }, isHistory: true };
  if (setup.historyReadAt > shift(now, -DAY)) return { span: { from: addDays(to, -1), to }, isHistory: false };
  const from = addDays(dayOf(setup.historyReadAt, zone), -DAYS_META_MAY_REVISE);
  return { span: { from: from > earliest ? from : earliest, to }, isHistory: true };
}

/** Reads newest days first and notes what is left, so that a large account gets further with every turn. */
async function readFigures(deps: Dependencies, link: AccountLink): Promise<void> {
  const { connection, setup, graph, accountId } = link;
  const listed = await listCampaigns(graph, accountId);
  let pageSize = PAGE_SIZE.largest;
  let daysPerRead = Math.ceil(ROWS_PER_READ[setup.unreadDays ? 'resumed' : 'first'] / (listed.length + 1));

  const now = deps.clock.now();
  const due = setup.unreadDays ? { span: setup.unreadDays, isHistory: true } : daysDue(link, now);
  if (due.isHistory && !setup.unreadDays) await updateSetup(deps, link, { unreadDays: due.span, historyReadAt: now });
  // The daily reading of revised days is followed by one step further back.
  const isRevision = due.isHistory && due.span.from >= (connection.figuresSince ?? due.span.to);
  const afterwards = isRevision ? [earlierDaysDue(connection, now)] : [];
  let unread: DaySpan | null = due.span;
  while (unread) {
    const from = addDays(unread.to, 1 - daysPerRead);
    const span: DaySpan = from > unread.from ? { from, to: unread.to } : unread;
    let listedRows: InsightRow[];
    try {
      listedRows = await listInsights(graph, accountId, span, pageSize);
    } catch (error) {
      if (!isFailure(error, 'too_large') || span.from === span.to) throw error;
      // Meta seldom says whether the days or the page were too many, and each try costs a point, so both shrink.
      daysPerRead = Math.floor(countDays(span) / 2);
      if (error.subcode !== TOO_MANY_DAYS) pageSize = Math.max(PAGE_SIZE.smallest, Math.floor(pageSize / 2));
      continue;
    }
    const rows = uniqBy(listedRows, (row) => row.date_start + row.campaign_id);
    const figures = { span, campaigns: campaignsOf(listed, rows), campaignDays: rows.map(campaignDayOf) };
    if (!(await storeFigures(deps, connection, figures))) return;
    unread = span === unread ? (afterwards.pop() ?? null) : { from: unread.from, to: addDays(from, -1) };
    await updateSetup(deps, link, { unreadDays: unread });
  }
}

export const syncMetaInsights = accountJob('syncMetaInsights', 'figures', async (deps, link) => {
  const { connection } = link;
  if (!link.inService) return;
  try {
    await readFigures(deps, link);
    const where = { id: connection.id, status: 'error' };
    await connections(deps.db).update({ status: 'connected', fault: null }, { where });
  } catch (error) {
    if (!isFailure(error, 'denied', 'gone')) throw error;
    await markBroken(deps, connection, 'error', 'account_unreachable');
  }
});
