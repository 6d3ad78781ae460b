import type { Block, RouteName, RouteQuery, Visitor, VisitorListItem } from '@clickweir/contract';
import { covers, parseBlockValue } from '@clickweir/contract/light';
import type { Change, Overlays, OverlaysOf } from './overlay';

type BriefBlock = VisitorListItem['blocks'][number];

const noteOf = ({ note }: { note?: string | null }): Pick<Block, 'note'> => ({ note: note?.trim() || null });

function blockOf({ input: { body }, answer, id = '', createdAt = '' }: Change<'createBlock'>): Block {
  const unknownYet = {
    syncReason: null,
    platformRef: null,
    reason: null,
    visitorId: null,
    importId: null,
    expiresAt: null,
  };
  return answer ?? { ...body, ...unknownYet, ...noteOf(body), id, createdAt, source: 'manual', syncState: 'pending' };
}

function belongsIn(block: Block, { domainId, kind, source, syncState, q = '' }: RouteQuery<'listBlocks'>): boolean {
  return (
    block.domainId === domainId &&
    block.kind === (kind ?? block.kind) &&
    block.source === (source ?? block.source) &&
    block.syncState === (syncState ?? block.syncState) &&
    (block.value.startsWith(q) || !!block.note?.toLowerCase().includes(q.toLowerCase()))
  );
}

/** A block that is being removed gives way to a new one of the same value. Any other stays as it is. */
function including<Shown extends BriefBlock>(blocks: Shown[], added: Shown): Shown[] {
  const isThere = blocks.some(({ value, syncState }) => value === added.value && syncState !== 'removing');
  return isThere ? blocks : [added, ...blocks.filter(({ value }) => value !== added.value)];
}

function appliesTo({ domainId, kind, value }: Block, visitor: Visitor): boolean {
  if (domainId !== visitor.domainId || 'fault' in parseBlockValue(kind, value)) return false;
  return covers(value, visitor.ip) || covers(value, visitor.deviceFingerprint);
}

function withBlocks<Shown extends VisitorListItem>(visitor: Shown, blocks: Shown['blocks']): Shown {
  return { ...visitor, blocks, blocked: blocks.some(({ syncState }) => syncState !== 'removing') };
}

function withAdded<Shown extends VisitorListItem>(visitor: Shown, added: Block): Shown {
  return appliesTo(added, visitor) ? withBlocks(visitor, including(visitor.blocks, added)) : visitor;
}

/** How every answer looks once a change has started these blocks' way out. */
function removing<Name extends RouteName>(idsOf: (change: Change<Name>) => string[]): OverlaysOf<Name> {
  const mark = <Shown extends BriefBlock>(block: Shown, change: Change<Name>): Shown =>
    idsOf(change).includes(block.id) ? { ...block, syncState: 'removing', syncReason: null } : block;
  const markIn = <Shown extends VisitorListItem>(visitor: Shown, change: Change<Name>): Shown =>
    withBlocks(
      visitor,
      visitor.blocks.map((block) => mark(block, change)),
    );
  return {
    getBlock: mark,
    listBlocks: (list, change) => ({ ...list, items: list.items.map((block) => mark(block, change)) }),
    checkAddress: (check, change) => ({ ...check, blocks: check.blocks.map((block) => mark(block, change)) }),
    getVisitor: markIn,
    listVisitors: (list, change, { query }) => ({
      ...list,
      items: list.items
        .map((visitor) => markIn(visitor, change))
        .filter(({ blocked }) => blocked || query.filter !== 'blocked'),
    }),
  };
}

const withNote = (block: Block, { input }: Change<'updateBlock'>): Block =>
  block.id === input.params.id ? { ...block, ...noteOf(input.body) } : block;

export const blockOverlays: Overlays = {
  createBlock: {
    listBlocks: (list, change, { query }) =>
      belongsIn(blockOf(change), query) ? { ...list, items: including(list.items, blockOf(change)) } : list,
    getVisitor: (visitor, change) => withAdded(visitor, blockOf(change)),
    listVisitors: (list, change) => ({
      ...list,
      items: list.items.map((visitor) => withAdded(visitor, blockOf(change))),
    }),
  },
  updateBlock: {
    getBlock: withNote,
    listBlocks: (list, change) => ({ ...list, items: list.items.map((block) => withNote(block, change)) }),
    checkAddress: (check, change) => ({ ...check, blocks: check.blocks.map((block) => withNote(block, change)) }),
  },
  deleteBlock: removing<'deleteBlock'>(({ input }) => [input.params.id]),
  removeBlocks: removing<'removeBlocks'>(({ input }) => input.body.ids),
};
