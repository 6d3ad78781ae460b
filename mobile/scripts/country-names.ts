import { LOCALES } from '@clickweir/contract';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Unicode also names unions, test regions and territories that ISO 3166 only reserves.
const NOT_COUNTRIES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

function isCurrentCountry(code: string): boolean {
  return !NOT_COUNTRIES.includes(code) && new Intl.Locale(`und-${code}`).region === code;
}

/** Each country's name by language and ISO code. Hermes has no `Intl.DisplayNames`, so Node's is asked beforehand. */
export function countryNames(): object {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(isCurrentCountry);
  return Object.fromEntries(
    LOCALES.map((locale) => {
      const names = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
      return [locale, Object.fromEntries(codes.map((code) => [code, names.of(code)]))];
    }),
  );
}
