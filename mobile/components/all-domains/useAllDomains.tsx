import type { DomainResults, RouteBody, RouteInput } from '@clickweir/contract';
import { useShowSheet, useToast } from '@/components/ui/OverlayProvider';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomains } from '@/hooks/useDomains';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';
import { ResultsSheet } from './ResultsSheet';

/** How many domains "all" means here: those of the active domain's owner that the user manages. */
export function useDomainCount(): number {
  const active = useActiveDomain();
  const { domains } = useDomains();
  if (active.role === 'viewer') return 0;
  return domains.filter(({ userId, role }) => userId === active.userId && role !== 'viewer').length;
}

type AllDomainsRoute = 'addToAllDomains' | 'removeFromAllDomains' | 'setRulesOnAllDomains';

interface AllDomainsChange<Name extends AllDomainsRoute> {
  /** Resolves to whether the server took it. A failure is shown as a toast, unless the caller shows it. */
  run: (title: string, body: RouteBody<Name>, showFailure?: (failure: Failure) => void) => Promise<boolean>;
  isPending: boolean;
}

/** Makes a change on all those domains, and then shows what became of it on each. */
export function useAllDomains<Name extends AllDomainsRoute>(name: Name): AllDomainsChange<Name> {
  const { errorText } = useTranslation();
  const toast = useToast();
  const showSheet = useShowSheet();
  const mutation = useMutation(name);
  const isRemoval = name === 'removeFromAllDomains';

  return {
    async run(title, body, showFailure = (failure) => toast(errorText(failure), 'bad')) {
      const outcome = await mutation.run({ body } as RouteInput<Name>);
      if (!outcome.ok) showFailure(outcome.error);
      else {
        const results = outcome.data as DomainResults;
        showSheet((onClose) => <ResultsSheet {...{ title, results, isRemoval, onClose }} />);
      }
      return outcome.ok;
    },
    isPending: mutation.isPending,
  };
}
