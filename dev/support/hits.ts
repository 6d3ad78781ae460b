import { randomUUID } from 'node:crypto';
import type { Hit } from '@clickweir/contract';

export const CHROME =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/141.0.0.0 Safari/537.36';
export const HEADLESS_CHROME = CHROME.replace('Chrome/', 'HeadlessChrome/');
export const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.6 Mobile/15E148 Safari/604.1';

export interface Site {
  hostname: string;
  siteKey: string;
}

/** `url` may be a path on the site. The server must trust loopback as its proxy for `ip` to count. */
export interface HitChoices extends Partial<Hit> {
  ip?: string;
  userAgent?: string;
  headers?: Record<string, string>;
}

/** The collector's bare response, whatever its status. */
export function postHit(serverUrl: string, site: Site, choices: HitChoices = {}): Promise<Response> {
  const { ip = '203.0.113.9', userAgent = CHROME, headers, url = '/', ...details } = choices;
  const origin = `https://${site.hostname}`;
  const hit = { site: site.siteKey, id: randomUUID(), type: 'view', url: url.replace(/^\//, `${origin}/`), ...details };
  return fetch(`${serverUrl}/t`, {
    method: 'POST',
    headers: { Origin: origin, 'User-Agent': userAgent, 'X-Forwarded-For': ip, ...headers },
    body: JSON.stringify(hit),
  });
}

/** Sends a hit that must be accepted, and gives its id: a later hit names its view by that. */
export async function sendHit(serverUrl: string, site: Site, choices: HitChoices = {}): Promise<string> {
  const id = choices.id ?? randomUUID();
  const response = await postHit(serverUrl, site, { ...choices, id });
  if (!response.ok) throw new Error(`The collector answered ${await response.text()}`);
  return id;
}

/** A new Google ad click from an ordinary browser. */
export function sendClick(
  serverUrl: string,
  site: Site,
  { keyword = 'shoes', campaignId, ...choices }: HitChoices & { keyword?: string; campaignId?: string } = {},
): Promise<string> {
  const query = new URLSearchParams({
    gclid: randomUUID(),
    utm_term: keyword,
    ...(campaignId && { gad_campaignid: campaignId }),
  });
  return sendHit(serverUrl, site, { url: `/?${query}`, ...choices });
}

/** The same from a browser that declares itself headless, which is fake at the default threshold. */
export const sendFakeClick: typeof sendClick = (serverUrl, site, choices) =>
  sendClick(serverUrl, site, { userAgent: HEADLESS_CHROME, ...choices });
