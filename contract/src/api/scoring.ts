import { Type, type Static } from 'typebox';
import { closed, Count, Id, Micros, Nullable, Timestamp } from '../common';
import { route } from '../route';
import { rangeQuery } from './figures';
import { DomainRules, FraudThreshold } from './domains';

const RehearsalOutcome = Type.Object({
  flaggedClicks: Count,
  buyersCaught: Type.Integer({ description: 'The buyers with a flagged click' }),
  costs: Type.Array(Type.Object({ currency: Type.String(), micros: Micros }), {
    description: 'What the flagged clicks cost, for each currency. Empty while no ad account reports a cost',
  }),
});
export type RehearsalOutcome = Static<typeof RehearsalOutcome>;

export const Rehearsal = Type.Object({
  adClicks: Count,
  buyers: Type.Integer({ description: 'People who clicked an ad, and converted in that visit or another' }),
  /** Under the domain's saved threshold and rules. */
  current: RehearsalOutcome,
  proposed: RehearsalOutcome,
});
export type Rehearsal = Static<typeof Rehearsal>;

const Between = Type.Object({ low: Count, high: Count });
export type Between = Static<typeof Between>;

export const ExcludedOffender = Type.Object({
  value: Type.String(),
  blockedAt: Timestamp,
  clicksBefore: Count,
  daysBefore: Type.Integer({ description: 'The days from its first click to its block, both counted' }),
  arrived: Type.Integer({ description: 'Its fake clicks since the block' }),
  expectedClicks: Type.Integer({ description: 'In the range' }),
});
export type ExcludedOffender = Static<typeof ExcludedOffender>;

export const AvoidedSpend = Type.Object({
  /**
   * - `measured`: from how often the offenders that the holdout left unblocked came back.
   * - `assumed`: at least, half of the repeat offenders would have come back; at most, each would have kept its own
   *   pace, and one that clicked once would have come back weekly.
   * - `too_little_data`: there is no estimate.
   */
  basis: Type.Enum(['measured', 'assumed', 'too_little_data']),
  /** Savings' expected clicks, and the range around them. */
  expectedClicks: Count,
  clicks: Nullable(Between),
  /** Those clicks at `cpcMicros`. Null without an estimate or a cost per click. */
  spendMicros: Nullable(Between),
  cpcMicros: Nullable(Micros),
  currency: Nullable(Type.String()),
  /** The 50 with the most expected clicks. Empty when the basis is measured. */
  offenders: Type.Array(ExcludedOffender),
  blockedOffenders: Type.Integer({ description: "Offenders on Google's list at some time in the range" }),
  blockedDays: Type.Number({ description: 'The days that they spent there in the range, added up' }),
  countedDays: Type.Integer({ description: 'Those that began with them there, within a month of the block' }),
  heldOutOffenders: Type.Integer({ description: 'Offenders left unblocked by the holdout in the last 30 days' }),
  heldOutReturns: Type.Integer({ description: 'Their clicks that a block would have prevented' }),
  returnsPerDay: Nullable(Type.Number({ description: "The low end of one offender's measured clicks a day" })),
});
export type AvoidedSpend = Static<typeof AvoidedSpend>;

export const scoringRoutes = {
  rehearse: route({
    method: 'post',
    path: '/rehearsal',
    summary: 'What a threshold or rules would have done over the last 30 days. Saves nothing',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    heavy: true,
    body: Type.Object(
      { domainId: Id, fraudThreshold: Type.Optional(FraudThreshold), rules: Type.Optional(DomainRules) },
      closed,
    ),
    response: Rehearsal,
  }),
  getAvoidedSpend: route({
    method: 'get',
    path: '/savings/avoided',
    summary: "The range around Savings' expected clicks, and what they rest on",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object(rangeQuery),
    response: AvoidedSpend,
  }),
};
