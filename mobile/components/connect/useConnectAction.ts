import { router } from 'expo-router';
import type { Action } from '@/components/ui/Button';
import { useMay } from '@/hooks/useMay';

/** A notice's way to the ad accounts, for those who may connect one. */
export function useConnectAction(label: string): Action | undefined {
  return useMay('startGoogleConnection') ? { label, onPress: () => router.push('/connect') } : undefined;
}
