import { finding, type BrowserSignal } from '../finding';
import { nameDifferentSystems } from '../systems';

/** The request and the page name different systems. Tor Browser and a hardened Firefox do this on purpose. */
export const agentMismatch: BrowserSignal = ({ report, userAgent }) =>
  report.v8 && nameDifferentSystems(userAgent, report.userAgent) ? finding('agent_mismatch', 'strong') : null;
