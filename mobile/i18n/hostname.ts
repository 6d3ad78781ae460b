import { toASCII, toUnicode } from 'punycode.js';

/** "açaí.com.br" for xn--aa-4iaz.com.br. */
export function readableHostname(hostname: string): string {
  try {
    return toUnicode(hostname);
  } catch {
    // A visitor can make up a referrer or a placement that only looks encoded.
    return hostname;
  }
}

/** A site's address, in the form that every browser opens. */
export function siteUrl(hostname: string): string {
  return `https://${toASCII(hostname)}`;
}
