import type { NotificationTexts } from './wording';

const LEAD_LABELS = { unreviewed: 'Aguarda sua avaliação.', real: 'Marcado como real.', fake: 'Marcado como falso.' };

const wordings: NotificationTexts['wordings'] = {
  lead: ({ one, count, site, lead }) => [
    one ? 'Novo lead' : `${count} novos leads`,
    lead
      ? `${lead.form || 'Um formulário'} em ${site}, pontuação de fraude ${lead.score}. ${LEAD_LABELS[lead.label]}`
      : `${one ? 'Chegou um lead' : `Chegaram ${count} leads`} de ${site}.`,
    lead ? '' : 'Toque para avaliar.',
  ],
  blockAdded({ one, count, site, value, isExcluded, isWaiting }) {
    const offender = one ? value : `O mais recente, ${value},`;
    if (isExcluded)
      return [
        one ? 'Clique falso bloqueado' : `${count} fraudadores detectados`,
        `${offender} foi bloqueado em ${site}.`,
      ];
    return [
      one ? 'Clique falso detectado' : `${count} fraudadores detectados`,
      `${offender} foi detectado em ${site}${isWaiting ? ' e ainda não foi excluído no Google Ads' : ''}.`,
    ];
  },
  blocksRotated: ({ one, count, site }) => [
    'A lista de exclusões está quase cheia',
    one
      ? `O bloqueio automático mais antigo de ${site} deu lugar a novos fraudadores.`
      : `Os ${count} bloqueios automáticos mais antigos de ${site} deram lugar a novos fraudadores.`,
  ],
  syncFailed: ({ one, count, site, value, isExcluded }) => [
    one ? 'Um bloqueio não chegou ao Google Ads' : `${count} bloqueios não chegaram ao Google Ads`,
    isExcluded
      ? `Depois disso, ${value} foi excluído dos anúncios de ${site}.`
      : `${value} ainda pode ver os anúncios de ${site}.`,
    isExcluded ? '' : 'Toque para ver o motivo e tentar de novo.',
  ],
  connectionExpired: ({ site, platform, cause }) => [
    `Reconecte o ${platform}`,
    `A conexão de ${site} parou de funcionar. A proteção e os números ficam em espera até você reconectar. ${cause}`,
  ],
  connectionExpiring: ({ one, count, site, platform }) => [
    `O acesso ao ${platform} termina em ${one ? 'um dia' : `${count} dias`}`,
    `Reconecte ${site} agora para manter a proteção.`,
  ],
  trackerQuiet: ({ none, count, site }) => [
    'O script parou de enviar visitas',
    none
      ? `Há dias não chega nenhuma visita de ${site}. Confira se o código continua no site.`
      : `O Google registrou ${count} cliques, mas nenhum chegou de ${site}. Confira se o código continua no site.`,
  ],
  logQuiet: ({ none, count, site }) => [
    'O log do servidor parou de chegar',
    none
      ? `Há dias não chega nenhum log de ${site}. Volte a enviá-lo ou instale o código.`
      : `O Google registrou ${count} cliques em ${site} cujo log não chegou. Volte a enviá-lo ou instale o código.`,
  ],
  fraudSpike: ({ site, day, rate, usualRate, sources, reason }) => [
    'Pico de fraude',
    `${rate} dos cliques de ${day} em ${site} foram falsos. A taxa habitual é ${usualRate}.` +
      (sources && ` A maior parte da alta veio ${sources}.`) +
      (reason && ` Principal sinal: ${reason}.`),
  ],
  quotaSpent: ({ site }) => [
    'A cota do Google Ads acabou',
    `Os bloqueios e os números de ${site} estão em espera e voltam assim que houver cota.`,
  ],
  listFull: ({ site }) => [
    'A lista do Google está cheia',
    `Novos fraudadores ainda podem ver os anúncios de ${site}.`,
    'Toque para abrir espaço na lista de exclusões.',
  ],
  removalFailed: ({ one, count, site, value }) => [
    one ? 'O Google Ads não removeu um bloqueio' : `O Google Ads não removeu ${count} bloqueios`,
    `${value} continua sem ver os anúncios de ${site}.`,
    'Toque para ver o motivo.',
  ],
  stillExcluded: ({ one, count, site, value }) => [
    one ? 'Um endereço desbloqueado continua excluído' : `${count} endereços desbloqueados continuam excluídos`,
    `${value} também foi excluído fora do Clickweir e não vê os anúncios de ${site}.`,
    'Toque para abrir a lista do Google.',
  ],
  disconnectHeld: ({ site, value }) => [
    'A desconexão do Meta Ads está parada',
    `A Meta não deixa retirar o público do site ${site} de ${value}.`,
    'Toque para tentar de novo ou desconectar mesmo assim.',
  ],
  leftBehind: ({ one, count, value, platform, account }) => [
    one ? `Um item ficou no ${platform}` : `${count} itens ficaram no ${platform}`,
    `Não conseguimos remover da conta ${account}: ${value}. A lista completa está no seu e-mail.`,
  ],
  accountProblem: ({ site, platform, cause }) => [
    `Sua conta do ${platform} precisa de atenção`,
    `A proteção de ${site} está em espera. ${cause}`,
  ],
  leadsStopped: ({ site, value }) => [
    'Os leads pararam de chegar',
    `A Meta não nos deixa mais ler os leads de ${value} para ${site}.`,
    'Toque para ver como restaurar o Acesso a Leads.',
  ],
  suspectPlacement: ({ one, count, site, value }) => [
    one ? 'Um posicionamento suspeito' : `${count} posicionamentos suspeitos`,
    `Os cliques vindos de ${value}${one ? '' : ' e de outros'} quase não trazem leitores a ${site}.`,
    'Toque para ver por quê.',
  ],
  placementSyncFailed: ({ one, count, site, value }) => [
    one
      ? 'A mudança em um posicionamento não chegou ao Google Ads'
      : `As mudanças em ${count} posicionamentos não chegaram ao Google Ads`,
    `Confira se ${value} pode exibir os anúncios de ${site}.`,
  ],
  placementStillExcluded: ({ one, count, site, value }) => [
    one ? 'Um posicionamento continua excluído' : `${count} posicionamentos continuam excluídos`,
    `${value} também foi excluído fora do Clickweir. Para exibir os anúncios de ${site} ali, remova essa exclusão no Google Ads.`,
  ],
  workerDown: ({ site }) => [
    'Os bloqueios não estão sendo enviados',
    `Novos fraudadores ainda podem ver os anúncios de ${site}. Peça a quem administra o servidor para iniciar o worker.`,
  ],
  googleFailing: ({ site }) => [
    'O Google Ads não está aceitando bloqueios',
    `Novos fraudadores ainda podem ver os anúncios de ${site}. Continuamos tentando.`,
  ],
  proxyMisconfigured: ({ site }) => [
    'Um proxy esconde os endereços dos visitantes',
    `Não é possível distinguir nem bloquear fraudadores em ${site}. Peça a quem administra o servidor para conferir TRUST_PROXY.`,
  ],
  metaUnprotected: ({ site }) => [
    'A proteção na Meta está sem efeito',
    `Ela está ligada para ${site}, mas os fraudadores ainda podem ver seus anúncios na Meta.`,
    'Toque para ver o motivo e tentar de novo.',
  ],
  serverKeyExposed: ({ site }) => [
    'Renove a chave do servidor',
    `Quem criou a chave do servidor de ${site} não gerencia mais o domínio, mas ainda pode usá-la para causar bloqueios. Renove a chave e coloque a nova no seu servidor.`,
  ],
  webhookGone: ({ value }) => [
    'Um webhook foi desativado',
    `${value} respondeu que o endereço do webhook não existe mais. Nada será enviado para lá até você reativá-lo.`,
  ],
  webhookFailing: ({ value }) => [
    'Um webhook foi desativado',
    `${value} não aceita nenhuma mensagem há três dias. Nada será enviado para lá até você reativá-lo.`,
  ],
};

const causes: NotificationTexts['causes'] = {
  account_unreachable: 'O login perdeu o acesso à conta de anúncios. Peça ao administrador dela para restaurá-lo.',
  account_inactive: 'A conta de anúncios está cancelada, suspensa ou encerrada. Reative-a ou escolha outra.',
  account_read_only: 'O login só pode ler a conta de anúncios. Peça o acesso Padrão ao administrador dela.',
  not_ads_user: 'O login não tem conta de anúncios. Conecte com o que você usa para anunciar.',
  two_step_required: 'A conta de anúncios exige a verificação em duas etapas. Ative-a no seu login do Google.',
  eu_declaration_missing:
    'Falta a declaração de anúncios políticos da UE em uma campanha. Responda nas configurações da campanha.',
  server_not_approved:
    'Este servidor do Clickweir não foi aprovado. Peça a quem o administra para conferir a configuração.',
  advanced_protection_required: 'A conta de anúncios exige a Proteção Avançada. Ative-a no seu login do Google.',
  login_deleted: 'O login foi excluído. Conecte com outro.',
  signup_incomplete: 'O cadastro da conta de anúncios está incompleto. Conclua-o no Google Ads.',
  access_refused: 'O acesso foi recusado. Confira o acesso do login à conta de anúncios.',
  consent_ended: 'Quem fez a conexão não gerencia mais o domínio, então o login dessa pessoa não é mais usado.',
  key_changed: 'A chave secreta deste servidor mudou, e o acesso salvo não pode mais ser lido.',
  consent_in_testing:
    'O Google encerra o acesso após sete dias enquanto a tela de consentimento está em “Teste”. Peça a quem administra este servidor para publicá-la.',
};

export const ptBR: NotificationTexts = {
  wordings,
  causes,
  sourceKinds: {
    placement: 'do posicionamento',
    keyword: 'da palavra-chave',
    campaignId: 'da campanha',
    isp: 'do provedor',
    country: 'do país',
  },
  testPush: ['Notificação de teste', 'As notificações chegam a este celular.'],
};
