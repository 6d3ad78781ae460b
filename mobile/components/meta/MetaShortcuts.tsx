import { router } from 'expo-router';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useLeadForms } from '@/components/leads/useLeadLists';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';
import { ProtectionRow } from './ProtectionRow';
import { UrlTagsRow } from './UrlTagsRow';
import { useMetaStatus } from './useMetaStatus';

/** What the Ads tab offers for Meta alone. Leads outlive the connection, so their row stays without one. */
export function MetaShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { connection, data } = useMetaStatus();
  const unreviewed = sumBy(useLeadForms(useActiveDomain().id), 'unreviewed');
  return (
    <RowGroup>
      <SettingsRow
        icon="inbox"
        label={t('leads.forms')}
        hint={unreviewed > 0 ? t('leads.toReview', { leads: unreviewed }) : t('leads.hint')}
        onPress={() => router.push('/leads')}
      />
      {data && !!connection?.externalAccountId && <ProtectionRow protection={data.protection} />}
      {connection !== null && <UrlTagsRow />}
    </RowGroup>
  );
}
