import type { Rehearsal, RehearsalOutcome } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { NO_VALUE } from '@/i18n/format';

/** The clicks flagged, their cost and the buyers caught, each beside today's figure. */
export function RehearsalResult({ adClicks, buyers, current, proposed }: Rehearsal): ReactNode {
  const { t } = useTranslation();
  const { number, money } = useFormat();
  if (adClicks === 0) return <Notice message={t('rehearsal.noClicks')} />;

  const moreBuyers = proposed.buyersCaught - current.buyersCaught;
  const cost = ({ costs }: RehearsalOutcome): string =>
    costs.map(({ micros, currency }) => money(micros, currency)).join('\n') || NO_VALUE;
  const compared = (figureOf: (outcome: RehearsalOutcome) => string): Partial<SettingsRowProps> => ({
    hint: t('rehearsal.current', { value: figureOf(current) }),
    figure: figureOf(proposed),
  });

  return (
    <>
      <Text color="secondary">{t('rehearsal.lead', { count: adClicks })}</Text>
      <RowGroup>
        <SettingsRow
          icon="ban"
          tone="bad"
          label={t('rehearsal.flagged')}
          {...compared(({ flaggedClicks }) => number(flaggedClicks))}
        />
        <SettingsRow icon="wallet" tone="good" label={t('rehearsal.cost')} {...compared(cost)} />
        <SettingsRow
          icon="shopping-cart"
          tone="waiting"
          label={t('rehearsal.buyers')}
          {...compared(({ buyersCaught }) => number(buyers > 0 ? buyersCaught : null))}
        />
      </RowGroup>
      {buyers === 0 && <Notice message={t('rehearsal.noConversions')} />}
      {buyers > 0 && moreBuyers <= 0 && <Notice tone="good" message={t('rehearsal.noMoreBuyers')} />}
      {moreBuyers > 0 && <Notice tone="waiting" message={t('rehearsal.moreBuyers', { count: moreBuyers })} />}
    </>
  );
}
