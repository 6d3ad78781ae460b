import type { LeftBehind, Locale, Platform } from '@clickweir/contract';
import type { Letter } from '../../core/mail/compose';

interface Facts {
  site: string;
  name: string;
  account: string;
}
type Wording = Record<Platform | 'subject' | 'lead' | 'open' | 'footer', string>;

const PLATFORMS = {
  google: { name: 'Google Ads', url: 'https://ads.google.com/' },
  meta: { name: 'Meta Ads', url: 'https://adsmanager.facebook.com/' },
};

const WORDINGS: Record<Locale, (facts: Facts) => Wording> = {
  en: ({ site, name, account }) => ({
    subject: `Some exclusions stay in ${name}`,
    lead: `${site} is no longer connected to the ${name} account ${account}, and Clickweir could not undo its changes there.`,
    google:
      'These are still excluded from your ads. You can remove an address under IP exclusions in the account settings, and a site, app or channel from the excluded placements:',
    meta: "These ad sets still exclude Clickweir's audience. You can remove it in each one's audience settings:",
    open: `Open ${name}`,
    footer: 'Keep this mail until you have removed them.',
  }),
  'pt-BR': ({ site, name, account }) => ({
    subject: `Algumas exclusões continuam no ${name}`,
    lead: `${site} não está mais conectado à conta ${account} do ${name}, e o Clickweir não conseguiu desfazer suas alterações nela.`,
    google:
      'Estes itens continuam excluídos dos seus anúncios. Você pode remover um endereço em Exclusões de IP, nas configurações da conta, e um site, app ou canal nos posicionamentos excluídos:',
    meta: 'Estes conjuntos de anúncios ainda excluem o público do Clickweir. Você pode removê-lo nas configurações de público de cada um:',
    open: `Abrir o ${name}`,
    footer: 'Guarde este e-mail até terminar a remoção.',
  }),
};

export function leftBehindLetter(facts: LeftBehind & { hostname: string; locale: Locale }): Letter {
  const { platform, externalAccountId: account, entries, hostname: site, locale } = facts;
  const { name, url } = PLATFORMS[platform];
  const words = WORDINGS[locale]({ site, name, account });
  return {
    subject: words.subject,
    paragraphs: [words.lead, words[platform], entries.join('\n')],
    action: { label: words.open, url },
    footer: words.footer,
  };
}
