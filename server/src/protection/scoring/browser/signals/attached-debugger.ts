import { finding, type BrowserFinding, type Observed } from '../finding';

/** Alone it may be a developer with DevTools open. Beside a disguise, it is the program that put the disguise on. */
export function attachedDebugger({ report }: Observed, isDisguised: boolean): BrowserFinding | null {
  return report.inspected ? finding('debugger', isDisguised ? 'strong' : 'weak') : null;
}
