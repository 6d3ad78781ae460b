import type { Dashboard } from '@clickweir/contract';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { AccountLine } from '@/components/reports/AccountLine';
import { fraudFacts } from '@/components/reports/fraud-facts';
import { Column } from '@/components/ui/Column';
import { FactRow } from '@/components/ui/FactRow';
import { Grid } from '@/components/ui/Grid';
import { joinFacts } from '@/components/ui/join-facts';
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
  const { totals, comparison, account, currency } = dashboard;
  const { t } = useTranslation();
  const format = useFormat();
  const words = metricWords(format, t, currency);
  const [explained, setExplained] = useState<ExplainedMetric>();
  const working = explained && words.working(explained, totals);

  function tileOf(name: MetricName): ComponentProps<typeof Tile> {
    return {
      label: t(`metrics.${name}`),
      value: words.value(name, totals),
      change: comparison ? words.change(name, comparison.current, comparison.earlier) : undefined,
    };
  }

  return (
    <Column gap="sm">
      <Grid>
        <Tile
          {...tileOf('savingsMicros')}
          caption={joinFacts(t('savings.estimate'), account && t(`ads.${account.platform}`))}
          icon="wallet"
          tone="good"
          onPress={() => router.push('/savings')}
        />
        <Tile
          {...tileOf('fraudRate')}
          caption={joinFacts(fraudFacts(totals, t), t('dashboard.allPlatforms'))}
          icon="triangle-alert"
          tone="bad"
          onPress={() => setExplained('fraudRate')}
        />
      </Grid>
      {account && <AccountLine {...account} />}
      {account && (
        <Grid minCell={size.tileSmall}>
          {PLATFORM_METRICS.map((name) => (
            <Tile key={name} {...tileOf(name)} onPress={() => setExplained(name)} />
          ))}
        </Grid>
      )}
      {comparison && (
        <Text variant="caption">
          {t('dashboard.compared', {
            current: format.span(comparison.current),
            earlier: format.span(comparison.earlier),
          })}
        </Text>
      )}
      {explained && (
        <Sheet visible title={t(`metrics.${explained}`)} onClose={() => setExplained(undefined)}>
          <Text color="secondary">{t(`metrics.explained.${explained}`)}</Text>
          <RowGroup>
            <FactRow label={t('dashboard.thisPeriod')} value={working ?? words.value(explained, totals)} />
            {Object.values(comparison ?? {}).map((days) => (
              <FactRow key={days.from} label={format.span(days)} value={words.value(explained, days)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Column>
  );
}
