import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';
import { isDeviceTime, zoneName } from '@/i18n/zones';

/** Names the zone of the active domain's days and hours, unless it is the device's. */
export function ZoneNote(): ReactNode {
  const { t } = useTranslation();
  const zone = useDomains().active?.reportTimeZone;
  if (!zone || isDeviceTime(zone)) return null;
  return <Text variant="caption">{t('ranges.zone', { zone: zoneName(zone) })}</Text>;
}
