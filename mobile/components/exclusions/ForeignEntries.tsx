import type { ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { joinFacts } from '@/components/ui/join-facts';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** How many entries were made outside Clickweir, and the way to remove them all. */
export function ForeignEntries({ domainId, count }: { domainId: string; count: number }): ReactNode {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, isPending } = useMutation('removeForeignExclusions');
  const label = t('exclusions.foreign.action');

  async function removeAll(): Promise<void> {
    const question = { title: t('exclusions.foreign.question'), message: t('exclusions.foreign.warning') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    const outcome = await run({ body: { domainId } });
    if (!outcome.ok) return toast(errorText(outcome.error), 'bad');
    const { removed, kept, failed } = outcome.data;
    const report = joinFacts(
      t('exclusions.foreign.removed', { count: removed }),
      kept > 0 && t('exclusions.foreign.kept', { count: kept }),
      failed > 0 && t('exclusions.foreign.failed', { count: failed }),
    );
    toast(report, failed > 0 ? 'bad' : 'good');
  }

  return (
    <Card title={t('exclusions.foreign.title', { count })}>
      <Text variant="small">{t('exclusions.foreign.message')}</Text>
      <May route="removeForeignExclusions" otherwise={<AskOwner />}>
        <Button compact variant="secondary" icon="trash" label={label} loading={isPending} onPress={removeAll} />
      </May>
    </Card>
  );
}
