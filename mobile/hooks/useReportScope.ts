import type { RangeName } from '@clickweir/contract';
import { useActiveDomain } from './useActiveDomain';
import { useRange } from './useRange';

/** What every report is about: the active domain, over the chosen range. */
export function useReportScope(): { domainId: string; range: RangeName } {
  return { domainId: useActiveDomain().id, range: useRange().range };
}
