import type { ProtectionState } from '@clickweir/contract';
import { keyBy, map } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { findingsOf, hasStaleFigures, type Finding } from '../../protection/connections/findings';
import type { ConnectionRow } from '../../protection/connections/model';
import { pages, setups } from './model';
import { countAdSets, protectionStateOf } from './status';

// A dead token is a trouble of its own.
const NOT_IN_EFFECT: ProtectionState[] = ['needs_pixel', 'needs_terms', 'refused', 'unprotected', 'failed'];

export async function findTroubles({ db, clock }: Dependencies, connections: ConnectionRow[]): Promise<Finding[]> {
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
  const stale = connections.filter((connection) => hasStaleFigures(connection, clock.now()));
  return [
    ...findingsOf('leadsStopped', withoutLeads),
    ...findingsOf('metaUnprotected', unprotected),
    ...findingsOf('figuresStale', stale),
  ];
}
