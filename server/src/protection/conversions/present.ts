import type { Conversion, ConversionVerdict } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { nameOf } from '../leads/present';
import type { ConversionRow } from '../traffic/conversions';

export const verdictOf = (row: ConversionRow): ConversionVerdict =>
  pick(row, 'id', 'orderId', 'fraudScore', 'reasons', 'label', 'retraction');

export function presentConversion(row: ConversionRow): Conversion {
  const details = pick(row, 'domainId', 'answers', 'valueMicros', 'currency', 'source');
  return { ...verdictOf(row), ...details, name: nameOf(row), receivedAt: row.createdAt.toISOString() };
}
