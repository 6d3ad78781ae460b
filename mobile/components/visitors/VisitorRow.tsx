import type { VisitorListItem } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { SYNC_TONES } from '@/components/blocks/block-look';
import { Flag } from '@/components/ui/Flag';
import { joinFacts, unbroken } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n';
import { raisedFlags } from './flags';

const FURTHEST_FIRST = ['synced', 'pending', 'failed', 'removing'] as const;

export function visitorPills({ flags, blocks }: VisitorListItem, t: Translate): PillProps[] {
  const pills = raisedFlags(flags, t);
  const state = FURTHEST_FIRST.find((candidate) => blocks.some(({ syncState }) => syncState === candidate));
  if (state === 'synced') pills.push({ label: t('visitors.blocked'), tone: 'bad' });
  else if (state) pills.push({ label: t(`visitor.blockIs.${state}`), tone: SYNC_TONES[state] });
  return pills;
}

interface VisitorRowProps {
  visitor: VisitorListItem;
  threshold: number;
  /** Given while visitors are being selected. */
  selected?: boolean;
  onPress: () => void;
}

/** An address, where it is, its ad clicks, what stands out about it, and its score. */
export function VisitorRow({ visitor, threshold, ...press }: VisitorRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { ip, country, city, isp, lastSeen, riskScore, adClicks, fakeClicks } = visitor;
  return (
    <ListRow
      testID="visitor"
      leading={<Flag country={country} />}
      title={ip}
      subtitle={joinFacts(city ?? (country && format.country(country)), isp, unbroken(format.relative(lastSeen)))}
      pills={visitorPills(visitor, t)}
      accessory={<ScoreBadge score={riskScore} threshold={threshold} />}
      {...press}
    >
      {adClicks > 0 && (
        <Text variant="caption" color="main">
          {joinFacts(
            t('visitors.adClicks', { count: adClicks }),
            fakeClicks > 0 && unbroken(t('visitors.fakeClicks', { count: fakeClicks })),
          )}
        </Text>
      )}
    </ListRow>
  );
}
