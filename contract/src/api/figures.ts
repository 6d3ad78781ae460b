import { Type, type Static } from 'typebox';
import { Count, Day, Id, Micros, Nullable, Platform, RangeName, Rate, Timestamp } from '../common';

/** The row of the ad clicks that came without a keyword. */
export const NO_KEYWORD = '(no keyword)';
/** The same row in every other list. */
export const NO_VALUE = '(none)';
/** The row that gathers new values once a list is at its limit. */
export const OTHER_VALUES = '(other)';

/** A report's days: a `range`, or `from` and `to` in its place. */
export const Dates = Type.Object({
  range: Type.Optional(RangeName),
  from: Type.Optional(Type.String({ format: 'date', description: 'The first day, with `to`, in place of `range`' })),
  to: Type.Optional(Type.String({ format: 'date', description: 'The last day, included. At most 13 months in all' })),
});
export type Dates = Static<typeof Dates>;

export const rangeQuery = { domainId: Id, ...Dates.properties };

export const Period = Type.Object({ from: Day, to: Day, timeZone: Type.String() });
export type Period = Static<typeof Period>;

/** The connection whose figures are shown. It is null until an ad account is chosen. */
export const ReportAccount = Type.Object({
  connectionId: Id,
  platform: Platform,
  status: Type.Enum(['connected', 'expired', 'revoked', 'error']),
  externalAccountId: Type.String(),
  name: Nullable(Type.String()),
  lastSyncAt: Nullable(Timestamp),
});
export type ReportAccount = Static<typeof ReportAccount>;

export const reportHeading = {
  period: Period,
  account: Nullable(ReportAccount),
  currency: Nullable(Type.String({ description: "ISO 4217, the ad account's" })),
};

/** What the tracker counted. */
export const fraudFigures = { adClicks: Count, fakeClicks: Count, fraudRate: Rate };

/**
 * From `clicks` to `invalidRate` the figures are the platform's, as of the account's `lastSyncAt`. They and the money are
 * null when it has delivered none of these days. Invalid and fake clicks overlap.
 */
export const Figures = Type.Object({
  clicks: Nullable(Count),
  impressions: Nullable(Count),
  conversions: Nullable(Type.Number()),
  costMicros: Nullable(Micros),
  ctr: Rate,
  cpcMicros: Nullable(Micros),
  invalidClicks: Nullable(Type.Integer({ minimum: 0, description: 'Null for Meta, which reports none' })),
  invalidRate: Rate,
  ...fraudFigures,
  blockedClicks: Type.Integer({ minimum: 0, description: 'Fake clicks that arrived under an IP or range block' }),
  deniedClicks: Type.Integer({ minimum: 0, description: 'From blocked devices: billed, but not among the ad clicks' }),
  savingsMicros: Nullable(Micros),
  fakeSpendMicros: Nullable(Micros),
});
export type Figures = Static<typeof Figures>;

/** `micros` is null while the platform has delivered no figures for the clicks' days. */
export const PricedClicks = Type.Object({ clicks: Count, micros: Nullable(Micros) });
export type PricedClicks = Static<typeof PricedClicks>;

export const SavedClicks = Type.Object({
  ...PricedClicks.properties,
  expectedClicks: Type.Integer({
    minimum: 0,
    description: 'Those of the clicks that were never seen, and are an estimate',
  }),
});
export type SavedClicks = Static<typeof SavedClicks>;

export const SeriesPoint = Type.Object({
  date: Day,
  hour: Nullable(Type.Integer({ minimum: 0, maximum: 23, description: "On the clock of the period's zone" })),
  visits: Count,
  adClicks: Count,
  fakeClicks: Count,
  blockedIps: Type.Integer({ minimum: 0, description: 'IP and range blocks added' }),
});
export type SeriesPoint = Static<typeof SeriesPoint>;

/** By hour for a single day, up to the current one, and otherwise by day. No point is left out. */
export const Series = Type.Object({ interval: Type.Enum(['hour', 'day']), points: Type.Array(SeriesPoint) });
export type Series = Static<typeof Series>;
