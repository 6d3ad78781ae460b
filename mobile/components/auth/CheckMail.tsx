import { useState, type ReactNode } from 'react';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/OverlayProvider';
import { TextLink } from '@/components/ui/TextLink';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { SentMail } from '@/hooks/useMailRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { AuthScreen } from './AuthScreen';

export interface CheckMailProps {
  mail: SentMail;
  /** A sign-up is always answered. Other mail goes only to an address that has an account. */
  isSignUp?: boolean;
}

/** The step after a mail was asked for, around the form that takes its code. */
export function CheckMail({ mail, isSignUp, children }: CheckMailProps & { children: ReactNode }): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const [limitReached, setLimitReached] = useState(mail.limitReached);
  const [isSending, setIsSending] = useState(false);
  const { isGuarding, guard } = useDoubleTapGuard();
  const lead = t(isSignUp ? 'auth.mail.sent' : 'auth.mail.sentIfKnown', { email: mail.email });
  const limitText = isSignUp ? `${t('auth.mail.limit')} ${t('auth.mail.passwordDropped')}` : t('auth.mail.limit');

  async function resend(): Promise<void> {
    // Each tap uses up one of the few mails that an address may get.
    guard();
    setIsSending(true);
    const outcome = await mail.resend();
    setIsSending(false);
    if (!outcome.ok) return toast(errorText(outcome.error), 'bad');
    setLimitReached(outcome.data.limitReached);
    if (outcome.data.limitReached) toast(t('auth.mail.limitTitle'), 'waiting');
    else toast(t('auth.mail.resent'));
  }

  return (
    <AuthScreen title={t('auth.mail.title')} lead={lead}>
      {limitReached && <Notice tone="waiting" title={t('auth.mail.limitTitle')} message={limitText} />}
      {children}
      <Inline spread wrap>
        <TextLink role="button" label={t('auth.mail.resend')} disabled={isGuarding || isSending} onPress={resend} />
        <TextLink role="button" label={t('auth.mail.otherAddress')} onPress={mail.startOver} />
      </Inline>
    </AuthScreen>
  );
}
