import { map, some } from 'lodash-es';
import { Op } from 'sequelize';
import { HOUR, shift } from '../../../core/clock';
import { links } from '../../../platforms/google/links';
import { findingsOf, type HealthCheck } from '../check';

const STALE_AFTER = 3 * HOUR;
/** A tight quota spaces Google's refreshes out to one a day, though none fails. */
const PACED_STALE_AFTER = 26 * HOUR;

export const checkFigures: HealthCheck = async ({ db, clock }, { connections }) => {
  const failing = await links(db).findAll({
    attributes: ['connectionId', 'customerId'],
    where: { connectionId: map(connections, 'id'), reportFailures: { [Op.gt]: 0 } },
    raw: true,
  });
  const stale = connections.filter(({ id, platform, externalAccountId, lastSyncAt }) => {
    const mayBePaced = platform === 'google' && !some(failing, { connectionId: id, customerId: externalAccountId });
    return !lastSyncAt || shift(lastSyncAt, mayBePaced ? PACED_STALE_AFTER : STALE_AFTER) < clock.now();
  });
  return findingsOf('figuresStale', stale);
};
