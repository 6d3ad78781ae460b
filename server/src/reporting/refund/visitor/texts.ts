import type { Locale } from '@clickweir/contract';

const en = {
  title: "Evidence of one visitor's ad clicks",
  visitor: 'The visitor',
  place: 'Approximate location',
  adClicks: 'Ad clicks',
  fakeClicks: 'Fake clicks',
  chart: 'Clicks by day',
  signs: 'Signs found',
  clicks: 'Clicks',
  ad: 'Ad and click ID',
  verdict: 'Verdict, risk score and reasons',
  shown: (shown: string, all: string): string => `The latest ${shown} of ${all} clicks. The spreadsheet has them all.`,
  noClicks: 'No ad click of this visitor is on record.',
  caveat:
    "A visitor is one IP address with one device, and does not identify a person. The verdicts are Clickweir's, not the ad platform's. Only the clicks that are still kept are counted.",
};
export type EvidenceTexts = typeof en;

export const evidenceTexts: Record<Locale, EvidenceTexts> = {
  en,
  'pt-BR': {
    title: 'Evidências dos cliques de um visitante',
    visitor: 'O visitante',
    place: 'Localização aproximada',
    adClicks: 'Cliques em anúncios',
    fakeClicks: 'Cliques falsos',
    chart: 'Cliques por dia',
    signs: 'Sinais encontrados',
    clicks: 'Cliques',
    ad: 'Anúncio e ID do clique',
    verdict: 'Veredito, pontuação de risco e motivos',
    shown: (shown, all) => `Os ${shown} cliques mais recentes, de ${all}. A planilha traz todos.`,
    noClicks: 'Não há registro de cliques deste visitante em anúncios.',
    caveat:
      'Um visitante é um endereço IP com um dispositivo, e não identifica uma pessoa. Os vereditos são do Clickweir, não da plataforma de anúncios. Só são contados os cliques que ainda estão guardados.',
  },
};
