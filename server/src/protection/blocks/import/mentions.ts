import ipaddr from 'ipaddr.js';

/** An address or a range somewhere in a text. It may be mistyped. */
export interface Mention {
  /** As it was written, and where. */
  text: string;
  start: number;
  end: number;
  /** In plain notation: an address, or a range as CIDR. */
  value: string;
  /** The last address of a range that is given by its ends. */
  last?: string;
}

// These take in whatever clings to an address, so that a mistyped one is never read as a shorter, valid one.
const IPV4 = String.raw`\d{1,9}\.[\d*xX]{1,9}(?:\.[\w*]{1,40}){0,9}`;
const IPV6 = String.raw`(?<!(?:\b[\da-fA-F]{1,4}|:):)(?=[\w:]{0,40}::|(?:\w{1,9}:){5})(?:[23fF]\w{3}|0{0,2}64|0{1,4}|:):[\w:.]{0,60}(?:\w|(?<=\w:):)`;
const ADDRESS = `(?:${IPV6}|${IPV4})`;
const MASK = String.raw`(?:255|0{1,3})(?:\.\d{1,3}){3}(?![\w/])`;
// The last of these is a product's version, as in `Chrome/141.0.0.0`.
const NOT_INSIDE_A_WORD = String.raw`(?<![\dA-Za-z]|\d\.|\b[A-Z]\w{0,30}/)`;
const THROUGH = String.raw`(?:\s{0,40}(?:[-\u2010-\u2015\u2212~]{1,2}|\.{2,3})\s{0,40}| (?:to|thru|through|até|a) |"\W{1,3}(?:end|last)\w{0,9}\W{1,4})`;
const SUFFIXES = [
  String.raw`(?:\s{0,9}/\s{0,9}|\s{1,40}|\W{1,40}\w{0,7}[mM]ask\W{1,9})(?<mask>${MASK})`,
  String.raw`\]? ?/ ?(?<length>\d\w{0,9}(?:\.\w{1,9}){0,3})(?:\s{1,40}${MASK})?`,
  String.raw`${THROUGH}(?=\w{0,9}:|(?:\d{1,9}\.){3})(?<last>${ADDRESS})`,
  String.raw`[-\u2013](?<lastGroup>\d{1,3}|(?<=:\w{0,4}.)[\da-fA-F]{1,4})(?![\w-])`,
  // What is left of a regular expression, or the rest of a range inside an address.
  String.raw`(?<pattern>\.?(?:\[\d-|\(\d{1,3}\||\(\[|\\d)\S{0,99}|:\*)`,
  String.raw`\]?:\d{1,5}\b(?!\.\d)`,
];
const MENTION = new RegExp(`(?=[\\d:fF])${NOT_INSIDE_A_WORD}(?<first>${ADDRESS})(?:${SUFFIXES.join('|')})?`, 'g');
const SHORT_DATE = /^\d\d?\.\d\d?\.\d\d$/;

/** Undoes what hides an address: invisible and full-width characters, and the defanged or escaped dot. */
export function undisguise(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[[({](?:\.|dot)[\])}]|\\\.(?:\.(?=\*))?/gi, '.')
    .replace(/\[(:|:\/\/)\]|\\(\/)/g, '$1$2');
}

/** Lists pad the numbers to line them up, and never mean them as octal. */
const unpad = (address: string): string => (address.includes(':') ? address : address.replace(/\b0{1,2}(?=\d)/g, ''));

/** The prefix length of a netmask, or of the inverted one that routers use. */
function lengthOf(mask: string): number | null {
  const octets = mask.split('.').map(Number);
  if (octets.some((octet) => octet > 255)) return null;
  return new ipaddr.IPv4(octets[0] === 0 ? octets.map((octet) => 255 - octet) : octets).prefixLengthFromSubnetMask();
}

/** The lowest address that begins with these octets. */
function firstAddress(octets: string[]): string {
  return [...octets, 0, 0, 0].slice(0, Math.max(4, octets.length)).join('.');
}

function plainNotation(match: RegExpExecArray, isRule: boolean): Pick<Mention, 'value' | 'last'> {
  const { first = '', mask, length, last, lastGroup, pattern } = match.groups ?? {};
  const address = unpad(first);
  const octets = address.replace(/(\.[*xX]+)+$/, '').split('.');
  const isInUrl = match.input.endsWith('://', match.index);
  if (pattern) return { value: match[0] };
  if (mask) return { value: `${address}/${lengthOf(mask) ?? mask}` };
  if (length && !isInUrl) return { value: `${address.includes(':') ? address : firstAddress(octets)}/${length}` };
  if (last) return { value: address, last: unpad(last) };
  if (lastGroup) return { value: address, last: unpad(address.replace(/\w*$/, lastGroup)) };
  if (address.includes(':')) return { value: address };
  const isStartOfRange = octets.length < 4 && (isRule || /\.[*xX]+$/.test(address));
  return { value: isStartOfRange ? `${firstAddress(octets)}/${8 * octets.length}` : address };
}

/** Two numbers with a dot are an amount, and three may be a date. */
function resemblesAddress(text: string, isRule: boolean): boolean {
  if (/:|\*|(\..+){3}/.test(text)) return true;
  return isRule ? /^\d{1,3}(\.\d{1,3})+$/.test(text) : /^\d{1,3}(\.\d{1,3}){2}$/.test(text) && !SHORT_DATE.test(text);
}

/**
 * Every address and range in a line, however it is padded or decorated. In a web server's or a firewall's rule, the
 * start of an address stands for its range, and "to" leads to a destination.
 */
export function findMentions(line: string, isRule = false): Mention[] {
  const mentions: Mention[] = [];
  // The placeholder is as long as the word, so every position stays true.
  for (const match of (isRule ? line.replaceAll(' to ', ' __ ') : line).matchAll(MENTION)) {
    if (!resemblesAddress(match.groups?.first ?? '', isRule)) continue;
    const [text, start] = [match[0], match.index];
    mentions.push({ text, start, end: start + text.length, ...plainNotation(match, isRule) });
  }
  return mentions;
}
