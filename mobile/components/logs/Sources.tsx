import type { Domain } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ProxiesRow } from './ProxiesRow';
import { ServerKeyRow } from './ServerKeyRow';
import { useOpenLogImport } from './useOpenLogImport';

/** The tracker and the server log, each with the time at which it was last heard from, and what a log needs. */
export function Sources({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const openImport = useOpenLogImport(domain.id);
  const health = useQuery('getDomainHealth', { params: { id: domain.id } }).data;
  const heard = (at: string | null, never = t('logs.sources.never')): string =>
    at ? t('logs.sources.heard', { time: dateTime(at) }) : never;
  const tracker = health && heard(health.lastVisitAt, domain.verified ? t('setup.verify.noRecentVisit') : undefined);
  return (
    <RowGroup title={t('logs.sources.title')}>
      <SettingsRow icon="code" label={t('logs.sources.tracker')} hint={tracker} />
      <SettingsRow icon="file-text" label={t('logs.sources.log')} hint={heard(domain.lastLogAt)} onPress={openImport} />
      <ProxiesRow domain={domain} />
      <ServerKeyRow domain={domain} />
    </RowGroup>
  );
}
