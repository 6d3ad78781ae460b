import type { ImportSkipCode } from '@clickweir/contract';
import { findMentions, type Mention } from './mentions';

export interface Entry extends Pick<Mention, 'text' | 'value' | 'last'> {
  /** The cell that it stands in, from 0. */
  column: number;
  /** Why its line does not ask for it to be blocked. */
  skip?: ImportSkipCode;
}

/** Addresses that follow one another, with the text on either side as far as the next address. */
interface Group {
  before: string;
  mentions: Mention[];
  after: string;
}

/** Apache, TCP wrappers and ufw. */
export const RULE =
  /^\W{0,9}(?:sudo )?(?:(?:deny|allow)\s+from|require\s+(?:not\s+)?ip|setenvif|rewritecond|ufw |(?:all|sshd|\w+ftpd)\s*:)/i;
// `#7` before a separator is a row's number.
export const COMMENT = /^\s*(?:#(?!\d+\t)|\/\/|\/\*|--\s|<!--|rem\s)/i;
const COMMENT_BEGINS = /#(?!\d+\s)[^\t]*$|\s\/\/[^\t]*$/;
const BETWEEN_ADDRESSES = /^(?:[\s,;:.|"'`^$()[\]=&]|\b(?:and|or|e|ou)\b)*$/;

export const ALLOW = String.raw`(?<![a-z]|not |não )(?:allow(?:ed|list\w*)?|white-?list\w*|permit|accept|unbann?(?:ed)?|unblock(?:ed)?|permiti(?:r|d[oa]s?)|(?:liber|desbloque)ad[oa]s?)(?![a-z]|\W{1,3}false)`;
export const YES = 'true|yes|y|1|on|sim|s|verdadeiro';
export const NO = 'false|no|n|0|off|n[aã]o|falso';
/** The names of a field that says whether a block is in force. */
export const BLOCK_FLAG =
  'block(?:ed|list(?:ed)?)?|blacklist(?:ed)?|ban(?:ned)?|den(?:y|ied)|excluded?|active|enabled|bloque(?:ado|ar)|excluído|ativo';
/** Such as `blocked=false` or `"isAllowed": true`. */
export const NOT_BLOCKED = String.raw`\b(?:is_?)?(?:(?:${BLOCK_FLAG})"? ?[:=] ?["']?(?:${NO})|(?:allowed|whitelisted)"? ?[:=] ?["']?(?:${YES}))(?![\w.]| [a-z]+\b(?![:=]))`;
const ALLOWED_BEFORE = [
  new RegExp(`${NOT_BLOCKED}[^{}<>]*$`, 'i'),
  new RegExp(
    String.raw`(?:${ALLOW}|\b(?:allow\s+from|except|ignoreip|set_real_ip_from|require\s+ip)\b\t*)[^\t]*$`,
    'i',
  ),
  // A negation, pf's `pass`, and the commands that delete an iptables rule or an ipset member.
  /!\s*(?:-s\s+|--source\s+|[=^(]{1,3}\s?)?$|^\s*(?:pass|(?:ipset\s+)?del)\s|tables\s+-D\s/,
];
// A field, iptables, nftables, Postfix, the zero of nginx's `geo`, and IIS.
const ALLOWED_AFTER = [
  new RegExp(`^[^#{}<>]*${NOT_BLOCKED}`, 'i'),
  /^[^#]*(?:-j\s+(?:ACCEPT|RETURN)|\saccept\W*$)|^\s+(?:OK\s*$|0;)/,
  new RegExp(String.raw`^[^\w#]+${ALLOW}\W*\t$|^[^#}>]*${ALLOW}\W{1,3}true`, 'i'),
];
const ALLOWED_IN_CELL = new RegExp(String.raw`[\t:][^\w\t]*${ALLOW}[^\w\t]*\t`, 'i');
// In eMule's format, a range with a level above 127 is let through.
const ALLOWING_LEVEL = /^\t(?:12[89]|1[3-9]\d|2[0-5]\d)\t\D/;

const NAMES_SOURCE = /(?:\s-s|--source|saddr|\b(?:src|source|client)(?:[._]?ip)?|"ip(?:_?address)?")\W*$/i;
const DENIES = /\b(?:deny(?:\s+from)?|block(?:ed|list)?|blacklist)\W*$/i;
const NEARBY = 200;

function groupsOf(text: string): Group[] {
  const groups: Group[] = [];
  let end = 0;
  for (const mention of findMentions(text, RULE.test(text))) {
    const between = text.slice(end, mention.start);
    const group = groups.at(-1);
    if (group && BETWEEN_ADDRESSES.test(between)) group.mentions.push(mention);
    else {
      if (group) group.after = between.slice(0, NEARBY);
      groups.push({ before: (group ? between : `\t${between}`).slice(-NEARBY), mentions: [mention], after: '' });
    }
    end = mention.end;
  }
  const last = groups.at(-1);
  if (last) last.after = `${text.slice(end)}\t`.slice(0, NEARBY);
  return groups;
}

const beginsCell = ({ before }: Group): boolean => /\t[^\w\t]*$/.test(before);
const fillsCell = (group: Group): boolean => beginsCell(group) && /^[^\w\t]*\t/.test(group.after);
const labelOf = ({ before }: Group): string | undefined => before.match(/\w+/g)?.at(-1);

function isAllowed({ before, mentions, after }: Group): boolean {
  return (
    ALLOWED_BEFORE.some((pattern) => pattern.test(before)) ||
    ALLOWED_AFTER.some((pattern) => pattern.test(after)) ||
    [before, after].some((text) => ALLOWED_IN_CELL.test(text)) ||
    (mentions[0]?.last !== undefined && ALLOWING_LEVEL.test(after))
  );
}

/** Those that the line is about, as against one that a note or a rule's destination names. */
function listedAmong(groups: Group[]): Group[] {
  const [first] = groups;
  if (!first || groups.length === 1) return groups;
  if (groups.some(fillsCell)) return groups.filter((group) => fillsCell(group) || group.before === '\t');
  const main = groups.find(({ before }) => NAMES_SOURCE.test(before)) ?? first;
  const label = labelOf(main);
  return groups.filter(
    (group) => group === main || beginsCell(group) || DENIES.test(group.before) || (label && labelOf(group) === label),
  );
}

/** Every address in a row, with the cause if the row does not mean it to be blocked. */
export function readEntries(text: string): Entry[] {
  const groups = groupsOf(text);
  const firstComment = COMMENT.test(text) ? 0 : groups.findIndex(({ before }) => COMMENT_BEGINS.test(before));
  const uncommented = firstComment < 0 ? groups : groups.slice(0, firstComment);
  const listed = new Set(listedAmong(uncommented));
  const skipOf = (group: Group, index: number): Entry['skip'] => {
    if (index >= uncommented.length) return 'commented_out';
    if (isAllowed(group)) return 'allow_rule';
    return listed.has(group) ? undefined : 'in_note';
  };

  let [column, counted] = [0, 0];
  return groups.flatMap((group, index) => {
    const skip = skipOf(group, index);
    return group.mentions.map((mention) => {
      column += text.slice(counted, mention.start).split('\t').length - 1;
      counted = mention.start;
      return { text: mention.text, value: mention.value, last: mention.last, column, skip };
    });
  });
}
