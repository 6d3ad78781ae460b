import type { Locale } from '@clickweir/contract';

const en = {
  andMore: (count: string): string => `${count} more`,
  blocked: (values: string, site: string, one: boolean): string =>
    `${values} ${one ? 'was' : 'were'} blocked on ${site}.`,
  listed: (values: string, site: string, one: boolean): string =>
    `${values} ${one ? 'was' : 'were'} put on the block list of ${site}.`,
  noneExcluded: 'Not excluded in Google Ads so far.',
  someExcluded: (count: string): string => `Excluded in Google Ads so far: ${count}.`,
  removedSince: 'Since taken off again.',
  unlisted: (values: string, site: string, one: boolean): string =>
    `${values} ${one ? 'was' : 'were'} taken off the block list of ${site}.`,
  lead: (site: string, facts: string): string => `New lead for ${site}: ${facts}.`,
  conversion: (site: string, facts: string): string => `New conversion on ${site}: ${facts}.`,
  conversions: (count: string, site: string): string => `${count} new conversions on ${site}.`,
  form: (name: string): string => `form “${name}”`,
  order: (id: string): string => `order ${id}`,
  score: (score: number): string => `fraud score ${score}`,
  test: 'This is a test from Clickweir. Your webhook works.',
};

export const webhookTexts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    andMore: (count) => `mais ${count}`,
    blocked: (values, site, one) => `${values} ${one ? 'foi bloqueado' : 'foram bloqueados'} em ${site}.`,
    listed: (values, site, one) => `${values} ${one ? 'entrou' : 'entraram'} na lista de bloqueios de ${site}.`,
    noneExcluded: 'Sem exclusão no Google Ads até agora.',
    someExcluded: (count) => `Excluídos no Google Ads até agora: ${count}.`,
    removedSince: 'A inclusão já foi desfeita.',
    unlisted: (values, site, one) => `${values} ${one ? 'saiu' : 'saíram'} da lista de bloqueios de ${site}.`,
    lead: (site, facts) => `Novo lead para ${site}: ${facts}.`,
    conversion: (site, facts) => `Nova conversão em ${site}: ${facts}.`,
    conversions: (count, site) => `${count} novas conversões em ${site}.`,
    form: (name) => `formulário “${name}”`,
    order: (id) => `pedido ${id}`,
    score: (score) => `pontuação de fraude ${score}`,
    test: 'Este é um teste do Clickweir. Seu webhook funciona.',
  },
};
