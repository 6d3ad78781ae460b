import { find } from 'lodash-es';
import { Op } from 'sequelize';
import type { TargetStateReader } from '../../accounts/notifications/model';
import { blocks } from './model';

export const readBlockStates: TargetStateReader = async ({ db }, rows) => {
  const aboutBlocks = rows.filter(({ kind }) => kind === 'blockAdded' || kind === 'syncFailed');
  if (aboutBlocks.length === 0) return [];
  const found = await blocks(db).findAll({
    attributes: ['domainId', 'value', 'syncState'],
    where: { [Op.or]: aboutBlocks.map(({ domainId, details: { value = '' } }) => ({ domainId, value })) },
    raw: true,
  });
  return aboutBlocks.map(({ id, domainId, details: { value } }) => [
    id,
    { syncState: find(found, { domainId, value })?.syncState },
  ]);
};
