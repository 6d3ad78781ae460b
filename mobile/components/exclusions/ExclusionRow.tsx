import type { Exclusion } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { KIND_ICONS } from '@/components/blocks/block-look';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { palette } from '@/constants/colors';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useMay } from '@/hooks/useMay';
import { useTranslation } from '@/hooks/useTranslation';

interface ExclusionRowProps {
  domainId: string;
  exclusion: Exclusion;
  children?: ReactNode;
}

/** One entry of Google's list. It can be removed unless another domain's block rests on it. */
export function ExclusionRow({ domainId, exclusion, children }: ExclusionRowProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useAnnouncedMutation('deleteExclusion');
  const mayRemove = useMay('deleteExclusion', domainId);
  const { id, value, ours, neededBy } = exclusion;

  async function remove(): Promise<void> {
    const question = {
      title: t('exclusions.remove.title', { value }),
      message: t(neededBy ? 'exclusions.remove.unblocks' : 'exclusions.remove.message'),
      confirmLabel: t('exclusions.remove.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await removal.run({ params: { id }, query: { domainId } }, t('exclusions.remove.done', { value }));
  }

  const control = removal.isPending ? (
    <ActivityIndicator aria-hidden color={palette.link} />
  ) : (
    <IconButton bare icon="trash" label={t('exclusions.remove.label', { value })} onPress={() => void remove()} />
  );
  return (
    <ListRow
      testID="exclusion"
      icon={KIND_ICONS[value.includes('/') ? 'range' : 'ip']}
      tone={ours ? 'accent' : 'neutral'}
      title={value}
      subtitle={t(ours ? 'exclusions.byUs' : 'exclusions.byOthers')}
      pills={neededBy ? [{ label: t(`exclusions.neededBy.${neededBy}`), tone: 'info' }] : []}
      accessory={mayRemove && neededBy !== 'otherDomain' ? control : undefined}
    >
      {children}
    </ListRow>
  );
}
