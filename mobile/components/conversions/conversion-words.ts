import type { Conversion } from '@clickweir/contract';
import type { Translate } from '@/i18n';
import type { Format } from '@/i18n/format';

/** One that came without a lead goes by its order. */
export function withName(conversion: Conversion, t: Translate): Conversion {
  const { name, orderId } = conversion;
  return { ...conversion, name: name ?? (orderId ? t('conversion.order', { id: orderId }) : t('conversion.title')) };
}

export function wordValue({ valueMicros, currency }: Conversion, format: Format): string | null {
  if (valueMicros === null) return null;
  return currency ? format.money(valueMicros, currency) : format.number(valueMicros / 1e6, 2);
}
