import type { Block } from '@clickweir/contract';
import xor from 'lodash/xor';
import { useState } from 'react';

export interface BlockSelection {
  isOn: boolean;
  selectable: Block[];
  /** Only blocks that the list still shows, so that a search or another domain never hides a chosen one. */
  chosen: Block[];
  set: (blocks: Block[]) => void;
  toggle: (block: Block) => void;
  end: () => void;
}

export function useBlockSelection(listed: Block[]): BlockSelection {
  const [ids, setIds] = useState<string[]>();
  const chosenIds = new Set(ids);
  const selectable = listed.filter(({ syncState }) => syncState !== 'removing');
  return {
    isOn: ids !== undefined,
    selectable,
    chosen: selectable.filter(({ id }) => chosenIds.has(id)),
    set: (blocks) => setIds(blocks.map(({ id }) => id)),
    toggle: ({ id }) => setIds((before) => xor(before, [id])),
    end: () => setIds(undefined),
  };
}
