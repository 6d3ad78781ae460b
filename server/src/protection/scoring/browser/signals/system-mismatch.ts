import { finding, type BrowserSignal } from '../finding';
import { systemIn } from '../systems';

/** The page's own user agent is compared, because privacy browsers send another system's name in their requests. */
export const systemMismatch: BrowserSignal = ({ report: { userAgent = '', platform, touchPoints = 0 } }) => {
  const claimed = systemIn(userAgent);
  const actual = systemIn(platform);
  if (!claimed || !actual || claimed === actual) return null;
  // Android also runs on Intel processors: in some tablets, and for apps on Chromebooks.
  if (claimed === 'Android' && actual === 'Linux' && (touchPoints > 1 || userAgent.includes('; wv)'))) return null;
  return finding('system_mismatch', 'strong', { claimed, actual });
};
