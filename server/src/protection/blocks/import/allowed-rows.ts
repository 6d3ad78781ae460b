/** Addresses that a file lets through by what stands on other lines: a heading, a column's name, or a record's field. */
import { flatMapInTurns } from '../in-turns';
import type { ListRow } from './columns';
import { ALLOW, BLOCK_FLAG, COMMENT, NO, NOT_BLOCKED, YES, type Entry } from './meaning';
import type { Row } from './rows';

const HEADING = /^[^\t]{1,80}[:[{]$|^\[[\w -]+\]$|^[\]}]/;
/** A few words alone, in a comment or a banner. `Whitelisted: 12` is a fact about the file. */
const TITLE = /^(?=.{1,120}$)[^\p{L}]*(?:\p{L}+(?:[^\p{L}:]+|:(?!\s*\d|\/)[^\p{L}]*|$)){1,8}$/u;
const SPARED = String.raw`${ALLOW}|\b(?:trusted|safe[ -]?list|(?:white|allow) list|exceptions|exempt|(?:not|don.t|never) (?:be )?(?:block|ban)\w*|lista branca|exceções|confiáveis|(?:não|nunca) bloque\w+)`;
const NAMES_ALLOWED = new RegExp(SPARED, 'i');
const NAMES_BLOCKED =
  /(?<![a-z])(?:block|black|den[yi]|ban(?:s|ned|list)?\b|drop|reject|exclu|bloque|negra|banid|end\b|fim\b)/i;
const NAMES_OFFENDERS = /\b(?:bots?\b|bad\b|spam|scrap|abus|fraud|fake|attack|suspe|competit|rival|concorr|robôs)/i;

/**
 * Whether a line such as `whitelist:` or `# Allow` puts the lines below it among the allowed, or undefined if it is no
 * heading. A comment such as `# Office` may stand inside a section, so only one that names blocks or offenders ends it.
 */
export function opensAllowedSection(text: string): boolean | undefined {
  const isComment = COMMENT.test(text);
  if (!isComment && HEADING.test(text.trim())) return NAMES_ALLOWED.test(text);
  if (!TITLE.test(text) || (!isComment && /[\t;]|\w[.=]\w/.test(text.trim()))) return undefined;
  const [allowedAt, blockedAt] = [text.search(NAMES_ALLOWED), text.search(NAMES_BLOCKED)];
  // These are Apache's settings.
  if (/\bfrom all\b|\border\s+(?:allow|deny)/i.test(text)) return undefined;
  if (allowedAt >= 0) return blockedAt < 0 || allowedAt < blockedAt;
  return blockedAt >= 0 || (isComment && NAMES_OFFENDERS.test(text)) ? false : undefined;
}

function letThrough(rows: ListRow[]): void {
  for (const { entries } of rows) for (const entry of entries) entry.skip ??= 'allow_rule';
}

const DENYING_RULE = /^[^#]{0,200}?\b(?:deny|drop|reject|require\s+not)\b/i;
const BEGINS_RECORD = /[{}]|^\s*- \w+:/;
const FIELD_NOT_BLOCKED = new RegExp(String.raw`^\W{0,40}${NOT_BLOCKED}`, 'i');

/** Marks what stands under an allowing heading, or in a JSON or YAML record whose other line says it is not blocked. */
export async function markAllowedSections(rows: ListRow[]): Promise<void> {
  let isInAllowedSection = false;
  let record = { rows: [] as ListRow[], isOpen: false, isAllowed: false };
  await flatMapInTurns(rows, (row) => {
    const { text, entries } = row;
    if (BEGINS_RECORD.test(text)) record = { rows: [], isOpen: !/\}[\s,]*$/.test(text.slice(-9)), isAllowed: false };
    if (record.isOpen) record.rows.push(row);
    if (entries.length > 0) {
      if (isInAllowedSection && !DENYING_RULE.test(text)) letThrough([row]);
    } else if (record.isOpen && /:\s*"?\w/.test(text)) record.isAllowed ||= FIELD_NOT_BLOCKED.test(text);
    else isInAllowedSection = opensAllowedSection(text) ?? isInAllowedSection;
    if (record.isAllowed) letThrough(record.rows.splice(0));
    return [];
  });
}

const whole = (words: string): RegExp => new RegExp(String.raw`^(?:is|ip|está)?[ _-]?(?:${words})\??$`, 'i');

/** A column's name, and what its cell says of an address that is not to be blocked. */
const FLAG_COLUMNS: [name: RegExp, cell: RegExp][] = [
  [whole(BLOCK_FLAG), whole(NO)],
  [whole('allow(?:ed|list(?:ed)?)?|white-?list(?:ed)?|trusted|permitido|liberado'), whole(`${YES}|x`)],
  [
    whole('status|state|action|situação|estado|ação'),
    whole('inactive|disabled|expired|removed|not blocked|trusted|inativo|desativado|expirado|removido|não bloqueado'),
  ],
];
const MAX_COLUMNS_READ = 100;

/** Gives a step that marks the entries which a column lets through: `false` under "Blocked", or "Allowed IP" itself. */
export function allowingColumns(header: string[]): (row: Row, entries: Entry[]) => Entry[] {
  const names = header.slice(0, MAX_COLUMNS_READ);
  const flags = FLAG_COLUMNS.flatMap(([name, cell]) =>
    names.flatMap((text, index) => (name.test(text) ? { index, cell } : [])),
  );
  const holdsAllowed = names.map(opensAllowedSection);
  return ({ text }, entries) => {
    const cells = flags.length > 0 ? text.split('\t', MAX_COLUMNS_READ) : [];
    const isFlagged = flags.some(({ index, cell }) => cell.test(cells[index] ?? ''));
    return entries.map((entry) =>
      isFlagged || holdsAllowed[entry.column] ? { ...entry, skip: entry.skip ?? 'allow_rule' } : entry,
    );
  };
}
