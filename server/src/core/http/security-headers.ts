import { parseServerAddress, SERVER_COOKIE, SERVER_PAGE } from '@clickweir/contract';
import helmet from 'helmet';
import type { IncomingMessage } from 'node:http';

const CHOSEN_SERVER = new RegExp(`(?:^|; )${SERVER_COOKIE}=([^;]{1,300})`);

/**
 * A page may call this server, and the one other that the browser's user has chosen. Only the page on which that is
 * chosen may call any, because it has to check whatever is typed.
 */
function callableServers({ url = '', headers }: IncomingMessage): string {
  if (url.split('?')[0] === SERVER_PAGE) return "'self' https: http:";
  const chosen = CHOSEN_SERVER.exec(headers.cookie ?? '')?.[1];
  const address = chosen && parseServerAddress(chosen);
  if (!address || 'fault' in address) return "'self'";
  // A policy has no way to write an IPv6 address or an underscore, so there it names only the scheme and the port.
  return ["'self'", ...address.origins.map((origin) => origin.replace(/\[.*\]|[^/]*_[^:]*/, '*'))].join(' ');
}

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      connectSrc: [callableServers],
      // react-native-web writes its style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Any opener policy cuts the consent pop-up off from the app when it comes back from the provider.
  crossOriginOpenerPolicy: false,
});
