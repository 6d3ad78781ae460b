import type { MetaPermission } from '@clickweir/contract';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { META_PERMISSIONS } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

const LOST_WITHOUT = {
  // `ads_management` covers reading too, and no connection is made without one of the two.
  ads_read: [],
  ads_management: ['protection', 'leads'],
  leads_retrieval: ['leads'],
  pages_show_list: ['leads'],
  pages_read_engagement: ['leads'],
  pages_manage_ads: ['leads'],
  pages_manage_metadata: ['webhook'],
  business_management: ['businessPages'],
} as const satisfies Record<MetaPermission, string[]>;

/** What will not work because of the permissions that were withheld. */
export function DeclinedPermissions({ declined }: { declined: string[] }): ReactNode {
  const { t } = useTranslation();
  const lost = uniq(
    META_PERMISSIONS.filter((name) => declined.includes(name)).flatMap((name) => [...LOST_WITHOUT[name]]),
  );
  if (lost.length === 0) return null;
  const sentences = [...lost.map((feature) => t(`meta.declined.${feature}`)), t('meta.declined.advice')];
  return <Notice tone="waiting" title={t('meta.declined.title')} message={sentences.join(' ')} />;
}
