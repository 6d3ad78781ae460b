import type { RouteInput, RouteName, RouteResponse } from '@clickweir/contract';
import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import routes from '@/generated/routes.json';
import { isAnswerLost, type Failure, type Outcome } from '@/services/api';
import { useAppStore } from '@/store/hooks';
import { mutate } from '@/store/mutate';

export interface Mutation<Name extends RouteName> {
  /** Never throws. Running it again after a lost answer gets that answer, and does not make the change twice. */
  run: (input: RouteInput<Name>) => Promise<Outcome<RouteResponse<Name>>>;
  isPending: boolean;
  error: Failure | null;
  reset: () => void;
}

// Setting a value twice is harmless, while a replayed answer could hide what another device set in between.
const SETS_VALUES = ['PATCH', 'PUT'];

/** A change that needs the server now. Those that can wait for the network go through `useQueue`. */
export function useMutation<Name extends RouteName>(name: Name): Mutation<Name> {
  const store = useAppStore();
  const [pending, setPending] = useState(0);
  const [error, setError] = useState<Failure | null>(null);
  const unanswered = useRef<{ input: RouteInput<Name>; key: string }>(null);
  const lastCall = useRef<Promise<unknown>>(null);

  const run = useCallback(
    async (input: RouteInput<Name>) => {
      setError(null);
      setPending((count) => count + 1);
      const last = unanswered.current;
      const key = last && isEqual(last.input, input) ? last.key : nanoid();
      const setsValues = SETS_VALUES.includes(routes[name].method);
      const send = (): Promise<Outcome<RouteResponse<Name>>> =>
        store.run(() => mutate({ name, input }, setsValues ? undefined : key));
      // Values go out in turn, or an earlier one could arrive last and stay.
      const call = setsValues && lastCall.current ? lastCall.current.then(send) : send();
      lastCall.current = call;
      const outcome = await call;
      unanswered.current = !outcome.ok && isAnswerLost(outcome.error) ? { input, key } : null;
      setPending((count) => count - 1);
      if (!outcome.ok) setError(outcome.error);
      return outcome;
    },
    [store, name],
  );

  return { run, isPending: pending > 0, error, reset: useCallback(() => setError(null), []) };
}
