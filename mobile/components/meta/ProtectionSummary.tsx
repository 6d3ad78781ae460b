import type { MetaProtection } from '@clickweir/contract';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { RowGroup } from '@/components/ui/RowGroup';
import { Heading } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { META_AUDIENCE_DAYS } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { PixelRow } from './PixelRow';
import { protectionLook } from './protection-look';
import { ProtectionNotices } from './ProtectionNotices';
import { ProtectionSwitch } from './ProtectionSwitch';

/** All that stands above the list of ad sets. */
export function ProtectionSummary({ protection }: { protection: MetaProtection }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = sum(Object.values(protection.adSets));
  const { icon, tone } = protectionLook(protection, t);
  return (
    <>
      <RowGroup footer={t('meta.protection.explanation')}>
        <ProtectionSwitch protection={protection} />
        <PixelRow protection={protection} />
      </RowGroup>
      {protection.enabled && total > 0 && (
        <Grid>
          <Tile
            icon={icon}
            tone={tone}
            label={t('meta.adSets.protected')}
            value={format.number(protection.adSets.protected)}
            caption={t('meta.adSets.ofTotal', { count: total })}
          />
          <Tile
            icon="user-x"
            tone="bad"
            label={t('tabs.visitors')}
            value={format.number(protection.visitorsSent)}
            caption={t('meta.protection.sentWithin', { days: META_AUDIENCE_DAYS })}
          />
        </Grid>
      )}
      <ProtectionNotices protection={protection} />
      {total > 0 && <Heading title={t('meta.adSets.title')} />}
    </>
  );
}
