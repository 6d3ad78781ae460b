import { Type, type Static } from 'typebox';
import { ChosenIds, Count, Day, DomainQuery, Id, Locale, Micros, Nullable, Platform } from '../common';
import { route } from '../route';
import { fraudFigures, PricedClicks, rangeQuery, reportHeading, SavedClicks } from './figures';

/** One campaign's clicks on one day. Each counts at `cpcMicros`, or for nothing without one. */
export const SavingsDay = Type.Object({
  date: Day,
  cpcMicros: Nullable(Micros),
  spentClicks: Count,
  seenClicks: Type.Integer({
    minimum: 0,
    description: "Fake, from an excluded address, and not in Google's click report",
  }),
  expectedClicks: Count,
});
export type SavingsDay = Static<typeof SavingsDay>;

/** One campaign's share of the money. A null `externalId` stands for the clicks priced at the account's CPC. */
export const SavingsLine = Type.Object({
  externalId: Nullable(Type.String()),
  name: Nullable(Type.String()),
  cpcMicros: Nullable(Type.Integer({ description: 'The mean price of its clicks; each has that of its day' })),
  savings: SavedClicks,
  fakeSpend: PricedClicks,
  days: Type.Array(SavingsDay),
});
export type SavingsLine = Static<typeof SavingsLine>;

/** The money of the shown account's chosen campaigns. No click is in both `savings` and `fakeSpend`. */
export const Savings = Type.Object({
  ...reportHeading,
  savings: SavedClicks,
  fakeSpend: PricedClicks,
  unpricedClicks: Type.Integer({
    minimum: 0,
    description: 'Spent or saved on days with no CPC, and left out of the amounts',
  }),
  deniedClicks: Count,
  deniedMicros: Nullable(Micros),
  /** What fake clicks cost on the domain's other ad accounts, each in its own currency. */
  otherSpend: Type.Array(
    Type.Object({ platform: Platform, currency: reportHeading.currency, ...PricedClicks.properties }),
  ),
  working: Type.Array(SavingsLine),
});
export type Savings = Static<typeof Savings>;

/** How far back Google investigates. */
export const REFUND_DAYS = 60;

/** Covers one Google account's chosen campaigns. A former account has no `account`, and its figures are as it was left. */
export const RefundPack = Type.Object({
  ...reportHeading,
  customerId: Nullable(Type.String()),
  /** Every Google account that the domain has had, the latest first. */
  accounts: Type.Array(Type.Object({ customerId: Type.String(), name: Nullable(Type.String()) })),
  earliestDay: Type.String({ format: 'date', description: 'The first day whose clicks are all still kept' }),
  ...fraudFigures,
  fakeSpendMicros: Nullable(Micros),
  deniedClicks: Type.Integer({ minimum: 0, description: 'From blocked devices, and claimed beside the fake clicks' }),
  deniedMicros: Nullable(Micros),
  invalidClicks: Nullable(Count),
  campaigns: Type.Integer({ minimum: 0, description: 'How many had claimed clicks' }),
  days: Type.Array(Type.Object({ date: Day, adClicks: Count, fakeClicks: Count })),
});
export type RefundPack = Static<typeof RefundPack>;

const RefundQuery = Type.Object({
  domainId: Id,
  from: Type.Optional(Day),
  to: Type.Optional(Day),
  customerId: Type.Optional(Type.String({ maxLength: 20, description: 'One of `accounts`; by default the first' })),
  locale: Type.Optional(Locale),
});
export const MailLinkQuery = Type.Object({ token: Type.String({ maxLength: 200 }) });

const domainRead = { method: 'get', access: 'user', needs: 'viewer', domainFrom: 'query' } as const;
const csvExport = { ...domainRead, produces: 'text/csv', heavy: true } as const;

export const exportRoutes = {
  getSavings: route({
    ...domainRead,
    path: '/savings',
    summary: 'Savings and the spend on fake clicks, with their working',
    query: Type.Object(rangeQuery),
    response: Savings,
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
    heavy: true,
  }),
  exportRefundClicks: route({
    ...csvExport,
    path: '/refund-pack/clicks.csv',
    summary: "The clicks behind the refund pack's summary",
    needs: 'viewer',
    query: RefundQuery,
  }),
  exportKeywords: route({
    ...csvExport,
    path: '/exports/keywords.csv',
    summary: 'One row for each keyword',
    needs: 'viewer',
    query: Type.Object(rangeQuery),
  }),
  exportVisitors: route({
    ...csvExport,
    path: '/exports/visitors.csv',
    summary: "One row for each visitor, or for each with a visit in the range, with that range's figures",
    needs: 'viewer',
    query: Type.Object({ ...rangeQuery, ids: Type.Optional(ChosenIds) }),
  }),
  exportBlocks: route({
    ...csvExport,
    path: '/exports/blocks.csv',
    summary: 'One row for each block',
    needs: 'viewer',
    query: DomainQuery,
  }),
  exportLeads: route({
    ...csvExport,
    access: 'enterprise',
    needs: 'viewer',
    path: '/exports/leads.csv',
    summary: 'One row for each lead, or for those received in the range',
    query: Type.Object(rangeQuery),
  }),
  showUnsubscribe: route({
    method: 'get',
    path: '/digest/unsubscribe',
    summary: 'The page behind the link in the weekly digest. Opening it changes nothing',
    access: 'public',
    query: MailLinkQuery,
    produces: 'text/html',
  }),
  unsubscribe: route({
    method: 'post',
    path: '/digest/unsubscribe',
    summary: 'Stop the weekly digest (RFC 8058 one-click)',
    access: 'public',
    query: MailLinkQuery,
    produces: 'text/html',
  }),
};
