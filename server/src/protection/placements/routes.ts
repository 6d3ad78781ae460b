import { handle } from '../../accounts/handler';
import { invalidField } from '../../core/http/problem';
import { changeBlocks } from '../blocks/change-blocks';
import { excludeByHand, readPlacement, undoExclusions } from './by-hand';
import { placementExclusions, presentExclusion } from './model';

const storedValues = (typed: string[]): string[] => typed.map((text, index) => readPlacement(text, `values.${index}`));

export const placementHandlers = [
  handle('excludePlacements', (deps, { body, ...changer }) => {
    const values = storedValues(body.values);
    return changeBlocks(deps, changer, async (locked) => {
      const { added, withoutRoom } = await excludeByHand(deps, locked, values);
      if (withoutRoom.length > 0) throw invalidField('values', 'too_many_placements');
      const where = { domainId: locked.domain.id, value: added };
      const rows = await placementExclusions(deps.db).findAll({ where, transaction: locked.transaction });
      return { items: rows.map(presentExclusion) };
    });
  }),

  handle('removePlacementExclusions', async (deps, { body, ...changer }) => {
    const values = storedValues(body.values);
    await changeBlocks(deps, changer, (locked) => undoExclusions(deps, locked, values));
  }),
];
