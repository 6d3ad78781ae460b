import type { LeadReason } from '@clickweir/contract';

export interface Finding extends LeadReason {
  /** Real people show this sign too, so it counts only beside one that stands by itself. */
  needsSupport?: boolean;
}

/** One scale for every rule. A slip is what an honest person does by mistake; two of them still leave room for doubt. */
export const POINTS = { hint: 15, slip: 30, odd: 40, suspect: 55, deliberate: 75 } as const;
