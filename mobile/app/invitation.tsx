import type { RouteResponse } from '@clickweir/contract';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { LinkOfServer } from '@/components/server/LinkOfServer';
import { InvitationButtons } from '@/components/team/InvitationButtons';
import { InvitationTerms } from '@/components/team/InvitationTerms';
import { InvitedSignIn } from '@/components/team/InvitedSignIn';
import { InvitedSignUp } from '@/components/team/InvitedSignUp';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { useQuery } from '@/hooks/useQuery';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n';
import type { Failure } from '@/services/api';
import { useAppSelector } from '@/store/hooks';

const GONE: Partial<Record<Failure['code'], TextKey>> = {
  invitation_expired: 'invitation.gone.expired',
  invalid_link: 'invitation.gone.used',
  invalid_input: 'invitation.gone.used',
  not_found: 'invitation.gone.used',
};

const leave = (): void => router.replace('/');

function MailedInvitation({ token, current }: { token: string; current: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const query = useQuery('previewInvitation', { body: { token } }, { everyMs: null });
  const gone = query.error && GONE[query.error.code];

  function nextStep(invitation: RouteResponse<'previewInvitation'>): ReactNode {
    const { email, hasAccount } = invitation;
    if (!current) return hasAccount ? <InvitedSignIn email={email} /> : <InvitedSignUp email={email} token={token} />;
    if (current === email) return <InvitationButtons invitation={invitation} onDeclined={leave} />;
    return (
      <>
        <Notice tone="waiting" message={t('invitation.otherAccount', { email, current })} />
        <Button label={t('settings.signOut.action')} onPress={signOut} />
        <TextLink label={t('auth.link.backToApp', { email: current })} onPress={leave} />
      </>
    );
  }

  if (gone) {
    return (
      <AuthScreen title={t('invitation.gone.title')} lead={t(gone)}>
        <Button label={t('invitation.gone.action')} onPress={leave} />
      </AuthScreen>
    );
  }
  if (!query.data) {
    return (
      <Screen narrow centered>
        <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <AuthScreen title={t('invitation.title')} lead={t('invitation.from', { owner: query.data.ownerEmail })}>
      <Card>
        <InvitationTerms invitation={query.data} />
      </Card>
      {nextStep(query.data)}
    </AuthScreen>
  );
}

/** Where an invitation's mail leads, whoever is signed in here. */
export default function InvitationScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const current = useAppSelector(({ session }) => session.user?.email);
  if (!token) return <Redirect href="/" />;
  // Signing out ends every read, so the key starts this one again.
  return (
    <LinkOfServer>
      <MailedInvitation key={current} token={token} current={current} />
    </LinkOfServer>
  );
}
