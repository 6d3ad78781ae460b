import { boundsOfSpan, type Period } from '@clickweir/contract';
import { map } from 'lodash-es';
import type { Bind } from '../../core/db/sql';

/** SQL over the columns of a click, with the values that it needs. */
export interface ClickCondition {
  sql: string;
  bind?: Bind;
}

/** A domain's clicks in a period that meet all the conditions. */
export interface ClickScope {
  domainId: string;
  period: Period;
  conditions: ClickCondition[];
}

export function joined(operator: 'and' | 'or', conditions: ClickCondition[]): ClickCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    bind: Object.assign({}, ...map(conditions, 'bind')) as Bind,
  };
}

export function narrowed(scope: ClickScope, ...conditions: ClickCondition[]): ClickScope {
  return { ...scope, conditions: [...scope.conditions, ...conditions] };
}

export const IN_PERIOD = 'domain_id = $domainId and started_at >= $start and started_at < $end';

/**
 * For a pass over all the clicks between two instants. The subqueries hide these from the planner, which would otherwise
 * read every domain's clicks to count those of a large one.
 */
export const byTimeIndex = ({ start, end }: { start: Date; end: Date }): ClickCondition => ({
  sql: 'started_at >= (select $passStart::timestamptz) and started_at < (select $passEnd::timestamptz)',
  bind: { passStart: start, passEnd: end },
});

/** The whole WHERE clause. */
export function inScope({ domainId, period, conditions }: ClickScope, ...more: ClickCondition[]): ClickCondition {
  const bind = { domainId, ...boundsOfSpan(period, period.timeZone) };
  return joined('and', [{ sql: IN_PERIOD, bind }, ...conditions, ...more]);
}
