import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextLink } from '@/components/ui/TextLink';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';

/** The way off a mailed link's screen: back to the app for a signed-in user, and otherwise to asking for a new link. */
export function LeaveLink({ askAgainAt }: { askAgainAt: '/email-link' | '/forgot-password' }): ReactNode {
  const { t } = useTranslation();
  const email = useAppSelector(({ session }) => session.user?.email);
  if (email) return <TextLink label={t('auth.link.backToApp', { email })} onPress={() => router.replace('/')} />;
  return <TextLink label={t('auth.link.askAgain')} onPress={() => router.replace(askAgainAt)} />;
}
