// The web build's second script: all that the first screen can be drawn without. It is one script, because Expo would
// add whatever two late scripts share to the first ones.
import { answerChecks, bodyChecks, texts } from '@/services/tables';
import * as whole from '@/services/whole-tables';

export { TrendChart } from '@/components/charts/TrendChart';
export { InstallInstructions } from '@/components/setup/InstallInstructions';

export const routeFiles = require.context('../../app');

Object.assign(answerChecks, whole.answerChecks);
Object.assign(bodyChecks, whole.bodyChecks);
Object.assign(texts, whole.texts);
