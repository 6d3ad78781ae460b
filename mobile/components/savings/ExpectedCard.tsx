import type { AvoidedSpend, Between, ExcludedOffender } from '@clickweir/contract';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FactRow } from '@/components/ui/FactRow';
import { Figure } from '@/components/ui/Figure';
import { joinFacts } from '@/components/ui/join-facts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { CountRow } from './CountRow';
import { WorkingLines } from './WorkingLines';

const wordRange = ({ low, high }: Between, word: (value: number) => string): string => `${word(low)} – ${word(high)}`;

function OffenderRow({
  value,
  blockedAt,
  clicksBefore,
  daysBefore,
  arrived,
  expectedClicks,
}: ExcludedOffender): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const before = t('savings.expected.before', {
    clicks: t('savings.clicksCounted', { count: clicksBefore }),
    days: t('units.days', { count: daysBefore }),
    date: format.date(blockedAt),
  });
  const hint = joinFacts(before, arrived > 0 && t('savings.expected.arrived', { count: arrived }));
  return <CountRow label={value} hint={hint} count={expectedClicks} />;
}

/** Where the expected clicks come from, and how far off they may be. */
export function ExpectedCard({ avoided }: { avoided: AvoidedSpend }): ReactNode {
  const { expectedClicks, clicks, spendMicros, currency, offenders, returnsPerDay } = avoided;
  const { t } = useTranslation();
  const { number, money } = useFormat();
  const title = t('savings.expected.title');
  const unlisted = expectedClicks - sumBy(offenders, 'expectedClicks');
  const isMeasured = returnsPerDay !== null;
  const hasHoldout = avoided.heldOutOffenders > 0;
  return (
    <Card role="group" aria-label={title} title={title} action={<Pill quiet label={t('savings.estimate')} />}>
      <Figure variant="hero" value={number(expectedClicks)} />
      <Text variant="small">{t(isMeasured ? 'savings.expected.measured' : 'savings.expected.assumed')}</Text>
      <WorkingLines>
        <FactRow label={t('savings.expected.offenders')} value={number(avoided.blockedOffenders)} />
        {hasHoldout && <FactRow label={t('savings.expected.heldOut')} value={number(avoided.heldOutOffenders)} />}
        {hasHoldout && <FactRow label={t('savings.expected.returns')} value={number(avoided.heldOutReturns)} />}
        {isMeasured && <FactRow label={t('savings.expected.perDay')} value={number(returnsPerDay, 3)} />}
        {isMeasured && <FactRow label={t('savings.expected.countedDays')} value={number(avoided.countedDays)} />}
        {clicks && <FactRow label={t('savings.expected.range')} value={wordRange(clicks, number)} />}
        {spendMicros && (
          <FactRow
            label={t('savings.expected.worth')}
            value={wordRange(spendMicros, (micros) => money(micros, currency))}
          />
        )}
        {offenders.length > 0 && (
          <Disclosure summary={<Text variant="label">{t('savings.expected.byOffender')}</Text>}>
            {offenders.map((offender) => (
              <OffenderRow key={offender.value + offender.blockedAt} {...offender} />
            ))}
            {unlisted > 0 && <FactRow label={t('savings.expected.others')} value={number(unlisted)} />}
          </Disclosure>
        )}
      </WorkingLines>
    </Card>
  );
}
