import { expect, test } from 'vitest';
import { SECOND } from '../../src/core/clock';
import { ANA, useMetaStack } from '../meta/support';

const { meta, connect, after } = await useMetaStack();

test("a lead's notification gives its form, score and label, and its push gives none of them", async () => {
  const shop = await connect();
  await meta.submitLead(shop, { ...ANA, email: 'ana@mailinator.com' });
  await after(SECOND);
  const [{ id, formName, fraudScore }] = await shop.leads();
  const facts = `${formName} on shop.example, fraud score ${fraudScore}.`;
  expect(await shop.notices('lead')).toMatchObject([{ body: `${facts} Waiting for your review.` }]);
  expect(shop.pushes()).toMatchObject([
    { title: 'New lead', body: 'A lead came in for shop.example. Tap to review it.' },
  ]);

  await shop.user.call('labelLead', { params: { id }, body: { label: 'fake' } });
  expect(await shop.notices('lead')).toMatchObject([{ body: `${facts} Marked as fake.` }]);
});
