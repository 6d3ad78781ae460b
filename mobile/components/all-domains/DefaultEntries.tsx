import type { EntryList, ListEntry } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { FormError } from '@/components/forms/FormError';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';

function EntryForm({ list, onClose }: { list: EntryList; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useMutation('addDefaultEntry');
  const form = useRouteForm('addDefaultEntry', { list, value: '', note: '' });
  const isPlacement = list === 'placements';

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (outcome.ok) onClose();
    else form.showFailure(outcome.error);
  });

  const button = <Button label={t('defaults.confirm')} loading={isPending} onPress={submit} />;
  return (
    <Sheet visible title={t(`defaults.add.${list}`)} footer={button} onClose={onClose}>
      <FormField
        control={form.control}
        name="value"
        label={t(isPlacement ? 'defaults.placementField' : 'defaults.addressField')}
        placeholder={isPlacement ? 'games.example' : '203.0.113.9'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {!isPlacement && (
        <FormField control={form.control} name="note" label={t('allowlist.note')} onSubmitEditing={submit} />
      )}
      <FormError control={form.control} />
    </Sheet>
  );
}

/** What new domains start with on one list. A change here is saved at once. */
export function DefaultEntries({ list, entries }: { list: EntryList; entries: ListEntry[] }): ReactNode {
  const { t } = useTranslation();
  const removal = useAnnouncedMutation('removeDefaultEntry');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <RowGroup title={t(`defaults.lists.${list}`)}>
        {entries.map(({ value, note }) => (
          <SettingsRow
            key={value}
            label={value}
            hint={note}
            control={
              <IconButton
                bare
                icon="trash"
                label={t('allowlist.remove.label', { value })}
                onPress={() => void removal.run({ body: { list, value } })}
              />
            }
          />
        ))}
        <SettingsRow icon="plus" label={t(`defaults.add.${list}`)} onPress={() => setIsAdding(true)} />
      </RowGroup>
      {isAdding && <EntryForm list={list} onClose={() => setIsAdding(false)} />}
    </>
  );
}
