import type { LeadLabel } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { LabelFilter } from '@/components/leads/LabelFilter';
import { LeadForms } from '@/components/leads/LeadForms';
import { LeadRow } from '@/components/leads/LeadRow';
import { NoLeads } from '@/components/leads/NoLeads';
import { useLeadForms, useLeads } from '@/components/leads/useLeadLists';
import { enterpriseOnly } from '@/components/meta/enterprise-only';
import { PageTrouble } from '@/components/meta/PageTrouble';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useTranslation } from '@/hooks/useTranslation';

function LeadsScreen(): ReactNode {
  const { t } = useTranslation();
  const ofDomain = { domainId: useActiveDomain().id };
  const [label, setLabel] = useState<LeadLabel>();
  const [formId, setFormId] = useState<string>();
  const forms = useLeadForms(ofDomain.domainId);
  // A form that was chosen on another domain is not among these.
  const form = forms.find(({ id }) => id === formId);
  const leads = useLeads({ ...ofDomain, label, formId: form?.id });
  const file = useSaveFile({ route: 'exportLeads', input: { query: ofDomain }, fileName: 'leads.csv' });
  const pages = useMetaStatus().data?.pages;
  const cause = label === 'unreviewed' ? 'reviewed' : 'filtered';

  return (
    <Screen
      title={t('leads.title')}
      back="/ads"
      domainSwitcher
      scroll={false}
      actions={<IconButton icon="download" label={t('leads.export')} disabled={file.isPending} onPress={file.save} />}
    >
      <PagedList
        query={leads}
        renderItem={(lead) => <LeadRow lead={lead} about={lead.formName} href={`/leads/${lead.id}`} />}
        header={
          <>
            <PageTrouble pages={pages} />
            {forms.length > 0 && <LeadForms forms={forms} chosen={form} onChoose={setFormId} />}
            <LabelFilter value={label} onChange={setLabel} />
          </>
        }
        empty={
          label || form ? (
            <EmptyState
              icon="check-check"
              title={t(`leads.empty.${cause}.title`)}
              message={t(`leads.empty.${cause}.message`)}
            />
          ) : (
            <NoLeads />
          )
        }
      />
    </Screen>
  );
}

export default enterpriseOnly(LeadsScreen);
