import { dayOf, spanError, spanOfRange } from '@clickweir/contract/light';
import { useState, type ReactNode } from 'react';
import { DaySpanFields } from '@/components/forms/DaySpanFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EARLIEST_DAY } from '@/generated/constants';
import { useDomains } from '@/hooks/useDomains';
import { useRange } from '@/hooks/useRange';
import { useTranslation } from '@/hooks/useTranslation';

/** Picks any days as the range, starting from those that are shown. */
export function CustomRangeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { range, setRange } = useRange();
  const timeZone = useDomains().active?.reportTimeZone ?? 'UTC';
  const [now] = useState(() => new Date());
  const [span, setSpan] = useState(typeof range === 'string' ? spanOfRange(range, now, timeZone) : range);
  const today = dayOf(now, timeZone);

  function apply(): void {
    if (spanError(span, today)) return;
    setRange(span);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('ranges.customTitle')}
      onClose={onClose}
      footer={<Button label={t('ranges.apply')} onPress={apply} />}
    >
      <DaySpanFields span={span} limits={{ from: EARLIEST_DAY, to: today }} onChange={setSpan} />
      <Text variant="small">{t('ranges.limit')}</Text>
    </Sheet>
  );
}
