import { useSyncExternalStore } from 'react';
import { lateScript, type LateScript, type ScriptState } from '@/services/late-script';

export type Rest = typeof import('./rest');

export const restScript = lateScript(() => import('./rest'));
export const gestureScript = lateScript(() => import('@/components/ui/GestureRow'));

export function useScript<Exports>({ subscribe, getState }: LateScript<Exports>): ScriptState<Exports> {
  return useSyncExternalStore(subscribe, getState);
}
