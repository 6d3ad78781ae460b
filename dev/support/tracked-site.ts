import { snippetFor, type Domain, type Hit, type Session } from '@clickweir/contract';
import express, { type Express } from 'express';
import { createProxyMiddleware, fixRequestBody } from 'http-proxy-middleware';
import type { SignedInUser } from './installation';
import { listen } from './listen';

export interface TrackedSite {
  domain: Domain;
  origin: string;
  /** Where the snippet loads the tracker from: the same listener under another host name. */
  trackerOrigin: string;
  app: Express;
  /** The hits that the collector has accepted, in the order of its answers. */
  hits: Hit[];
  /** Hits for which this gives a status are answered with it, and never reach the collector. */
  intercept: (hit: Hit) => number | undefined;
  snippet(attributes?: string): string;
  page(path: string, html: string, headers?: Record<string, string>): void;
  /** Every session of the domain, as the app would show it. */
  sessions(): Promise<Session[]>;
  stop(): Promise<void>;
}

/** A new domain with a site on loopback. Its visitor reaches the real collector through a proxy that names it `ip`. */
export async function startTrackedSite(
  serverUrl: string,
  user: SignedInUser,
  { hostname, ip }: { hostname: string; ip: string },
): Promise<TrackedSite> {
  const domain = await user.addDomain({ hostname });
  const app = express();
  const { port, stop } = await listen(app);
  const site: TrackedSite = {
    domain,
    origin: `http://${hostname}:${port}`,
    trackerOrigin: `http://localhost:${port}`,
    app,
    hits: [],
    intercept: () => undefined,
    snippet: (attributes = '') =>
      snippetFor({ ...domain, trackerUrl: `${site.trackerOrigin}/t.js` }).replace('>', ` ${attributes}>`),
    page(path, html, headers = {}) {
      app.get(path, (_request, response) => response.set(headers).send(`<!doctype html><title>Shop</title>${html}`));
    },
    async sessions() {
      const query = { domainId: domain.id };
      const { items } = await user.call('listVisitors', { query });
      const visitors = await Promise.all(items.map(({ id }) => user.call('getVisitor', { params: { id }, query })));
      return visitors.flatMap(({ sessions }) => sessions);
    },
    stop,
  };

  app.post('/t', express.text(), (request, response, next) => {
    const hit = JSON.parse(String(request.body)) as Hit;
    const status = site.intercept(hit);
    if (status) return void response.set('Access-Control-Allow-Origin', '*').sendStatus(status);
    response.on('finish', () => response.statusCode < 300 && site.hits.push(hit));
    next();
  });
  app.use(
    createProxyMiddleware({
      target: serverUrl,
      pathFilter: (path) => path === '/t' || path === '/t.js',
      headers: { 'X-Forwarded-For': ip },
      on: { proxyReq: fixRequestBody },
    }),
  );
  return site;
}
