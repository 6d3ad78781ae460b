import { router } from 'expo-router';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ProtectionRow } from './ProtectionRow';
import { UrlTagsRow } from './UrlTagsRow';
import { useMetaStatus } from './useMetaStatus';

/** What the Ads tab offers for Meta alone. */
export function MetaShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { connection, data } = useMetaStatus();
  const forms = useQuery('listLeadForms', { query: { domainId: useActiveDomain().id } });
  const unreviewed = sumBy(forms.data?.items, 'unreviewed');
  return (
    <RowGroup>
      <SettingsRow
        icon="inbox"
        label={t('leads.forms')}
        hint={unreviewed > 0 ? t('leads.toReview', { leads: unreviewed }) : t('leads.hint')}
        onPress={() => router.push('/leads')}
      />
      {data && !!connection?.externalAccountId && <ProtectionRow protection={data.protection} />}
      <UrlTagsRow />
    </RowGroup>
  );
}
