export const PLACEMENT_KINDS = ['site', 'app', 'channel', 'video'] as const;
export type PlacementKind = (typeof PLACEMENT_KINDS)[number];

/** Where Google showed an ad. */
export interface ParsedPlacement {
  kind: PlacementKind;
  /** What Google's exclusions know it by: an address, an app id, or a YouTube id. */
  id: string;
  /** The one form in which it is stored, however a click, a report or a person wrote it. */
  value: string;
}

export const MAX_PLACEMENT_LENGTH = 250;

const PREFIXES: Record<PlacementKind, string> = {
  site: '',
  app: 'mobileapp::',
  channel: 'youtube.com/channel/',
  video: 'youtube.com/video/',
};

/** Each captures the id. App and YouTube ids are case-sensitive. */
const NOTATIONS: [PlacementKind, RegExp][] = [
  ['app', /^mobileapp::(?:1000)?(1-\d+|2-[a-z]\w*(?:\.\w+)+)$/i],
  ['app', /^(1-\d+|2-(?:com|net|org)(?:\.\w+)+)\.?(?:[/?#].*)?$/i],
  ['channel', /^(?:(?:m\.)?youtube\.com(?:\/channel\/|::))?(UC[\w-]{22})(?:[/?#].*)?$/],
  ['video', /^(?:(?:m\.)?youtube\.com(?:\/video\/|\/shorts\/|\/watch\?v=|::)|youtu\.be\/)([\w-]{11})(?:[/?&#].*)?$/],
];
const SITE = /^((?:[a-z\d][\w-]*\.)+[a-z][a-z\d-]+)\.?((?:\/[\w.~%-]+)*)\/?(?:[?#]\S*)?$/i;

export const placementOf = (kind: PlacementKind, id: string): ParsedPlacement => ({
  kind,
  id,
  value: PREFIXES[kind] + id,
});

/** Null when the text names no site, app, channel or video. */
export function parsePlacement(text: string): ParsedPlacement | null {
  if (text.length > MAX_PLACEMENT_LENGTH) return null;
  const bare = text.trim().replace(/^(https?:\/\/)?(www\.(?=[^/?#]+\.[a-z]))*/i, '');
  for (const [kind, notation] of NOTATIONS) {
    const id = notation.exec(bare)?.[1];
    if (id) return placementOf(kind, id);
  }
  const [, host, path = ''] = SITE.exec(bare) ?? [];
  return host ? placementOf('site', host.toLowerCase() + path) : null;
}

/** The value under which a click counts. Google reports on whole sites, so a site's section counts for the site. */
export function reportedPlacement(text: string): string {
  const placement = parsePlacement(text);
  if (!placement) return text;
  return placement.kind === 'site' ? placement.value.replace(/\/.*/, '') : placement.value;
}

const GOOGLES_OWN = /^([^/]+\.)?(youtube\.com|youtu\.be|google(\.com?)?(\.[a-z]{2})?)(\/|$)/;

/** Google takes no exclusion of its own sites. On YouTube, only a channel or a video can be excluded. */
export function isExcludable(placement: ParsedPlacement | null): placement is ParsedPlacement {
  return placement !== null && !(placement.kind === 'site' && GOOGLES_OWN.test(placement.id));
}
