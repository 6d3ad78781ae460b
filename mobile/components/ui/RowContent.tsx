import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from './Column';
import { Inline } from './Inline';

/** Below this many points, counted at the user's text size, a row has no room for a third column. */
const CRAMPED_WIDTH = 340;

interface RowContentProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The trailing part is small, and stays at the side even when the row is cramped. */
  pinned?: boolean;
  children: ReactNode;
}

/** The three columns of a row. On a small screen or with large text, the last moves below the second. */
export function RowContent({ leading, trailing, pinned, children }: RowContentProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const stacked = !pinned && width / fontScale < CRAMPED_WIDTH;
  return (
    <Inline gap="md">
      {leading}
      <Column gap="hair" grow>
        {children}
        {stacked && !!trailing && <Inline wrap>{trailing}</Inline>}
      </Column>
      {!stacked && trailing}
    </Inline>
  );
}
