import type { AdSetsToRestore } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';

interface RetryButtonProps extends Pick<ButtonProps, 'label' | 'compact' | 'style'> {
  restore?: AdSetsToRestore;
}

/** Asks for the edits that Meta refused, or that a person undid, to be made again. */
export function RetryButton({ restore, ...button }: RetryButtonProps): ReactNode {
  const domainId = useActiveDomain().id;
  const { run, isPending } = useAnnouncedMutation('retryMetaProtection');
  if (!useMay('retryMetaProtection')) return null;
  return (
    <Button
      variant="secondary"
      icon="refresh-cw"
      loading={isPending}
      onPress={() => run({ body: { domainId, restore } })}
      {...button}
    />
  );
}
