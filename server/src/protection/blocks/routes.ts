import type { BlockValue } from '@clickweir/contract';
import { Op, type Transaction } from 'sequelize';
import { handle, type Handler } from '../../accounts/handler';
import type { Parts } from '../../core/dependencies';
import { pageByCreation } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { planManualBlocks, saveManualBlocks } from './add-manual';
import { presentAllowlistEntry } from './allowlist-model';
import { changeBlocks, findLiveBlocks, FRESH_TRIES, type LockedDomain } from './change-blocks';
import { blocks, presentBlock, type BlockRow } from './model';
import { matching } from './search';
import { LEAVING, unblock } from './unblock';
import { readValue } from './values';

async function blockByHand(
  parts: Parts,
  locked: LockedDomain,
  value: BlockValue,
  options: { adoptAuto: boolean },
): Promise<BlockRow> {
  const [outcome] = await planManualBlocks(parts, locked, [value], options);
  switch (outcome?.result) {
    case 'added':
    case 'madePermanent':
      await saveManualBlocks(parts, locked, [outcome]);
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

async function requireBlock({ db }: Parts, domainId: string, id: string, transaction?: Transaction): Promise<BlockRow> {
  const block = await blocks(db).findOne({ where: { domainId, id }, raw: true, transaction });
  if (!block) throw new ApiError('not_found');
  return block;
}

function handleBlock(
  name: 'makeBlockPermanent' | 'retryBlock' | 'deleteBlock',
  change: (parts: Parts, locked: LockedDomain, block: BlockRow) => Promise<BlockRow>,
): Handler {
  return handle(name, (parts, { domain, params: { id } }) =>
    changeBlocks(parts, domain.id, async (locked) => {
      const block = await requireBlock(parts, domain.id, id, locked.transaction);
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

  handle('getBlock', async (parts, { domain, params }) =>
    presentBlock(await requireBlock(parts, domain.id, params.id)),
  ),

  handle('createBlock', (parts, { domain, body }) => {
    const value = readValue(body);
    return changeBlocks(parts, domain.id, async (locked) =>
      presentBlock(await blockByHand(parts, locked, value, { adoptAuto: false })),
    );
  }),

  handleBlock('makeBlockPermanent', async (parts, locked, block) => {
    if (block.source === 'manual') return block;
    const { kind, value } = block;
    return blockByHand(parts, locked, { kind, value }, { adoptAuto: true });
  }),

  handleBlock('retryBlock', async ({ db }, { transaction }, block) => {
    const again = { ...FRESH_TRIES, syncState: block.syncState === 'failed' ? 'pending' : block.syncState } as const;
    await blocks(db).update(again, { where: { domainId: block.domainId, id: block.id }, transaction });
    return { ...block, ...again };
  }),

  handleBlock('deleteBlock', async (parts, locked, block) => {
    await unblock(parts, locked, [block]);
    return { ...block, ...LEAVING };
  }),

  handle('removeBlocks', (parts, { domain, body }) =>
    changeBlocks(parts, domain.id, async (locked) => {
      const chosen = await findLiveBlocks(parts, locked, { id: body.ids });
      await unblock(parts, locked, chosen);
      return { removing: chosen.length };
    }),
  ),
];
