import type { Domain } from '@clickweir/contract';
import { isNamedProxy } from '@clickweir/contract/light';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { NAMED_PROXIES } from '@/generated/constants';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Names the proxies whose forwarded addresses count in the domain's log. */
export function ProxiesRow({ domain: { id, proxies } }: { domain: Domain }): ReactNode {
  const { t, errorText } = useTranslation();
  const { run, reset, isPending, error } = useMutation('updateDomain');
  const mayChange = useMay('updateDomain', id);
  const [isOpen, setIsOpen] = useState(false);
  const [names, setNames] = useState<string[]>([]);
  const [ranges, setRanges] = useState('');
  const labelOf = (entry: string): string => (isNamedProxy(entry) ? t(`logs.proxies.names.${entry}`) : entry);

  function open(): void {
    reset();
    setNames(proxies.filter(isNamedProxy));
    setRanges(proxies.filter((entry) => !isNamedProxy(entry)).join('\n'));
    setIsOpen(true);
  }

  async function save(): Promise<void> {
    const outcome = await run({ params: { id }, body: { proxies: [...names, ...(ranges.match(/[^\s,;]+/g) ?? [])] } });
    if (outcome.ok) setIsOpen(false);
  }

  const refusal = error && (error.code === 'invalid_input' ? t('logs.proxies.invalid') : errorText(error));
  return (
    <>
      <SettingsRow
        icon="network"
        label={t('logs.proxies.title')}
        hint={proxies.map(labelOf).join(', ') || t('logs.proxies.none')}
        onPress={mayChange ? open : undefined}
      />
      <Sheet
        visible={isOpen}
        title={t('logs.proxies.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.save')} loading={isPending} onPress={save} />}
      >
        <Text color="secondary">{t('logs.proxies.intro')}</Text>
        <RowGroup>
          {NAMED_PROXIES.map((name) => (
            <SwitchRow
              key={name}
              label={labelOf(name)}
              value={names.includes(name)}
              onChange={() => setNames(xor(names, [name]))}
            />
          ))}
        </RowGroup>
        <TextField
          multiline
          label={t('logs.proxies.others')}
          placeholder="203.0.113.0/24"
          value={ranges}
          onChangeText={setRanges}
          error={refusal ?? undefined}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
}
