import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useQuery } from '@/hooks/useQuery';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';
import { DOMAINS_READ, selectDomains } from '@/store/selectors';
import { RoleGate } from './RoleGate';
import { withNavigation, type ScreenLayoutProps } from './with-navigation';

const NEED_NO_DOMAIN = ['domains/index', 'domains/[id]', 'setup', 'account', 'change-password'];

function LoadingDomains(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(DOMAINS_READ.name, DOMAINS_READ.input);
  const signOut = useSignOut();
  return (
    <Screen title="Clickweir">
      <QueryView query={query}>{() => null}</QueryView>
      {query.error && <Button variant="plain" label={t('settings.signOut.action')} onPress={signOut} />}
    </Screen>
  );
}

/** Holds a screen back until the user's domains are known, and sends a user who has none to add one. */
function DomainGate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const count = useAppSelector((state) => selectDomains(state)?.length);
  if (count === undefined) return <LoadingDomains />;
  if (NEED_NO_DOMAIN.includes(route)) return children;
  return count > 0 ? <RoleGate screen={route}>{children}</RoleGate> : <Redirect href="/domains" />;
}

/** A navigator's `screenLayout`. The tabs gate their own screens: a navigator that mounts late loses its address. */
export function behindDomainGate(screen: ScreenLayoutProps): ReactElement {
  const { route, children } = screen;
  if (route.name === '(tabs)') return withNavigation(screen);
  return withNavigation({ ...screen, children: <DomainGate route={route.name}>{children}</DomainGate> });
}
