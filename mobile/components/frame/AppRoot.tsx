import { ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import type { AppStore } from '@/store';
import { GestureRoot } from './GestureRoot';
import { LanguageProvider } from './LanguageProvider';
import { navigationTheme } from './navigation';
import { RootStack } from './RootStack';
import { SystemBars } from './SystemBars';

/** The whole app around a store. The router supplies the safe areas. */
export function AppRoot({ store }: { store: AppStore }): ReactNode {
  useEffect(() => store.start(), [store]);
  return (
    <Provider store={store}>
      <GestureRoot>
        <ThemeProvider value={navigationTheme}>
          <SystemBars />
          <LanguageProvider>
            <OverlayProvider>
              <RootStack />
            </OverlayProvider>
          </LanguageProvider>
        </ThemeProvider>
      </GestureRoot>
    </Provider>
  );
}
