import type { RouteInput, RouteName, Routes } from '@clickweir/contract';
import { useState } from 'react';
import { useToast } from '@/components/ui/OverlayProvider';
import type { Outcome } from '@/services/api';
import { handOverFile } from '@/services/files';
import { callApi } from '@/store/call-api';
import { useAppStore } from '@/store/hooks';
import { useActiveDomain } from './useActiveDomain';
import { useTranslation } from './useTranslation';

export type FileRoute = { [Name in RouteName]: Routes[Name] extends { produces: string } ? Name : never }[RouteName];

export interface FileRequest<Name extends FileRoute> {
  route: Name;
  input: RouteInput<Name>;
  fileName: string;
  /** Goes before the name, in place of the active domain's hostname. */
  prefix?: string;
}

/** Hands one of the active domain's files to the user, and says so when that fails. */
export function useSaveFile<Name extends FileRoute>(
  { route, input, fileName, prefix }: FileRequest<Name>,
  handOver = handOverFile,
): { save: () => void; isPending: boolean } {
  const { errorText } = useTranslation();
  const store = useAppStore();
  const toast = useToast();
  const { hostname } = useActiveDomain();
  const [isPending, setIsPending] = useState(false);

  async function save(): Promise<void> {
    setIsPending(true);
    const outcome: Outcome<unknown> = await store.run(() => callApi({ name: route, input }));
    try {
      if (outcome.ok) await handOver(outcome.data as Response, `${prefix ?? hostname}-${fileName}`);
      else toast(errorText(outcome.error), 'bad');
    } catch {
      toast(errorText({ code: 'not_saved' }), 'bad');
    }
    setIsPending(false);
  }

  return { save, isPending };
}
