import type { Domain } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_OTHER_HOSTNAMES } from '@/generated/constants';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { readableHostname } from '@/i18n/hostname';
import { changeOfHostnames } from './hostname-change';

function AddHostnameRow({ domain }: { domain: Domain }): ReactNode {
  const { t, errorText } = useTranslation();
  const { run, isPending } = useMutation('updateDomain');
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string>();

  function edit(text: string): void {
    setTyped(text);
    setRefusal(undefined);
  }

  async function add(): Promise<void> {
    if (!typed.trim()) return setRefusal(t('fieldErrors.required'));
    const outcome = await run(changeOfHostnames(domain, [...domain.otherHostnames, typed]));
    if (!outcome.ok) return setRefusal(errorText(outcome.error));
    const isNew = outcome.data.otherHostnames.some((hostname) => !domain.otherHostnames.includes(hostname));
    if (!isNew) return setRefusal(t('install.hostnames.covered'));
    edit('');
    setIsOpen(false);
  }

  return (
    <>
      <SettingsRow icon="plus" label={t('install.hostnames.add')} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('install.hostnames.add')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('install.hostnames.save')} loading={isPending} onPress={add} />}
      >
        <TextField
          label={t('install.hostnames.field')}
          placeholder={t('domains.form.hostnameExample')}
          value={typed}
          onChangeText={edit}
          onSubmitEditing={add}
          error={refusal}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
}

/** The hostnames that a domain covers besides its own. */
export function OtherHostnames({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useAnnouncedMutation('updateDomain');
  const mayChange = useMay('updateDomain', domain.id);

  async function remove(stored: string): Promise<void> {
    const isSure = await confirm({
      title: t('install.hostnames.removeTitle', { hostname: readableHostname(stored) }),
      message: t('install.hostnames.removeMessage'),
      confirmLabel: t('install.hostnames.removeConfirm'),
      destructive: true,
    });
    const others = domain.otherHostnames.filter((hostname) => hostname !== stored);
    if (isSure) await run(changeOfHostnames(domain, others));
  }

  if (!mayChange && domain.otherHostnames.length === 0) return null;
  const footer = t('install.hostnames.footer', { hostname: domain.hostname, most: MAX_OTHER_HOSTNAMES });
  return (
    <RowGroup title={t('install.hostnames.title')} footer={footer}>
      {domain.otherHostnames.map((stored) => {
        const hostname = readableHostname(stored);
        const label = t('install.hostnames.remove', { hostname });
        const control = mayChange && <IconButton bare icon="trash" label={label} onPress={() => remove(stored)} />;
        return <SettingsRow key={stored} icon="globe" label={hostname} control={control} />;
      })}
      {mayChange && <AddHostnameRow domain={domain} />}
    </RowGroup>
  );
}
