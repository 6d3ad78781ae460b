/** Sites put the virtual host and `X-Forwarded-For` before or after the combined format's own fields, with no names. */
import { isPublicAddress } from '@clickweir/contract';
import { readHop } from '../../../core/http/client-address';
import { rememberLast } from './remember-last';

interface AddedFields {
  host?: string;
  forwardedFor?: string;
}

/** The peer is empty where text of the visitor's own choosing could be taken for it. */
type LeadingFields = AddedFields & { peer: string };

const LEADING_FIELD = /"[^"]*"|\([^()]*\)|[^\s,]+(?:, ?[^\s,]+)*/g;
const TRAILING_FIELD = /(?:([\w-]{1,40})=)?("[^"]*"|[^\s,]+(?:, ?[^\s,]+)*)/g;

const bare = (field: string): string => field.replace(/^["(]|[")]$/g, '');
const isList = (field: string): boolean => /[,"(]/.test(field);
const isHostname = (field: string): boolean => /^[\w.-]{1,250}\.[a-z][a-z\d-]{1,62}\.?(:\d+)?$/i.test(field);
const lastHopOf = (list: string): string => list.slice(list.lastIndexOf(',') + 1).trim();

function isPrivate(field: string): boolean {
  const ip = readHop(field);
  return ip !== null && !isPublicAddress(ip);
}

/** Where a list stands in the address's place, its last entry is the nearest that we know of. */
function fromList(field: string): LeadingFields {
  const list = bare(field);
  return { peer: lastHopOf(list), forwardedFor: list.slice(0, Math.max(0, list.lastIndexOf(','))) };
}

/** The peer and the header, which sites write in either order. */
function fromPair(first: string, second: string): LeadingFields {
  const isHeader = (field: string): boolean => field === '-' || isList(field);
  const peerFirst = { peer: first, forwardedFor: bare(second) };
  const peerSecond = { peer: second, forwardedFor: bare(first) };
  if (isHeader(first) !== isHeader(second)) return isHeader(first) ? peerSecond : peerFirst;
  if (isPrivate(first)) return peerFirst;
  return isPrivate(second) ? peerSecond : { peer: '' };
}

/** Reads what stands before the date. It ends with the identity, which is a dash, and the user. */
export function readLeadingFields(text: string): LeadingFields {
  const firstSpace = text.indexOf(' ');
  if (firstSpace === text.length - ' - -'.length && !text.includes(',')) return { peer: text.slice(0, firstSpace) };

  const all: string[] = text.match(LEADING_FIELD) ?? [];
  const identity = all.indexOf('-', 1);
  const fields = all.slice(0, identity < 0 ? 2 : identity);
  // A header that holds a dash would end the fields early, and leave its forged part as the address.
  if (all.slice(fields.length).some((field) => field.includes(',') || readHop(field))) return { peer: '' };

  const [first = '', second] = fields;
  if (second === undefined) return fromList(first);
  const isHostFirst = first !== '-' && !isList(first) && (!readHop(first) || /^[\d.]+:(80|443)$/.test(first));
  // OVH writes the host in the identity's place.
  if (!isHostFirst && !isList(second) && !readHop(second)) {
    return { ...fromList(first), host: isHostname(second) ? second : undefined };
  }
  const [one = '', other, ...more] = fields.slice(Number(isHostFirst));
  const sender = more.length > 0 ? { peer: '' } : other === undefined ? fromList(one) : fromPair(one, other);
  // nginx's catch-all server is named `_`.
  return { host: isHostFirst && first !== '_' ? first : undefined, ...sender };
}

/** Gives the reader of what stands after the user agent in one file's lines. */
export function trailingFieldsReader(): (text: string) => AddedFields {
  // A host is never empty. Without this, a bot could pass for another site's visitor by putting a name in its header.
  const seenEmpty = new Set<number>();
  return rememberLast((text) => {
    const found: AddedFields = {};
    for (const [place, [, label, field = '']] of [...text.matchAll(TRAILING_FIELD)].entries()) {
      const value = bare(field);
      const mayBe = (name: RegExp): boolean => label === undefined || name.test(label);
      if (value === '-') seenEmpty.add(place);
      else if (mayBe(/forwarded|xff/i) && readHop(lastHopOf(value))) found.forwardedFor ??= value;
      else if (mayBe(/host|^sn$/i) && isHostname(value) && !seenEmpty.has(place)) found.host = value;
    }
    return found;
  });
}
