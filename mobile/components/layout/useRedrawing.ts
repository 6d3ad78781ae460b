import { useDeferredValue, useState, type ReactNode } from 'react';

interface ListProps {
  query: { items: readonly object[]; isLoadingMore: boolean; asOf?: number | null };
  header?: ReactNode;
}

/** `page`: more rows were asked for, or have come. `refresh`: a refresh found nothing new. */
function causeOf({ query: before }: ListProps, { query }: ListProps): 'page' | 'refresh' | 'change' {
  if (query.items.length === 0 || query.items[0] !== before.items[0]) return 'change';
  if (query.isLoadingMore !== before.isLoadingMore) return 'page';
  return query.asOf === before.asOf ? 'change' : 'refresh';
}

/**
 * A screen hands its list new functions at every render, and drawing every row again for them would hold up scrolling.
 * So a row is drawn again only when `rowsVersion` changes: never for a further page, and in the background after a
 * refresh, which keeps "2 min ago" true.
 */
export function useRedrawing(props: ListProps): { header: ReactNode; rowsVersion: number } {
  const [last, setLast] = useState({ props, cause: 'change', counts: { page: 0, refresh: 0, change: 0 } });
  if (last.props !== props) {
    const cause = causeOf(last.props, props);
    setLast({ props, cause, counts: { ...last.counts, [cause]: last.counts[cause] + 1 } });
  }
  const deferredHeader = useDeferredValue(props.header);
  return {
    header: last.cause === 'change' ? props.header : deferredHeader,
    rowsVersion: last.counts.change + useDeferredValue(last.counts.refresh),
  };
}
