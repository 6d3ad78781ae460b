import { addDays, dayOf } from '@clickweir/contract';
import { camelCase, memoize, set } from 'lodash-es';
import { hashToken } from '../../../server/src/core/secrets';
import type { Account } from './account';
import { AdsError } from './errors';
import { RESOURCES, type Row } from './resources';
import type { World } from './world';

export interface SearchRequest {
  query?: string;
  pageToken?: string;
  pageSize?: number;
}

interface Condition {
  field: string;
  /** The one value that it allows, if there is but one. */
  only?: string;
  holds(value: string): boolean;
}

const isMetric = (field: string): boolean => field.startsWith('metrics.');
const jsonPath = memoize((field: string): string => field.split('.').map(camelCase).join('.'));

/** Each account's latest result. Like Google, the stand-in serves later pages without running the query again. */
const latestResults = new WeakMap<Account, { query: string; rows: Row[] }>();

function parseCondition(text: string): Condition {
  const [, listed, list] = /^(\S+) IN \(('\w+'(?:, ?'\w+')*)\)$/.exec(text) ?? [];
  if (listed && list) return { field: listed, holds: (value) => list.includes(`'${value}'`) };
  const [, metric, floor] = /^(metrics\.\S+) > (\d+)$/.exec(text) ?? [];
  if (metric) return { field: metric, holds: (value) => Number(value) > Number(floor) };

  const [, field, from, to = from] =
    /^(\S+) = '([^']*)'$/.exec(text) ?? /^(\S+) BETWEEN '([^']*)' AND '([^']*)'$/.exec(text) ?? [];
  if (!field || !from || !to) throw new AdsError('queryError.UNEXPECTED_INPUT');
  if (field === 'segments.date' && ![from, to].every((day) => /^\d{4}-\d\d-\d\d$/.test(day))) {
    throw new AdsError('queryError.INVALID_DATE_FORMAT');
  }
  return { field, only: from === to ? from : undefined, holds: (value) => value >= from && value <= to };
}

function parseQuery(query: string): { fields: string[]; from: string; conditions: Condition[] } {
  const [, fields, from, where] =
    /^SELECT (.+?) FROM (\w+)(?: WHERE (.+))?$/.exec(query.trim().replace(/\s+/g, ' ')) ?? [];
  if (!fields || !from) throw new AdsError('queryError.UNEXPECTED_INPUT');
  return { fields: fields.split(/, ?/), from, conditions: where?.split(/ AND (?!')/).map(parseCondition) ?? [] };
}

function checkClickDay({ clock }: World, account: Account, dates?: Condition): void {
  if (!dates?.only) throw new AdsError('clickViewError.EXPECTED_FILTER_ON_A_SINGLE_DAY');
  if (clock && dates.only < addDays(dayOf(clock.now(), account.timeZone), -90)) {
    throw new AdsError('clickViewError.DATE_TOO_OLD');
  }
}

/** `googleAds:search` */
export function search(world: World, account: Account, { query = '', pageToken, pageSize }: SearchRequest): object {
  const { behaviours } = world;
  if (pageSize !== undefined) throw new AdsError('requestError.PAGE_SIZE_NOT_SUPPORTED');
  const [offset = '0', queryHash = hashToken(query)] = pageToken?.split(':') ?? [];
  if (queryHash !== hashToken(query) || !/^\d+$/.test(offset)) throw new AdsError('requestError.INVALID_PAGE_TOKEN');

  const { fields, from, conditions } = parseQuery(query);
  const resource = RESOURCES[from];
  if (!resource) throw new AdsError('queryError.BAD_RESOURCE_TYPE_IN_FROM_CLAUSE');
  const unknown = [...fields, ...conditions.map(({ field }) => field)].find(
    (field) => !resource.fields.includes(field),
  );
  if (unknown && isMetric(unknown)) throw new AdsError('queryError.PROHIBITED_METRIC_IN_SELECT_OR_WHERE_CLAUSE');
  if (unknown) throw new AdsError('queryError.UNRECOGNIZED_FIELD');
  const metrics = fields.filter(isMetric);
  if (metrics.length > 0 && account.clients) throw new AdsError('queryError.REQUESTED_METRICS_FOR_MANAGER');
  const byDate = fields.includes('segments.date');
  const dates = conditions.find(({ field }) => field === 'segments.date');
  if (from === 'click_view') checkClickDay(world, account, dates);
  if (byDate && !dates) throw new AdsError('queryError.EXPECTED_FILTERS_ON_DATE_RANGE');

  const isZero = (row: Row, field: string): boolean => isMetric(field) && Number(row[field]) === 0;
  const findRows = (): Row[] =>
    resource
      .rows(account, { byDate, behaviours })
      .filter((row) => conditions.every((condition) => condition.holds(String(row[condition.field]))))
      .filter((row) => !byDate || metrics.length === 0 || !metrics.every((metric) => isZero(row, metric)));
  const latest = latestResults.get(account);
  const rows = pageToken && latest?.query === query ? latest.rows : findRows();
  latestResults.set(account, { query, rows });

  const end = Number(offset) + world.pageSize;
  const results = rows.slice(Number(offset), end).map((row) => {
    const shown = fields.filter((field) => row[field] != null && !(behaviours.omitsZeroMetrics && isZero(row, field)));
    return shown.reduce((result, field) => set(result, jsonPath(field), row[field]), {
      [camelCase(from)]: { resourceName: row.name },
    });
  });
  return {
    ...(results.length > 0 && { results }),
    ...(end < rows.length && { nextPageToken: `${end}:${queryHash}` }),
    fieldMask: fields.map(jsonPath).join(','),
    queryResourceConsumption: String(results.length),
  };
}
