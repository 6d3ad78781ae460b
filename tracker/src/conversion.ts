import type { ConversionDetails } from '@clickweir/contract';

type Given = Record<string, unknown>;

const LONGEST_ANSWER = 1000;

const textOf = (given: unknown, longest = LONGEST_ANSWER): string | undefined =>
  given ? String(given).slice(0, longest) : undefined;

/** Takes what the site passed. A detail that the collector would refuse is left out, so that the conversion counts. */
export function readConversion(given: unknown): ConversionDetails {
  const { orderId, value, currency, lead } = Object(given) as Given;
  const { name, email, phone, message } = Object(lead) as Given;
  const amount = Number(value);
  return {
    orderId: textOf(orderId, 100),
    value: amount > 0 && amount <= 1e9 ? amount : undefined,
    currency: /^[a-z]{3}$/i.exec(currency as string)?.[0],
    lead: lead
      ? { name: textOf(name), email: textOf(email), phone: textOf(phone), message: textOf(message) }
      : undefined,
  };
}
