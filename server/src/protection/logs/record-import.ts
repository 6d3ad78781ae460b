import { recordActivity, recordRepeated, type Author } from '../../accounts/activity/record';
import { withDomainLock } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';

/** A log is stored in many transactions, so its entry in the activity comes after the last. */
export async function recordImport(
  deps: Dependencies,
  author: Author,
  domainId: string,
  newClicks: number,
): Promise<void> {
  if (newClicks === 0) return;
  const record = author.kind === 'person' ? recordActivity : recordRepeated;
  await withDomainLock(deps.db, domainId, async (transaction) => {
    await record(deps, author, { domainId, action: 'log.imported', count: newClicks }, transaction);
  });
}
