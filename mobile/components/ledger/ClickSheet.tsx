import type { LedgerClick } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { joinFacts } from '@/components/ui/join-facts';
import { Sheet } from '@/components/ui/Sheet';
import { ScoreReasons } from '@/components/visitors/ScoreReasons';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { LedgerFilter } from './address';
import { useFilterWords, type ChipFilter } from './useFilterWords';

interface ClickSheetProps {
  click: LedgerClick;
  onFilter: (filter: LedgerFilter) => void;
  onClose: () => void;
}

/** All that the ledger holds on one ad click. A fact that other clicks can share narrows the list to it. */
export function ClickSheet({ click, onFilter, onClose }: ClickSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFilterWords();
  const inReport = click.confirmed === null ? 'ledger.notLookedUp' : click.confirmed ? 'common.yes' : 'common.no';

  function narrow(filter: LedgerFilter): void {
    onClose();
    onFilter(filter);
  }

  function sharedFact(
    name: ChipFilter & keyof LedgerClick,
    known?: string | null,
  ): [string, string | null, () => void] {
    const value = click[name];
    return [t(`ledger.filter.${name}`), known ?? (value && words[name](value)), () => narrow({ [name]: value })];
  }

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
          sharedFact('platform'),
          sharedFact('campaignId', click.campaignName),
          sharedFact('keyword'),
          sharedFact('network'),
          sharedFact('placement'),
          sharedFact('country'),
          sharedFact('isp'),
          sharedFact('deviceType'),
          [t('ledger.seenBy'), joinFacts(...click.sources.map((source) => t(`ledger.sources.${source}`)))],
          [t('ledger.clickId'), click.clickId],
          [t('ledger.underBlock'), click.underBlock && t('common.yes')],
          [t('ledger.denied'), click.denied && t('common.yes')],
          [t('ledger.confirmed'), click.platform === 'google' && t(inReport)],
        ]}
      />
      <ScoreReasons reasons={click.reasons} onFilter={narrow} />
    </Sheet>
  );
}
