import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/go-back';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslation } from '@/hooks/useTranslation';

export function BackToSignIn(): ReactNode {
  const { t } = useTranslation();
  return <TextLink label={t('auth.backToSignIn')} onPress={() => goBack('/sign-in')} />;
}
