import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { range } from 'lodash-es';
import { POINTS, type Finding } from './finding';

const SHORTEST_NUMBER = 7;
// Switchboards end in many zeros, so those take a longer run.
const REPEATED = /([1-9])\1{6}|0{8}|(\d\d)(?!00)\2{3}|(\d{3})(?!000)\3{2}|(\d)\4{3}([1-9])\5{3}$|^(?:(\d)\6{2,3}){3}$/;
const RUNS = ['01234567890', '09876543210', '1122334455667788', '9988776655443322'].flatMap((digits) =>
  range(digits.length - 6).map((start) => digits.slice(start, start + 7)),
);
const WELL_KNOWN_FAKE = /^\+1(555\d{7}|\d{3}(5551212|5551234|5550000|8675309))$/;
const KEPT_FOR_FICTION = /^\+1\d{3}55501\d\d$/;
// Mexico dropped the 1 before mobile numbers, and Benin put 01 before all. Older accounts still hold the old forms.
const RENUMBERED: [old: RegExp, today: string][] = [
  [/^521(\d{10})$/, '52$1'],
  [/^229(\d{8})$/, '22901$1'],
];

/** The best reading of what was typed: a national number, an international one without its plus, or one among words. */
function readPhone(text: string, countries: CountryCode[]): PhoneNumber | undefined {
  const national = (countries.length > 0 ? countries : [undefined]).flatMap((country) => [
    parsePhoneNumberFromString(text, country),
    findPhoneNumbersInText(text, country)[0]?.number,
  ]);
  const digits = text.replace(/\D/g, '').replace(/^00/, '');
  const current = RENUMBERED.reduce((number, [old, today]) => number.replace(old, today), digits);
  const readings = [...national, digits.length > 10 ? parsePhoneNumberFromString(`+${current}`) : undefined];
  return readings.find((reading) => reading?.isValid()) ?? national[0];
}

export function phoneKey(text: string, countries: CountryCode[]): string | null {
  const phone = readPhone(text, countries);
  return phone?.isPossible() ? phone.number : null;
}

/** A digit too few or too many, no area code, the country code twice, or a Brazilian mobile without its ninth digit. */
function isOneSlipAway({ countryCallingCode: country, nationalNumber: digits }: PhoneNumber): boolean {
  const mended = [
    `${digits}0`,
    digits.slice(0, -1),
    digits.replace(new RegExp(`^(${country}|0)`), ''),
    `${digits.slice(0, 2)}9${digits.slice(2)}`,
    ...['11', '212'].map((areaCode) => areaCode + digits),
  ];
  return mended.some((national) => isValidPhoneNumber(`+${country}${national}`));
}

/** `vouchedFor` says that the lead has a sound e-mail address in its own name, which makes a mistake likelier than a lie. */
export function judgePhone(text: string, countries: CountryCode[], vouchedFor: boolean): Finding | undefined {
  const { deliberate, suspect, odd, slip, hint } = POINTS;
  const typedDigits = text.replace(/\D/g, '');
  const phone = readPhone(text, countries);
  // "E-mail only, please", and 1-800-FLOWERS.
  if (!phone?.isValid() && /\p{L}{2}/u.test(text)) return { code: 'phone_impossible', points: odd };

  const digits = phone?.nationalNumber ?? typedDigits;
  if (REPEATED.test(digits) || /^(\d)\1+$/.test(typedDigits) || WELL_KNOWN_FAKE.test(phone?.number ?? ''))
    return { code: 'phone_patterned', points: deliberate };
  // Easy numbers are in service too, and someone has each of them.
  if (RUNS.some((run) => typedDigits.includes(run)))
    return { code: 'phone_patterned', points: vouchedFor && phone?.isValid() ? odd : deliberate };

  const isLocal = countries.some((country) => getCountryCallingCode(country) === phone?.countryCallingCode);
  if (phone?.isValid()) {
    if (KEPT_FOR_FICTION.test(phone.number)) return { code: 'phone_impossible', points: odd };
    return isLocal || countries.length === 0 ? undefined : { code: 'phone_foreign', points: hint };
  }
  if (digits.length < SHORTEST_NUMBER) return { code: 'phone_impossible', points: deliberate };
  // Other countries have renumbered too, and people keep writing the number that they learned.
  const mayBeFromAbroad = countries.length === 0 || (phone && !isLocal) || /^\(?0[1-9]/.test(text.trim());
  if (mayBeFromAbroad || (phone && isOneSlipAway(phone))) return { code: 'phone_impossible', points: slip };
  return { code: 'phone_impossible', points: vouchedFor ? suspect : deliberate };
}
