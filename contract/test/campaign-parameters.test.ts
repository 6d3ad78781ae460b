import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitCampaign } from '../src/rules/campaign-parameters';

const separator = fc.constantFrom('&', '&amp;', '&amp;amp;', '&#38;', '#', '#/offer?', '?', ';', '& ', '&%0D%0A');

test('a click id is found after any separator, and the parameters around it are left out', () => {
  fc.assert(
    fc.property(separator, fc.stringMatching(/^[\w-]{1,90}$/), (before, id) => {
      const url = new URL(`https://shop.example/offer?email=a@b.example${before}gclid=${id}&token=secret`);
      expect(splitCampaign(url)).toEqual({ path: '/offer', pairs: [`gclid=${id}`] });
    }),
  );
});
