import { contactLink } from '@/components/leads/contact-link';

test.each([
  ['phone', '+55 (11) 97413-2086', 'tel:+5511974132086'],
  ['phone', '11 97413-2086 ou 11 3284-5190', 'tel:11974132086'],
  ['phone', '**21*5128473092#', 'tel:5128473092'],
  ['phone', 'e-mail only', undefined],
  ['email', ' ana+loja@uol.com.br ', 'mailto:ana%2Bloja@uol.com.br'],
  ['email', 'ana@shop.example?body=hello', 'mailto:ana@shop.example%3Fbody%3Dhello'],
  ['email', 'ana@shop.example,bia@shop.example', undefined],
  ['other', '+1 512 847 3092', undefined],
])('the %s answer "%s" links to %s', (kind, value, link) => {
  expect(contactLink(kind, value)).toBe(link);
});
