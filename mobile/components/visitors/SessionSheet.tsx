import type { Session } from '@clickweir/contract';
import { networkName } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { openLedger, type LedgerFilter } from '@/components/ledger/address';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';
import { ScoreReasons } from './ScoreReasons';

/** One session: how it arrived, and why it scored as it did. */
export function SessionSheet({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const { t, locale } = useTranslation();
  const format = useFormat();
  const source = session.utmSource && networkName(session.utmSource, locale);

  function open(filter: LedgerFilter): void {
    onClose();
    openLedger(filter);
  }

  return (
    <Sheet visible title={format.dateTime(session.startedAt)} onClose={onClose}>
      <Facts
        facts={[
          [t('visitor.score'), format.number(session.riskScore)],
          [t('ads.platform'), session.platform && t(`ads.${session.platform}`)],
          [t('visitor.session.landingPage'), session.landingPath],
          [t('metrics.keyword'), session.keyword, () => open({ keyword: session.keyword ?? undefined })],
          [t('reports.views.utm'), joinFacts(source, session.utmMedium, session.utmCampaign)],
          [t('visitor.session.referrer'), session.referrer && readableHostname(session.referrer)],
          [t('ledger.clickId'), session.gclid ?? session.fbclid],
          [t('visitor.pages'), format.number(session.pageViews)],
          [t('visitor.timeOnSite'), format.duration(session.durationSec)],
        ]}
      />
      <ScoreReasons reasons={session.reasons} onFilter={open} />
    </Sheet>
  );
}
