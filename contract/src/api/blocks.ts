import { Type, type Static } from 'typebox';
import { closed, Count, Id, IdParams, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { AllowlistEntry } from './allowlist';
import { AddedAddresses, Addresses, BlockKind, TypedValue } from './block-values';
import { SyncReason } from './connections';

export const BlockSource = Type.Enum(['auto', 'manual']);
export type BlockSource = Static<typeof BlockSource>;

export const SYNC_STATES = ['pending', 'synced', 'failed', 'removing'] as const;
export const SyncState = Type.Enum(SYNC_STATES);
export type SyncState = Static<typeof SyncState>;

export const MAX_MANUAL_BLOCKS = 5000;
export const MAX_BLOCKS_REMOVED = 1000;
export const MAX_BLOCK_NOTE = 200;
export const MAX_IMPORT_BYTES = 1024 * 1024;

const Note = Type.String({ maxLength: MAX_BLOCK_NOTE, description: 'Why it is blocked. A blank note is none' });

export const Block = Type.Object({
  id: Id,
  domainId: Id,
  kind: BlockKind,
  value: Type.String(),
  source: BlockSource,
  syncState: SyncState,
  syncReason: Nullable(SyncReason),
  platformRef: Nullable(Type.String()),
  reason: Nullable(Type.String({ description: "An auto block's weightiest reason code" })),
  note: Nullable(Type.String()),
  visitorId: Nullable(Id),
  importId: Nullable(Id),
  expiresAt: Nullable(Timestamp),
  createdAt: Timestamp,
});
export type Block = Static<typeof Block>;

export const blockFieldErrors = [
  'invalid_ip',
  'invalid_range',
  'invalid_device',
  'range_too_wide',
  'private_address',
] as const;
export type BlockValueFault = (typeof blockFieldErrors)[number];

export const IMPORT_SKIP_CODES = [
  'invalid_ip',
  'invalid_range',
  'range_too_wide',
  'private_address',
  'duplicate',
  'allowlisted',
  'too_many_blocks',
  'commented_out',
  'allow_rule',
  'in_note',
] as const;
export type ImportSkipCode = (typeof IMPORT_SKIP_CODES)[number];

export const ImportResult = Type.Object({
  importId: Nullable(Id),
  added: Type.Integer({ description: 'New blocks, and auto blocks made permanent' }),
  madePermanent: Count,
  waiting: Type.Integer({ description: "How many of those get no slot on Google's list for now" }),
  values: Type.Array(Type.String(), { description: 'What was added, in canonical form' }),
  skipped: Type.Array(Type.Object({ line: Count, code: Type.Enum(IMPORT_SKIP_CODES), text: Type.String() })),
});
export type ImportResult = Static<typeof ImportResult>;

export const blockProblems = {
  /** Carries `block`: the one that is equal to the value, or whose range holds it. */
  duplicate_block: 409,
  /** Carries `allowlistEntry`. */
  allowlisted: 409,
  too_many_blocks: 409,
  allowlist_full: 409,
  /** Carries `split`. Repeat the call with `split: true` to accept it. */
  costly_split: 409,
  /** The rest of a blocked range would take the domain past its limit of manual blocks. */
  no_room_to_split: 409,
  /** Carries `columns`. Repeat the import with one of their numbers as `column`, or with `columns`. */
  ambiguous_columns: 422,
  no_addresses: 422,
} as const;

export const blockProblemDetails = {
  block: Type.Optional(Block),
  allowlistEntry: Type.Optional(AllowlistEntry),
  split: Type.Optional(
    Type.Object({
      range: Type.String({ description: 'The blocked range that holds the value to allow' }),
      blocks: Type.Integer({ description: 'How many blocks it takes to keep the rest of it blocked' }),
      waiting: Type.Integer({ description: 'How many of those would get no slot' }),
    }),
  ),
  columns: Type.Optional(Type.Array(Type.Object({ number: Count, name: Type.String() }))),
};

const Removal = Type.Object({ removing: Type.Integer({ description: 'How many blocks began their way out' }) });

const ofBlock = { access: 'user', domainFrom: 'block', params: IdParams } as const;

export const blockRoutes = {
  listBlocks: route({
    method: 'get',
    path: '/blocks',
    summary: 'Blocks, newest first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      kind: Type.Optional(BlockKind),
      source: Type.Optional(BlockSource),
      syncState: Type.Optional(SyncState),
      q: Type.Optional(
        Type.String({ maxLength: 100, description: 'The start of a value, an address or range, or part of a note' }),
      ),
      ...paging,
    }),
    response: Page(Block),
  }),
  getBlock: route({
    ...ofBlock,
    method: 'get',
    path: '/blocks/:id',
    summary: 'One block',
    needs: 'viewer',
    response: Block,
  }),
  createBlock: route({
    method: 'post',
    path: '/blocks',
    summary: 'Block an address, a range or a device',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, kind: BlockKind, value: TypedValue, note: Type.Optional(Note) }, closed),
    status: 201,
    response: Block,
  }),
  blockAddresses: route({
    method: 'post',
    path: '/blocks/add',
    summary: 'Block several addresses at once. Their auto blocks become permanent',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ ...Addresses.properties, note: Type.Optional(Note) }, closed),
    response: Type.Object({ ...AddedAddresses.properties, waiting: ImportResult.properties.waiting }),
  }),
  updateBlock: route({
    ...ofBlock,
    method: 'patch',
    path: '/blocks/:id',
    summary: "Write, change or remove a block's note",
    needs: 'manager',
    body: Type.Object({ note: Nullable(Note) }, closed),
    response: Block,
  }),
  makeBlockPermanent: route({
    ...ofBlock,
    method: 'post',
    path: '/blocks/:id/permanent',
    summary: 'Turn an auto block into a manual one, which neither ends nor rotates out',
    needs: 'manager',
    response: Block,
  }),
  retryBlock: route({
    ...ofBlock,
    method: 'post',
    path: '/blocks/:id/retry',
    summary: 'Try a failed block again',
    needs: 'manager',
    response: Block,
  }),
  deleteBlock: route({
    ...ofBlock,
    method: 'delete',
    path: '/blocks/:id',
    summary: 'Unblock. The block is `removing` until the platform confirms, and then gone',
    needs: 'manager',
    status: 202,
    response: Block,
  }),
  removeBlocks: route({
    method: 'post',
    path: '/blocks/remove',
    summary: 'Unblock several at once. Those that are gone already are passed over',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, ids: Type.Array(Id, { minItems: 1, maxItems: MAX_BLOCKS_REMOVED }) }, closed),
    status: 202,
    response: Removal,
  }),
  importBlocks: route({
    method: 'post',
    path: '/blocks/import',
    summary: 'Block every address and range in a list or table of up to 1 MB',
    access: 'user',
    needs: 'manager',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      dryRun: Type.Optional(Type.Boolean({ description: 'Give the same report, and save nothing' })),
      column: Type.Optional(Type.Integer({ minimum: 1, maximum: 1000 })),
      columns: Type.Optional(
        Type.Enum(['all', 'range'], { description: 'Take every column, or two as the first and last of a range' }),
      ),
    }),
    heavy: true,
    consumes: 'text/csv',
    body: Type.String(),
    response: ImportResult,
  }),
  undoImport: route({
    method: 'post',
    path: '/blocks/import/undo',
    summary: 'Remove the blocks that an import added, and let those that it made permanent end by themselves again',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, importId: Id }, closed),
    status: 202,
    response: Removal,
  }),
};
