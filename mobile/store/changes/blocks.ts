import {
  networkHolds,
  parseBlockValue,
  type Block,
  type RouteQuery,
  type Visitor,
  type VisitorDetail,
} from '@clickweir/contract';
import { patchItem, type Change, type Overlays } from './overlay';

function blockOf({ input: { body }, answer, id = '', createdAt = '' }: Change<'createBlock'>): Block {
  const unknownYet = {
    syncReason: null,
    platformRef: null,
    reason: null,
    visitorId: null,
    importId: null,
    expiresAt: null,
  };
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

function covers({ domainId, kind, value }: Block, visitor: Visitor): boolean {
  if (domainId !== visitor.domainId || 'fault' in parseBlockValue(kind, value)) return false;
  return kind === 'device' ? value === visitor.deviceFingerprint : networkHolds(value, visitor.ip);
}

function withBlocks(visitor: VisitorDetail, blocks: Block[]): VisitorDetail {
  return { ...visitor, blocks, blocked: blocks.some(({ syncState }) => syncState !== 'removing') };
}

const REMOVING = { syncState: 'removing', syncReason: null } as const;

export const blockOverlays: Overlays = {
  createBlock: {
    listBlocks: (list, change, { query }) =>
      belongsIn(blockOf(change), query) ? { ...list, items: including(list.items, blockOf(change)) } : list,
    getVisitor: (visitor, change) =>
      covers(blockOf(change), visitor) ? withBlocks(visitor, including(visitor.blocks, blockOf(change))) : visitor,
    listVisitors: (list, change) => ({
      ...list,
      items: list.items.map((visitor) => (covers(blockOf(change), visitor) ? { ...visitor, blocked: true } : visitor)),
    }),
  },
  deleteBlock: {
    listBlocks: (list, { input }) => patchItem(list, input.params.id, REMOVING),
    getVisitor: (visitor, { input }) =>
      withBlocks(visitor, patchItem({ items: visitor.blocks }, input.params.id, REMOVING).items),
  },
};
