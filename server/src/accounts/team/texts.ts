import { INVITATION_DAYS, type Locale } from '@clickweir/contract';

const en = {
  subject: (owner: string): string => `${owner} invites you to Clickweir`,
  lead: (owner: string): string =>
    `${owner} uses Clickweir to keep fake clicks off their ads, and invites you to join.`,
  roles: {
    manager: 'As a manager, you can see the figures and change blocks, rules, labels and connections.',
    viewer: 'As a viewer, you can see the figures, visitors and blocks, without changing anything.',
  },
  allDomains: 'The invitation is for all of their domains, including those added later.',
  chosenDomains: (hostnames: string): string => `The invitation is for ${hostnames}.`,
  more: (count: number): string => `${count} more`,
  action: 'Open the invitation',
  footer: `The invitation is open for ${INVITATION_DAYS} days. If you did not expect it, ignore this mail.`,
};

export const invitationTexts: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    subject: (owner) => `${owner} convidou você para o Clickweir`,
    lead: (owner) => `${owner} usa o Clickweir para barrar cliques falsos em anúncios e convidou você para a equipe.`,
    roles: {
      manager: 'Como gerente, você pode ver os números e alterar bloqueios, regras, marcações e conexões.',
      viewer: 'Como leitor, você pode ver os números, os visitantes e os bloqueios, sem alterar nada.',
    },
    allDomains: 'O convite vale para todos os domínios dessa conta, inclusive os adicionados depois.',
    chosenDomains: (hostnames) => `O convite vale para ${hostnames}.`,
    more: (count) => `mais ${count}`,
    action: 'Abrir o convite',
    footer: `O convite vale por ${INVITATION_DAYS} dias. Se você não o esperava, ignore este e-mail.`,
  },
};
