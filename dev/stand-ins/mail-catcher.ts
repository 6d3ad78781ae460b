import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import Handlebars from 'handlebars';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen } from '../support/listen';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headerLines: ParsedMail['headerLines'];
  /** The name that the sender gave in its EHLO. */
  greeting: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** The page that shows the mail. */
  url: string;
  mails: CaughtMail[];
  /** While set, the server hangs on each new connection, or refuses it with a 421. */
  fault: 'hang' | 'throttle' | null;
  /** Waits for the oldest mail to this address that no earlier call took. */
  next(to: string): Promise<CaughtMail>;
  stop(): Promise<void>;
}

const inbox = Handlebars.compile<CaughtMail[]>(`<!doctype html><meta charset="utf-8"><title>Caught mail</title>
<meta name="viewport" content="width=device-width">
<body style="max-width:640px;margin:24px auto;font-family:system-ui"><h1>Caught mail</h1>
{{#each this}}<h2>{{subject}}</h2><p>To {{to}}</p>
<iframe sandbox="allow-popups allow-popups-to-escape-sandbox" title="{{subject}}" srcdoc="<base target=_blank>{{html}}" style="width:100%;height:480px;border:1px solid #ccc"></iframe>
{{else}}<p>No mail yet.</p>{{/each}}`);

export async function startMailCatcher(pagePort = 0): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const taken = new Set<CaughtMail>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (catcher.fault === 'hang') return;
      done(catcher.fault && Object.assign(new Error('Try again later'), { responseCode: 421 }));
    },
    onData(stream, { envelope, hostNameAppearsAs: greeting }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, headerLines }) => {
        mails.push(
          ...envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
            html: html || '',
            headerLines,
            greeting,
          })),
        );
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the catcher's.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const page = await listen(
    express().get('/', (_request, response) => void response.send(inbox(mails.toReversed()))),
    pagePort,
  );

  const catcher: MailCatcher = {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    url: page.url,
    mails,
    fault: null,
    async next(to) {
      for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(20)) {
        const mail = mails.find((candidate) => candidate.to === to && !taken.has(candidate));
        if (!mail) continue;
        taken.add(mail);
        return mail;
      }
      throw new Error(`No mail came for ${to}.`);
    },
    async stop() {
      await Promise.all([page.stop(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
  return catcher;
}
