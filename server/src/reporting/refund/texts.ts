import type { Locale } from '@clickweir/contract';

export type RefundFacts = Record<'site' | 'from' | 'to' | 'adClicks' | 'fakeClicks' | 'rate', string>;

const en = {
  title: 'Evidence for an invalid-click investigation',
  request: "What Google's form asks for",
  customerId: 'Customer ID',
  noCustomerId: "Not connected. Give the client account's ID, not a manager account's.",
  contact: 'Contact e-mail',
  site: 'Site',
  dates: 'Dates',
  explanation: 'Explanation',
  judged: ({ site, from, to, adClicks, fakeClicks, rate }: RefundFacts): string =>
    `From ${from} to ${to}, we judged ${fakeClicks} of ${adClicks} Google ad clicks on ${site} (${rate}) to be invalid.`,
  alsoDenied: (count: string): string => `Further clicks from devices that we had blocked for abuse: ${count}.`,
  addressCount: (count: string): string => `Distinct IP addresses: ${count}.`,
  signs: (signs: string): string => `The most common signs were: ${signs}.`,
  closing:
    'The attached CSV lists each click with its time, GCLID, IP address, user agent, referrer, campaign and keyword. Please investigate them.',
  nothingFound: 'No Google ad click in these dates was judged fake, so there is nothing to ask Google to investigate.',
  adClicks: 'Ad clicks seen on the site',
  fakeClicks: 'Fake clicks',
  deniedClicks: 'Clicks from blocked devices',
  claimedClicks: 'Clicks claimed',
  fraudRate: 'Fraud rate',
  cost: 'Estimated cost',
  invalidClicks: 'Already found invalid by Google',
  chart: 'Clicks by day',
  campaigns: 'Affected campaigns',
  unknownCampaign: 'Campaign not known',
  keywords: 'Affected keywords',
  placements: 'Suspect publisher sites',
  addresses: 'IP addresses',
  reasons: 'Signs found',
  confirmed: "In Google's click report",
  shown: (count: string, outOf: string): string => `The first ${count} of ${outOf}. The CSV has them all.`,
  notes: 'Before you send it',
  noteList: [
    'Google alone decides whether a click was invalid. This pack is evidence, and promises no refund.',
    'Google investigates the last 60 days, and pays what it finds as credit.',
    'Google does not bill the clicks that it has already found invalid. Those overlap with the fake clicks here, so the two are never added.',
    "The cost is an estimate: each fake click at its campaign's average cost per click that day.",
    "The form also asks for ad groups. The CSV gives each click's ad group ID where it is known.",
  ],
  madeBy: (day: string): string => `Made by Clickweir on ${day}.`,
};

export type RefundTexts = typeof en;

const ptBR: RefundTexts = {
  title: 'Evidências para uma investigação de cliques inválidos',
  request: 'O que o formulário do Google pede',
  customerId: 'ID de cliente',
  noCustomerId: 'Não conectado. Informe o ID da conta de cliente, não o de uma conta de administrador.',
  contact: 'E-mail de contato',
  site: 'Site',
  dates: 'Período',
  explanation: 'Explicação',
  judged: ({ site, from, to, adClicks, fakeClicks, rate }) =>
    `De ${from} a ${to}, consideramos inválidos ${fakeClicks} de ${adClicks} cliques em anúncios do Google que chegaram a ${site} (${rate}).`,
  alsoDenied: (count) => `Outros cliques, de dispositivos que já tínhamos bloqueado por abuso: ${count}.`,
  addressCount: (count) => `Endereços IP distintos: ${count}.`,
  signs: (signs) => `Os sinais mais comuns foram: ${signs}.`,
  closing:
    'O CSV anexo lista cada clique com horário, GCLID, endereço IP, user agent, site de origem, campanha e palavra-chave. Solicitamos a investigação desses cliques.',
  nothingFound:
    'Nenhum clique em anúncios do Google foi considerado falso neste período, então não há o que pedir para investigar.',
  adClicks: 'Cliques que chegaram ao site',
  fakeClicks: 'Cliques falsos',
  deniedClicks: 'Cliques de dispositivos bloqueados',
  claimedClicks: 'Cliques contestados',
  fraudRate: 'Taxa de fraude',
  cost: 'Custo estimado',
  invalidClicks: 'Já considerados inválidos pelo Google',
  chart: 'Cliques por dia',
  campaigns: 'Campanhas afetadas',
  unknownCampaign: 'Campanha desconhecida',
  keywords: 'Palavras-chave afetadas',
  placements: 'Sites de editores suspeitos',
  addresses: 'Endereços IP',
  reasons: 'Sinais encontrados',
  confirmed: 'No relatório de cliques do Google',
  shown: (count, outOf) => `Mostrando ${count} de ${outOf}. O CSV traz a lista completa.`,
  notes: 'Antes de enviar',
  noteList: [
    'Só o Google decide se um clique foi inválido. Este pacote reúne evidências e não garante reembolso.',
    'O Google investiga os últimos 60 dias e devolve o que encontra na forma de crédito.',
    'O Google não cobra os cliques que já considerou inválidos. Eles coincidem em parte com os cliques falsos daqui, por isso os dois nunca são somados.',
    'O custo é uma estimativa: cada clique falso vale o custo médio por clique da campanha naquele dia.',
    'O formulário também pede os grupos de anúncios. O CSV traz o ID do grupo de cada clique, quando ele é conhecido.',
  ],
  madeBy: (day) => `Gerado pelo Clickweir em ${day}.`,
};

export const refundTexts: Record<Locale, RefundTexts> = { en, 'pt-BR': ptBR };
