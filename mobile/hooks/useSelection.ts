import xor from 'lodash/xor';
import { useState } from 'react';
import { keyOfRow, type Row } from '@/store/reads/pages';

export interface Selection<Item> {
  isOn: boolean;
  selectable: Item[];
  /** Only rows that the list still shows, so that a search or another domain never hides a chosen one. */
  chosen: Item[];
  set: (items: Item[]) => void;
  toggle: (item: Item) => void;
  end: () => void;
}

export function useSelection<Item extends Row>(selectable: Item[]): Selection<Item> {
  const [keys, setKeys] = useState<string[]>();
  const chosenKeys = new Set(keys);
  return {
    isOn: keys !== undefined,
    selectable,
    chosen: selectable.filter((item) => chosenKeys.has(keyOfRow(item))),
    set: (items) => setKeys(items.map(keyOfRow)),
    toggle: (item) => setKeys((before) => xor(before, [keyOfRow(item)])),
    end: () => setKeys(undefined),
  };
}
