import type { DaySpan } from '@clickweir/contract';
import { uniq } from 'lodash-es';

/** Such as `shop.example-2027-03-04-2027-03-10-clicks.csv`. */
export function fileName({ hostname }: { hostname: string }, span: DaySpan | undefined, ending: string): string {
  return [hostname, ...uniq(span && [span.from, span.to]), ending].join('-');
}
