import { Type, type Static } from 'typebox';
import {
  Count,
  Day,
  DeviceType,
  DomainQuery,
  Id,
  Locale,
  Micros,
  Nullable,
  Page,
  paging,
  Platform,
  RangeName,
  Score,
  Timestamp,
} from '../common';
import { Reason } from '../reasons';
import { route } from '../route';
import { fraudFigures, Period, PricedClicks, rangeQuery, reportHeading } from './figures';

/** One campaign's share of the money. A null `externalId` stands for the clicks priced at the account's CPC. */
export const SavingsLine = Type.Object({
  externalId: Nullable(Type.String()),
  name: Nullable(Type.String()),
  cpcMicros: Nullable(Type.Integer({ description: 'The mean price of its fake clicks; each has that of its day' })),
  savings: PricedClicks,
  fakeSpend: PricedClicks,
});
export type SavingsLine = Static<typeof SavingsLine>;

/** Only clicks on the shown account's platform are priced. */
export const Savings = Type.Object({
  ...reportHeading,
  savings: PricedClicks,
  fakeSpend: PricedClicks,
  unpricedClicks: Type.Integer({ minimum: 0, description: 'Fake clicks on days with no CPC yet, counted as free' }),
  deniedClicks: Count,
  working: Type.Array(SavingsLine),
});
export type Savings = Static<typeof Savings>;

export const VERDICTS = ['fake', 'valid'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const LedgerClick = Type.Object({
  id: Id,
  visitorId: Id,
  at: Timestamp,
  platform: Nullable(Platform),
  clickId: Nullable(Type.String({ description: 'The gclid or fbclid' })),
  ip: Type.String(),
  country: Nullable(Type.String()),
  deviceType: DeviceType,
  campaignId: Nullable(Type.String()),
  campaignName: Nullable(Type.String()),
  keyword: Nullable(Type.String()),
  network: Nullable(Type.String()),
  placement: Nullable(Type.String()),
  verdict: Type.Enum(VERDICTS),
  riskScore: Score,
  reasons: Type.Array(Reason),
  underBlock: Type.Boolean(),
  confirmed: Type.Boolean({ description: "Google's click report lists it. That it does not is no proof of fraud" }),
});
export type LedgerClick = Static<typeof LedgerClick>;

/** How far back Google investigates. */
export const REFUND_DAYS = 60;

/** Covers Google's ad clicks only. */
export const RefundPack = Type.Object({
  ...reportHeading,
  earliestDay: Type.String({ format: 'date', description: 'The first day whose clicks are all still kept' }),
  ...fraudFigures,
  fakeSpendMicros: Micros,
  invalidClicks: Count,
  campaigns: Type.Integer({ minimum: 0, description: 'How many had fake clicks' }),
  days: Type.Array(Type.Object({ date: Day, adClicks: Count, fakeClicks: Count })),
});
export type RefundPack = Static<typeof RefundPack>;

const RefundQuery = Type.Object({
  domainId: Id,
  from: Type.Optional(Day),
  to: Type.Optional(Day),
  locale: Type.Optional(Locale),
});
const UnsubscribeQuery = Type.Object({ token: Type.String({ maxLength: 200 }) });
const OptionalRangeQuery = Type.Object({ domainId: Id, range: Type.Optional(RangeName) });

const domainRead = { method: 'get', access: 'user', domainFrom: 'query' } as const;
const csvExport = { ...domainRead, produces: 'text/csv' } as const;

export const evidenceRoutes = {
  getSavings: route({
    ...domainRead,
    path: '/savings',
    summary: 'Savings and the spend on fake clicks, with their working',
    query: Type.Object(rangeQuery),
    response: Savings,
  }),
  listClicks: route({
    ...domainRead,
    path: '/clicks',
    summary: 'The ledger: every ad click, newest first',
    query: Type.Object({ ...rangeQuery, verdict: Type.Optional(Type.Enum(VERDICTS)), ...paging }),
    response: Type.Object({ ...Page(LedgerClick).properties, period: Period, totals: Type.Object(fraudFigures) }),
  }),
  getRefundPack: route({
    ...domainRead,
    path: '/refund-pack',
    summary: 'What a refund pack would hold, by default for the last 60 days',
    query: RefundQuery,
    response: RefundPack,
  }),
  exportRefundSummary: route({
    ...domainRead,
    path: '/refund-pack/summary.html',
    summary: "The printable summary for Google's invalid-click investigation",
    query: RefundQuery,
    produces: 'text/html',
  }),
  exportRefundClicks: route({
    ...csvExport,
    path: '/refund-pack/clicks.csv',
    summary: "The fake clicks behind the refund pack's summary",
    query: RefundQuery,
  }),
  exportClicks: route({
    ...csvExport,
    path: '/exports/clicks.csv',
    summary: 'One row for each ad click',
    query: Type.Object(rangeQuery),
  }),
  exportKeywords: route({
    ...csvExport,
    path: '/exports/keywords.csv',
    summary: 'One row for each keyword',
    query: Type.Object(rangeQuery),
  }),
  exportVisitors: route({
    ...csvExport,
    path: '/exports/visitors.csv',
    summary: 'One row for each visitor, or for those with a visit in the range',
    query: OptionalRangeQuery,
  }),
  exportBlocks: route({
    ...csvExport,
    path: '/exports/blocks.csv',
    summary: 'One row for each block',
    query: DomainQuery,
  }),
  exportLeads: route({
    ...csvExport,
    access: 'enterprise',
    path: '/exports/leads.csv',
    summary: 'One row for each lead, or for those received in the range',
    query: OptionalRangeQuery,
  }),
  showUnsubscribe: route({
    method: 'get',
    path: '/digest/unsubscribe',
    summary: 'The page behind the link in the weekly digest. Opening it changes nothing',
    access: 'public',
    query: UnsubscribeQuery,
    produces: 'text/html',
  }),
  unsubscribe: route({
    method: 'post',
    path: '/digest/unsubscribe',
    summary: 'Stop the weekly digest (RFC 8058 one-click)',
    access: 'public',
    query: UnsubscribeQuery,
    produces: 'text/html',
  }),
};
