import type { UsableGrant } from '@clickweir/contract';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { wordHostnames } from '@/components/team/team-words';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useAfterConnecting } from './useAfterConnecting';

interface GrantButtonProps extends Pick<ButtonProps, 'variant'> {
  grant: UsableGrant;
  domainId: string;
}

/** Connects a domain with a consent that the user gave for another, without a trip to the platform. */
export function GrantButton({ grant, domainId, variant }: GrantButtonProps): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const takeUp = useAfterConnecting(usePathname() === '/setup' ? 'setup' : undefined);
  const { run, isPending } = useMutation('connectWithGrant');

  async function connect(): Promise<void> {
    const outcome = await run({ body: { domainId, grantId: grant.id } });
    if (!outcome.ok) return toast(errorText(outcome.error), 'bad');
    const picker = takeUp(outcome.data);
    if (picker) router.push(picker);
  }

  return (
    <>
      <Button variant={variant} label={t('connect.grant.use')} loading={isPending} onPress={connect} />
      <Text variant="small">{t('connect.grant.hint', { domains: wordHostnames(grant.hostnames, t) })}</Text>
    </>
  );
}
