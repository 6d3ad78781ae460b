import { parse } from 'tldts';

// A bare host counts only with a path: "obrigado.me liga" is a missing space, not a link.
const LINK = /(?:https?:\/\/|www\.)[^\s<>"\]]+|(?<![\w@.-])[a-z\d-]+(?:\.[a-z\d-]+){1,3}\/[^\s<>"\]]+/gi;

const HIDING_HOSTS = new Set(
  'bit.ly tinyurl.com t.me cutt.ly is.gd rb.gy shorturl.at ow.ly t.ly tiny.cc rebrand.ly encurtador.com.br abre.ai'.split(
    ' ',
  ),
);
const THROWAWAY_SUFFIXES = new Set(
  'xyz top click icu buzz win bet vip loan casino cam monster rest cfd sbs tk ml ga cf gq'.split(' '),
);

export function linksIn(text: string): string[] {
  return (text.match(LINK) ?? []).filter((link) => /^(http|www)/i.test(link) || parse(link).isIcann);
}

/** A link or host that hides where it leads, or lies under a suffix that is sold for cents. */
export function isShady(link: string): boolean {
  const { domain, publicSuffix } = parse(link);
  return HIDING_HOSTS.has(domain ?? '') || THROWAWAY_SUFFIXES.has(publicSuffix ?? '');
}
