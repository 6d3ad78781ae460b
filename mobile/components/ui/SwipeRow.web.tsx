import type { ReactNode } from 'react';
import { gestureScript, useScript } from '@/components/late/scripts';
import type { GestureRowProps } from './GestureRow';

/** Until the code for gestures has arrived, the row takes taps only. */
export function SwipeRow(props: GestureRowProps): ReactNode {
  const gestures = useScript(gestureScript).exports;
  return gestures ? <gestures.GestureRow {...props} /> : props.children(props.onPress);
}
