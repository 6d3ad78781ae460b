import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';
import { isDeviceTime, zoneName } from '@/i18n/zones';

/** Names the zone of a report's days, by default the active domain's, unless it is the device's. */
export function ZoneNote({ timeZone }: { timeZone?: string }): ReactNode {
  const { t } = useTranslation();
  const { active } = useDomains();
  const zone = timeZone ?? active?.reportTimeZone;
  if (!zone || isDeviceTime(zone)) return null;
  return <Text variant="caption">{t('ranges.zone', { zone: zoneName(zone) })}</Text>;
}
