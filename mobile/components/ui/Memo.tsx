import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

interface MemoProps {
  by: readonly unknown[];
  draw: () => ReactNode;
}

/** Draws again only when one of the values in `by` changes. */
export const Memo = memo(
  function Memo({ draw }: MemoProps) {
    return draw();
  },
  (before, after) => shallowEqual(before.by, after.by),
);
