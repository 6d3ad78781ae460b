import type { Breakdown, DeviceType, UtmList } from '@clickweir/contract';
import { networkName, placementName } from '@clickweir/contract/light';
import { Flag } from '@/components/ui/Flag';
import type { IconName } from '@/components/ui/Icon';
import { IconBubble } from '@/components/ui/IconBubble';
import { DEVICE_TYPES, NO_KEYWORD, NO_VALUE, OTHER_VALUES } from '@/generated/constants';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';
import type { RankedBarProps } from './RankedBar';

export type RankedList = Breakdown | UtmList | 'keyword';

const DEVICE_ICONS: Record<DeviceType, IconName> = {
  desktop: 'monitor',
  mobile: 'smartphone',
  tablet: 'tablet',
  other: 'cpu',
};

/** Turns a row's value into what people read: a country's name and flag, a device's name and glyph. */
export function useRowNames(list: RankedList): (value: string) => Pick<RankedBarProps, 'name' | 'leading'> {
  const { t, locale } = useTranslation();
  const format = useFormat();
  return (value) => {
    if (value === NO_KEYWORD) return { name: t('keywords.none') };
    if (value === OTHER_VALUES) return { name: t('reports.otherValues') };
    if (list === 'country') {
      return { name: format.country(value), leading: <Flag country={value === NO_VALUE ? null : value} /> };
    }
    if (list === 'device') {
      const type = DEVICE_TYPES.find((known) => known === value) ?? 'other';
      return { name: t(`deviceTypes.${type}`), leading: <IconBubble icon={DEVICE_ICONS[type]} /> };
    }
    if (value === NO_VALUE) return { name: t('reports.noValue') };
    if (list === 'network' || list === 'source') return { name: networkName(value, locale) };
    if (list === 'placement') return { name: placementName(readableHostname(value), locale) };
    return { name: list === 'referrer' ? readableHostname(value) : value };
  };
}
