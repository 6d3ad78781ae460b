import type { Domain } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { serverUrl } from '@/services/server-url';
import { OpenSiteButton } from './OpenSiteButton';
import { useTrackerStatus } from './useTrackerStatus';

const CAUSES = ['removed', 'held', 'policy', 'elsewhere'] as const;

/** Shows only while the tracker is quiet: the last visit, the likely causes, and a way to check again. */
export function QuietTracker({ domain }: { domain: Domain }): ReactNode {
  const { hostname } = domain;
  const { t } = useTranslation();
  const format = useFormat();
  const { data, asOf, refresh, isRefreshing } = useTrackerStatus(domain);
  if (!data?.isQuiet) return null;
  return (
    <Card>
      <Notice tone="bad" title={t('setup.quiet.title')} message={data.lastVisit} />
      <Text variant="strong">{t('setup.quiet.causes')}</Text>
      {CAUSES.map((cause) => (
        <Text key={cause} color="secondary">
          {t(`setup.quiet.cause.${cause}`, { hostname, origin: serverUrl() })}
        </Text>
      ))}
      <OpenSiteButton hostname={hostname} />
      <Button compact icon="refresh-cw" label={t('setup.quiet.checkAgain')} loading={isRefreshing} onPress={refresh} />
      <Text variant="small">{t('setup.quiet.checked', { time: format.time(asOf) })}</Text>
    </Card>
  );
}
