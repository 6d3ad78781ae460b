import type { ReactNode } from 'react';
import { useToast } from '@/components/ui/OverlayProvider';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Has the server send this phone a push. */
export function TestPushRow(): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const { run, isPending } = useMutation('sendTestPush');

  async function send(): Promise<void> {
    const outcome = await run({});
    if (!outcome.ok) toast(errorText(outcome.error), 'bad');
    else if (outcome.data.registered && !outcome.data.refusal) toast(t('settings.alerts.testSent'));
    else toast(t('settings.alerts.refused'), 'bad');
  }

  return (
    <SettingsRow
      icon="smartphone"
      label={t('settings.alerts.test')}
      hint={t('settings.alerts.testHint')}
      loading={isPending}
      onPress={send}
    />
  );
}
