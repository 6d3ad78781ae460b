import type { Reason, ReasonGroup } from '@clickweir/contract';
import { reasonGroup, wordReason } from '@clickweir/contract/reasons';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ReasonList, type WordedReason } from '@/components/ui/ReasonList';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

const ICONS: Record<ReasonGroup, IconName> = {
  browser: 'bot',
  network: 'database',
  repetition: 'repeat',
  behaviour: 'mouse-pointer-click',
  rule: 'sliders-horizontal',
  favour: 'user-check',
};

export function useReasonWords(): (reason: Reason) => WordedReason {
  const { locale } = useTranslation();
  const format = useFormat();
  return (reason) => ({
    ...wordReason(reason, locale, format),
    icon: ICONS[reasonGroup(reason.code)],
    points: reason.points,
  });
}

interface ScoreReasonsProps {
  reasons: Reason[];
  /** Shows the clicks that share a reason. */
  onFilter?: (filter: { reason: string }) => void;
}

/** The evidence behind a visit's score, in the user's language. */
export function ScoreReasons({ reasons, onFilter }: ScoreReasonsProps): ReactNode {
  const { t } = useTranslation();
  const wordsOf = useReasonWords();
  const worded = reasons.map((reason) => ({
    ...wordsOf(reason),
    onPress: onFilter && reasonGroup(reason.code) !== 'favour' ? () => onFilter({ reason: reason.code }) : undefined,
  }));
  return <ReasonList title={t('visitor.why')} reasons={worded} empty={t('visitor.noReasons')} />;
}
