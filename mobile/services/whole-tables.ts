import en from '@/i18n/en.json';
import ptBR from '@/i18n/pt-BR.json';

export * as answerChecks from '@/generated/answers';
export * as bodyChecks from '@/generated/bodies';

export const texts = { en, 'pt-BR': ptBR };
