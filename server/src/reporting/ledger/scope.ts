import { boundsOfSpan, type Period } from '@clickweir/contract';
import { compact, map } from 'lodash-es';
import type { Bind } from '../../core/db/sql';
import type { PackedField } from '../../protection/rollups/click-packs';

/** SQL over one field's column. It may also use `started_at`, but only to tell the click's day or its ad account. */
export interface ValueTest {
  field: PackedField;
  sql: string;
}

export type PackTest = ValueTest | { fake: boolean } | { operator: 'and' | 'or'; tests: PackTest[] };

/** SQL over the columns of a click, with the values that it needs. */
export interface ClickCondition {
  sql: string;
  bind?: Bind;
  /** The same condition for packed clicks. Without it, they too are read from `clicks`. */
  inPacks?: PackTest;
}

/** A condition on one field, whose SQL serves for the clicks and for the values in a pack alike. */
export const onField = (field: PackedField, sql: string, bind?: Bind): ClickCondition => ({
  sql,
  bind,
  inPacks: { field, sql },
});

/** A domain's clicks in a period that meet all the conditions. */
export interface ClickScope {
  domainId: string;
  period: Period;
  conditions: ClickCondition[];
}

export function joined(operator: 'and' | 'or', conditions: ClickCondition[]): ClickCondition {
  const tests = compact(map(conditions, 'inPacks'));
  return {
    inPacks: tests.length === conditions.length ? { operator, tests } : undefined,
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    bind: Object.assign({}, ...map(conditions, 'bind')) as Bind,
  };
}

export function narrowed(scope: ClickScope, ...conditions: ClickCondition[]): ClickScope {
  return { ...scope, conditions: [...scope.conditions, ...conditions] };
}

export const IN_PERIOD = 'domain_id = $domainId and started_at >= $start and started_at < $end';

/** The whole WHERE clause. */
export function inScope({ domainId, period, conditions }: ClickScope, ...more: ClickCondition[]): ClickCondition {
  const bind = { domainId, ...boundsOfSpan(period, period.timeZone) };
  return joined('and', [{ sql: IN_PERIOD, bind }, ...conditions, ...more]);
}
