import type { Dependencies } from '../../../core/dependencies';
import { enqueue, type Job, type Timing } from '../../../core/jobs/job';
import type { Graph } from '../client';
import type { Usage } from '../graph/usage';
import { findLink, graphOf, type Link } from '../link';
import { pages, type PageRow } from '../model';

export type PageKey = { connectionId: string; pageId: string };

/** A link with one of its Pages, and the way to call Meta as that Page. */
export interface PageLink extends Link {
  page: PageRow;
  graph: Graph;
  /** What the latest answer through `graph` said of the Page's quota. */
  usage: Usage;
}

/** Each job runs once at a time for a Page, so a Page for which Meta hangs holds one worker and delays no other. */
export function enqueueForPage(
  deps: Dependencies,
  job: Job<PageKey>,
  { connectionId, pageId }: PageKey,
  options: Timing = {},
): Promise<void> {
  const key = `${connectionId}:${pageId}`;
  return enqueue(deps, job, { connectionId, pageId }, { ...options, key, serial: `${job.name}:${key}` });
}

export async function findPageLink(deps: Dependencies, { connectionId, pageId }: PageKey): Promise<PageLink | null> {
  const readPage = (): Promise<PageRow | null> =>
    pages(deps.db).findOne({ where: { connectionId, id: pageId }, raw: true });
  const page = await readPage();
  const link = page && (await findLink(deps, { connectionId }));
  if (!page || !link) return null;
  const usage = { percent: 0, rest: 0 };
  // The token is read for each call, so that a long import stops as soon as it is withdrawn.
  const graph: Graph = async (request) =>
    graphOf(deps, (await readPage())?.tokenSealed ?? '', (latest) => void Object.assign(usage, latest))(request);
  return { ...link, page, usage, graph };
}
