import type { RouteInput, RouteName, RouteResponse } from '@clickweir/contract';
import { useCallback, useState } from 'react';
import type { Failure, Outcome } from '@/services/api';
import { useAppStore } from '@/store/hooks';
import { mutate } from '@/store/mutate';

export interface Mutation<Name extends RouteName> {
  /** Never throws. */
  run: (input: RouteInput<Name>) => Promise<Outcome<RouteResponse<Name>>>;
  isPending: boolean;
  error: Failure | null;
  reset: () => void;
}

/** A change that needs the server now. Those that can wait for the network go through `useQueue`. */
export function useMutation<Name extends RouteName>(name: Name): Mutation<Name> {
  const store = useAppStore();
  const [pending, setPending] = useState(0);
  const [error, setError] = useState<Failure | null>(null);

  const run = useCallback(
    async (input: RouteInput<Name>) => {
      setError(null);
      setPending((count) => count + 1);
      const outcome = await store.run(() => mutate({ name, input }));
      setPending((count) => count - 1);
      if (!outcome.ok) setError(outcome.error);
      return outcome;
    },
    [store, name],
  );

  return { run, isPending: pending > 0, error, reset: useCallback(() => setError(null), []) };
}
