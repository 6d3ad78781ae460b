import { lookup, Resolver, TIMEOUT } from 'node:dns/promises';
import { SECOND } from '../../core/clock';

/** A host's addresses. Throws when it has none. */
export type Resolve = (hostname: string) => Promise<string[]>;

const askTheSystem: Resolve = async (hostname) => (await lookup(hostname, { all: true })).map(({ address }) => address);

/**
 * Asks DNS directly. The system's lookup has only a few threads, so a receiver whose name server hangs would hold up
 * every other connection, those to Google too. It is left the names that DNS does not know, as in `/etc/hosts`.
 */
export function createResolver(dns = new Resolver({ timeout: 2 * SECOND, tries: 2 }), system = askTheSystem): Resolve {
  return async (hostname) => {
    const questions = hostname.includes('.') ? [dns.resolve4(hostname), dns.resolve6(hostname)] : [];
    const answers = await Promise.allSettled(questions);
    const addresses = answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : []));
    if (addresses.length > 0) return addresses;
    for (const answer of answers) {
      const error = answer.status === 'rejected' ? (answer.reason as NodeJS.ErrnoException) : undefined;
      if (error?.code === TIMEOUT) throw error;
    }
    return system(hostname);
  };
}
