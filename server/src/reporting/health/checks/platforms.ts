import { PLATFORMS } from '@clickweir/contract';
import { filter } from 'lodash-es';
import { adaptersOf } from '../../../protection/connections/adapters';
import type { HealthCheck } from '../check';

export const platformChecks = PLATFORMS.map((platform): HealthCheck => (deps, scope) => {
  const connections = filter(scope.connections, { platform });
  return connections.length > 0 ? adaptersOf(deps)[platform].findTroubles(deps, connections) : [];
});
