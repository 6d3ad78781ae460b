import type { BlockValue } from '@clickweir/contract';
import { Op, type Transaction } from 'sequelize';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { pageByCreation } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import type { Handler } from '../../core/module';
import { planManualBlocks, saveManualBlocks, type ManualOptions } from './add-manual';
import { changeBlocks, findLiveBlocks, FRESH_TRIES, LEAVING, recordDone, type LockedDomain } from './change-blocks';
import { blocks, presentAllowlistEntry, presentBlock, type BlockRow } from './model';
import { matching } from './search';
import { unblock } from './unblock';
import { readValue } from './values';

async function blockByHand(
  deps: Dependencies,
  locked: LockedDomain,
  value: BlockValue,
  options: ManualOptions,
): Promise<BlockRow> {
  const [outcome] = await planManualBlocks(deps, locked, [value], options);
  switch (outcome?.result) {
    case 'added':
    case 'madePermanent':
      await saveManualBlocks(deps, locked, [outcome]);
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

async function requireBlock(
  { db }: Dependencies,
  domainId: string,
  id: string,
  transaction?: Transaction,
): Promise<BlockRow> {
  const block = await blocks(db).findOne({ where: { domainId, id }, raw: true, transaction });
  if (!block) throw new ApiError('not_found');
  return block;
}

function handleBlock(
  name: 'makeBlockPermanent' | 'retryBlock' | 'deleteBlock',
  change: (deps: Dependencies, locked: LockedDomain, block: BlockRow) => Promise<BlockRow>,
): Handler {
  return handle(name, (deps, { actor, domain, params: { id } }) =>
    changeBlocks(deps, { actor, domain }, async (locked) => {
      const block = await requireBlock(deps, domain.id, id, locked.transaction);
      return presentBlock(await change(deps, locked, block));
    }),
  );
}

export const blockHandlers = [
  handle('listBlocks', async ({ db }, { query: { cursor, limit, q, ...filters } }) => {
    const page = await pageByCreation({ cursor, limit }, 'DESC', ({ after, ...slice }) =>
      blocks(db).findAll({ where: { [Op.and]: [filters, after, q ? matching(db, q) : {}] }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(presentBlock) };
  }),

  handle('getBlock', async (deps, { domain, params }) => presentBlock(await requireBlock(deps, domain.id, params.id))),

  handle('createBlock', (deps, { actor, domain, body }) => {
    const value = readValue(body);
    return changeBlocks(deps, { actor, domain }, async (locked) =>
      presentBlock(await blockByHand(deps, locked, value, { adoptAuto: false, note: body.note })),
    );
  }),

  handle('updateBlock', (deps, { actor, domain, params: { id }, body }) =>
    changeBlocks(deps, { actor, domain }, async (locked) => {
      const { transaction } = locked;
      const block = await requireBlock(deps, domain.id, id, transaction);
      const note = body.note?.trim() || null;
      await blocks(deps.db).update({ note }, { where: { domainId: domain.id, id }, transaction });
      if (note !== block.note) await recordDone(deps, locked, 'block.noteChanged', [block]);
      return presentBlock({ ...block, note });
    }),
  ),

  handleBlock('makeBlockPermanent', async (deps, locked, block) => {
    if (block.source === 'manual') return block;
    return blockByHand(deps, locked, { kind: block.kind, value: block.value }, { adoptAuto: true });
  }),

  handleBlock('retryBlock', async (deps, locked, block) => {
    const { transaction } = locked;
    const again = { ...FRESH_TRIES, syncState: block.syncState === 'failed' ? 'pending' : block.syncState } as const;
    await blocks(deps.db).update(again, { where: { domainId: block.domainId, id: block.id }, transaction });
    const hasFailed = block.syncState === 'failed' || block.syncAttempts > 0;
    if (hasFailed) await recordDone(deps, locked, 'block.retried', [block]);
    return { ...block, ...again };
  }),

  handleBlock('deleteBlock', async (deps, locked, block) => {
    await unblock(deps, locked, [block]);
    return { ...block, ...LEAVING };
  }),

  handle('removeBlocks', (deps, { actor, domain, body }) =>
    changeBlocks(deps, { actor, domain }, async (locked) => {
      const chosen = await findLiveBlocks(deps, locked, { id: body.ids });
      await unblock(deps, locked, chosen);
      return { removing: chosen.length };
    }),
  ),
];
