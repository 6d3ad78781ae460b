import { source } from './settings';

/** The server writes its own address here as it serves the script. */
const SERVER = 'CLICKWEIR_COLLECTOR';
/** Optimisers keep their copies in a cache folder, or under another name. */
const ORIGINAL_PATH = /^(?!.*(cache|wp-content)).*\/t\.js$/;

/** Beside the script, so that a site can forward both from any path of its own host. */
let collector = source && ORIGINAL_PATH.test(source.pathname) ? new URL('t', source).href : SERVER;

function postTo(address: string, body: string): Promise<Response> {
  // Unlike sendBeacon, fetch tells whether the hit arrived. A text body needs no preflight.
  return fetch(address, {
    method: 'POST',
    body,
    keepalive: true,
    credentials: 'omit',
    // Under a site's "no-referrer", a post to its own host would have a null Origin.
    referrerPolicy: 'origin',
  });
}

/** Posts a hit, and gives the collector's answer. */
export async function send(body: string): Promise<Response> {
  if (collector !== SERVER) {
    // Beside a copy of the script there is only a web server, whose answer cannot be read if it is a CDN's.
    const answer = await postTo(collector, body).catch(() => undefined);
    if (answer && ![200, 403, 404, 405].includes(answer.status)) return answer;
  }
  const answer = await postTo(SERVER, body);
  collector = SERVER;
  return answer;
}
