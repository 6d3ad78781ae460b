import { parseBlockValue } from '@clickweir/contract';
import { col, fn, Op, where, type WhereOptions } from 'sequelize';
import { handle, type Handler } from '../http/handler';
import { pageByCreation } from '../http/paging';
import { ApiError, invalidField } from '../http/problem';
import type { Parts } from '../parts';
import { addManualBlocks, type Outcome } from './add-manual';
import { presentAllowlistEntry } from './allowlist-model';
import { changeBlocks, FRESH_TRIES, type LockedDomain } from './change-blocks';
import { blocks, presentBlock, type BlockRow } from './model';
import { unblock } from './unblock';
import { readValue } from './values';

function matching(search: string): WhereOptions {
  const text = search.trim().toLowerCase();
  const parsed = parseBlockValue('ip', text);
  const beginsAlike = { value: { [Op.between]: [text, `${text}~`] } };
  if (!('value' in parsed)) return beginsAlike;
  const holdsIt = where(fn('network_supeq', col('network'), parsed.value), true);
  // An index can answer each of these.
  return { [Op.or]: [beginsAlike, { value: parsed.value }, { kind: 'range', [Op.and]: [holdsIt] }] };
}

function blockOrRefusal([outcome]: Outcome[]): BlockRow {
  switch (outcome?.result) {
    case 'added':
    case 'madePermanent':
      return outcome.block;
    case 'duplicate': {
      const { source, value } = outcome.block;
      const offer = source === 'auto' ? ' You can make that block permanent.' : '';
      const detail = `The ${source} block ${value} already covers this.${offer}`;
      throw new ApiError('duplicate_block', { detail, block: presentBlock(outcome.block) });
    }
    case 'allowlisted': {
      const detail = `${outcome.entry.value} is on the allowlist.`;
      throw new ApiError('allowlisted', { detail, allowlistEntry: presentAllowlistEntry(outcome.entry) });
    }
    case 'too_many_blocks':
      throw new ApiError('too_many_blocks');
    default:
      throw invalidField('value', 'private_address');
  }
}

function handleBlock(
  name: 'makeBlockPermanent' | 'retryBlock' | 'deleteBlock',
  change: (parts: Parts, locked: LockedDomain, block: BlockRow) => Promise<BlockRow>,
): Handler {
  return handle(name, (parts, { domain, params: { id } }) =>
    changeBlocks(parts, domain.id, async (locked) => {
      const { transaction } = locked;
      const block = await blocks(parts.db).findOne({ where: { domainId: domain.id, id }, raw: true, transaction });
      if (!block) throw new ApiError('not_found');
      return presentBlock(await change(parts, locked, block));
    }),
  );
}

export const blockHandlers = [
  handle('listBlocks', async ({ db }, { query: { cursor, limit, q, ...filters } }) => {
    const page = await pageByCreation({ cursor, limit }, 'DESC', ({ after, ...slice }) =>
      blocks(db).findAll({ where: { [Op.and]: [filters, after, q ? matching(q) : {}] }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(presentBlock) };
  }),

  handle('createBlock', (parts, { domain, body }) => {
    const value = readValue(body);
    return changeBlocks(parts, domain.id, async (locked) =>
      presentBlock(blockOrRefusal(await addManualBlocks(parts, locked, [value], { adoptAuto: false }))),
    );
  }),

  handleBlock('makeBlockPermanent', async (parts, locked, block) => {
    if (block.source === 'manual') return block;
    const { kind, value } = block;
    return blockOrRefusal(await addManualBlocks(parts, locked, [{ kind, value }], { adoptAuto: true }));
  }),

  handleBlock('retryBlock', async ({ db }, { transaction }, block) => {
    const again = { ...FRESH_TRIES, syncState: block.syncState === 'failed' ? 'pending' : block.syncState } as const;
    await blocks(db).update(again, { where: { domainId: block.domainId, id: block.id }, transaction });
    return { ...block, ...again };
  }),

  handleBlock('deleteBlock', unblock),
];
