import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { installScreen } from '@/components/setup/install-address';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Says so when the snippet runs on a hostname that the domain does not cover. */
export function RefusedVisits(): ReactNode {
  const { t } = useTranslation();
  const { id } = useActiveDomain();
  const hostname = useQuery('getInstallation', { params: { id } }, { everyMs: null }).data?.refusedHostnames[0]
    ?.hostname;
  if (!hostname) return null;
  return (
    <Notice
      tone="waiting"
      message={t('install.refused.title', { hostname })}
      action={{ label: t('install.refused.review'), onPress: () => router.push(installScreen(id)) }}
    />
  );
}
