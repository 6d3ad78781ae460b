import type { BrowserReport, Hit } from '@clickweir/contract';
import { readPointer } from './attention';
import { describeAutomation, describeBrowser, describeScope } from './browser';
import { isAllowed } from './consent';
import { attempt } from './guard';
import { readIdentity } from './identity';
import { setting } from './settings';
import { askWorker } from './worker';

let automation: BrowserReport | undefined;
let fromPage: BrowserReport | undefined;
let fromWorker: BrowserReport | undefined;

/** All that is known of the visitor, as far as consent goes. */
export function gatherEvidence(): Partial<Hit> {
  automation ??= attempt(describeAutomation);
  if (!isAllowed) return { browser: automation };
  fromPage ??= attempt(describeBrowser);
  return { ...attempt(readIdentity), pointer: readPointer(), browser: { ...automation, ...fromPage, ...fromWorker } };
}

/** Asks once for a page. An answer that only repeats the page's own is no news, and waits for the next hit. */
export function gatherFromWorker(onNews: () => void): void {
  if (!isAllowed || fromWorker || setting('worker') === 'off') return;
  fromWorker = {};
  attempt(() =>
    askWorker((answer) => {
      fromWorker = answer;
      if (JSON.stringify(answer.worker) !== JSON.stringify(describeScope())) onNews();
    }),
  );
}
