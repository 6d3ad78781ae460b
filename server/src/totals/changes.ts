import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { MINUTE } from '../clock';
import { execute } from '../db/sql';
import type { Parts } from '../parts';

/** The columns of a session that the totals count, exactly as they are stored. */
export interface SessionFacts {
  startedAt: Date;
  country: string | null;
  deviceType: string;
  landingPath: string;
  referrer: string | null;
  utmSource: string | null;
  utmMedium: string | null;
  utmCampaign: string | null;
  adClick: boolean;
  platform: string | null;
  keyword: string | null;
  campaignId: string | null;
  adNetwork: string | null;
  placement: string | null;
  fake: boolean;
  underBlock: boolean;
  denied: boolean;
  /** This click got its address blocked. */
  causedBlock: boolean;
}

/** `before` is null for a new session, and `after` for one that should no longer count. */
export interface SessionChange {
  domain: { id: string };
  before: SessionFacts | null;
  after: SessionFacts | null;
}

const QUARTER = 15 * MINUTE;

/** Days begin on a quarter-hour in every zone, so a quarter belongs to one day whichever zone is in force later. */
export function quarterOf(instant: Date): number {
  return Math.floor(instant.getTime() / QUARTER) * QUARTER;
}

function entryOf(facts: SessionFacts): Record<string, unknown> {
  return {
    country: facts.country,
    device_type: facts.deviceType,
    landing_path: facts.landingPath,
    referrer: facts.referrer,
    utm_source: facts.utmSource,
    utm_medium: facts.utmMedium,
    utm_campaign: facts.utmCampaign,
    ad_click: facts.adClick,
    platform: facts.platform,
    keyword: facts.keyword,
    campaign_id: facts.campaignId,
    ad_network: facts.adNetwork,
    placement: facts.placement,
    fake: facts.fake,
    under_block: facts.underBlock,
    denied: facts.denied,
    caused_block: facts.causedBlock,
  };
}

function countsTheSame({ before, after }: SessionChange): boolean {
  if (!before || !after || before.startedAt.getTime() !== after.startedAt.getTime()) return false;
  const [was, is] = [entryOf(before), entryOf(after)];
  return Object.keys(was).every((column) => was[column] === is[column]);
}

/** Queues changes to sessions for the totals, in the transaction that makes them. It costs one insert, or none. */
export async function recordChanges(
  { db, clock }: Parts,
  changes: readonly SessionChange[],
  transaction: Transaction,
): Promise<void> {
  const groups = new Map<string, { domain_id: string; quarter: Date; id: string; entries: object[] }>();
  const add = (domainId: string, facts: SessionFacts, sign: 1 | -1): void => {
    const quarter = quarterOf(facts.startedAt);
    const key = `${domainId} ${quarter}`;
    const group = groups.get(key) ?? { domain_id: domainId, quarter: new Date(quarter), id: randomUUID(), entries: [] };
    groups.set(key, group);
    group.entries.push(Object.assign(entryOf(facts), { sign, started_at: facts.startedAt.toISOString() }));
  };
  for (const change of changes) {
    if (countsTheSame(change)) continue;
    if (change.before) add(change.domain.id, change.before, -1);
    if (change.after) add(change.domain.id, change.after, 1);
  }
  if (groups.size === 0) return;

  await execute(
    db,
    `insert into total_changes (domain_id, quarter, id, recorded_at, size, entries)
     select domain_id, quarter, id, $now::timestamptz, jsonb_array_length(entries), entries
       from jsonb_to_recordset($groups::jsonb) as g(domain_id uuid, quarter timestamptz, id uuid, entries jsonb)`,
    { now: clock.now(), groups: JSON.stringify([...groups.values()]) },
    transaction,
  );
}

export interface BlocksAdded {
  domainId: string;
  at: Date;
  /** One unless given. A withdrawn block is -1 at the time when it was made. */
  count?: number;
}

/** Counts new IP and range blocks for the chart, which outlives them. */
export async function recordBlocksAdded(
  { db }: Parts,
  added: readonly BlocksAdded[],
  transaction: Transaction,
): Promise<void> {
  if (added.length === 0) return;
  const rows = added.map(({ domainId, at, count = 1 }) => ({ domainId, quarter: new Date(quarterOf(at)), count }));
  await execute(
    db,
    `insert into block_totals (domain_id, quarter, blocks)
     select "domainId", quarter, sum(count)
       from json_to_recordset($rows::json) as r("domainId" uuid, quarter timestamptz, count integer)
      group by 1, 2
         on conflict (domain_id, quarter) do update set blocks = block_totals.blocks + excluded.blocks`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}
