import { existsSync } from 'node:fs';
import { refusals } from '../../accounts/notifications/push-records';
import { buildFolderOf } from '../../core/built-files';
import { DAY, SECOND } from '../../core/clock';
import { checkWritable } from '../../core/db/availability';
import { checkRoomForConnections } from '../../core/db/preflight';
import { databaseTime, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { readBacklog } from '../../core/jobs/backlog';
import { isAnyWorkerAlive } from '../../core/jobs/heartbeat';
import { connectionsOfServer } from '../../core/jobs/worker';
import { describeNetworkData } from '../../protection/network/age';
import { describeProxiedDomains } from './proxied-domains';

export interface Finding {
  level: 'ok' | 'note' | 'fault';
  text: string;
}

const ok = (text: string): Finding => ({ level: 'ok', text });
const note = (text: string): Finding => ({ level: 'note', text });
const fault = (text: string): Finding => ({ level: 'fault', text });

const OVERDUE_SECONDS = 60;
const STALE_LIST_DAYS = 7;
const STALE_LOCATION_DAYS = 180;

function checkPlatform({ settings }: Dependencies, platform: 'google' | 'meta', appId: string | undefined): Finding {
  if (!appId) return note('not set up on this server');
  const callback = new URL(`${settings.PUBLIC_URL}/api/connections/${platform}/callback`);
  if (callback.protocol !== 'https:' && callback.hostname !== 'localhost') return fault('it needs an https PUBLIC_URL');
  return ok(`set up; its redirect address must be registered as ${callback.href}`);
}

const CHECKS: Record<string, (deps: Dependencies) => Finding | Promise<Finding>> = {
  async database({ db }) {
    await checkWritable(db);
    const [server] = await select<{ version: string; durable: boolean }>(
      db,
      `select current_setting('server_version') as version,
              current_setting('fsync') = 'on' and current_setting('synchronous_commit') <> 'off' as durable`,
    );
    if (!server?.durable) return fault('fsync or synchronous_commit is off, so a crash can lose answered hits');
    return ok(`PostgreSQL ${server.version}, migrated`);
  },

  async connections({ db, settings }) {
    // A running server has made this check as it started, and a second one would take the connections that it needs.
    if (await isAnyWorkerAlive(db)) return ok('each keeps its session');
    const needed = connectionsOfServer(settings);
    await checkRoomForConnections(settings.DATABASE_URL, needed);
    return ok(`each keeps its session, and no pooler holds back any of a server's ${needed}`);
  },

  async worker({ db }) {
    const [isAlive, { jobSeconds, scheduleSeconds }] = await Promise.all([isAnyWorkerAlive(db), readBacklog(db)]);
    const state = isAlive ? 'running' : 'no process with the worker role is running';
    if (jobSeconds > OVERDUE_SECONDS) return fault(`${state}, and a job has waited ${Math.round(jobSeconds)} seconds`);
    if (!isAlive) return note(`${state}, so blocks and mail wait`);
    return scheduleSeconds > OVERDUE_SECONDS ? fault('running, but scheduled jobs are not being queued') : ok(state);
  },

  async clock({ db }) {
    const seconds = Math.round(Math.abs((await databaseTime(db)).getTime() - Date.now()) / SECOND);
    if (seconds <= OVERDUE_SECONDS) return ok("agrees with PostgreSQL's");
    return fault(`it differs from PostgreSQL's by ${seconds} seconds: keep both in time with NTP`);
  },

  build() {
    const isBuilt =
      existsSync(`${buildFolderOf('tracker')}/t.js`) && existsSync(`${buildFolderOf('mobile')}/index.html`);
    return isBuilt ? ok('the tracker and the web app are built') : fault('run npm run build');
  },

  async mail({ mailer }) {
    await mailer.check();
    return ok('the server at SMTP_URL accepts the connection');
  },

  async push({ db }) {
    const counts = await refusals(db).count({ group: ['code'] });
    const causes = counts.map(({ code, count }) => `${String(code)} for ${count} phone(s)`);
    return causes.length > 0 ? note(`the last push failed with ${causes.join(', ')}`) : ok('no refusal is on record');
  },

  async proxy(deps) {
    const { settings } = deps;
    const affected = await describeProxiedDomains(deps);
    const remedy = 'set TRUST_PROXY to your proxies and your CDN, and have them send X-Forwarded-For';
    if (affected) return fault(`a proxy hides the addresses of the visitors to ${affected}: ${remedy}`);
    if (settings.TRUST_PROXY) return ok(`trusting ${settings.TRUST_PROXY}`);
    const isBehindProxy = settings.PUBLIC_URL.startsWith('https:');
    return isBehindProxy ? fault(`PUBLIC_URL is https, so a proxy stands in front: ${remedy}`) : ok('none is trusted');
  },

  async 'stored tokens'({ db, secrets }) {
    const tokens = await select<{ sealed: string }>(db, 'select token_sealed as sealed from grants');
    for (const { sealed } of tokens) secrets.decrypt(sealed);
    return ok(`all ${tokens.length} can be read`);
  },

  google: (deps) => checkPlatform(deps, 'google', deps.settings.GOOGLE_CLIENT_ID),
  meta: (deps) => checkPlatform(deps, 'meta', deps.settings.META_APP_ID),

  async 'network data'(deps) {
    const { builtInAt, listsUpdatedAt } = await describeNetworkData(deps);
    const daysSince = (time: string): number => Math.floor((deps.clock.now().getTime() - Date.parse(time)) / DAY);
    const lists = listsUpdatedAt ? `the oldest list is ${daysSince(listsUpdatedAt)} days old` : 'no lists are loaded';
    const ages = `locations are ${daysSince(builtInAt)} days old, and ${lists}`;
    const isFresh =
      listsUpdatedAt && daysSince(listsUpdatedAt) <= STALE_LIST_DAYS && daysSince(builtInAt) <= STALE_LOCATION_DAYS;
    return isFresh ? ok(ages) : note(`${ages}: NETWORK_LISTS_REFRESH=on keeps them fresh`);
  },
};

/** Runs every check. One that throws is a fault, and does not stop the others. */
export function examine(deps: Dependencies): Promise<(Finding & { name: string })[]> {
  return Promise.all(
    Object.entries(CHECKS).map(async ([name, check]) => {
      try {
        return { name, ...(await check(deps)) };
      } catch (error) {
        return { name, ...fault(error instanceof Error ? error.message : String(error)) };
      }
    }),
  );
}
