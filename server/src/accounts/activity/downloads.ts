import type { RouteDefinition } from '@clickweir/contract';
import type { Response } from 'express';
import { difference, map } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { Actor } from '../users/actor';
import { deleteEntries } from './forget';
import { activityEntries } from './model';
import { recordActivity } from './record';

interface Download {
  actor: Actor;
  domain?: { id: string };
  params?: { id?: string };
  response: Response;
}

/** `/exports/clicks.csv` is `clicks.csv`, and `/visitors/:id/clicks.csv` is `visitors/clicks.csv`. */
const fileOf = ({ path }: RouteDefinition): string => path.replace(/^\/(exports\/)?|:id\//g, '');

/** Gives the new entries' ids. A key that fetches a list all day makes one entry a day, or it would bury the rest. */
export async function recordDownload(
  deps: Dependencies,
  actor: Actor,
  { domainIds, file, recordId }: { domainIds: string[]; file: string; recordId?: string },
): Promise<string[]> {
  const { db, clock } = deps;
  const entry = { action: 'file.exported', target: file } as const;
  const where = { ...entry, domainId: domainIds, actorId: actor.id, createdAt: { [Op.gt]: shift(clock.now(), -DAY) } };
  const recent = actor.kind === 'person' || recordId ? [] : await activityEntries(db).findAll({ where, raw: true });
  const subjects = recordId ? [{ value: recordId.toLowerCase() }] : undefined;
  const changes = difference(domainIds, map(recent, 'domainId')).map((domainId) => ({ ...entry, domainId, subjects }));
  return db.transaction((transaction) => recordActivity(deps, actor, changes, transaction));
}

/** Records a download before it begins, so that one which is cut short is recorded too. A refusal takes the entry back. */
export async function recordingDownload(
  deps: Dependencies,
  route: RouteDefinition,
  { actor, domain, params, response }: Download,
  send: () => unknown,
): Promise<unknown> {
  if (!domain || !route.produces) return send();
  const ids = await recordDownload(deps, actor, { domainIds: [domain.id], file: fileOf(route), recordId: params?.id });
  try {
    return await send();
  } catch (error) {
    if (!response.headersSent) await deleteEntries(deps.db, domain.id, ids);
    throw error;
  }
}
