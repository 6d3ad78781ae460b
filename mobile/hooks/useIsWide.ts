import { useWindowDimensions } from 'react-native';
import { breakpoint } from '@/constants/theme';

/** Whether the window has room for the side rail, grids and tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= breakpoint.wide;
}
