import type { BreakdownRow } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterOfRow, openLedger } from '@/components/ledger/address';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { largest, RankedBar } from '@/components/reports/RankedBar';
import { useRowNames } from '@/components/reports/useRowNames';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** Fraud rates are mostly low, so this one already fills a bar, unless a row has more. */
const FULL_BAR_RATE = 50;

interface TopFiveProps {
  list: 'keyword' | 'country' | 'device';
  rows: Omit<BreakdownRow, 'visits'>[];
}

/** Where most fake clicks come from. A keyword opens the whole list, and a country or a device its clicks. */
export function TopFive({ list, rows }: TopFiveProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useRowNames(list);
  const max = Math.max(FULL_BAR_RATE, largest(rows, 'fraudRate'));
  const open = (): void => router.push(list === 'keyword' ? '/keywords' : '/countries');
  const openRow = (value: string): void => (list === 'keyword' ? open() : openLedger(filterOfRow(list, value)));
  return (
    <Card
      fill
      title={t(`dashboard.top.${list}`)}
      action={{ label: t('ui.viewAll'), onPress: open }}
      style={styles.card}
    >
      <View>
        {rows.length === 0 && <Text variant="small">{t('dashboard.noFakeClicks')}</Text>}
        {rows.map(({ value, ...row }) => (
          <Touchable key={value} role="link" onPress={() => openRow(value)} style={styles.row}>
            <RankedBar
              {...nameOf(value)}
              detail={fraudFacts(row, t)}
              figure={format.rate(row.fraudRate)}
              value={row.fraudRate ?? 0}
              max={max}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { justifyContent: 'center', paddingVertical: space.xs },
});
