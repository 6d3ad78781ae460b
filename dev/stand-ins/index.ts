import { startGoogleStandIn, type GoogleStandIn } from './google';
import { startMailCatcher, type MailCatcher } from './mail-catcher';
import { startMetaStandIn, type MetaStandIn } from './meta';
import { startPushStandIn, type PushStandIn } from './push';
import { startWebhookReceiver, type WebhookReceiver } from './webhook-receiver';

export interface StandIns {
  google: GoogleStandIn;
  meta: MetaStandIn;
  push: PushStandIn;
  mail: MailCatcher;
  receiver: WebhookReceiver;
  /** The settings that point every real client at its stand-in. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

export type StandInPorts = Partial<Record<'google' | 'meta' | 'mail' | 'receiver', number>>;

export async function startStandIns(ports: StandInPorts = {}): Promise<StandIns> {
  const started = await Promise.all([
    startGoogleStandIn(ports.google),
    startMetaStandIn(ports.meta),
    startPushStandIn(),
    startMailCatcher(ports.mail),
    startWebhookReceiver(ports.receiver),
  ]);
  const [google, meta, push, mail, receiver] = started;
  const mailSettings = { SMTP_URL: mail.smtpUrl, MAIL_FROM: 'Clickweir <no-reply@clickweir.example>' };
  return {
    google,
    meta,
    push,
    mail,
    receiver,
    settings: { ...google.settings, ...meta.settings, PUSH_URL: push.url, ...mailSettings, ...receiver.settings },
    async stop() {
      await Promise.all(started.map((standIn) => standIn.stop()));
    },
  };
}
