import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';

const LINKS = [
  { screen: 'savings', href: '/savings', icon: 'wallet', tone: 'good' },
  { screen: 'ledger', href: '/ledger', icon: 'list-checks', tone: 'accent' },
  { screen: 'refundPack', href: '/refund-pack', icon: 'receipt-text', tone: 'waiting' },
  { screen: 'clientReport', href: '/client-report', icon: 'file-text', tone: 'manual' },
  { screen: 'exports', href: '/exports', icon: 'download', tone: 'info' },
] as const;

/** The ways to the screens that prove the figures. */
export function EvidenceLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {LINKS.map(({ screen, href, ...look }) => (
        <SettingsRow
          key={screen}
          {...look}
          label={t(`${screen}.title`)}
          hint={t(`${screen}.hint`)}
          onPress={() => router.push(href)}
        />
      ))}
    </RowGroup>
  );
}
