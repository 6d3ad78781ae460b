import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { palette } from '@/constants/colors';

/** The platform's pull to refresh, in the app's colours. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
  return (
    <RefreshControl
      tintColor={palette.link}
      colors={[palette.link]}
      progressBackgroundColor={palette.card}
      {...props}
    />
  );
}
