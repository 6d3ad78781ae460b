import { createRequire } from 'node:module';
import { isDisposableEmailDomain } from 'disposable-email-domains-js';
import mailchecker from 'mailchecker';
import { phrases } from './text';

// FakeFilter's documented JSON file. Its lookup function compiles a pattern for each of its domains on every call.
const fakeFilter = createRequire(import.meta.url)('fakefilter/json/data.json') as { domains: object };

/** Relays, which forward to a real inbox under random names, and paid or regional hosts. Throwaway lists carry some. */
const LASTING_HOSTS = phrases(`
  appleid.com, icloud.com, duck.com, mozmail.com, firefox.com, simplelogin.com, simplelogin.co, slmail.me, aleeas.com,
  passmail.net, passmail.com, passinbox.com, anonaddy.com, anonaddy.me, addy.io, 33mail.com, forwardemail.net, improvmx.com,
  sneakemail.com, snkmail.com, fastmail.com, nospammail.net, hush.com, hush.ai, keemail.me, lavabit.com, vfemail.net,
  safe-mail.net, mail2world.com, sdf.org, tom.com, sibmail.com, neomailbox.com, spamarrest.com, dr.com, myself.com
`);
const INSTITUTIONAL = /\.(edu|gov|mil)$|\.(edu|ac|gov|gob|mil|sch)\.[a-z]{2}$|\.k12\.[a-z]{2}\.us$/;

const PURPOSE = '(temp|tmp|temporary|temporario|trash|throwaway|burner|disposable|descartavel|fake|spam|junk|minutes?)';
// New throwaway services appear faster than any list grows, and most say what they are.
const CALLED_THROWAWAY = new RegExp(`${PURPOSE}-?(e?mail|inbox)|(mail|inbox)-?${PURPOSE}$`);

export interface MailHost {
  host: string;
  /** The part that was registered. */
  domain: string;
  /** The domain without its suffix. */
  site: string;
}

export const isLasting = ({ domain }: MailHost): boolean => LASTING_HOSTS.has(domain);

/** A school's or a government's. Their names are initials, which no rule on spelling can judge. */
export const isInstitutional = ({ host }: MailHost): boolean => INSTITUTIONAL.test(host);

/** Both lists take only domains that were seen at a throwaway service. */
export function isThrowaway({ host, domain, site }: MailHost): boolean {
  const isListed =
    isDisposableEmailDomain(host) || [host, domain].some((name) => Object.hasOwn(fakeFilter.domains, name));
  return isListed || CALLED_THROWAWAY.test(site);
}

/** Mailchecker's list is far longer, and holds real firms, universities and mail hosts too. */
export function mayBeThrowaway({ host, domain }: MailHost): boolean {
  return [host, domain].some((name) => mailchecker.blacklist().has(name));
}
