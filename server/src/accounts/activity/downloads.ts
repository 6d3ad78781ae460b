import type { RouteDefinition } from '@clickweir/contract';
import type { Response } from 'express';
import type { Dependencies } from '../../core/dependencies';
import type { Actor } from '../users/actor';
import { deleteEntries } from './forget';
import { recordActivity } from './record';

interface Download {
  actor: Actor;
  domain?: { id: string };
  params?: { id?: string };
  response: Response;
}

/** `/exports/clicks.csv` is `clicks.csv`, and `/visitors/:id/clicks.csv` is `visitors/clicks.csv`. */
const fileOf = ({ path }: RouteDefinition): string => path.replace(/^\/(exports\/)?|:id\//g, '');

/** Records a file before its first byte leaves, since half of one has left too. A refusal takes the entry back. */
export async function recordingDownload(
  deps: Dependencies,
  route: RouteDefinition,
  { actor, domain, params, response }: Download,
  send: () => unknown,
): Promise<unknown> {
  if (!domain || !route.produces) return send();
  const { db } = deps;
  const domainId = domain.id;
  const subjects = params?.id ? [{ value: params.id.toLowerCase() }] : undefined;
  const change = { domainId, action: 'file.exported', target: fileOf(route), subjects } as const;
  const ids = await db.transaction((transaction) => recordActivity(deps, actor, change, transaction));
  try {
    return await send();
  } catch (error) {
    if (!response.headersSent) await deleteEntries(db, domainId, ids);
    throw error;
  }
}
