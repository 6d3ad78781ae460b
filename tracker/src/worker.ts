import type { BrowserReport } from '@clickweir/contract';
import { describeScope } from './browser';
import { attempt } from './guard';

/** Runs in the worker, from its source text. On the page, starting WebGL would be a long task. */
function readRenderer(): string | undefined {
  try {
    const context = new OffscreenCanvas(1, 1).getContext('webgl');
    const names = context?.getExtension('WEBGL_debug_renderer_info');
    return names ? String(context?.getParameter(names.UNMASKED_RENDERER_WEBGL)) : undefined;
  } catch {
    return undefined;
  }
}

/** Asks a worker what browser this is. Where the site's content policy forbids one, there is no answer. */
export function askWorker(listener: (answer: BrowserReport) => void): void {
  const source = `postMessage({worker:(${describeScope})(),renderer:(${readRenderer})()})`;
  const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  const worker = new Worker(url);
  // An error that is not cancelled goes on to the page's own handlers.
  worker.onerror = (event) => event.preventDefault();
  worker.onmessage = ({ data }: MessageEvent<BrowserReport>) => {
    worker.terminate();
    URL.revokeObjectURL(url);
    attempt(() => listener(data));
  };
}
