import type { Locale } from '@clickweir/contract';

export const subscriptionTexts: Record<Locale, { unsubscribe: string; stopped: string }> = {
  en: { unsubscribe: 'Unsubscribe', stopped: 'You are unsubscribed' },
  'pt-BR': { unsubscribe: 'Cancelar inscrição', stopped: 'Inscrição cancelada' },
};
