import type { Locale, NotificationKind } from '@clickweir/contract';
import type { NotificationRow } from './model';

interface Facts {
  one: boolean;
  count: string;
  site: string;
  value: string;
  platform: string;
  rate: string;
  usualRate: string;
}
type Wording = (facts: Facts) => [title: string, body: string];

const WORDINGS: Record<Locale, Record<NotificationKind, Wording>> = {
  en: {
    lead: ({ site }) => ['New lead', `A lead for ${site} is waiting for your review.`],
    blockAdded: ({ one, count, site, value }) =>
      one
        ? ['Fake click blocked', `${value} was blocked on ${site}.`]
        : [`${count} offenders blocked`, `The latest on ${site} is ${value}.`],
    blocksRotated: ({ one, count, site }) => [
      'The exclusion list is nearly full',
      `${one ? 'The oldest auto block' : `The ${count} oldest auto blocks`} of ${site} made room for new offenders.`,
    ],
    syncFailed: ({ one, count, site, value }) => [
      one ? 'A block did not reach Google Ads' : `${count} blocks did not reach Google Ads`,
      `${value} can still see the ads of ${site}. Tap to see why and retry.`,
    ],
    connectionExpired: ({ site, platform }) => [
      `Reconnect ${platform}`,
      `The connection of ${site} has stopped working. Protection and figures wait until you reconnect.`,
    ],
    connectionExpiring: ({ one, count, site, platform }) => [
      `${platform} access ends in ${one ? 'a day' : `${count} days`}`,
      `Reconnect ${site} now to stay protected.`,
    ],
    trackerQuiet: ({ count, site }) => [
      'The tracker has gone quiet',
      `Google reports ${count} clicks, but none arrived from ${site}. Check that the snippet is still on the site.`,
    ],
    fraudSpike: ({ site, rate, usualRate }) => [
      'Fraud spike',
      `${rate} of today's ad clicks on ${site} are fake. The usual rate is ${usualRate}.`,
    ],
    quotaSpent: ({ site }) => [
      'The Google Ads quota is spent',
      `Blocks and figures for ${site} are waiting, and resume as the quota frees up.`,
    ],
    listFull: ({ site }) => [
      "Google's list is full",
      `New offenders can still see the ads of ${site}. Tap to make room on the exclusion list.`,
    ],
    removalFailed: ({ one, count, site, value }) => [
      one ? 'Google Ads did not remove a block' : `Google Ads did not remove ${count} blocks`,
      `${value} still cannot see the ads of ${site}. Tap to see why.`,
    ],
    accountProblem: ({ site, platform }) => [
      `Your ${platform} account needs attention`,
      `Protection of ${site} is waiting. Tap to see the cause and how to fix it.`,
    ],
    leadsStopped: ({ site, value }) => [
      'Leads have stopped arriving',
      `Meta no longer lets us read the leads of ${value} for ${site}. Tap to see how to restore Leads Access.`,
    ],
  },
  'pt-BR': {
    lead: ({ site }) => ['Novo lead', `Um lead de ${site} aguarda sua avaliação.`],
    blockAdded: ({ one, count, site, value }) =>
      one
        ? ['Clique falso bloqueado', `${value} foi bloqueado em ${site}.`]
        : [`${count} fraudadores bloqueados`, `O mais recente em ${site} é ${value}.`],
    blocksRotated: ({ one, count, site }) => [
      'A lista de exclusões está quase cheia',
      one
        ? `O bloqueio automático mais antigo de ${site} deu lugar a novos fraudadores.`
        : `Os ${count} bloqueios automáticos mais antigos de ${site} deram lugar a novos fraudadores.`,
    ],
    syncFailed: ({ one, count, site, value }) => [
      one ? 'Um bloqueio não chegou ao Google Ads' : `${count} bloqueios não chegaram ao Google Ads`,
      `${value} ainda pode ver os anúncios de ${site}. Toque para ver o motivo e tentar de novo.`,
    ],
    connectionExpired: ({ site, platform }) => [
      `Reconecte o ${platform}`,
      `A conexão de ${site} parou de funcionar. A proteção e os números ficam em espera até você reconectar.`,
    ],
    connectionExpiring: ({ one, count, site, platform }) => [
      `O acesso ao ${platform} termina em ${one ? 'um dia' : `${count} dias`}`,
      `Reconecte ${site} agora para manter a proteção.`,
    ],
    trackerQuiet: ({ count, site }) => [
      'O script parou de enviar visitas',
      `O Google registrou ${count} cliques, mas nenhum chegou de ${site}. Confira se o código continua no site.`,
    ],
    fraudSpike: ({ site, rate, usualRate }) => [
      'Pico de fraude',
      `${rate} dos cliques de hoje em ${site} são falsos. A taxa habitual é ${usualRate}.`,
    ],
    quotaSpent: ({ site }) => [
      'A cota do Google Ads acabou',
      `Os bloqueios e os números de ${site} estão em espera e voltam assim que houver cota.`,
    ],
    listFull: ({ site }) => [
      'A lista do Google está cheia',
      `Novos fraudadores ainda podem ver os anúncios de ${site}. Toque para abrir espaço na lista de exclusões.`,
    ],
    removalFailed: ({ one, count, site, value }) => [
      one ? 'O Google Ads não removeu um bloqueio' : `O Google Ads não removeu ${count} bloqueios`,
      `${value} continua sem ver os anúncios de ${site}. Toque para ver o motivo.`,
    ],
    accountProblem: ({ site, platform }) => [
      `Sua conta do ${platform} precisa de atenção`,
      `A proteção de ${site} está em espera. Toque para ver a causa e como resolver.`,
    ],
    leadsStopped: ({ site, value }) => [
      'Os leads pararam de chegar',
      `A Meta não nos deixa mais ler os leads de ${value} para ${site}. Toque para ver como restaurar o Acesso a Leads.`,
    ],
  },
};

export function wordNotification(
  { kind, count, details }: NotificationRow,
  locale: Locale,
): { title: string; body: string } {
  const percent = (rate?: number): string =>
    rate === undefined ? '' : (rate / 100).toLocaleString(locale, { style: 'percent', minimumFractionDigits: 1 });
  const [title, body] = WORDINGS[locale][kind]({
    one: count === 1,
    count: count.toLocaleString(locale),
    site: details.hostname,
    value: details.value ?? '',
    platform: details.platform === 'meta' ? 'Meta Ads' : 'Google Ads',
    rate: percent(details.rate),
    usualRate: percent(details.usualRate),
  });
  return { title, body };
}
