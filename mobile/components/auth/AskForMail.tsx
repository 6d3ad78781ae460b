import type { ComponentType, ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMailRequest, type SentMail } from '@/hooks/useMailRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { AuthScreen } from './AuthScreen';
import { BackToSignIn } from './BackToSignIn';
import { EmailField } from './fields';

interface AskForMailProps {
  route: 'requestLink' | 'requestPasswordReset';
  title: string;
  /** The step that follows once the mail is on its way. */
  next: ComponentType<{ mail: SentMail }>;
}

/** Asks for the address that a link and a code should go to. */
export function AskForMail({ route, title, next: Next }: AskForMailProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, sent } = useMailRequest(route, { email: '' });
  if (sent) return <Next mail={sent} />;
  return (
    <AuthScreen title={title} lead={t('auth.link.lead')}>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.link.submit')} onPress={submit} />
      <BackToSignIn />
    </AuthScreen>
  );
}
