import { Type, type Static } from 'typebox';
import { closed, Count, Id, Micros, Nullable, RangeName } from '../common';
import { route } from '../route';
import { DomainRules, FraudThreshold } from './domains';

const RehearsalOutcome = Type.Object({
  flaggedClicks: Count,
  buyersCaught: Type.Integer({ description: 'Flagged clicks whose visit converted' }),
  costs: Type.Array(Type.Object({ currency: Type.String(), micros: Micros }), {
    description: 'What the flagged clicks cost, for each currency. Empty while no ad account reports a cost',
  }),
});
export type RehearsalOutcome = Static<typeof RehearsalOutcome>;

export const Rehearsal = Type.Object({
  adClicks: Count,
  buyers: Type.Integer({ description: 'Ad clicks whose visit converted' }),
  /** Under the domain's saved threshold and rules. */
  current: RehearsalOutcome,
  proposed: RehearsalOutcome,
});
export type Rehearsal = Static<typeof Rehearsal>;

const Between = Type.Object({ low: Count, high: Count });
export type Between = Static<typeof Between>;

export const AvoidedSpend = Type.Object({
  /**
   * - `measured`: from how often the offenders that the holdout left unblocked came back.
   * - `assumed`: at least, each offender would have repeated its clicks once more during its block; at most, it would
   *   have kept its own pace, and one that clicked once would have come back weekly.
   * - `too_little_data`: there is no estimate.
   */
  basis: Type.Enum(['measured', 'assumed', 'too_little_data']),
  /** Clicks that exclusions likely prevented in the range. */
  clicks: Nullable(Between),
  /** Those clicks at `cpcMicros`. Null without an estimate or a cost per click. */
  spendMicros: Nullable(Between),
  cpcMicros: Nullable(Micros),
  currency: Nullable(Type.String()),
  blockedOffenders: Type.Integer({ description: 'Offenders under an auto block at some time in the range' }),
  blockedDays: Type.Number({ description: 'The days that they spent blocked in the range, added up' }),
  heldOutOffenders: Type.Integer({ description: 'Offenders left unblocked by the holdout in the last 30 days' }),
  heldOutReturns: Type.Integer({ description: 'Their clicks that a block would have prevented' }),
});
export type AvoidedSpend = Static<typeof AvoidedSpend>;

export const scoringRoutes = {
  rehearse: route({
    method: 'post',
    path: '/rehearsal',
    summary: 'What a threshold or rules would have done over the last 30 days. Saves nothing',
    access: 'user',
    domainFrom: 'body',
    body: Type.Object(
      { domainId: Id, fraudThreshold: Type.Optional(FraudThreshold), rules: Type.Optional(DomainRules) },
      closed,
    ),
    response: Rehearsal,
  }),
  getAvoidedSpend: route({
    method: 'get',
    path: '/savings/avoided',
    summary: 'An estimate of the spend on clicks that exclusions prevented',
    access: 'user',
    domainFrom: 'query',
    query: Type.Object({ domainId: Id, range: RangeName }),
    response: AvoidedSpend,
  }),
};
