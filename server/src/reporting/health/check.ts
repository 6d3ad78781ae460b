import type { Trouble } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import type { ConnectionRow } from '../../protection/connections/model';

export interface HealthScope {
  domains: DomainRow[];
  /** Their connections that have an ad account, are in the owner's plan, and are not being disconnected. */
  connections: ConnectionRow[];
}

export interface Finding {
  domainId: string;
  trouble: Trouble;
}

/** Looks at many domains at once, in a number of statements that does not grow with them. */
export type HealthCheck = (deps: Dependencies, scope: HealthScope) => Finding[] | Promise<Finding[]>;

export function findingsOf(trouble: Trouble, affected: { domainId: string }[]): Finding[] {
  return affected.map(({ domainId }) => ({ domainId, trouble }));
}
