import type { ProtectionState } from '@clickweir/contract';
import { filter, keyBy, map } from 'lodash-es';
import { pages, setups } from '../../../platforms/meta/model';
import { countAdSets, protectionStateOf } from '../../../platforms/meta/status';
import { findingsOf, type HealthCheck } from '../check';

// A dead token is a trouble of its own.
const NOT_IN_EFFECT: ProtectionState[] = ['needs_pixel', 'needs_terms', 'refused', 'unprotected', 'failed'];

export const checkMeta: HealthCheck = async ({ db }, scope) => {
  const connections = filter(scope.connections, { platform: 'meta' });
  if (connections.length === 0) return [];
  const connectionId = map(connections, 'id');
  const [closedPages, switchedOn, countsOf] = await Promise.all([
    pages(db).findAll({ attributes: ['connectionId'], where: { connectionId, state: 'no_access' }, raw: true }),
    setups(db).findAll({ where: { connectionId, protecting: true }, raw: true }),
    countAdSets(db, connectionId),
  ]);
  const [closedPageOf, setupOf] = [keyBy(closedPages, 'connectionId'), keyBy(switchedOn, 'connectionId')];

  const withoutLeads = connections.filter(({ id }) => id in closedPageOf);
  const unprotected = connections.filter((connection) => {
    const setup = setupOf[connection.id];
    return setup && NOT_IN_EFFECT.includes(protectionStateOf(setup, connection, countsOf(connection.id)));
  });
  return [...findingsOf('leadsStopped', withoutLeads), ...findingsOf('metaUnprotected', unprotected)];
};
