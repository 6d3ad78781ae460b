import { spanOfRange, TROUBLES, type DaySpan, type DomainOverview, type Trouble } from '@clickweir/contract';
import { groupBy, max, memoize, min, orderBy } from 'lodash-es';
import type { UserRow } from '../accounts/model';
import { select } from '../db/sql';
import { domains, type DomainRow } from '../domains/model';
import { handle } from '../http/handler';
import type { Parts } from '../parts';
import { addUp, NO_COUNTS, readSiteDays, within } from '../totals/days';
import { settleTotals } from '../totals/settle';
import { isInPlan, listAccounts, type AdAccount } from './account';
import { fraudFiguresOf } from './account-figures';
import { NO_MONEY, readMoneyDays } from './money-days';

/** These are set-up left undone or a choice, where the others mean that something has gone wrong. */
const MILD: Trouble[] = ['unverified', 'notConnected', 'autoBlockOff'];

/** Running alerts and failed blocks. */
async function readIncidents({ db }: Parts, domainIds: string[]): Promise<{ domainId: string; kind: Trouble }[]> {
  const ofDomains = 'domain_id = any($domainIds::uuid[])';
  const queries = [
    `select domain_id as "domainId", kind from alert_episodes where ${ofDomains} and holds`,
    `select distinct domain_id as "domainId", 'syncFailed' as kind from blocks where ${ofDomains} and sync_state = 'failed'`,
  ];
  const found = queries.map((sql) => select<{ domainId: string; kind: Trouble }>(db, sql, { domainIds }));
  return (await Promise.all(found)).flat();
}

function troublesOf(domain: DomainRow, accounts: AdAccount[], incidents: { kind: Trouble }[]): Trouble[] {
  const holds: Partial<Record<Trouble, boolean>> = {
    connectionExpired: accounts.some(({ status }) => status !== 'connected'),
    proxyMisconfigured: domain.proxyMisconfigured,
    unverified: !domain.verified,
    notConnected: accounts.length === 0,
    autoBlockOff: !domain.autoBlock,
  };
  return TROUBLES.filter((trouble) => holds[trouble] ?? incidents.some(({ kind }) => kind === trouble));
}

/** All of a user's domains, trouble first, in a number of statements that does not grow with them. */
export async function readOverview(
  parts: Parts,
  user: UserRow,
  spanIn: (timeZone: string) => DaySpan,
): Promise<DomainOverview[]> {
  const owned = await domains(parts.db).findAll({ where: { userId: user.id, deletingSince: null }, raw: true });
  const spans = owned.map((domain) => ({ domain, ...spanIn(domain.reportTimeZone) }));
  const [from, to] = [min(spans.map((span) => span.from)), max(spans.map((span) => span.to))];
  if (!from || !to) return [];

  const domainIds = owned.map(({ id }) => id);
  const [allAccounts] = await Promise.all([listAccounts(parts, domainIds), settleTotals(parts, domainIds)]);
  const inPlan = allAccounts.filter((account) => isInPlan(account, user.plan));
  const accounts = groupBy(inPlan, 'domainId');
  const byDomain = <Row extends { domainId: string }>(rows: Row[]): Record<string, Row[]> => groupBy(rows, 'domainId');
  const [incidents, siteDays, moneyDays] = await Promise.all([
    readIncidents(parts, domainIds).then(byDomain),
    readSiteDays(parts, domainIds, { from, to }).then(byDomain),
    readMoneyDays(parts, domainIds, { from, to }).then(byDomain),
  ]);

  const items = spans.map(({ domain, ...span }): DomainOverview => {
    const { id, hostname, displayName } = domain;
    const shown = accounts[id]?.[0];
    const itsDays = moneyDays[id]?.filter(({ platform }) => platform === shown?.platform) ?? [];
    const { savingsMicros, fakeSpendMicros } = addUp(NO_MONEY, within(itsDays, span));
    const troubles = troublesOf(domain, accounts[id] ?? [], incidents[id] ?? []);
    const [worst] = troubles;
    return {
      domainId: id,
      hostname,
      displayName,
      currency: shown?.currency ?? null,
      ...fraudFiguresOf(addUp(NO_COUNTS, within(siteDays[id] ?? [], span))),
      savingsMicros,
      fakeSpendMicros,
      health: !worst ? 'good' : MILD.includes(worst) ? 'attention' : 'trouble',
      troubles,
    };
  });
  const gravity = ({ troubles: [worst] }: DomainOverview): number => (worst ? TROUBLES.indexOf(worst) : Infinity);
  return orderBy(items, [gravity, ({ fraudRate }) => fraudRate ?? -1, 'hostname'], ['asc', 'desc', 'asc']);
}

export const overviewHandler = handle('getOverview', async (parts, { user, query: { range = '7d' } }) => ({
  items: await readOverview(
    parts,
    user,
    memoize((timeZone: string) => spanOfRange(range, parts.clock.now(), timeZone)),
  ),
}));
