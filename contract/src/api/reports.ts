import { Type, type Static } from 'typebox';
import { Count, Day, Id, Micros, Nullable, Page, paging, Platform } from '../common';
import { route } from '../route';
import {
  Dates,
  Figures,
  fraudFigures,
  Period,
  PricedClicks,
  rangeQuery,
  reportHeading,
  SavedClicks,
  Series,
} from './figures';
import { DomainHealth } from './health';

export * from './figures';

export const reportFieldErrors = [
  'before_start',
  'in_future',
  'no_longer_kept',
  'too_many_days',
  'range_and_days',
] as const;

export const KeywordRow = Type.Object({ keyword: Type.String(), ...fraudFigures });
export type KeywordRow = Static<typeof KeywordRow>;

export const KeywordStat = Type.Object({ ...KeywordRow.properties, costMicros: Nullable(Micros) });
export type KeywordStat = Static<typeof KeywordStat>;

/** `value` is an ISO country code, a device type, a path and so on, or NO_VALUE or OTHER_VALUES. */
export const BreakdownRow = Type.Object({ value: Type.String(), visits: Count, ...fraudFigures });
export type BreakdownRow = Static<typeof BreakdownRow>;

const ComparedDays = Type.Object({ from: Day, to: Day, ...Figures.properties });

export const Dashboard = Type.Object({
  ...reportHeading,
  ...DomainHealth.properties,
  totals: Figures,
  previous: Figures,
  /** The period's whole, delivered days beside the same days of the period before. Null when it has none. */
  comparison: Nullable(Type.Object({ current: ComparedDays, earlier: ComparedDays })),
  days: Type.Array(Type.Object({ date: Day, ...Figures.properties })),
  series: Series,
  savings: SavedClicks,
  /** The fake clicks that came while auto-block was off, and that no block covered. Null while it is on. */
  wouldHaveBlocked: Nullable(PricedClicks),
  topKeywords: Type.Array(KeywordRow),
  topCountries: Type.Array(BreakdownRow),
  topDevices: Type.Array(BreakdownRow),
});
export type Dashboard = Static<typeof Dashboard>;

const arrivals = {
  trackedClicks: Nullable(
    Type.Integer({ minimum: 0, description: "The platform's clicks on the days after the tracker's first" }),
  ),
  missingClicks: Nullable(Type.Integer({ minimum: 0, description: 'Those of them that were never seen on the site' })),
};

/** One row, with a null `externalId`, gathers the ad clicks that name no campaign of the account. */
export const CampaignRow = Type.Object({
  id: Nullable(Id),
  externalId: Nullable(Type.String()),
  name: Nullable(Type.String()),
  status: Nullable(Type.String({ description: "The platform's own word, such as ENABLED, ACTIVE or PAUSED" })),
  platform: Platform,
  ...Figures.properties,
  blockedVisitors: Type.Integer({ minimum: 0, description: 'Visitors blocked for a click on this campaign' }),
  ...arrivals,
});
export type CampaignRow = Static<typeof CampaignRow>;

export const DomainOverview = Type.Object({
  domainId: Id,
  hostname: Type.String(),
  displayName: Type.String(),
  currency: reportHeading.currency,
  ...fraudFigures,
  savingsMicros: Nullable(Micros),
  fakeSpendMicros: Nullable(Micros),
  trend: Type.Object(
    { from: Day, adClicks: Type.Array(Count), fakeClicks: Type.Array(Count) },
    { description: 'A count for each day of the range. A range of under a week gives the 7 days that end with it' },
  ),
  ...DomainHealth.properties,
});
export type DomainOverview = Static<typeof DomainOverview>;

export const ReportDays = Type.Object({
  period: Period,
  firstDay: Nullable(Type.String({ format: 'date', description: "The day of the domain's first visit" })),
  clicksSince: Type.String({ format: 'date', description: 'The first day whose single clicks are all still kept' }),
  accounts: Type.Array(
    Type.Object({
      platform: Platform,
      figuresSince: Nullable(Type.String({ format: 'date', description: 'The first day that has been fetched' })),
    }),
  ),
});
export type ReportDays = Static<typeof ReportDays>;

export const KEYWORD_SORTS = ['fakeClicks', 'fraudRate', 'adClicks', 'keyword'] as const;
export type KeywordSort = (typeof KEYWORD_SORTS)[number];
export const BREAKDOWN_SORTS = ['fakeClicks', 'fraudRate', 'adClicks', 'visits', 'value'] as const;
export type BreakdownSort = (typeof BREAKDOWN_SORTS)[number];
export const CAMPAIGN_SORTS = ['fakeClicks', 'fraudRate', 'clicks', 'costMicros', 'missingClicks', 'name'] as const;
export type CampaignSort = (typeof CAMPAIGN_SORTS)[number];

export const BREAKDOWNS = ['country', 'device', 'network', 'placement'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];
export const UTM_LISTS = ['source', 'medium', 'campaign', 'referrer', 'page'] as const;
export type UtmList = (typeof UTM_LISTS)[number];

const listQuery = {
  ...rangeQuery,
  order: Type.Optional(Type.Enum(['asc', 'desc'], { description: 'By default names ascend and figures descend' })),
  ...paging,
};

export const reportRoutes = {
  getDashboard: route({
    method: 'get',
    path: '/dashboard',
    summary: "The ad account's figures beside the site's ad clicks, with the previous period and the top fives",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object(rangeQuery),
    response: Dashboard,
  }),
  listCampaigns: route({
    method: 'get',
    path: '/campaigns',
    summary: "One platform's campaigns, by default Google's with the most fake clicks first. Meta's need Enterprise",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      ...listQuery,
      platform: Type.Optional(Platform),
      sort: Type.Optional(Type.Enum(CAMPAIGN_SORTS)),
    }),
    response: Type.Object({
      ...Page(CampaignRow).properties,
      ...reportHeading,
      totals: Type.Object({ ...Figures.properties, blockedVisitors: Count, ...arrivals }),
    }),
  }),
  listKeywords: route({
    method: 'get',
    path: '/keywords',
    summary: 'Fraud by keyword, by default with the most fake clicks first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      ...listQuery,
      sort: Type.Optional(Type.Enum(KEYWORD_SORTS)),
      q: Type.Optional(Type.String({ maxLength: 200 })),
    }),
    response: Type.Object({ ...Page(KeywordStat).properties, currency: reportHeading.currency }),
  }),
  listBreakdown: route({
    method: 'get',
    path: '/breakdown',
    summary: 'Fraud by country, device type, ad network or placement, by default with the most fake clicks first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ ...listQuery, by: Type.Enum(BREAKDOWNS), sort: Type.Optional(Type.Enum(BREAKDOWN_SORTS)) }),
    response: Page(BreakdownRow),
  }),
  getReports: route({
    method: 'get',
    path: '/reports',
    summary: 'Blocked IPs, visits and ad traffic over time',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object(rangeQuery),
    response: Type.Object({
      period: Period,
      series: Series,
      totals: Type.Object({ visits: Count, adClicks: Count, fakeClicks: Count, blockedIps: Count }),
    }),
  }),
  listUtm: route({
    method: 'get',
    path: '/utm',
    summary: 'Visits by UTM source (the default), medium, campaign, referrer or landing page, the most visited first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      ...listQuery,
      by: Type.Optional(Type.Enum(UTM_LISTS)),
      sort: Type.Optional(Type.Enum(BREAKDOWN_SORTS)),
    }),
    response: Page(BreakdownRow),
  }),
  getReportDays: route({
    method: 'get',
    path: '/report-days',
    summary: "The range's days, and how far back the figures, the single clicks and each platform's figures reach",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object(rangeQuery),
    response: ReportDays,
  }),
  exportOverview: route({
    method: 'get',
    path: '/exports/overview.csv',
    summary: "One row for each of the user's domains, with its money in its own currency. The range defaults to 7 days",
    access: 'user',
    needs: 'viewer',
    heavy: true,
    query: Dates,
    produces: 'text/csv',
  }),
  getOverview: route({
    method: 'get',
    path: '/overview',
    summary: "Fraud rate, money and health of all the user's domains, trouble first. The range defaults to 7 days",
    access: 'user',
    needs: 'viewer',
    query: Dates,
    response: Type.Object({ items: Type.Array(DomainOverview) }),
  }),
};
