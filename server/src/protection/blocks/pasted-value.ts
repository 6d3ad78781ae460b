import { parseBlockValue, type BlockValue, type ParsedBlockValue } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import { invalidField } from '../../core/http/problem';
import { findMentions, undisguise, type Mention } from './import/mentions';
import { spanOf, valuesOf } from './spans';

/** A range that is given by its ends must be one that CIDR can write. */
function parseMention({ value, last }: Mention): ParsedBlockValue {
  const from = parseBlockValue('ip', value);
  if (last === undefined || 'fault' in from) return from;
  const to = parseBlockValue('ip', last);
  if ('fault' in to) return to;
  const [start, end] = [spanOf(from.value), spanOf(to.value)];
  const [whole, rest] = start.bits === end.bits ? valuesOf({ ...start, last: end.last }) : [];
  return whole && !rest ? parseBlockValue('ip', whole.value) : { fault: 'invalid_range' };
}

/** The one public address or range in a text, such as a customer's message. Anything else is an error of `field`. */
export function readPastedValue(field: string, text: string): BlockValue {
  const plain = parseBlockValue('ip', text);
  if ('value' in plain) return plain;
  const mentioned = findMentions(undisguise(text)).map(parseMention);
  const [value, another] = uniqBy(
    mentioned.filter((each) => 'value' in each),
    'value',
  );
  if (another) throw invalidField(field, 'several_addresses');
  if (!value) throw invalidField(field, (mentioned.find((each) => 'fault' in each) ?? plain).fault);
  return value;
}
