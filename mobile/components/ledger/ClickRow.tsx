import type { LedgerClick } from '@clickweir/contract';
import { reasonTitle } from '@clickweir/contract/reasons';
import type { ReactNode } from 'react';
import { Flag } from '@/components/ui/Flag';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translation } from '@/i18n';

export function clickPills(
  { verdict, reasons: [weightiest], platform, denied, blocked, confirmed, sources }: LedgerClick,
  { t, locale }: Translation,
): PillProps[] {
  const isFake = verdict === 'fake';
  const label = joinFacts(t(`ledger.verdict.${verdict}`), isFake && weightiest && reasonTitle(weightiest.code, locale));
  const notes = [
    denied ? t('ledger.denied') : blocked && t('ledger.blockedNow'),
    confirmed ? t('ledger.confirmed') : platform && t(`ads.${platform}`),
    !sources.includes('tracker') && t('ledger.sources.log'),
  ];
  return [
    { label, tone: isFake ? 'bad' : 'good' },
    ...notes.flatMap((note) => (note ? { label: note, quiet: true } : [])),
  ];
}

interface ClickRowProps {
  click: LedgerClick;
  selected?: boolean;
  onPress: () => void;
}

/** One click of the ledger, with its verdict. */
export function ClickRow({ click, ...press }: ClickRowProps): ReactNode {
  const translation = useTranslation();
  const format = useFormat();
  const { fraudThreshold } = useActiveDomain();
  return (
    <ListRow
      testID="click"
      leading={<Flag country={click.country} />}
      title={click.ip}
      subtitle={joinFacts(format.dateTime(click.at), click.keyword ?? click.campaignName)}
      pills={clickPills(click, translation)}
      accessory={<ScoreBadge score={click.riskScore} threshold={fraudThreshold} />}
      {...press}
    />
  );
}
