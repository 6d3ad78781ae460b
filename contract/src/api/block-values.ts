// What blocks and the allowlist have in common.
import { Type, type Static } from 'typebox';
import { closed, Count, Id } from '../common';

export const BLOCK_KINDS = ['ip', 'range', 'device'] as const;
export const BlockKind = Type.Enum(BLOCK_KINDS);
export type BlockKind = Static<typeof BlockKind>;

export const MAX_ADDRESSES_ADDED = 200;

export const TypedValue = Type.String({ minLength: 1, maxLength: 100 });

export const Addresses = Type.Object(
  { domainId: Id, addresses: Type.Array(TypedValue, { minItems: 1, maxItems: MAX_ADDRESSES_ADDED }) },
  closed,
);

/** What became of several addresses. One that was there already is neither added nor refused. */
export const AddedAddresses = Type.Object({
  added: Count,
  refused: Type.Array(
    Type.Object({
      address: Type.String(),
      code: Type.Enum([
        'not_public',
        'allowlisted',
        'too_many_blocks',
        'allowlist_full',
        'costly_split',
        'no_room_to_split',
      ]),
    }),
  ),
});
export type AddedAddresses = Static<typeof AddedAddresses>;
