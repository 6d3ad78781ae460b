import type { Platform } from '@clickweir/contract';
import { usePathname } from 'expo-router';
import { useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { consentReturnUrl, openConsentPage } from '@/services/oauth';

export interface Consent {
  ask: () => Promise<void>;
  isPending: boolean;
}

/** Sends the user to a platform's consent page, to connect or to reconnect. */
export function useConsent(platform: Platform, domainId: string): Consent {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const isInSetup = usePathname() === '/setup';
  const { run, isPending } = useMutation(platform === 'google' ? 'startGoogleConnection' : 'startMetaConnection');

  async function ask(): Promise<void> {
    const outcome = await run({ body: { domainId, returnUrl: consentReturnUrl() + (isInSetup ? '?from=setup' : '') } });
    if (!outcome.ok) return toast(errorText(outcome.error), 'bad');
    await openConsentPage(outcome.data.url).catch(() => toast(t('connect.noBrowser'), 'bad'));
  }

  return { ask, isPending };
}
