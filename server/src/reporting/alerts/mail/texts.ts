import type { Locale, MailTopic } from '@clickweir/contract';
import { uniq } from 'lodash-es';

const en = {
  alerts: (count: string): string => `${count} alerts`,
  domains: (count: string): string => `${count} domains`,
  more: (count: string): string => `More alerts in the app: ${count}.`,
  open: (site: string): string => `Open ${site} in Clickweir`,
  openApp: 'Open in Clickweir',
  openAll: 'See all alerts',
  footer: (topics: string): string => `You get email about ${topics}. You can change that in Settings.`,
  askToStop: 'Stop these alerts by email?',
  covers: (topics: string): string =>
    `This covers email about ${topics}, for all your domains. The alerts stay in the app, and you can switch the email on again in Settings.`,
  topics: {
    connections: 'ad accounts that stop working',
    tracking: 'visits that stop arriving',
    exclusions: 'blocks that do not reach Google Ads',
    meta: 'trouble with Meta Ads',
    webhooks: 'webhooks that are switched off',
    serverKeys: 'server keys that need renewing',
    fraudSpikes: 'fraud spikes',
    removals: 'removals that fail',
    placements: 'placements',
    leads: 'new leads',
    blocks: 'new blocks',
  } satisfies Record<MailTopic, string>,
};

export const alertMailTexts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    alerts: (count) => `${count} alertas`,
    domains: (count) => `${count} domínios`,
    more: (count) => `Outros alertas no app: ${count}.`,
    open: (site) => `Abrir ${site} no Clickweir`,
    openApp: 'Abrir no Clickweir',
    openAll: 'Ver todos os alertas',
    footer: (topics) => `Você recebe e-mails sobre ${topics}. Você pode mudar isso em Ajustes.`,
    askToStop: 'Parar de receber estes alertas por e-mail?',
    covers: (topics) =>
      `Vale para os e-mails sobre ${topics}, em todos os seus domínios. Os alertas continuam no app, e você pode reativar os e-mails em Ajustes.`,
    topics: {
      connections: 'contas de anúncios que param de funcionar',
      tracking: 'visitas que param de chegar',
      exclusions: 'bloqueios que não chegam ao Google Ads',
      meta: 'problemas com o Meta Ads',
      webhooks: 'webhooks desativados',
      serverKeys: 'chaves do servidor a renovar',
      fraudSpikes: 'picos de fraude',
      removals: 'remoções que falham',
      placements: 'posicionamentos',
      leads: 'novos leads',
      blocks: 'novos bloqueios',
    },
  },
};

export function listTopics(topics: MailTopic[], locale: Locale): string {
  return new Intl.ListFormat(locale).format(uniq(topics).map((topic) => alertMailTexts[locale].topics[topic]));
}
