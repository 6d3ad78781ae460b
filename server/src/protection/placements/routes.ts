import { isExcludable, parsePlacement, type ActivityAction } from '@clickweir/contract';
import { changesOfEach, type Change } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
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

const changesTo = (domainId: string, action: ActivityAction, values: string[]): Change[] =>
  changesOfEach(
    domainId,
    action,
    values.map((value) => ({ value })),
  );

export const placementHandlers = [
  handle('excludePlacements', (deps, { actor, domain: { id: domainId }, body }) => {
    const values = storedValues(body.values);
    return deps.db.transaction(async (transaction) => {
      if (!(await lockDomain(deps.db, domainId, transaction))) throw new ApiError('not_found');
      const { added, retried, withoutRoom } = await addExclusions(
        deps,
        { domainId, values, source: 'manual' },
        transaction,
      );
      if (withoutRoom.length > 0) throw invalidField('values', 'too_many_placements');
      const changes = [
        ...changesTo(domainId, 'placement.excluded', added),
        ...changesTo(domainId, 'placement.retried', retried),
      ];
      await recordActivity(deps, actor, changes, transaction);
      const rows = await placementExclusions(deps.db).findAll({ where: { domainId, value: added }, transaction });
      return { items: rows.map(presentExclusion) };
    });
  }),

  handle('removePlacementExclusions', (deps, { actor, domain, body }) => {
    const values = storedValues(body.values);
    return deps.db.transaction(async (transaction) => {
      await lockDomain(deps.db, domain.id, transaction);
      const removed = await removeExclusions(deps, domain.id, values, transaction);
      await recordActivity(deps, actor, changesTo(domain.id, 'placement.restored', removed), transaction);
    });
  }),
];
