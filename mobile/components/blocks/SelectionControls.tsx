import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/OverlayProvider';
import { TextLink } from '@/components/ui/TextLink';
import { space } from '@/constants/theme';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';
import type { BlockSelection } from './useBlockSelection';

/** Starts selecting, and then selects every loaded block or none. */
export function SelectLink({ selection, hasMore }: { selection: BlockSelection; hasMore: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isOn, selectable, chosen, set } = selection;
  const count = selectable.length;
  if (count === 0) return null;
  const action: Action =
    isOn && chosen.length < count
      ? {
          label: hasMore ? t('blocks.select.loaded', { count }) : t('blocks.select.all'),
          onPress: () => set(selectable),
        }
      : { label: t(isOn ? 'blocks.select.none' : 'blocks.select.start'), onPress: () => set([]) };
  return <TextLink {...action} role="button" style={styles.link} />;
}

/** The foot of the list while blocks are being selected. */
export function SelectionButtons({ selection: { chosen, end } }: { selection: BlockSelection }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useQueue();
  const count = chosen.length;

  async function unblock(): Promise<void> {
    const question = { title: t('blocks.select.title', { count }), message: t('blocks.select.message') };
    if (!(await confirm({ ...question, confirmLabel: t('blocks.unblock'), destructive: true }))) return;
    queue.unblockMany(chosen);
    end();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="lock-open"
        label={count > 0 ? t('blocks.select.unblock', { count }) : t('blocks.unblock')}
        disabled={count === 0}
        onPress={() => void unblock()}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={end} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -space.sm },
});
