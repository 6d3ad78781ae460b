import { ThemeProvider } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import type { AppStore } from '@/store';
import { navigationTheme } from './navigation';
import { RootStack } from './RootStack';
import { SystemBars } from './SystemBars';

// A browser needs no root for gestures, and starts sooner without loading their libraries.
const GestureRoot = Platform.OS === 'web' ? Fragment : GestureHandlerRootView;

/** The whole app around a store. The router supplies the safe areas. */
export function AppRoot({ store }: { store: AppStore }): ReactNode {
  useEffect(() => store.start(), [store]);
  return (
    <Provider store={store}>
      <GestureRoot>
        <ThemeProvider value={navigationTheme}>
          <SystemBars />
          <OverlayProvider>
            <RootStack />
          </OverlayProvider>
        </ThemeProvider>
      </GestureRoot>
    </Provider>
  );
}
