import { postHit, sendClick, sendHit } from '../../dev/support/hits';
import { button, expect, test } from '../screens/fixtures';
import { field, heading, openApp } from '../support/app';

test('the steps follow the answer about consent, and go to a developer in either language', async ({ page, stack }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  const user = await stack.addUser();
  const { id } = await user.addDomain();
  await openApp(page, user, `/setup?domainId=${id}&step=snippet`);
  await expect(page.getByText(/Answer before you copy/)).toBeVisible();
  await expect(button(page, 'Copy consent code')).toBeHidden();

  await page.getByRole('radio', { name: /Yes, wait for consent/ }).click();
  await button(page, 'Copy consent code').click();
  await clipboard().toContain("clickweir('consent', true)");
  await button(page, 'Copy snippet').click();
  const { snippet } = await user.call('getDomain', { params: { id } });
  expect(snippet).toContain('data-consent="required"');
  await clipboard().toBe(snippet);

  await page.getByRole('radio', { name: 'WordPress' }).click();
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await button(page, 'Send to a developer').click();
  await clipboard().toMatch(
    /^Por favor.*shop\.example.*data-consent.*wp_has_consent.*woocommerce_thankyou.*4\. Publique/s,
  );
});

test('a refused hostname is added, and what arrives is ticked off', async ({ page, stack }) => {
  const user = await stack.addUser();
  const domain = await user.addDomain();
  const params = { id: domain.id };
  const landing = { ...domain, hostname: 'landing.example' };
  await sendHit(stack.url, domain, { url: '/?gclid=A' });
  await Promise.all([postHit(stack.url, landing), postHit(stack.url, { ...domain, hostname: 'copy.example' })]);
  await expect.poll(async () => (await user.call('getInstallation', { params })).refusedHostnames).toHaveLength(2);

  await openApp(page, user, '/dashboard');
  await button(page, 'See hostname').click();
  await expect(heading(page, 'Install on your site')).toBeVisible();
  await expect(page.getByText(/Add the final URL suffix below/)).toBeVisible();
  const ticks = page.getByText('Arrived', { exact: true });
  await expect(ticks).toHaveCount(1);

  const card = (name: string) => page.getByRole('group', { name });
  await card('landing.example').getByRole('button', { name: 'Add this hostname' }).click();
  await expect(button(page, 'Remove landing.example')).toBeVisible();
  await sendClick(stack.url, landing);
  await sendHit(stack.url, domain, { type: 'conversion' });
  await card('copy.example').getByRole('button', { name: 'Not my site' }).click();
  await expect(button(page, 'Add this hostname')).toHaveCount(0);
  await expect(ticks).toHaveCount(3);

  await button(page, 'Add a hostname').click();
  await field(page, 'Hostname').fill('https://WWW.Landing.Example/');
  await button(page, 'Add').click();
  await expect(field(page, 'Hostname')).toHaveAccessibleDescription(/already covers/);
  await field(page, 'Hostname').fill('Açaí.example');
  await button(page, 'Add').click();
  await button(page, 'Remove landing.example').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('landing.example', { exact: true })).toHaveCount(0);
  await expect(button(page, 'Remove açaí.example')).toBeVisible();
});
