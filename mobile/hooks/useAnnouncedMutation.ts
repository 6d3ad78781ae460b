import type { RouteInput, RouteName } from '@clickweir/contract';
import { useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from './useMutation';
import { useTranslation } from './useTranslation';

interface AnnouncedMutation<Name extends RouteName> {
  /** Resolves to whether the server accepted it. */
  run: (input: RouteInput<Name>, success?: string) => Promise<boolean>;
  isPending: boolean;
}

/** A change made by one tap, with no form to show its failure: a toast says how it went. */
export function useAnnouncedMutation<Name extends RouteName>(name: Name): AnnouncedMutation<Name> {
  const { errorText } = useTranslation();
  const toast = useToast();
  const mutation = useMutation(name);

  async function run(input: RouteInput<Name>, success?: string): Promise<boolean> {
    const outcome = await mutation.run(input);
    if (!outcome.ok) toast(errorText(outcome.error), 'bad');
    else if (success) toast(success);
    return outcome.ok;
  }

  return { run, isPending: mutation.isPending };
}
