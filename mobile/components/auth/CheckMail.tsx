import type { ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { useToast } from '@/components/ui/OverlayProvider';
import { TextLink } from '@/components/ui/TextLink';
import type { SentMail } from '@/hooks/useMailRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { AuthScreen } from './AuthScreen';

export interface CheckMailProps {
  mail: SentMail;
  /** A sign-up is always answered. Other mail goes only to an address that has an account. */
  isCertain?: boolean;
}

/** The step after a mail was asked for, around the form that takes its code. */
export function CheckMail({ mail, isCertain, children }: CheckMailProps & { children: ReactNode }): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const lead = t(isCertain ? 'auth.mail.sent' : 'auth.mail.sentIfKnown', { email: mail.email });

  async function resend(): Promise<void> {
    const outcome = await mail.resend();
    if (outcome.ok) toast(t('auth.mail.resent'));
    else toast(errorText(outcome.error), 'bad');
  }

  return (
    <AuthScreen title={t('auth.mail.title')} lead={lead}>
      {children}
      <Inline spread wrap>
        <TextLink role="button" label={t('auth.mail.resend')} onPress={resend} />
        <TextLink role="button" label={t('auth.mail.otherAddress')} onPress={mail.startOver} />
      </Inline>
    </AuthScreen>
  );
}
