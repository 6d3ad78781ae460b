import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ActivityRow } from './ActivityRow';

const SHOWN = 3;

interface RelatedActivityProps {
  /** Addresses, ranges, devices and ids of records. The first is the one that the user knows it by. */
  subjects: string[];
  onLeave?: () => void;
}

/** The latest changes that people made to a block, a visitor or an address. With none, it shows nothing. */
export function RelatedActivity({ subjects, onLeave }: RelatedActivityProps): ReactNode {
  const { t } = useTranslation();
  const about = subjects.join();
  const { data } = useQuery('listActivity', { query: { domainId: useActiveDomain().id, about, limit: SHOWN } });
  if (!data?.items.length) return null;

  function showAll(): void {
    onLeave?.();
    router.push({ pathname: '/activity', params: { about } });
  }

  return (
    <Section
      title={t('activity.title')}
      action={data.nextCursor ? { label: t('ui.viewAll'), onPress: showAll } : undefined}
    >
      {data.items.map((entry) => (
        <ActivityRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
