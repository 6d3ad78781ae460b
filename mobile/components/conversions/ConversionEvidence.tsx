import type { Conversion, ConversionDetails, LeadReason, Reason } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AnswerRow } from '@/components/leads/AnswerRow';
import { wordLeadReason } from '@/components/leads/lead-look';
import { ReasonList } from '@/components/ui/ReasonList';
import { RowGroup } from '@/components/ui/RowGroup';
import { useReasonWords } from '@/components/visitors/ScoreReasons';
import { LEAD_REASON_CODES } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

type Field = keyof NonNullable<ConversionDetails['lead']>;

const isAboutAnswers = (reason: Reason): reason is Reason & LeadReason =>
  LEAD_REASON_CODES.some((code) => code === reason.code);

/** What the form said, and why that and the visit give this score. */
export function ConversionEvidence({ conversion: { answers, reasons } }: { conversion: Conversion }): ReactNode {
  const { t } = useTranslation();
  const wordVisitReason = useReasonWords();
  const worded = reasons.map((reason) =>
    isAboutAnswers(reason) ? wordLeadReason(reason, t) : wordVisitReason(reason),
  );
  return (
    <>
      {answers.length > 0 && (
        <RowGroup title={t('lead.answers')}>
          {answers.map((answer) => (
            <AnswerRow key={answer.key} answer={{ ...answer, label: t(`conversion.fields.${answer.key as Field}`) }} />
          ))}
        </RowGroup>
      )}
      <ReasonList title={t('visitor.why')} reasons={worded} empty={t('conversion.noReasons')} />
    </>
  );
}
