import type { ReactElement } from 'react';
import { ScreenNavigation, type Focusable } from '@/hooks/useWhileFocused';

export interface ScreenLayoutProps {
  route: { name: string };
  navigation: Focusable;
  children: ReactElement;
}

/** A `screenLayout` that every navigator needs: it lets the screen's reads know when it is in front. */
export function withNavigation({ navigation, children }: ScreenLayoutProps): ReactElement {
  return <ScreenNavigation value={navigation}>{children}</ScreenNavigation>;
}
