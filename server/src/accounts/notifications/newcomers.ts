import { uniqBy } from 'lodash-es';
import { Op } from 'sequelize';
import { shift } from '../../core/clock';
import { accessGained } from '../domains/events';
import { notifications } from './model';
import { GATHERED_FOR } from './notify';

/**
 * Later notices only join the copies that exist, so a newcomer gets a copy of each notification that still gathers.
 * They are not pushed, as joining an agency can bring hundreds at once.
 */
export const shareGatheringNotifications = accessGained.subscribe(async (deps, { userId, domainIds }, transaction) => {
  const { db, clock } = deps;
  const stillGathering = Object.entries(GATHERED_FOR).map(([kind, time]) => ({
    kind,
    createdAt: { [Op.gt]: shift(clock.now(), -time) },
  }));
  const where = { domainId: domainIds, [Op.or]: stillGathering };
  const gathering = await notifications(db).findAll({ where, raw: true, transaction });
  const copies = uniqBy(gathering, ({ domainId, kind }) => `${domainId} ${kind}`).map(({ id, ...shared }) => ({
    ...shared,
    userId,
    read: false,
  }));
  await notifications(db).bulkCreate(copies, { transaction });
});
