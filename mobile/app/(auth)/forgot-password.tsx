import type { ReactNode } from 'react';
import { AskForMail } from '@/components/auth/AskForMail';
import { ResetByCode } from '@/components/auth/ResetByCode';
import { useTranslation } from '@/hooks/useTranslation';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  return <AskForMail route="requestPasswordReset" title={t('auth.reset.title')} next={ResetByCode} />;
}
