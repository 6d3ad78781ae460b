import type { AllowlistEntry } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { AllowlistForm } from '@/components/blocks/AllowlistForm';
import { AllowMyAddress } from '@/components/blocks/AllowMyAddress';
import { KIND_ICONS } from '@/components/blocks/block-look';
import { RemoveAllowed } from '@/components/blocks/RemoveAllowed';
import { StillRemoving } from '@/components/blocks/StillRemoving';
import { OutsideNotice } from '@/components/exclusions/OutsideNotice';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { AskOwner } from '@/components/team/AskOwner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { joinFacts } from '@/components/ui/join-facts';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { useMay } from '@/hooks/useMay';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function AllowlistScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const domainId = useActiveDomain().id;
  const query = usePagedQuery('listAllowlist', { query: { domainId } });
  const [mayAdd, mayRemove] = [useMay('createAllowlistEntry'), useMay('deleteAllowlistEntry')];
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<AllowlistEntry>();

  return (
    <Screen
      title={t('allowlist.title')}
      back="/blocked"
      domainSwitcher
      scroll={false}
      footer={mayAdd && <Button label={t('allowlist.add')} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <Text color="secondary">{t('allowlist.intro')}</Text>
            <OutsideNotice filter="allowlisted" stored={false} />
            <StillRemoving domainId={domainId} entries={query.items} />
            {mayAdd && <AllowMyAddress domainId={domainId} entries={query.items} />}
          </>
        }
        renderItem={(entry) => (
          <ListRow
            testID="allowed"
            icon={KIND_ICONS[entry.kind]}
            tone="good"
            title={entry.value}
            subtitle={joinFacts(entry.note, format.relative(entry.createdAt))}
            accessory={
              mayRemove && (
                <IconButton
                  bare
                  icon="trash"
                  label={t('allowlist.remove.label', { value: entry.value })}
                  onPress={() => setRemoving(entry)}
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="user-check"
            tone="good"
            title={t('allowlist.empty.title')}
            message={t('allowlist.empty.message')}
          >
            {!mayAdd && <AskOwner />}
          </EmptyState>
        }
      />
      <AllowlistForm domainId={domainId} visible={adding} onClose={() => setAdding(false)} />
      {removing && <RemoveAllowed entry={removing} onClose={() => setRemoving(undefined)} />}
    </Screen>
  );
}
