import { PLATFORMS, type Trouble } from '@clickweir/contract';
import { compact, difference, filter, map } from 'lodash-es';
import { Op, type WhereOptions } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { MINUTE, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { isAnyWorkerAlive } from '../../core/jobs/heartbeat';
import { blocks, type BlockRow } from '../../protection/blocks/model';
import { adaptersOf } from '../../protection/connections/adapters';
import { findingsOf, type Finding } from '../../protection/connections/findings';
import type { ConnectionRow } from '../../protection/connections/model';
import { alertEpisodes } from './alert-episodes';
import { isRecent, readLastVisit } from './last-visit';

interface HealthScope {
  domains: DomainRow[];
  /** Their connections that have an ad account, are in the owner's plan, and are not being disconnected. */
  connections: ConnectionRow[];
}

/** Looks at many domains at once, in a number of statements that does not grow with them. */
type HealthCheck = (deps: Dependencies, scope: HealthScope) => Finding[] | Promise<Finding[]>;

const checkSetup: HealthCheck = (_deps, { domains }) =>
  domains.flatMap(
    ({ id: domainId, verified, lastLogAt, autoBlock, proxyMisconfigured, serverKeyHash, serverKeyMadeBy }) =>
      compact<Finding>([
        !verified && !lastLogAt && { domainId, trouble: 'unverified' },
        !autoBlock && { domainId, trouble: 'autoBlockOff' },
        proxyMisconfigured && { domainId, trouble: 'proxyMisconfigured' },
        serverKeyHash !== null && !serverKeyMadeBy && { domainId, trouble: 'serverKeyExposed' },
      ]),
  );

const checkConnections: HealthCheck = (_deps, { domains, connections }) => {
  const lapsed = connections.filter(({ status }) => status === 'expired' || status === 'revoked');
  // Only Google excludes addresses, so a Meta account alone leaves every block waiting.
  const withoutGoogle = difference(map(domains, 'id'), map(filter(connections, { platform: 'google' }), 'domainId'));
  return [
    ...findingsOf('connectionExpired', lapsed),
    ...findingsOf('accountProblem', filter(connections, { status: 'error' })),
    ...withoutGoogle.map((domainId): Finding => ({ domainId, trouble: 'notConnected' })),
  ];
};

/** Alerts are checked every ten minutes, but someone who has just mended the snippet or the log wants to know now. */
async function isMended(deps: Dependencies, domains: DomainRow[], { domainId, trouble }: Finding): Promise<boolean> {
  if (trouble === 'logQuiet')
    return domains.some(({ id, verified, lastLogAt }) => id === domainId && (verified || isRecent(deps, lastLogAt)));
  return trouble === 'trackerQuiet' && isRecent(deps, await readLastVisit(deps, domainId));
}

/** The other episodes only follow what a check here finds, and would outlast it. */
const FOUND_BY_ALERTS: Trouble[] = ['trackerQuiet', 'logQuiet', 'fraudSpike', 'quotaSpent'];

const checkEpisodes: HealthCheck = async (deps, { domains }) => {
  const where = { kind: FOUND_BY_ALERTS, domainId: map(domains, 'id'), holds: true };
  const episodes = await alertEpisodes(deps.db).findAll({ where });
  const running = episodes.map(({ domainId, kind }) => ({ domainId, trouble: kind }));
  const mended = await Promise.all(running.map((finding) => isMended(deps, domains, finding)));
  return running.filter((_finding, index) => !mended[index]);
};

/** Gives the trouble to each domain that has such a block. */
async function findByBlocks({ db }: Dependencies, trouble: Trouble, where: WhereOptions<BlockRow>): Promise<Finding[]> {
  return findingsOf(trouble, await blocks(db).findAll({ attributes: ['domainId'], where, group: 'domainId' }));
}

const checkFailedBlocks: HealthCheck = (deps, { domains }) =>
  findByBlocks(deps, 'syncFailed', { domainId: map(domains, 'id'), syncState: 'failed' });

/** A restart of the worker takes less than this, and is no trouble. */
const OVERDUE_AFTER = MINUTE;

const checkWorker: HealthCheck = async (deps, { connections }) => {
  const domainIds = map(filter(connections, { platform: 'google', status: 'connected' }), 'domainId');
  if (domainIds.length === 0 || (await isAnyWorkerAlive(deps.db))) return [];
  const createdAt = { [Op.lt]: shift(deps.clock.now(), -OVERDUE_AFTER) };
  return findByBlocks(deps, 'workerDown', { domainId: domainIds, syncState: 'pending', syncReason: null, createdAt });
};

const platformChecks = PLATFORMS.map((platform): HealthCheck => (deps, scope) => {
  const connections = filter(scope.connections, { platform });
  return connections.length > 0 ? adaptersOf(deps)[platform].findTroubles(deps, connections) : [];
});

/** Those that alerts can rest on, as they do not rest on alerts. */
export const DIRECT_CHECKS = [checkSetup, checkConnections, checkFailedBlocks, checkWorker, ...platformChecks];
export const CHECKS = [...DIRECT_CHECKS, checkEpisodes];
