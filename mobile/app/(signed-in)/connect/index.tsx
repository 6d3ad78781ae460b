import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GoogleCard } from '@/components/connect/GoogleCard';
import { LateFigures } from '@/components/connect/LateFigures';
import { Screen } from '@/components/layout/Screen';
import { MetaCard } from '@/components/meta/MetaCard';
import { Column } from '@/components/ui/Column';
import { SideBySide } from '@/components/ui/SideBySide';
import { space } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

export default function ConnectAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  return (
    <Screen fill title={t('connect.title')} back="/settings" domainSwitcher>
      <LateFigures domainId={domainId} />
      <Column key={domainId} gap="xxl" style={styles.cards}>
        <SideBySide left={<GoogleCard domainId={domainId} />} right={<MetaCard domainId={domainId} />} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingTop: space.sm },
});
