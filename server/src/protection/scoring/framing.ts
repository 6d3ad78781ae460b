import type { ClickPlatform } from '@clickweir/contract';
import { isDataCentre } from './address';
import type { Visit } from './visit';

/** Without the hosts on which anyone can publish a page, such as sites.google.com. */
const OWN_HOSTS: Record<ClickPlatform, RegExp> = {
  google:
    /^(google\.(com|(com?\.)?[a-z]{2})|googleadservices\.com|googleads\.g\.doubleclick\.net|syndicatedsearch\.goog|(m\.)?youtube\.com|com\.google\.android\.googlequicksearchbox)$/,
  meta: /^((l|lm|m|web)\.)?(facebook|instagram|messenger|threads)\.com$/,
  microsoft: /^bing\.com$/,
};

/** A page cannot make its readers' browsers name another site as the referrer. */
export function isFromPlatform(platform: ClickPlatform | null | undefined, referrer: string | null): boolean {
  return Boolean(platform && referrer && OWN_HOSTS[platform].test(referrer));
}

/**
 * A stranger's page can make its readers fetch an ad's landing address as an image. In a log that looks like a click
 * by each of them.
 */
export function mayBeFramed({ evidence: { logOnly, findings }, network, platform, referrer }: Visit): boolean {
  if (!logOnly || isDataCentre(network) || isFromPlatform(platform, referrer)) return false;
  return !findings?.some(({ strength }) => strength === 'proof');
}
