import { isbot } from 'isbot';
import { remember } from '../../../../core/remember';
import { finding, type BrowserSignal } from '../finding';
import { isHandheld } from '../systems';

const CRAWLER_WORD = /bot\b|crawler|spider/i;
/** How crawlers sign a phone's user agent: `compatible; Bytespider`, `Googlebot/2.1`, or an address about themselves. */
const CRAWLER_SIGNATURE =
  /(compatible; ?[\w .-]{0,40}|https?:\/\/\S{0,80})(bot\b|crawler|spider)|((?<!cu)bot|crawler|spider)((-\w+)?\/\d|@)/i;
const PHONE = /Android|iPhone|iPad|Mobile/;

const isBotName = remember(1000, (userAgent: string) => isbot(userAgent));

/**
 * isbot also matches a few rare real browsers, so its word alone is no proof. It matches every HTTP library too, and a
 * hit that an operator posts with one, without the tracker's report, shows nothing about a visitor.
 */
export const declaredBot: BrowserSignal = ({ report, userAgent }) => {
  if (!isBotName(userAgent)) return null;
  // Phones and their apps bear all kinds of names, such as "M bot 60" and "CUBOT".
  const declaration = PHONE.test(userAgent) ? CRAWLER_SIGNATURE : CRAWLER_WORD;
  if (declaration.test(userAgent)) return finding('declared_bot', 'proof');
  return report.userAgent && !isHandheld(report) ? finding('declared_bot', 'strong') : null;
};
