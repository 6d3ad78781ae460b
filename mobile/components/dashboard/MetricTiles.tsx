import type { Dashboard } from '@clickweir/contract';
import { countDays } from '@clickweir/contract/light';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { FactRow } from '@/components/ui/FactRow';
import { Grid } from '@/components/ui/Grid';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { metricWords, PLATFORM_METRICS, type MetricName } from './metrics';

type ExplainedMetric = Exclude<MetricName, 'savingsMicros'>;

/** Savings and fraud rate, then the ad account's figures. A tap on a tile explains it. */
export function MetricTiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { totals, previous, period, account, currency } = dashboard;
  const { t } = useTranslation();
  const words = metricWords(useFormat(), t, currency);
  const [explained, setExplained] = useState<ExplainedMetric>();
  const working = explained && words.working(explained, totals);

  function tileOf(name: MetricName): ComponentProps<typeof Tile> {
    return {
      label: t(`metrics.${name}`),
      value: words.value(name, totals),
      change: words.change(name, totals, previous),
    };
  }

  function largeTileOf(name: MetricName): ComponentProps<typeof Tile> {
    const tile = tileOf(name);
    return { ...tile, caption: tile.change && t('dashboard.versusPrevious', { count: countDays(period) }) };
  }

  return (
    <Column gap="sm">
      <Grid>
        <Tile {...largeTileOf('savingsMicros')} icon="wallet" tone="good" onPress={() => router.push('/savings')} />
        <Tile
          {...largeTileOf('fraudRate')}
          icon="triangle-alert"
          tone="bad"
          onPress={() => setExplained('fraudRate')}
        />
      </Grid>
      {account && (
        <Grid minCell={size.tileSmall}>
          {PLATFORM_METRICS.map((name) => (
            <Tile key={name} {...tileOf(name)} onPress={() => setExplained(name)} />
          ))}
        </Grid>
      )}
      {explained && (
        <Sheet visible title={t(`metrics.${explained}`)} onClose={() => setExplained(undefined)}>
          <Text color="secondary">{t(`metrics.explained.${explained}`)}</Text>
          <RowGroup>
            <FactRow label={t('dashboard.thisPeriod')} value={working ?? words.value(explained, totals)} />
            <FactRow label={t('dashboard.previousPeriod')} value={words.value(explained, previous)} />
          </RowGroup>
        </Sheet>
      )}
    </Column>
  );
}
