import type { RouteInput } from '@clickweir/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Outcome } from '@/services/api';
import { useMutation } from './useMutation';
import { useRouteForm, type RouteForm, type ValuesOf } from './useRouteForm';

export interface SentMail {
  email: string;
  resend: () => Promise<Outcome<unknown>>;
  /** Returns to the form, with what was typed. */
  startOver: () => void;
}

/** A form that asks the server to mail a link and a code. It starts with the address typed at Sign in. */
export function useMailRequest<Name extends 'signUp' | 'requestLink' | 'requestPasswordReset'>(
  name: Name,
  defaultValues: ValuesOf<Name>,
): RouteForm<ValuesOf<Name>> & { submit: () => void; sent: SentMail | null } {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useRouteForm(name, { ...defaultValues, email });
  const { run } = useMutation(name);
  const [sent, setSent] = useState<SentMail | null>(null);

  const submit = form.handleSubmit(async (body) => {
    const send: SentMail['resend'] = () => run({ body } as RouteInput<Name>);
    const outcome = await send();
    if (outcome.ok) setSent({ email: body.email.trim(), resend: send, startOver: () => setSent(null) });
    else form.showFailure(outcome.error);
  });

  return { ...form, submit: () => void submit(), sent };
}
