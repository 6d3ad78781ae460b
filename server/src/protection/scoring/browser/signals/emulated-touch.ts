import { finding, type BrowserSignal } from '../finding';

/** Chromium's device emulation offers one finger. Real phones take several. */
export const emulatedTouch: BrowserSignal = ({ report, userAgent }) =>
  report.touchPoints === 1 && /iPhone|iPad|Android/.test(userAgent) && !userAgent.includes('; wv)')
    ? finding('emulated_touch', 'strong')
    : null;
