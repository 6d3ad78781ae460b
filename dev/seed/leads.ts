import { deburr, range, zipObject } from 'lodash-es';
import { MINUTE, shift } from '../../server/src/core/clock';
import { makeForm, type Form, type MetaStandIn } from '../stand-ins/meta';
import { nowOf } from '../stand-ins/meta/world';
import type { Dice } from '../traffic/dice';

interface Script {
  form: Partial<Form>;
  firstNames: string[];
  lastNames: string[];
  hosts: string[];
  /** A phone number but for its last four digits. */
  exchanges: string[];
  messages: string[];
  /** Name, e-mail address, phone and message. */
  junk: string[][];
}

const SCRIPTS: Script[] = [
  {
    form: { name: 'Request a quote' },
    firstNames: ['Maya', 'Krzysztof', 'Dana', 'Luis', 'Priya', 'Owen', 'Zhiqiang', 'Tessa', 'Andre', 'Noor'],
    lastNames: ['Okafor', 'Wojcik', 'Whitfield', 'Ortega', 'Raman', 'Doherty', 'Xu', 'Lindqvist', 'Null'],
    hosts: ['gmail.com', 'outlook.com', 'icloud.com'],
    exchanges: ['+1512847', '+1206394', '+1617420', '+1305762'],
    messages: ['Do you ship to Canada?', 'I need 20 pairs for a team by March.', 'Please call after 5.', ''],
    junk: [
      ['asdf asdf', 'asdf@mailinator.com', '+11234567890', 'asdfgh'],
      ['Mickey Mouse', 'mickey1928@gmail.com', '+12128675309', ''],
      ['Rank Experts', 'deals@rank-fast.xyz', '+919845012763', 'We offer cheap backlinks! bit.ly/rank-1'],
      ['Kevin Marsh', 'kmarsh@yopmail.com', '+13057624418', ''],
    ],
  },
  {
    form: {
      name: 'Fale com a loja',
      locale: 'pt_BR',
      questions: [
        { key: 'nome_completo', label: 'Nome completo', type: 'FULL_NAME' },
        { key: 'e-mail', label: 'E-mail', type: 'EMAIL' },
        { key: 'telefone', label: 'Telefone', type: 'PHONE' },
        { key: 'o_que_você_procura?', label: 'O que você procura?', type: 'CUSTOM' },
      ],
    },
    firstNames: ['Kauã', 'Letícia', 'Ewerton', 'Iracema', 'Thiago', 'Yasmin', 'João Pedro'],
    lastNames: ['Vaz', 'Nascimento', 'Yamamoto', 'Conceição', 'Albuquerque', 'Schmitz'],
    hosts: ['gmail.com', 'hotmail.com', 'uol.com.br'],
    exchanges: ['+551197413', '+552198260', '+558599147'],
    messages: ['Tem no tamanho 42?', 'Gostaria de um orçamento para revenda.', 'Prefiro contato por WhatsApp.'],
    junk: [
      ['teste teste', 'teste@teste.com.br', '+5511999999999', 'teste'],
      ['Marcos', 'naotenho@gmail.com', '+5521982604471', 'cliquei sem querer'],
    ],
  },
];

function customer({ firstNames, lastNames, hosts, exchanges, messages }: Script, dice: Dice): string[] {
  const name = `${dice.pick(firstNames)} ${dice.pick(lastNames)}`;
  const email = `${deburr(name).toLowerCase().replaceAll(' ', '.')}@${dice.pick(hosts)}`;
  return [name, email, dice.pick(exchanges) + String(dice.between(1000, 9999)), dice.pick(messages)];
}

/** An English and a Portuguese form, whose leads of the last weeks are junk one time in five. */
export function seedForms(standIn: MetaStandIn, dice: Dice, campaignId?: string): Form[] {
  return SCRIPTS.map((script) => {
    const form = makeForm(script.form);
    const keys = form.questions.map(({ key }) => key);
    const leads = script.junk.flatMap((junk) => range(5).map((turn) => (turn === 1 ? junk : customer(script, dice))));
    for (const [age, values] of leads.entries()) {
      const createdAt = shift(nowOf(standIn), -((age + 0.4) ** 2) * dice.between(60, 90) * MINUTE);
      standIn.addLead(form, zipObject(keys, values), {
        createdAt,
        campaignId,
        platform: dice.chance(0.5) ? 'fb' : 'ig',
      });
    }
    return form;
  });
}
