import type { MailRequested } from '@clickweir/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Outcome } from '@/services/api';
import { useAppSelector } from '@/store/hooks';
import { useMutation } from './useMutation';
import { useRouteForm, type RouteForm, type ValuesOf } from './useRouteForm';

export interface SentMail extends MailRequested {
  email: string;
  resend: () => Promise<Outcome<MailRequested>>;
  /** Returns to the form, with what was typed. */
  startOver: () => void;
}

type MailRoute = 'signUp' | 'requestLink' | 'requestPasswordReset';

/** A form that asks the server to mail a link and a code. It starts with the address typed at Sign in. */
export function useMailRequest<Name extends MailRoute>(
  name: Name,
  defaultValues: ValuesOf<Name>,
): RouteForm<ValuesOf<Name>> & { submit: () => void; sent: SentMail | null } {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const locale = useAppSelector(({ preferences }) => preferences.pickedLocale ?? undefined);
  const form = useRouteForm(name, { locale, ...defaultValues, email });
  const { run } = useMutation<MailRoute>(name);
  const [sent, setSent] = useState<SentMail | null>(null);

  const submit = form.handleSubmit(async (body) => {
    const request = { ...body, email: body.email.trim() };
    const resend: SentMail['resend'] = () => run({ body: request });
    const outcome = await resend();
    if (outcome.ok) setSent({ ...outcome.data, email: request.email, resend, startOver: () => setSent(null) });
    else form.showFailure(outcome.error);
  });

  return { ...form, submit: () => void submit(), sent };
}
