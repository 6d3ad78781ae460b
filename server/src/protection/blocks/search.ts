import { parseBlockValue, rangeAround } from '@clickweir/contract';
import { takeWhile } from 'lodash-es';
import { col, fn, literal, Op, where, type Sequelize, type Utils, type WhereOptions } from 'sequelize';
import { findMentions, undisguise } from './import/mentions';
import { addressOf, spanOf } from './spans';

const beginningWith = (text: string): WhereOptions => ({ value: { [Op.between]: [text, `${text}~`] } });

/** A search may name a range that is too wide to block. */
function canonical(text: string): string | undefined {
  const parsed = parseBlockValue('ip', text);
  if ('value' in parsed) return parsed.value;
  const [address = '', length] = text.split('/');
  return parsed.fault === 'range_too_wide' && length ? rangeAround(address, Number(length)) : undefined;
}

/** Blocks that share an address with the smallest range around these two values. */
export function overlapping(from: string, to: string): WhereOptions {
  const { bits, first } = spanOf(from);
  const [lowest = [], highest = []] = [first, spanOf(to).last].map(
    (end) => addressOf(end, bits).match(/\w*[.:]/g) ?? [],
  );
  // Every such value begins with these groups, which lets the index narrow the search. IPv6 may leave out its zeros.
  const shared = takeWhile(lowest.slice(0, 3), (group, index) => group === highest[index] && !/^0?:/.test(group));
  const overlaps = where(fn('network_overlap', col('network'), fn('inet_merge', from, to)), true);
  return { [Op.and]: [beginningWith(shared.join('')), overlaps] };
}

/** Blocks that begin with the text, or touch the address or range that it names in any notation of an import. */
function matchingByValue(search: string): WhereOptions {
  const text = undisguise(search).trim().toLowerCase();
  const start = beginningWith(text.replace(/(\.[*x]+)+$/, '.').replace(/\*+$/, ''));
  const { value = '', last = value } = findMentions(text)[0] ?? {};
  const [from, to] = [value, last].map(canonical);
  return from && to && from.includes(':') === to.includes(':') ? { [Op.or]: [start, overlapping(from, to)] } : start;
}

const withoutCaseOrAccents = (text: Utils.Col | Utils.Literal): Utils.Fn =>
  fn('lower', fn('regexp_replace', fn('normalize', text, literal('nfkd')), '[\u0300-\u036f]', '', 'g'));

/** Blocks whose value or note matches. */
export function matching(db: Sequelize, search: string): WhereOptions {
  // As a plain argument of `fn`, each "$" in the text would be doubled.
  const place = fn(
    'strpos',
    withoutCaseOrAccents(col('note')),
    withoutCaseOrAccents(literal(db.escape(search.trim()))),
  );
  const byNote = { [Op.and]: [{ note: { [Op.not]: null } }, where(place, Op.gt, 0)] };
  return { [Op.or]: [matchingByValue(search), byNote] };
}
