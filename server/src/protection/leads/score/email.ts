import { parse } from 'tldts';
import { fold } from '../../../core/text';
import { POINTS, type Finding } from './finding';
import { isShady } from './links';
import { isInstitutional, isLasting, isThrowaway, mayBeThrowaway, type MailHost } from './mail-hosts';
import { isKeyRun, isMashed, looksGenerated } from './mashing';
import { phrases, wordsOf } from './text';
import { BORROWED_NAMES, FICTIONAL_MAIL_DOMAINS } from './words/characters';
import { ABUSE, BRUSH_OFFS, DISOWNING, RUDE_IN_A_NAME } from './words/messages';
import { ALSO_COMMON_NAMES, FILLER, NO_ADDRESS } from './words/placeholders';

const ADDRESS = /^([\p{L}\d!#$%&'*+/=?^_`{|}~-]+(?:\.[\p{L}\d!#$%&'*+/=?^_`{|}~-]+)*)@((?:[\p{L}\d-]+\.)+\p{L}{2,})$/u;

const BIG_PROVIDER = /^(gmail|hotmail|outlook|yahoo|icloud|live|aol|uol|bol|email|mail)$/;
// Squatters own many of these, so throwaway lists carry them, but whoever types one meant the real thing.
const MISTYPED_PROVIDER = phrases(`
  gmial, gmai, gmal, gamil, gnail, gmaill, gmil, gmali, gmaul, gmsil, gimail, gemail, gmeil, gmaio, gmailcom, hotmial,
  hotmal, hotmai, hotmil, hotmaill, homail, hotamil, hotnail, hormail, rotmail, hotmeil, outlok, outloo, outllok, otlook,
  outook, outluk, yaho, yahooo, yhoo, yahou, yaoo, iclod, icoud, iclould, icluod
`);
const MISTYPED_SUFFIX = /\.(con|cmo|ocm|vom|xom|comm|coom|cpm|clm|combr|com\.b|com\.brr|nte|ogr)$/;
const USUAL_SUFFIX = /\.(com|net|org|[a-z]{2})$/;

/** One spelling for every address that reaches the same inbox. */
export function emailKey(text: string): string | null {
  const [, mailbox, host] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!mailbox) return null;
  const untagged = mailbox.replace(/(?<=.)\+.*/, '');
  return `${host === 'gmail.com' ? untagged.replaceAll('.', '') : untagged}@${host}`;
}

/** Whether the mailbox is named after the person, which someone inventing a lead seldom bothers with. */
export function isNamedAfter(email: string, name: string): boolean {
  const [mailbox = ''] = fold(email).split('@');
  return wordsOf(name).some((word) => (word.length > 2 ? mailbox.includes(word) : wordsOf(mailbox).includes(word)));
}

function saysNothing(part: string): boolean {
  const words = wordsOf(part);
  const lists = [NO_ADDRESS, ABUSE, RUDE_IN_A_NAME, DISOWNING, BRUSH_OFFS];
  return lists.some((list) => list.spelledBy(words)) || (words.join('').length > 3 && words.every(isKeyRun));
}

const isScrap = (part: string): boolean =>
  /^(.{1,2}|(\d)\2+|0?123\d*)$/.test(part) || isKeyRun(part.replace(/\d+$/, ''));
const isRandom = (part: string): boolean =>
  looksGenerated(part) || wordsOf(part).some((word) => word.length >= 6 && isMashed(word));

function judgeMalformed(text: string): Finding {
  const parts = text.split('@');
  const isJunk = wordsOf(text).length === 0 || parts.some(isRandom) || parts.every(isScrap);
  if (isJunk || (parts.length > 1 && parts.some(saysNothing)))
    return { code: 'email_malformed', points: POINTS.deliberate };
  // Some people have no address and say so; others lose a dot or an @.
  const wasAttempted = /.@.|gmail|hotmail|outlook|yahoo|\.com/.test(text);
  return { code: 'email_malformed', points: wasAttempted ? POINTS.slip : POINTS.odd };
}

/** Nada Haddad may write from nada@, Al Green from al@, and João Batista from jb@. */
function isOwnMailbox(mailbox: string, name: string): boolean {
  const [letters, names] = [wordsOf(mailbox).join(''), wordsOf(name)];
  const initials = names.map((word) => word.charAt(0)).join('');
  const mayBeName = letters.length === 2 || ALSO_COMMON_NAMES.has(letters);
  return (
    mayBeName && names.some((word) => word.length > 2 && !FILLER.has(word)) && [...names, initials].includes(letters)
  );
}

function isPlaceholder(mailbox: string, mailHost: MailHost, name: string): boolean {
  const { site } = mailHost;
  const isBlank = isScrap(mailbox) || FILLER.has(mailbox);
  if (isBlank && (site === mailbox || isScrap(mailbox + site))) return true;
  if ((saysNothing(mailbox) || (isBlank && BIG_PROVIDER.test(site))) && !isOwnMailbox(mailbox, name)) return true;
  return !isInstitutional(mailHost) && (saysNothing(site) || (isScrap(mailbox) && isKeyRun(site)));
}

/** `name` is the one that the lead gives. */
export function judgeEmail(typed: string, name: string): Finding | undefined {
  const text = typed.trim().toLowerCase();
  const [, tagged, host] = ADDRESS.exec(text) ?? [];
  if (!tagged || !host) return judgeMalformed(text);

  const mailbox = tagged.replace(/(?<=.)\+.*/, '');
  const parsed = parse(host);
  const site = parsed.domainWithoutSuffix ?? host;
  const mailHost = { host, domain: parsed.domain ?? host, site };
  const { deliberate, suspect, odd, slip, hint } = POINTS;

  if (isPlaceholder(mailbox, mailHost, name)) return { code: 'email_placeholder', points: deliberate };
  if (isLasting(mailHost)) return undefined;
  if (MISTYPED_PROVIDER.has(site) || MISTYPED_SUFFIX.test(host)) return { code: 'email_mistyped', points: hint };
  if (isThrowaway(mailHost)) return { code: 'email_disposable', points: deliberate };
  if (isInstitutional(mailHost)) return undefined;

  const isOddHost = isRandom(site) || isShady(host);
  const looksReal = USUAL_SUFFIX.test(host) && !isOddHost && !isRandom(mailbox);
  if (mayBeThrowaway(mailHost)) return { code: 'email_disposable', points: looksReal ? odd : deliberate };
  if (FICTIONAL_MAIL_DOMAINS.spelledBy(wordsOf(site)) || BORROWED_NAMES.spelledBy(wordsOf(mailbox)))
    return { code: 'email_placeholder', points: odd };

  if (isRandom(mailbox)) return { code: 'email_gibberish', points: isOddHost || isMashed(site) ? deliberate : odd };
  if (isRandom(site)) return { code: 'email_gibberish', points: isShady(host) ? suspect : slip };
  return isOddHost ? { code: 'email_disposable', points: slip, needsSupport: true } : undefined;
}
