import type { Locale } from '@clickweir/contract';

const en = {
  signUp: {
    subject: 'Confirm your Clickweir account',
    lead: 'Confirm this address to finish creating your account.',
    action: 'Confirm my address',
  },
  signIn: { subject: 'Sign in to Clickweir', lead: 'Here is the sign-in link you asked for.', action: 'Sign in' },
  alreadySignedUp: {
    subject: 'You already have a Clickweir account',
    lead: 'Someone tried to sign up with this address. Your password has not changed, and this link signs you in.',
    action: 'Sign in',
  },
  reset: {
    subject: 'Choose your Clickweir password',
    lead: 'Choose a new password for your account. Every other device will be signed out.',
    action: 'Choose a password',
  },
  code: 'Or type this code in the app:',
  footer: 'The link and the code work once, for 15 minutes. If you did not ask for them, ignore this mail.',
};

export const accountTexts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    signUp: {
      subject: 'Confirme sua conta no Clickweir',
      lead: 'Confirme este endereço para terminar de criar sua conta.',
      action: 'Confirmar meu e-mail',
    },
    signIn: { subject: 'Entre no Clickweir', lead: 'Aqui está o link de acesso que você pediu.', action: 'Entrar' },
    alreadySignedUp: {
      subject: 'Você já tem uma conta no Clickweir',
      lead: 'Alguém tentou criar uma conta com este endereço. Sua senha não mudou, e você pode entrar por este link.',
      action: 'Entrar',
    },
    reset: {
      subject: 'Escolha sua senha do Clickweir',
      lead: 'Escolha uma nova senha para sua conta. Os outros aparelhos serão desconectados.',
      action: 'Escolher uma senha',
    },
    code: 'Ou digite este código no app:',
    footer: 'O link e o código valem uma única vez, por 15 minutos. Se você não os pediu, ignore este e-mail.',
  },
};
