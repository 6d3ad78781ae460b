import { useAppSelector } from '@/store/hooks';

export function useReducedMotion(): boolean {
  return useAppSelector(({ device }) => device.reducesMotion);
}
