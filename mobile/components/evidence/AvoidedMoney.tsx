import type { AvoidedSpend, Between } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { MoneyCard, type Working } from './MoneyCard';

function wordRange(range: Between | null, word: (value: number) => string): string | undefined {
  return range ? `${word(range.low)} – ${word(range.high)}` : undefined;
}

/** The estimate of what clicks that never happened would have cost: a range, and what it rests on. */
export function AvoidedMoney({ avoided }: { avoided: AvoidedSpend }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (micros: number | null): string => format.money(micros, avoided.currency);
  const clicks = wordRange(avoided.clicks, format.number);
  const spend = wordRange(avoided.spendMicros, money);

  const working: Working = [
    [t('savings.avoided.offenders'), format.number(avoided.blockedOffenders)],
    [t('savings.avoided.days'), format.number(avoided.blockedDays, 1)],
  ];
  if (avoided.heldOutOffenders > 0) {
    working.push(
      [t('savings.avoided.heldOut'), format.number(avoided.heldOutOffenders)],
      [t('savings.avoided.returns'), format.number(avoided.heldOutReturns)],
    );
  }
  if (clicks) working.push([t('savings.avoided.clicks'), clicks], [t('metrics.cpcMicros'), money(avoided.cpcMicros)]);

  return (
    <MoneyCard
      icon="shield-check"
      tone="info"
      title={t('savings.avoided.title')}
      basis={t('savings.estimate')}
      value={spend ?? (clicks ? t('savings.avoided.inClicks', { range: clicks }) : t('savings.avoided.tooLittle'))}
      explanation={t(`savings.avoided.basis.${avoided.basis}`)}
      working={working}
    />
  );
}
