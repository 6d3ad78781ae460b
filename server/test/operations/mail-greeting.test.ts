import { afterAll, expect, it } from 'vitest';
import { startMailCatcher } from '../../../dev/stand-ins/mail-catcher';
import { createSmtpMailer } from '../../src/core/mail/mailer';

const catcher = await startMailCatcher();
afterAll(() => catcher.stop());

it.each([
  ['https://clickweir.shop.example', '', 'clickweir.shop.example'],
  ['http://localhost:4000', '', 'mail.example'],
  ['http://127.0.0.1:4000', '', 'mail.example'],
  ['http://[::1]:4000', '', 'mail.example'],
  ['https://clickweir.shop.example', '?name=relay.example', 'relay.example'],
])('a server at %s, with SMTP options "%s", greets as %s', async (PUBLIC_URL, options, greeting) => {
  const MAIL_FROM = '"Alerts @ Shop" <alerts@mail.example>';
  const mailer = createSmtpMailer({ PUBLIC_URL, MAIL_FROM, SMTP_URL: catcher.smtpUrl + options });
  await mailer.send({ to: 'owner@shop.example', subject: 'Hello', text: 'Hello', html: 'Hello' });
  expect(await catcher.next('owner@shop.example')).toMatchObject({ greeting });
});
