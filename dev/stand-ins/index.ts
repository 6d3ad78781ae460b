import { startGoogleStandIn, type GoogleStandIn } from './google';
import { startMailCatcher, type MailCatcher } from './mail-catcher';
import { startMetaStandIn, type MetaStandIn } from './meta';
import { startPushStandIn, type PushStandIn } from './push';

export interface StandIns {
  google: GoogleStandIn;
  meta: MetaStandIn;
  push: PushStandIn;
  mail: MailCatcher;
  /** The settings that point every real client at its stand-in. */
  settings: Record<string, string>;
  stop(): Promise<void>;
}

export type StandInPorts = Partial<Record<'google' | 'meta' | 'mail', number>>;

export async function startStandIns(ports: StandInPorts = {}): Promise<StandIns> {
  const started = await Promise.all([
    startGoogleStandIn(ports.google),
    startMetaStandIn(ports.meta),
    startPushStandIn(),
    startMailCatcher(ports.mail),
  ]);
  const [google, meta, push, mail] = started;
  const mailSettings = { SMTP_URL: mail.smtpUrl, MAIL_FROM: 'Clickweir <no-reply@clickweir.example>' };
  return {
    google,
    meta,
    push,
    mail,
    settings: { ...google.settings, ...meta.settings, PUSH_URL: push.url, ...mailSettings },
    async stop() {
      await Promise.all(started.map((standIn) => standIn.stop()));
    },
  };
}
