import { useState, type ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useDispatch } from 'react-redux';
import { palette } from '@/constants/colors';
import { useAppSelector } from '@/store/hooks';
import { screenPulled } from '@/store/reads/slice';

/** The platform's pull to refresh, for all that the screen reads. On Android the scroll view becomes its child. */
export function PullToRefresh(props: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const dispatch = useDispatch();
  const isAwaited = useAppSelector(({ reads }) => Object.values(reads).some(({ awaited }) => awaited === 'refresh'));
  const [wasPulled, setWasPulled] = useState(false);
  if (wasPulled && !isAwaited) setWasPulled(false);

  function refresh(): void {
    dispatch(screenPulled());
    setWasPulled(true);
  }

  return (
    <RefreshControl
      refreshing={wasPulled}
      onRefresh={refresh}
      tintColor={palette.link}
      colors={[palette.link]}
      progressBackgroundColor={palette.card}
      {...props}
    />
  );
}
