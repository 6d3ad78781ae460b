import type { RouteBody } from '@clickweir/contract';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

interface Allowing {
  /** Resolves to whether the entry was added. A failure is shown as a toast, unless the caller shows it. */
  run: (entry: RouteBody<'createAllowlistEntry'>, showFailure?: (failure: Failure) => void) => Promise<boolean>;
  isPending: boolean;
}

/** Adds an allowlist entry. It asks first when the blocked range around it would take many slots, or not fit. */
export function useAllow(): Allowing {
  const { t, errorText } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const create = useMutation('createAllowlistEntry');

  const run: Allowing['run'] = async (body, showFailure = (failure) => toast(errorText(failure), 'bad')) => {
    const outcome = await create.run({ body });
    const split = !outcome.ok && outcome.error.problem?.split;
    if (split) {
      const loss = split.waiting > 0 ? ` ${t('allowlist.split.waiting', split)}` : '';
      const agreed = await confirm({
        title: t('allowlist.split.title', split),
        message: t('allowlist.split.message', split) + loss,
        confirmLabel: t('allowlist.split.confirm'),
      });
      return agreed && run({ ...body, split: true }, showFailure);
    }
    if (outcome.ok) toast(t('allowlist.added', { value: outcome.data.value }));
    else showFailure(outcome.error);
    return outcome.ok;
  };

  return { run, isPending: create.isPending };
}
