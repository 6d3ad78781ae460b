import { isbot } from 'isbot';
import { remember } from '../../../remember';
import { finding, type BrowserSignal } from '../finding';
import { isHandheld } from '../systems';

// CUBOT makes phones.
const CRAWLER = /(?<!cu)bot\b|crawler|spider/i;

const isBotName = remember(1000, (userAgent: string) => isbot(userAgent));

/**
 * isbot also matches a few rare real browsers, so its word alone is no proof. It matches every HTTP library too, and a
 * hit that an operator posts with one, without the tracker's report, shows nothing about a visitor.
 */
export const declaredBot: BrowserSignal = ({ report, userAgent }) => {
  // Phones and their apps bear all kinds of names.
  if (!isBotName(userAgent) || isHandheld(report)) return null;
  if (CRAWLER.test(userAgent)) return finding('declared_bot', 'proof');
  return report.userAgent ? finding('declared_bot', 'strong') : null;
};
