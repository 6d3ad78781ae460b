import clamp from 'lodash/clamp';
import differenceBy from 'lodash/differenceBy';
import type { SagaGenerator } from 'typed-redux-saga';
import type { ApiRequest, Outcome } from '@/services/api';
import { callApi } from '../call-api';

const LARGEST_PAGE = 200;

/** A list's row has one of these, which tells it from the others. */
export type Row = { id: string | null } | { keyword: string } | { value: string } | { externalAccountId: string };

export function keyOfRow(row: Row): string {
  if ('id' in row) return String(row.id);
  if ('keyword' in row) return row.keyword;
  return 'value' in row ? row.value : row.externalAccountId;
}

export interface Page<Item = Row> {
  items: Item[];
  nextCursor: string | null;
}

export function isPage(data: unknown): data is Page {
  return typeof data === 'object' && data !== null && 'nextCursor' in data;
}

/** How many calls it takes to fetch this answer again. */
export function callsToRefresh(data: unknown): number {
  return isPage(data) ? Math.max(1, Math.ceil(data.items.length / LARGEST_PAGE)) : 1;
}

/** The list with the rows that follow it: by default as many again, so that a long scroll takes few calls. */
export function* extend(
  { name, input }: ApiRequest,
  list: Page,
  wanted = list.items.length,
): SagaGenerator<Outcome<unknown>> {
  const { query }: { query?: object } = input;
  const next = { ...query, cursor: list.nextCursor, limit: clamp(wanted, 1, LARGEST_PAGE) };
  const outcome: Outcome<unknown> = yield* callApi({ name, input: { ...input, query: next } });
  if (!outcome.ok || !isPage(outcome.data)) return outcome;
  // A row can move from one page to the next between two calls. Its newer figures and place are the right ones.
  const items = [...differenceBy(list.items, outcome.data.items, keyOfRow), ...outcome.data.items];
  return { ok: true, data: { ...list, items, nextCursor: outcome.data.nextCursor } };
}

/** Fetches an answer afresh. A list comes back as long as it was, so that the reader keeps their place. */
export function* refetch(request: ApiRequest, shown: unknown): SagaGenerator<Outcome<unknown>> {
  const wanted = isPage(shown) ? shown.items.length : 0;
  let outcome: Outcome<unknown> = yield* callApi(request);
  while (outcome.ok && isPage(outcome.data) && outcome.data.nextCursor && outcome.data.items.length < wanted) {
    outcome = yield* extend(request, outcome.data, wanted - outcome.data.items.length);
  }
  return outcome;
}
