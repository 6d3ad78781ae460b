import type { RouteInput, RouteName, Routes } from '@clickweir/contract';
import { useState } from 'react';
import { failed, type Outcome } from '@/services/api';
import { handOverFile } from '@/services/files';
import { callApi } from '@/store/call-api';
import { useAppStore } from '@/store/hooks';

export type FileRoute = { [Name in RouteName]: Routes[Name] extends { produces: string } ? Name : never }[RouteName];

interface FileExport {
  save: <Name extends FileRoute>(name: Name, input: RouteInput<Name>, fileName: string) => Promise<Outcome<unknown>>;
  isPending: boolean;
}

/** Fetches a file and hands it over: the share sheet on a phone, a download on the web. */
export function useFileExport(): FileExport {
  const store = useAppStore();
  const [isPending, setIsPending] = useState(false);

  const save: FileExport['save'] = async (name, input, fileName) => {
    setIsPending(true);
    try {
      const outcome: Outcome<unknown> = await store.run(() => callApi({ name, input }));
      if (outcome.ok) await handOverFile(outcome.data as Response, fileName);
      return outcome;
    } catch {
      return failed('not_saved');
    } finally {
      setIsPending(false);
    }
  };

  return { save, isPending };
}
