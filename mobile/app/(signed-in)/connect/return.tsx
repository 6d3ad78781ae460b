import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { originOf } from '@/components/connect/origin';
import { useAfterConnecting } from '@/components/connect/useAfterConnecting';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { LinkOfServer } from '@/components/server/LinkOfServer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { CONSENT_ERRORS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Redeems the claim, and goes on to the picker unless an account is chosen already. */
function ClaimRedemption(): ReactNode {
  const { t, errorText } = useTranslation();
  const { claim, error, from } = useLocalSearchParams<{ claim?: string; error?: string; from?: string }>();
  const origin = originOf(from, useActiveDomain().id);
  const takeUp = useAfterConnecting(from);
  const redemption = useMutation('claimConnection');

  async function redeem(): Promise<void> {
    const outcome = claim ? await redemption.run({ body: { claim } }) : null;
    if (!outcome?.ok) return;
    const picker = takeUp(outcome.data);
    if (picker) router.replace(picker);
    else goBack(origin);
  }

  // A claim works once, and a phone may deliver it twice: as a link, and as the browser sheet's result.
  const sent = useRef<string>(undefined);
  useEffect(() => {
    if (sent.current === claim) return;
    sent.current = claim;
    void redeem();
  });

  function content(): ReactNode {
    if (claim && !redemption.error) return <SkeletonRows count={3} />;
    if (redemption.error && redemption.error.code !== 'not_found')
      return <ErrorState message={errorText(redemption.error)} onRetry={redeem} />;
    return (
      <EmptyState
        icon="unplug"
        tone="waiting"
        title={t('connect.refused.title')}
        message={t(`connect.refused.${CONSENT_ERRORS.find((known) => known === error) ?? 'expired'}`)}
        action={{ label: t('connect.backToAccounts'), onPress: () => goBack(origin) }}
      />
    );
  }

  return (
    <Screen title={t('connect.title')} back={origin}>
      {content()}
    </Screen>
  );
}

/** Where a consent ends. */
export default function ConsentReturnScreen(): ReactNode {
  const { server } = useLocalSearchParams();
  return (
    <LinkOfServer origin={server?.toString()}>
      <ClaimRedemption />
    </LinkOfServer>
  );
}
