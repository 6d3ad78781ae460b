import type { RouteInput } from '@clickweir/contract';
import { useToast } from '@/components/ui/OverlayProvider';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFileExport, type FileRoute } from '@/hooks/useFileExport';
import { useTranslation } from '@/hooks/useTranslation';

export interface FileRequest<Name extends FileRoute> {
  route: Name;
  input: RouteInput<Name>;
  /** The domain's hostname goes before it. */
  fileName: string;
}

/** Hands one of the active domain's files to the user, and says so when that fails. */
export function useSaveFile<Name extends FileRoute>({
  route,
  input,
  fileName,
}: FileRequest<Name>): { save: () => void; isPending: boolean } {
  const { errorText } = useTranslation();
  const toast = useToast();
  const { hostname } = useActiveDomain();
  const files = useFileExport();

  async function save(): Promise<void> {
    const outcome = await files.save(route, input, `${hostname}-${fileName}`);
    if (!outcome.ok) toast(errorText(outcome.error), 'bad');
  }

  return { save, isPending: files.isPending };
}
