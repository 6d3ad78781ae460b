import { difference, filter, map } from 'lodash-es';
import { findingsOf, type Finding } from '../../../protection/connections/findings';
import type { HealthCheck } from '../check';

export const checkConnections: HealthCheck = (_deps, { domains, connections }) => {
  const lapsed = connections.filter(({ status }) => status === 'expired' || status === 'revoked');
  // Only Google excludes addresses, so a Meta account alone leaves every block waiting.
  const withoutGoogle = difference(map(domains, 'id'), map(filter(connections, { platform: 'google' }), 'domainId'));
  return [
    ...findingsOf('connectionExpired', lapsed),
    ...findingsOf('accountProblem', filter(connections, { status: 'error' })),
    ...withoutGoogle.map((domainId): Finding => ({ domainId, trouble: 'notConnected' })),
  ];
};
