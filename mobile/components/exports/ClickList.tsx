import { reasonTitle, VERDICTS, type LedgerClick, type Verdict } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { NothingYet } from '@/components/reports/NothingYet';
import { Chips } from '@/components/ui/Chips';
import { Flag } from '@/components/ui/Flag';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translation } from '@/i18n';
import { ClickSheet } from './ClickSheet';
import { FraudTiles } from './FraudTiles';

function pillsOf(
  { verdict, reasons: [weightiest], platform, denied, confirmed, sources }: LedgerClick,
  { t, locale }: Translation,
): PillProps[] {
  const isFake = verdict === 'fake';
  const label = joinFacts(t(`ledger.verdict.${verdict}`), isFake && weightiest && reasonTitle(weightiest.code, locale));
  const notes = [
    denied && t('ledger.denied'),
    confirmed ? t('ledger.confirmed') : platform && t(`ads.${platform}`),
    !sources.includes('tracker') && t('ledger.sources.log'),
  ];
  return [
    { label, tone: isFake ? 'bad' : 'good' },
    ...notes.flatMap((note) => (note ? { label: note, quiet: true } : [])),
  ];
}

interface ClickListProps {
  controls: ReactNode;
  verdict: Verdict | undefined;
  onFilter: (verdict: Verdict | undefined) => void;
}

/** Every ad click of the range, newest first, with its verdict. */
export function ClickList({ controls, verdict, onFilter }: ClickListProps): ReactNode {
  const translation = useTranslation();
  const { t } = translation;
  const format = useFormat();
  const { fraudThreshold } = useActiveDomain();
  const [opened, setOpened] = useState<LedgerClick>();
  const query = usePagedQuery('listClicks', { query: { ...useReportScope(), verdict } });
  const denied = query.data?.totals.deniedClicks;
  const filters = [undefined, ...VERDICTS].map((value) => ({ value, label: t(`ledger.filters.${value ?? 'all'}`) }));
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {controls}
            <FraudTiles {...query.data?.totals} />
            {!!denied && <Text variant="small">{t('ledger.deniedCount', { count: denied })}</Text>}
            <Chips label={t('ui.filter')} options={filters} value={verdict} onChange={onFilter} />
          </>
        }
        renderItem={(click) => (
          <ListRow
            testID="click"
            leading={<Flag country={click.country} />}
            title={click.ip}
            subtitle={joinFacts(format.dateTime(click.at), click.keyword ?? click.campaignName)}
            pills={pillsOf(click, translation)}
            accessory={<ScoreBadge score={click.riskScore} threshold={fraudThreshold} />}
            onPress={() => setOpened(click)}
          />
        )}
        empty={<NothingYet icon="list-checks" title={t('ledger.empty.title')} message={t('ledger.empty.message')} />}
      />
      {opened && <ClickSheet click={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
