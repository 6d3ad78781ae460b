import type { Sequelize } from 'sequelize';
import { createPushClient, type PushClient } from '../accounts/notifications/push-client';
import { createGoogleClient, type GoogleClient } from '../platforms/google/client';
import { createMetaClient, type MetaClient } from '../platforms/meta/client';
import { createNetworkDirectory, type NetworkDirectory } from '../protection/network/directory';
import { systemClock, type Clock } from './clock';
import { connect } from './db/connect';
import { createLog, type Log } from './log';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createSecrets, type Secrets } from './secrets';
import type { Settings } from './settings';

/** Everything through which the server touches the world. Subjects take these, and reach for nothing global. */
export interface Parts {
  settings: Settings;
  db: Sequelize;
  clock: Clock;
  log: Log;
  secrets: Secrets;
  mailer: Mailer;
  push: PushClient;
  network: NetworkDirectory;
  /** Null when the platform is not set up on this server. */
  google: GoogleClient | null;
  meta: MetaClient | null;
}

/** Builds from the settings each part that is not handed in. */
export function createParts(settings: Settings, given: Partial<Parts> = {}): Parts {
  return {
    settings,
    db: given.db ?? connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    clock: given.clock ?? systemClock,
    log: given.log ?? createLog(settings.LOG_LEVEL),
    secrets: given.secrets ?? createSecrets(settings.SECRET_KEY, settings.PREVIOUS_SECRET_KEY),
    mailer: given.mailer ?? createSmtpMailer(settings),
    push: given.push ?? createPushClient(settings),
    network: given.network ?? createNetworkDirectory(),
    google: given.google ?? createGoogleClient(settings),
    meta: given.meta ?? createMetaClient(settings),
  };
}

/** One value for each running server, such as a cache, made on first use. */
export function perServer<Value>(create: (parts: Parts) => Value): (parts: Parts) => Value {
  const values = new WeakMap<Parts, Value>();
  return (parts) => {
    const value = values.get(parts) ?? create(parts);
    values.set(parts, value);
    return value;
  };
}
