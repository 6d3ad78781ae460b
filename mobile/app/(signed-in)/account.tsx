import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { AccountGroup } from '@/components/settings/AccountGroup';
import { LanguageGroup } from '@/components/settings/LanguageGroup';
import { LeaveGroup } from '@/components/settings/LeaveGroup';
import { useTranslation } from '@/hooks/useTranslation';

/** The settings of a user who has no domain yet, and so no tabs. */
export default function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('tabs.settings')} back="/domains">
      <AccountGroup />
      <LanguageGroup />
      <LeaveGroup />
    </Screen>
  );
}
