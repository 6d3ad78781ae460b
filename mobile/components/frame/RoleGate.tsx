import type { RouteName } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { May } from '@/components/team/May';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

/** The screens that are nothing but a form, each with the route that it sends. */
const FORMS: Partial<Record<string, RouteName>> = {
  'blocked/add': 'createBlock',
  'blocked/import': 'importBlocks',
  'connect/accounts': 'chooseAdAccount',
  'server-log': 'importLog',
};

function NotAllowed(): ReactNode {
  const { t } = useTranslation();
  const { hostname, role, ownerEmail: owner } = useActiveDomain();
  return (
    <Screen back title={hostname} subtitle={t(`roles.${role}`)}>
      <EmptyState icon="lock" tone="neutral" title={t('access.refused.title')} message={t('access.ask', { owner })} />
    </Screen>
  );
}

/** Shows a message in place of a form that the user's role could not send. Only a link leads there. */
export function RoleGate({ screen, children }: { screen: string; children: ReactNode }): ReactNode {
  const route = FORMS[screen];
  return route ? (
    <May route={route} otherwise={<NotAllowed />}>
      {children}
    </May>
  ) : (
    children
  );
}
