import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearch } from '@/i18n/search';

const SEARCHABLE_FROM = 8;

/** The user's domains. A tap makes one the active one. */
export function DomainSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { domains, active, activate } = useDomains();
  const [search, setSearch] = useState('');
  const shown = domains.filter(({ displayName, hostname }) => matchesSearch(`${displayName} ${hostname}`, search));

  function closeAnd(then: () => void): void {
    onClose();
    then();
  }

  return (
    <Sheet
      visible
      title={t('ui.yourDomains')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('ui.allDomains')}
          onPress={() => closeAnd(() => router.push('/domains'))}
        />
      }
    >
      {domains.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      <RowGroup>
        {shown.length === 0 && <SettingsRow label={t('ui.noMatch')} />}
        {shown.map(({ id, displayName, hostname }) => (
          <SettingsRow
            key={id}
            icon="globe"
            label={displayName}
            hint={hostname}
            selected={id === active?.id}
            onPress={() => closeAnd(() => activate(id))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
