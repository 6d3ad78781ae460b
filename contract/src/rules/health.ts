/** Something has gone wrong. */
const FAULTS = [
  'connectionExpired',
  'accountProblem',
  'workerDown',
  'trackerQuiet',
  'logQuiet',
  'listFull',
  'syncFailed',
  'googleFailing',
  'proxyMisconfigured',
  'quotaSpent',
  'leadsStopped',
  'metaUnprotected',
  'fraudSpike',
] as const;
/** Set-up left undone, a choice, or a delay that stops no block. */
const WARNINGS = ['unverified', 'notConnected', 'autoBlockOff', 'serverKeyExposed', 'figuresStale'] as const;

/** Worst first. */
export const TROUBLES = [...FAULTS, ...WARNINGS] as const;
export type Trouble = (typeof TROUBLES)[number];

export function severityOf(trouble: Trouble): 'trouble' | 'attention' {
  return FAULTS.some((fault) => fault === trouble) ? 'trouble' : 'attention';
}
