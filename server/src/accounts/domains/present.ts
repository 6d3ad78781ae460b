import type { Domain } from '@clickweir/contract';
import type { Settings } from '../../core/settings';
import type { DomainWithRole } from './roles';
import { snippetFor } from './snippet';

export function presentDomain({ PUBLIC_URL }: Settings, row: DomainWithRole): Domain {
  const { salt, placesVersion, hasWebhooks, serverKeyHash, deletingSince, ...shown } = row;
  const snippet = snippetFor(PUBLIC_URL, row.siteKey);
  return {
    ...shown,
    snippet,
    lastLogAt: row.lastLogAt?.toISOString() ?? null,
    serverKeyCreatedAt: row.serverKeyCreatedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
