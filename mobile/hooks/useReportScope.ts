import type { Dates } from '@clickweir/contract';
import { useActiveDomain } from './useActiveDomain';
import { useRange } from './useRange';

/** What every report is about: the active domain, over the chosen range. */
export function useReportScope(): { domainId: string } & Dates {
  return { domainId: useActiveDomain().id, ...useRange().dates };
}
