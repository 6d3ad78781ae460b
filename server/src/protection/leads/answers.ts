import type { AnswerKind, LeadAnswer } from '@clickweir/contract';
import { castArray, sortBy, upperFirst } from 'lodash-es';
import { wordsOf } from './score/text';

interface Question {
  key?: string;
  label?: string;
  type?: string;
  options?: { key?: string; value?: string }[];
}

interface Field {
  name?: string;
  values?: unknown;
}

const KIND_OF_TYPE = new Map<string | undefined, AnswerKind>([
  ['FULL_NAME', 'name'],
  ['FIRST_NAME', 'name'],
  ['LAST_NAME', 'name'],
  ['EMAIL', 'email'],
  ['WORK_EMAIL', 'email'],
  ['PHONE', 'phone'],
  ['WORK_PHONE_NUMBER', 'phone'],
  ['WHATSAPP_NUMBER', 'phone'],
  ['WEBSITE', 'website'],
  ['COMPANY_NAME', 'business'],
]);

const ASKING = /^((what is|whats|qual|e|o|your|seu|best|melhor|(work|business)(?! name)) )+(?!mail)/;
const BUSINESS = '(business|company|companys|organi[sz]ation|brand|store|shop|empresa|negocio|loja|marca)';
const KIND_OF_WORDING: [RegExp, AnswerKind][] = [
  [/^((full|first|last) name|name|surname|nome( completo)?|primeiro nome|sobrenome)$/, 'name'],
  [/^(endereco de )?e ?mail( address| comercial| de trabalho)?$/, 'email'],
  [/^(numero d[eo] )?((cell |mobile |tele)?phone|mobile|telefone|celular|whatsapp)( number| com ddd)?$/, 'phone'],
  [/\b(website|site|url|link|linkedin|instagram|portfolio)\b/, 'website'],
  [new RegExp(`^${BUSINESS}$|\\b${BUSINESS} name\\b|\\b(name of|nome d[aeo])( \\w+)? ${BUSINESS}\\b`), 'business'],
  [/^(nome fantasia|razao social)$/, 'business'],
];

/** A custom question, or one from a form that cannot be read, is known only by its wording. */
function kindOf(key: string, question?: Question): AnswerKind {
  if (question?.options?.length) return 'choice';
  const wordings = [key, question?.label ?? ''].map((text) => wordsOf(text).join(' ').replace(ASKING, ''));
  const worded = KIND_OF_WORDING.find(([pattern]) => wordings.some((wording) => pattern.test(wording)));
  return KIND_OF_TYPE.get(question?.type) ?? worded?.[1] ?? 'other';
}

/** Every field of a lead under its question, in the form's order. Fields that the form does not list come last. */
export function answersOf(fields: Field[], questions: Question[]): LeadAnswer[] {
  const valuesByKey = new Map<string, string[]>();
  for (const { name = '', values = [] } of fields) {
    const texts = castArray(values).map((value = '') => (typeof value === 'string' ? value : JSON.stringify(value)));
    valuesByKey.set(name, (valuesByKey.get(name) ?? []).concat(texts));
  }

  const places = new Map(questions.map(({ key }, place) => [key, place]));
  return sortBy([...valuesByKey], ([key]) => places.get(key) ?? questions.length).map(([key, values]) => {
    const question = questions[places.get(key) ?? -1];
    return {
      key,
      label: question?.label || upperFirst(key.replaceAll('_', ' ')),
      kind: kindOf(key, question),
      values: values.map((value) => question?.options?.find((option) => option.key === value)?.value ?? value),
    };
  });
}
