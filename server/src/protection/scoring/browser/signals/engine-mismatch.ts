import { finding, type BrowserSignal } from '../finding';

function nonChromiumBrowserIn(userAgent: string): string | null {
  if (userAgent.includes('Chrome/')) return null;
  if (userAgent.includes('Firefox/')) return 'Firefox';
  return /iPhone|iPad|Macintosh/.test(userAgent) && userAgent.includes('Safari/') ? 'Safari' : null;
}

/** Chromium under the name of Safari or Firefox. */
export const engineMismatch: BrowserSignal = ({ report, userAgent, brandsHeader }) => {
  const claimed = (report.v8 || report.brands || brandsHeader) && nonChromiumBrowserIn(userAgent);
  return claimed ? finding('engine_mismatch', 'strong', { claimed }) : null;
};
