import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Query } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { MetaLocked } from './MetaLocked';

interface QueryViewProps<Data> {
  query: Pick<Query<Data>, 'data' | 'error' | 'refresh'>;
  /** In the shape of the content. Rows, unless given. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data when there is any, even old, and otherwise its skeleton or its failure. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, children }: QueryViewProps<Data>): ReactNode {
  const { errorText } = useTranslation();
  if (query.data != null) return children(query.data);
  if (query.error?.code === 'plan_required') return <MetaLocked />;
  if (query.error) return <ErrorState message={errorText(query.error)} onRetry={query.refresh} />;
  return skeleton;
}
