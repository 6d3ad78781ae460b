import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EmailField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { DomainPicker } from '@/components/team/DomainPicker';
import { RolePicker } from '@/components/team/RolePicker';
import { useOwnDomains } from '@/components/team/useOwnDomains';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { INVITATION_DAYS } from '@/generated/constants';
import { useDomains } from '@/hooks/useDomains';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';

export default function InviteScreen(): ReactNode {
  const { t, locale } = useTranslation();
  const toast = useToast();
  const { run } = useMutation('inviteMember');
  const own = useOwnDomains();
  const { active } = useDomains();
  const { domainId = active?.id } = useLocalSearchParams<{ domainId?: string }>();
  // The least that can be given, so that a hurried invitation shows no client another's figures.
  const domainIds = own.filter(({ id }) => id === domainId).map(({ id }) => id);
  const { control, formState, handleSubmit, showFailure } = useRouteForm('inviteMember', {
    email: '',
    role: 'viewer',
    domainIds,
    locale,
  });
  const { field: role } = useController({ control, name: 'role' });
  const { field: domains } = useController({ control, name: 'domainIds' });
  const [isSent, setIsSent] = useState(false);
  useLeaveGuard(formState.isDirty && !isSent);

  // Only once the guard is down.
  useEffect(() => {
    if (isSent) goBack('/team');
  }, [isSent]);

  const submit = handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (!outcome.ok) return showFailure(outcome.error);
    toast(t('team.invite.sent', { email: outcome.data.email }));
    setIsSent(true);
  });

  const frame = { narrow: true, title: t('team.invite.title'), back: '/team' } as const;
  if (own.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState icon="lock" tone="neutral" title={t('access.refused.title')} message={t('team.noOwnDomains')} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <SubmitButton
          control={control}
          label={t('team.invite.submit')}
          disabled={domains.value?.length === 0}
          onPress={submit}
        />
      }
    >
      <EmailField
        control={control}
        name="email"
        autoComplete="off"
        hint={t('team.invite.hint', { days: INVITATION_DAYS })}
      />
      <RolePicker value={role.value} onChange={role.onChange} />
      <DomainPicker value={domains.value} onChange={domains.onChange} />
      <Text variant="small">{t('team.invite.ownerOnly')}</Text>
    </Screen>
  );
}
