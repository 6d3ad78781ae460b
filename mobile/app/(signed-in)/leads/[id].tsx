import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { AnswerRow } from '@/components/leads/AnswerRow';
import { EraseLead } from '@/components/leads/EraseLead';
import { wordLeadReason } from '@/components/leads/lead-look';
import { LeadFacts } from '@/components/leads/LeadFacts';
import { LeadVerdict } from '@/components/leads/LeadVerdict';
import { TriageButtons } from '@/components/leads/TriageButtons';
import { useLead } from '@/components/leads/useLead';
import { enterpriseOnly } from '@/components/meta/enterprise-only';
import { May } from '@/components/team/May';
import { EmptyState } from '@/components/ui/EmptyState';
import { ReasonList } from '@/components/ui/ReasonList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useMay } from '@/hooks/useMay';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';

function LeadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLead(id);
  const shown = query.data;
  const { labelLead } = useQueue();
  const mayLabel = useMay('labelLead', query.data?.domainId);
  return (
    <Screen
      title={t('lead.title')}
      back="/leads"
      bell
      footer={mayLabel && shown && <TriageButtons lead={shown} onLabel={(label) => labelLead(shown, label)} />}
    >
      {query.error?.code === 'not_found' ? (
        <EmptyState icon="inbox" tone="neutral" title={t('lead.gone.title')} message={t('lead.gone.message')} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonCards />}>
          {(lead) => (
            <>
              <LeadVerdict lead={lead} />
              <RowGroup title={t('lead.answers')}>
                {lead.answers.length === 0 && <SettingsRow label={t('lead.noAnswers')} />}
                {lead.answers.map((answer) => (
                  <AnswerRow key={answer.key} answer={answer} />
                ))}
              </RowGroup>
              <ReasonList
                title={t('visitor.why')}
                reasons={lead.reasons.map((reason) => wordLeadReason(reason, t))}
                empty={t('lead.noReasons')}
              />
              <LeadFacts lead={lead} />
              <May route="eraseLead" domainId={lead.domainId}>
                <EraseLead route="eraseLead" input={{ params: { id } }} />
              </May>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export default enterpriseOnly(LeadScreen);
