/** Proxies whose addresses we know. `private` is any on the site's own network. */
export const NAMED_PROXIES = ['cloudflare', 'cloudfront', 'private'] as const;
export type NamedProxy = (typeof NAMED_PROXIES)[number];
export const isNamedProxy = (entry: string): entry is NamedProxy => NAMED_PROXIES.some((name) => name === entry);
