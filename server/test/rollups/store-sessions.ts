import { randomUUID } from 'node:crypto';
import { withStore } from '../../src/core/db/store';
import type { Dependencies } from '../../src/core/dependencies';
import { queueChanges } from '../../src/protection/rollups/changes';
import { copiesFor } from '../../src/protection/traffic/click-copies';
import {
  clicks,
  isAdClick,
  withClicks,
  type ClickRow,
  type SessionWithClick,
} from '../../src/protection/traffic/clicks';
import { deleteSessions } from '../../src/protection/traffic/delete-sessions';
import { sessions, type SessionRow } from '../../src/protection/traffic/model';

/** A session and its click as one object, which tests can state and compare at a glance. */
export type FlatSession = SessionRow & ClickRow & { adClick: boolean };

function flatten({ click, ...session }: SessionWithClick) {
  const noClick = { platform: null, gclid: null, fake: false, causedBlock: false };
  return { ...noClick, ...click, ...session, adClick: isAdClick({ ...session, click }) } as FlatSession;
}

export async function readSessions({ db }: Dependencies, domainId: string) {
  const rows = await sessions(db).findAll({ where: { domainId }, order: ['startedAt', 'id'], raw: true });
  return (await withClicks(db, rows)).map(flatten);
}

const clickOf = (flat: FlatSession) => ({ ...flat, ...copiesFor(flat, flat.visitorIsp ?? null) });
const unflatten = (flat: FlatSession | null) =>
  flat && { ...flat, click: flat.platform && (flat.adClick || flat.denied) ? clickOf(flat) : null };

/** An honest Google ad click, unless `fields` say otherwise. */
export function session(domainId: string, at: Date | string, fields: Partial<FlatSession> = {}): FlatSession {
  return {
    domainId,
    id: randomUUID(),
    visitorId: randomUUID(),
    startedAt: new Date(at),
    lastHitAt: new Date(at),
    ip: '203.0.113.9',
    deviceFingerprint: 'device',
    userAgent: 'Browser',
    country: 'BR',
    deviceType: 'desktop',
    durationSec: null,
    interactions: null,
    pageViews: 1,
    converted: false,
    landingPath: '/',
    referrer: null,
    utmSource: null,
    utmMedium: null,
    utmCampaign: null,
    adClick: true,
    platform: 'google',
    gclid: randomUUID(),
    fbclid: null,
    key: 0,
    keyword: 'shoes',
    campaignId: null,
    adNetwork: null,
    placement: null,
    riskScore: 0,
    reasons: [],
    threshold: 70,
    evidence: {},
    fake: false,
    underBlock: false,
    causedBlock: false,
    denied: false,
    confirmed: false,
    excluded: false,
    guarded: false,
    ...fields,
  } as FlatSession;
}

export const ORGANIC = { adClick: false, platform: null, gclid: null, keyword: null };

/** Writes sessions and queues their changes in one transaction, as the collector does. */
export function changeSessions(
  deps: Dependencies,
  changes: { before: FlatSession | null; after: FlatSession | null }[],
) {
  return withStore(deps.db, async ({ insert, transaction }) => {
    const stored = changes.map(({ before, after }) => ({ before: unflatten(before), after: unflatten(after) }));
    for (const { before } of stored) if (before) await deleteSessions(deps.db, before.domainId, [before], transaction);
    const kept = stored.flatMap(({ after }) => after ?? []);
    insert(sessions, kept);
    insert(
      clicks,
      kept.flatMap(({ click }) => click ?? []),
    );
    await queueChanges(deps, stored, transaction);
  });
}

export function addSessions(deps: Dependencies, sessions: FlatSession[]) {
  return changeSessions(
    deps,
    sessions.map((after) => ({ before: null, after })),
  );
}
