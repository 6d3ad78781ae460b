import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RelatedActivity } from '@/components/activity/RelatedActivity';
import { useSyncWatch } from '@/components/blocks/useSyncWatch';
import { OutsideNotice } from '@/components/exclusions/OutsideNotice';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { flagOf } from '@/components/ui/Flag';
import { SideBySide } from '@/components/ui/SideBySide';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { BlockButton } from '@/components/visitors/BlockButton';
import { BlockChoices } from '@/components/visitors/BlockChoices';
import { ScoreReasons } from '@/components/visitors/ScoreReasons';
import { SessionList } from '@/components/visitors/SessionList';
import { VisitorActions } from '@/components/visitors/VisitorActions';
import { VisitorEvidence } from '@/components/visitors/VisitorEvidence';
import { VisitorProfile } from '@/components/visitors/VisitorProfile';
import { VisitorVerdict } from '@/components/visitors/VisitorVerdict';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function VisitorScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [choosing, setChoosing] = useState(false);
  const mayBlock = useMay('createBlock');
  const input = { params: { id }, query: { domainId: useActiveDomain().id } };
  const query = useQuery('getVisitor', input);
  useSyncWatch('getVisitor', input, query.data?.blocks);
  const { ip, country, city } = query.data ?? {};
  const choose = (): void => setChoosing(true);

  return (
    <Screen
      title={ip ?? t('visitor.title')}
      subtitle={
        country ? `${flagOf(country)} ${[city, format.country(country)].filter(Boolean).join(', ')}` : undefined
      }
      back="/visitors"
      fill
      footer={
        mayBlock &&
        query.data &&
        (query.data.blocked || !query.data.allowlistEntry) && <BlockButton visitor={query.data} onBlock={choose} />
      }
    >
      {query.error?.code === 'not_found' ? (
        <EmptyState icon="user-x" tone="neutral" title={t('visitor.gone.title')} message={t('visitor.gone.message')} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonCards />}>
          {(visitor) => (
            <>
              <SideBySide
                left={
                  <>
                    <VisitorVerdict visitor={visitor} />
                    <OutsideNotice value={visitor.ip} />
                    <ScoreReasons reasons={visitor.reasons} />
                    <VisitorProfile visitor={visitor} />
                  </>
                }
                right={
                  <>
                    <RelatedActivity subjects={[visitor.ip, visitor.deviceFingerprint, visitor.id]} />
                    <SessionList visitor={visitor} />
                    <VisitorEvidence visitor={visitor} />
                    {mayBlock && <VisitorActions visitor={visitor} onBlock={choose} />}
                  </>
                }
              />
              {choosing && <BlockChoices visitor={visitor} onClose={() => setChoosing(false)} />}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
