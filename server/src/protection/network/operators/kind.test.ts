import { expect, test } from 'vitest';
import { kindOfOperator } from './kind';
import { numbersIn } from './numbers';

const UNLISTED_NUMBER = 64_500;

test.each([
  ['Example Hosting Ltd', 'host'],
  ['Leaseweb Japan K.K.', 'host'],
  ['Castle VPN', 'vpn'],
  ['T-Mobile USA, Inc.', 'carrier'],
  ['Telefonica Moviles del Uruguay', 'carrier'],
  ['TURKCELL ILETISIM HIZMETLERI', 'carrier'],
  ['MTN NIGERIA Communication', 'carrier'],
  ['Vodafone GmbH', 'mixedCarrier'],
  ['Orange Polska', 'mixedCarrier'],
  ['Orange County Department of Education', 'unlisted'],
  ['Exxon Mobil Corporation', 'unlisted'],
  ['PSA AUTOMOBILES SA', 'unlisted'],
  ['Baker Hughes', 'unlisted'],
  ['Starlink Telecom LTDA', 'unlisted'],
  ['City Hostel', 'unlisted'],
  ['GhostFiber', 'unlisted'],
  ['St. Cloud State University', 'unlisted'],
  ['VPN de Mexico, S.A. de C.V.', 'unlisted'],
])('by its name, %s is %s', (name, kind) => expect(kindOfOperator(UNLISTED_NUMBER, name)).toBe(kind));

test.each([
  [29447, 'SCALEWAY S.A.S.', 'carrier'],
  [37611, 'AFRIHOST SP (PTY) LTD', 'home'],
  [41012, 'The Cloud Networks Limited', 'gateway'],
  [18881, 'TELEFONICA BRASIL S.A', 'home'],
  [26599, 'TELEFONICA BRASIL S.A', 'carrier'],
])('AS%i outranks the name %s', (asn, name, kind) => expect(kindOfOperator(asn, name)).toBe(kind));

test("digits in an owner's name are no AS number", () => {
  expect([...numbersIn('GB: O2 35228 29180, Tele2 1257\nAT: A1 8447')]).toEqual([35228, 29180, 1257, 8447]);
});
