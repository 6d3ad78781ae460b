import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CheckResult } from '@/components/check/CheckResult';
import { useAddressCheck } from '@/components/check/useAddressCheck';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

export default function CheckScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const { address = '' } = useLocalSearchParams<{ address?: string }>();
  const [typed, setTyped] = useState(address);
  const query = useAddressCheck(domainId, address);
  const isAsked = address !== '' && typed.trim() === address;
  const fault = query.error?.problem?.errors?.[0]?.code;

  function check(): void {
    Keyboard.dismiss();
    if (isAsked) query.refresh();
    else router.setParams({ address: typed.trim() });
  }

  return (
    <Screen narrow title={t('settings.manage.check')} back="/blocked" domainSwitcher>
      <TextField
        label={t('check.field')}
        hint={isAsked ? undefined : t('check.hint')}
        error={isAsked && fault ? t(`fieldErrors.${fault}`) : undefined}
        placeholder="203.0.113.9"
        value={typed}
        onChangeText={setTyped}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={check}
      />
      <Button
        variant={isAsked ? 'secondary' : 'primary'}
        label={t('check.submit')}
        disabled={typed.trim() === ''}
        loading={isAsked && (query.isLoading || query.isRefreshing)}
        onPress={check}
      />
      {isAsked && !fault && (
        <QueryView query={query}>{(found) => <CheckResult domainId={domainId} check={found} />}</QueryView>
      )}
    </Screen>
  );
}
