import type { Platform } from '@clickweir/contract';
import { fillPath } from '@clickweir/contract/light';
import { usePathname } from 'expo-router';
import { useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { consentReturnUrl, openConsentPage } from '@/services/oauth';
import { serverChoice } from '@/services/server-choice';
import { nameOfServer } from '@/services/server-url';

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
    // The return names its server, in case the app has moved to another by then.
    const server = serverChoice.current() ?? undefined;
    const returnUrl = consentReturnUrl() + fillPath('', { query: { from: isInSetup ? 'setup' : undefined, server } });
    const outcome = await run({ body: { domainId, returnUrl } });
    if (!outcome.ok) {
      const refusesThisPage = server && outcome.error.problem?.errors?.[0]?.field === 'returnUrl';
      const message = refusesThisPage
        ? t('server.connectThere', { name: nameOfServer(server) })
        : errorText(outcome.error);
      return toast(message, 'bad');
    }
    await openConsentPage(outcome.data.url).catch(() => toast(t('connect.noBrowser'), 'bad'));
  }

  return { ask, isPending };
}
