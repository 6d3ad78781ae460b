import { filter, map } from 'lodash-es';
import { pages } from '../../platforms/meta/model';
import { findingsOf, type HealthCheck } from '../check';

export const checkMeta: HealthCheck = async ({ db }, scope) => {
  const connections = filter(scope.connections, { platform: 'meta' });
  if (connections.length === 0) return [];
  const where = { connectionId: map(connections, 'id'), state: 'no_access' };
  const refused = map(await pages(db).findAll({ attributes: ['connectionId'], where, raw: true }), 'connectionId');
  return findingsOf(
    'leadsStopped',
    connections.filter(({ id }) => refused.includes(id)),
  );
};
