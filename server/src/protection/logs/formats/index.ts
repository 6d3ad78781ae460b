import { combinedParser } from './combined';
import { parseJsonLine } from './json';
import { parseLoadBalancerLine } from './load-balancer';
import type { LineParser, LoggedRequest } from './request';
import { w3cParser } from './w3c';

export const FORMAT_NAMES =
  "nginx and Apache combined, Caddy's JSON, W3C from IIS or CloudFront, AWS load balancers and Cloudflare Logpush";

const LATEST_TIME = Date.UTC(10_000, 0);

/** Load balancers log the whole URL, and so does any server that was asked for one. */
function withPathAsTarget(request: LoggedRequest): LoggedRequest {
  if (request.target.startsWith('/')) return request;
  const [, host, rest] = /^https?:\/\/([^/?#]*)\/?(.*)/i.exec(request.target) ?? [];
  return { ...request, host: request.host || (host ?? ''), target: host ? `/${rest}` : '' };
}

/** Gives the parser of one file, which tries the format of the line before first. */
export function anyFormatParser(): LineParser {
  let parsers = [w3cParser(), parseJsonLine, parseLoadBalancerLine, combinedParser()];
  return (line) => {
    for (const parse of parsers) {
      const request = parse(line);
      if (!request || !(request.at > 0 && request.at < LATEST_TIME)) continue;
      if (parse !== parsers[0]) parsers = [parse, ...parsers.filter((other) => other !== parse)];
      return withPathAsTarget(request);
    }
    return null;
  };
}
