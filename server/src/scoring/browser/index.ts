import type { BrowserEvidence, BrowserFinding } from './finding';

export * from './finding';

export function judgeBrowser({ report, userAgent }: BrowserEvidence): BrowserFinding[] {
  if (report?.webdriver) return [{ code: 'webdriver', strength: 'proof', params: {} }];
  return /Headless/.test(userAgent ?? '') ? [{ code: 'headless', strength: 'proof', params: {} }] : [];
}
