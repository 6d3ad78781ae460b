import type { LogImport, LogWarning } from '@clickweir/contract';
import { coversHost } from '../../accounts/domains/hostname';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { SECOND } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { hideProxyClicks } from '../collect/log/hide-proxy-clicks';
import { ingestLog } from '../collect/log/ingest-log';
import type { LogLine } from '../collect/log/log-line';
import { takeUpLists } from '../network/lists/take-up';
import type { LoggedRequest } from './formats/request';
import { givingWayToHits } from './give-way';
import { hiddenAddressFinder, type HiddenAs } from './hidden-addresses';
import type { LogReader } from './log-reader';
import { senderReader, type Sender } from './sender';

export type ImportedRequests = Omit<LogImport, keyof LogReader['counts']>;

const WARNINGS: Record<LogWarning, string> = {
  proxy_addresses:
    "The addresses in this log are a proxy's or a CDN's, so nobody was blocked by them. " +
    "Log the X-Forwarded-For header, and name the proxy on the domain's page.",
  anonymised_addresses:
    'The addresses in this log are anonymised, so nobody was blocked by them. Have the server log whole addresses.',
  only_other_hosts: "Every line of this log is another site's.",
};

const NO_ADDRESS = '0.0.0.0';
const NOTE_EVERY = 30 * SECOND;

const isOwnHost = (domain: DomainRow, host: string): boolean =>
  host === '' || host === domain.hostname || coversHost(domain, host.replace(/:\d+$/, '').toLowerCase());

/** Records that the domain's log was heard from, and gives the domain as it is now. */
async function noteHeard({ db, clock }: Dependencies, id: string): Promise<DomainRow> {
  const where = { id, deletingSince: null };
  const [, [domain]] = await domains(db).update({ lastLogAt: clock.now() }, { where, returning: true });
  if (!domain) throw new ApiError('not_found', { detail: 'The domain has been deleted.' });
  return domain.get();
}

/** Hands the domain's own requests to the collector, each with its visitor's address. */
export async function importRequests(
  deps: Dependencies,
  domain: DomainRow,
  groups: AsyncIterable<LoggedRequest[]>,
): Promise<ImportedRequests> {
  const findHidden = hiddenAddressFinder(deps, domain.id);
  const counts = { ownHosts: 0, otherHosts: 0, proxy_addresses: 0, anonymised_addresses: 0 };
  const recognisedProxies = new Set<string>();
  let readSender = senderReader(domain.proxies);

  /** One at a time, since few of them are kept. */
  function* linesOf(requests: LoggedRequest[]): Generator<LogLine> {
    const senders = requests.map(readSender);
    const hiddenAs = findHidden(requests, senders);
    for (let index = 0; index < requests.length; index += 1) {
      const { at, method, target, status, referrer, userAgent } = requests[index] as LoggedRequest;
      const sender = senders[index] as Sender;
      const hidden = hiddenAs(sender);
      if (hidden) counts[hidden] += 1;
      const ip = sender.ip ?? NO_ADDRESS;
      if (hidden === 'proxy_addresses') recognisedProxies.add(ip);
      yield { at, ip, addressHidden: hidden !== null, method, target, status, referrer, userAgent };
    }
  }

  async function* ownLines(): AsyncGenerator<Iterable<LogLine>> {
    const giveWay = givingWayToHits(deps);
    let notedAt = -Infinity;
    for await (const group of groups) {
      const requests = group.filter(({ target }) => target !== '');
      const own = requests.filter(({ host }) => isOwnHost(domain, host));
      counts.ownHosts += own.length;
      counts.otherHosts += requests.length - own.length;
      // A followed log is read for months, during which the domain's settings and the network lists change.
      if (own.length > 0 && performance.now() - notedAt >= NOTE_EVERY) {
        notedAt = performance.now();
        domain = await noteHeard(deps, domain.id);
        readSender = senderReader(domain.proxies);
        await takeUpLists(deps);
        await hideProxyClicks(deps, domain, recognisedProxies);
        recognisedProxies.clear();
      }
      if (own.length > 0) yield linesOf(own);
      await giveWay();
    }
  }

  const { firstClickAt, lastClickAt, ...clicks } = await ingestLog(deps, domain, ownLines());
  if (recognisedProxies.size > 0) await hideProxyClicks(deps, domain, recognisedProxies);
  const hidesMost = (reason: HiddenAs): boolean => counts[reason] > counts.ownHosts / 2;
  const warnings: LogWarning[] = (['proxy_addresses', 'anonymised_addresses'] as const).filter(hidesMost);
  if (counts.ownHosts === 0 && counts.otherHosts > 0) warnings.push('only_other_hosts');
  return {
    ...clicks,
    otherHosts: counts.otherHosts,
    firstClickAt: firstClickAt?.toISOString() ?? null,
    lastClickAt: lastClickAt?.toISOString() ?? null,
    warnings: warnings.map((code) => ({ code, message: WARNINGS[code] })),
  };
}
