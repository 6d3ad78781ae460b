import { use, type ReactNode } from 'react';
import type { GestureRowProps } from './GestureRow';
import { GesturesContext } from './gestures-context';

/** Until the code for gestures has arrived, the row takes taps only. */
export function SwipeRow(props: GestureRowProps): ReactNode {
  const gestures = use(GesturesContext);
  return gestures ? <gestures.GestureRow {...props} /> : props.children(props.onPress);
}
