import { loadEnvironment } from '../../server/src/core/environment';
import { findProgram } from './find-program';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Keeps the browser on this machine: it resolves no name but localhost's, and calls nobody in the background. */
export const QUIET_BROWSER_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.1',
];

/** The browser named by `CHROMIUM_PATH`, or else the first on `PATH`. */
export function findChromium(): string {
  const found = loadEnvironment().CHROMIUM_PATH || NAMES.map(findProgram).find(Boolean);
  if (!found) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return found;
}
