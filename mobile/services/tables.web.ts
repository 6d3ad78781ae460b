// The web build's first script has only the checks and the texts that its own code uses. The second fills in the others.
import * as firstAnswers from '@/generated/first-answers';
import * as firstBodies from '@/generated/first-bodies';
import firstTexts from '@/generated/first-texts.json';

export const answerChecks = { ...firstAnswers };
export const bodyChecks = { ...firstBodies };
export const texts = { ...firstTexts };
