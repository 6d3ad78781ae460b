import type { BrowserReport, Hit } from '@clickweir/contract';
import { readPointer } from './attention';
import { describeAutomation, describeBrowser } from './browser';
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

/** Adds the worker's answer to the evidence, once for a page, and calls `listener` when it has. */
export function gatherFromWorker(listener: () => void): void {
  if (!isAllowed || fromWorker || setting('worker') === 'off') return;
  fromWorker = {};
  attempt(() =>
    askWorker((answer) => {
      fromWorker = answer;
      listener();
    }),
  );
}
