import { routes, type Locale, type Problem } from '@clickweir/contract';
import type { Request } from 'express';
import { noticePage } from './notice-page';

const en = {
  titles: { badLink: 'This link does not work', serverFault: 'Something went wrong' },
  badLink: 'It may be old, or cut off. Check that you have the whole address.',
  badUnsubscribeLink: 'It may be old, or cut off. To stop the weekly digest, switch it off in Settings.',
  serverFault: 'The fault is ours. Reload this page in a moment.',
  appLink: 'Open Clickweir',
};

const texts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    titles: { badLink: 'Este link não funciona', serverFault: 'Algo deu errado' },
    badLink: 'Ele pode ser antigo ou estar cortado. Confira se o endereço está completo.',
    badUnsubscribeLink:
      'Ele pode ser antigo ou estar cortado. Para não receber mais o resumo semanal, desative-o em Ajustes.',
    serverFault: 'A falha é nossa. Recarregue esta página em instantes.',
    appLink: 'Abrir o Clickweir',
  },
};

/** The page that stands for a problem document when a person opened the address, or null for a program. */
export function errorPageFor(request: Request, { status }: Problem): string | null {
  const isUnsubscribing = request.originalUrl.startsWith(`/api${routes.unsubscribe.path}`);
  const isBrowsing = !request.get('Authorization') && request.accepts('json', 'html') === 'html';
  if (!isUnsubscribing && !(isBrowsing && request.method === 'GET')) return null;

  const locale = request.acceptsLanguages('en', 'pt') === 'pt' ? 'pt-BR' : 'en';
  const { titles, appLink, ...causes } = texts[locale];
  const fault = status >= 500 ? 'serverFault' : 'badLink';
  const text = causes[fault === 'badLink' && isUnsubscribing ? 'badUnsubscribeLink' : fault];
  return noticePage({ locale, title: titles[fault], text, appLink });
}
