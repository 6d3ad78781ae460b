import type { RouteName } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { useMay } from '@/hooks/useMay';

interface MayProps {
  route: RouteName;
  /** The active domain, unless given. */
  domainId?: string;
  otherwise?: ReactNode;
  children: ReactNode;
}

/** Shows a control only to those who may call its route. In a RowGroup use `useMay`, or the row's line would stay. */
export function May({ route, domainId, otherwise, children }: MayProps): ReactNode {
  return useMay(route, domainId) ? children : otherwise;
}
