import type { Session, VisitorDetail } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import type { PillProps } from '@/components/ui/Pill';
import { ScoreBadge } from '@/components/ui/ScoreBadge';
import { Section } from '@/components/ui/Section';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n';
import { SessionSheet } from './SessionSheet';

const SHOWN_AT_FIRST = 5;

function pillsOf({ adClick, fake, denied, converted, platform }: Session, t: Translate): PillProps[] {
  const pills: PillProps[] = [];
  if (fake) pills.push({ label: t('visitor.session.fake'), tone: 'bad' });
  else if (adClick) pills.push({ label: t('visitor.session.adClick'), tone: 'accent' });
  if (platform === 'microsoft') pills.push({ label: t('ads.microsoft'), quiet: true });
  if (denied) pills.push({ label: t('visitor.session.denied'), tone: 'manual' });
  if (converted) pills.push({ label: t('visitor.session.converted'), tone: 'good' });
  return pills;
}

/** A visitor's sessions, newest first. Each opens its own score and reasons. */
export function SessionList({ visitor }: { visitor: VisitorDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fraudThreshold } = useActiveDomain();
  const [expanded, setExpanded] = useState(false);
  const [opened, setOpened] = useState<Session>();
  const all = usePagedQuery(
    'listVisitorSessions',
    expanded ? { params: { id: visitor.id }, query: { domainId: visitor.domainId } } : null,
  );
  const sessions = all.data?.items ?? (expanded ? visitor.sessions : visitor.sessions.slice(0, SHOWN_AT_FIRST));
  const hasMore = expanded ? all.hasMore : visitor.sessions.length > SHOWN_AT_FIRST;
  return (
    <Section title={t('visitor.sessions')}>
      {sessions.map((session) => (
        <ListRow
          key={session.id}
          testID="session"
          title={format.dateTime(session.startedAt)}
          subtitle={joinFacts(
            session.keyword ?? session.landingPath,
            t('visitor.session.pages', { count: session.pageViews }),
            session.durationSec !== null && format.duration(session.durationSec),
          )}
          pills={pillsOf(session, t)}
          accessory={<ScoreBadge score={session.riskScore} threshold={fraudThreshold} />}
          onPress={() => setOpened(session)}
        />
      ))}
      {hasMore && (
        <Button
          variant="plain"
          label={t('ui.showMore')}
          loading={all.isLoadingMore}
          onPress={expanded ? all.loadMore : () => setExpanded(true)}
        />
      )}
      {opened && <SessionSheet session={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
