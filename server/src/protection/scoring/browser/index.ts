import type { BrowserEvidence, BrowserFinding, Observed } from './finding';
import { agentMismatch } from './signals/agent-mismatch';
import { attachedDebugger } from './signals/attached-debugger';
import { automationTraces } from './signals/automation-traces';
import { declaredBot } from './signals/declared-bot';
import { emulatedScreen } from './signals/emulated-screen';
import { emulatedTouch } from './signals/emulated-touch';
import { engineMismatch } from './signals/engine-mismatch';
import { headless } from './signals/headless';
import { httpLibrary } from './signals/http-library';
import { noPointer } from './signals/no-pointer';
import { softwareGraphics } from './signals/software-graphics';
import { systemMismatch } from './signals/system-mismatch';
import { webdriver } from './signals/webdriver';
import { workerMismatch } from './signals/worker-mismatch';
import { isHandheld } from './systems';

export { BROWSER_CODES, type BrowserCode, type BrowserEvidence, type BrowserFinding } from './finding';

function findDisguises(observed: Observed): (BrowserFinding | null)[] {
  if (isHandheld(observed.report)) return [];
  // One extension that changes the user agent can trip all four, so they count as one.
  const falseName =
    systemMismatch(observed) ?? engineMismatch(observed) ?? workerMismatch(observed) ?? agentMismatch(observed);
  return [falseName, emulatedScreen(observed), emulatedTouch(observed)];
}

/** What the tracker's report and the request's headers say against a browser. Missing evidence says nothing. */
export function judgeBrowser({ report, userAgent, headers, isLogged = false }: BrowserEvidence): BrowserFinding[] {
  const observed: Observed = {
    report: report ?? {},
    userAgent: userAgent ?? '',
    brandsHeader: String(headers?.['sec-ch-ua'] ?? ''),
    isLogged,
  };
  const disguises = findDisguises(observed);
  return [
    webdriver(observed),
    headless(observed) ?? httpLibrary(observed) ?? declaredBot(observed),
    automationTraces(observed),
    ...disguises,
    attachedDebugger(observed, disguises.some(Boolean)),
    softwareGraphics(observed),
    noPointer(observed),
  ].filter((found) => found !== null);
}
