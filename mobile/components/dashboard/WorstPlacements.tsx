import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PlacementRow } from '@/components/placements/PlacementRow';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { size } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

const open = (): void => router.push('/placements');

/** Suspects, and then the placements with the most fake clicks. A domain with neither shows nothing. */
export function WorstPlacements(): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery('listPlacements', { query: { ...useReportScope(), limit: 3 } });
  const worst = data?.items.filter(({ suspect, fakeClicks }) => suspect || fakeClicks > 0);
  if (!data || !worst?.length) return null;
  return (
    <Section title={t('placements.worst')} action={{ label: t('ui.viewAll'), onPress: open }}>
      <Grid minCell={size.card}>
        {worst.map((placement) => (
          <PlacementRow key={placement.value} placement={placement} currency={data.currency} onPress={open} />
        ))}
      </Grid>
    </Section>
  );
}
