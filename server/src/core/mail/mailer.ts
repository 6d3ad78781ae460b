import { isIP } from 'node:net';
import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import { SECOND } from '../clock';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  replyTo?: string;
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

/** Mail servers distrust a greeting without a full domain name, and nodemailer's own is `[127.0.0.1]` on most machines. */
function greetingName({ PUBLIC_URL, MAIL_FROM }: Settings): string {
  const { hostname } = new URL(PUBLIC_URL);
  if (hostname.includes('.') && !isIP(hostname)) return hostname;
  return domainToASCII(/@([^@\s>]+)[^@]*$/.exec(MAIL_FROM)?.[1] ?? hostname);
}

export function createSmtpMailer(settings: Settings): Mailer {
  const { SMTP_URL, MAIL_FROM } = settings;
  // Given an address, nodemailer takes its other options from that address's query alone.
  const url = new URL(SMTP_URL);
  for (const [name, value] of Object.entries({ ...TIMEOUTS, name: greetingName(settings) })) {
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
