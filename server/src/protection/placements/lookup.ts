import { uniqBy } from 'lodash-es';
import { DomainMap } from '../../accounts/domains/domain-map';
import type { Store } from '../../core/db/store';
import type { ClickRow } from '../traffic/clicks';
import { suspectPlacements, type SuspectRow } from './model';

const placementOf = (click: ClickRow | null): string | null => (click?.platform === 'google' ? click.placement : null);

/** For the collector: gives a click's placement if that is a suspect which Google's report bears out. */
export async function lookUpSuspects(
  store: Store,
  clicks: (ClickRow | null)[],
): Promise<(click: ClickRow | null) => SuspectRow | undefined> {
  const keys = clicks.flatMap((click) => {
    const value = placementOf(click);
    return click && value ? { domainId: click.domainId, value, confirmed: true } : [];
  });
  const suspects = new DomainMap<string | null, SuspectRow>();
  const distinct = uniqBy(keys, ({ domainId, value }) => domainId + value);
  for (const row of await store.find(suspectPlacements, distinct)) suspects.set(row.domainId, row.value, row);
  return (click) => (click ? suspects.get(click.domainId, placementOf(click)) : undefined);
}
