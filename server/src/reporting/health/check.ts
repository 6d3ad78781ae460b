import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import type { Finding } from '../../protection/connections/findings';
import type { ConnectionRow } from '../../protection/connections/model';

export interface HealthScope {
  domains: DomainRow[];
  /** Their connections that have an ad account, are in the owner's plan, and are not being disconnected. */
  connections: ConnectionRow[];
}

/** Looks at many domains at once, in a number of statements that does not grow with them. */
export type HealthCheck = (deps: Dependencies, scope: HealthScope) => Finding[] | Promise<Finding[]>;
