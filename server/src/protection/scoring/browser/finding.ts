import type { IncomingHttpHeaders } from 'node:http';
import type { BrowserReport } from '@clickweir/contract';

export const BROWSER_CODES = [
  'webdriver',
  'headless',
  'automation_traces',
  'declared_bot',
  'http_library',
  'system_mismatch',
  'engine_mismatch',
  'worker_mismatch',
  'emulated_screen',
  'emulated_touch',
  'agent_mismatch',
  'no_pointer',
  'software_graphics',
  'debugger',
] as const;
export type BrowserCode = (typeof BROWSER_CODES)[number];

export interface BrowserEvidence {
  report?: BrowserReport | null;
  /** The request's `User-Agent`. */
  userAgent?: string | null;
  headers?: IncomingHttpHeaders;
  /** The request went to the site, and is known from its log. */
  isLogged?: boolean;
}

export interface BrowserFinding {
  code: BrowserCode;
  /**
   * - `proof`: the browser says itself that a program runs it.
   * - `strong`: traits that cannot coexist. A person with a disguising extension may show one, but hardly two.
   * - `weak`: usual in bots, and seen in people too.
   */
  strength: 'proof' | 'strong' | 'weak';
  params: Record<string, string>;
}

/** The evidence with its gaps made empty, so that no signal has to ask. */
export interface Observed {
  report: BrowserReport;
  userAgent: string;
  /** The request's `Sec-CH-UA`, which only Chromium sends. */
  brandsHeader: string;
  isLogged: boolean;
}

export type BrowserSignal = (observed: Observed) => BrowserFinding | null;

export function finding(
  code: BrowserCode,
  strength: BrowserFinding['strength'],
  params: BrowserFinding['params'] = {},
): BrowserFinding {
  return { code, strength, params };
}
