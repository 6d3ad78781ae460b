import {
  canonicalTimeZone,
  dayOf,
  planIncludes,
  type Period,
  type Plan,
  type Platform,
  type ReportAccount,
} from '@clickweir/contract';
import { map } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';

/** A connection whose ad account has been chosen. */
export interface AdAccount extends Omit<ReportAccount, 'lastSyncAt'> {
  domainId: string;
  currency: string | null;
  timeZone: string | null;
  lastSyncAt: Date | null;
  figuresSince: string | null;
}

/** Google's accounts come before Meta's. */
export function listAccounts(
  { db }: Dependencies,
  domainIds: string[],
  transaction?: Transaction,
): Promise<AdAccount[]> {
  return select(
    db,
    `select id as "connectionId", domain_id as "domainId", platform, status, external_account_id as "externalAccountId",
            account_name as name, currency, time_zone as "timeZone", last_sync_at as "lastSyncAt",
            case when last_sync_at is not null then figures_since end as "figuresSince"
       from connections
      where domain_id = any($domainIds::uuid[]) and external_account_id is not null and disconnecting_since is null
      order by platform`,
    { domainIds },
    transaction,
  );
}

export async function findAccount(
  deps: Dependencies,
  domainId: string,
  platform: Platform,
): Promise<AdAccount | undefined> {
  return (await listAccounts(deps, [domainId])).find((account) => account.platform === platform);
}

/** A domain with its owner's plan. */
export interface DomainPlan {
  id: string;
  plan: Plan;
}

/** Keeps the connections whose platform is in the plan of their domain. */
export function withinPlans<Row extends { domainId: string; platform: Platform }>(
  domains: DomainPlan[],
  rows: Row[],
): Row[] {
  const plans = new Map(domains.map(({ id, plan }) => [id, plan]));
  return rows.filter(({ domainId, platform }) => planIncludes(plans.get(domainId) ?? 'free', platform));
}

/** The Dashboard shows the first one's figures and currency: Google's, or Meta's when it is alone. */
export async function listAccountsInPlan(deps: Dependencies, domains: DomainPlan[]): Promise<AdAccount[]> {
  return withinPlans(domains, await listAccounts(deps, map(domains, 'id')));
}

/** Where the account's days begin: in its own zone, or else in the domain's. */
export function zoneOf(account: AdAccount | undefined, domain: { timeZone: string }): string {
  return canonicalTimeZone(account?.timeZone ?? '') ?? domain.timeZone;
}

/** False when none of these days' figures has been fetched. They are then unknown, not zero. */
export function hasDelivered(account: AdAccount | undefined, { from, to, timeZone }: Period): boolean {
  if (!account) return true;
  const { lastSyncAt, figuresSince } = account;
  return lastSyncAt !== null && dayOf(lastSyncAt, timeZone) >= from && (figuresSince ?? to) <= to;
}

export function presentAccount(account?: AdAccount): { account: ReportAccount | null; currency: string | null } {
  if (!account) return { account: null, currency: null };
  const { domainId, timeZone, currency, lastSyncAt, figuresSince, ...shown } = account;
  return { account: { ...shown, lastSyncAt: lastSyncAt?.toISOString() ?? null }, currency };
}
