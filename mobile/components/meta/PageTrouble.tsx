import type { MetaPage } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** Warns when leads have stopped coming from a Page. */
export function PageTrouble({ pages = [] }: { pages?: MetaPage[] }): ReactNode {
  const { t } = useTranslation();
  const closed = pages.filter(({ state }) => state === 'no_access').map(({ name }) => name);
  if (closed.length === 0) return null;
  return (
    <Notice
      tone="bad"
      message={t('meta.pages.trouble', { pages: closed.join(', ') })}
      action={{ label: t('meta.pages.seeWhy'), onPress: () => router.push('/meta/pages') }}
    />
  );
}
