import type { RefundPack, RouteQuery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AdTrafficCard } from '@/components/charts/AdTrafficCard';
import { NothingYet } from '@/components/reports/NothingYet';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { FileRow } from './FileRow';
import { FraudTiles } from './FraudTiles';

/** The pack's two files, and a preview of what they say. */
export function RefundContents({ pack, query }: { pack: RefundPack; query: RouteQuery<'getRefundPack'> }): ReactNode {
  const { t, locale } = useTranslation();
  const format = useFormat();
  const { from, to } = pack.period;
  const input = { query: { ...query, locale } };
  if (pack.fakeClicks + pack.deniedClicks === 0) {
    return (
      <NothingYet
        icon="shield-check"
        tone="good"
        title={t('refundPack.empty.title')}
        message={t('refundPack.empty.message')}
      />
    );
  }
  return (
    <>
      <FraudTiles {...pack} />
      <RowGroup footer={t('refundPack.noPromise')}>
        <FileRow
          route="exportRefundSummary"
          input={input}
          fileName={`refund-summary-${from}-${to}.html`}
          icon="file-text"
          label={t('refundPack.summary')}
          hint={t('refundPack.summaryHint')}
        />
        <FileRow
          route="exportRefundClicks"
          input={input}
          fileName={`refund-clicks-${from}-${to}.csv`}
          icon="file-spreadsheet"
          tone="good"
          label={t('refundPack.clicks')}
          hint={t('refundPack.clicksHint')}
        />
      </RowGroup>
      <AdTrafficCard points={pack.days} caption={t('refundPack.seenOnSite')} filter={{ platform: 'google' }} />
      <Facts
        title={t('refundPack.forTheForm')}
        footer={pack.customerId && !pack.account && pack.invalidClicks === null ? t('refundPack.former') : undefined}
        facts={[
          [t('refundPack.customerId'), pack.customerId],
          [t('refundPack.dates'), `${format.dayWithYear(from)} – ${format.dayWithYear(to)}`],
          [t('refundPack.campaigns'), format.number(pack.campaigns)],
          [t('savings.fakeSpend.title'), format.money(pack.fakeSpendMicros, pack.currency)],
          [
            t('refundPack.denied'),
            pack.deniedClicks > 0 &&
              joinFacts(format.number(pack.deniedClicks), format.money(pack.deniedMicros, pack.currency)),
          ],
          [t('refundPack.alreadyInvalid'), pack.invalidClicks !== null && format.number(pack.invalidClicks)],
        ]}
      />
    </>
  );
}
