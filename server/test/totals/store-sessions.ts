import { randomUUID } from 'node:crypto';
import { execute } from '../../src/db/sql';
import { withStore } from '../../src/db/store';
import type { Parts } from '../../src/parts';
import { queueChanges } from '../../src/totals/changes';
import { sessions, type SessionRow } from '../../src/visitors/model';

/** An honest Google ad click, unless `fields` say otherwise. */
export function session(domainId: string, at: Date | string, fields: Partial<SessionRow> = {}): SessionRow {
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
    clickKey: null,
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
  } as SessionRow;
}

export const ORGANIC = { adClick: false, platform: null, gclid: null, keyword: null };

/** Writes sessions and queues their changes in one transaction, as the collector does. */
export function changeSessions(parts: Parts, changes: { before: SessionRow | null; after: SessionRow | null }[]) {
  return withStore(parts.db, async ({ insert, transaction }) => {
    insert(
      sessions,
      changes.flatMap(({ after }) => after ?? []),
      'overwrite',
    );
    await queueChanges(parts, changes, transaction);
    for (const { before } of changes.filter(({ after }) => !after)) {
      await execute(
        parts.db,
        'delete from sessions where domain_id = $domainId and id = $id',
        { ...before },
        transaction,
      );
    }
  });
}

export function addSessions(parts: Parts, sessions: SessionRow[]) {
  return changeSessions(
    parts,
    sessions.map((after) => ({ before: null, after })),
  );
}
