import {
  sortByName,
  type AdSetState,
  type MetaProtection,
  type MetaStatus,
  type ProtectionState,
} from '@clickweir/contract';
import { keyBy, map } from 'lodash-es';
import { Op, type Sequelize } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { findingsOf, hasStaleFigures, type Finding } from '../../protection/connections/findings';
import type { ConnectionRow } from '../../protection/connections/model';
import { MAX_ATTEMPTS } from './account-job';
import { findLink, hasLiveToken, type Link } from './link';
import { adSets, exclusions, pages, setups, type SetupRow } from './model';

const TERMS_PAGE = 'https://www.facebook.com/customaudiences/app/tos/?act=';

type AdSetCounts = MetaProtection['adSets'];

/** `entitled` lets a connection through that is being disconnected. */
export async function requireLink(
  deps: Dependencies,
  domainId: string,
  need: 'inService' | 'entitled' = 'inService',
): Promise<Link> {
  const link = await findLink(deps, { domainId });
  if (!link?.[need]) throw new ApiError('meta_not_connected');
  return link;
}

/** Counts these connections' ad sets by state, and gives a look-up by connection. */
async function countAdSets(db: Sequelize, connectionIds: string[]): Promise<(id: string) => AdSetCounts> {
  const groups = await adSets(db).count({ where: { connectionId: connectionIds }, group: ['connectionId', 'state'] });
  return (id) => {
    const counts = { refused: 0, removed: 0, removing: 0, pending: 0, protected: 0 };
    for (const { connectionId, state, count } of groups) if (connectionId === id) counts[state as AdSetState] = count;
    return counts;
  };
}

/** The stored state is how far the last run got. This is what is in effect. */
function protectionStateOf(setup: SetupRow, connection: ConnectionRow, counts: AdSetCounts): ProtectionState {
  const { protectionState: stored, failedSyncs, eventsMessage } = setup;
  if (stored === 'off') return stored;
  if (!hasLiveToken(connection)) return 'needs_reconnect';
  const hasWorkLeft = stored === 'starting' || stored === 'stopping' || counts.pending + counts.removing > 0;
  if (hasWorkLeft && failedSyncs >= MAX_ATTEMPTS) return 'failed';
  if (stored !== 'on') return stored;
  if (eventsMessage !== null) return 'refused';
  return counts.protected === 0 && counts.refused + counts.removed > 0 ? 'unprotected' : 'on';
}

async function protectionOf({ db, clock }: Dependencies, { setup, connection }: Link): Promise<MetaProtection> {
  const { connectionId, pixelId, pixelName, eventsMessage, pausedUntil } = setup;
  const counts = (await countAdSets(db, [connectionId]))(connectionId);
  const state = protectionStateOf(setup, connection, counts);
  return {
    enabled: setup.protecting,
    state,
    message: setup.protectionMessage ?? eventsMessage,
    termsUrl: state === 'needs_terms' ? `${TERMS_PAGE}${connection.externalAccountId?.replace('act_', '')}` : null,
    pixel: pixelId ? { id: pixelId, name: pixelName ?? pixelId } : null,
    adSets: counts,
    visitorsSent: await exclusions(db).count({ where: { connectionId, sentAt: { [Op.ne]: null } } }),
    pausedUntil: pausedUntil && pausedUntil > clock.now() ? pausedUntil.toISOString() : null,
  };
}

export async function statusOf(deps: Dependencies, domainId: string): Promise<MetaStatus> {
  const link = await requireLink(deps, domainId, 'entitled');
  const chosen = await pages(deps.db).findAll({
    attributes: ['id', 'name', 'state', 'message'],
    where: { connectionId: link.connection.id, state: { [Op.ne]: 'off' } },
    raw: true,
  });
  return { pages: sortByName(chosen), protection: await protectionOf(deps, link) };
}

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
