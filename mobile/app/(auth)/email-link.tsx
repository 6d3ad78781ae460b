import type { ReactNode } from 'react';
import { AskForMail } from '@/components/auth/AskForMail';
import { SignInByCode } from '@/components/auth/SignInByCode';
import { useTranslation } from '@/hooks/useTranslation';

export default function EmailLinkScreen(): ReactNode {
  const { t } = useTranslation();
  return <AskForMail route="requestLink" title={t('auth.link.title')} next={SignInByCode} />;
}
