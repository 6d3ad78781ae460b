import { Type, type Static, type TOptional, type TString } from 'typebox';
import { ChosenIds, ClickPlatform, Count, DeviceType, Id, Nullable, Page, paging, Score, Timestamp } from '../common';
import { Reason } from '../reasons';
import { route } from '../route';
import { fraudFigures, NO_KEYWORD, NO_VALUE, OTHER_VALUES, Period, rangeQuery } from './figures';

export const VERDICTS = ['fake', 'valid'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const LedgerClick = Type.Object({
  id: Id,
  visitorId: Id,
  at: Timestamp,
  platform: Nullable(ClickPlatform),
  clickId: Nullable(Type.String({ description: 'The gclid or fbclid' })),
  ip: Type.String(),
  country: Nullable(Type.String()),
  isp: Nullable(Type.String()),
  deviceType: DeviceType,
  campaignId: Nullable(Type.String()),
  campaignName: Nullable(Type.String()),
  keyword: Nullable(Type.String()),
  network: Nullable(Type.String()),
  placement: Nullable(Type.String()),
  verdict: Type.Enum(VERDICTS),
  riskScore: Score,
  reasons: Type.Array(Reason),
  sources: Type.Array(Type.Enum(['tracker', 'log']), { description: 'Who saw the click' }),
  underBlock: Type.Boolean(),
  blocked: Type.Boolean({ description: 'A block covers its address or its device now' }),
  denied: Type.Boolean({ description: 'From a blocked device: billed, but not among the ad clicks' }),
  confirmed: Nullable(
    Type.Boolean({
      description: "Whether Google's click report lists it, which is no verdict. Null when it was never looked up",
    }),
  ),
});
export type LedgerClick = Static<typeof LedgerClick>;

const text = (description: string): TOptional<TString> => Type.Optional(Type.String({ maxLength: 500, description }));
const rowValue = (none = NO_VALUE): TOptional<TString> => text(`A list row's value, also ${none} or ${OTHER_VALUES}`);

/** A click has to pass every filter that is given. */
export const ClickFilter = Type.Object({
  verdict: Type.Optional(Type.Enum(VERDICTS)),
  platform: Type.Optional(ClickPlatform),
  campaignId: text(`The platform's id, ${NO_VALUE}, or ${OTHER_VALUES} for all that name no campaign of the account`),
  keyword: rowValue(NO_KEYWORD),
  network: rowValue(),
  placement: rowValue(),
  country: rowValue(),
  deviceType: Type.Optional(DeviceType),
  isp: text(`Its name, or ${NO_VALUE}`),
  reason: text("A code among the click's reasons"),
  hour: Type.Optional(
    Type.String({
      format: 'date-time',
      pattern: '^2.{9}T.{6}[0-5][\\d.]+(Z|[+-]\\d\\d:\\d\\d)$',
      description: 'The hour that begins at this instant',
    }),
  ),
  visitorId: Type.Optional(Id),
  ids: Type.Optional(ChosenIds),
  q: text("A range, the start of an address or click id, or part of a keyword, placement, ISP or campaign's name"),
});
export type ClickFilter = Static<typeof ClickFilter>;
export const CLICK_FILTER_NAMES = Object.keys(ClickFilter.properties);

/** The filters whose commonest values the summary gives. */
export const SUMMARY_LISTS = ['campaignId', 'placement', 'network', 'isp', 'reason'] as const;
export type SummaryList = (typeof SUMMARY_LISTS)[number];

/** Its figures are the ledger's totals once `value` is added to the filters. */
export const SummaryRow = Type.Object({
  value: Type.String(),
  name: Nullable(Type.String({ description: 'For a campaign whose name is known' })),
  ...fraudFigures,
});
export type SummaryRow = Static<typeof SummaryRow>;

const ledgerQuery = { ...rangeQuery, ...ClickFilter.properties };
const domainRead = { method: 'get', access: 'user', needs: 'viewer', domainFrom: 'query' } as const;

export const ledgerRoutes = {
  listClicks: route({
    ...domainRead,
    path: '/clicks',
    summary: 'The ledger: ad clicks and clicks from blocked devices, newest first. The totals follow the filters',
    query: Type.Object({
      ...ledgerQuery,
      order: Type.Optional(Type.Enum(['desc', 'asc'], { description: 'By time' })),
      ...paging,
    }),
    response: Type.Object({
      ...Page(LedgerClick).properties,
      period: Period,
      totals: Type.Object({ ...fraudFigures, deniedClicks: Count }),
    }),
  }),
  summarizeClicks: route({
    ...domainRead,
    path: '/clicks/summary',
    summary: "What the ledger's ad clicks have in common: their top five of each kind",
    query: Type.Object(ledgerQuery),
    response: Type.Record(Type.Enum(SUMMARY_LISTS), Type.Array(SummaryRow)),
  }),
  exportClicks: route({
    ...domainRead,
    path: '/exports/clicks.csv',
    summary: 'One row for each click of the ledger',
    query: Type.Object(ledgerQuery),
    produces: 'text/csv',
    heavy: true,
  }),
};
