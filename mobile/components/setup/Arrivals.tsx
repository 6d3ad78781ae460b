import type { Installation } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { SuffixRow } from '@/components/connect/SuffixRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

type Status = Pick<SettingsRowProps, 'icon' | 'tone' | 'value' | 'hint'>;

/** Ticks off a visit, an ad click with its keyword and a conversion, as each reaches the server. */
export function Arrivals({ installation: { visit, adClick, conversion } }: { installation: Installation }): ReactNode {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const arrived = (hint: string): Status => ({ icon: 'check', tone: 'good', value: t('install.arrived.yes'), hint });
  const awaited = (hint: string): Status => ({ icon: 'clock', tone: 'neutral', value: t('install.arrived.no'), hint });
  const statusOf = (latest: { at: string } | null, advice: string): Status =>
    latest ? arrived(t('install.arrived.last', { time: dateTime(latest.at) })) : awaited(advice);

  function statusOfClick(): Status {
    if (!adClick) return awaited(t('install.arrived.adClickHint'));
    const { keyword, platform } = adClick;
    const time = dateTime(adClick.at);
    if (keyword) return arrived(t('install.arrived.keyword', { keyword, time }));
    const hint = t(`install.arrived.${platform === 'google' ? 'noKeywordHint' : 'notGoogleHint'}`, { time });
    return { icon: 'triangle-alert', tone: 'waiting', value: t('install.arrived.noKeyword'), hint };
  }

  return (
    <RowGroup title={t('install.arrived.title')}>
      <SettingsRow label={t('install.arrived.visit')} {...statusOf(visit, t('install.arrived.visitHint'))} />
      <SettingsRow label={t('install.arrived.adClick')} {...statusOfClick()} />
      {!adClick?.keyword && <SuffixRow hint={t('connect.suffix.missing')} />}
      <SettingsRow
        label={t('install.arrived.conversion')}
        {...statusOf(conversion, t('install.arrived.conversionHint'))}
      />
    </RowGroup>
  );
}
