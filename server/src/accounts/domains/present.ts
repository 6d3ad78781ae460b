import type { Domain } from '@clickweir/contract';
import type { Settings } from '../../core/settings';
import type { DomainRow } from './model';
import { snippetFor } from './snippet';

export function presentDomain({ PUBLIC_URL }: Settings, row: DomainRow): Domain {
  const { salt, deletingSince, createdAt, ...shown } = row;
  const snippet = snippetFor(PUBLIC_URL, row.siteKey);
  return { ...shown, snippet, createdAt: createdAt.toISOString() };
}
