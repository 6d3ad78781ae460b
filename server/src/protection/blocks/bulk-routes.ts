import { parseBlockValue, type AddedAddresses, type BlockValue } from '@clickweir/contract';
import { uniq } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { ApiError, invalidField } from '../../core/http/problem';
import { blocksMadeBy, planManualBlocks, saveManualBlocks } from './add-manual';
import { allow, allowTogether } from './allow';
import { changeBlocks } from './change-blocks';
import { countWaiting } from './request-sync';

const ALLOWLIST_REFUSALS = ['allowlist_full', 'costly_split', 'no_room_to_split'] as const;

/** A visit can come from a private address, so one of those is refused alone. What is no address fails the call. */
function readAddresses(addresses: string[]): { values: BlockValue[]; refused: AddedAddresses['refused'] } {
  const values: BlockValue[] = [];
  const refused: AddedAddresses['refused'] = [];
  for (const address of uniq(addresses)) {
    const parsed = parseBlockValue('ip', address);
    if (!('fault' in parsed)) values.push(parsed);
    else if (parsed.fault === 'private_address') refused.push({ address, code: 'not_public' });
    else throw invalidField(`addresses.${addresses.indexOf(address)}`, parsed.fault);
  }
  return { values, refused };
}

export const bulkHandlers = [
  handle('blockAddresses', (deps, { actor, domain, body }) => {
    const { values, refused } = readAddresses(body.addresses);
    return changeBlocks(deps, { actor, domain }, async (locked) => {
      const outcomes = await planManualBlocks(deps, locked, values, { adoptAuto: true, note: body.note });
      const made = blocksMadeBy(outcomes);
      const waiting = await countWaiting(deps, domain.id, made, locked.transaction);
      await saveManualBlocks(deps, locked, outcomes);
      for (const [index, { value: address }] of values.entries()) {
        const code = outcomes[index]?.result;
        if (code === 'private_address') refused.push({ address, code: 'not_public' });
        if (code === 'allowlisted' || code === 'too_many_blocks') refused.push({ address, code });
      }
      return { added: made.length, waiting, refused };
    });
  }),

  handle('allowAddresses', async (deps, { actor, domain, body }) => {
    const { values, refused } = readAddresses(body.addresses);
    const together = await changeBlocks(deps, { actor, domain }, (locked) => allowTogether(deps, locked, values));
    for (const { value: address } of together.withoutRoom) refused.push({ address, code: 'allowlist_full' });
    let { added } = together;
    // Each split can be refused and rolled back by itself.
    for (const value of together.inRanges) {
      try {
        if ((await allow(deps, { actor, domain }, value)).isNew) added += 1;
      } catch (error) {
        const code = ALLOWLIST_REFUSALS.find((refusal) => error instanceof ApiError && error.problem.code === refusal);
        if (!code) throw error;
        refused.push({ address: value.value, code });
      }
    }
    return { added, refused };
  }),
];
