import type { MailProof, RouteInput, SignIn } from '@clickweir/contract';
import { callApi } from '@/store/call-api';
import { useAppStore } from '@/store/hooks';
import { startSession } from '@/store/session/actions';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';
import { useRouteForm, type RouteForm, type ValuesOf } from './useRouteForm';

/** A form whose answer is a session. */
export function useSignInForm<Name extends 'login' | 'redeemLink' | 'resetPassword' | 'joinByInvitation'>(
  name: Name,
  defaultValues: ValuesOf<Name>,
  onSignedIn?: () => void,
): RouteForm<ValuesOf<Name>> & { submit: () => void } {
  const store = useAppStore();
  const form = useRouteForm(name, defaultValues);
  const confirmSwitch = useConfirmAccountSwitch();

  const submit = form.handleSubmit(async (body) => {
    const goAhead = await confirmSwitch((body as MailProof).token);
    if (!goAhead.ok) return form.showFailure(goAhead.error);
    if (!goAhead.data) return;

    const outcome = await store.run(() => callApi({ name, input: { body } as RouteInput<Name> }));
    if (!outcome.ok) return form.showFailure(outcome.error);
    await store.run(() => startSession(outcome.data as SignIn));
    onSignedIn?.();
  });

  return { ...form, submit: () => void submit() };
}
