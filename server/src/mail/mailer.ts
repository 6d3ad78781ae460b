import { createTransport } from 'nodemailer';
import { SECOND } from '../clock';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in without sending. */
  check(): Promise<void>;
}

const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  // Given an address, nodemailer takes its other options from that address's query alone.
  const url = new URL(SMTP_URL);
  for (const [name, value] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
    async check() {
      await transport.verify();
    },
  };
}
