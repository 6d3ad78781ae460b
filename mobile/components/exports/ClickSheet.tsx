import type { LedgerClick } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRowNames } from '@/components/reports/useRowNames';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { Sheet } from '@/components/ui/Sheet';
import { ScoreReasons } from '@/components/visitors/ScoreReasons';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

interface ClickSheetProps {
  click: LedgerClick;
  onClose: () => void;
}

/** All that the ledger holds on one ad click. */
export function ClickSheet({ click, onClose }: ClickSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const networkOf = useRowNames('network');
  const placementOf = useRowNames('placement');
  const inReport = click.confirmed === null ? 'ledger.notLookedUp' : click.confirmed ? 'common.yes' : 'common.no';

  function openVisitor(): void {
    onClose();
    router.push(`/visitor/${click.visitorId}`);
  }

  return (
    <Sheet
      visible
      title={click.ip}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('visitor.open')} onPress={openVisitor} />}
    >
      <Facts
        footer={click.confirmed === false ? t('ledger.unconfirmedHint') : undefined}
        facts={[
          [
            t('ledger.verdictLabel'),
            joinFacts(t(`ledger.verdict.${click.verdict}`), t('ui.score', { score: click.riskScore })),
          ],
          [t('ledger.time'), format.dateTime(click.at)],
          [t('ads.platform'), click.platform && t(`ads.${click.platform}`)],
          [t('ledger.campaign'), click.campaignName ?? click.campaignId],
          [t('metrics.keyword'), click.keyword],
          [
            t('ledger.shownOn'),
            joinFacts(
              click.network && networkOf(click.network).name,
              click.placement && placementOf(click.placement).name,
            ),
          ],
          [t('ledger.seenBy'), joinFacts(...click.sources.map((source) => t(`ledger.sources.${source}`)))],
          [t('ledger.clickId'), click.clickId],
          [t('ledger.underBlock'), click.underBlock && t('common.yes')],
          [t('ledger.denied'), click.denied && t('common.yes')],
          [t('ledger.confirmed'), click.platform === 'google' && t(inReport)],
        ]}
      />
      <ScoreReasons reasons={click.reasons} />
    </Sheet>
  );
}
