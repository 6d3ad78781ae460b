import type { DomainResult, DomainResults } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';

const TONES: Record<DomainResult['result'], Tone> = {
  added: 'good',
  changed: 'good',
  removed: 'good',
  waiting: 'waiting',
  removing: 'info',
  already_there: 'neutral',
  not_there: 'neutral',
  refused: 'bad',
};

interface ResultsSheetProps {
  title: string;
  results: DomainResults;
  isRemoval: boolean;
  onClose: () => void;
}

/** What became of one change on each domain. */
export function ResultsSheet({ title, results, isRemoval, onClose }: ResultsSheetProps): ReactNode {
  const { t } = useTranslation();

  function causeOf({ result, waitsFor, refusal }: DomainResult): string | undefined {
    if (refusal) return t(`allDomains.refusal.${refusal}`);
    if (waitsFor) return t(`blocks.syncReason.${waitsFor}.title`);
    return result === 'removing' ? t('allDomains.stillRemoving') : undefined;
  }

  return (
    <Sheet visible title={title} footer={<Button label={t('common.done')} onPress={onClose} />} onClose={onClose}>
      {results.defaultsChanged && (
        <Text color="secondary">{t(`allDomains.defaults.${isRemoval ? 'removed' : 'added'}`)}</Text>
      )}
      {results.items.map((item) => (
        <ListRow
          key={item.domainId}
          testID="domain-result"
          title={readableHostname(item.hostname)}
          subtitle={causeOf(item)}
          trailing={<Pill tone={TONES[item.result]} label={t(`allDomains.result.${item.result}`)} />}
        />
      ))}
    </Sheet>
  );
}
