import type { Domain, RouteBody } from '@clickweir/contract';
import { useState, type ReactNode } from 'react';
import { AllDomainsSwitch } from '@/components/all-domains/AllDomainsSwitch';
import { useAllDomains } from '@/components/all-domains/useAllDomains';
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
import type { Failure } from '@/services/api';
import { RehearsalResult } from './RehearsalResult';

interface RehearsalSheetProps {
  domain: Domain;
  edits: Pick<RouteBody<'updateDomain'>, 'fraudThreshold' | 'rules' | 'previousCountries'>;
  /** Whether the choice of all domains starts out on. */
  forAll?: boolean;
  onSaved: () => void;
  onClose: () => void;
}

/** Shows what a threshold or rules would have done over the last 30 days, and only then saves them. */
export function RehearsalSheet({ domain, edits, forAll = false, onSaved, onClose }: RehearsalSheetProps): ReactNode {
  const { t, errorText } = useTranslation();
  const toast = useToast();
  const proposal = {
    domainId: domain.id,
    fraudThreshold: edits.fraudThreshold,
    rules: { ...domain.rules, ...edits.rules },
  };
  const rehearsal = useQuery('rehearse', { body: proposal }, { everyMs: null });
  const { run, isPending } = useMutation('updateDomain');
  const everywhere = useAllDomains('setRulesOnAllDomains');
  const [isForAll, setIsForAll] = useState(forAll);
  const [error, setError] = useState<Failure>();

  async function saveHere(): Promise<boolean> {
    const outcome = await run({ params: { id: domain.id }, body: edits });
    if (outcome.ok) toast(t('common.saved'));
    else setError(outcome.error);
    return outcome.ok;
  }

  function saveEverywhere(): Promise<boolean> {
    const title = t(edits.rules ? 'rules.title' : 'settings.protection.threshold');
    return everywhere.run(title, { ...proposal, rules: edits.rules && proposal.rules }, setError);
  }

  async function save(): Promise<void> {
    setError(undefined);
    if (!(await (isForAll ? saveEverywhere() : saveHere()))) return;
    onClose();
    onSaved();
  }

  const buttons = (
    <>
      {error && <Notice tone="bad" message={errorText(error)} />}
      <Button
        label={t('common.save')}
        disabled={rehearsal.isLoading}
        loading={isPending || everywhere.isPending}
        onPress={save}
      />
      <Button variant="secondary" label={t('common.discard.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('rehearsal.title')} footer={buttons} onClose={onClose}>
      <AllDomainsSwitch value={isForAll} onChange={setIsForAll} />
      {isForAll && (
        <Notice
          tone="waiting"
          message={t(edits.rules ? 'allDomains.replacesRules' : 'allDomains.replacesThreshold', {
            hostname: domain.hostname,
          })}
        />
      )}
      <QueryView query={rehearsal} skeleton={<SkeletonRows count={3} />}>
        {(result) => <RehearsalResult {...result} />}
      </QueryView>
      <Text variant="small">{t('rehearsal.note')}</Text>
    </Sheet>
  );
}
