import type { Block, RouteQuery } from '@clickweir/contract';
import { patchItem, type Change, type Overlays } from './overlay';

function blockOf({ input: { body }, answer, id = '', createdAt = '' }: Change<'createBlock'>): Block {
  const unknownYet = { syncReason: null, platformRef: null, reason: null, visitorId: null, expiresAt: null };
  return answer ?? { ...body, ...unknownYet, id, createdAt, source: 'manual', syncState: 'pending' };
}

function belongsIn(block: Block, { domainId, kind, source, syncState, q = '' }: RouteQuery<'listBlocks'>): boolean {
  return (
    block.domainId === domainId &&
    block.kind === (kind ?? block.kind) &&
    block.source === (source ?? block.source) &&
    block.syncState === (syncState ?? block.syncState) &&
    block.value.startsWith(q)
  );
}

/** A block that is being removed gives way to a new one of the same value. Any other stays as it is. */
function including(blocks: Block[], added: Block): Block[] {
  const isThere = blocks.some(({ value, syncState }) => value === added.value && syncState !== 'removing');
  return isThere ? blocks : [added, ...blocks.filter(({ value }) => value !== added.value)];
}

export const blockOverlays: Overlays = {
  createBlock: {
    listBlocks: (list, change, { query }) =>
      belongsIn(blockOf(change), query) ? { ...list, items: including(list.items, blockOf(change)) } : list,
  },
  deleteBlock: {
    listBlocks: (list, { input }) => patchItem(list, input.params.id, { syncState: 'removing', syncReason: null }),
  },
};
