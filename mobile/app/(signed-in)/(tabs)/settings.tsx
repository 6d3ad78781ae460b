import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { AccountGroup } from '@/components/settings/AccountGroup';
import { AlertsGroup } from '@/components/settings/AlertsGroup';
import { LanguageGroup } from '@/components/settings/LanguageGroup';
import { LeaveGroup } from '@/components/settings/LeaveGroup';
import { ManageGroup } from '@/components/settings/ManageGroup';
import { ProtectionGroup } from '@/components/settings/ProtectionGroup';
import { SideBySide } from '@/components/ui/SideBySide';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  return (
    <Screen fill title={t('tabs.settings')} domainSwitcher bell>
      <SideBySide
        left={
          <>
            <ProtectionGroup key={domain.id} domain={domain} />
            <ManageGroup />
          </>
        }
        right={
          <>
            <AlertsGroup />
            <LanguageGroup />
            <AccountGroup />
            <AboutGroup />
            <LeaveGroup />
          </>
        }
      />
      <Text variant="caption" color="faint" align="center">
        {t('settings.about.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
