import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space, typography } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomains } from '@/hooks/useDomains';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearch } from '@/i18n/search';

const SEARCHABLE_FROM = 8;

/** Names the active domain. A tap lists the others. */
export function DomainSwitcher(): ReactNode {
  const { t } = useTranslation();
  const active = useActiveDomain();
  const { domains, activate } = useDomains();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const shown = domains.filter(({ displayName, hostname }) => matchesSearch(`${displayName} ${hostname}`, search));

  function closeAnd(then?: () => void): void {
    setOpen(false);
    setSearch('');
    then?.();
  }

  return (
    <>
      <Touchable
        aria-label={t('ui.switchDomain', { hostname: active.hostname })}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Text variant="label" numberOfLines={1}>
          {active.hostname}
        </Text>
        <Icon name="chevron-down" color="secondary" size={size.iconSmall} />
      </Touchable>
      <Sheet
        visible={open}
        title={t('ui.yourDomains')}
        onClose={() => closeAnd()}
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
              selected={id === active.id}
              onPress={() => closeAnd(() => activate(id))}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches up over the title, so that the line itself can stay low.
  switcher: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -typography.title.lineHeight,
    paddingTop: typography.title.lineHeight,
  },
});
