import { isExcludable, parsePlacement } from '@clickweir/contract';
import { lockDomain } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { ApiError, invalidField } from '../../core/http/problem';
import { addExclusions, removeExclusions } from './exclusions';
import { placementExclusions, presentExclusion } from './model';

function storedValues(typed: string[]): string[] {
  return typed.map((text, index) => {
    const placement = parsePlacement(text);
    if (!isExcludable(placement)) throw invalidField(`values.${index}`, 'invalid_placement');
    return placement.value;
  });
}

export const placementHandlers = [
  handle('excludePlacements', (deps, { domain: { id: domainId }, body }) => {
    const values = storedValues(body.values);
    return deps.db.transaction(async (transaction) => {
      if (!(await lockDomain(deps.db, domainId, transaction))) throw new ApiError('not_found');
      const { added, withoutRoom } = await addExclusions(deps, { domainId, values, source: 'manual' }, transaction);
      if (withoutRoom.length > 0) throw invalidField('values', 'too_many_placements');
      const rows = await placementExclusions(deps.db).findAll({ where: { domainId, value: added }, transaction });
      return { items: rows.map(presentExclusion) };
    });
  }),

  handle('removePlacementExclusions', (deps, { domain, body }) => {
    const values = storedValues(body.values);
    return deps.db.transaction(async (transaction) => {
      await lockDomain(deps.db, domain.id, transaction);
      await removeExclusions(deps, domain.id, values, transaction);
    });
  }),
];
