import type { Domain, RouteBody } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/OverlayProvider';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMutation } from '@/hooks/useMutation';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { RehearsalResult } from './RehearsalResult';

interface RehearsalSheetProps {
  domain: Domain;
  edits: Pick<RouteBody<'updateDomain'>, 'fraudThreshold' | 'rules' | 'previousCountries'>;
  onSaved: () => void;
  onClose: () => void;
}

/** Shows what a threshold or rules would have done over the last 30 days, and only then saves them. */
export function RehearsalSheet({ domain, edits, onSaved, onClose }: RehearsalSheetProps): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const proposal = {
    domainId: domain.id,
    fraudThreshold: edits.fraudThreshold,
    rules: { ...domain.rules, ...edits.rules },
  };
  const rehearsal = useQuery('rehearse', { body: proposal }, { everyMs: null });
  const { run, isPending, error } = useMutation('updateDomain');

  async function save(): Promise<void> {
    if (!(await run({ params: { id: domain.id }, body: edits })).ok) return;
    onClose();
    onSaved();
    toast(t('common.saved'));
  }

  const buttons = (
    <>
      {error && <Notice tone="bad" message={errorText(error)} />}
      <Button label={t('common.save')} disabled={rehearsal.isLoading} loading={isPending} onPress={save} />
      <Button variant="secondary" label={t('common.discard.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('rehearsal.title')} footer={buttons} onClose={onClose}>
      <QueryView query={rehearsal} skeleton={<SkeletonRows count={3} />}>
        {(result) => <RehearsalResult {...result} />}
      </QueryView>
      <Text variant="small">{t('rehearsal.note')}</Text>
    </Sheet>
  );
}
