export { answerChecks, bodyChecks, texts } from './whole-tables';
