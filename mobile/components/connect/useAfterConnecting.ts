import type { AdConnection } from '@clickweir/contract';
import type { Href } from 'expo-router';
import { useToast } from '@/components/ui/OverlayProvider';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';
import { pickerAddress } from './picker-address';

/** Takes up a new or renewed connection. It gives the picker's address when an account is still to be chosen. */
export function useAfterConnecting(from: string | undefined): (connection: AdConnection) => Href | undefined {
  const { t } = useTranslation();
  const toast = useToast();
  const { activate } = useDomains();
  return ({ domainId, platform, externalAccountId, status }) => {
    activate(domainId);
    if (!externalAccountId) return pickerAddress(platform, from);
    if (status === 'connected') toast(t('connect.reconnected', { platform: t(`ads.${platform}`) }));
    return undefined;
  };
}
