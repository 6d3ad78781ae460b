import type { DaySpan } from '@clickweir/contract';
import { spanError } from '@clickweir/contract/light';
import { useState, type ReactNode } from 'react';
import { RefundContents } from '@/components/exports/RefundContents';
import { DaySpanFields } from '@/components/forms/DaySpanFields';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { ZoneNote } from '@/components/reports/ZoneNote';
import { Chips } from '@/components/ui/Chips';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { REFUND_DAYS } from '@/generated/constants';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function RefundPackScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const [isCustom, setIsCustom] = useState(false);
  const [chosen, setChosen] = useState<DaySpan>();
  const [pickedId, setPickedId] = useState<string>();
  const usual = useQuery('getRefundPack', { query: { domainId } }, { everyMs: null }).data;
  const accounts =
    usual?.accounts.map(({ customerId, name }) => ({ value: customerId, label: name ?? customerId })) ?? [];
  // The pick may be an account of the domain that was shown before.
  const customerId = accounts.find(({ value }) => value === pickedId)?.value;
  const query = { domainId, ...(customerId && { customerId }), ...(isCustom && chosen) };
  const hasWrongDates = isCustom && chosen && usual && spanError(chosen, usual.period.to, usual.earliestDay);
  const pack = useQuery('getRefundPack', hasWrongDates ? null : { query });
  const options = [
    { value: false, label: t('refundPack.lastDays', { days: REFUND_DAYS }) },
    { value: true, label: t('refundPack.chooseDates') },
  ];
  return (
    <Screen title={t('refundPack.title')} back="/reports" domainSwitcher>
      <Text variant="small">{t('refundPack.intro', { days: REFUND_DAYS })}</Text>
      {accounts.length > 1 && (
        <Chips
          label={t('refundPack.account')}
          options={accounts}
          value={customerId ?? accounts[0]?.value}
          onChange={setPickedId}
        />
      )}
      <Chips label={t('refundPack.dates')} options={options} value={isCustom} onChange={setIsCustom} />
      {isCustom && usual && (
        <DaySpanFields
          span={chosen ?? usual.period}
          limits={{ from: usual.earliestDay, to: usual.period.to }}
          onChange={setChosen}
        />
      )}
      <ZoneNote timeZone={pack.data?.period.timeZone} />
      {!hasWrongDates && (
        <QueryView query={pack} skeleton={<SkeletonCards />}>
          {(data) => <RefundContents pack={data} query={query} />}
        </QueryView>
      )}
    </Screen>
  );
}
