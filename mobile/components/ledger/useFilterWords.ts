import type { ClickPlatform } from '@clickweir/contract';
import { wallClock } from '@clickweir/contract/light';
import { reasonTitle } from '@clickweir/contract/reasons';
import { useRowNames } from '@/components/reports/useRowNames';
import { OTHER_VALUES } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { LedgerFilter } from './address';

/** The verdict and the search have controls of their own. */
export type ChipFilter = Exclude<keyof LedgerFilter, 'verdict' | 'q'>;

const isDate = (text: string): boolean => !Number.isNaN(Date.parse(text));

/** For each filter, how people read its value. */
export function useFilterWords(): Record<ChipFilter, (value: string) => string> {
  const { t, locale } = useTranslation();
  const format = useFormat();
  const { reportTimeZone } = useActiveDomain();
  const [plain, network, placement] = [useRowNames('keyword'), useRowNames('network'), useRowNames('placement')];
  const [country, device] = [useRowNames('country'), useRowNames('device')];
  return {
    day: (day) => (isDate(`${day}T00:00Z`) ? format.dayWithYear(day) : day),
    hour: (start) => (isDate(start) ? format.hour(wallClock(new Date(start), reportTimeZone).getUTCHours()) : start),
    platform: (platform) => t(`ads.${platform as ClickPlatform}`, { defaultValue: platform }),
    campaignId: (id) => (id === OTHER_VALUES ? t('ads.noCampaign') : plain(id).name),
    keyword: (value) => plain(value).name,
    network: (value) => network(value).name,
    placement: (value) => placement(value).name,
    country: (value) => country(value).name,
    deviceType: (value) => device(value).name,
    isp: (value) => plain(value).name,
    reason: (code) => reasonTitle(code, locale),
    visitorId: (id) => `…${id.slice(-6)}`,
  };
}
