import type { Figures } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { Tile } from '@/components/ui/Tile';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** Ad clicks, the fake ones and their share. Dashes keep the place while the figures load. */
export function FraudTiles({ adClicks, fakeClicks, fraudRate }: Partial<Figures>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Grid minCell={size.tileSmall}>
      <Tile label={t('metrics.adClicks')} value={format.number(adClicks)} />
      <Tile label={t('metrics.fakeClicks')} value={format.number(fakeClicks)} />
      <Tile label={t('metrics.fraudRate')} value={format.rate(fraudRate)} />
    </Grid>
  );
}
